import { and, eq, ne, notInArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { employedIn, isActiveOn } from '@/server/db/schema/employments';
import { isRegularPeriod, type PayGroup, payGroups, type PayPeriod, payPeriods } from '@/server/db/schema/pay-groups';
import { openingBalances } from '@/server/db/schema/pay-items';
import { isPending, requests } from '@/server/db/schema/requests';
import { loadEmployerNames } from '@/server/features/company/employers';
import { openDuePeriods } from '@/server/features/pay-groups/periods';
import { bearingOn } from '@/server/features/requests/lists';
import type { Context } from '@/server/services/context';
import { addDays, yearOf } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { periodHolding } from '@/shared/pay-calendar';

function countWithoutOpeningBalances(db: Db, group: PayGroup, { start, payDate }: PayPeriod) {
  const year = yearOf(payDate);
  if (start !== group.firstPeriodStart || yearOf(periodHolding(group, addDays(start, -1)).payDate) < year) return 0;
  const entered = db
    .select({ id: openingBalances.employeeId })
    .from(openingBalances)
    .where(and(eq(openingBalances.year, year), eq(openingBalances.employerId, group.employerId)));
  return db.$count(
    employees,
    and(
      eq(employees.payGroupId, group.id),
      employedIn({ start: addDays(start, -1), end: addDays(start, -1) }),
      isActiveOn(start),
      notInArray(employees.id, entered),
    ),
  );
}

export async function readNextCutoffs(context: Context) {
  const { db } = context;
  await openDuePeriods(context);
  const unposted = await db
    .select({ period: payPeriods, group: payGroups })
    .from(payPeriods)
    .innerJoin(payGroups, eq(payGroups.id, payPeriods.payGroupId))
    .where(and(isRegularPeriod, ne(payPeriods.status, 'posted'), eq(payGroups.archived, false)))
    .orderBy(payPeriods.payDate, payPeriods.end);
  const next = [...groupBy(unposted, ({ period }) => period.payGroupId).values()].flatMap((periods) =>
    periods.slice(0, 1),
  );
  const nameOfEmployer = await loadEmployerNames(db);
  return Promise.all(
    next.map(async ({ period, group }) => ({
      ...period,
      payGroupName: group.name,
      employerName: nameOfEmployer(group.employerId),
      withoutOpeningBalances: await countWithoutOpeningBalances(db, group, period),
      pendingRequests: await db.$count(requests, and(isPending, bearingOn(db, period))),
    })),
  );
}
