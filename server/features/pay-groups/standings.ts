import { and, eq, max } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { isRegularPeriod, payGroups, payPeriods } from '@/server/db/schema/pay-groups';
import { addDays } from '@/shared/calendar';
import { byId } from '@/shared/collections';

/** Every pay group by its id, with the day before its first period that is not posted. */
export async function loadGroupStandings(db: Db) {
  const [groups, posted] = await Promise.all([
    db.select().from(payGroups),
    db
      .select({ id: payPeriods.payGroupId, end: max(payPeriods.end) })
      .from(payPeriods)
      .where(and(isRegularPeriod, eq(payPeriods.status, 'posted')))
      .groupBy(payPeriods.payGroupId)
      .then(byId),
  ]);
  return byId(
    groups.map((group) => ({
      ...group,
      postedThrough: posted.get(group.id)?.end ?? addDays(group.firstPeriodStart, -1),
    })),
  );
}
