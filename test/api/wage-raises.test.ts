import { expect, test } from 'vitest';
import { rateApi } from '@/shared/api/employees';
import { addLawTableApi } from '@/shared/api/law';
import { officeApi } from '@/shared/api/offices';
import { shiftApi } from '@/shared/api/shifts';
import { wageRaiseApi } from '@/shared/api/wage-raises';
import { refusalOf, serverForTests } from '@/test/support/api';
import { COLA, setUpItems } from '@/test/support/pay-items';
import { amountsOf } from '@/test/support/payroll';

const server = serverForTests();

async function setUp(now = '2026-11-02 09:00') {
  const company = await setUpItems(server, { firstPeriodStart: '2026-10-01' }, now);
  const { hr, office } = company;
  return {
    ...company,
    hire: (fields) => company.hire({ punchExempt: true, ...fields }),
    changeOffice: async (fields) => hr(officeApi.update, { ...(await hr(officeApi.get, office)), ...fields }),
    raisesOf: async ({ id }) =>
      (await hr(wageRaiseApi.list, {})).rows
        .find((row) => row.id === id)
        ?.raises.map(({ from, amount }) => [from, amount]),
  };
}

test.each([
  [null, [true, false, true, false]],
  ['highest', [true, true, true, false]],
  ['lowest', [true, false, false, false]],
])('an office’s tier, %s, decides who earns the minimum wage', async (wageTier, earners) => {
  const { hire, changeOffice, run } = await setUp();
  await changeOffice({ wageTier });
  for (const rate of [718_00, 730_00, 755_00, 756_00]) await hire({ rate });
  expect((await run('2026-10-01')).map(({ terms }) => terms.minimumWageEarner)).toEqual(earners);
});

test('a wage order’s COLA counts toward the minimum until it ends, and the company’s own does not', async () => {
  const { hire, give, changeOffice, raisesOf, run } = await setUp();
  const people = [await hire({ rate: 745_00 }), await hire({ rate: 740_00 }), await hire({ rate: 745_00 })];
  const ordered = await give({ ...COLA, startDate: '2026-09-26' }, { employeeIds: [people[0].id, people[1].id] });
  await give({ ...COLA, exemptAtMinimumWage: false }, { employeeIds: [people[2].id] });
  const payslips = await run('2026-10-01');
  expect(payslips.map(({ problemKinds }) => problemKinds.includes('below_minimum'))).toEqual([false, true, true]);
  expect(payslips[0]).toMatchObject({ taxable: 0, terms: { minimumWageEarner: true } });

  await changeOffice({ wageTier: 'highest' });
  expect(await Promise.all(people.map(raisesOf))).toEqual([
    undefined,
    [['2026-09-26', 745_00]],
    [['2026-09-26', 755_00]],
  ]);
  await ordered.change({ endDate: '2026-11-30' });
  expect(await raisesOf(people[0])).toEqual([['2026-12-01', 755_00]]);
});

test('each kind of rate is raised to the minimum from the order’s date, with arrears, and stays free of tax', async () => {
  const { hr, hire, changeOffice, raisesOf, run } = await setUp();
  const mornings = await hr(shiftApi.create, { name: 'Mornings', start: '08:00', end: '12:00', breakMin: 0 });
  const under = [
    await hire({ rate: 695_00 }),
    await hire({ rateKind: 'hourly', rate: 86_88 }),
    await hire({ rate: 347_50, shiftId: mornings.id }),
    await hire({ rateKind: 'monthly', rate: 18_000_00, daysPerYear: 313 }),
  ];
  const above = await hire({ rate: 400_00, shiftId: mornings.id });
  expect(await raisesOf(under[0])).toBeUndefined();
  await changeOffice({ wageTier: 'highest' });
  await run('2026-10-01');

  expect(await Promise.all(under.map(raisesOf))).toEqual(
    [755_00, 94_38, 377_50, 19_692_92].map((amount) => [['2026-09-26', amount]]),
  );
  expect(await hr(wageRaiseApi.give, { count: 4 })).toEqual({ done: 4, undoId: expect.any(String) });
  expect(await refusalOf(hr(wageRaiseApi.give, { count: 4 }))).toMatchObject({ code: 'list_changed' });
  expect(await above.events('rate')).toHaveLength(1);

  const payslips = await run('2026-10-16');
  expect(amountsOf(payslips[0], 'adjustment')).toEqual([11 * 60_00]);
  expect(payslips.map(({ taxable }) => taxable > 0)).toEqual([false, false, false, false, true]);
});

test('a raise lifts a later rate that is also under the minimum, cuts none, and spares whoever is left out', async () => {
  const { hr, hire, changeOffice, raisesOf } = await setUp();
  await changeOffice({ wageTier: 'lowest' });
  const stepped = await hire({ rate: 658_00 });
  await hr(rateApi.set, { id: stepped.id, kind: 'daily', amount: 700_00, from: '2026-10-15' });
  await hr(rateApi.set, { id: stepped.id, kind: 'daily', amount: 900_00, from: '2026-12-01' });
  const joiner = await hire({ rate: 700_00, hiredOn: '2026-10-20' });

  await hr(wageRaiseApi.give, { except: [joiner.id], count: 1 });
  expect((await stepped.events('rate')).slice(1)).toEqual([
    ['2026-09-26', 718_00],
    ['2026-10-15', 718_00],
    ['2026-12-01', 900_00],
  ]);
  expect(await raisesOf(joiner)).toEqual([['2026-10-20', 718_00]]);
});

test('a coming step is listed ahead of its date', async () => {
  const { hire, changeOffice, raisesOf } = await setUp('2027-04-01 09:00');
  await changeOffice({ wageRegion: 'XIII' });
  expect(await raisesOf(await hire({ rate: 500_00 }))).toEqual([['2027-05-01', 518_00]]);
  expect(await raisesOf(await hire({ rate: 475_00 }))).toEqual([
    ['2027-01-04', 498_00],
    ['2027-05-01', 518_00],
  ]);
});

test('a table that HR adds with one amount applies to an office of any tier', async () => {
  const { hr, hire, raisesOf, run } = await setUp();
  await hr(addLawTableApi.minimumWages, { region: 'NCR', from: '2026-09-26', daily: 740_00, source: 'Our tier' });
  expect(await raisesOf(await hire({ rate: 730_00 }))).toEqual([['2026-09-26', 740_00]]);
  expect(await run('2026-10-01')).toMatchObject([{ taxable: 0 }]);
});
