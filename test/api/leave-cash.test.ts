import { afterEach, expect, test } from 'vitest';
import { checkLeave } from '@/server/cli/verify/leave';
import { today } from '@/server/services/context';
import { PEOPLE_PER_TRIAL } from '@/server/services/trial';
import { leaveApi, leaveTypeApi } from '@/shared/api/leave';
import { leaveCashApi } from '@/shared/api/leave-cash';
import { requestApi } from '@/shared/api/requests';
import { refusalOf, serverForTests } from '@/test/support/api';
import { manila } from '@/test/support/company';
import { setUpEmployments } from '@/test/support/employments';
import { amountsOf } from '@/test/support/payroll';
import { carefulCaller } from '@/test/support/previews';

const server = serverForTests();

const VACATION = { name: 'Vacation', grant: 'yearly', days: 15, carryOverDays: 5, convertible: true };
const DAY = 800_00;
const NOBODY = { people: 0, days: 0 };

const moveTo = (date) => server.clock.set(manila(`${date} 20:00`));
const converted = (payslips) => payslips.flatMap((payslip) => amountsOf(payslip, 'leave_conversion'));

/** On 17 December 2026, with that cutoff the first to pay. */
async function setUp(type = {}, person = {}) {
  const company = await setUpEmployments(server, { firstPeriodStart: '2026-12-16' }, '2026-12-17 09:00');
  const { hr } = company;
  const vacation = await hr(leaveTypeApi.create, { ...VACATION, ...type });
  const ana = await company.hire({ punchExempt: true, ...person });
  return {
    ...company,
    vacation,
    ana,
    take: (dateFrom, dateTo = dateFrom) => ana.approve({ type: 'leave', leaveTypeId: vacation.id, dateFrom, dateTo }),
    convert: (choice = {}) => hr(leaveCashApi.convert, { year: 2026, only: [ana.id], ...choice }),
    due: async () => (await hr(leaveCashApi.due, {})).rows.find(({ id }) => id === ana.id),
    standing: async () => (await hr(leaveApi.balances, { id: ana.id })).find(({ name }) => name === 'Vacation'),
    ledger: async () =>
      (await hr(leaveApi.ledger, { id: ana.id, leaveTypeId: vacation.id })).map(({ kind, days }) => `${kind} ${days}`),
  };
}

afterEach(async () => expect((await checkLeave(server.context.db, today(server.context))).faults).toEqual([]));

test('days that can’t be carried over fall due, and the new year’s first cutoff pays them unasked', async () => {
  const { hr, hire, run, due, standing, ledger } = await setUp();
  await hire({ payGroupId: null, rate: null });
  moveTo('2027-02-01');
  expect(await ledger()).toEqual(['grant 15', 'not_carried -10', 'carry_over 0', 'grant 15']);
  expect(await standing()).toMatchObject({ credits: { balance: 20 }, dueInCash: 10 });
  expect(converted(await run('2026-12-16'))).toEqual([]);
  expect(await due()).toMatchObject({ days: 10, amount: 10 * DAY });
  expect((await hr(leaveCashApi.waiting, {})).due).toBe(1);

  expect(converted(await run('2027-01-01'))).toEqual([10 * DAY]);
  expect(await ledger()).toEqual(['grant 15', 'conversion -10', 'carry_over 0', 'grant 15']);
  expect((await hr(leaveCashApi.waiting, {})).due).toBe(0);
  expect(converted(await run('2027-01-16'))).toEqual([]);
});

test('last year’s leave, cancelled or approved after its days were paid, is paid once', async () => {
  const { hr, run, take, standing } = await setUp();
  const leave = await take('2026-12-21');
  moveTo('2027-03-01');
  await run('2026-12-16');
  expect(converted(await run('2027-01-01'))).toEqual([9 * DAY]);
  await hr(requestApi.decideAsAdmin, { id: leave.id, action: 'cancel', remark: 'She came in' });
  expect(converted(await run('2027-01-16'))).toEqual([DAY]);
  await take('2026-12-22', '2026-12-23');
  expect(converted(await run('2027-02-01'))).toEqual([]);
  expect(await standing()).toMatchObject({ credits: { balance: 18 }, dueInCash: 0 });
});

