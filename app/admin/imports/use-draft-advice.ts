import { useAccess } from '@/hooks/use-access';

/** What a change to many people means for a payroll that is already drafted. */
export const useDraftAdvice = () =>
  useAccess().holds('payroll')
    ? 'Compute any draft payroll again to take this in.'
    : 'Payroll takes this in when it is next computed.';
