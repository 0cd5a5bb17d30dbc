import { monthOf } from '@/shared/calendar';
import { sumOf } from '@/shared/money';
import { takeAdjustments, timeAdjustment } from './adjustments';
import { Ceilings, convertLeave, holdToCeilings } from './de-minimis';
import { earningsDue, isReimbursement, wasMissedWhileEmployed } from './earnings';
import { withRegularItems } from './items/regular-allowances';
import { itemAdjustments, itemsDue } from './items/settle-items';
import { leavingPay } from './leaving-pay';
import { payDuringMaternity } from './maternity';
import { exemptSharesOf } from './minimum-wage';
import { amountOf, type Earned, partsOf } from './parts';
import { rateAt } from './rates';
import { serviceChargePay } from './service-charge';
import { recoverOverpaid, sssPay } from './sss-pay';
import { thirteenthMonth } from './thirteenth-month';
import { paidSpanOf, timePay } from './time-pay';
import type { Cutoff, PayFacts, YearSoFar } from './types';

function leavingPayOf({ leaving, earlier, employment, time }: PayFacts) {
  const paid = earlier.findLast(({ employmentId }) => employmentId === employment.id)?.carry.leaving;
  return leaving
    ? leavingPay(withRegularItems(leaving, time), rateAt(time, leaving.lastDay), paid)
    : { earned: [], paid };
}

/** What SSS and Pag-IBIG count. */
const contributionBaseOf = (earned: Earned[]) =>
  sumOf(earned, ({ line: { code, amount }, parts: { exempt = 0, onLeaving = 0, deMinimis = 0 }, contributes }) => {
    if (contributes !== undefined) return contributes ? amount : 0;
    if (code === 'allowance_nontaxable' || code === 'thirteenth_month') return 0;
    return amount - exempt - onLeaving - (code === 'adjustment' ? deMinimis : 0);
  });

/** Everything that a payslip pays, with the running totals that earning it moves. */
export function grossPay(facts: PayFacts, year: YearSoFar, closesYear: boolean, cutoff: Cutoff) {
  const { law, kind } = cutoff;
  const carry = facts.earlier.at(-1)?.carry;
  const priced = facts.paysDays ? timePay(facts.time, law) : [];
  const exemptShares = facts.paysDays ? exemptSharesOf(facts.time, priced, law) : undefined;
  const time = priced.map(({ line, parts }): Earned => ({ line, parts, exemptShares }));
  const ceilings = new Ceilings(year, facts.time, cutoff);
  const { earned: items = [], paidItems } = facts.paysDays ? itemsDue(facts.time, law, ceilings) : {};
  const due = kind === 'regular' ? earningsDue(facts, cutoff) : [];
  const earnings = holdToCeilings(
    due.filter(({ earning }) => !isReimbursement(earning)),
    ceilings,
  );

  const spans = facts.paysDays ? [paidSpanOf(facts.time, time, paidItems)] : [];
  const forCarriedMonth: Earned[] = [];
  const corrections = facts.past.flatMap((past) => {
    const now = timePay(past, law);
    const ofItems = itemAdjustments(past, law, ceilings);
    spans.push(paidSpanOf(past, now, ofItems.paidItems));
    const adjustments = timeAdjustment(past.span, now, past.paid)
      .map((earned): Earned => ({ ...earned, exemptShares: exemptSharesOf(past, now, law) }))
      .concat(ofItems.earned);
    if (monthOf(past.span.end) === carry?.month.month) forCarriedMonth.push(...adjustments);
    return adjustments;
  });
  const correctsTime = corrections.some(({ line }) => line.amount);
  const entered = [...facts.serviceCharges.map(serviceChargePay), ...facts.adjustments];
  corrections.push(...entered);

  const leave = convertLeave(facts, year, cutoff);
  const sss = sssPay(facts.time, carry?.prepaid, cutoff);

  const basicPay = partsOf([...time, ...corrections]).basic ?? 0;
  const countedAsBasic = amountOf([...items, ...corrections].filter(({ inThirteenthMonth }) => inThirteenthMonth));
  const thirteenth = thirteenthMonth(
    basicPay + countedAsBasic + sss.topUp,
    closesYear || cutoff.lastPaid || cutoff.lastEnded || kind === 'thirteenth_month',
    facts,
    cutoff,
  );

  const allowances = [...items, ...earnings];
  const other = [...allowances, ...leave.earned, ...thirteenth.earned];
  const leaving = leavingPayOf(facts);
  // A year's forms can't show less than nothing, so held pay of an earlier year is not taken back.
  const reversible = Math.min(facts.heldPay ?? 0, year.gross);
  const { taken, owed } = takeAdjustments(
    [...corrections, ...leaving.earned],
    carry?.owed,
    amountOf(time) + amountOf(other) + sss.available + reversible,
  );
  const wages = [...time, ...other, ...taken];
  const deferred = recoverOverpaid(sss.overpaid, amountOf(wages) + sss.available + reversible, owed);
  const earned = [...wages, ...sss.earned, ...deferred.earned];
  const lines = earned.map(({ line }) => line);

  return {
    lines,
    spans,
    earned,
    /** Paid with wages, but no part of gross pay. */
    reimbursements: due.filter(({ earning }) => isReimbursement(earning)).map(({ line }) => line),
    /** The pay for the period's own days, and how much of it is minimum-wage pay. */
    time,
    exemptShares,
    /** Its pay items and earnings, without corrections. */
    allowances,
    /** What contributions, tax and deductions can come from. */
    available: amountOf(wages) + sss.available - sss.overpaid + amountOf(deferred.earned),
    contributionBase: contributionBaseOf(wages) + (facts.paysDays ? payDuringMaternity(facts.time) : 0),
    basicPay,
    /** Of those, the pay for days of the month that the last payslip belonged to. */
    forCarriedMonth: {
      contributionBase: contributionBaseOf(forCarriedMonth),
      basicPay: partsOf(forCarriedMonth).basic ?? 0,
    },
    /** There is a reason for a payslip even without days to pay. */
    waiting:
      correctsTime ||
      // With no pay to come off, what HR takes back stays in view rather than go on a payslip of nothing.
      entered.some(({ line }) => line.amount > 0 || !!facts.heldPay) ||
      leaving.earned.length > 0 ||
      (reversible > 0 && carry?.owed !== undefined) ||
      sss.earned.length > 0 ||
      facts.convertibleLeave.some(({ isDue }) => isDue) ||
      due.some((each) => wasMissedWhileEmployed(each, facts.employment)) ||
      (kind === 'thirteenth_month' && thirteenth.earned.length > 0),
    carry: { owed: deferred.owed, leaving: leaving.paid, prepaid: sss.prepaid, thirteenthMonth: thirteenth.soFar },
    ceilings: { deMinimis: ceilings.used, convertedLeaveDays: leave.convertedLeaveDays },
  };
}
