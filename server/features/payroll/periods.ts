import { and, count, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { total } from '@/server/db/bulk';
import { equalsIfGiven, matching, ordered } from '@/server/db/paging';
import { payGroups, payPeriods } from '@/server/db/schema/pay-groups';
import { payslips } from '@/server/db/schema/payslips';
import { findPeriod, openDuePeriods, type PeriodWithGroup } from '@/server/features/pay-groups/periods';
import { handle } from '@/server/http/handler';
import { enqueue } from '@/server/services/jobs/queue';
import { payrollApi } from '@/shared/api/payroll';
import { formatRange } from '@/shared/format';
import { computeDraftJob, findUnpostedPeriod } from './draft';
import { postPeriod } from './post';

const subjectOf = (period: PeriodWithGroup) => `${period.group.name}, ${formatRange(period)}`;

/** Periods that wait come first, in the order that they must be posted. */
const nextToPostFirst = [
  sql`${payPeriods.status} = 'posted'`,
  sql`if(${payPeriods.status} = 'posted', null, ${payPeriods.end})`,
  desc(payPeriods.end),
  payGroups.name,
];

export const periodHandlers = [
  handle(payrollApi.periods, async (context) => {
    const { db, input } = context;
    await openDuePeriods(context);
    const ofGroup = eq(payGroups.id, payPeriods.payGroupId);
    const where = and(
      matching(input.search, [payGroups.name]),
      equalsIfGiven(payPeriods.payGroupId, input.payGroupId),
      equalsIfGiven(payPeriods.status, input.status),
    );
    const [rows, [counted]] = await Promise.all([
      db
        .select({ ...getTableColumns(payPeriods), payGroupName: payGroups.name })
        .from(payPeriods)
        .innerJoin(payGroups, ofGroup)
        .where(where)
        .orderBy(
          ...ordered(input, {
            sortable: { start: payPeriods.start, payGroupName: payGroups.name },
            usualOrder: nextToPostFirst,
          }),
        )
        .limit(input.limit)
        .offset(input.offset),
      db.select({ total: count() }).from(payPeriods).innerJoin(payGroups, ofGroup).where(where),
    ]);
    return { rows, total: counted?.total ?? 0 };
  }),

  handle(payrollApi.period, async ({ db, input }) => {
    const period = await findPeriod(db, input.id);
    const [totals] = await db
      .select({
        payslips: count(),
        gross: total(payslips.gross),
        contributions: total(payslips.contributions),
        taxable: total(payslips.taxable),
        tax: total(payslips.tax),
        deductionsTotal: total(payslips.deductionsTotal),
        net: total(payslips.net),
      })
      .from(payslips)
      .where(eq(payslips.payPeriodId, period.id));
    return { ...period, payGroupName: period.group.name, payslips: totals!.payslips, totals: totals! };
  }),

  handle(payrollApi.compute, async (context) => {
    const period = await findUnpostedPeriod(context.db, context.input.id);
    context.audit({ subject: subjectOf(period) });
    return enqueue(context, computeDraftJob, period.id);
  }),

  handle(payrollApi.post, async (context) => {
    const period = await postPeriod(context, context.input.id);
    context.audit({ subject: subjectOf(period), before: { status: period.status }, after: { status: 'posted' } });
  }),
];
