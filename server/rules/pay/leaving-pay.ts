import { type Employment, serviceStartOf } from '@/server/rules/employment';
import { Exact } from '@/server/rules/exact';
import { APPROVED_PLAN, HALF_MONTHS_PER_YEAR, RETIREMENT } from '@/server/rules/statutory/leaving-pay';
import { addDays, addMonths, type CalendarDate, type DateRange, monthNumber } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';
import { isRetirement, type LeavingCause } from '@/shared/leaving-causes';
import type { Centavos } from '@/shared/money';
import type { Step } from '@/shared/pay-wording/steps';
import { type Earned, type PayParts, sumOfParts } from './parts';
import type { DayRate } from './rates';
import { priceOf, RunningTotal } from './workings';

const LEAVING_CODES = ['separation_pay', 'retirement_pay', 'ex_gratia'] as const;
type LeavingCode = (typeof LEAVING_CODES)[number];

export interface LeavingTerms {
  /** With only a reason and no cause, nothing is worked out. */
  leavingCause: LeavingCause | null;
  /** HR's amount, in place of the law's. */
  leavingPay: Centavos | null;
  exGratia: Centavos | null;
}

export interface LeavingFacts extends LeavingTerms {
  lastDay: CalendarDate;
  birthDate: CalendarDate | null;
  /** The person's employments, oldest first, as far as the one that ends. */
  employments: (Employment & LeavingTerms & { carriesService: boolean })[];
  /** A month's regular allowances on the last day. */
  allowances: Centavos;
}

/** What an employment's posted payslips have paid on leaving. */
export interface LeavingPaid extends Pick<LeavingFacts, 'lastDay' | 'allowances'> {
  paid: Partial<Record<LeavingCode, PayParts>>;
}

interface Due {
  amount: Centavos;
  workings: Step[];
}
const NOTHING_DUE: Due = { amount: 0, workings: [] };

function wholeMonthsBetween(from: CalendarDate, to: CalendarDate) {
  const months = monthNumber(to) - monthNumber(from);
  return addMonths(from, months) > to ? months - 1 : months;
}

const monthsIn = ({ start, end }: DateRange) => wholeMonthsBetween(start, addDays(end, 1));
/** Six months count as a year. */
const yearsIn = (service: DateRange) => Math.floor((monthsIn(service) + 6) / 12);

function paysOutService({ leavingCause, leavingPay }: LeavingTerms) {
  if (leavingPay !== null) return leavingPay > 0;
  return isRetirement(leavingCause) || Boolean(leavingCause && HALF_MONTHS_PER_YEAR[leavingCause]);
}

/** Service that transfers carried counts, but not if an earlier employer paid it out. */
function unpaidServiceOf({ employments, lastDay }: LeavingFacts): DateRange {
  const first = employments.findLast(
    ({ carriesService }, index) => !carriesService || paysOutService(employments[index - 1]!),
  )!;
  return { start: first.hiredOn, end: lastDay };
}

function hasReached({ age, years }: typeof APPROVED_PLAN, { birthDate, employments, lastDay }: LeavingFacts) {
  const start = serviceStartOf(employments, employments.at(-1)!);
  const isOldEnough = birthDate !== null && wholeMonthsBetween(birthDate, lastDay) >= age * 12;
  return isOldEnough && monthsIn({ start, end: lastDay }) >= years * 12;
}

function separationPay(facts: LeavingFacts, rate: DayRate, halfMonths: number): Due {
  const service = unpaidServiceOf(facts);
  const years = yearsIn(service);
  const month = rate.monthly.plus(Exact.of(facts.allowances));
  const amount = month
    .times(years * halfMonths)
    .over(2)
    .round();
  const workings: Step[] = [];
  if (rate.kind !== 'monthly')
    workings.push(['month_of_days', priceOf(rate.daily), rate.daysPerYear, rate.monthly.round()]);
  if (facts.allowances) workings.push(['with_allowances', rate.monthly.round(), facts.allowances]);
  workings.push(['months_per_year', halfMonths / 2, priceOf(month), years, service.start, service.end, amount]);
  if (amount >= month.round()) return { amount, workings };
  return { amount: month.round(), workings: [...workings, ['one_month_at_least', month.round()]] };
}

