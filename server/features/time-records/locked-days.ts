import { and, eq, gte, inArray, lte } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { paidSpans } from '@/server/db/schema/pay-positions';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { byEmployee } from '@/server/features/employees/terms';
import type { DayRecord } from '@/server/rules/attendance/types';
import { type CalendarDate, type DateRange, isWithin } from '@/shared/calendar';

/** The one answer to "is this day locked?": it is if a posted payslip holds its record. */
export async function loadLockedDaysOfMany(db: Db, employeeIds: string[], range: DateRange) {
  const posted = await db
    .select({ employeeId: payslips.employeeId, serial: payslips.serial, days: payslipDetails.days })
    .from(payslips)
    .innerJoin(payPeriods, eq(payPeriods.id, payslips.payPeriodId))
    .innerJoin(payslipDetails, eq(payslipDetails.payslipId, payslips.id))
    .where(
      and(
        inArray(payslips.employeeId, employeeIds),
        gte(payslips.periodEnd, range.start),
        lte(payPeriods.start, range.end),
        eq(payPeriods.status, 'posted'),
      ),
    )
    .then((rows) => byEmployee(rows.sort((a, b) => a.serial! - b.serial!)));
  return (employeeId: string): Map<CalendarDate, DayRecord> =>
    new Map(
      posted
        .get(employeeId)
        ?.flatMap(({ days }) => days)
        .map((day) => [day.date, day]),
    );
}

export const loadLockedDays = async (db: Db, employeeId: string, range: DateRange) =>
  (await loadLockedDaysOfMany(db, [employeeId], range))(employeeId);

/** Whether an upgrade found that today's rules would pay the date's period differently. */
export async function isPostedByEarlierRules(db: Db, employeeId: string, date: CalendarDate) {
  const paid = await db.select({ span: paidSpans.span }).from(paidSpans).where(eq(paidSpans.employeeId, employeeId));
  return paid.some(({ span }) => isWithin(date, span) && span.ruleDifference !== undefined);
}
