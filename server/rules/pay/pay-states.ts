import { isEmployedIn } from '@/server/rules/employment';
import type { Deduction } from '@/shared/api/deductions';
import type { Obstacle, PayState } from '@/shared/api/pay-states';
import { ALL_TIME, type DateRange } from '@/shared/calendar';
import { type Centavos, totalOf } from '@/shared/money';
import { comingPayslips, earningsOn, type Prospects, willBeGiven } from './coming-payslips';
import { comingInstalments } from './deduction-schedule';
import { occasionOf } from './deductions';
import { isTakenIn, takesAdjustments } from './own-items';
import { sumOfParts } from './parts';
import { stintsOf } from './stints';
import type { Carry, Earning } from './types';

export type Fate = Pick<PayState, 'state' | 'obstacle' | 'next'>;

const PAID: Fate = { state: 'paid', obstacle: null, next: null };
const STOPPED: Fate = { state: 'stopped', obstacle: null, next: null };
const waitingFor = (next: Fate['next']): Fate => ({ state: 'waiting', obstacle: null, next });
const never = (obstacle: Obstacle): Fate => ({ state: 'never', obstacle, next: null });

/** Only names the cause. That no payslip will have the item is already known. */
function obstacleTo(dates: DateRange, { employments, groups }: Prospects): Obstacle | undefined {
  const stints = stintsOf(employments, groups);
  const last = stints.at(-1);
  if (!last || last.group.archived || last.end < (employments.at(-1)!.separatedOn ?? ALL_TIME.end))
    return 'no_pay_group';
  if (!employments.some((employment) => isEmployedIn(dates, employment))) return 'outside_employment';
  if (stints.every(({ group }) => dates.end < group.firstPeriodStart)) return 'before_first_period';
  return undefined;
}

const datesOf = ({ recurring, startDate, endDate }: Earning) => ({
  start: startDate,
  end: recurring ? (endDate ?? ALL_TIME.end) : startDate,
});

/** The first coming payslip that pays an earning, with all that it pays of it. */
function nextPaying(earning: Earning, prospects: Prospects) {
  const withIt = { ...prospects, unpaidEarnings: [...prospects.unpaidEarnings, earning] };
  const lastStint = stintsOf(prospects.employments, prospects.groups).at(-1);
  for (const payslip of comingPayslips(prospects, earning.startDate)) {
    const { start, payDate } = payslip.period;
    const due = earningsOn(payslip, [earning]);
    if (due.length && willBeGiven(payslip, withIt)) return { payDate, due };
    // An ended employment's next run comes first, and says nothing of the later ones.
    const isLastEmployment = payslip.employment.id === lastStint!.employment.id;
    if (isLastEmployment && start > datesOf(earning).end && start > lastStint!.start) break;
  }
  return undefined;
}

export function fateOfEarning(earning: Earning & { archived?: boolean }, prospects: Prospects): Fate {
  const dates = datesOf(earning);
  if (earning.paidThrough && (!earning.recurring || dates.end <= earning.paidThrough)) return PAID;
  if (earning.archived) return STOPPED;
  const next = nextPaying(earning, prospects);
  if (next) return waitingFor({ payDate: next.payDate, amount: totalOf(next.due.map(({ line }) => line)) });
  const obstacle = obstacleTo(dates, prospects);
  // A recurring one ends with the employment.
  if (earning.paidThrough && (obstacle !== 'no_pay_group' || hasLeft(prospects))) return PAID;
  return never(obstacle ?? 'no_cutoff_left');
}

const hasLeft = ({ employments }: Prospects) => employments.at(-1)!.separatedOn !== null;

/** What the posted periods come to that a recurring earning was left out of, and that nothing is set to pay. */
export function missedEarnings(earning: Earning & { archived: boolean }, prospects: Prospects): Centavos {
  if (!earning.recurring || (!earning.archived && !earning.skippedThrough)) return 0;
  const paidLate = (each: Earning) =>
    totalOf(nextPaying(each, prospects)?.due.flatMap(({ line, missedIn }) => (missedIn ? line : [])) ?? []);
  return paidLate({ ...earning, skippedThrough: null }) - (earning.archived ? 0 : paidLate(earning));
}

interface PostedPayslip {
  lines: { sourceId?: string; amount: Centavos }[];
  carry: Pick<Carry, 'owed'>;
}

/**
 * How much of each negative adjustment is still owed, after one person's payslips from one employer. Pay covers the
 * oldest debt first, so what is owed belongs to the latest adjustments.
 */
export function uncoveredParts(adjustments: { id: string; amount: Centavos }[], payslips: PostedPayslip[]) {
  const parts: [string, Centavos][] = [];
  let owed = Infinity;
  for (const { lines, carry } of payslips.toReversed()) {
    owed = Math.min(owed, -sumOfParts(carry.owed ?? {}));
    if (owed <= 0) break;
    for (const line of lines.toReversed()) {
      const adjustment = adjustments.find(({ id }) => id === line.sourceId);
      if (!adjustment) continue;
      const part = Math.min(owed, line.amount - adjustment.amount);
      parts.push([adjustment.id, part]);
      owed -= part;
    }
  }
  return parts;
}

export function fateOfAdjustment(
  adjustment: { amount: Centavos; payslipId: string | null; archived: boolean; uncovered?: Centavos },
  prospects: Prospects,
): Fate {
  const { payslipId, archived, uncovered } = adjustment;
  if (payslipId && !uncovered) return PAID;
  if (archived) return STOPPED;
  const amount = uncovered ? -uncovered : adjustment.amount;
  const withIt = { ...prospects, isOwedAdjustment: prospects.isOwedAdjustment || amount > 0 };
  for (const payslip of comingPayslips(prospects, ALL_TIME.start))
    if (takesAdjustments(payslip.employment, payslip.period) && willBeGiven(payslip, withIt))
      return waitingFor({ payDate: payslip.period.payDate, amount });
  if (prospects.heldPayOf(prospects.employments.at(-1)!.id) > 0) return waitingFor({ payDate: null, amount });
  return never(obstacleTo(ALL_TIME, prospects) ?? 'final_pay_done');
}

const comesOffHeldPay = (deduction: Deduction, { employments, heldPayOf }: Prospects) =>
  employments.some((employment) => {
    const facts = { employment, employments, paysDays: false };
    return heldPayOf(employment.id) > 0 && isTakenIn(deduction, facts) && occasionOf(facts, true).final;
  });

export function fateOfDeduction(deduction: Deduction, hasPayments: boolean, prospects: Prospects): Fate {
  const { status, principal, balance, arrears, startDate, endDate } = deduction;
  if (status !== 'active') return status === 'paid' ? PAID : STOPPED;
  const [next] = comingInstalments(deduction, prospects);
  if (next) return waitingFor({ payDate: next.payDate, amount: next.amount });
  if (balance && comesOffHeldPay(deduction, prospects)) return waitingFor({ payDate: null, amount: balance });
  const obstacle = obstacleTo(
    principal === null ? { start: startDate, end: endDate ?? ALL_TIME.end } : ALL_TIME,
    prospects,
  );
  const hasRunItsCourse = hasPayments && !balance && !arrears;
  if (hasRunItsCourse && (obstacle !== 'no_pay_group' || hasLeft(prospects))) return PAID;
  return never(obstacle ?? (hasLeft(prospects) ? 'final_pay_done' : 'no_cutoff_left'));
}
