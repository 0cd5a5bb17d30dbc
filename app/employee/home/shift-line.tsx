import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import type { CalendarDate } from '@/shared/calendar';
import { clockOf } from '@/shared/company-time';
import { formatClock, formatDay, formatHours, formatMinutes } from '@/shared/format';
import { type ClockDay, expectedHoursOf } from '@/shared/punch-state';

function occasionOf({ leaveName, holidayName, restDay, onCall, added }: ClockDay['plan']) {
  if (added.some(({ addedBy }) => addedBy === 'ob')) return 'Official business';
  const dayOff = leaveName ?? holidayName ?? (restDay ? 'Rest day' : undefined);
  return dayOff ?? (onCall ? 'On call' : undefined);
}

/** A flexible shift gets its hours from the first clock-in. */
function hoursOf(day: ClockDay) {
  const { shift, start, end } = day.plan;
  if (!shift.latestStart) return (shift.parts ?? [shift]).map(formatHours);
  const settled = day.punches.some(({ type }) => type === 'in') ? expectedHoursOf(day) : [];
  if (settled.length) return settled.map(([from, to]) => formatHours({ start: clockOf(from), end: clockOf(to) }));
  return [
    `Start between ${formatClock(shift.start)} and ${formatClock(shift.latestStart)}`,
    `Ends ${formatMinutes(end - start)} later`,
  ];
}

export function ShiftLine({ day, today }: { day: ClockDay | undefined; today: CalendarDate }) {
  if (!day) return <ListRow icon="time" color="gold" title="No shift yet" detail="HR has not given you a schedule." />;
  const { date, shift, rosteredOfficeName } = day.plan;
  const occasion = occasionOf(day.plan);
  const details = [
    date !== today && formatDay(date),
    ...hoursOf(day),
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
