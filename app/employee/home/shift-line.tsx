import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import type { CalendarDate } from '@/shared/calendar';
import { clockOf } from '@/shared/company-time';
import { formatClock, formatDay, formatHours, formatMinutes } from '@/shared/format';
import { type ClockDay, expectedHoursOf } from '@/shared/punch-state';
import { t } from '@/shared/translate';

function occasionOf({ leaveName, holidayName, restDay, onCall, added }: ClockDay['plan']) {
  if (added.some(({ addedBy }) => addedBy === 'ob')) return t('Official business');
  const dayOff = leaveName ?? holidayName ?? (restDay ? t('Rest day') : undefined);
  return dayOff ?? (onCall ? t('On call') : undefined);
}

/** A flexible shift gets its hours from the first clock-in. */
function hoursOf(day: ClockDay) {
  const { shift, start, end } = day.plan;
  if (!shift.latestStart) return (shift.parts ?? [shift]).map(formatHours);
  const settled = day.punches.some(({ type }) => type === 'in') ? expectedHoursOf(day) : [];
  if (settled.length) return settled.map(([from, to]) => formatHours({ start: clockOf(from), end: clockOf(to) }));
  return [
    t('Start between {{earliest}} and {{latest}}', {
      earliest: formatClock(shift.start),
      latest: formatClock(shift.latestStart),
    }),
    t('Ends {{duration}} later', { duration: formatMinutes(end - start) }),
  ];
}

export function ShiftLine({ day, today }: { day: ClockDay | undefined; today: CalendarDate }) {
  if (!day)
    return (
      <ListRow icon="time" color="gold" title={t('No shift yet')} detail={t('HR has not given you a schedule.')} />
    );
  const { date, shift, rosteredOfficeName } = day.plan;
  const occasion = occasionOf(day.plan);
  const details = [
    date !== today && formatDay(date),
    ...hoursOf(day),
    rosteredOfficeName && t('At {{office}}', { office: rosteredOfficeName }),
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
