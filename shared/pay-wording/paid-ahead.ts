import type { CalendarDate } from '@/shared/calendar';
import { formatDate } from '@/shared/format';
import { t } from '@/shared/translate';

/** What a payslip says of the days that it counted before they were over, if there are any. */
export function wordDaysPaidAhead(days: { date: CalendarDate; paidAhead?: boolean }[]) {
  const first = days.find(({ paidAhead }) => paidAhead);
  return (
    first &&
    t('Workdays from {{date}} are paid ahead, as scheduled. The next payslip settles what really happened.', {
      date: formatDate(first.date),
    })
  );
}
