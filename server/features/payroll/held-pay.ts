import { and, eq, inArray, isNull, lt, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { payslips } from '@/server/db/schema/payslips';
import { selectHeld } from '@/server/features/pay-items/held-final-pay';
import { conflict } from '@/shared/contract/api-error';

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
