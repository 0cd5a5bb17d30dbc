import { and, eq, gt, isNull, or } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { payslips } from '@/server/db/schema/payslips';
import { isStandingPayout, payoutOfPayslip, payouts } from '@/server/db/schema/reports';
import { findPeriod, type PeriodWithGroup } from '@/server/features/pay-groups/periods';
import { askFirst } from '@/server/services/trial';

// These conditions are for payslips, left-joined by `payoutOfPayslip`.
export const paysSomething = gt(payslips.net, payslips.setOff);
export const isInNoFile = and(isNull(payouts.batch), eq(payslips.paidOutside, false));
export const isWaitingPay = and(paysSomething, or(eq(payslips.held, true), isInNoFile));

/** Every change to how a run's pay goes out is made here, so that they take turns and Admin Home keeps up. */
export async function changePayout<Result>(db: Db, runId: string, change: (run: PeriodWithGroup) => Promise<Result>) {
  const result = await change(await findPeriod(db, runId, { lock: true }));
  const waiting = await db
    .select({ id: payslips.id })
    .from(payslips)
    .leftJoin(payouts, payoutOfPayslip)
    .where(and(eq(payslips.payPeriodId, runId), isWaitingPay))
    .limit(1);
  await db.update(payPeriods).set({ paidOut: !waiting.length }).where(eq(payPeriods.id, runId));
  return result;
}

export async function findStandingPayout(db: Db, payslipId: string) {
  const [payout] = await db
    .select()
    .from(payouts)
    .where(and(eq(payouts.payslipId, payslipId), isStandingPayout));
  return payout;
}

/** Neither a hold nor a release moves pay that already counts as paid. */
export async function askIfPaidOut(db: Db, payslip: { id: string; paidOutside: boolean }, held: boolean) {
  const payout = await findStandingPayout(db, payslip.id);
  if (payout && held) askFirst(db, ['hold_in_batch', payout.payMethod, payout.batch]);
  if (payout && !held) askFirst(db, ['release_in_batch', payout.payMethod, payout.batch]);
  if (payslip.paidOutside) askFirst(db, ['paid_outside']);
}
