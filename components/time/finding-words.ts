import type { DayDetail, Exception } from '@/shared/api/time-records';
import { openExceptionsOf } from '@/shared/attendance/reviews';
import { formatDate, formatDay, formatMinutes } from '@/shared/format';
import { t } from '@/shared/translate';
import { formatTimeOn } from './day-times';

const whatIsPaid = ({ stretches }: DayDetail) =>
  stretches.length
    ? t('Only the time with both an in and an out is paid.')
    : t('The day pays nothing until it is corrected.');

function explainAbsence({ date, workOnOtherDays }: DayDetail) {
  const first = workOnOtherDays[0];
  if (!first) return t('It was a workday, and it has no punch.');
  const last = workOnOtherDays.findLast((work) => work.date === first.date)!;
  return t(
    'The work from {{start}} to {{end}} counts on {{date}}. If it was this day’s shift, HR can roster that shift.',
    { start: formatTimeOn(date, first.from), end: formatTimeOn(date, last.to), date: formatDay(first.date) },
  );
}

function explainNoOut(day: DayDetail) {
  if (!day.lateOut) return whatIsPaid(day);
  const tooLate = t('The clock-out at {{time}} came too long after the shift to count.', {
    time: formatTimeOn(day.date, day.lateOut),
  });
  return `${tooLate} ${whatIsPaid(day)}`;
}

function explainStrays(day: DayDetail) {
  const punches = day.strays
    .map(({ type, at }) =>
      t(type === 'in' ? 'in at {{time}}' : 'out at {{time}}', { time: formatTimeOn(day.date, at) }),
    )
    .join(', ');
  const kept = t('Kept, but too far from the shift to count: {{punches}}.', { punches });
  const costsTheDay = day.exceptions.includes('no_out') || day.exceptions.includes('absent');
  return costsTheDay ? `${kept} ${whatIsPaid(day)}` : kept;
}

const explainEmployment = ({ date, employment: { hiredOn, separatedOn } }: DayDetail) =>
  separatedOn && date > separatedOn
    ? t('Punches after the last day, {{date}}, are kept but not paid.', { date: formatDate(separatedOn) })
    : t('Punches before the hire date, {{date}}, are kept but not paid.', { date: formatDate(hiredOn) });

const EXPLANATIONS: Record<Exception, (day: DayDetail) => string> = {
  absent: explainAbsence,
  no_out: explainNoOut,
  in_again: explainNoOut,
  no_in: whatIsPaid,
  punched_on_leave: ({ leaves }) =>
    leaves.every(({ paid }) => paid)
      ? t('The leave pays the day, so the punches add nothing.')
      : t('Time worked on unpaid leave is paid.'),
  outside_shift: explainStrays,
  double_punch: () => t('Two ins or two outs follow each other. The time between them counts as worked.'),
  long_gap: ({ gapMin }) =>
    t('Clocked out for {{duration}} during the shift. The day is paid from first in to last out unless HR docks it.', {
      duration: formatMinutes(gapMin),
    }),
  off_shift: ({ regularMin }) =>
    t('Most of the work lies outside the shift, so only {{duration}} of it is regular time.', {
      duration: formatMinutes(regularMin),
    }),
  not_employed: explainEmployment,
  punched_with_totals: () =>
    t('The totals pay the day, so the punches add nothing. HR can clear the totals to count them.'),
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
