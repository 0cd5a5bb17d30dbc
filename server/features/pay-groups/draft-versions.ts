import { eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { type PayPeriod, payPeriods, replacedDrafts } from '@/server/db/schema/pay-groups';

export type ReplacedPayslip = (typeof replacedDrafts.$inferSelect)['payslips'][number];

/** Gives a draft its next version. `replaced` is the locked period as it was, and `payslips` are those that changed. */
export async function raiseDraftVersion(db: Db, replaced: PayPeriod, payslips: ReplacedPayslip[] = []) {
  const { id, draftVersion: version, payDate, aheadFrom } = replaced;
  await db
    .insert(replacedDrafts)
    .values({ payPeriodId: id, version, payDate, paysAhead: aheadFrom !== null, payslips });
  await db
    .update(payPeriods)
    .set({ draftVersion: version + 1 })
    .where(eq(payPeriods.id, id));
}
