import { Banner } from '@/components/ui/banner';
import type { DayDetail } from '@/shared/api/time-records';
import { formatDay } from '@/shared/format';

function describeSwap({ name, from, to, applies }: DayDetail['holidaySwaps'][number]) {
  const moved = `${name} is moved from ${formatDay(from)} to ${formatDay(to)} for this group.`;
  return applies
    ? `${moved} Its holiday pay moves with it.`
    : `${moved} That is not a workday on this schedule, so the holiday stays on ${formatDay(from)}.`;
}

export function HolidaySwapNotes({ day }: { day: DayDetail }) {
  return day.holidaySwaps.map((swap, index) => <Banner key={index} message={describeSwap(swap)} />);
}
