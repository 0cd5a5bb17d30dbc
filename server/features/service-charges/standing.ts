import { and, eq, gt, max, notExists } from 'drizzle-orm';
import { offices } from '@/server/db/schema/offices';
import { serviceCharges, serviceChargeShares } from '@/server/db/schema/service-charges';
import { handle } from '@/server/http/handler';
import { today } from '@/server/services/context';
import { MOST_DAYS_APART, serviceChargeApi } from '@/shared/api/service-charges';
import { addDays, daysBetween } from '@/shared/calendar';

/** An office that has entered none for this long is taken to have stopped collecting. */
const FORGOTTEN_AFTER_DAYS = 62;

export const standingHandler = handle(serviceChargeApi.standing, async (context) => {
  const { db } = context;
  const stands = eq(serviceCharges.archived, false);
  const sharers = db
    .select({ id: serviceChargeShares.employeeId })
    .from(serviceChargeShares)
    .where(and(eq(serviceChargeShares.poolId, serviceCharges.id), gt(serviceChargeShares.worked, 0)));
  const [latest, unshared] = await Promise.all([
    db
      .select({ officeId: offices.id, officeName: offices.name, end: max(serviceCharges.end) })
      .from(serviceCharges)
      .innerJoin(offices, eq(offices.id, serviceCharges.officeId))
      .where(and(stands, eq(offices.archived, false)))
      .groupBy(offices.id, offices.name)
      .orderBy(offices.name),
    db.$count(serviceCharges, and(stands, notExists(sharers))),
  ]);
  const overdue = latest.flatMap(({ end, ...office }) => {
    const days = daysBetween(end!, today(context));
    return days >= MOST_DAYS_APART && days < FORGOTTEN_AFTER_DAYS ? { ...office, start: addDays(end!, 1) } : [];
  });
  return { isUsed: latest.length > 0, unshared, overdue };
});
