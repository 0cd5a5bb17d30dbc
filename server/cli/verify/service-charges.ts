import { and, eq, gte, like } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { serviceCharges, serviceChargeShares } from '@/server/db/schema/service-charges';
import { paidOf } from '@/server/rules/pay/service-charge';
import type { PayslipLine } from '@/shared/api/payslips';
import type { CalendarDate } from '@/shared/calendar';
import { formatRange } from '@/shared/format';
import { type Centavos, sumOf, totalOf } from '@/shared/money';
import { type Fault, faultsOf } from './checked';

/** What the pay could not cover goes on as an overpayment, and counts as taken back. */
const settledBy = ({ amount, workings }: PayslipLine) =>
  Number(workings.find(([key]) => key === 'overpayment_deferred')?.[1] ?? amount);

async function loadPaidByPool(db: Db, since: CalendarDate) {
  const paid = new Map<string | undefined, Centavos>();
  const runs = await db
    .select({ id: payPeriods.id })
    .from(payPeriods)
    .where(and(eq(payPeriods.status, 'posted'), gte(payPeriods.end, since)));
  for (const run of runs) {
    const found = await db
      .select({ lines: payslipDetails.lines })
      .from(payslips)
      .innerJoin(payslipDetails, eq(payslipDetails.payslipId, payslips.id))
      .where(and(eq(payslips.payPeriodId, run.id), like(payslipDetails.lines, '%"service_charge"%')));
    for (const line of found.flatMap(({ lines }) => lines).filter(({ code }) => code === 'service_charge'))
      paid.set(line.sourceId, (paid.get(line.sourceId) ?? 0) + settledBy(line));
  }
  return paid;
}

/** Each pool's shares add up to it, and what counts as paid of them is on posted payslips. */
export async function checkServiceCharges(db: Db) {
  const pools = await db.select().from(serviceCharges).orderBy(serviceCharges.start);
  if (!pools[0]) return [];
  const paid = await loadPaidByPool(db, pools[0].start);
  const faults: Fault[] = [];
  for (const pool of pools) {
    const shares = await db.select().from(serviceChargeShares).where(eq(serviceChargeShares.poolId, pool.id));
    faults.push(
      ...faultsOf(undefined, `The service charge of ${formatRange(pool)}`, {
        'has shares that don’t add up to it':
          totalOf(shares) === (shares.some(({ worked }) => worked) ? pool.amount : 0),
        'counts more or less as paid than its payslips paid': sumOf(shares, paidOf) === (paid.get(pool.id) ?? 0),
      }),
    );
  }
  return faults;
}
