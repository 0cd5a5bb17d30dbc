import { and, eq, gte, inArray, lte, notInArray, or } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { payGroups, payPeriods } from '@/server/db/schema/pay-groups';
import { payslips } from '@/server/db/schema/payslips';
import type { Context } from '@/server/services/context';
import { reachOf } from '@/server/services/reach';
import { type LimitedReach, type Reach, SEES_POSTED_PAY } from '@/shared/access';
import type { DateRange } from '@/shared/calendar';

// What a pay group has paid stays that group's secret after the person moves to another.

/** The pay groups whose posted pay the caller may read, whatever the route at hand. */
export const payReachOf = (context: Pick<Context, 'caller'>) => reachOf(context, SEES_POSTED_PAY);

const isPosted = eq(payPeriods.status, 'posted');

/** Selects the payslips that pay groups outside a reach have posted. */
export const isPostedOutside = (db: Db, reach: LimitedReach) =>
  inArray(
    payslips.payPeriodId,
    db
      .select({ id: payPeriods.id })
      .from(payPeriods)
      .where(and(isPosted, notInArray(payPeriods.payGroupId, reach.payGroups))),
  );

/** Those of these people's posted payslips that are outside a reach. For nearly everyone there are none. */
export async function loadPayslipsOutside(db: Db, reach: Reach, employeeIds: string[]) {
  if (reach === 'everyone') return [];
  const { id, employeeId, employerId, serial, payDate, periodEnd, month } = payslips;
  return db
    .select({ id, employeeId, employerId, serial, payDate, periodEnd, month })
    .from(payslips)
    .where(and(isAmong(employeeId, employeeIds), isPostedOutside(db, reach)));
}

export const findHiddenPayslips = (context: Context, employeeId: string) =>
  loadPayslipsOutside(context.db, payReachOf(context), [employeeId]);

/** The pay groups outside a reach that an employer's totals for some dates would take in. */
export async function loadGroupsOutside(db: Db, reach: Reach, employerId: string, { start, end }: DateRange) {
  if (reach === 'everyone') return [];
  const paidSince = db
    .select({ id: payPeriods.payGroupId })
    .from(payPeriods)
    .where(and(isPosted, or(gte(payPeriods.end, start), gte(payPeriods.payDate, start))));
  return db
    .select({ name: payGroups.name })
    .from(payGroups)
    .where(
      and(
        eq(payGroups.employerId, employerId),
        notInArray(payGroups.id, reach.payGroups),
        lte(payGroups.firstPeriodStart, end),
        or(eq(payGroups.archived, false), inArray(payGroups.id, paidSince)),
      ),
    )
    .orderBy(payGroups.name);
}
