import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { total } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { costOfPayslip, labourCosts, runCosts } from '@/server/db/schema/labour-costs';
import { type PayPeriod, payPeriods } from '@/server/db/schema/pay-groups';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { addsToNetPay } from '@/shared/api/payslips';
import { groupBy } from '@/shared/collections';
import { formatDate, formatRange } from '@/shared/format';
import { sumOf } from '@/shared/money';
import { type Fault, faultsOf } from './checked';

const ofPayslipIn = (run: PayPeriod, employeeId: string, fault: string): Fault => ({
  employeeId,
  message: `The payslip to ${formatDate(run.end)} ${fault}.`,
});

async function unevenPayslips(db: Db, run: PayPeriod) {
  const { id, employeeId, employerCost } = payslips;
  const uneven = await db
    .select({ employeeId, employerCost })
    .from(payslips)
    .leftJoin(labourCosts, costOfPayslip)
    .where(eq(payslips.payPeriodId, run.id))
    .groupBy(id, employeeId, employerCost)
    .having(sql`not (sum(${labourCosts.cost}) <=> ${employerCost})`);
  return uneven.map((payslip) => ofPayslipIn(run, payslip.employeeId, 'costs its offices more or less than it costs'));
}

/** The journal is made from these parts. */
async function unevenLines(db: Db, run: PayPeriod) {
  const parts = await db
    .select({ id: payslips.id, employeeId: payslips.employeeId, lines: payslipDetails.lines, part: labourCosts.part })
    .from(labourCosts)
    .innerJoin(payslips, costOfPayslip)
    .innerJoin(payslipDetails, eq(payslipDetails.payslipId, payslips.id))
    .where(and(eq(labourCosts.payPeriodId, run.id), isNotNull(labourCosts.part)));
  return [...groupBy(parts, ({ id }) => id).values()].flatMap((own) => {
    const { employeeId, lines } = own[0]!;
    const addUp = lines.every(
      ({ code, amount }, index) => !addsToNetPay(code) || amount === sumOf(own, ({ part }) => part!.lines[index] ?? 0),
    );
    return addUp ? [] : ofPayslipIn(run, employeeId, 'has a line that its offices’ parts don’t add up to');
  });
}

async function unevenSums(db: Db, run: PayPeriod) {
  const stored = await db.select().from(runCosts).where(eq(runCosts.payPeriodId, run.id));
  const summed = await db
    .select({ officeId: labourCosts.officeId, cost: total(labourCosts.cost) })
    .from(labourCosts)
    .where(eq(labourCosts.payPeriodId, run.id))
    .groupBy(labourCosts.officeId);
  return faultsOf(undefined, `The payroll for ${formatRange(run)}`, {
    'costs its offices more or less than was posted': sumOf(stored, ({ cost }) => cost) === run.costs?.employerCost,
    'has an office whose cost differs from its payslips’': summed.every(({ officeId, cost }) =>
      stored.some((sum) => sum.officeId === officeId && sum.cost === cost),
    ),
  });
}

/** Offices' costs add up to each payslip and each posted run, to the centavo. */
export async function checkLabourCosts(db: Db) {
  const faults: Fault[] = [];
  for (const run of await db.select().from(payPeriods)) {
    faults.push(...(await unevenPayslips(db, run)), ...(await unevenLines(db, run)));
    if (run.status === 'posted') faults.push(...(await unevenSums(db, run)));
  }
  return faults;
}
