import { UNPAID_TIME_KINDS, type UnpaidTime } from '@/shared/api/payslips';
import { formatMinutes } from '@/shared/format';
import { t, translatable } from '@/shared/translate';

export const UNPAID_TIME_HEADING = translatable('Already left out of basic pay:');

/** `Lateness, 45 min` */
export const wordUnpaidTime = ({ kind, minutes }: UnpaidTime) =>
  `${t(UNPAID_TIME_KINDS[kind])}, ${formatMinutes(minutes)}`;
