import { and, eq, isNotNull, max, sql } from 'drizzle-orm';
import { total } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { faultsOf } from './checked';

/** The running totals on a person's latest payslip of a year are the sums of that year's payslips from the employer. */
export async function checkYears(db: Db) {
  const year = sql<number>`year(${payPeriods.payDate})`;
  const sums = db
    .select({
      employeeId: payslips.employeeId,
      year: year.as('paid_in'),
      lastSerial: max(payslips.serial).as('last_serial'),
      gross: total(payslips.gross).as('all_gross'),
      contributions: total(payslips.contributions).as('all_contributions'),
      taxable: total(payslips.taxable).as('all_taxable'),
      tax: total(payslips.tax).as('all_tax'),
    })
    .from(payslips)
    .innerJoin(payPeriods, eq(payPeriods.id, payslips.payPeriodId))
    .where(isNotNull(payslips.serial))
    .groupBy(payslips.employeeId, payslips.employerId, year)
    .as('sums');
  const { gross, contributions, taxable, tax } = sums;
  const years = await db
    .select({
      employeeId: sums.employeeId,
      year: sums.year,
      gross,
      contributions,
      taxable,
      tax,
      carry: payslipDetails.carry,
    })
    .from(sums)
    .innerJoin(payslips, and(eq(payslips.employeeId, sums.employeeId), eq(payslips.serial, sums.lastSerial)))
    .innerJoin(payslipDetails, eq(payslipDetails.payslipId, payslips.id));
  return years.flatMap(({ carry: { year: carried }, ...summed }) =>
    faultsOf(summed.employeeId, `The total for ${summed.year}`, {
      'differs from its payslips in gross pay': carried.gross === summed.gross,
      'differs from its payslips in contributions': carried.contributions === summed.contributions,
      'differs from its payslips in taxable pay': carried.taxable === summed.taxable,
      'differs from its payslips in tax': carried.tax === summed.tax,
    }),
  );
}
