import type { DayDetail, Exception } from '@/shared/api/time-records';
import { openExceptionsOf } from '@/shared/attendance/reviews';
import { formatDate, formatDay, formatMinutes } from '@/shared/format';
import { formatTimeOn } from './day-times';

const whatIsPaid = ({ stretches }: DayDetail) =>
  stretches.length
    ? 'Only the time with both an in and an out is paid.'
    : 'The day pays nothing until it is corrected.';

function explainAbsence({ date, workOnOtherDays }: DayDetail) {
  const first = workOnOtherDays[0];
  if (!first) return 'It was a workday, and it has no punch.';
  const last = workOnOtherDays.findLast((work) => work.date === first.date)!;
  const hours = `${formatTimeOn(date, first.from)} to ${formatTimeOn(date, last.to)}`;
  return `The work from ${hours} counts on ${formatDay(first.date)}. If it was this day’s shift, HR can roster that shift.`;
}

function explainNoOut(day: DayDetail) {
  if (!day.lateOut) return whatIsPaid(day);
  return `The clock-out at ${formatTimeOn(day.date, day.lateOut)} came too long after the shift to count. ${whatIsPaid(day)}`;
}

function explainStrays(day: DayDetail) {
  const punches = day.strays.map(({ type, at }) => `${type} at ${formatTimeOn(day.date, at)}`).join(', ');
  const kept = `Kept, but too far from the shift to count: ${punches}.`;
  const costsTheDay = day.exceptions.includes('no_out') || day.exceptions.includes('absent');
  return costsTheDay ? `${kept} ${whatIsPaid(day)}` : kept;
}

const explainEmployment = ({ date, employment: { hiredOn, separatedOn } }: DayDetail) =>
  separatedOn && date > separatedOn
    ? `Punches after the last day, ${formatDate(separatedOn)}, are kept but not paid.`
    : `Punches before the hire date, ${formatDate(hiredOn)}, are kept but not paid.`;

const EXPLANATIONS: Record<Exception, (day: DayDetail) => string> = {
  absent: explainAbsence,
  no_out: explainNoOut,
  in_again: explainNoOut,
  no_in: whatIsPaid,
  punched_on_leave: ({ leaves }) =>
    leaves.every(({ paid }) => paid)
      ? 'The leave pays the day, so the punches add nothing.'
      : 'Time worked on unpaid leave is paid.',
  outside_shift: explainStrays,
  double_punch: () => 'Two ins or two outs follow each other. The time between them counts as worked.',
  long_gap: ({ gapMin }) =>
    `Clocked out for ${formatMinutes(gapMin)} during the shift. The day is paid from first in to last out unless HR docks it.`,
  off_shift: ({ regularMin }) =>
    `Most of the work lies outside the shift, so only ${formatMinutes(regularMin)} of it is regular time.`,
  not_employed: explainEmployment,
};

/** What needs attention on a day, each with what it does to pay. One cause is told once. */
export function findingsOf(day: DayDetail) {
  const open = openExceptionsOf(day);
  const outIsStray = day.strays.some(({ at }) => at === day.lateOut);
  const followsFromStrays = (exception: Exception) =>
    (exception === 'no_out' && outIsStray) || (exception === 'absent' && day.strays.length > 0);
  const told: Exception[] =
    !day.employed && open.length ? ['not_employed'] : open.filter((exception) => !followsFromStrays(exception));
  return told.map((exception) => ({ exception, explanation: EXPLANATIONS[exception](day) }));
}

/** Whether overtime or another shift would mend it, by bringing a punch into the day. */
export const lacksWindow = (day: DayDetail, exception: Exception) =>
  exception === 'outside_shift' || (exception === 'no_out' && day.lateOut !== null);
