import { and, count, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { total } from '@/server/db/bulk';
import { equalsIfGiven, matching, ordered } from '@/server/db/paging';
import { payGroups, payPeriods } from '@/server/db/schema/pay-groups';
import { payslips } from '@/server/db/schema/payslips';
import { loadEmployerNames } from '@/server/features/company/employers';
import { about, findEmployee, withEmployeeNames } from '@/server/features/employees/lookup';
import { openDuePeriods, type PeriodWithGroup } from '@/server/features/pay-groups/periods';
import { findVisibleRun, isVisibleRun } from '@/server/features/pay-groups/visible-runs';
import { handle } from '@/server/http/handler';
import { today } from '@/server/services/context';
import { enqueue } from '@/server/services/jobs/queue';
import { refuseOutOfReach, refusePayGroupOutOfReach, withPermissions } from '@/server/services/reach';
import { payrollApi } from '@/shared/api/payroll';
import { conflict, invalid } from '@/shared/contract/api-error';
import { formatRange } from '@/shared/format';
import { computeAheadJob, computeDraftJob, computeOneAgain, findUnpostedPeriod, lockDraft } from './draft';
import { isInRun } from './payees';
import { postPeriod } from './post';
import { askIfMonthIsOver, refuseOutsiders, refusePeopleOutOfReach } from './special-run-checks';
import { addSpecialRun } from './special-runs';
import { canPayAhead } from './too-early';
import { whyOutOfTurn } from './turn';

const MOST_FAILURES_LISTED = 100;

const subjectOf = (period: Pick<PeriodWithGroup, 'group' | 'start' | 'end'>) =>
  `${period.group.name}, ${formatRange(period)}`;

/** Periods that wait come first, in the order that they must be posted. */
const nextToPostFirst = [
  sql`${payPeriods.status} = 'posted'`,
  sql`if(${payPeriods.status} = 'posted', null, ${payPeriods.end})`,
  desc(payPeriods.end),
  payGroups.name,
  payPeriods.runNumber,
];

export const periodHandlers = [
  handle(payrollApi.periods, async (context) => {
    const { db, input } = context;
    await openDuePeriods(context);
    const ofGroup = eq(payGroups.id, payPeriods.payGroupId);
    const where = and(
      isVisibleRun(context),
      matching(input.search, [payGroups.name]),
      equalsIfGiven(payPeriods.payGroupId, input.payGroupId),
      equalsIfGiven(payPeriods.status, input.status),
      equalsIfGiven(payPeriods.kind, input.kind),
    );
    const [periods, [counted], nameOfEmployer] = await Promise.all([
      db
        .select({ ...getTableColumns(payPeriods), payGroupName: payGroups.name, employerId: payGroups.employerId })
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
      loadEmployerNames(db),
    ]);
    const rows = periods.map((period) => ({ ...period, employerName: nameOfEmployer(period.employerId) }));
    return { rows, total: counted?.total ?? 0 };
  }),

  handle(payrollApi.period, async (context) => {
    const { db, input } = context;
    const period = await findVisibleRun(context, input.id);
    const [[totals], outOfTurn, failures, nameOfEmployer] = await Promise.all([
      db
        .select({
          payslips: count(),
          held: total(payslips.held),
          gross: total(payslips.gross),
          contributions: total(payslips.contributions),
          taxable: total(payslips.taxable),
          tax: total(payslips.tax),
          deductionsTotal: total(payslips.deductionsTotal),
          reimbursed: total(payslips.reimbursed),
          net: total(payslips.net),
          employerCost: total(payslips.employerCost),
        })
        .from(payslips)
        .where(eq(payslips.payPeriodId, period.id)),
      period.status === 'posted' ? null : whyOutOfTurn(db, period),
      withEmployeeNames(db, period.failures?.slice(0, MOST_FAILURES_LISTED) ?? []),
      loadEmployerNames(db),
    ]);
    return {
      ...period,
      ...totals!,
      payGroupName: period.group.name,
      employerName: nameOfEmployer(period.group.employerId),
      totals: totals!,
      outOfTurn,
      canPayAhead: canPayAhead(period, today(context)),
      failures: await withPermissions(context, failures),
    };
  }),

  handle(payrollApi.compute, async (context) => {
    const period = await findUnpostedPeriod(context.db, context.input.id);
    const { payAhead } = context.input;
    if (payAhead && period.kind !== 'regular')
      throw invalid({ payAhead: 'Only a regular period has days to pay ahead.' });
    context.audit({ subject: subjectOf(period) });
    return enqueue(context, payAhead ? computeAheadJob : computeDraftJob, period.id);
  }),

  handle(payrollApi.computeOne, async (context) => {
    const { db, input, audit } = context;
    const draft = await lockDraft(db, input.id);
    // Someone who has moved to another pay group is still this run's to finish.
    if (!(await isInRun(db, draft, input.employeeId))) await refuseOutOfReach(context, input.employeeId);
    audit(about(await findEmployee(db, input.employeeId)));
    await computeOneAgain(context, draft, input.employeeId);
  }),

  handle(payrollApi.post, async (context) => {
    const period = await postPeriod(context, context.input.id, context.input.draftVersion);
    context.audit({ subject: subjectOf(period), before: { status: period.status }, after: { status: 'posted' } });
  }),

  handle(payrollApi.addRun, async (context) => {
    const { db, input, audit } = context;
    refusePayGroupOutOfReach(context, input.payGroupId);
    const run = await addSpecialRun(db, input);
    await refuseOutsiders(context, run);
    await refusePeopleOutOfReach(context, run);
    askIfMonthIsOver(context, run.payDate);
    audit({ subject: subjectOf(run), payGroupId: run.payGroupId, after: { ...input, year: run.year } });
    return run;
  }),

  handle(payrollApi.removeRun, async ({ db, input, audit }) => {
    const run = await findUnpostedPeriod(db, input.id, { lock: true });
    if (run.kind === 'regular') throw conflict('regular_period', 'A regular period can’t be deleted.');
    await db.delete(payPeriods).where(eq(payPeriods.id, run.id));
    audit({ subject: subjectOf(run) });
  }),
];
