import { and, count, eq, gt, inArray, isNotNull, sql } from 'drizzle-orm';
import { BATCH_ROWS } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { paidSpans } from '@/server/db/schema/pay-positions';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { payoutOfPayslip, payouts } from '@/server/db/schema/reports';
import { type DateRange, overlaps } from '@/shared/calendar';
import { batchesOf, groupBy, idsOf } from '@/shared/collections';
import { formatDate } from '@/shared/format';
import { type Fault, faultsOf } from './checked';

type Stretch = DateRange & { employeeId: string; employmentId: string };

/** For each employment that has any, its stretches that share a day with another. */
const overlapping = <Row extends Stretch>(rows: Row[]) =>
  [...groupBy(rows, ({ employmentId }) => employmentId).values()]
    .map((own) => own.filter((row) => own.some((other) => other !== row && overlaps(row, other))))
    .filter((own) => own.length > 0);

/** Days are slow to read. Only payslips whose periods overlap, as after a move between groups, can share one. */
async function daysInOverlappingPeriods(db: Db, employeeIds: string[]) {
  const { id, employeeId, employmentId, serial } = payslips;
  const posted = await db
    .select({ id, employeeId, employmentId, start: payPeriods.start, end: payPeriods.end })
    .from(payslips)
    .innerJoin(payPeriods, eq(payPeriods.id, payslips.payPeriodId))
    .where(and(inArray(employeeId, employeeIds), isNotNull(serial), eq(payPeriods.kind, 'regular')));
  const details = await db
    .select({ employeeId, employmentId, days: payslipDetails.days })
    .from(payslips)
    .innerJoin(payslipDetails, eq(payslipDetails.payslipId, id))
    .where(inArray(id, idsOf(overlapping(posted).flat())));
  return details.flatMap(({ days, ...owner }) => days.map(({ date }) => ({ ...owner, start: date, end: date })));
}

/** These also hold the days that an adjustment paid late. */
async function spansPaid(db: Db, employeeIds: string[]) {
  const rows = await db.select().from(paidSpans).where(inArray(paidSpans.employeeId, employeeIds));
  return rows.map((row) => ({ ...row, end: row.span.end }));
}

function firstDayPaidTwice(stretches: Stretch[]): Fault {
  const [, second] = stretches.map(({ start }) => start).sort();
  return { employeeId: stretches[0]!.employeeId, message: `Days from ${formatDate(second!)} are paid twice.` };
}

async function batchFaults(db: Db) {
  const { id, employeeId, periodEnd, paidOutside } = payslips;
  const doubled = await db
    .select({ employeeId, periodEnd, paidOutside, batches: count() })
    .from(payslips)
    .innerJoin(payouts, payoutOfPayslip)
    .groupBy(id, employeeId, periodEnd, paidOutside)
    .having(gt(sql`count(*) + ${paidOutside}`, 1));
  return doubled.flatMap((payslip) =>
    faultsOf(payslip.employeeId, `The payslip to ${formatDate(payslip.periodEnd)}`, {
      'is in two batches': payslip.batches === 1,
      'is in a batch, and also paid outside Tapat': !payslip.paidOutside,
    }),
  );
}

/** No day is on two payslips of an employment, and no payslip is in two batches. */
export async function checkPaidOnce(db: Db) {
  const employeeIds = idsOf(await db.selectDistinct({ id: payslips.employeeId }).from(payslips));
  const faults = await batchFaults(db);
  for (const ids of batchesOf(employeeIds, BATCH_ROWS))
    for (const stretches of [await daysInOverlappingPeriods(db, ids), await spansPaid(db, ids)])
      faults.push(...overlapping<Stretch>(stretches).map(firstDayPaidTwice));
  return faults;
}
