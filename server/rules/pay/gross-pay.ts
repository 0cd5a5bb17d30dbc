import { monthOf } from '@/shared/calendar';
import { totalOf } from '@/shared/money';
import { takeAdjustments, timeAdjustment } from './adjustments';
import { convertLeave, holdToCeilings } from './de-minimis';
import { earningsDue, isReimbursement, wasMissedWhileEmployed } from './earnings';
import { leavingPay } from './leaving-pay';
import { payDuringMaternity } from './maternity';
import { exemptSharesOf } from './minimum-wage';
import { amountOf, type Earned, partsOf } from './parts';
import { rateAt } from './rates';
import { recoverOverpaid, sssPay } from './sss-pay';
import { thirteenthMonth } from './thirteenth-month';
import { paidSpanOf, timePay } from './time-pay';
import type { Cutoff, PayFacts, YearSoFar } from './types';

function leavingPayOf({ leaving, earlier, employment, time }: PayFacts) {
  const paid = earlier.findLast(({ employmentId }) => employmentId === employment.id)?.carry.leaving;
  return leaving ? leavingPay(leaving, rateAt(time, leaving.lastDay), paid) : { earned: [], paid };
}

/** Everything that a payslip pays, with the running totals that earning it moves. */
export function grossPay(facts: PayFacts, year: YearSoFar, closesYear: boolean, cutoff: Cutoff) {
  const { law, kind } = cutoff;
  const carry = facts.earlier.at(-1)?.carry;
  const priced = facts.paysDays ? timePay(facts.time, law) : [];
  const exemptShares = facts.paysDays ? exemptSharesOf(facts.time, priced, law) : undefined;
  const time = priced.map(({ line, parts }): Earned => ({ line, parts, exemptShares }));
  const spans = facts.paysDays ? [paidSpanOf(facts.time, time)] : [];
  const forCarriedMonth: Earned[] = [];
  const corrections = facts.past.flatMap((past) => {
    const now = timePay(past, law);
    spans.push(paidSpanOf(past, now));
    const adjustment = timeAdjustment(past.span, now, past.paid);
    if (monthOf(past.span.end) === carry?.month.month) forCarriedMonth.push(...adjustment);
    return adjustment.map((earned): Earned => ({ ...earned, exemptShares: exemptSharesOf(past, now, law) }));
  });
  const correctsTime = corrections.some(({ line }) => line.amount);
  corrections.push(...facts.adjustments);

  const due = kind === 'regular' ? earningsDue(facts, cutoff) : [];
  const earnings = holdToCeilings(
    due.filter(({ earning }) => !isReimbursement(earning)),
    year,
    facts,
    cutoff,
  );
  const leave = convertLeave(facts, year, cutoff);
  const sss = sssPay(facts.time, carry?.prepaid, cutoff);

  const basicPay = partsOf([...time, ...corrections]).basic ?? 0;
  const thirteenth = thirteenthMonth(
    basicPay + sss.topUp,
    closesYear || cutoff.lastPaid || cutoff.lastEnded || kind === 'thirteenth_month',
    facts,
    cutoff,
  );

  const other = [...earnings.earned, ...leave.earned, ...thirteenth.earned];
  const leaving = leavingPayOf(facts);
  // A year's forms can't show less than nothing, so held pay of an earlier year is not taken back.
  const reversible = Math.min(facts.heldPay ?? 0, year.gross);
  const { taken, owed } = takeAdjustments(
    [...corrections, ...leaving.earned],
    carry?.owed,
    amountOf(time) + amountOf(other) + sss.available + reversible,
  );
  const { exempt = 0, onLeaving = 0 } = partsOf(taken);
  const wages = [...time, ...other, ...taken];
  const deferred = recoverOverpaid(sss.overpaid, amountOf(wages) + sss.available + reversible, owed);
  const earned = [...wages, ...sss.earned, ...deferred.earned];
  const lines = earned.map(({ line }) => line);
  const outsideBases =
    totalOf(lines.filter(({ code }) => code === 'allowance_nontaxable' || code === 'thirteenth_month')) +
    exempt +
    onLeaving;

  return {
    lines,
    spans,
    earned,
    /** Paid with wages, but no part of gross pay. */
    reimbursements: due.filter(({ earning }) => isReimbursement(earning)).map(({ line }) => line),
    /** The pay for the period's own days, and how much of it is minimum-wage pay. */
    time,
    exemptShares,
    /** What contributions, tax and deductions can come from. */
    available: amountOf(wages) + sss.available - sss.overpaid + amountOf(deferred.earned),
    contributionBase: amountOf(wages) - outsideBases + (facts.paysDays ? payDuringMaternity(facts.time) : 0),
    basicPay,
    /** Of those, the pay for days of the month that the last payslip belonged to. */
    forCarriedMonth: { contributionBase: amountOf(forCarriedMonth), basicPay: partsOf(forCarriedMonth).basic ?? 0 },
    /** There is a reason for a payslip even without days to pay. */
    waiting:
      correctsTime ||
      // With no pay to come off, what HR takes back stays in view rather than go on a payslip of nothing.
      facts.adjustments.some(({ line }) => line.amount > 0 || !!facts.heldPay) ||
      leaving.earned.length > 0 ||
      (reversible > 0 && carry?.owed !== undefined) ||
      sss.earned.length > 0 ||
      facts.convertibleLeave.some(({ isDue }) => isDue) ||
      due.some((each) => wasMissedWhileEmployed(each, facts.employment)) ||
      (kind === 'thirteenth_month' && thirteenth.earned.length > 0),
    carry: { owed: deferred.owed, leaving: leaving.paid, prepaid: sss.prepaid, thirteenthMonth: thirteenth.soFar },
    ceilings: { deMinimis: earnings.deMinimis, convertedLeaveDays: leave.convertedLeaveDays },
  };
}
