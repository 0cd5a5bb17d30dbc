import { expect, test } from 'vitest';
import { verifyBooks } from '@/server/cli/verify';
import { earningApi } from '@/shared/api/earnings';
import { employeeApi, separationApi } from '@/shared/api/employees';
import { employmentApi } from '@/shared/api/employments';
import { leavingApi } from '@/shared/api/leaving';
import { refusalOf, serverForTests } from '@/test/support/api';
import { setUpEmployments } from '@/test/support/employments';
import { amountsOf, SALARIED } from '@/test/support/payroll';
import { faultsOfPayslips } from '@/test/support/payslip-faults';

const server = serverForTests();

const separatedOn = '2026-06-15';
const RETIREE = { rateKind: 'daily', rate: 1000_00, birthDate: '1966-06-15' };
const ALLOWANCE = { kind: 'other_comp', name: 'Fares', amount: 1000_00, recurring: true, startDate: '2026-06-01' };
const of = (payslips, { id }) => payslips.find(({ employeeId }) => employeeId === id);

test('each cause pays what the law gives, and the quote agrees with the final payslip', async () => {
  const { hr, hire, run } = await setUpEmployments(server);
  // The cause, the hire date, the pesos due and how many are tax-free, then the person and HR's own amounts.
  const cases = [
    ['retrenchment', '2025-06-16', 30_000, 30_000],
    ['retrenchment', '2023-12-16', 45_000, 45_000],
    ['redundancy', '2023-12-16', 90_000, 90_000],
    ['redundancy', '2023-12-17', 60_000, 60_000],
    ['redundancy', '2026-05-01', 30_000, 30_000],
    ['redundancy', '2024-06-16', 34_800, 34_800, { rateKind: 'daily', rate: 800_00 }],
    ['redundancy', '2023-12-16', 100_000, 100_000, {}, { leavingPay: 100_000_00 }],
    ['closure_from_losses', '2020-01-01', 0, 0],
    ['just_cause', '2020-01-01', 0, 0],
    ['resignation', '2020-01-01', 25_000, 0, {}, { leavingPay: 20_000_00, exGratia: 5000_00 }],
    ['retirement', '2014-01-16', 270_000, 270_000, RETIREE],
    ['retirement', '2013-11-16', 292_500, 292_500, RETIREE],
    ['retirement', '2014-01-16', 300_000, 270_000, RETIREE, { leavingPay: 300_000_00 }],
    ['retirement', '2014-01-16', 0, 0, { ...RETIREE, birthDate: '1966-06-16' }],
    ['retirement', '2021-06-17', 0, 0, RETIREE],
    ['plan_retirement', '2014-01-16', 270_000, 270_000, RETIREE, { leavingPay: 200_000_00 }],
    ['plan_retirement', '2014-01-16', 200_000, 200_000, { birthDate: '1975-01-01' }, { leavingPay: 200_000_00 }],
    ['plan_retirement', '2018-01-16', 200_000, 0, { birthDate: '1975-01-01' }, { leavingPay: 200_000_00 }],
  ];
  const quotes = [];
  for (const [leavingCause, hiredOn, , , person, amounts] of cases) {
    const { id, timeline } = await hire(Object.assign({ ...SALARIED, hiredOn }, person));
    const employmentId = (await timeline()).employments[0].id;
    const separation = Object.assign({ id, employmentId, separatedOn, leavingCause }, amounts);
    quotes.push({ id, ...(await hr(leavingApi.pay, separation)) });
    await hr(separationApi.set, separation);
  }
  const payslips = await run('2026-06-01');

  const pesosIn = (lines, figure) => lines.reduce((sum, line) => sum + line[figure], 0) / 100;
  const expected = cases.map(([, , due, taxFree]) => [due, taxFree]);
  expect(quotes.map(({ lines }) => [pesosIn(lines, 'amount'), pesosIn(lines, 'taxFree')])).toEqual(expected);
  const paid = quotes.map((quote) => {
    const { lines, items } = of(payslips, quote);
    const leaving = lines.filter(({ code }) => ['separation_pay', 'retirement_pay', 'ex_gratia'].includes(code));
    return [pesosIn(leaving, 'amount'), (items.otherExempt ?? 0) / 100];
  });
  expect(paid).toEqual(expected);
  expect(await faultsOfPayslips(server.context.db)).toEqual([]);
});

