import { and, eq, inArray, ne, notInArray, or } from 'drizzle-orm';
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
import { inReach, ofPayGroupsInReach, ofPeopleInReach, reachOf } from '@/server/services/reach';
import { hasPayGroup, SEES_TIME } from '@/shared/access';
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

/** The caller's own pay groups, and those of the people whose days they see. */
function concernsCaller(context: Context) {
  const reached = inReach(context, SEES_TIME);
  if (!reached) return undefined;
  const ofTheirPeople = context.db.select({ id: employees.payGroupId }).from(employees).where(reached);
  return or(ofPayGroupsInReach(context, payGroups.id, SEES_TIME), inArray(payGroups.id, ofTheirPeople));
}

export async function readNextCutoffs(context: Context) {
  const { db } = context;
  await openDuePeriods(context);
  const unposted = await db
    .select({ period: payPeriods, group: payGroups })
    .from(payPeriods)
    .innerJoin(payGroups, eq(payGroups.id, payPeriods.payGroupId))
    .where(
      and(isRegularPeriod, ne(payPeriods.status, 'posted'), eq(payGroups.archived, false), concernsCaller(context)),
    )
    .orderBy(payPeriods.payDate, payPeriods.end);
  const next = [...groupBy(unposted, ({ period }) => period.payGroupId).values()].flatMap((periods) =>
    periods.slice(0, 1),
  );
  const nameOfEmployer = await loadEmployerNames(db);
  const requestsInReach = ofPeopleInReach(context, requests.employeeId, SEES_TIME);
  const payReach = reachOf(context, 'pay');
  return Promise.all(
    next.map(async ({ period, group }) => ({
      ...period,
      payGroupName: group.name,
      employerName: nameOfEmployer(group.employerId),
      withoutOpeningBalances: hasPayGroup(payReach, group.id)
        ? await countWithoutOpeningBalances(db, group, period)
        : 0,
      pendingRequests: await db.$count(requests, and(isPending, bearingOn(db, period), requestsInReach)),
    })),
  );
}
