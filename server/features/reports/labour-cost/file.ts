import { countDistinct, eq, type SQL } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { labourCosts } from '@/server/db/schema/labour-costs';
import { byFigure, SUMMED_COSTS } from '@/server/features/payroll/office-costs';
import { type ListColumn, WHO, words } from '@/server/features/reports/columns';
import { listFile } from '@/server/features/reports/files';
import { chosenDates, type PrepareReport, remarkOnReach } from '@/server/features/reports/report';
import { BY_NAME } from '@/server/features/schedules/people';
import { drawCharts } from '@/server/services/pdf/blocks';
import {
  COST_GROUPINGS,
  type CostFigures,
  type CostScope,
  type CostSummary,
  type NamedOfficeCost,
  NO_CLIENT,
} from '@/shared/api/labour-costs';
import { formatRange } from '@/shared/format';
import { costCentreColumns, figureColumns } from './columns';
import { isBehind } from './people';
import { loadRunCosts, summariseCosts } from './summary';

const chartsOf = ({ overTime }: CostSummary) =>
  (
    [
      ['Labour cost, in thousands of pesos', 'cost', 100_000],
      ['Hours of overtime', 'overtimeMin', 60],
      ['Hours absent', 'absenceMin', 60],
    ] as const
  ).map(([title, figure, unit]) => ({
    title,
    bars: overTime.map((bar) => ({ label: bar.label, value: Math.round(bar[figure] / unit) })),
  }));

/** A row for each person at each of their offices. */
async function loadPeopleAtOffices(db: Db, which: SQL, offices: NamedOfficeCost[]) {
  const { employeeId, officeId } = labourCosts;
  const sums = db
    .select({ employeeId, officeId, ...byFigure((figure) => SUMMED_COSTS[figure].as(figure)) })
    .from(labourCosts)
    .where(which)
    .groupBy(employeeId, officeId)
    .as('sums');
  const { employeeNo, lastName, firstName, middleName, suffix } = employees;
  const rows = await db
    .select({
      employee: { employeeNo, lastName, firstName, middleName, suffix },
      officeId: sums.officeId,
      ...byFigure((figure) => sums[figure]),
    })
    .from(sums)
    .innerJoin(employees, eq(employees.id, sums.employeeId))
    .orderBy(...BY_NAME, sums.officeId);
  const centres = new Map(offices.map((office) => [office.officeId, office]));
  return rows.map((row) => ({ ...centres.get(row.officeId), ...row }));
}

function nameOfFilter({ officeId, client, without }: CostScope, { offices }: CostSummary) {
  if (officeId || without === 'office') return offices[0]?.officeName;
  return without ? NO_CLIENT : client;
}

export const labourCost: PrepareReport = async (request) => {
  const { db, choice, employer, reach } = request;
  const scope = { ...choice, ...chosenDates(request), employerId: employer.id };
  const sums = await loadRunCosts(db, scope, reach);
  const summary = await summariseCosts(db, scope, sums);
  const { total, offices, clients, months } = summary;
  const which = isBehind(sums, scope);
  const [counted] = await db
    .select({ people: countDistinct(labourCosts.employeeId) })
    .from(labourCosts)
    .where(which);
  const wanted = choice.by ?? 'office';
  const by = (wanted === 'office' && !offices.length) || (wanted === 'client' && !clients.length) ? 'month' : wanted;
  const subject = [nameOfFilter(scope, summary), formatRange(scope), `by ${COST_GROUPINGS[by].toLowerCase()}`]
    .filter(Boolean)
    .join(', ');
  const charts = chartsOf(summary);

  const fileOf = <Row extends CostFigures>(rows: Row[], naming: ListColumn<NoInfer<Row>>[]) =>
    listFile<Row>(request, {
      subject,
      remark: remarkOnReach(request) || undefined,
      rows,
      columns: [...naming, ...figureColumns(total)],
      print: { above: (paper) => drawCharts(paper, charts) },
    });
  const files = {
    office: () => fileOf(offices, costCentreColumns(offices)),
    client: () => fileOf(clients, [words('Client', ({ client }) => client ?? NO_CLIENT, 24)]),
    month: () => fileOf(months, [words('Month', ({ label }) => label, 18)]),
    person: async () => fileOf(await loadPeopleAtOffices(db, which, offices), [...WHO, ...costCentreColumns(offices)]),
  };
  return {
    subject,
    people: counted!.people,
    totals: [{ label: 'Labour cost', amount: total.cost }],
    charts,
    warnings: [remarkOnReach(request)],
    write: files[by],
  };
};
