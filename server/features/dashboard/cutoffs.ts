import { and, eq, ne } from 'drizzle-orm';
import { isRegularPeriod, payGroups, payPeriods } from '@/server/db/schema/pay-groups';
import { isPending, requests } from '@/server/db/schema/requests';
import { openDuePeriods } from '@/server/features/pay-groups/periods';
import { bearingOn } from '@/server/features/requests/lists';
import type { Context } from '@/server/services/context';
import { groupBy } from '@/shared/collections';

export async function readNextCutoffs(context: Context) {
  const { db } = context;
  await openDuePeriods(context);
  const unposted = await db
    .select({ period: payPeriods, payGroupName: payGroups.name })
    .from(payPeriods)
    .innerJoin(payGroups, eq(payGroups.id, payPeriods.payGroupId))
    .where(and(isRegularPeriod, ne(payPeriods.status, 'posted'), eq(payGroups.archived, false)))
    .orderBy(payPeriods.payDate, payPeriods.end);
  const next = [...groupBy(unposted, ({ period }) => period.payGroupId).values()].flatMap((periods) =>
    periods.slice(0, 1),
  );
  return Promise.all(
    next.map(async ({ period, payGroupName }) => ({
      ...period,
      payGroupName,
      pendingRequests: await db.$count(requests, and(isPending, bearingOn(db, period))),
    })),
  );
}
