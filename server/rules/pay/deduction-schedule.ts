import { type Deduction, LONGEST_LOAN_YEARS } from '@/shared/api/deductions';
import { addDays, ALL_TIME, type CalendarDate, clippedTo, laterOf } from '@/shared/calendar';
import { sumOf } from '@/shared/money';
import { PERIODS_PER_YEAR, periodsTouching, placeInMonth } from '@/shared/pay-calendar';
import { comingPayslips, type Prospects, willBeGiven } from './coming-payslips';
import { instalmentDue, occasionOf, takeDeductions } from './deductions';
import { isTakenIn } from './own-items';
import { paidRanges } from './paid-days';
import { periodsSharedWith, stintsOf } from './stints';

const MOST_PAYSLIPS = (LONGEST_LOAN_YEARS + 2) * PERIODS_PER_YEAR.weekly;

/** What each coming payslip takes, by payroll's own rule, as long as pay covers it. */
export function* comingInstalments(stored: Deduction, prospects: Prospects) {
  let deduction = stored;
  let paidBefore = false;
  let looked = 0;
  for (const payslip of comingPayslips(prospects, stored.startDate)) {
    const { principal, endDate, arrears, status } = deduction;
    const { start, end, payDate, group } = payslip.period;
    const hasEnded = principal === null && !arrears && endDate !== null && endDate < start;
    if (status !== 'active' || hasEnded || looked++ > MOST_PAYSLIPS) return;
    if (!willBeGiven(payslip, prospects) || !isTakenIn(deduction, payslip)) continue;

    const occasion = occasionOf(payslip, payslip.isFinalPay);
    if (paidBefore) occasion.first = false;
    paidBefore ||= payslip.paysDays;
    const period = { ...payslip.period, place: placeInMonth(group, end) };
    const { lines, deductions } = takeDeductions([deduction], Infinity, occasion, period);
    const [taken] = deductions;
    if (!taken) continue;
    deduction = taken;
    const amounts = { amount: lines[0]!.amount, arrears: taken.arrearsTaken, arrearsLeft: taken.arrears };
    yield { start, end, payDate, final: occasion.final, ...amounts };
  }
}

/** What the posted periods after `chargedThrough` would have asked for, had it been running. */
export function missedInstalments(deduction: Deduction, chargedThrough: CalendarDate | null, prospects: Prospects) {
  const { principal, balance, arrears, startDate, endDate } = deduction;
  const { employments, groups } = prospects;
  const uncharged = {
    start: laterOf(startDate, chargedThrough ? addDays(chargedThrough, 1) : startDate),
    end: principal === null && endDate ? endDate : ALL_TIME.end,
  };
  const asked = sumOf(clippedTo(stintsOf(employments, groups), uncharged), (stint) => {
    const { employment, group } = stint;
    const standing = { employment, employments };
    if (!employment.position || !isTakenIn(deduction, standing)) return 0;
    const posted = clippedTo(paidRanges(employment.position), stint).flatMap((days) => periodsTouching(group, days));
    return sumOf(posted, (dates) => {
      const period = { ...dates, group, place: placeInMonth(group, dates.end) };
      return instalmentDue(
        deduction,
        { employments, sharedPeriods: periodsSharedWith(period, standing, groups) },
        period,
      );
    });
  });
  // One that was never charged may have begun with arrears, which are for these same periods.
  const missed = chargedThrough ? asked : asked - arrears;
  return Math.max(0, principal === null ? missed : Math.min(missed, balance - arrears));
}
