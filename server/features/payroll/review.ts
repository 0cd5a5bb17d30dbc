import { and, count, countDistinct, desc, eq, inArray, lt, sql } from 'drizzle-orm';
import { total } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { findVisibleRun } from '@/server/features/pay-groups/visible-runs';
import { handle } from '@/server/http/handler';
import { withPermissions } from '@/server/services/reach';
import { payrollApi, type Problem, PROBLEM_KINDS, type WordedProblem } from '@/shared/api/payroll';
import { byId, codesOf, idsOf } from '@/shared/collections';
import { sumOf } from '@/shared/money';
import { keyAndValues } from '@/shared/pay-wording/phrase';
import { wordFinding } from '@/shared/pay-wording/problems';
import { withoutFindingsOutside } from './hidden-findings';
import { loadOfficeCosts } from './office-costs';
import { listPayslips } from './payslips';
import { hasWaitingPunch, loadWaitingPunches } from './waiting-punches';

const EARLIER_PERIODS_CHARTED = 5;

const wordProblem = ({ detail, ...problem }: Problem): WordedProblem => ({
  ...problem,
  detail: wordFinding(detail),
  detailData: keyAndValues(detail),
});

async function loadStoredProblems(db: Db, payslipIds: string[], wanted: Problem['kind']) {
  const details = await db
    .select({ id: payslipDetails.payslipId, problems: payslipDetails.problems })
    .from(payslipDetails)
    .where(inArray(payslipDetails.payslipId, payslipIds))
    .then(byId);
  return ({ id }: { id: string }) => details.get(id)?.problems.filter(({ kind }) => kind === wanted) ?? [];
}

export const reviewHandlers = [
  handle(payrollApi.problemCounts, async (context) => {
    const { db, input } = context;
    const run = await findVisibleRun(context, input.id);
    const mixes = await db
      .select({ kinds: payslips.problemKinds, people: count() })
      .from(payslips)
      .where(eq(payslips.payPeriodId, input.id))
      .groupBy(payslips.problemKinds);
    if (run.kind === 'regular' && run.status !== 'posted') {
      const [waiting] = await db
        .select({ people: countDistinct(payslips.employeeId) })
        .from(payslips)
        .where(and(eq(payslips.payPeriodId, run.id), hasWaitingPunch(db, run)));
      mixes.push({ kinds: ['waiting_punch'], people: waiting!.people });
    }
    return codesOf(PROBLEM_KINDS)
      .map((kind) => ({ kind, people: sumOf(mixes, ({ kinds, people }) => (kinds.includes(kind) ? people : 0)) }))
      .filter(({ people }) => people > 0);
  }),

  handle(payrollApi.problems, async (context) => {
    const { db, input } = context;
    const run = await findVisibleRun(context, input.id);
    const isStored = input.kind !== 'waiting_punch';
    const page = await listPayslips(
      db,
      { ...input, payPeriodId: input.id },
      isStored ? sql`find_in_set(${input.kind}, ${payslips.problemKinds})` : hasWaitingPunch(db, run),
    );
    const problemsOf = isStored
      ? await loadStoredProblems(db, idsOf(page.rows), input.kind)
      : await loadWaitingPunches(db, run, page.rows);
    const found = page.rows.map((row) => ({ ...row, problems: problemsOf(row) }));
    const shown = await withPermissions(context, await withoutFindingsOutside(context, found));
    return { ...page, rows: shown.map((row) => ({ ...row, problems: row.problems.map(wordProblem) })) };
  }),

  handle(payrollApi.costs, async (context) => {
    const { db, input } = context;
    const period = await findVisibleRun(context, input.id);
    const [offices, departments, earlier] = await Promise.all([
      loadOfficeCosts(db, period.id),
      db
        .select({
          department: payslips.department,
          people: count(),
          gross: total(payslips.gross),
          net: total(payslips.net),
          employerCost: total(payslips.employerCost),
        })
        .from(payslips)
        .where(eq(payslips.payPeriodId, period.id))
        .groupBy(payslips.department)
        .orderBy(payslips.department),
      db
        .select({ end: payPeriods.end, costs: payPeriods.costs })
        .from(payPeriods)
        .where(
          and(
            eq(payPeriods.payGroupId, period.payGroupId),
            eq(payPeriods.kind, period.kind),
            eq(payPeriods.status, 'posted'),
            lt(payPeriods.end, period.end),
          ),
        )
        .orderBy(desc(payPeriods.end))
        .limit(EARLIER_PERIODS_CHARTED),
    ]);
    return { offices, departments, earlier: earlier.reverse().map(({ end, costs }) => ({ end, ...costs! })) };
  }),
];
