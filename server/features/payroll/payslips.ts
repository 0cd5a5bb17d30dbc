import { and, count, desc, eq, getTableColumns, gte, inArray, type SQL, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { equalsIfGiven, ordered } from '@/server/db/paging';
import { employeeName, employees } from '@/server/db/schema/employees';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { loadEmployerNames } from '@/server/features/company/employers';
import { ofEmployeeMatching } from '@/server/features/employees/lookup';
import { payReachOf } from '@/server/features/pay-groups/pay-outside';
import { isVisibleRun } from '@/server/features/pay-groups/visible-runs';
import { type Actor, handle, type RequestContext } from '@/server/http/handler';
import { employerCostsOf } from '@/server/rules/pay/contributions';
import { notify } from '@/server/services/messages';
import { notePayAdded } from '@/server/services/pay-changes/record';
import { ofPayGroupsInReach, withPermissions } from '@/server/services/reach';
import type { Reach } from '@/shared/access';
import { payslipApi } from '@/shared/api/payslips';
import { idsOf } from '@/shared/collections';
import { conflict, notFound } from '@/shared/contract/api-error';
import type { ListQuery } from '@/shared/contract/records';
import { sumOf } from '@/shared/money';
import { wordCitations } from '@/shared/pay-wording/citations';
import { wordLabel } from '@/shared/pay-wording/labels';
import { namedAsTheirLines, wordLines } from '@/shared/pay-wording/lines';
import { inLanguage, translatable } from '@/shared/translate';
import { quotePay } from './checker/unchecked-pay';
import { presentPunches } from './evidence';
import { refuseReleaseBeforeSetOff } from './held-pay';
import { loadHistoryHider } from './hidden-history';
import { loadOfficeCosts } from './office-costs';
import { sinceLastPayslip } from './since-last';
import { askIfPaidOut, changePayout } from './waiting-pay';

const ofPeriod = eq(payPeriods.id, payslips.payPeriodId);
const ofEmployee = eq(employees.id, payslips.employeeId);
const isPosted = eq(payPeriods.status, 'posted');
const visibleTo = (actor: Actor) => and(eq(payslips.employeeId, actor.employeeId), isPosted);

const selectSummaries = (db: Db) =>
  db
    .select({
      ...getTableColumns(payslips),
      employeeName,
      employeeNo: employees.employeeNo,
      payGroupId: payPeriods.payGroupId,
      start: payPeriods.start,
      end: payPeriods.end,
      year: payPeriods.year,
      posted: sql`${isPosted}`.mapWith(Boolean),
    })
    .from(payslips)
    .innerJoin(payPeriods, ofPeriod)
    .innerJoin(employees, ofEmployee);

export async function listPayslips(db: Db, query: ListQuery & { payPeriodId?: string }, scope: SQL | undefined) {
  const where = and(
    scope,
    equalsIfGiven(payslips.payPeriodId, query.payPeriodId),
    ofEmployeeMatching(db, payslips.employeeId, query.search),
  );
  const order = ordered(query, {
    sortable: { employeeName: employees.lastName, gross: payslips.gross, tax: payslips.tax, net: payslips.net },
    usualOrder: [desc(payslips.payDate), employees.lastName, desc(payslips.id)],
  });
  const counting = db
    .select({ payDate: payslips.payDate, people: count() })
    .from(payslips)
    .innerJoin(payPeriods, ofPeriod)
    .where(where)
    .groupBy(payslips.payDate)
    .orderBy(desc(payslips.payDate))
    .execute();
  // Names are slow to sort, so only the paydays that the page reaches are sorted, and only as ids.
  let left = query.offset + query.limit;
  const earliest =
    query.sort || query.payPeriodId ? undefined : (await counting).find(({ people }) => (left -= people) <= 0);
  const page = db
    .select({ id: payslips.id })
    .from(payslips)
    .innerJoin(payPeriods, ofPeriod)
    .innerJoin(employees, ofEmployee)
    .where(and(where, earliest && gte(payslips.payDate, earliest.payDate)))
    .orderBy(...order)
    .limit(query.limit)
    .offset(query.offset)
    .as('page');
  const [rows, paydays] = await Promise.all([
    selectSummaries(db)
      .innerJoin(page, eq(page.id, payslips.id))
      .orderBy(...order),
    counting,
  ]);
  return { rows, total: sumOf(paydays, ({ people }) => people) };
}

async function findSummary(db: Db, id: string, scope: SQL | undefined) {
  const [summary] = await selectSummaries(db).where(and(eq(payslips.id, id), scope));
  if (!summary) throw notFound(translatable('payslip'));
  return summary;
}

/** `reach` is the pay groups whose part in the person's earlier pay may show. */
async function readPayslip(
  { db, language }: Pick<RequestContext, 'db' | 'language'>,
  id: string,
  scope: SQL | undefined,
  reach: Reach,
) {
  const summary = await findSummary(db, id, scope);
  const [details] = await db
    .select({ ...getTableColumns(payslipDetails), citations: payPeriods.citations })
    .from(payslipDetails)
    .innerJoin(payPeriods, eq(payPeriods.id, summary.payPeriodId))
    .where(eq(payslipDetails.payslipId, id));
  if (!details) throw notFound(translatable('payslip'));
  const nameOfEmployer = await loadEmployerNames(db);
  const hideHistory = await loadHistoryHider(db, reach, [summary.employeeId]);
  const shown = hideHistory({ ...summary, ...details });
  return {
    ...shown,
    employerName: nameOfEmployer(summary.employerId),
    ...inLanguage(language, () => ({
      lines: wordLines(shown.lines),
      loans: namedAsTheirLines(details.loans, details.lines),
      citations: wordCitations(details.citations ?? {}, shown.lines),
    })),
    sinceLast: await sinceLastPayslip(db, shown, reach, language),
    days: [...details.adjustedDays, ...details.days].map(presentPunches),
    employerCosts: employerCostsOf(details.employer)
      .filter(({ amount }) => amount)
      .map(({ label, amount }) => ({ label: wordLabel(label).name, amount })),
  };
}

export const payslipHandlers = [
  handle(payslipApi.mine, ({ db, input, actor }) => listPayslips(db, input, visibleTo(actor))),
  handle(payslipApi.myPayslip, (context) =>
    readPayslip(context, context.input.id, visibleTo(context.actor), 'everyone'),
  ),
  handle(payslipApi.list, async (context) => {
    const { db, input } = context;
    const chosen = and(equalsIfGiven(payslips.employeeId, input.employeeId), equalsIfGiven(payslips.held, input.held));
    // Given the runs' ids, the database can tell a few payslips from nearly all, and reads each in the quicker way.
    const visible = isVisibleRun(context);
    const runs = visible && (await db.select({ id: payPeriods.id }).from(payPeriods).where(visible));
    return listPayslips(db, input, and(runs && inArray(payslips.payPeriodId, idsOf(runs)), chosen));
  }),
  handle(payslipApi.get, async (context) => {
    const payslip = await readPayslip(context, context.input.id, isVisibleRun(context), payReachOf(context));
    const officeCosts = await loadOfficeCosts(context.db, payslip.payPeriodId, payslip);
    return (await withPermissions(context, [{ ...payslip, officeCosts }]))[0]!;
  }),

  handle(payslipApi.hold, async (context) => {
    const { db, clock, audit } = context;
    const { id, held } = context.input;
    const payslip = await findSummary(db, id, ofPayGroupsInReach(context, payPeriods.payGroupId));
    const { employeeId, payGroupId } = payslip;
    if (!payslip.posted) throw conflict('not_posted', 'Only a posted payslip can be held or released.');
    audit({ subject: payslip.employeeName, employeeId, payGroupId, before: { held: payslip.held }, after: { held } });
    if (payslip.held === held) return;
    if (!held) await refuseReleaseBeforeSetOff(db, payslip);
    await changePayout(db, payslip.payPeriodId, async () => {
      await askIfPaidOut(db, payslip, held);
      await db
        .update(payslips)
        .set({ held, releasedAt: held ? null : clock.now() })
        .where(eq(payslips.id, id));
    });
    if (!held) notePayAdded(db, 'released', [quotePay(payslip)]);
    await notify(context, [
      {
        employeeId,
        kind: 'payslip',
        subjectId: id,
        phrase: [held ? 'pay_held' : 'pay_released', payslip.start, payslip.end],
      },
    ]);
  }),
];
