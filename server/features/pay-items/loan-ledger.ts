import { and, eq, inArray, sql, sum } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { deductions, loanPayments } from '@/server/db/schema/pay-items';

/** The only way that a balance moves. */
export async function recordLoanPayments(db: Db, payments: (typeof loanPayments.$inferInsert)[]) {
  if (!payments.length) return;
  await insertAll(db, loanPayments, payments);
  const touched = inArray(
    deductions.id,
    payments.map(({ deductionId }) => deductionId),
  );
  const paid = db
    .select({ paid: sum(loanPayments.amount) })
    .from(loanPayments)
    .where(eq(loanPayments.deductionId, deductions.id));
  await db
    .update(deductions)
    .set({ balance: sql`${deductions.principal} - (${paid})` })
    .where(touched);
  await db
    .update(deductions)
    .set({ status: 'paid' })
    .where(and(touched, eq(deductions.balance, 0)));
}
