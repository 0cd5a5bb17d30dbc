import { createHash } from 'node:crypto';
import { encoded, insertAll } from '@/server/db/bulk';
import { newId } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import type { PayPeriod } from '@/server/db/schema/pay-groups';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { employerCostsOf } from '@/server/rules/pay/contributions';
import { type Problem, PROBLEM_KINDS, type ProblemKind } from '@/shared/api/payroll';
import { batchesOf, codesOf } from '@/shared/collections';
import { totalOf } from '@/shared/money';
import type { Computed } from './compute';

const fingerprint = (parts: (string | Buffer)[]) =>
  parts.reduce((hash, part) => hash.update(part), createHash('sha1')).digest('base64');

/** The first half of a digest stands for the amounts, and the second for the records and workings behind them. */
export const amountsPartOf = (digest: string) => digest.split(' ')[0];

const KINDS_IN_ORDER = codesOf(PROBLEM_KINDS);
export const bitOf = (kind: ProblemKind) => 1 << KINDS_IN_ORDER.indexOf(kind);

export function toStored(period: PayPeriod, computed: Computed, id = newId(), problems: Problem[] = []) {
  const { kind, totals, lines, items, employer, carry, yearToDate, loans, terms } = computed.payslip;
  const { id: employeeId, department } = computed.facts.employee;
  const details = encoded(payslipDetails, {
    lines,
    items,
    employer,
    carry,
    yearToDate,
    loans,
    terms,
    approvals: computed.approvals,
    days: computed.days.map(({ record }) => record),
    adjustedDays: computed.adjustedDays.map(({ record }) => record),
  });
  const amounts = JSON.stringify([kind, totals, employer, lines.map(({ code, amount }) => [code, amount])]);
  const behindAmounts = [JSON.stringify(department), ...Object.values(details).map(({ value }) => value)];
  return {
    payslip: {
      id,
      employeeId,
      kind,
      department,
      payPeriodId: period.id,
      periodEnd: period.end,
      payDate: period.payDate,
      month: carry.month.month,
      ...totals,
      employerCost: totals.gross + totalOf(employerCostsOf(employer)),
      held: kind === 'final' && totals.net > 0,
      problemKinds: problems.reduce((bits, problem) => bits | bitOf(problem.kind), 0),
      digest: `${fingerprint([amounts])} ${fingerprint(behindAmounts)}`,
    },
    details: { payslipId: id, problems, ...details },
  };
}

export type StoredPayslip = ReturnType<typeof toStored>;

/** Packing more than these at once would keep punches waiting. */
const DETAILS_PER_WRITE = 50;

export async function storePayslips(db: Db, stored: StoredPayslip[]) {
  await insertAll(
    db,
    payslips,
    stored.map(({ payslip }) => payslip),
  );
  for (const some of batchesOf(
    stored.map(({ details }) => details),
    DETAILS_PER_WRITE,
  ))
    await insertAll(db, payslipDetails, some);
}
