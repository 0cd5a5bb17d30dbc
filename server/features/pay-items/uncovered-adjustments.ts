import { and, eq, inArray, isNotNull, lt } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { adjustments } from '@/server/db/schema/pay-items';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { storedField } from '@/server/db/stored/format';
import { uncoveredParts } from '@/server/rules/pay/pay-states';
import { groupBy } from '@/shared/collections';
import { employeeIdsOf } from './employee-ids';

/** The posted negative adjustments that pay has not wholly covered yet, each with how much is `uncovered`. */
export async function loadUncoveredAdjustments(db: Db, people?: string[]) {
  const found = await db
    .select({ row: adjustments })
    .from(adjustments)
    .innerJoin(payslipDetails, eq(payslipDetails.payslipId, adjustments.payslipId))
    .where(
      and(
        people && inArray(adjustments.employeeId, people),
        lt(adjustments.amount, 0),
        isNotNull(storedField(payslipDetails.carry, 'owed')),
      ),
    );
  const rows = found.map(({ row }) => row);
  if (!rows.length) return [];

  const { id, employeeId, employerId, serial } = payslips;
  const posted = await db
    .select({ id, employeeId, employerId, lines: payslipDetails.lines, carry: payslipDetails.carry })
    .from(payslips, { forceIndex: 'payslips_in_series' })
    .innerJoin(payslipDetails, eq(payslipDetails.payslipId, id))
    .where(and(inArray(employeeId, employeeIdsOf(rows)), isNotNull(serial)))
    .orderBy(employeeId, serial);
  const series = groupBy(posted, (payslip) => payslip.employeeId + payslip.employerId);
  const parts = new Map([...series.values()].flatMap((payslipsInOrder) => uncoveredParts(rows, payslipsInOrder)));
  return rows.map((row) => ({ ...row, uncovered: parts.get(row.id) ?? 0 })).filter(({ uncovered }) => uncovered);
}
