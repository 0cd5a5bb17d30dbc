import { type DeductionFields, deductionFields } from '@/shared/api/deductions';
import { type EarningFields, earningFields } from '@/shared/api/earnings';
import { CASH_REQUEST_TYPES } from '@/shared/api/requests';
import { addDays, type CalendarDate, laterOf } from '@/shared/calendar';
import type { Centavos } from '@/shared/money';
import { periodHolding } from '@/shared/pay-calendar';
import { comingPayslips, type Prospects } from './coming-payslips';
import { comingInstalments } from './deduction-schedule';
import { fateOfEarning } from './pay-states';
import { stintsOf } from './stints';

interface Advance {
  employeeId: string;
  amount: Centavos;
  instalments: number;
  handedOverOn: CalendarDate;
}

interface Expense {
  employeeId: string;
  amount: Centavos;
  spentOn: CalendarDate;
  reason: string;
}

/** The first whose payday comes after the cash did, or else a leaver's final pay. */
function firstPayslipAfter(date: CalendarDate, prospects: Prospects) {
  for (const { period, paysDays, isFinalPay, employment } of comingPayslips(prospects, date)) {
    const isTheirLast = isFinalPay && employment === prospects.employments.at(-1);
    if (paysDays && (isTheirLast || (period.end >= date && period.payDate > date))) return period;
  }
  return undefined;
}

/** The loan that an advance becomes, or undefined if no payslip is left to repay it. */
export function loanFor({ employeeId, amount, instalments, handedOverOn }: Advance, prospects: Prospects) {
  const first = firstPayslipAfter(handedOverOn, prospects);
  if (!first) return undefined;
  const startDate = laterOf(handedOverOn, first.start);
  let endDate = periodHolding(first.group, startDate).end;
  for (let counted = 1; counted < instalments; counted++) endDate = periodHolding(first.group, addDays(endDate, 1)).end;
  const name = CASH_REQUEST_TYPES.cash_advance;
  return deductionFields.parse({ employeeId, name, principal: amount, startDate, endDate });
}

export function payslipsRepaying(loan: DeductionFields, prospects: Prospects) {
  const unsaved = { id: '', version: 1, archived: false, perPeriod: 0, arrears: 0, arrearsPerPeriod: null };
  return [...comingInstalments({ ...loan, ...unsaved, balance: loan.principal!, status: 'active' }, prospects)];
}

const LONGEST_NAME = earningFields.shape.name.maxLength!;

function shortened(reason: string) {
  const oneLine = reason.replace(/\s+/g, ' ');
  return oneLine.length > LONGEST_NAME
    ? `${oneLine.slice(0, LONGEST_NAME - 1).replace(/\p{Surrogate}$/u, '')}…`
    : oneLine;
}

/** The earning that pays an expense back. One from before Tapat paid them goes with their first period. */
export function earningFor({ employeeId, amount, spentOn, reason }: Expense, { employments, groups }: Prospects) {
  const stint = stintsOf(employments, groups).find(({ end }) => end >= spentOn);
  const startDate = laterOf(spentOn, stint?.group.firstPeriodStart ?? spentOn);
  const name = shortened(reason);
  return earningFields.parse({ employeeId, kind: 'reimbursement', name, amount, recurring: false, startDate });
}

export function payslipsPaying(earning: EarningFields, prospects: Prospects) {
  const { next } = fateOfEarning({ ...earning, id: '', paidThrough: null, skippedThrough: null }, prospects);
  return next?.payDate ? [{ payDate: next.payDate, amount: next.amount, final: false }] : [];
}
