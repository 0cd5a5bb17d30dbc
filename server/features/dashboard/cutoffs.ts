import { and, eq, gte, inArray, lte, ne } from 'drizzle-orm';
import { employees } from '@/server/db/schema/employees';
import { payGroups, payPeriods } from '@/server/db/schema/pay-groups';
import { isPending, requests } from '@/server/db/schema/requests';
import { openDuePeriods } from '@/server/features/pay-groups/periods';
import type { Context } from '@/server/services/context';
import { groupBy } from '@/shared/collections';

export async function readNextCutoffs(context: Context) {
  const { db } = context;
  await openDuePeriods(context);
  const unposted = await db
    .select({ period: payPeriods, payGroupName: payGroups.name })
    .from(payPeriods)
    .innerJoin(payGroups, eq(payGroups.id, payPeriods.payGroupId))
    .where(and(ne(payPeriods.status, 'posted'), eq(payGroups.archived, false)))
    .orderBy(payPeriods.payDate, payPeriods.end);
  const next = [...groupBy(unposted, ({ period }) => period.payGroupId).values()].flatMap((periods) =>
    periods.slice(0, 1),
  );
  return Promise.all(
    next.map(async ({ period, payGroupName }) => {
      const members = db
        .select({ id: employees.id })
        .from(employees)
        .where(eq(employees.payGroupId, period.payGroupId));
      const pendingRequests = await db.$count(
        requests,
        and(
          isPending,
          lte(requests.dateFrom, period.end),
          gte(requests.dateTo, period.start),
          inArray(requests.employeeId, members),
        ),
      );
      return { ...period, payGroupName, pendingRequests };
    }),
  );
}