test('a conversion pressed twice converts once, and can be taken back until it is posted', async () => {
  const { hr, ana, draft, post, run, take, convert, standing } = await setUp();
  await take('2026-12-28', '2026-12-29');
  const { rows } = await hr(leaveCashApi.convertible, { year: 2026, search: ana.employeeNo });
  expect(rows).toMatchObject([{ id: ana.id, days: 8, amount: 8 * DAY }]);
  expect(await Promise.all([convert(), convert()])).toEqual(expect.arrayContaining([{ people: 1, days: 8 }, NOBODY]));
  expect(await standing()).toMatchObject({ credits: { available: 5 }, dueInCash: 8 });

  moveTo('2026-12-31');
  const drafted = await draft('2026-12-16');
  expect(await hr(leaveCashApi.takeBack, {})).toEqual({ people: 1, days: 8 });
  expect((await refusalOf(post(drafted))).code).toBe('draft_changed');
  await convert();
  expect(converted(await run('2026-12-16'))).toEqual([8 * DAY]);
  expect(await hr(leaveCashApi.takeBack, {})).toEqual(NOBODY);
  moveTo('2027-01-16');
  expect(await convert()).toEqual(NOBODY);
  expect(converted(await run('2027-01-01'))).toEqual([]);
});

test('a conversion beside a posting pays the year’s days once', async () => {
  const { draft, post, run, convert } = await setUp();
  moveTo('2027-02-01');
  await run('2026-12-16');
  const drafted = await draft('2027-01-01');
  const [posted] = await Promise.all([post(drafted), convert()]);
  expect(converted([...posted, ...(await run('2027-01-16'))])).toEqual([10 * DAY]);
});

test('converting all of last year leaves what this year’s leave has used, and an off-cycle run pays it', async () => {
  const { run, runSpecial, take, convert, standing } = await setUp({ grant: 'monthly', days: 12 });
  moveTo('2027-01-08');
  await run('2026-12-16');
  await take('2027-01-04', '2027-01-06');
  expect(await convert({ converts: 'all' })).toEqual({ people: 1, days: 10 });
  expect(await convert({ converts: 'all' })).toEqual(NOBODY);
  expect((await refusalOf(take('2027-01-11'))).message).toContain('1 day short');
  expect(converted(await runSpecial('off_cycle', '2027-01-08'))).toEqual([10 * DAY]);
  expect(await standing()).toMatchObject({ credits: { balance: 0 }, dueInCash: 0 });
  expect((await refusalOf(convert({ year: 2025 }))).fields).toHaveProperty('year');
});

test('twelve vacation days a year are de minimis across conversions, and sick leave never is', async () => {
  const { hr, vacation, runSpecial, convert } = await setUp();
  await hr(leaveTypeApi.create, { ...VACATION, name: 'Sick leave', days: 7 });
  await convert();
  const [first] = await runSpecial('off_cycle', '2026-12-17');
  expect(first.items).toMatchObject({ deMinimis: 10 * DAY });
  expect(first.carry.year).toMatchObject({ benefits: 2 * DAY, convertedLeaveDays: 10 });
  await convert({ converts: 'all', leaveTypeId: vacation.id });
  const [second] = await runSpecial('off_cycle', '2026-12-18');
  expect(second).toMatchObject({ gross: 5 * DAY, tax: 0, items: { deMinimis: 2 * DAY } });
  expect(second.carry.year.benefits).toBe(5 * DAY);
});

test.each([
  ['takes the days due with the rest', {}, {}, 16.25 * DAY],
  ['counts both years of a joiner pro rata', { days: 12 }, { hiredOn: '2026-12-01' }, 2 * DAY],
  [
    'counts a joiner’s first year whole if HR says so',
    { days: 12, proRata: false },
    { hiredOn: '2026-12-01' },
    13 * DAY,
  ],
  [
    'gives 5.833 days of incentive leave for 14 months',
    { grant: 'anniversary', days: 5, carryOverDays: null },
    { hiredOn: '2025-12-01', rate: 610_00 },
    3558_13,
  ],
])('final pay %s', async (_name, type, person, amount) => {
  const { ana, run } = await setUp(type, person);
  await ana.separate('2027-01-31');
  moveTo('2027-02-01');
  const payslips = [];
  for (const date of ['2026-12-16', '2027-01-01', '2027-01-16']) payslips.push(...(await run(date)));
  expect(converted(payslips).reduce((sum, each) => sum + each)).toBe(amount);
});

