import { createHash } from 'node:crypto';
import { asEncoded, encode, insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { labourCosts } from '@/server/db/schema/labour-costs';
import type { PayPeriod } from '@/server/db/schema/pay-groups';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import type { AttendanceDay } from '@/server/rules/attendance/types';
import { termOn } from '@/server/rules/employee-terms';
import type { OfficeCost } from '@/server/rules/labour-cost/office-costs';
import { employerCostsOf } from '@/server/rules/pay/contributions';
import { closingDayOf } from '@/server/rules/pay/time-pay';
import type { ComputedPayslip, TimePayFacts } from '@/server/rules/pay/types';
import { type Problem } from '@/shared/api/payroll';
import type { Approval } from '@/shared/api/payslips';
import { batchesOf } from '@/shared/collections';
import { totalOf } from '@/shared/money';

const fingerprint = (parts: (string | Uint8Array)[]) =>
  parts.reduce((hash, part) => hash.update(part), createHash('sha1')).digest('base64');

/** The first half of a digest stands for the amounts, and the second for the records and workings behind them. */
export const amountsPartOf = (digest: string) => digest.split(' ')[0]!;

interface Evidence {
  days: AttendanceDay[];
  /** The days of posted periods behind its adjustments. */
  adjustedDays: AttendanceDay[];
  approvals: Approval[];
}

export function toStored(time: TimePayFacts, payslip: ComputedPayslip, evidence: Evidence, costs: OfficeCost[]) {
  const { id: employmentId, employeeId, employerId } = time.employment;
  const department = termOn(time.employment.terms, 'department', closingDayOf(time));
  const { kind, totals, lines, items, employer, carry, yearToDate, loans, terms } = payslip;
  const details = encode(payslipDetails, {
    lines,
    items,
    employer,
    carry,
    yearToDate,
    loans,
    terms,
    approvals: evidence.approvals,
    days: evidence.days.map(({ record }) => record),
    adjustedDays: evidence.adjustedDays.map(({ record }) => record),
  });
  const amounts = JSON.stringify([kind, totals, employer, lines.map(({ code, amount }) => [code, amount])]);
  return {
    summary: {
      employeeId,
      employmentId,
      employerId,
      kind,
      department,
      month: carry.month.month,
      ...totals,
      employerCost: totals.gross + totalOf(employerCostsOf(employer)),
      held: kind === 'final' && totals.net > 0,
      digest: `${fingerprint([amounts])} ${fingerprint([JSON.stringify([department, costs]), ...Object.values(details)])}`,
    },
    details,
    costs,
  };
}

export type StoredPayslip = ReturnType<typeof toStored> & { id: string; problems: Problem[] };

/** Packing more than these at once would keep punches waiting. */
const DETAILS_PER_WRITE = 50;

export async function storePayslips(db: Db, period: PayPeriod, stored: StoredPayslip[]) {
  await insertAll(
    db,
    payslips,
    stored.map(({ id, summary, problems }) => ({
      id,
      payPeriodId: period.id,
      periodEnd: period.end,
      payDate: period.payDate,
      problemKinds: problems.map(({ kind }) => kind),
      ...summary,
    })),
  );
  await insertAll(
    db,
    labourCosts,
    stored.flatMap(({ summary: { employeeId, employmentId }, costs }) =>
      costs.map((cost, position) => ({ payPeriodId: period.id, employeeId, employmentId, position, ...cost })),
    ),
  );
  for (const some of batchesOf(stored, DETAILS_PER_WRITE))
    await insertAll(
      db,
      payslipDetails,
      some.map(({ id, details, problems }) => ({ payslipId: id, problems, ...asEncoded(details) })),
    );
}
