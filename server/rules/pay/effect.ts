import { addDays, type CalendarDate, type DateRange, daysBetween } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { type PersonEffect, type Surprise, surprise } from '@/shared/contract/preview';
import { sumOf, totalOf } from '@/shared/money';
import { correctionsIn, earnedThrough, type Expected, type minutesWorked } from './outlook';

/** Where one person's pay stands, with or without a write. */
export interface Outlook {
  payslips: Expected[];
  days: ReturnType<typeof minutesWorked>;
}

/** A bonus of a month's pay is usual, and one with a zero too many is not. */
const UNUSUAL_RISE_IN_MONTHS = 2;
const UNUSUAL_SHARE_DEDUCTED = 0.5;
const DAYS_IN_A_MONTH = 30;

/** Both sides' items for each range of dates that either has, in order. */
function paired<Item>(before: Item[], after: Item[], rangeOf: (item: Item) => DateRange) {
  const keyOf = (item: Item) => rangeOf(item).start + rangeOf(item).end;
  return [...groupBy([...before, ...after], keyOf)]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([key, [first]]) => ({
      start: rangeOf(first!).start,
      end: rangeOf(first!).end,
      before: before.filter((item) => keyOf(item) === key),
      after: after.filter((item) => keyOf(item) === key),
    }));
}

const summed = (payslips: Expected[], figure: 'gross' | 'net' | 'deductionsTotal') =>
  sumOf(payslips, ({ payslip }) => payslip.totals[figure]);

const payOf = (payslips: Expected[]) =>
  payslips.length ? { gross: summed(payslips, 'gross'), net: summed(payslips, 'net') } : null;

function isFarFromUsual({ start, end, before, after }: DateRange & Record<'before' | 'after', Expected[]>) {
  const usual = before.at(-1)?.payslip;
  // A final pay is meant to differ.
  if (!usual || after.some(({ payslip }) => payslip.kind !== usual.kind)) return false;
  const { monthlyRate } = usual.terms;
  const periodsPay = (monthlyRate * (daysBetween(start, end) + 1)) / DAYS_IN_A_MONTH;
  return (
    summed(after, 'gross') - summed(before, 'gross') > UNUSUAL_RISE_IN_MONTHS * monthlyRate ||
    summed(after, 'deductionsTotal') - summed(before, 'deductionsTotal') > UNUSUAL_SHARE_DEDUCTED * periodsPay
  );
}

const changedDays = (before: Outlook, after: Outlook) =>
  paired(before.days, after.days, ({ date }) => ({ start: date, end: date }))
    .filter((day) => [...day.before, ...day.after].some(({ clocked }) => clocked))
    .map((day) => ({ date: day.start, beforeMin: day.before[0]?.minutes ?? 0, afterMin: day.after[0]?.minutes ?? 0 }))
    .filter(({ beforeMin, afterMin }) => beforeMin !== afterMin);

/** What a write does to one person, or undefined if it does nothing. */
export function effectOn(
  before: Outlook,
  after: Outlook,
  { today, cutIsMeant }: { today: CalendarDate; cutIsMeant: boolean },
): Omit<PersonEffect, 'employeeId' | 'employeeName'> | undefined {
  const periods = paired(before.payslips, after.payslips, ({ cutoff }) => cutoff);
  const payslips = periods
    .map((period) => ({ ...period, before: payOf(period.before), after: payOf(period.after) }))
    .filter((period) => JSON.stringify(period.before) !== JSON.stringify(period.after));
  const posted = paired(before.payslips.flatMap(correctionsIn), after.payslips.flatMap(correctionsIn), (span) => span)
    .map(({ start, end, ...span }) => ({ start, end, amount: totalOf(span.after) - totalOf(span.before) }))
    .filter(({ amount }) => amount);
  const days = changedDays(before, after);
  if (!payslips.length && !posted.length && !days.length) return undefined;

  const yesterday = addDays(today, -1);
  const cutsTime = days.some(({ beforeMin, afterMin }) => afterMin < beforeMin);
  const cutsPay = () =>
    summed(after.payslips, 'gross') < summed(before.payslips, 'gross') &&
    earnedThrough(yesterday, after.payslips) < earnedThrough(yesterday, before.payslips);
  const found: Record<Surprise, boolean> = {
    posted_pay: posted.length > 0,
    worked_time_cut: !cutIsMeant && cutsTime,
    earned_pay_cut: !cutIsMeant && !cutsTime && cutsPay(),
    far_from_usual: periods.some(isFarFromUsual),
  };
  return { payslips, posted, days, surprises: surprise.options.filter((kind) => found[kind]) };
}
