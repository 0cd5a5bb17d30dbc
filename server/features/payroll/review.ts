import { and, count, countDistinct, desc, eq, inArray, lt, type SQL, sql } from 'drizzle-orm';
import { total } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { findVisibleRun } from '@/server/features/pay-groups/visible-runs';
import { handle } from '@/server/http/handler';
import type { Context } from '@/server/services/context';
import { withPermissions } from '@/server/services/reach';
import { payrollApi, type Problem, PROBLEM_KINDS, type WordedProblem } from '@/shared/api/payroll';
import type { DateRange } from '@/shared/calendar';
import { byId, codesOf, idsOf } from '@/shared/collections';
import { sumOf } from '@/shared/money';
import { keyAndValues } from '@/shared/pay-wording/phrase';
import { wordFinding } from '@/shared/pay-wording/problems';
import { withoutFindingsOutside } from './hidden-findings';
import { loadOfficeCosts } from './office-costs';
import { listPayslips } from './payslips';
import { findUnpublishedDays } from './unpublished-roster';
import { hasWaitingPunch, loadWaitingPunches } from './waiting-punches';

const EARLIER_PERIODS_CHARTED = 5;
const NEVER_STORED = ['waiting_punch', 'unpublished_roster'] as const;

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

interface Reviewed {
  id: string;
  employeeId: string;
}

interface Search {
  /** Selects the payslips that have the problem. */
  having: SQL;
  loadFor: (page: Reviewed[]) => Promise<(payslip: Reviewed) => Problem[]>;
}

async function searchFor(context: Context, run: DateRange & { id: string }, kind: Problem['kind']): Promise<Search> {
  const { db } = context;
  if (kind === 'waiting_punch')
    return { having: hasWaitingPunch(db, run), loadFor: (page) => loadWaitingPunches(db, run, page) };
  if (kind === 'unpublished_roster') {
    const found = await findUnpublishedDays(context, run);
    const problemsOf = ({ employeeId }: Reviewed) => found.get(employeeId)!;
    return { having: inArray(payslips.employeeId, [...found.keys()]), loadFor: async () => problemsOf };
  }
  return {
    having: sql`find_in_set(${kind}, ${payslips.problemKinds})`,
    loadFor: (page) => loadStoredProblems(db, idsOf(page), kind),
  };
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
    for (const kind of run.kind === 'regular' && run.status !== 'posted' ? NEVER_STORED : []) {
      const { having } = await searchFor(context, run, kind);
      const [found] = await db
        .select({ people: countDistinct(payslips.employeeId) })
        .from(payslips)
        .where(and(eq(payslips.payPeriodId, run.id), having));
      mixes.push({ kinds: [kind], people: found!.people });
    }
    return codesOf(PROBLEM_KINDS)
      .map((kind) => ({ kind, people: sumOf(mixes, ({ kinds, people }) => (kinds.includes(kind) ? people : 0)) }))
      .filter(({ people }) => people > 0);
  }),

  handle(payrollApi.problems, async (context) => {
    const { db, input } = context;
    const run = await findVisibleRun(context, input.id);
    const { having, loadFor } = await searchFor(context, run, input.kind);
    const page = await listPayslips(db, { ...input, payPeriodId: input.id }, having);
    const problemsOf = await loadFor(page.rows);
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
