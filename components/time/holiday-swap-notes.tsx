import { Banner } from '@/components/ui/banner';
import type { DayDetail } from '@/shared/api/time-records';
import { formatDay } from '@/shared/format';
import { t } from '@/shared/translate';

function describeSwap({ name, from, to, applies }: DayDetail['holidaySwaps'][number]) {
  const moved = t('{{name}} is moved from {{from}} to {{to}} for this group.', {
    name,
    from: formatDay(from),
    to: formatDay(to),
  });
  const effect = applies
    ? t('Its holiday pay moves with it.')
    : t('That is not a workday on this schedule, so the holiday stays on {{date}}.', { date: formatDay(from) });
  return `${moved} ${effect}`;
}

export function HolidaySwapNotes({ day }: { day: DayDetail }) {
  return day.holidaySwaps.map((swap, index) => <Banner key={index} message={describeSwap(swap)} />);
}
