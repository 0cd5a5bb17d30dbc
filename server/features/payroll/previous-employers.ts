import { and, between, eq, inArray, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import type { StoredEmployment } from '@/server/db/schema/employments';
import { isRegularPeriod, payGroups, payPeriods } from '@/server/db/schema/pay-groups';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { byEmployee } from '@/server/features/employees/terms';
import { previousEmployerOf, type YearOfPay } from '@/server/rules/pay/previous-employer';
import { wholeYear } from '@/shared/calendar';

/**
 * Takes all of some people's employments, oldest first, and their opening balances with every employer. Gives a look-up of
 * an employment's previous employer in a tax year, for payroll and the tax forms alike.
 */
export async function loadPreviousEmployers(
  db: Db,
  employments: StoredEmployment[],
  openings: YearOfPay['openings'],
  year: number,
) {
  const { start, end } = wholeYear(year);
  const employed = byEmployee(employments);
  const opened = byEmployee(openings.filter((opening) => opening.year === year));
  const movers = [...employed].flatMap(([id, own]) =>
    own.some(({ employerId }) => employerId !== own[0]!.employerId) ? id : [],
  );
  const { employeeId, employmentId, periodEnd, tax } = payslips;
  const query = db
    .select({
      employeeId,
      employmentId,
      periodEnd,
      tax,
      isCutoff: sql`${isRegularPeriod}`.mapWith(Boolean),
      frequency: payGroups.frequency,
      items: payslipDetails.items,
    })
    .from(payslips)
    .innerJoin(payslipDetails, eq(payslipDetails.payslipId, payslips.id))
    .innerJoin(payPeriods, eq(payPeriods.id, payslips.payPeriodId))
    .innerJoin(payGroups, eq(payGroups.id, payPeriods.payGroupId))
    .where(and(inArray(employeeId, movers), between(payPeriods.payDate, start, end), eq(payPeriods.status, 'posted')))
    .orderBy(payslips.serial);
  const paid = byEmployee(movers.length ? await query : []);
  return (employment: StoredEmployment) =>
    previousEmployerOf(employment, {
      year,
      employments: employed.get(employment.employeeId)!,
      openings: opened.get(employment.employeeId) ?? [],
      payslips: paid.get(employment.employeeId) ?? [],
    });
}
