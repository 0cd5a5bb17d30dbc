import { describe, expect, test } from 'vitest';
import { verifyBooks } from '@/server/cli/verify';
import { LAW } from '@/server/rules/statutory/tables';
import { separationApi } from '@/shared/api/employees';
import { termApi } from '@/shared/api/employments';
import { groupPremiumApi } from '@/shared/api/group-premiums';
import { holidayApi, holidaySwapApi } from '@/shared/api/holidays';
import { addLawTableApi, lawApi } from '@/shared/api/law';
import { leaveTypeApi } from '@/shared/api/leave';
import { officeApi } from '@/shared/api/offices';
import { payslipApi } from '@/shared/api/payslips';
import { punchApi } from '@/shared/api/punches';
import { requestApi } from '@/shared/api/requests';
import { rosterApi } from '@/shared/api/roster';
import { shiftApi } from '@/shared/api/shifts';
import { timeRecordApi } from '@/shared/api/time-records';
import { addDays } from '@/shared/calendar';
import { refusalOf, serverForTests } from '@/test/support/api';
import { manila } from '@/test/support/company';
import { amountsOf, setUpPayroll } from '@/test/support/payroll';
import { faultsOfPayslips } from '@/test/support/payslip-faults';
import { carefulCaller } from '@/test/support/previews';

const server = serverForTests();

const ACME = { department: 'Acme' };
const moveTo = (hr, { id }, value, from) => hr(termApi.set, { id, term: 'department', from, value });
const eachOnes = (payslips, code) => payslips.map((payslip) => amountsOf(payslip, code));

describe('a group’s premium rates', () => {
  /** A night of eight hours earns ₱80 of night differential at the law's 10%. */
  async function setUp() {
    const company = await setUpPayroll(server);
    const { hr } = company;
    const nights = await hr(shiftApi.create, { name: 'Night', start: '22:00', end: '06:00', breakMin: 0 });
    async function hire(fields = {}) {
      const person = await company.hire({ shiftId: nights.id, ...fields });
      return { ...person, workNight: (date) => person.enter(`${date} 22:00 in`, `${addDays(date, 1)} 06:00 out`) };
    }
    const setRates = (group, rates, from = '2026-06-01') =>
      hr(groupPremiumApi.add, { ...group, from, source: 'Client contract', rates });
    return { ...company, hire, setRates };
  }

  test('come rate by rate from the department, the office, the pay group and the company', async () => {
    const { hr, hire, setRates, office, payGroup, run } = await setUp();
    const cebu = await hr(officeApi.create, { ...office, name: 'Cebu' });
    const people = [await hire({ department: 'ACME' }), await hire(), await hire({ officeIds: [cebu.id] })];
    await setRates(ACME, { night: 20 });
    await setRates({ officeId: office.id }, { night: 15, worked: { ordinary: 110 } });
    await setRates({ payGroupId: payGroup.id }, { night: 12 });
    for (const person of people) await person.workNight('2026-06-02');

    const payslips = await run('2026-06-01');
    expect(eachOnes(payslips, 'premium')).toEqual([[80_00], [80_00], []]);
    expect(eachOnes(payslips, 'night')).toEqual([[176_00], [132_00], [96_00]]);
    const { citations } = await people[2].call(payslipApi.myPayslip, { id: payslips[2].id });
    expect(citations.night).toMatch(/^Client contract, applied to your group from 1 Jun 2026; /);
    expect(citations.overtime).not.toMatch('Client');
    expect((await hr(lawApi.get, {})).premiums).toEqual(LAW.premiums);
    expect(await faultsOfPayslips(server.context.db)).toEqual([]);
    await verifyBooks(server.context);
  });

  test('price a correction by the group and the table that its day had', async () => {
    const { hr, hire, setRates, run } = await setUp();
    const [stayer, leaver, joiner] = [await hire(ACME), await hire(ACME), await hire()];
    await setRates(ACME, { night: 20 });
    await run('2026-06-01');
    await setRates(ACME, { night: 30 }, '2026-06-16');
    await setRates(ACME, {}, '2026-06-23');
    await hr(addLawTableApi.premiums, { ...LAW.premiums[0], from: '2026-06-24', night: 15 });
    await moveTo(hr, leaver, 'Support', '2026-06-16');
    await moveTo(hr, joiner, 'Acme', '2026-06-16');
    for (const person of [stayer, leaver, joiner])
      for (const date of ['2026-06-02', '2026-06-16', '2026-06-23', '2026-06-24']) await person.workNight(date);

    const payslips = await run('2026-06-16');
    expect(eachOnes(payslips, 'adjustment')).toEqual([[960_00], [960_00], [880_00]]);
    expect(eachOnes(payslips, 'night')).toEqual([[440_00], [280_00], [440_00]]);
    expect((await hr(payslipApi.get, { id: payslips[1].id })).citations.adjustment).toMatch('from 1 Jun 2026');
  });

  test('that reach a posted period are previewed and paid, and taken back if deleted', async () => {
    const { hr, admin, hire, setRates, run } = await setUp();
    for (const person of [await hire(ACME), await hire()]) await person.workNight('2026-06-02');
    await run('2026-06-01');
    const table = { ...ACME, from: '2026-06-01', source: 'Client contract', rates: { night: 20 } };
    const { effect } = await (await carefulCaller(server, admin.id)).lastLook(groupPremiumApi.add, table);
    expect(effect.people).toMatchObject([{ posted: [{ amount: 80_00 }] }]);

    const { id } = await setRates(ACME, table.rates);
    expect(eachOnes(await run('2026-06-16'), 'adjustment')).toEqual([[80_00], []]);
    await hr(groupPremiumApi.remove, { id });
    expect((await run('2026-07-01')).map(({ carry }) => carry.owed)).toEqual([{ night: -80_00 }, undefined]);
  });

  test('are refused below the law, for nobody, or with nothing in them', async () => {
    const { hr, hire, setRates, office } = await setUp();
    await hire(ACME);
    expect((await refusalOf(setRates(ACME, { night: 5 }))).code).toBe('below_legal_minimum');
    expect((await refusalOf(setRates({ department: 'Amce' }, { night: 20 }))).fields).toHaveProperty('department');
    expect((await refusalOf(setRates({ ...ACME, officeId: office.id }, { night: 20 }))).status).toBe(422);
    expect((await refusalOf(setRates(ACME, {}))).code).toBe('no_effect');
    const { id } = await hr(officeApi.create, { ...office, name: 'Cebu' });
    await setRates({ officeId: id }, { night: 20 });
    expect((await refusalOf(hr(officeApi.remove, { id }))).message).toBe('Cebu is used by 1 premium table.');
  });
});

