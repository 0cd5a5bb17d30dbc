import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { verifyBooks } from '@/server/cli/verify';
import { termApi } from '@/shared/api/employments';
import { payGroupApi } from '@/shared/api/pay-groups';
import { payoutApi } from '@/shared/api/payouts';
import { reportApi } from '@/shared/api/reports';
import { serverForTests } from '@/test/support/api';
import { SALARIED, setUpPayroll } from '@/test/support/payroll';

const server = serverForTests();

async function plant(...statements) {
  await verifyBooks(server.context);
  for (const statement of statements) await server.context.db.execute(sql.raw(statement));
}

test('verify finds days that two pay groups paid', async () => {
  const { hr, hire, run, payGroup } = await setUpPayroll(server);
  const other = await hr(payGroupApi.create, { ...payGroup, name: 'Other' });
  const ana = await hire(SALARIED);
  await run('2026-06-01');
  await plant('delete from pay_positions', 'update payslips set serial = 0');
  await hr(termApi.set, { id: ana.id, term: 'payGroupId', from: '2026-06-01', value: other.id });
  await run('2026-06-01', other.id);
  await expect(verifyBooks(server.context)).rejects.toThrow('Days from 1 Jun 2026 are paid twice.');
});

test('verify finds a day that two paid spans share', async () => {
  const { hire, run } = await setUpPayroll(server);
  await hire(SALARIED);
  await run('2026-06-01');
  await run('2026-06-16');
  await plant("update paid_spans set start = '2026-06-15' where start = '2026-06-16'");
  await expect(verifyBooks(server.context)).rejects.toThrow('Days from 15 Jun 2026 are paid twice.');
});

test('verify finds pay in two batches', async () => {
  const { hr, hire, run } = await setUpPayroll(server);
  await hire(SALARIED);
  const [{ id, payPeriodId }] = await run('2026-06-01');
  const makeBatch = () => hr(payoutApi.makeBatch, { id: payPeriodId, payMethod: 'cash' });
  await makeBatch();
  await hr(reportApi.markUnpaid, { id });
  await makeBatch();
  await plant('update payouts set taken_out_at = null');
  await expect(verifyBooks(server.context)).rejects.toThrow('The payslip to 15 Jun 2026 is in two batches.');
});

test('verify finds a year’s total that leaves a payslip out', async () => {
  const { hire, run } = await setUpPayroll(server);
  await hire(SALARIED);
  await run('2026-06-01');
  await run('2026-06-16');
  await plant(`update payslip_details set carry = replace(carry, '"gross":3000000', '"gross":1500000')`);
  await expect(verifyBooks(server.context)).rejects.toThrow(
    'The total for 2026 differs from its payslips in gross pay.',
  );
});
