import { expect, test } from 'vitest';
import { computeDraft, findPeriodId, runPayroll } from '@/dev/company/steps';
import { payrollApi } from '@/shared/api/payroll';
import { payslipApi } from '@/shared/api/payslips';
import { timeRecordApi } from '@/shared/api/time-records';
import { refusalOf, serverForTests } from '@/test/support/api';
import { manila, setUpCompany } from '@/test/support/company';
import { SALARIED, setUpPayroll } from '@/test/support/payroll';

const server = serverForTests();

async function draftOfOneDay(now) {
  server.clock.set(manila(now));
  const company = await setUpCompany(server);
  const ana = await company.hire();
  await ana.enter('2026-06-01 08:00 in', '2026-06-01 17:00 out');
  const id = await findPeriodId(company.hr, company.payGroup.id, '2026-06-01');
  await computeDraft(company.hr, id);
  return { ...company, ana, id, post: () => company.hr(payrollApi.post, { id }) };
}

test('a period posts only after its last shift ends, and a draft is hidden until then', async () => {
  const { ana, post } = await draftOfOneDay('2026-06-15 16:50');
  expect(await refusalOf(post())).toMatchObject({ status: 409, code: 'period_not_over' });
  expect((await ana.call(payslipApi.mine, {})).total).toBe(0);
  server.clock.set(manila('2026-06-15 17:00'));
  await post();
  expect((await ana.call(payslipApi.mine, {})).rows).toMatchObject([{ gross: 800_00, net: 441_50 }]);
});

test('a flexible shift ends where its first in puts it, and at its latest until there is one', async () => {
  server.clock.set(manila('2026-06-15 17:30'));
  const { hr, hire, payGroup } = await setUpCompany(server, { shift: { latestStart: '10:00' } });
  const ana = await hire();
  const run = () => runPayroll(hr, payGroup.id, '2026-06-01');
  expect((await refusalOf(run())).message).toMatch(/runs until .*7:00\sPM/);
  await ana.enter('2026-06-15 09:00 in');
  expect((await refusalOf(run())).message).toMatch(/runs until .*6:00\sPM/);
  server.clock.set(manila('2026-06-15 18:00'));
  await ana.enter('2026-06-15 18:00 out');
  await run();
  expect((await ana.call(payslipApi.mine, {})).rows).toMatchObject([{ gross: 800_00 }]);
});

test('periods post in order, and once', async () => {
  const { hr, payGroup, post } = await draftOfOneDay('2026-07-02 09:00');
  expect(await refusalOf(runPayroll(hr, payGroup.id, '2026-06-16'))).toMatchObject({ code: 'out_of_order' });
  const results = await Promise.allSettled([post(), post()]);
  expect(results.map((result) => result.reason?.code).sort()).toEqual(['already_posted', undefined]);
});

test('a change since the draft stops the posting, and says whose pay moved', async () => {
  const { ana, post } = await draftOfOneDay('2026-06-17 09:00');
  await ana.enter('2026-06-02 08:00 in', '2026-06-02 17:00 out');
  expect(await refusalOf(post())).toMatchObject({
    status: 409,
    code: 'draft_changed',
    details: [{ employeeName: ana.name, draftNet: 441_50, net: 1225_50 }],
  });
});

test('posting locks the days', async () => {
  const { ana, post } = await draftOfOneDay('2026-06-17 09:00');
  await post();
  await ana.enter('2026-06-01 19:00 out');
  expect(await ana.call(timeRecordApi.myDay, { date: '2026-06-01' })).toMatchObject({
    locked: true,
    otMin: 0,
    regularMin: 480,
  });
});

test('payslips page by payday, latest first, and then by surname', async () => {
  const { hr, hire, run } = await setUpPayroll(server);
  for (const lastName of ['Uy', 'Abad']) await hire({ ...SALARIED, firstName: 'Ana', lastName });
  for (const date of ['2026-06-01', '2026-06-16', '2026-07-01']) await run(date);
  expect(await hr(payslipApi.list, { offset: 1, limit: 2 })).toMatchObject({
    total: 6,
    rows: [
      { end: '2026-07-15', employeeName: 'Ana Uy' },
      { end: '2026-06-30', employeeName: 'Ana Abad' },
    ],
  });
});
