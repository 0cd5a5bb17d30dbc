import { and, asc, desc, eq, isNull, ne, or, type SQL, sql } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { ordered } from '@/server/db/paging';
import { employeeName, employees } from '@/server/db/schema/employees';
import { labourCosts } from '@/server/db/schema/labour-costs';
import { ofEmployeeMatching } from '@/server/features/employees/lookup';
import { SUMMED_COSTS } from '@/server/features/payroll/office-costs';
import type { CostFigure, CostFilter } from '@/shared/api/labour-costs';
import { groupBy } from '@/shared/collections';
import type { ListQuery } from '@/shared/contract/records';

const { payPeriodId, employeeId, officeId } = labourCosts;

/** Selects the payslips' costs that were summed into these, each of which is one run's at one office. */
export function isBehind(sums: { payPeriodId: string; officeId: string | null }[], filter: CostFilter) {
  const runs = [...groupBy(sums, (sum) => sum.payPeriodId)];
  const isInRuns = isAmong(
    payPeriodId,
    runs.map(([id]) => id),
  );
  if (!filter.officeId && !filter.client && !filter.without) return isInRuns;
  // Most runs have the same offices, and one condition for them all is much quicker to test.
  const alike = groupBy(runs, ([, own]) => own.map((sum) => String(sum.officeId)).join());
  const atTheirOffices = [...alike.values()].map((some) => {
    const officeIds = some[0]![1].map((sum) => sum.officeId);
    const named = officeIds.filter((id) => id !== null);
    return and(
      or(isAmong(officeId, named), officeIds.includes(null) ? isNull(officeId) : undefined),
      isAmong(
        payPeriodId,
        some.map(([id]) => id),
      ),
    );
  });
  return or(...atTheirOffices) ?? isInRuns;
}

/** One page of people with their sums. Only what decides the order is summed for everyone. */
export async function listPeopleBehind(db: Db, which: SQL, query: ListQuery & { figure: CostFigure }) {
  const lastName = sql`(select ${employees.lastName} from ${employees} where ${employees.id} = ${employeeId})`;
  const page = await db
    .select({ id: employeeId, people: sql`count(*) over ()`.mapWith(Number) })
    .from(labourCosts)
    .where(and(which, ofEmployeeMatching(db, employeeId, query.search)))
    .groupBy(employeeId)
    .having(ne(SUMMED_COSTS[query.figure], 0))
    .orderBy(
      ...ordered(query, {
        sortable: { ...SUMMED_COSTS, employeeName: lastName },
        usualOrder: [desc(SUMMED_COSTS[query.figure]), asc(employeeId)],
      }),
    )
    .limit(query.limit)
    .offset(query.offset);
  const ids = page.map(({ id }) => id);
  const rows = await db
    .select({ employeeId: employees.id, employeeName, employeeNo: employees.employeeNo, ...SUMMED_COSTS })
    .from(labourCosts)
    .innerJoin(employees, eq(employees.id, employeeId))
    .where(and(which, isAmong(employeeId, ids)))
    .groupBy(employees.id, employees.firstName, employees.lastName, employees.suffix, employees.employeeNo);
  return {
    rows: rows.sort((a, b) => ids.indexOf(a.employeeId) - ids.indexOf(b.employeeId)),
    total: page[0]?.people ?? 0,
  };
}
