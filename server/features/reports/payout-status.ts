import { and, countDistinct, eq, gt, sql } from 'drizzle-orm';
import { employees } from '@/server/db/schema/employees';
import { payslips } from '@/server/db/schema/payslips';
import { payouts } from '@/server/db/schema/reports';
import { about, findEmployee } from '@/server/features/employees/lookup';
import { findPeriod } from '@/server/features/pay-groups/periods';
import { handle } from '@/server/http/handler';
import type { PayMethod } from '@/shared/api/file-settings';
import { reportApi } from '@/shared/api/reports';
import { notFound } from '@/shared/contract/api-error';
import { inRun } from './posted-pay';

export const payoutHandlers = [
  handle(reportApi.payouts, async ({ db, input }) => {
    const run = await findPeriod(db, input.id);
    if (run.status !== 'posted') return [];
    const payMethod = sql<PayMethod>`coalesce(${payouts.payMethod}, ${employees.payMethod})`;
    return db
      .select({
        payMethod,
        people: countDistinct(payslips.employeeId),
        amount: sql`sum(${payslips.net} - ${payslips.setOff})`.mapWith(Number),
        inNoFile: sql`count(distinct if(${payouts.batch} is null, ${payslips.employeeId}, null))`.mapWith(Number),
      })
      .from(payslips)
      .innerJoin(employees, eq(employees.id, payslips.employeeId))
      .leftJoin(payouts, eq(payouts.payslipId, payslips.id))
      .where(and(inRun(run), eq(payslips.held, false), gt(payslips.net, payslips.setOff)))
      .groupBy(payMethod)
      .orderBy(payMethod);
  }),

  handle(reportApi.markUnpaid, async ({ db, input, audit }) => {
    const [paid] = await db
      .select()
      .from(payouts)
      .innerJoin(payslips, eq(payslips.id, payouts.payslipId))
      .where(eq(payouts.payslipId, input.id));
    if (!paid) throw notFound('payment');
    const { payMethod, batch } = paid.payouts;
    audit({
      ...about(await findEmployee(db, paid.payslips.employeeId)),
      before: { payMethod, batch, net: paid.payslips.net - paid.payslips.setOff },
      after: undefined,
    });
    await db.delete(payouts).where(eq(payouts.payslipId, input.id));
  }),
];
