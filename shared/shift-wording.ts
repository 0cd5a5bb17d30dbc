import {
  FULL_DAY_FROM_MIN,
  LONG_BREAK_OVER_MIN,
  minutesBeforeBreakOf,
  NORMAL_DAY_MIN,
  regularMinutesOf,
  type ShiftHours,
  shiftLengthOf,
  type ShiftTerms,
} from './api/shifts';
import { clockOf, type ClockTime, nextMinuteShowing } from './company-time';
import { formatClock, formatHours, formatMinutes } from './format';
import { t } from './translate';

const clockAfter = (time: ClockTime, minutes: number) => clockOf(nextMinuteShowing(time, 0) + minutes);

function breakOf(shift: ShiftHours) {
  const start = clockAfter(shift.start, minutesBeforeBreakOf(shift));
  return { start, end: clockAfter(start, shift.breakMin) };
}

/** `8:00 AM – 5:00 PM`, both parts of a split shift, or `9 h, starting 7:00 AM – 10:00 AM` */
export function formatShiftHours(shift: ShiftHours) {
  const { start, end, latestStart, breakMin, breakPaid } = shift;
  if (latestStart)
    return t('{{duration}}, starting {{hours}}', {
      duration: formatMinutes(shiftLengthOf(shift)),
      hours: formatHours({ start, end: latestStart }),
    });
  if (breakMin <= LONG_BREAK_OVER_MIN || breakPaid || start === end) return formatHours(shift);
  const gap = breakOf(shift);
  const parts = [
    { start, end: gap.start },
    { start: gap.end, end },
  ];
  return parts
    .filter((part) => part.start !== part.end)
    .map(formatHours)
    .join(', ');
}

function hoursExplained(shift: ShiftTerms) {
  const { start, end, latestStart } = shift;
  if (latestStart)
    return `It starts at the first clock-in, between ${formatClock(start)} and ${formatClock(latestStart)}, and ends ${formatMinutes(shiftLengthOf(shift))} later.`;
  return `${formatShiftHours(shift)}${end <= start ? ', ending the next day' : ''}.`;
}

function breakExplained(shift: ShiftTerms) {
  const { breakMin, breakStart, breakPaid, gapsUnpaid, latestStart } = shift;
  const gaps = gapsUnpaid ? ` Time clocked out${breakMin ? ' counts as the break, and any more' : ''} is unpaid.` : '';
  if (!breakMin) return `There is no break.${gaps}`;
  const when = latestStart
    ? `after ${formatMinutes(minutesBeforeBreakOf(shift))}`
    : `at ${formatClock(breakOf(shift).start)}`;
  return `A break of ${formatMinutes(breakMin)}${breakStart ? ` ${when}` : ''} is ${breakPaid ? 'paid' : 'unpaid'}.${gaps}`;
}

function overtimeExplained(regularMin: number, builtInMin: number) {
  if (builtInMin) return 'Its overtime needs no request, but staying longer does.';
  return regularMin < FULL_DAY_FROM_MIN
    ? 'Approved time after the shift is regular pay up to 8 hours, and then overtime.'
    : 'Time after the shift is overtime, paid once it is approved.';
}

/** What a shift's terms come to, for HR to check before saving them. */
export function explainShift(shift: ShiftTerms) {
  const paidMin = regularMinutesOf(shift);
  const regularMin = shift.compressedWeek ? paidMin : Math.min(paidMin, NORMAL_DAY_MIN);
  const overtimeMin = paidMin - regularMin;
  return {
    title: `Pays ${formatMinutes(regularMin)} of regular time${overtimeMin ? ` and ${formatMinutes(overtimeMin)} of overtime` : ''}`,
    message: [hoursExplained(shift), breakExplained(shift), overtimeExplained(regularMin, overtimeMin)].join(' '),
  };
}
