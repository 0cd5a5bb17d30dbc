import { beforeEach, expect, test } from 'vitest';
import { rateApi } from '@/shared/api/employees';
import { serverForTests } from '@/test/support/api';
import { SALARIED, setUpPayroll } from '@/test/support/payroll';
import { carefulCaller } from '@/test/support/previews';

const server = serverForTests();
let company;
let app;

beforeEach(async () => {
  company = await setUpPayroll(server, {}, '2026-06-20 09:00');
  app = await carefulCaller(server, company.admin.id);
});

const draftOf = async (person, date) => {
  const { gross, net } = (await company.stored(await company.draft(date))).find((row) => row.employeeId === person.id);
  return { gross, net };
};
const raise = ({ id }, from, amount = 33_000_00) => ({ id, from, kind: 'monthly', amount });

test('a raise into a posted period is asked about, and saves what was shown', async () => {
  const ana = await company.hire(SALARIED);
  await company.run('2026-06-01');
  const before = await draftOf(ana, '2026-06-16');

  const look = await app.lastLook(rateApi.set, raise(ana, '2026-06-01'));
  expect(look.questions).toMatchObject([{ key: 'posted_pay', values: [1] }]);
  expect(await draftOf(ana, '2026-06-16')).toEqual(before);

  await app.save(rateApi.set, raise(ana, '2026-06-01'), look.token);
  expect(look.effect).toMatchObject({ affected: 1, gross: 3000_00, posted: 1500_00 });
  expect(look.effect.people).toMatchObject([
    {
      posted: [{ start: '2026-06-01', end: '2026-06-15', amount: 1500_00 }],
      payslips: [{ start: '2026-06-16', before, after: await draftOf(ana, '2026-06-16') }],
    },
  ]);
});

test.each(['2026-06-16', '2026-08-01'])('an ordinary raise from %s is saved at once', async (from) => {
  const ana = await company.hire(SALARIED);
  await company.run('2026-06-01');
  await app.save(rateApi.set, raise(ana, from));
  expect(await company.hr(rateApi.list, { id: ana.id })).toHaveLength(2);
});