function retirementPay(facts: LeavingFacts, { daily }: DayRate): Due {
  if (!hasReached(RETIREMENT, facts)) return NOTHING_DUE;
  const { halfDaysPerYear } = RETIREMENT;
  const service = unpaidServiceOf(facts);
  const years = yearsIn(service);
  const amount = daily
    .times(years * halfDaysPerYear)
    .over(2)
    .round();
  return {
    amount,
    workings: [['days_per_year', halfDaysPerYear / 2, priceOf(daily), years, service.start, service.end, amount]],
  };
}

/** What the law gives, before HR has had its say. */
export function leavingPayByLaw(facts: LeavingFacts, rate: DayRate): Due {
  if (isRetirement(facts.leavingCause)) return retirementPay(facts, rate);
  const halfMonths = facts.leavingCause && HALF_MONTHS_PER_YEAR[facts.leavingCause];
  return halfMonths ? separationPay(facts, rate, halfMonths) : NOTHING_DUE;
}

function overruled(byLaw: Due, { leavingCause, leavingPay }: LeavingTerms): Due {
  const isToppedUp = leavingCause === 'plan_retirement' && (leavingPay ?? 0) < byLaw.amount;
  if (leavingPay === null || isToppedUp) return byLaw;
  const step: Step = [byLaw.amount ? 'overruled_by_hr' : 'entered_by_hr', leavingPay];
  return { amount: leavingPay, workings: [...byLaw.workings, step] };
}

function taxFreeLimit(facts: LeavingFacts, byLaw: Due): number {
  const { leavingCause, employments } = facts;
  if (!isRetirement(leavingCause)) return leavingCause && leavingCause in HALF_MONTHS_PER_YEAR ? Infinity : 0;
  if (employments.slice(0, -1).some((earlier) => isRetirement(earlier.leavingCause) && paysOutService(earlier)))
    return 0;
  return leavingCause === 'plan_retirement' && hasReached(APPROVED_PLAN, facts) ? Infinity : byLaw.amount;
}

function earnedAs(code: LeavingCode, { amount, workings }: Due, taxFreeUpTo: number): Earned {
  const exempt = Math.min(amount, taxFreeUpTo);
  const onLeaving = amount - exempt;
  const split: Step[] = exempt && onLeaving ? [['tax_free_part', exempt, onLeaving]] : [];
  return { line: { code, amount, workings: [...workings, ...split] }, parts: { exempt, onLeaving } };
}

/** All that the employment's end is worth, whatever has been paid of it. */
export function leavingPayDue(facts: LeavingFacts, rate: DayRate): Earned[] {
  const byLaw = leavingPayByLaw(facts, rate);
  const code = isRetirement(facts.leavingCause) ? 'retirement_pay' : 'separation_pay';
  const exGratia = facts.exGratia ?? 0;
  return [
    earnedAs(code, overruled(byLaw, facts), taxFreeLimit(facts, byLaw)),
    earnedAs('ex_gratia', { amount: exGratia, workings: [['entered_by_hr', exGratia]] }, 0),
  ].filter(({ line }) => line.amount);
}

/** An allowance's amount has no date, so one that is edited after the final pay must not move what that paid. */
export const asFirstPaid = (facts: LeavingFacts, before: LeavingPaid | undefined): LeavingFacts =>
  before?.lastDay === facts.lastDay ? { ...facts, allowances: before.allowances } : facts;

/** What is due less what was paid, so that a corrected cause or last day pays, or takes back, only the difference. */
export function leavingPay(loaded: LeavingFacts, rate: DayRate, before: LeavingPaid | undefined) {
  const facts = asFirstPaid(loaded, before);
  const due = leavingPayDue(facts, rate);
  const earned = LEAVING_CODES.flatMap((code): Earned[] => {
    const { line, parts } =
      due.find((each) => each.line.code === code) ?? earnedAs(code, { amount: 0, workings: [['no_longer_due', 0]] }, 0);
    const paid = before?.paid[code] ?? {};
    const unpaid = Object.fromEntries(
      codesOf(parts as Required<PayParts>).map((part) => [part, parts[part]! - (paid[part] ?? 0)]),
    );
    const { result } = new RunningTotal(line.amount, line.workings).less('already_paid', sumOfParts(paid));
    return Object.values(unpaid).some(Boolean) ? [{ line: { code, ...result }, parts: unpaid }] : [];
  });
  const paid = Object.fromEntries(due.map(({ line, parts }) => [line.code, parts]));
  return { earned, paid: { lastDay: facts.lastDay, allowances: facts.allowances, paid } };
}
