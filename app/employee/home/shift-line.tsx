import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import type { CalendarDate } from '@/shared/calendar';
import { formatClock, formatDay, formatHours } from '@/shared/format';
import type { ClockDay } from '@/shared/punch-state';

function occasionOf({ leaveName, holidayName, restDay, added }: ClockDay['plan']) {
  if (added.some(({ addedBy }) => addedBy === 'ob')) return 'Official business';
  return leaveName ?? holidayName ?? (restDay ? 'Rest day' : undefined);
}

function hoursOf(shift: ClockDay['plan']['shift']) {
  const hours = (shift.parts ?? [shift]).map((part) => formatHours(part));
  return shift.latestStart ? [...hours, `Or start by ${formatClock(shift.latestStart)}, and end as much later`] : hours;
}

export function ShiftLine({ day, today }: { day: ClockDay | undefined; today: CalendarDate }) {
  if (!day) return <ListRow icon="time" color="gold" title="No shift yet" detail="HR has not given you a schedule." />;
  const { date, shift, rosteredOfficeName } = day.plan;
  const occasion = occasionOf(day.plan);
  const details = [
    date !== today && formatDay(date),
    ...hoursOf(shift),
    rosteredOfficeName && `At ${rosteredOfficeName}`,
  ];
  return (
    <ListRow
      icon="time"
      color="gold"
      title={shift.name}
      detail={details.filter(Boolean).join('\n')}
      trailing={occasion && <Pill tone="info" label={occasion} />}
    />
  );
}
