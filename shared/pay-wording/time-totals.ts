import type { DayTotals } from '@/shared/api/time-records';
import { formatRange } from '@/shared/format';
import { t } from '@/shared/translate';

export function wordTotalsOf({ source, ...range }: DayTotals) {
  const dates = formatRange(range);
  return source
    ? t('Time for {{dates}} comes from totals that HR entered ({{source}}), and not from punches.', { dates, source })
    : t('Time for {{dates}} comes from totals that HR entered, and not from punches.', { dates });
}

/** What a payslip says of its days that were paid from totals, if there are any. */
export const wordDaysFromTotals = (days: { totals?: DayTotals }[]) =>
  [...new Set(days.flatMap(({ totals }) => (totals ? wordTotalsOf(totals) : [])))].join(' ') || undefined;
