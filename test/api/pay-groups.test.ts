import { expect, test } from 'vitest';
import { payGroupApi } from '@/shared/api/pay-groups';
import { payrollApi } from '@/shared/api/payroll';
import { refusalOf, serverForTests } from '@/test/support/api';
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
