import { missingPunchOf } from '@/server/rules/attendance/loose-ends';
import { shiftOwed } from '@/server/rules/attendance/shift-owed';
import { suspendedTimeAt } from '@/server/rules/attendance/suspension';
import type { AttendanceDay, DayPlan } from '@/server/rules/attendance/types';
import { hasUnpaidGaps } from '@/server/rules/attendance/worked-time';
import { byLargestRemainder } from '@/server/rules/largest-remainder';
import { UNPAID_TIME_KINDS, type UnpaidTime, type UnpaidTimeKind } from '@/shared/api/payslips';
import { overlapOf, subtract } from '@/shared/attendance/spans';
import { codesOf } from '@/shared/collections';
import { type Centavos, sumOf, totalOf } from '@/shared/money';
import { isOnMaternityLeave } from './maternity';
import type { DayRate } from './rates';
import { exactSumOf, type Subtotal, TimeTally } from './time-tally';
import type { TimePayFacts } from './types';

const KINDS = codesOf(UNPAID_TIME_KINDS);

/** A reason for unpaid time, and the most minutes that it can explain. */
type Cause = [kind: UnpaidTimeKind, mostMinutes: number];

/** What arriving late, leaving early and long breaks cost. The time record counts the unpaid break in the first two. */
function causesAtWork({ plan, punches, record }: AttendanceDay): Cause[] {
  if (record.totals)
    return [
      ['lateness', record.lateMin],
      ['undertime', record.undertimeMin],
      ['absence', Infinity],
    ];
  const stillIn = punches.at(-1)?.type === 'in';
  const unfinished = missingPunchOf(record) ? 'missing_punch' : 'clocked_in';
  if (!record.stretches.length) return [[punches.length ? unfinished : 'absence', Infinity]];

  const firstIn = record.stretches[0]!.from;
  const lastOut = record.stretches.at(-1)!.to;
  const shift = shiftOwed(plan, firstIn);
  const unpaidBreak = subtract(shift.unpaidBreak, suspendedTimeAt(plan, record.officeId));
  const lateMin = record.lateMin - overlapOf(unpaidBreak, shift.start, firstIn);
  const undertimeMin = record.undertimeMin - overlapOf(unpaidBreak, lastOut, shift.end);
  return [
    [record.exceptions.includes('no_in') ? 'missing_punch' : 'lateness', lateMin],
    [stillIn ? unfinished : 'undertime', undertimeMin],
    [record.gapMin && hasUnpaidGaps(plan) ? 'long_break' : 'undertime', Infinity],
  ];
}

/** Leave and suspensions come first, so that nobody is shown as at fault for them. */
function causesOf(day: AttendanceDay, facts: TimePayFacts): Cause[] {
  const { plan, record } = day;
  if (isOnMaternityLeave(plan.date, facts)) return [['maternity_leave', Infinity]];
  if (record.leave?.wholeDay) return [['unpaid_leave', Infinity]];
  const unpaidHalf = plan.leaves.find(({ paid }) => !paid)?.half;
  const halves = { first: Math.floor(plan.regularMinutes / 2), second: Math.ceil(plan.regularMinutes / 2) };
  return [
    ['unpaid_leave', unpaidHalf ? halves[unpaidHalf] : 0],
    ['suspension', record.suspension ? record.suspension.lostMin - record.suspension.paidMin : 0],
    ...causesAtWork(day),
  ];
}

/** The time of workdays that earned no basic pay, by its cause. */
export class UnpaidTally {
  private readonly tallies: Partial<Record<UnpaidTimeKind, TimeTally>> = {};

  constructor(
    private readonly rateOn: (plan: DayPlan) => DayRate,
    private readonly facts: TimePayFacts,
  ) {}

  addMinutes(day: AttendanceDay, unpaidMinutes: number, dayLength?: number) {
    if (!unpaidMinutes) return;
    let unexplained = unpaidMinutes;
    for (const [kind, mostMinutes] of causesOf(day, this.facts)) {
      const minutes = Math.min(unexplained, mostMinutes);
      if (minutes <= 0) continue;
      (this.tallies[kind] ??= new TimeTally(this.rateOn)).addMinutes(day.plan, minutes, dayLength);
      unexplained -= minutes;
    }
  }

  /** Each kind's worth: as steps that take it off a salary, and as a payslip lists it. */
  priced() {
    const subtotals: Subtotal[] = [];
    const unpaidTime: UnpaidTime[] = [];
    for (const kind of KINDS) {
      const tally = this.tallies[kind];
      if (!tally) continue;
      const own = tally.subtotals((time) => ['less_unpaid', kind, ...time]);
      subtotals.push(...own.map(({ amount, step }) => ({ amount: amount.times(-1), step })));
      unpaidTime.push({ kind, minutes: tally.minutes, amount: exactSumOf(own).round() });
    }
    return { subtotals, unpaidTime };
  }
}

/** Shares what was really withheld among the kinds, where that is not their worth at the daily rate. */
export function scaledTo(withheld: Centavos, times: UnpaidTime[]): UnpaidTime[] {
  const worths = times.map(({ amount }) => amount);
  const amounts = totalOf(times) ? byLargestRemainder(Math.max(0, withheld), worths) : worths;
  return times.map((time, index) => ({ ...time, amount: amounts[index]! }));
}

/** One entry for each kind, though wages turned into a salary within the period. */
export const mergedByKind = (times: UnpaidTime[]): UnpaidTime[] =>
  KINDS.flatMap((kind) => {
    const own = times.filter((time) => time.kind === kind);
    return own.length ? { kind, minutes: sumOf(own, ({ minutes }) => minutes), amount: totalOf(own) } : [];
  });
