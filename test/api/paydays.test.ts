import { expect, test } from 'vitest';
import { findPeriodId, runPayroll } from '@/dev/company/steps';
import { paydayApi, payGroupApi } from '@/shared/api/pay-groups';
import { payrollApi } from '@/shared/api/payroll';
import { refusalOf, serverForTests } from '@/test/support/api';
import { manila, setUpCompany } from '@/test/support/company';
import { SALARIED, setUpPayroll } from '@/test/support/payroll';

const server = serverForTests();

test('a new pay lag moves unposted paydays, keeps special runs, and can’t overtake a posted payday', async () => {
  const { hr, hire, run, payGroup } = await setUpPayroll(
    server,
    { cutoffRules: { payLagDays: 20 } },
    '2026-06-17 09:00',
  );
  const setLag = (payLagDays) => hr(payGroupApi.update, { ...payGroup, cutoffRules: { payLagDays } });
  await hire(SALARIED);
  await run('2026-06-01');
  await hr(payrollApi.addRun, { payGroupId: payGroup.id, kind: 'off_cycle', payDate: '2026-06-18' });

  expect(Object.keys((await refusalOf(setLag(4))).fields)).toEqual(['cutoffRules.payLagDays']);
  await setLag(10);
  expect((await hr(payrollApi.periods, { sort: 'start' })).rows.map(({ payDate }) => payDate)).toEqual([
    '2026-07-05',
    '2026-07-10',
    '2026-06-18',
  ]);
});

test('a payday can be moved until its period is posted', async () => {
  const { hr, payGroup, hire } = await setUpCompany(server);
  await hire({ punchExempt: true });
  const id = await findPeriodId(hr, payGroup.id, '2026-06-01');
  expect((await refusalOf(hr(paydayApi.move, { id, payDate: '2025-06-19' }))).fields).toEqual({
    payDate: 'Choose a day in 1 Jun – 16 Jul 2026.',
  });
  await hr(paydayApi.move, { id, payDate: '2026-06-19' });
  server.clock.set(manila('2026-06-17 09:00'));
  await runPayroll(hr, payGroup.id, '2026-06-01');
  expect((await hr(payrollApi.period, { id })).payDate).toBe('2026-06-19');
  expect((await refusalOf(hr(paydayApi.move, { id, payDate: '2026-06-18' }))).code).toBe('period_posted');
});
