import type { Duty, RestWarning } from './api/roster-board';
import { countOf, formatDay, formatMinutes, formatRange } from './format';
import { formatShiftHours } from './shift-wording';

/** `Night, 10:00 PM – 6:00 AM, at Pasig` */
export function describeDuty({ shift, restDay, officeName }: Duty, { withHours = true } = {}) {
  const parts = [
    shift ? `${shift.name}${restDay ? ' on a rest day' : ''}` : restDay ? 'Rest day' : 'No shift',
    shift && withHours && formatShiftHours(shift),
    officeName && `at ${officeName}`,
  ];
  return parts.filter(Boolean).join(', ');
}

export function describeRestWarning({ kind, start, end, amount }: RestWarning) {
  switch (kind) {
    case 'seventh_day':
      return `Works ${amount} days without 24 hours of rest, ${formatRange({ start, end })}. The law gives a rest day after six.`;
    case 'short_turnaround':
      return `${amount ? `Only ${formatMinutes(amount)} of` : 'No'} rest between the shifts of ${formatDay(start)} and ${formatDay(end)}.`;
    case 'overlap':
      return `The shifts of ${formatDay(start)} and ${formatDay(end)} overlap by ${formatMinutes(amount)}.`;
    case 'rest_day_lost':
      return `Has ${countOf(amount, 'rest day')} fewer than usual in ${formatRange({ start, end })}. Give another, or mark the extra day as rest-day work, which earns the premium.`;
  }
}