test('final pay in the year’s first cutoff has one line for the days due and the rest', async () => {
  const { ana, run } = await setUp({ grant: 'monthly', days: 12 });
  await ana.separate('2027-01-08');
  moveTo('2027-01-16');
  await run('2026-12-16');
  expect(converted(await run('2027-01-01'))).toEqual([13 * DAY]);
});

test('an unpaid conversion shrinks to what a leaver stayed to earn', async () => {
  const { ana, run, convert, standing } = await setUp({ days: 12 });
  await convert({ converts: 'all' });
  await ana.separate('2026-12-18');
  moveTo('2027-01-02');
  // Eleven months and 18 of December's 31 days.
  expect(converted(await run('2026-12-16'))).toEqual([9264_80]);
  expect(await standing()).toMatchObject({ credits: { balance: 0 }, dueInCash: 0 });
});

test('a rehire starts pro rata, and the first employment is paid its own days', async () => {
  const { ana, run, ledger } = await setUp({ days: 12 });
  await ana.separate('2026-12-31');
  await ana.rehire('2027-02-01');
  moveTo('2027-02-16');
  expect(converted(await run('2026-12-16'))).toEqual([12 * DAY]);
  for (const date of ['2027-01-01', '2027-01-16', '2027-02-01']) expect(converted(await run(date))).toEqual([]);
  expect(await ledger()).toEqual(['grant 11']);
});

test.each([
  ['2027-01-01', [], [10 * DAY]],
  ['2027-01-11', [10 * DAY], []],
])('after a transfer on %s that carries leave, the employer of 1 January pays', async (date, first, second) => {
  const { ana, addSister, run, ledger } = await setUp();
  const sister = await addSister('2027-01-01');
  await ana.transfer(date, sister.id, { carriesService: true, carriesLeave: true });
  moveTo('2027-01-16');
  expect(converted([...(await run('2026-12-16')), ...(await run('2027-01-01'))])).toEqual(first);
  expect(converted(await run('2027-01-01', sister.id))).toEqual(second);
  expect(await ledger()).toEqual(['grant 15', 'conversion -10', 'carry_over 0', 'grant 15']);
});

test('days stay due when their type is archived', async () => {
  const { hr, vacation, due } = await setUp();
  moveTo('2027-01-04');
  await hr(leaveTypeApi.archive, { id: vacation.id, archived: true });
  expect(await due()).toMatchObject({ days: 10 });
  await hr(leaveTypeApi.archive, { id: vacation.id, archived: false });
  expect(await due()).toMatchObject({ days: 10 });
});

test('making a type convertible pays for no year that has ended', async () => {
  const { hr, vacation, standing } = await setUp({ convertible: false });
  moveTo('2027-01-04');
  await hr(leaveTypeApi.update, { ...vacation, convertible: true });
  expect(await standing()).toMatchObject({ credits: { balance: 20 }, dueInCash: 0 });
  moveTo('2028-01-04');
  expect(await standing()).toMatchObject({ credits: { balance: 20 }, dueInCash: 15 });
});

test('a conversion for many is tried a share at a time, and saved whole', async () => {
  const { hr, admin, hireMany } = await setUp();
  await hireMany(PEOPLE_PER_TRIAL);
  const people = PEOPLE_PER_TRIAL + 1;
  const app = await carefulCaller(server, admin.id);
  const choice = { year: 2026, except: [admin.id] };
  const { effect, reply, token } = await app.preview(leaveCashApi.convert, choice);
  expect({ ...effect, reply }).toMatchObject({ affected: people, gross: people * 10 * DAY, reply: null });
  expect((await hr(leaveCashApi.due, {})).total).toBe(0);
  expect(await app.save(leaveCashApi.convert, choice, token)).toEqual({ people, days: people * 10 });
});
