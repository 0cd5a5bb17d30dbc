import { and, eq, inArray, isNotNull, notExists } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { payslips } from '@/server/db/schema/payslips';
import { payoutOfPayslip, payouts } from '@/server/db/schema/reports';
import { sumOf } from '@/shared/money';

/** Posted final pay that is on hold, and neither in a batch nor paid outside Tapat. */
export const isHeldFinalPay = (db: Db) =>
  and(
    eq(payslips.kind, 'final'),
    eq(payslips.held, true),
    eq(payslips.paidOutside, false),
    isNotNull(payslips.serial),
    notExists(db.select({ id: payouts.payslipId }).from(payouts).where(payoutOfPayslip)),
  );

export const selectHeld = (db: Db, employeeIds: string[]) =>
  db
    .select()
    .from(payslips, { forceIndex: 'payslips_in_series' })
    .where(and(inArray(payslips.employeeId, employeeIds), isHeldFinalPay(db)))
    .orderBy(payslips.employeeId, payslips.serial);

/** Gives a look-up of how much is still held of each of these people's employments. */
export async function loadHeldPay(db: Db, employeeIds: string[]) {
  const held = employeeIds.length ? await selectHeld(db, employeeIds) : [];
  return (id: string) => sumOf(held, ({ employmentId, net, setOff }) => (employmentId === id ? net - setOff : 0));
}
