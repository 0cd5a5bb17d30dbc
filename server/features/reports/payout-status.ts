import { and, countDistinct, desc, eq, getTableColumns, inArray, type SQLWrapper, sql } from 'drizzle-orm';
import { employees } from '@/server/db/schema/employees';
import { payGroups, payPeriods } from '@/server/db/schema/pay-groups';
import { payslips } from '@/server/db/schema/payslips';
import { payoutOfPayslip, payouts } from '@/server/db/schema/reports';
import { loadEmployerNames } from '@/server/features/company/employers';
import { findVisibleRun, isVisibleRun } from '@/server/features/pay-groups/visible-runs';
import { isInNoFile, isWaitingPay, paysSomething } from '@/server/features/payroll/waiting-pay';
import { handle } from '@/server/http/handler';
import type { PayMethod } from '@/shared/api/file-settings';
import { payoutApi } from '@/shared/api/payouts';
import { reportApi } from '@/shared/api/reports';
import { byId, idsOf } from '@/shared/collections';
import { inRun } from './posted-pay';

const people = countDistinct(payslips.employeeId);
const amount = sql`sum(${payslips.net} - ${payslips.setOff})`.mapWith(Number);
const peopleWho = (condition: SQLWrapper | undefined) =>
  sql`count(distinct if(${condition}, ${payslips.employeeId}, null))`.mapWith(Number);

export const payoutStatusHandlers = [
  handle(reportApi.payouts, async (context) => {
    const { db, input } = context;
    const run = await findVisibleRun(context, input.id);
    if (run.status !== 'posted') return [];
    const payMethod = sql<PayMethod>`coalesce(${payouts.payMethod}, ${employees.payMethod})`;
    return db
      .select({
        payMethod,
        people,
        amount,
        inNoFile: peopleWho(isInNoFile),
        paidOutside: peopleWho(payslips.paidOutside),
      })
      .from(payslips)
      .innerJoin(employees, eq(employees.id, payslips.employeeId))
      .leftJoin(payouts, payoutOfPayslip)
      .where(and(inRun(run), eq(payslips.held, false), paysSomething))
      .groupBy(payMethod)
      .orderBy(payMethod);
  }),

  handle(payoutApi.waiting, async (context) => {
    const { db } = context;
    const runs = await db
      .select({ ...getTableColumns(payPeriods), payGroupName: payGroups.name, employerId: payGroups.employerId })
      .from(payPeriods)
      .innerJoin(payGroups, eq(payGroups.id, payPeriods.payGroupId))
      .where(and(eq(payPeriods.status, 'posted'), eq(payPeriods.paidOut, false), isVisibleRun(context)))
      .orderBy(desc(payPeriods.payDate), payGroups.name);
    const [waiting, nameOfEmployer] = await Promise.all([
      db
        .select({ id: payslips.payPeriodId, people, amount, held: peopleWho(payslips.held) })
        .from(payslips)
        .leftJoin(payouts, payoutOfPayslip)
        .where(and(inArray(payslips.payPeriodId, idsOf(runs)), isWaitingPay))
        .groupBy(payslips.payPeriodId)
        .then(byId),
      loadEmployerNames(db),
    ]);
    return runs.flatMap((run) => {
      const pay = waiting.get(run.id);
      return pay ? { ...run, ...pay, employerName: nameOfEmployer(run.employerId) } : [];
    });
  }),
];
