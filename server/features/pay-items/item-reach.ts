import { and, eq, not, sql } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import type { Db } from '@/server/db/connection';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { adjustments, deductions, earnings, isUnpaidEarning } from '@/server/db/schema/pay-items';
import { payslips } from '@/server/db/schema/payslips';
import { withEmployeeNames } from '@/server/features/employees/lookup';
import { isPostedOutside, payReachOf } from '@/server/features/pay-groups/pay-outside';
import type { Context } from '@/server/services/context';
import { ofPeopleInReach, reachedAmong } from '@/server/services/reach';
import { employeeIdsOf } from './employee-ids';

/** The subquery names no outer row, so the database can run it once where few payslips are hidden. */
function matchesHiddenPayslip(context: Context, ofItem: MySqlColumn[], ofPayslip: Record<string, MySqlColumn>) {
  const { db } = context;
  const reach = payReachOf(context);
  if (reach === 'everyone') return undefined;
  return sql`(${ofItem} in ${db.select(ofPayslip).from(payslips).where(isPostedOutside(db, reach))}) is true`;
}

function isEarningPaidOutside(context: Context) {
  const { employeeId, periodEnd } = payslips;
  const wasLastPaidOutside = matchesHiddenPayslip(context, [earnings.employeeId, earnings.paidThrough], {
    employeeId,
    periodEnd,
  });
  return wasLastPaidOutside && and(not(isUnpaidEarning!), wasLastPaidOutside);
}

export async function groupThatFinishedPaying(db: Db, earning: { id: string }) {
  const [run] = await db
    .select({ payGroupId: payPeriods.payGroupId })
    .from(earnings)
    .innerJoin(
      payslips,
      and(eq(payslips.employeeId, earnings.employeeId), eq(payslips.periodEnd, earnings.paidThrough)),
    )
    .innerJoin(payPeriods, eq(payPeriods.id, payslips.payPeriodId))
    .where(and(eq(earnings.id, earning.id), not(isUnpaidEarning!), eq(payPeriods.status, 'posted')))
    .orderBy(payslips.serial);
  return run?.payGroupId;
}

/** An item goes by where its person is now. Once another pay group has paid the last of it, it is that group's pay. */
export const ITEM_REACH = {
  earnings: {
    reach: (context: Context) => ofPeopleInReach(context, earnings.employeeId),
    hidden: isEarningPaidOutside,
  },
  adjustments: {
    reach: (context: Context) => ofPeopleInReach(context, adjustments.employeeId),
    hidden: (context: Context) => matchesHiddenPayslip(context, [adjustments.payslipId], { id: payslips.id }),
  },
  deductions: {
    reach: (context: Context) => ofPeopleInReach(context, deductions.employeeId),
  },
};

/** Adds each item's person by name, and whether the caller may change it. */
export async function withTheirPeople<Item extends { employeeId: string }>(context: Context, items: Item[]) {
  const [named, setsPayOf] = await Promise.all([
    withEmployeeNames(context.db, items),
    reachedAmong(context, employeeIdsOf(items), 'pay'),
  ]);
  return named.map((item) => ({ ...item, changeable: setsPayOf(item.employeeId) }));
}
