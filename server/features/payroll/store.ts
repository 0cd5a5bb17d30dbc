import { hash } from 'node:crypto';
import { insertAll } from '@/server/db/bulk';
import { newId } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import type { PayPeriod } from '@/server/db/schema/pay-groups';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import type { Computed } from './compute';

const fingerprint = (value: unknown) => hash('sha1', JSON.stringify(value), 'base64');

/** The first half of a digest stands for the amounts, and the second for the records and workings behind them. */
export const amountsPartOf = (digest: string) => digest.split(' ')[0];

export function toStored(
  period: PayPeriod,
  { employeeId, totals, lines, employer, carry, days }: Computed,
  id = newId(),
) {
  const details = { lines, employer, carry, days: days.map(({ record }) => record) };
  const digest = `${fingerprint([totals, employer, lines.map(({ code, amount }) => [code, amount])])} ${fingerprint(details)}`;
  return {
    payslip: { ...totals, id, employeeId, digest, payPeriodId: period.id, periodEnd: period.end },
    details: { ...details, payslipId: id },
  };
}

export type StoredPayslip = ReturnType<typeof toStored>;

export async function storePayslips(db: Db, stored: StoredPayslip[]) {
  await insertAll(
    db,
    payslips,
    stored.map(({ payslip }) => payslip),
  );
  await insertAll(
    db,
    payslipDetails,
    stored.map(({ details }) => details),
  );
}
