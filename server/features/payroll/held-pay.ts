import { and, eq, inArray, isNotNull, isNull, lt, notExists, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { payslips } from '@/server/db/schema/payslips';
import { payouts } from '@/server/db/schema/reports';
import { conflict } from '@/shared/contract/api-error';
import { sumOf } from '@/shared/money';

/** Posted final pay that is on hold, and that no bank file or cash sheet has ever had. */
export const isHeldFinalPay = (db: Db) =>
  and(
    eq(payslips.kind, 'final'),
    eq(payslips.held, true),
    isNotNull(payslips.serial),
    notExists(db.select({ id: payouts.payslipId }).from(payouts).where(eq(payouts.payslipId, payslips.id))),
  );

const selectHeld = (db: Db, employeeIds: string[]) =>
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

/** Takes each net pay below zero off the held pay of its employment, oldest first. */
export async function setOffAgainstHeldPay(db: Db, payslipIds: string[]) {
  const setOff = (id: string, amount: number) =>
    db
      .update(payslips)
      .set({ setOff: sql`${payslips.setOff} + ${amount}` })
      .where(eq(payslips.id, id));
  const owing = await db
    .select()
    .from(payslips)
    .where(and(inArray(payslips.id, payslipIds), lt(payslips.net, 0)));
  for (const { id, employeeId, employmentId, net } of owing) {
    let owed = -net;
    // The lock makes a release wait for the posting.
    for (const held of await selectHeld(db, [employeeId]).for('update')) {
      const taken = held.employmentId === employmentId ? Math.min(owed, held.net - held.setOff) : 0;
      if (taken) await setOff(held.id, taken);
      owed -= taken;
    }
    if (owed) throw conflict('edited_meanwhile', 'Final pay was just released. Compute this draft again.');
    await setOff(id, net);
  }
}

export async function refuseReleaseBeforeSetOff(db: Db, held: { employeeId: string; employmentId: string }) {
  const { employeeId, employmentId, serial, net } = payslips;
  const isDrafted = and(
    eq(employeeId, held.employeeId),
    eq(employmentId, held.employmentId),
    isNull(serial),
    lt(net, 0),
  );
  if (await db.$count(payslips, isDrafted))
    throw conflict(
      'deduction_not_posted',
      'A deduction from this pay is not posted yet. Post or delete its off-cycle run first.',
    );
}
