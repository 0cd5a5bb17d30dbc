import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { and, between, eq, getTableColumns, inArray, isNull } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { equalsIfGiven } from '@/server/db/paging';
import { runCosts } from '@/server/db/schema/labour-costs';
import { payGroups, payPeriods } from '@/server/db/schema/pay-groups';
import { loadOfficeNames } from '@/server/features/offices/lookup';
import { byFigure } from '@/server/features/payroll/office-costs';
import type { Reach } from '@/shared/access';
import { type CostFigures, type CostScope, type CostSummary, NO_OFFICE } from '@/shared/api/labour-costs';
import { clippedTo, monthOf, wholeMonth } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { formatMonth } from '@/shared/format';
import { sumOf } from '@/shared/money';

const MOST_CUTOFFS_CHARTED = 7;

const addedUp = (rows: CostFigures[]) => byFigure((figure) => sumOf(rows, (row) => row[figure]));

const largestFirst = (a: CostFigures, b: CostFigures) => b.cost - a.cost;

/** Each posted run's cost at each office, as far as a scope and a reach go. Oldest first. */
export const loadRunCosts = (db: Db, scope: CostScope, reach: Reach) =>
  db
    .select({ ...getTableColumns(runCosts), end: payPeriods.end })
    .from(runCosts)
    .innerJoin(payPeriods, eq(payPeriods.id, runCosts.payPeriodId))
    .innerJoin(payGroups, eq(payGroups.id, payPeriods.payGroupId))
    .where(
      and(
        between(payPeriods.end, scope.start, scope.end),
        reach === 'everyone' ? undefined : inArray(payGroups.id, reach.payGroups),
        equalsIfGiven(payGroups.employerId, scope.employerId),
        equalsIfGiven(runCosts.officeId, scope.officeId),
        equalsIfGiven(runCosts.client, scope.client),
        scope.without && isNull(scope.without === 'office' ? runCosts.officeId : runCosts.client),
      ),
    )
    .orderBy(payPeriods.end, runCosts.officeId);
type RunCost = Awaited<ReturnType<typeof loadRunCosts>>[number];

/** As the database compares them, so that a row and the people that it opens agree. */
const asOneClient = ({ client }: RunCost) => client?.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

export async function summariseCosts(db: Db, scope: CostScope, rows: RunCost[]): Promise<CostSummary> {
  const names = await loadOfficeNames(db);
  const months = [...groupBy(rows, ({ end }) => monthOf(end))].map(([month, own]) => ({
    ...addedUp(own),
    ...clippedTo([wholeMonth(month)], scope)[0]!,
    label: formatMonth(month),
  }));
  const cutoffs = [...groupBy(rows, ({ end }) => end)].map(([end, own]) => ({ ...addedUp(own), start: end, end }));
  const overTime =
    cutoffs.length > MOST_CUTOFFS_CHARTED && months.length > 1
      ? months.map((month) => ({ ...month, label: format(parseISO(month.end), 'MMM') }))
      : cutoffs.map((cutoff) => ({ ...cutoff, label: format(parseISO(cutoff.end), 'd MMM') }));

  const atCostCentres = names.size > 1 ? rows : [];
  const offices = [...groupBy(atCostCentres, ({ officeId }) => officeId)].map(([officeId, own]) => ({
    ...addedUp(own),
    officeId,
    officeName: names.get(officeId ?? '') ?? NO_OFFICE,
    client: [...new Set(own.flatMap(({ client }) => client ?? []))].join(', ') || null,
  }));
  const clients = [...groupBy(atCostCentres, asOneClient).values()].map((own) => ({
    ...addedUp(own),
    client: own.at(-1)!.client,
  }));
  return {
    total: addedUp(rows),
    overTime,
    months,
    offices: offices.sort(largestFirst),
    clients: clients.some(({ client }) => client) ? clients.sort(largestFirst) : [],
  };
}
