import { eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { cashOfRequest, cashRequests } from '@/server/db/schema/cash-requests';
import { deductions, earnings } from '@/server/db/schema/pay-items';
import { requests } from '@/server/db/schema/requests';
import { REQUEST_TYPES } from '@/shared/api/requests';
import { formatDate } from '@/shared/format';
import { type Fault, faultsOf } from './checked';

export async function checkCashRequests(db: Db): Promise<Fault[]> {
  const rows = await db
    .select({ request: requests, cash: cashRequests, loan: deductions, earning: earnings })
    .from(cashRequests)
    .innerJoin(requests, cashOfRequest)
    .leftJoin(deductions, eq(deductions.id, cashRequests.deductionId))
    .leftJoin(earnings, eq(earnings.id, cashRequests.earningId));
  return rows.flatMap(({ request: { employeeId, type, status, dateFrom }, cash, loan, earning }) => {
    const isLent = type === 'cash_advance' && cash.releasedAt !== null;
    const isOnPayslip = cash.releasedAt !== null && cash.handedOverOn === null;
    return faultsOf(employeeId, `The ${REQUEST_TYPES[type].toLowerCase()} of ${formatDate(dateFrom)}`, {
      'is released, but not approved': !cash.releasedAt || status === 'approved',
      'has a loan that differs from what was handed over': isLent
        ? loan?.employeeId === employeeId && loan.principal! <= cash.amount && loan.startDate >= cash.handedOverOn!
        : !loan,
      'has an earning that differs from what was approved': isOnPayslip
        ? earning?.employeeId === employeeId && earning.amount === cash.amount && earning.kind === 'reimbursement'
        : !earning,
    });
  });
}
