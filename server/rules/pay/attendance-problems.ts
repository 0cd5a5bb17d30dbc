import { contradictsTimesheet } from '@/server/rules/attendance/exceptions';
import { missingPunchOf, unapprovedOvertimeOf } from '@/server/rules/attendance/loose-ends';
import type { AttendanceDay } from '@/server/rules/attendance/types';
import type { Problem } from '@/shared/api/payroll';
import { openExceptionsOf } from '@/shared/attendance/reviews';
import type { DayPunch } from '@/shared/attendance/shift-day';
import { lengthOf } from '@/shared/attendance/spans';
import { clockOf, type Minute } from '@/shared/company-time';
import type { Finding } from '@/shared/pay-wording/problems';

const clocksOf = (punches: DayPunch[]) => punches.map(({ at }) => clockOf(at));
const timesOf = (punches: DayPunch[]): Finding => ['punch_times', ...clocksOf(punches)];

function* alwaysAbsent(days: AttendanceDay[]): Generator<Problem> {
  if (days.some(({ punches, paidLeaveDays }) => punches.length || paidLeaveDays)) return;
  const absences = days.filter(({ record }) => openExceptionsOf(record).includes('absent'));
  if (absences[0])
    yield { kind: 'always_absent', date: absences[0].record.date, detail: ['no_punches', absences.length] };
}

function* exceptionProblems({ plan, record, punches, strays }: AttendanceDay): Generator<Problem> {
  const { date } = record;
  if (!plan.employed) {
    yield { kind: 'not_employed', date, detail: timesOf([...punches, ...strays].sort((a, b) => a.at - b.at)) };
    return;
  }
  const open = openExceptionsOf(record);
  const missing = missingPunchOf(record);
  if (missing) yield { kind: 'missing_punch', date, detail: ['exception', missing] };
  if (strays.length) yield { kind: 'stray_punch', date, detail: timesOf(strays) };
  if (open.includes('long_gap')) yield { kind: 'long_gap', date, detail: ['duration', record.gapMin] };
  if (open.includes('double_punch')) {
    const isTyped = contradictsTimesheet({ plan, punches });
    yield {
      kind: 'double_punch',
      date,
      detail: isTyped ? ['typed_and_punched', ...clocksOf(punches)] : timesOf(punches),
    };
  }
  if (open.includes('off_shift')) yield { kind: 'off_shift', date, detail: timesOf(punches) };
}

/** What in a person's days HR should see before paying them. An exception that HR has reviewed is left out. */
export function* attendanceProblems(days: AttendanceDay[], now: Minute): Generator<Problem> {
  yield* alwaysAbsent(days);
  for (const day of days) {
    const { date, exceptions } = day.record;
    if (exceptions.length) yield* exceptionProblems(day);
    const last = day.punches.at(-1);
    if (last?.type === 'in' && now <= day.closes && day.plan.employed)
      yield { kind: 'clocked_in', date, detail: ['in_since', clockOf(last.at)] };
    const overtime = lengthOf(unapprovedOvertimeOf(day));
    if (overtime) yield { kind: 'unapproved_overtime', date, detail: ['duration', overtime] };
    if (day.unplannedMin) yield { kind: 'unplanned_work', date, detail: ['duration', day.unplannedMin] };
  }
}
