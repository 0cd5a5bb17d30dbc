import { BENEFIT_PERCENT, CREDIT_DIVISOR } from '@/server/rules/statutory/sss-benefits';
import type { SssLeaveKind } from '@/shared/api/leave';
import type { LineCode } from '@/shared/api/payslips';
import { isWithin } from '@/shared/calendar';
import type { Centavos } from '@/shared/money';
import type { Step } from '@/shared/pay-wording/steps';
import { maternityTopUp } from './maternity';
import { type Earned, type PayParts, wholly } from './parts';
import type { Carry, Cutoff, SssClaim, SssLeave, TimePayFacts } from './types';
import { RunningTotal } from './workings';

export const BENEFIT_CODES: Record<SssLeaveKind, LineCode> = {
  maternity: 'maternity_benefit',
  sss_sickness: 'sickness_benefit',
};

/** A benefit is paid once the leave starts, or ahead of it in an off-cycle run. A correction doesn't wait. */
function isDue(leave: SssLeave, claim: SssClaim, { employment }: TimePayFacts, { kind, end }: Cutoff) {
  if (claim.days === claim.paidDays && claim.sssBenefit === claim.paidBenefit) return false;
  if (leave.cancelled && !claim.settledAfterCancelling) return false;
  if (kind === 'thirteenth_month' || !isWithin(leave.start, employment.ownDates)) return false;
  return kind === 'off_cycle' || leave.start <= end || claim.payslipId !== null;
}

function benefitOf({ kind, start, end }: SssLeave, claim: SssClaim) {
  const { days, sssBenefit, creditTotal, creditMonths } = claim;
  const computed: Step[] =
    creditTotal && creditMonths && days
      ? [
          ['salary_credits', creditMonths, creditTotal],
          ['benefit_for_days', creditTotal, CREDIT_DIVISOR, BENEFIT_PERCENT[kind], days, sssBenefit],
        ]
      : [];
  const benefit = new RunningTotal(sssBenefit, [...computed, ['advanced_for_sss', start, end, sssBenefit]]);
  return benefit.less('already_paid', claim.paidBenefit);
}

const lineOf = ({ requestId, start, end, claim }: SssLeave, code: LineCode, due: RunningTotal) =>
  wholly('exempt', {
    code,
    label: claim?.payslipId ? ['corrected_for_leave', code, start, end] : ['for_leave', code, start, end],
    sourceId: requestId,
    ...due.result,
  });

/** Each confirmed SSS benefit and maternity top-up, less what has been paid of it. */
export function sssPay(time: TimePayFacts, prepaidBefore: Carry['prepaid'], cutoff: Cutoff) {
  const pay = {
    earned: [] as Earned[],
    topUp: 0,
    /** What deductions can come from. The benefit is the fund's money, so nothing is taken from it. */
    available: 0,
    /** What corrections take back. */
    overpaid: 0,
    prepaid: prepaidBefore,
  };
  for (const leave of time.sssLeave) {
    const { claim } = leave;
    if (!claim || !isDue(leave, claim, time, cutoff)) continue;
    const benefit = benefitOf(leave, claim);
    pay.earned.push(lineOf(leave, BENEFIT_CODES[leave.kind], benefit));
    let topUp = 0;
    if (leave.kind === 'maternity') {
      const { due, prepaid } = maternityTopUp(leave.start, claim, time, pay.prepaid, cutoff.law);
      pay.earned.push(lineOf(leave, 'maternity_top_up', due));
      pay.prepaid = prepaid;
      topUp = due.amount;
    }
    const together = benefit.amount + topUp;
    pay.topUp += topUp;
    pay.available += Math.max(0, Math.min(topUp, together));
    pay.overpaid += Math.max(0, -together);
  }
  return pay;
}

/**
 * A correction's lines stand whole, so that the books agree with what SSS owes. What other pay can't cover is given
 * back on a line of its own, and `owed` on the next payslip.
 */
export function recoverOverpaid(overpaid: Centavos, otherPay: Centavos, owedBefore: PayParts | undefined) {
  const short = overpaid - Math.max(0, otherPay);
  if (short <= 0) return { earned: [], owed: owedBefore };
  const deferred = wholly('exempt', {
    code: 'adjustment',
    label: ['overpayment_deferred'],
    amount: short,
    workings: [['left_for_later', short]],
  });
  return { earned: [deferred], owed: { ...owedBefore, exempt: (owedBefore?.exempt ?? 0) - short } };
}
