import { expect, test } from 'vitest';
import { attendanceApi } from '@/shared/api/attendance';
import { messageApi } from '@/shared/api/messages';
import { officeApi } from '@/shared/api/offices';
import { rosterApi } from '@/shared/api/roster';
import { shiftApi } from '@/shared/api/shifts';
import { suspensionApi } from '@/shared/api/suspensions';
import { refusalOf, serverForTests } from '@/test/support/api';
import { amountsOf, setUpPayroll } from '@/test/support/payroll';

const server = serverForTests();
const TUESDAY = '2026-06-02';

async function setUp() {
  const company = await setUpPayroll(server);
  const { hr } = company;
  return {
    ...company,
    cebu: await hr(officeApi.create, { name: 'Cebu', lat: 10.3157, lng: 123.8854, radiusM: 100, allowsBrowser: true }),
    night: await hr(shiftApi.create, { name: 'Night', start: '22:00', end: '06:00', breakMin: 0 }),
    suspend: (fields = {}) => hr(suspensionApi.create, { reason: 'Typhoon', dateFrom: TUESDAY, ...fields }),
  };
}

const newsFor = async (person) =>
  (await person.call(messageApi.list, {})).rows.map(({ title, body }) => `${title}. ${body}`).reverse();

test('the form is told which shifts a suspension cuts short or calls off', async () => {
  const { hr, hire, office, cebu, night } = await setUp();
  await hire();
  await hire({ shiftId: night.id });
  await hire({ restDays: ['tue'] });
  await hire({ officeIds: [cebu.id] });
  const visitor = await hire({ officeIds: [cebu.id] });
  await hr(rosterApi.set, { entries: [{ employeeId: visitor.id, date: TUESDAY, officeId: office.id }] });
  const coverage = (fields) => hr(suspensionApi.coverage, { dateFrom: TUESDAY, officeIds: office.id, ...fields });
  const wholeDay = [
    { name: 'Day shift', part: null, people: 2 },
    { name: 'Night', part: null, people: 1 },
  ];

  expect(await coverage({})).toEqual({ people: 3, shifts: wholeDay, paidAfterMin: 360 });
  expect((await coverage({ officeIds: `${office.id},${cebu.id}` })).people).toBe(4);
  expect((await coverage({ officeIds: undefined, dateTo: '2026-11-01' })).people).toBe(5);
  expect((await coverage({ timeFrom: '02:00' })).shifts).toEqual([
    { name: 'Night', part: { date: '2026-06-01', start: '02:00', end: '06:00' }, people: 1 },
    ...wholeDay,
  ]);
  expect((await coverage({ timeTo: '13:00' })).shifts).toEqual([
    { name: 'Day shift', part: { date: TUESDAY, start: '08:00', end: '13:00' }, people: 2 },
  ]);
});

test('people are told of a suspension, of a change to it and of its withdrawal, and the roster shows it', async () => {
  const { hr, hire, office, cebu, suspend } = await setUp();
  const ana = await hire();
  const ben = await hire({ officeIds: [cebu.id] });
  const onRoster = async () =>
    (await hr(rosterApi.week, { week: TUESDAY, search: 'Cruz' })).rows.map(({ days }) => days[1].suspended);

  let suspension = await suspend({ officeIds: [office.id], timeFrom: '13:00' });
  expect(await onRoster()).toEqual(['part', null]);
  suspension = await hr(suspensionApi.update, suspension);
  suspension = await hr(suspensionApi.update, { ...suspension, timeFrom: null, paid: true });
  suspension = await hr(suspensionApi.update, { ...suspension, officeIds: [cebu.id] });
  expect(await onRoster()).toEqual([null, 'whole']);
  await hr(suspensionApi.remove, suspension);
  expect(await onRoster()).toEqual([null, null]);

  const withdrawn = 'Work suspension withdrawn: Typhoon. It was for Tue, 2 Jun 2026, and no longer covers you.';
  expect(await newsFor(ana)).toEqual([
    expect.stringMatching(
      /^Work suspended: Typhoon. Tue, 2 Jun 2026, from 1:00 PM, at Makati. .* unpaid, except after 6 h/,
    ),
    'Work suspension changed: Typhoon. Tue, 2 Jun 2026, at Makati. The time lost is paid.',
    withdrawn,
  ]);
  expect(await newsFor(ben)).toEqual([
    'Work suspended: Typhoon. Tue, 2 Jun 2026, at Cebu. The time lost is paid.',
    withdrawn,
  ]);
});

test('a suspension that another already covers is refused, also when two are saved at once', async () => {
  const { hr, cebu, suspend } = await setUp();
  const twoDays = { dateTo: '2026-06-03' };
  const saves = await Promise.allSettled([suspend(twoDays), suspend(twoDays)]);
  expect(saves.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  for (const fields of [{ timeFrom: '13:00' }, { officeIds: [cebu.id] }, { ...twoDays, paid: true }])
    expect((await refusalOf(suspend(fields))).fields.dateFrom).toContain('“Typhoon” already covers this');

  await suspend({ officeIds: [cebu.id], paid: true });
  await suspend({ dateFrom: '2026-06-03', dateTo: '2026-06-04' });
  expect((await hr(suspensionApi.list, {})).total).toBe(3);
  expect((await refusalOf(hr(officeApi.remove, cebu))).message).toBe('Cebu is used by 1 work suspension.');
});

test('daily-, hourly- and monthly-paid staff lose an unpaid day, and get it as an adjustment once it is paid', async () => {
  const { hr, hire, run, suspend } = await setUp();
  // Each rate comes to ₱800 a day.
  for (const [rateKind, rate] of Object.entries({ daily: 800_00, hourly: 100_00, monthly: 17_400_00 })) {
    const person = await hire({ rateKind, rate });
    await person.work('2026-06-01');
    for (const period of [
      ['2026-06-03', '2026-06-15'],
      ['2026-06-16', '2026-06-30'],
      ['2026-07-01', '2026-07-15'],
    ])
      await person.work(period[0], period[1]);
  }
  const suspension = await suspend();
  expect((await run('2026-06-01')).map(({ gross }) => gross)).toEqual([8000_00, 8000_00, 8700_00 - 800_00]);

  const adjustments = async (date) => (await run(date)).flatMap((payslip) => amountsOf(payslip, 'adjustment'));
  await hr(suspensionApi.update, { ...suspension, paid: true });
  expect(await adjustments('2026-06-16')).toEqual([800_00, 800_00, 800_00]);
  await hr(suspensionApi.remove, suspension);
  expect(await adjustments('2026-07-01')).toEqual([-800_00, -800_00, -800_00]);
});

test('a stop after midnight cuts short the night that is running, in a posted period too, and calls off the next', async () => {
  const { hr, hire, run, night, suspend } = await setUp();
  const noel = await hire({ shiftId: night.id });
  await noel.enter('2026-06-15 22:00 in', '2026-06-16 02:00 out');
  expect((await run('2026-06-01'))[0].gross).toBe(4 * 110_00);

  await suspend({ dateFrom: '2026-06-16', timeFrom: '02:00', paid: true });
  expect(await hr(attendanceApi.day, { employeeId: noel.id, date: '2026-06-16' })).toMatchObject({
    exceptions: [],
    suspension: { lostMin: 480, paidMin: 480 },
  });
  const [payslip] = await run('2026-06-16');
  expect(amountsOf(payslip, 'adjustment')).toEqual([400_00]);
  expect(amountsOf(payslip, 'basic')).toEqual([800_00]);
});
