import { employmentAfter } from '@/server/rules/employment';
import type { Deduction } from '@/shared/api/deductions';
import type { LoanBalance, PayslipLine } from '@/shared/api/payslips';
import { instalmentIn, scheduleThrough, usualInstalment } from '@/shared/instalments';
import { type Centavos, sumOf, totalOf } from '@/shared/money';
import { placeInMonth } from '@/shared/pay-calendar';
import { isTakenIn } from './own-items';
import type { Cutoff, PayFacts, TakenDeduction } from './types';
import { RunningTotal } from './workings';

type Facts = Pick<PayFacts, 'employment' | 'employments' | 'paysDays' | 'sharedPeriods'>;
type Period = Pick<Cutoff, 'group' | 'start' | 'end' | 'place' | 'postedThrough'>;

interface Occasion extends Facts {
  /** No earlier payslip has paid this person for any days. */
  first: boolean;
  /** Balances fall due, as the employment has ended and no transfer carries them on. */
  final: boolean;
}

export const occasionOf = (
  { employment, employments, paysDays, sharedPeriods }: Facts,
  isFinalPay: boolean,
): Occasion => ({
  employment,
  employments,
  paysDays,
  sharedPeriods,
  first: !employments.some(({ position }) => position?.paidThrough),
  final: isFinalPay && !employmentAfter(employments, employment)?.carriesLoans,
});

/** The one kind of deduction that comes before tax. */
export const isUnionDues = ({ kind }: Deduction) => kind === 'union_dues';

/** Archiving stops collection. The stored status is kept, for when it is restored. */
export const stoppedIfArchived = <Each extends Deduction>(deduction: Each): Each =>
  deduction.archived && deduction.status === 'active' ? { ...deduction, status: 'stopped' } : deduction;

/** A period's instalment, less what the person's other payslips for the same days are charged. */
export function instalmentDue(
  deduction: Deduction,
  { employments, sharedPeriods = [] }: Pick<Facts, 'employments' | 'sharedPeriods'>,
  period: Omit<Period, 'postedThrough'>,
) {
  const chargedElsewhere = sumOf(sharedPeriods, (shared) =>
    isTakenIn(deduction, { employment: shared.employment, employments })
      ? instalmentIn(shared.group, deduction, shared, placeInMonth(shared.group, shared.end))
      : 0,
  );
  return Math.max(0, instalmentIn(period.group, deduction, period, period.place) - chargedElsewhere);
}

/** A company loan can start before someone's first payslip, in periods that had no pay to take it from. */
function arrearsAtFirstPay(deduction: Deduction, { group, postedThrough }: Period) {
  const { principal, balance, monthlyAmount, openingBalance } = deduction;
  if (principal === null || monthlyAmount !== null || openingBalance !== null) return 0;
  return Math.max(0, totalOf(scheduleThrough(group, deduction, postedThrough)) - (principal - balance));
}

/** What is due, how much of that is the period's own, and the arrears that are spread to later payslips. */
function dueOn(deduction: Deduction, occasion: Occasion, period: Period) {
  const { first, final, paysDays } = occasion;
  const { principal, balance, arrearsPerPeriod } = deduction;
  if (final && principal !== null)
    return { due: new RunningTotal(balance, [['balance_on_leaving', balance]]), own: balance, spread: 0 };
  const own = paysDays ? instalmentDue(deduction, occasion, period) : 0;
  const due = new RunningTotal(own, [['instalment', own]]);
  if (paysDays || final) due.plus('arrears', first ? arrearsAtFirstPay(deduction, period) : deduction.arrears);
  if (principal !== null) due.less('beyond_balance', Math.max(0, due.amount - balance));
  const spread = arrearsPerPeriod && !final ? Math.max(0, due.amount - own - arrearsPerPeriod) : 0;
  return { due: due.less('arrears_spread', spread), own, spread };
}

/** Takes what is due, oldest first, and never more than the pay that is left. */
export function takeDeductions(all: Deduction[], payLeft: Centavos, occasion: Occasion, period: Period) {
  const lines: PayslipLine[] = [];
  const deductions: TakenDeduction[] = [];
  const loans: LoanBalance[] = [];
  let available = payLeft;
  for (const deduction of all.toSorted((a, b) => a.startDate.localeCompare(b.startDate) || a.id.localeCompare(b.id))) {
    const { id, name, principal, status } = deduction;
    let { balance } = deduction;
    const { due, own, spread } = dueOn(deduction, occasion, period);
    if (status === 'active' && due.amount > 0) {
      const shortBy = Math.max(0, due.amount - available);
      const arrears = shortBy + spread;
      due.less('instalment_deferred', shortBy);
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
        arrearsPerPeriod: arrears ? deduction.arrearsPerPeriod : null,
        perPeriod: usualInstalment(period.group, deduction),
        status: principal !== null && !balance ? 'paid' : status,
        shortBy,
        arrearsTaken: Math.max(0, due.amount - own),
      });
    }
    if (principal !== null && !deduction.archived) loans.push({ id, name, balance });
  }
  return { lines, deductions, loans };
}