test('allowances count for separation pay alone, and leaving pay moves no contribution or 13th month', async () => {
  const { hr, hire, run } = await setUpEmployments(server);
  const separations = [
    { leavingReason: 'retired' },
    { leavingCause: 'retirement' },
    { leavingCause: 'redundancy', exGratia: 10_000_00 },
  ];
  const people = [];
  for (const separation of separations) {
    const person = await hire({ ...RETIREE, punchExempt: true, hiredOn: '2016-06-16' });
    await person.add(earningApi.create, ALLOWANCE);
    await hr(separationApi.set, { id: person.id, separatedOn, ...separation });
    people.push(person);
  }
  const payslips = await run('2026-06-01');
  const [reasonOnly, retired, redundant] = people.map((person) => of(payslips, person));

  expect(retired.gross - reasonOnly.gross).toBe(225_000_00);
  // ₱1,000 × 261 ÷ 12 and two cutoffs' fares, for ten years.
  expect(amountsOf(redundant, 'separation_pay')).toEqual([237_500_00]);
  expect(redundant.taxable - reasonOnly.taxable).toBe(10_000_00);
  for (const payslip of [retired, redundant]) {
    expect(payslip.contributions).toBe(reasonOnly.contributions);
    expect(amountsOf(payslip, 'thirteenth_month')).toEqual(amountsOf(reasonOnly, 'thirteenth_month'));
  }
});

test('it is paid once, and follows a corrected cause or last day', async () => {
  const { hr, hire, run } = await setUpEmployments(server);
  const ana = await hire({ ...SALARIED, hiredOn: '2023-12-16' });
  const { id } = ana;
  const fares = await ana.add(earningApi.create, ALLOWANCE);
  await hr(separationApi.set, { id, separatedOn: '2026-06-12', leavingCause: 'retrenchment' });
  expect(amountsOf((await run('2026-06-01'))[0], 'separation_pay')).toEqual([32_000_00]);
  expect(await run('2026-06-16')).toEqual([]);

  const edited = await hr(earningApi.update, { ...fares, amount: 5000_00 });
  await hr(separationApi.set, { id, separatedOn: '2026-06-12', leavingCause: 'redundancy' });
  expect(await run('2026-07-01')).toMatchObject([{ kind: 'final', gross: 32_000_00, net: 32_000_00 }]);
  await hr(earningApi.update, { ...edited, amount: 1000_00 });

  // A program that knows only reasons leaves the cause alone.
  await hr(separationApi.set, { id, separatedOn, leavingReason: 'terminated' });
  expect(amountsOf((await run('2026-07-16'))[0], 'separation_pay')).toEqual([32_000_00]);
  expect(await run('2026-08-01')).toEqual([]);
  expect(await faultsOfPayslips(server.context.db)).toEqual([]);
  expect(await verifyBooks(server.context)).toMatch(/are consistent/);
});

test('carried service counts, unless the first employer paid it out', async () => {
  const { hr, hire, run, addSister } = await setUpEmployments(server);
  const sister = await addSister('2026-06-16');
  const people = [];
  for (const carriesService of [true, true, false]) {
    const person = await hire({ ...SALARIED, hiredOn: '2021-06-16' });
    if (people.length === 1) await hr(separationApi.set, { id: person.id, separatedOn, leavingCause: 'closure' });
    await person.transfer('2026-06-16', sister.id, { carriesService });
    await hr(separationApi.set, { id: person.id, separatedOn: '2026-06-30', leavingCause: 'redundancy' });
    people.push(person);
  }
  const paidIn = (payslips) => people.map((person) => amountsOf(of(payslips, person), 'separation_pay'));
  expect(paidIn(await run('2026-06-01'))).toEqual([[], [75_000_00], []]);
  expect(paidIn(await run('2026-06-16', sister.id))).toEqual([[150_000_00], [30_000_00], [30_000_00]]);
});

test('taking back a transfer restores the separation that it replaced, and taking that back pays nothing', async () => {
  const { hr, hire, run, addSister } = await setUpEmployments(server);
  const sister = await addSister('2026-06-01');
  const { id, transfer, timeline } = await hire({ ...SALARIED, position: 'Clerk' });
  const separation = { separatedOn, leavingCause: 'closure', leavingReason: 'terminated', exGratia: 500_00 };
  await hr(separationApi.set, { id, ...separation });
  for (const firstDay of ['2026-06-16', '2026-06-08']) {
    const { id: employmentId } = await transfer(firstDay, sister.id, { position: 'Driver' });
    await hr(employmentApi.takeBack, { id, employmentId });
    expect((await timeline()).employments).toMatchObject([separation]);
  }
  expect((await hr(employeeApi.get, { id })).position).toBe('Clerk');
  await hr(employmentApi.takeBackSeparation, { id });
  expect(await run('2026-06-01')).toMatchObject([{ kind: 'regular', gross: 15_000_00 }]);
});

test('a separation that can’t be worked out is refused', async () => {
  const { hr, hire } = await setUpEmployments(server);
  const { id } = await hire({ birthDate: null });
  const blamed = async (fields) =>
    Object.keys((await refusalOf(hr(separationApi.set, { id, separatedOn, ...fields }))).fields);
  expect(await blamed({})).toEqual(['leavingReason']);
  expect(await blamed({ leavingCause: 'redundancy', leavingReason: 'resigned' })).toEqual(['leavingReason']);
  expect(await blamed({ leavingReason: 'resigned', leavingPay: 100 })).toEqual(['leavingCause']);
  expect(await blamed({ leavingCause: 'retirement' })).toEqual(['leavingCause']);
});
