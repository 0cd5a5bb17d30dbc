import { and, eq, inArray } from 'drizzle-orm';
import { BATCH_ROWS } from '@/server/db/bulk';
import { employers } from '@/server/db/schema/company';
import { payslips } from '@/server/db/schema/payslips';
import { isStandingPayout, payoutOfPayslip, payouts } from '@/server/db/schema/reports';
import { about, findEmployee } from '@/server/features/employees/lookup';
import { subjectOfRun } from '@/server/features/pay-groups/periods';
import { reopenPay } from '@/server/features/payroll/checker/unchecked-pay';
import { changePayout, findStandingPayout, isInNoFile, paysSomething } from '@/server/features/payroll/waiting-pay';
import { handle } from '@/server/http/handler';
import { reachOf } from '@/server/services/reach';
import { hasPayGroup } from '@/shared/access';
import { payoutApi } from '@/shared/api/payouts';
import { reportApi } from '@/shared/api/reports';
import { batchesOf, idsOf } from '@/shared/collections';
import { conflict, notFound } from '@/shared/contract/api-error';
import { sumOf } from '@/shared/money';
import { inRun } from './posted-pay';
import { prepareToWrite } from './prepare';

const makeBatch = handle(payoutApi.makeBatch, (context) => {
  const { db, audit } = context;
  const { id, payMethod, ...choice } = context.input;
  return changePayout(db, id, async ({ group }) => {
    // An employer's runs take turns on this one row, so that two batches can't get the same number.
    await db.select({ id: employers.id }).from(employers).where(eq(employers.id, group.employerId)).for('update');
    const file = await prepareToWrite(context, { ...choice, report: payMethod, payPeriodId: id }, reachOf(context));
    audit(file.logged);
    return { batch: await file.makeBatch!() };
  });
});

const markUnpaid = handle(reportApi.markUnpaid, async (context) => {
  const { db, clock, input, audit } = context;
  const [payslip] = await db.select().from(payslips).where(eq(payslips.id, input.id));
  if (!payslip) throw notFound('payment');
  await changePayout(db, payslip.payPeriodId, async (run) => {
    const payout = await findStandingPayout(db, payslip.id);
    if (!payout || !hasPayGroup(reachOf(context), run.payGroupId)) throw notFound('payment');
    const { payMethod, batch, amount } = payout;
    if ((input.payMethod ?? payMethod) !== payMethod || (input.batch ?? batch) !== batch)
      throw conflict('changed_meanwhile', 'This pay has already been taken out, and is now in another batch.');
    audit({
      ...about(await findEmployee(db, payslip.employeeId)),
      payGroupId: run.payGroupId,
      before: { payMethod, batch, net: amount },
      after: undefined,
    });
    await db
      .update(payouts)
      .set({ takenOutAt: clock.now() })
      .where(and(eq(payouts.payslipId, payslip.id), isStandingPayout));
    await reopenPay(context, [payslip]);
  });
});

const markPaidOutside = handle(payoutApi.paidOutside, (context) =>
  changePayout(context.db, context.input.id, async (run) => {
    const { db, input, audit } = context;
    const { paidOutside } = input;
    if (run.status !== 'posted') throw conflict('not_posted', 'This run is not posted yet.');
    const isAffected = paidOutside
      ? and(isInNoFile, paysSomething, eq(payslips.held, false))
      : eq(payslips.paidOutside, true);
    const affected = await db
      .select({ id: payslips.id, employeeId: payslips.employeeId, net: payslips.net, setOff: payslips.setOff })
      .from(payslips)
      .leftJoin(payouts, payoutOfPayslip)
      .where(and(inRun(run), isAffected));
    const people = new Set(affected.map(({ employeeId }) => employeeId)).size;
    if ((input.people ?? people) !== people)
      throw conflict('changed_meanwhile', 'This run’s files changed after you opened it. Check them, and try again.');
    for (const some of batchesOf(affected, BATCH_ROWS))
      await db
        .update(payslips)
        .set({ paidOutside })
        .where(inArray(payslips.id, idsOf(some)));
    if (!paidOutside)
      await reopenPay(
        context,
        affected.map((payslip) => ({ ...payslip, payDate: run.payDate })),
      );
    audit({
      subject: subjectOfRun(run),
      after: { paidOutside, people, amount: sumOf(affected, ({ net, setOff }) => net - setOff) },
    });
  }),
);

export const payoutChangeHandlers = [makeBatch, markUnpaid, markPaidOutside];
