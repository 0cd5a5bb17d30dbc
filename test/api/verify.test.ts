import { getTableName, sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { verifyBooks } from '@/server/cli/verify';
import { JSON_COLUMNS } from '@/server/cli/verify/formats';
import { rowsOf } from '@/server/db/bulk';
import { openSandbox } from '@/test/every-route/sandbox';

let sandbox;
beforeAll(async () => void (sandbox = await openSandbox()));
afterEach(async () => void (await sandbox.undo()));
afterAll(() => sandbox.close());

test('a company with posted, draft and final pay is consistent', async () => {
  expect(await verifyBooks(sandbox.context)).toBe('11 payslips, 3 loan ledgers and 12 leave ledgers are consistent.');
});

test('it knows the format of every JSON column', async () => {
  const columns = await rowsOf(
    sandbox.context.db,
    sql`select concat(table_name, '.', replace(column_name, '_', '')) as name from information_schema.columns
        where table_schema = database() and data_type in ('mediumtext', 'mediumblob')`,
  );
  const known = JSON_COLUMNS.map(([column]) => `${getTableName(column.table)}.${column.name.toLowerCase()}`);
  expect(columns.map(({ name }) => name).filter((name) => !known.includes(name))).toEqual([]);
});

test.each([
  ['update payslips set net = net + 1', 'Employee E1: The payslip to 15 Jun 2026 has a net pay that doesn’t follow'],
  ['update payslips set net = net + 1, gross = gross + 1', 'has totals that are not the sums of its lines'],
  ['update payslips set net = 0, gross = 0', 'The payroll for 1–15 Jun 2026 no longer adds up to what was posted'],
  ['delete from payslip_details', 'has lost its lines'],
  [`update payslip_details set carry = replace(carry, '"settled"', '"closed"')`, 'running totals at $.month.settled'],
  [`update leave_types set terms = '{"$format":99,"value":[]}'`, 'stored a leave type’s terms in format 99'],
  ["update pay_groups set cutoff_rules = '{'", 'of pay_groups: It can’t be read'],
  ['delete from loan_payments', 'disagrees with the loan ledgers'],
  ['update loan_payments set payslip_id = id', 'has a payment from a payslip that is gone'],
  [
    'update deductions set balance = balance - 1',
    '“Salary loan” has a balance that is not its principal less its payments',
  ],
  ["update deductions set status = 'paid'", 'has a status that doesn’t fit its balance'],
  ["delete from leave_entries where kind = 'conversion'", 'disagrees with the payslips about converted days'],
  ["update requests set date_to = '2026-06-30' where date_from = '2026-06-03'", 'has more days used than granted'],
  [
    "update requests a, requests b set a.leave_type_id = b.leave_type_id, a.date_from = b.date_from, a.date_to = b.date_to, a.status = b.status where a.type = 'ot' and b.reason = 'Rest'",
    'is charged twice for one date',
  ],
])('it finds `%s`', async (damage, finding) => {
  await sandbox.context.db.execute(sql.raw(damage));
  await expect(verifyBooks(sandbox.context)).rejects.toThrow(finding);
});
