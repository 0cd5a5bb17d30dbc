import { expect, test } from 'vitest';
import { earningApi } from '@/shared/api/earnings';
import { serverForTests } from '@/test/support/api';
import { setUpEmployments } from '@/test/support/employments';
import { SALARIED } from '@/test/support/payroll';

const server = serverForTests();

test('tax that final pay refunded doesn’t all come off a rehire’s first payslip', async () => {
  const { hire, draft, post } = await setUpEmployments(server);
  const ana = await hire({ ...SALARIED, rate: 60_000_00, hiredOn: '2026-06-01' });
  const commission = { kind: 'other_comp', name: 'Commission', amount: 150_000_00, recurring: false };
  await ana.add(earningApi.create, { ...commission, startDate: '2026-06-01' });
  await ana.separate('2026-06-30');
  await ana.rehire('2026-07-01');
  const payslips = [];
  for (const date of ['2026-06-01', '2026-06-16', '2026-07-01']) payslips.push(...(await post(await draft(date))));

  const [first, final, back] = payslips;
  expect(first.tax + final.tax).toBe(0);
  expect(-final.tax).toBeGreaterThan(back.gross);
  // An average of ₱78,275 owes ₱46,518.60 so far. June's ₱45,506.60 of that is shared by the 12 paydays left.
  expect([back.taxable, back.tax]).toEqual([28_275_00, 1012_00 + 3792_22]);
});
