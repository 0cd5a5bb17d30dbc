import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { verifyBooks } from '@/server/cli/verify';
import { openSandbox } from '@/test/every-route/sandbox';

let sandbox;
beforeAll(async () => void (sandbox = await openSandbox()));
afterEach(async () => void (await sandbox.undo()));
afterAll(() => sandbox.close());

test('a company with posted, draft and final pay is consistent', async () => {
  expect(await verifyBooks(sandbox.context)).toBe('9 payslips, 2 loan ledgers and 8 leave ledgers are consistent.');
});

test.each([
  ['update payslips set net = net + 1', 'Employee E1: The payslip to 15 Jun 2026 has a net pay that doesn’t follow'],
  ['update payslips set net = net + 1, gross = gross + 1', 'has totals that are not the sums of its lines'],
  ['update payslips set net = 0, gross = 0', 'The payroll for 1–15 Jun 2026 no longer adds up to what was posted'],
  ['delete from payslip_details', 'has lost its lines'],
  ['delete from loan_payments', 'disagrees with the loan ledgers'],
  ['update loan_payments set payslip_id = id', 'has a payment from a payslip that is gone'],
  [
    'update deductions set balance = balance - 1',
    '“Salary loan” has a balance that is not its principal less its payments',
  ],
  ["update deductions set status = 'paid'", 'has a status that doesn’t fit its balance'],
  ["delete from leave_entries where kind = 'conversion'", 'disagrees with final pay about converted days'],
  ["update requests set date_to = '2026-06-30' where date_from = '2026-06-03'", 'has more days used than granted'],
  [
    "update requests a, requests b set a.leave_type_id = b.leave_type_id, a.date_from = b.date_from, a.date_to = b.date_to, a.status = b.status where a.type = 'ot' and b.reason = 'Rest'",
    'is charged twice for one date',
  ],
])('it finds `%s`', async (damage, finding) => {
  await sandbox.context.db.execute(sql.raw(damage));
  await expect(verifyBooks(sandbox.context)).rejects.toThrow(finding);
});
