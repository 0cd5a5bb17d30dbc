import { ARCHIVING, type Shelving } from '@/components/records/shelving';

export const TAKING_BACK: Shelving = {
  ...ARCHIVING,
  action: 'Take back',
  done: 'Taken back',
  advice: 'If you take it back, each share comes off the next payslip.',
};
