import { UNPAID_TIME_KINDS, type UnpaidTime } from '@/shared/api/payslips';
import { formatMinutes } from '@/shared/format';

export const UNPAID_TIME_HEADING = 'Already left out of basic pay:';

/** `Lateness, 45 min` */
export const wordUnpaidTime = ({ kind, minutes }: UnpaidTime) =>
  `${UNPAID_TIME_KINDS[kind]}, ${formatMinutes(minutes)}`;
