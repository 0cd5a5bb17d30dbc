import type { Exception } from '@/shared/api/time-records';
import { addDays, type DateRange, isWithin } from '@/shared/calendar';
import { dateOfMinute, type Minute } from '@/shared/company-time';
import { sumOf } from '@/shared/money';
import { pairPunches } from './pairing';
import { planDays } from './plan';
import { lengthOf } from './spans';
import type { AcceptedPunch, AttendanceDay, DayPlan, ScheduleFacts } from './types';
import { measureWork } from './worked-time';

export interface AttendanceFacts extends ScheduleFacts {
  /** In time order. */
  punches: AcceptedPunch[];
}

type PairedDay = ReturnType<typeof pairPunches>['days'][number];

/** Neighbouring days compete for a range's punches, so its facts must reach this far. */
export const withNeighbours = ({ start, end }: DateRange): DateRange => ({
  start: addDays(start, -2),
  end: addDays(end, 2),
});

const daysOf = (leaves: DayPlan['leaves']) =>
  Math.min(
    1,
    sumOf(leaves, ({ half }) => (half ? 0.5 : 1)),
  );

function recordDay(
  { plan, punches, closes }: PairedDay,
  strays: AcceptedPunch[],
  overtimeExempt: boolean,
  now: Minute,
): AttendanceDay {
  const inIndex = punches.findIndex(({ type }) => type === 'in');
  const outIndex = punches.findLastIndex(({ type }) => type === 'out');
  const firstIn = punches[inIndex]?.at ?? null;
  const out = outIndex > inIndex ? punches[outIndex]!.at : null;
  // An out in the minute of the in was a slip of the thumb, and a day that closes on it still lacks its out.
  const lastOut = out === firstIn && now > closes ? null : out;
  const wholeDayLeave = daysOf(plan.leaves) === 1;
  const paidLeaveDays = daysOf(plan.leaves.filter(({ paid }) => paid));
  const counts = plan.employed && paidLeaveDays < 1;
  const work =
    counts && firstIn !== null && lastOut !== null ? measureWork(plan, firstIn, lastOut, overtimeExempt) : undefined;

  const exceptions: Exception[] = [];
  if (wholeDayLeave && punches.length) exceptions.push('punched_on_leave');
  if (counts && firstIn === null && lastOut !== null) exceptions.push('no_in');
  if (counts && now > closes) {
    if (firstIn !== null && lastOut === null) exceptions.push('no_out');
    else if (punches.at(-1)?.type === 'in') exceptions.push('in_again');
    else if (!punches.length && plan.workday && !wholeDayLeave) exceptions.push('absent');
  }
  if (strays.length) exceptions.push('outside_shift');

  const [leave] = plan.leaves;
  return {
    plan,
    punches,
    strays,
    closes,
    paidLeaveDays,
    paidTime: work?.paidTime ?? [],
    upcoming: !work && now < plan.end,
    record: {
      date: plan.date,
      shift: { id: plan.shift.id, name: plan.shift.name, start: plan.terms.start, end: plan.terms.end },
      restDay: plan.restDay,
      holidayType: plan.holidays[0]?.type ?? null,
      leave: leave ? { name: leave.name, paid: paidLeaveDays > 0, wholeDay: wholeDayLeave } : null,
      firstIn,
      lastOut,
      regularMin: work?.regularMin ?? 0,
      lateMin: work?.lateMin ?? 0,
      undertimeMin: work?.undertimeMin ?? 0,
      otMin: work?.otMin ?? 0,
      approvedOtMin: lengthOf(plan.approvedOvertime),
      nightDiffMin: work?.nightDiffMin ?? 0,
      exceptions,
    },
  };
}

/** One employee's days in a range, from facts that cover `withNeighbours(range)`. */
export function computeAttendance(facts: AttendanceFacts, range: DateRange, now: Minute): AttendanceDay[] {
  const { days, strays } = pairPunches(
    planDays(facts, withNeighbours(range)),
    facts.punches,
    facts.employee.punchExempt,
  );
  return days
    .filter(({ plan }) => isWithin(plan.date, range))
    .map((day) =>
      recordDay(
        day,
        strays.filter(({ at }) => dateOfMinute(at) === day.plan.date),
        facts.employee.overtimeExempt,
        now,
      ),
    );
}
