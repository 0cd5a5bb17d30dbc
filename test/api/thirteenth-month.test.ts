import { expect, test } from 'vitest';
import { openingBalanceApi } from '@/shared/api/opening-balances';
import { payrollApi } from '@/shared/api/payroll';
import { payslipApi } from '@/shared/api/payslips';
import { refusalOf, serverForTests } from '@/test/support/api';
import { sentMessages } from '@/test/support/messages';
import { setUpPayroll } from '@/test/support/payroll';

const server = serverForTests();

test('a run counts past days as they stand, corrections included, and the rest at full attendance', async () => {
  const { hire, run, runSpecial } = await setUpPayroll(server, { firstPeriodStart: '2026-11-16' }, '2026-12-14 10:00');
  const ana = await hire({ rate: 1200_00 });
  await ana.work('2026-11-16', '2026-11-26');
  await run('2026-11-16');
  await ana.work('2026-11-27');
  // Ten days worked, ten absences from 30 November, and fourteen days to come.
  expect(await runSpecial('thirteenth_month', '2026-12-14')).toMatchObject([{ gross: 24 * 100_00 }]);
});

test('a run in January pays what is left of the year before, and leaves the new year’s alone', async () => {
  const { hr, hire, run, runSpecial } = await setUpPayroll(server, { firstPeriodStart: '2026-12-16' });
  const ana = await hire({ rate: 1200_00, punchExempt: true });
  await hire({ rate: 1200_00, punchExempt: true });
  for (const date of ['2026-12-16', '2027-01-01']) await run(date);
  await ana.add(openingBalanceApi.set, { year: 2026, basic: 240_000_00 });

  const late = await runSpecial('thirteenth_month', '2027-01-08');
  expect(late).toMatchObject([{ employeeId: ana.id, gross: 20_000_00 }]);
  expect((await hr(payrollApi.period, { id: late[0].payPeriodId })).year).toBe(2026);
  expect((await hr(payslipApi.get, { id: late[0].id })).year).toBe(2026);
  expect((await sentMessages(server)).at(-1).body).toBe('13th month of 2026, 8 Jan 2027');
  expect((await run('2027-01-16'))[0].carry.thirteenthMonth).toEqual({ year: 2027, basic: 21 * 1200_00, paid: 0 });
  expect((await refusalOf(runSpecial('thirteenth_month', '2027-01-08', { year: 2025 }))).fields).toHaveProperty('year');
});
