import { and, eq, gte, inArray, ne } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { deductions, loanPayments } from '@/server/db/schema/pay-items';
import { payslips } from '@/server/db/schema/payslips';
import { isLive, requests } from '@/server/db/schema/requests';
import type { UndoRecord } from '@/server/db/schema/undo';
import { listExpiredLeave } from '@/server/features/leave/expired';
import { recordOpeningPayments } from '@/server/features/pay-items/deduction-terms';
import { employeeIdsOf } from '@/server/features/pay-items/employee-ids';
import { type Context, today } from '@/server/services/context';
import { changedRows, type Obstacle, type Part } from './parts';

function loadLedgers(db: Db, loans: { key: string }[]) {
  const { deductionId, source, payslipId } = loanPayments;
  return db
    .select({ deductionId, postedAt: payPeriods.postedAt })
    .from(loanPayments)
    .leftJoin(payslips, eq(payslips.id, payslipId))
    .leftJoin(payPeriods, eq(payPeriods.id, payslips.payPeriodId))
    .where(
      and(
        inArray(
          deductionId,
          loans.map(({ key }) => key),
        ),
        ne(source, 'opening'),
      ),
    );
}

export async function findTakenLoans(db: Db, parts: Part[], { madeAt }: UndoRecord): Promise<Obstacle[]> {
  const loans = changedRows(parts, 'deductions');
  if (!loans.length) return [];
  const payments = await loadLedgers(db, loans);
  return loans.flatMap(({ employeeId, key, before, now }) => {
    const own = payments.filter(({ deductionId }) => deductionId === key);
    if (own.some(({ postedAt }) => postedAt && (!before || postedAt > madeAt)))
      return { employeeId, reason: `A posted payslip has taken an instalment of “${now!.name}”.` };
    return own.length && !before ? { employeeId, reason: `“${now!.name}” has payments on its ledger.` } : [];
  });
}

export const findPaidEarnings = (parts: Part[]): Obstacle[] =>
  changedRows(parts, 'earnings')
    .filter(({ before, now }) => now?.paidThrough && now.paidThrough !== before?.paidThrough)
    .map(({ employeeId, now }) => ({ employeeId, reason: `A posted payslip has paid “${now!.name}”.` }));

export async function findSpentLeave(db: Db, parts: Part[], { madeAt }: UndoRecord): Promise<Obstacle[]> {
  const entries = changedRows(parts, 'leaveEntries');
  if (!entries.length) return [];
  const filed = await db
    .select({ employeeId: requests.employeeId, leaveTypeId: requests.leaveTypeId })
    .from(requests)
    .where(and(inArray(requests.employeeId, employeeIdsOf(entries)), isLive, gte(requests.updatedAt, madeAt)));
  const spent = new Set(filed.map(({ employeeId, leaveTypeId }) => `${employeeId} ${leaveTypeId}`));
  return entries
    .filter(({ employeeId, before, now }) => spent.has(`${employeeId} ${(now ?? before)?.leaveTypeId}`))
    .map(({ employeeId }) => ({ employeeId, reason: 'Leave has been filed or approved against this balance since.' }));
}

/** A loan's opening line follows its terms until it has another. */
export async function followRestoredLoans(db: Db, parts: Part[]) {
  const restored = changedRows(parts, 'deductions').filter(({ before }) => before);
  if (!restored.length) return;
  const paid = new Set((await loadLedgers(db, restored)).map(({ deductionId }) => deductionId));
  const ids = restored.map(({ key }) => key).filter((id) => !paid.has(id));
  await db.delete(loanPayments).where(inArray(loanPayments.deductionId, ids));
  await recordOpeningPayments(db, await db.select().from(deductions).where(inArray(deductions.id, ids)));
}

export async function followRestoredLeave(context: Context, parts: Part[]) {
  const entries = changedRows(parts, 'leaveEntries');
  if (entries.length) await listExpiredLeave(context.db, employeeIdsOf(entries), today(context));
}
