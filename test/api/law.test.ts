import { expect, test } from 'vitest';
import { auditApi } from '@/shared/api/audit';
import { holidayApi } from '@/shared/api/holidays';
import { addLawTableApi, lawApi } from '@/shared/api/law';
import { shiftApi } from '@/shared/api/shifts';
import { refusalOf, serverForTests } from '@/test/support/api';
import { amountsOf, SALARIED, setUpPayroll } from '@/test/support/payroll';

const server = serverForTests();

const addTable = async (hr, kind, changes) =>
  hr(addLawTableApi[kind], { ...(await hr(lawApi.get, {}))[kind].at(-1), source: 'Memo 1', ...changes });

test('every cell of the premium table is paid', async () => {
  const { hr, hire, run } = await setUpPayroll(server);
  const [special, regular] = ['special_non_working', 'regular'];
  // Hourly pay at ₱100 for the first eight hours, at night, in overtime, and in overtime at night.
  const table = [
    ['2026-06-01', [], [100_00, 110_00, 125_00, 137_50], [130_00, 143_00, 169_00, 185_90]],
    ['2026-06-02', [special], [130_00, 143_00, 169_00, 185_90], [150_00, 165_00, 195_00, 214_50]],
    ['2026-06-03', [special, special], [150_00, 165_00, 195_00, 214_50], [195_00, 214_50, 253_50, 278_85]],
    ['2026-06-04', [regular, special], [200_00, 220_00, 260_00, 286_00], [260_00, 286_00, 338_00, 371_80]],
    ['2026-06-05', [regular, regular], [300_00, 330_00, 390_00, 429_00], [390_00, 429_00, 507_00, 557_70]],
  ];
  const shift = await hr(shiftApi.create, { name: 'Dawn', start: '05:00', end: '13:00', breakMin: 0 });
  for (const [date, types] of table)
    for (const [index, type] of types.entries()) await hr(holidayApi.create, { name: `${date} ${index}`, date, type });
  for (const restDays of [['sun'], ['mon', 'tue', 'wed', 'thu', 'fri']]) {
    const person = await hire({ shiftId: shift.id, restDays });
    for (const [date] of table) {
      await person.enter(`${date} 05:00 in`, `${date} 23:00 out`);
      await person.approve({ type: 'ot', dateFrom: date, timeFrom: '13:00', timeTo: '23:00' });
    }
  }
  const worth = (column) =>
    table
      .map((row) => row[column])
      .reduce((sum, [day, night, overtime, both]) => sum + 7 * day + night + 9 * overtime + both, 0);
  expect((await run('2026-06-01')).map(({ gross }) => gross)).toEqual([worth(2), worth(3)]);
});

test('a table that HR adds applies from its date', async () => {
  const { hr, hire, run } = await setUpPayroll(server, { frequency: 'monthly' });
  await hire(SALARIED);
  const { id } = await addTable(hr, 'philhealth', { from: '2026-07-01', percent: 6 });
  const share = async (date) => amountsOf((await run(date))[0], 'philhealth')[0];
  expect([await share('2026-06-01'), await share('2026-07-01')]).toEqual([750_00, 900_00]);
  await hr(lawApi.remove, { id });
  expect(await share('2026-08-01')).toBe(750_00);
});

test('a premium below the legal minimum needs a confirmation that names the law', async () => {
  const { hr } = await setUpPayroll(server);
  const lower = { from: '2026-06-01', overtimeOnPremiumDay: 125 };
  expect(await refusalOf(addTable(hr, 'premiums', lower))).toMatchObject({
    code: 'below_legal_minimum',
    message: 'Labor Code Art. 87 sets at least 130% for overtime on rest days and holidays, not 125%.',
  });
  await addTable(hr, 'premiums', { ...lower, belowLawConfirmed: true });
  expect((await hr(lawApi.get, {})).premiums.at(-1)).toMatchObject(lower);
});

test('a premium table that leaves out the company’s rules keeps those in force on its date', async () => {
  const { hr, hire, run } = await setUpPayroll(server);
  await addTable(hr, 'premiums', { from: '2026-06-10', restDayWorkNeedsApproval: true, suspensionPaidAfterMin: 240 });
  expect((await hr(auditApi.list, {})).rows[0].changes).toEqual(
    expect.arrayContaining([
      { field: 'Rest-day work needs an approval', before: null, after: 'Yes' },
      { field: 'Work that earns a suspended day', before: null, after: '4 h' },
    ]),
  );
  for (const from of ['2026-06-12', '2026-06-01'])
    await addTable(hr, 'premiums', { from, restDayWorkNeedsApproval: undefined, suspensionPaidAfterMin: undefined });
  expect((await hr(lawApi.get, {})).premiums.slice(-3)).toMatchObject([
    { from: '2026-06-01', restDayWorkNeedsApproval: false, suspensionPaidAfterMin: 360 },
    { from: '2026-06-10', restDayWorkNeedsApproval: true, suspensionPaidAfterMin: 240 },
    { from: '2026-06-12', restDayWorkNeedsApproval: true, suspensionPaidAfterMin: 240 },
  ]);

  const ana = await hire();
  for (const saturday of ['2026-06-06', '2026-06-13']) await ana.enter(`${saturday} 08:00 in`, `${saturday} 17:00 out`);
  expect((await run('2026-06-01'))[0].gross).toBe(1040_00);
});

test('holidays can follow the shift day, and back-dated rates become an adjustment', async () => {
  const { hr, hire, run } = await setUpPayroll(server);
  const night = await hr(shiftApi.create, { name: 'Night', start: '22:00', end: '06:00', breakMin: 0 });
  await hr(holidayApi.create, { name: 'Independence Day', date: '2026-06-12', type: 'regular' });
  await (await hire({ shiftId: night.id })).enter('2026-06-12 22:00 in', '2026-06-13 06:00 out');
  expect((await run('2026-06-01'))[0].gross).toBe(2 * 220_00 + 6 * 110_00);
  await addTable(hr, 'premiums', { from: '2026-06-01', holidaysFollowShiftDay: true });
  expect(amountsOf((await run('2026-06-16'))[0], 'adjustment')).toEqual([6 * 110_00]);
});

test.each([
  ['first', [2450_00, 0]],
  ['last', [0, 2450_00]],
])('a group can take contributions on the month’s %s cutoff', async (contributionsOn, expected) => {
  const { hr, hire, run, payGroup } = await setUpPayroll(server);
  await hire(SALARIED);
  await hr(lawApi.setContributionCutoff, { id: payGroup.id, contributionsOn });
  expect(
    [...(await run('2026-06-01')), ...(await run('2026-06-16'))].map(({ contributions }) => contributions),
  ).toEqual(expected);
});
