import type { Deduction } from '@/shared/api/deductions';
import type { LoanBalance, PayslipLine } from '@/shared/api/payslips';
import { instalmentIn, scheduleThrough, usualInstalment } from '@/shared/instalments';
import { type Centavos, totalOf } from '@/shared/money';
import type { Cutoff } from './types';
import { RunningTotal } from './workings';

interface Occasion {
  /** No earlier payslip has paid this person for any days. */
  first: boolean;
  /** Balances fall due, as the employment has ended and no transfer carries them on. */
  final: boolean;
  paysDays: boolean;
}

/** The one kind of deduction that comes before tax. */
export const isUnionDues = ({ kind }: Deduction) => kind === 'union_dues';

/** A company loan can start before someone's first payslip, in periods that had no pay to take it from. */
function arrearsAtFirstPay(deduction: Deduction, { group, postedThrough }: Cutoff) {
  const { principal, balance, monthlyAmount, openingBalance } = deduction;
  if (principal === null || monthlyAmount !== null || openingBalance !== null) return 0;
  return Math.max(0, totalOf(scheduleThrough(group, deduction, postedThrough)) - (principal - balance));
}

function dueOn(deduction: Deduction, { first, final, paysDays }: Occasion, cutoff: Cutoff) {
  const { principal, balance } = deduction;
  const arrears = first ? arrearsAtFirstPay(deduction, cutoff) : deduction.arrears;
  if (final && principal !== null) return new RunningTotal(balance, [['balance_on_leaving', balance]]);
  const instalment = paysDays ? instalmentIn(cutoff.group, deduction, cutoff, cutoff.place) : 0;
  const due = new RunningTotal(instalment, [['instalment', instalment]]);
  if (paysDays || final) due.plus('arrears', arrears);
  return principal === null ? due : due.less('beyond_balance', Math.max(0, due.amount - balance));
}

/** Takes what is due, oldest first, and never more than the pay that is left. */
export function takeDeductions(all: Deduction[], payLeft: Centavos, occasion: Occasion, cutoff: Cutoff) {
  const lines: PayslipLine[] = [];
  const deductions: Deduction[] = [];
  const loans: LoanBalance[] = [];
  let available = payLeft;
  for (const deduction of all.toSorted((a, b) => a.startDate.localeCompare(b.startDate) || a.id.localeCompare(b.id))) {
    const { id, name, principal, status } = deduction;
    let { balance } = deduction;
    const due = dueOn(deduction, occasion, cutoff);
    if (status === 'active' && due.amount > 0) {
      const arrears = Math.max(0, due.amount - available);
      due.less('instalment_deferred', arrears);
      available -= due.amount;
      if (principal !== null) balance -= due.amount;
      lines.push({
        code: deduction.kind,
        label: ['recurring', name, deduction.startDate],
        sourceId: id,
        ...due.result,
      });
      deductions.push({
        ...deduction,
        balance,
        arrears,
        perPeriod: usualInstalment(cutoff.group, deduction),
        status: principal !== null && !balance ? 'paid' : status,
      });
    }
    if (principal !== null) loans.push({ id, name, balance });
  }
  return { lines, deductions, loans };
}
