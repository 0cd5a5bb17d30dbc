import { and, between, desc, eq, type SQL } from 'drizzle-orm';
import { insertAll, isAmong, total } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { labourCosts, runCosts } from '@/server/db/schema/labour-costs';
import { offices } from '@/server/db/schema/offices';
import { isRegularPeriod, type PayPeriod, payPeriods } from '@/server/db/schema/pay-groups';
import { type OfficeId, weightsOf } from '@/server/rules/labour-cost/by-office';
import type { Cutoff } from '@/server/rules/pay/types';
import { type CostFigure, costFigures, type NamedOfficeCost, NO_OFFICE } from '@/shared/api/labour-costs';
import { wholeYear } from '@/shared/calendar';
import { byId, codesOf, groupBy, idsOf } from '@/shared/collections';

export const byFigure = <Value>(valueOf: (figure: CostFigure) => Value) =>
  Object.fromEntries(codesOf(costFigures.shape).map((figure) => [figure, valueOf(figure)])) as Record<
    CostFigure,
    Value
  >;

export const SUMMED_COSTS = byFigure((figure) => total(labourCosts[figure]));

/** Largest first. */
const sumByOffice = (db: Db, which: SQL | undefined) =>
  db
    .select({ officeId: labourCosts.officeId, ...SUMMED_COSTS })
    .from(labourCosts)
    .where(which)
    .groupBy(labourCosts.officeId)
    .orderBy(desc(SUMMED_COSTS.cost), labourCosts.officeId);

/** Sums a run as it is posted, with each office's client of the day, so that reports need not read its payslips. */
export async function storeRunCosts(db: Db, payPeriodId: string) {
  const sums = await sumByOffice(db, eq(labourCosts.payPeriodId, payPeriodId));
  const known = byId(await db.select().from(offices));
  await insertAll(
    db,
    runCosts,
    sums.map((sum, position) => ({
      ...sum,
      payPeriodId,
      position,
      client: known.get(sum.officeId ?? '')?.client ?? null,
    })),
  );
}

/** Gives the name and client of each of a run's offices. It is undefined in a company with one, which has no cost centres. */
async function loadCostCentres(db: Db, payPeriodId: string) {
  const known = byId(await db.select().from(offices));
  if (known.size < 2) return undefined;
  const posted = await db.select().from(runCosts).where(eq(runCosts.payPeriodId, payPeriodId));
  const asPosted = new Map(posted.map((row) => [row.officeId, row]));
  return (officeId: OfficeId) => {
    const office = known.get(officeId ?? '');
    return { officeName: office?.name ?? NO_OFFICE, client: (asPosted.get(officeId) ?? office)?.client ?? null };
  };
}

/** A run's cost at each office, or that of one payslip in it. */
export async function loadOfficeCosts(
  db: Db,
  payPeriodId: string,
  payslip?: { employeeId: string; employmentId: string },
): Promise<NamedOfficeCost[]> {
  const centreOf = await loadCostCentres(db, payPeriodId);
  if (!centreOf) return [];
  const ofPayslip =
    payslip && and(eq(labourCosts.employeeId, payslip.employeeId), eq(labourCosts.employmentId, payslip.employmentId));
  const sums = await sumByOffice(db, and(eq(labourCosts.payPeriodId, payPeriodId), ofPayslip));
  return sums.map((sum) => ({ ...sum, ...centreOf(sum.officeId) }));
}

/** Gives a look-up of each payslip's costs in a run, where the company has cost centres. */
export async function loadPayslipCosts(db: Db, run: Pick<PayPeriod, 'id'>) {
  const centreOf = await loadCostCentres(db, run.id);
  if (!centreOf) return undefined;
  const { employmentId, officeId, cost, part } = labourCosts;
  const rows = await db
    .select({ employmentId, officeId, cost, part })
    .from(labourCosts)
    .where(eq(labourCosts.payPeriodId, run.id))
    .orderBy(labourCosts.employeeId, employmentId, labourCosts.position);
  const byEmployment = groupBy(rows, (row) => row.employmentId);
  return (payslip: { employmentId: string }) =>
    (byEmployment.get(payslip.employmentId) ?? []).map((row) => ({ ...row, ...centreOf(row.officeId) }));
}

/**
 * A special run pays no days. So a 13th month follows the cost of its year, and an off-cycle run that of the last cutoff.
 * Gives a look-up of that by employment.
 */
export async function loadEarlierCosts(db: Db, employeeIds: string[], cutoff: Cutoff) {
  if (cutoff.kind === 'regular') return undefined;
  const { start, end } =
    cutoff.kind === 'thirteenth_month'
      ? wholeYear(cutoff.thirteenthMonthYear)
      : { start: cutoff.postedThrough, end: cutoff.postedThrough };
  const runs = await db
    .select({ id: payPeriods.id })
    .from(payPeriods)
    .where(and(isRegularPeriod, eq(payPeriods.status, 'posted'), between(payPeriods.end, start, end)));
  const { payPeriodId, employeeId, employmentId, officeId } = labourCosts;
  const sums = await db
    .select({ employmentId, officeId, cost: SUMMED_COSTS.cost })
    .from(labourCosts)
    .where(and(isAmong(payPeriodId, idsOf(runs)), isAmong(employeeId, employeeIds)))
    .groupBy(employmentId, officeId)
    .orderBy(officeId);
  const byEmployment = groupBy(sums, (sum) => sum.employmentId);
  return (id: string) => weightsOf(byEmployment.get(id) ?? [], ({ cost }) => cost);
}
