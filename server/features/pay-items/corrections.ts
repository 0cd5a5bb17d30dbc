import { eq } from 'drizzle-orm';
import { type DeductionRow, deductions, earnings } from '@/server/db/schema/pay-items';
import type { Context } from '@/server/services/context';
import type { DeductionFields } from '@/shared/api/deductions';
import type { EarningFields } from '@/shared/api/earnings';
import { notFound } from '@/shared/contract/api-error';
import { deductionColumns, renewOpeningPayment } from './deduction-terms';
import { earningColumns } from './earnings';
import { lockDeduction } from './loan-payments';
import { markItemChanged } from './mark-changed';

// What saving an item's form does, for a file that corrects it. The row is read again, since a posting may have paid it.

export async function correctDeduction(context: Context, { id }: Pick<DeductionRow, 'id'>, fields: DeductionFields) {
  const { db } = context;
  const before = await lockDeduction(db, id);
  const after = { ...(await deductionColumns(db, fields, before)), version: before.version + 1 };
  await db.update(deductions).set(after).where(eq(deductions.id, id));
  await renewOpeningPayment(db, after);
  await markItemChanged(context, 'deduction', { before, after });
}

export async function correctEarning(context: Context, { id }: { id: string }, fields: EarningFields) {
  const { db } = context;
  const [before] = await db.select().from(earnings).where(eq(earnings.id, id)).for('update');
  if (!before) throw notFound('earning');
  const after = { ...fields, ...(await earningColumns(db, fields, before)), version: before.version + 1 };
  await db.update(earnings).set(after).where(eq(earnings.id, id));
  await markItemChanged(context, 'earning', { before, after: { ...before, ...after } });
}
