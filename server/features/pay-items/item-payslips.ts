import { and, asc, desc, eq, gte, inArray, isNotNull, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { deductions, earnings } from '@/server/db/schema/pay-items';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { byId, idsOf } from '@/shared/collections';
import { totalOf } from '@/shared/money';

// Every release has written an item's id into the lines that pay or take it, so the payslips themselves are the record.

const isPostedWith = (item: Record<'id' | 'employeeId', string | SQLWrapper>) =>
  and(
    eq(payslips.employeeId, item.employeeId),
    isNotNull(payslips.serial),
    sql`locate(cast(${item.id} as binary), cast(${payslipDetails.lines} as binary))`,
  );

export async function listPayslipsWith(db: Db, item: { id: string; employeeId: string }) {
  const found = await db
    .select({ id: payslips.id, payDate: payslips.payDate, lines: payslipDetails.lines })
    .from(payslips, { forceIndex: 'payslips_in_series' })
    .innerJoin(payslipDetails, eq(payslipDetails.payslipId, payslips.id))
    .where(isPostedWith(item))
    .orderBy(desc(payslips.serial));
  return found.map(({ lines, ...payslip }) => ({
    ...payslip,
    amount: totalOf(lines.filter(({ sourceId }) => sourceId === item.id)),
  }));
}

/** Gives a look-up of the payslip that each item names. */
export async function loadNamedPayslips(db: Db, items: { id: string; payslipId: string | null }[]) {
  const named = byId(items);
  const found = await db
    .select({ id: payslips.id, payDate: payslips.payDate, periodEnd: payslips.periodEnd })
    .from(payslips)
    .where(
      inArray(
        payslips.id,
        items.flatMap(({ payslipId }) => payslipId ?? []),
      ),
    )
    .then(byId);
  return (id: string) => found.get(named.get(id)?.payslipId ?? '') ?? null;
}

function selectFirstFound(db: Db, table: typeof earnings | typeof deductions, ids: string[], order: SQL, where?: SQL) {
  const found = db
    .select({ id: payslips.id })
    .from(payslips, { forceIndex: 'payslips_in_series' })
    .innerJoin(payslipDetails, eq(payslipDetails.payslipId, payslips.id))
    .where(and(where, isPostedWith(table)))
    .orderBy(order)
    .limit(1);
  return db
    .select({ id: table.id, payslipId: sql<string | null>`${found}` })
    .from(table)
    .where(inArray(table.id, ids));
}

export async function loadLastPayslipsOfEarnings(db: Db, rows: (typeof earnings.$inferSelect)[]) {
  const paid = (recurring: boolean) => idsOf(rows.filter((row) => row.paidThrough && row.recurring === recurring));
  const found = await Promise.all([
    selectFirstFound(db, earnings, paid(true), desc(payslips.serial)),
    // A one-off is on one payslip, soon after its date.
    selectFirstFound(db, earnings, paid(false), asc(payslips.serial), gte(payslips.periodEnd, earnings.startDate)),
  ]);
  return loadNamedPayslips(db, found.flat());
}

export const loadLastPayslipsOfDeductions = async (db: Db, rows: { id: string }[]) =>
  loadNamedPayslips(db, await selectFirstFound(db, deductions, idsOf(rows), desc(payslips.serial)));