describe('a group’s holidays', () => {
  const INDEPENDENCE_DAY = { name: 'Independence Day', date: '2026-06-12', type: 'regular' };

  async function setUp(now = undefined) {
    const company = await setUpPayroll(server, {}, now);
    const holiday = await company.hr(holidayApi.create, INDEPENDENCE_DAY);
    const swapTo = (date, group = {}) => company.hr(holidaySwapApi.add, { id: holiday.id, ...ACME, ...group, date });
    const hire = (fields = {}) => company.hire({ punchExempt: true, ...fields });
    return { ...company, holiday, hire, swapTo };
  }

  test('a swap moves the day off and its premium, on every screen', async () => {
    const { hr, hire, swapTo, run } = await setUp('2026-06-12 07:00');
    const [ana, ben] = [await hire({ ...ACME, punchExempt: false }), await hire({ punchExempt: false })];
    await swapTo('2026-06-19');

    const daysOffOf = async ({ call }) =>
      (await call(punchApi.timeClock, {})).days.flatMap(({ date, holidayName }) => (holidayName ? date : []));
    expect([await daysOffOf(ana), await daysOffOf(ben)]).toEqual([['2026-06-19'], ['2026-06-12']]);
    expect(await ana.call(timeRecordApi.myDay, { date: '2026-06-12' })).toMatchObject({
      holidayType: null,
      holidaySwaps: [{ to: '2026-06-19', applies: true }],
    });
    const leaveTypeId = (await hr(leaveTypeApi.create, { name: 'Vacation' })).id;
    const friday = { leaveTypeId, dateFrom: '2026-06-19', dateTo: '2026-06-19' };
    expect([
      (await ana.call(requestApi.leaveCost, friday)).days,
      (await ben.call(requestApi.leaveCost, friday)).days,
    ]).toEqual([0, 1]);
    const { rows } = await hr(rosterApi.week, { week: '2026-06-15' });
    const namesHoliday = ({ id }) => JSON.stringify(rows.find((row) => row.id === id)).includes('Independence Day');
    expect([ana, ben].map(namesHoliday)).toEqual([true, false]);

    server.clock.set(manila('2026-07-01 09:00'));
    for (const person of [ana, ben]) for (const date of ['2026-06-12', '2026-06-19']) await person.work(date);
    expect(eachOnes(await run('2026-06-01'), 'premium')).toEqual([[], [800_00]]);
    const later = await run('2026-06-16');
    expect(eachOnes(later, 'premium')).toEqual([[800_00], []]);
    expect((await hr(payslipApi.get, { id: later[0].id })).citations.premium).toMatch(
      'Independence Day is moved from 12 Jun 2026 to 19 Jun 2026 for your group',
    );
  });

  test.each(['2026-06-05', '2026-06-19'])('swapped to %s, everyone has it once', async (date) => {
    const { hr, hire, swapTo, run } = await setUp();
    const between = date < INDEPENDENCE_DAY.date ? '2026-06-08' : '2026-06-16';
    await hire(ACME);
    await moveTo(hr, await hire(ACME), 'Support', between);
    await moveTo(hr, await hire(), 'Acme', between);
    await hr(rosterApi.set, { entries: [{ employeeId: (await hire(ACME)).id, date, restDay: true }] });
    await hire({ ...ACME, ...(between < INDEPENDENCE_DAY.date ? { hiredOn: between } : { separatedOn: between }) });
    await swapTo(date);

    const payslips = [...(await run('2026-06-01')), ...(await run('2026-06-16'))].sort((a, b) =>
      a.employeeId.localeCompare(b.employeeId),
    );
    const paidOn = payslips.flatMap(({ lines }) =>
      lines.flatMap((line) => (line.code === 'holiday' ? line.dates : [])),
    );
    expect(paidOn).toEqual([date, date, '2026-06-12', '2026-06-12', '2026-06-12']);
  });

  test('whoever resigns before the new day gets the holiday back in their final pay', async () => {
    const { hr, hire, swapTo, run } = await setUp();
    const ana = await hire({ ...ACME, punchExempt: false });
    await swapTo('2026-07-03');
    await ana.work('2026-06-12');
    expect(eachOnes(await run('2026-06-01'), 'premium')).toEqual([[]]);
    await hr(separationApi.set, { id: ana.id, separatedOn: '2026-06-26', leavingReason: 'resigned' });
    expect(eachOnes(await run('2026-06-16'), 'adjustment')).toEqual([[800_00]]);
    await verifyBooks(server.context);
  });

  test('a swap that would cost a holiday is refused', async () => {
    const { hr, hire, swapTo } = await setUp();
    await hire(ACME);
    await hr(holidayApi.create, { name: 'Eid', date: '2026-06-17', type: 'regular' });
    for (const date of ['2026-06-12', '2026-06-17', '2027-06-19'])
      expect((await refusalOf(swapTo(date))).fields).toHaveProperty('date');
    await swapTo('2026-06-19');
    expect((await refusalOf(swapTo('2026-06-26', { department: 'acme' }))).message).toMatch('already keeps it');
  });

  test('a client’s are kept as well, never double the country’s, and survive an older program’s save', async () => {
    const { hr, hire, run } = await setUp();
    await hire(ACME);
    await hire();
    const clients = { type: 'regular', departments: ['Acme'] };
    await hr(holidayApi.create, { ...clients, name: 'Founders’ Day', date: '2026-06-12' });
    const { id, version } = await hr(holidayApi.create, { ...clients, name: 'King’s Birthday', date: '2026-06-09' });
    await hr(holidayApi.update, { id, version, name: 'King’s Birthday', date: '2026-06-08', type: 'regular' });

    const payslips = await run('2026-06-01');
    expect(eachOnes(payslips, 'holiday')).toEqual([[1600_00], [800_00]]);
    expect((await hr(payslipApi.get, { id: payslips[0].id })).citations.holiday).toMatch(
      /^King’s Birthday on 8 Jun 2026 is a holiday for your group; Labor Code/,
    );
  });
});
