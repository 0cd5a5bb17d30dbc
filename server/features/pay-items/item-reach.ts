import { and, eq, exists, not, type SQL } from 'drizzle-orm';
import { adjustments, deductions, earnings, isUnpaidEarning } from '@/server/db/schema/pay-items';
import { payslips } from '@/server/db/schema/payslips';
import { isPostedOutside, payReachOf } from '@/server/features/pay-groups/pay-outside';
import type { Context } from '@/server/services/context';
import { ofPeopleInReach } from '@/server/services/reach';

function hasHiddenPayslip(context: Context, which: SQL | undefined) {
  const { db } = context;
  const reach = payReachOf(context);
  if (reach === 'everyone') return undefined;
  return exists(
    db
      .select({ id: payslips.id })
      .from(payslips)
      .where(and(which, isPostedOutside(db, reach))),
  );
}

function isEarningPaidOutside(context: Context) {
  const paidItLast = and(eq(payslips.employeeId, earnings.employeeId), eq(payslips.periodEnd, earnings.paidThrough));
  const wasLastPaidOutside = hasHiddenPayslip(context, paidItLast);
  return wasLastPaidOutside && and(not(isUnpaidEarning!), wasLastPaidOutside);
}

/** An item goes by where its person is now. Once another pay group has paid the last of it, it is that group's pay. */
export const ITEM_REACH = {
  earnings: {
    reach: (context: Context) => ofPeopleInReach(context, earnings.employeeId),
    hidden: isEarningPaidOutside,
  },
  adjustments: {
    reach: (context: Context) => ofPeopleInReach(context, adjustments.employeeId),
    hidden: (context: Context) => hasHiddenPayslip(context, eq(payslips.id, adjustments.payslipId)),
  },
  deductions: {
    reach: (context: Context) => ofPeopleInReach(context, deductions.employeeId),
  },
};
