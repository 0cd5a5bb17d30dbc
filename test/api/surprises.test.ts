import { beforeEach, describe, expect, test } from 'vitest';
import { LAW } from '@/server/rules/statutory/tables';
import { auditApi } from '@/shared/api/audit';
import { employeeApi, rateApi, scheduleApi } from '@/shared/api/employees';
import { termApi } from '@/shared/api/employments';
import { addLawTableApi, lawApi } from '@/shared/api/law';
import { officeApi } from '@/shared/api/offices';
import { punchReviewApi } from '@/shared/api/punch-review';
import { punchApi } from '@/shared/api/punches';
import { requestApi } from '@/shared/api/requests';
import { rosterApi } from '@/shared/api/roster';
import { shiftApi } from '@/shared/api/shifts';
import { workforceApi } from '@/shared/api/workforce';
import { refusalOf, serverForTests } from '@/test/support/api';
import { SALARIED, setUpPayroll } from '@/test/support/payroll';
import { carefulCaller } from '@/test/support/previews';

const server = serverForTests();
let company;
let hr;
let hire;
let app;

beforeEach(async () => {
  company = await setUpPayroll(server, {}, '2026-06-19 09:00');
  ({ hr, hire } = company);
  app = await carefulCaller(server, company.admin.id);
});

const chosen = (...people) => ({ only: people.map(({ id }) => id), count: people.length });
const ratesOf = async ({ id }) => (await hr(rateApi.list, { id })).map(({ amount }) => amount / 100);
const setRate = ({ id }, from, amount) => hr(rateApi.set, { id, from, kind: 'monthly', amount });

test('ordinary work is saved with no question', async () => {
  const ana = await hire();
  const { id } = ana;
  await ana.work('2026-06-01', '2026-06-17');
  await company.run('2026-06-01');
  const punches = ['08:00 in', '19:00 out'].map((each) => ({
    at: `2026-06-18T${each.slice(0, 5)}:00+08:00`,
    type: each.slice(6),
  }));
  const overtime = { type: 'ot', dateFrom: '2026-06-18', timeFrom: '17:00', timeTo: '19:00', approved: true };
  await app.save(rateApi.set, { id, from: '2026-06-16', kind: 'daily', amount: 850_00 });
  await app.save(rateApi.set, { id, from: '2026-06-16', kind: 'daily', amount: 840_00 });
  await app.save(workforceApi.change, { people: chosen(ana), raisePercent: 5, effectiveFrom: '2026-08-01' });
  await app.save(rosterApi.set, { entries: [{ employeeId: id, date: '2026-06-22', restDay: true }] });
  await app.save(punchApi.enter, { employeeId: id, reason: 'Logbook', punches });
  await app.save(requestApi.fileFor, { employeeId: id, reason: 'Agreed', ...overtime });
  const { rows } = await hr(punchReviewApi.list, { employeeId: id });
  await app.save(punchReviewApi.void, {
    id: rows.find(({ at }) => at.startsWith('2026-06-17')).id,
    reason: 'Not hers',
  });

  expect(await ratesOf(ana)).toEqual([800, 840, 882]);
  expect(await company.stored(await company.draft('2026-06-16'))).toMatchObject([{ gross: 2 * 840_00 + 262_50 }]);
});

describe('a change for many', () => {
  test('keeps a larger raise from the same day, and logs the rate that was really replaced', async () => {
    const ana = await hire({ ...SALARIED, rate: 28_750_00 });
    const ben = await hire({ ...SALARIED, rate: 28_750_00 });
    await setRate(ana, '2026-07-01', 33_000_00);
    const change = { people: chosen(ana, ben), raisePercent: 5, effectiveFrom: '2026-07-01' };
    const look = await app.lastLook(workforceApi.change, change);
    expect(look.asked).toEqual([expect.stringContaining('Ana Cruz 1 already has ₱33,000.00 a month')]);
    await app.save(workforceApi.change, change, look.token);
    expect(await ratesOf(ana)).toEqual([28_750, 33_000]);
    expect(await ratesOf(ben)).toEqual([28_750, 30_187.5]);

    await hr(workforceApi.change, { ...change, raisePercent: null, rate: 31_000_00, rateKind: 'monthly' });
    const { rows } = await hr(auditApi.list, { employeeId: ana.id });
    expect(JSON.stringify(rows[0])).toMatch(/₱33,000\.00.*₱31,000\.00/);
  });

  test('asks before it pays monthly staff by the day, or cuts anyone’s rate', async () => {
    const monthly = await hire(SALARIED);
    const look = await app.lastLook(workforceApi.change, { people: chosen(monthly), rate: 45_000_00 });
    expect(look.asked[0]).toContain('from ₱30,000.00 a month to ₱45,000.00 a day');

    const people = chosen(await hire({ rate: 695_00 }), await hire({ rate: 1100_00 }));
    const { asked, effect } = await app.lastLook(workforceApi.change, {
      people,
      rate: 755_00,
      effectiveFrom: '2026-07-01',
    });
    expect(asked).toEqual(['This is a pay cut for Ana Cruz 3, from ₱1,100.00 a day to ₱755.00 a day.']);
    expect(effect).toMatchObject({ affected: 2, gross: 11 * (60_00 - 345_00) });
    expect(await ratesOf(monthly)).toEqual([30_000]);
  });

  test('is not undone unseen by a later rate', async () => {
    const ana = await hire(SALARIED);
    await setRate(ana, '2026-09-01', 31_000_00);
    const change = { people: chosen(ana), effectiveFrom: '2026-07-01' };
    const drop = 'on 1 Sep 2026 they would drop from ₱32,000.00 a month to ₱31,000.00 a month';
    const typed = { rate: 32_000_00, rateKind: 'monthly', effectiveFrom: '2026-07-01' };
    for (const [route, input] of [
      [workforceApi.change, { ...change, ...typed }],
      [employeeApi.update, { ...(await hr(employeeApi.get, { id: ana.id })), ...typed }],
      [rateApi.set, { id: ana.id, from: '2026-07-01', kind: 'monthly', amount: typed.rate }],
    ])
      expect((await app.lastLook(route, input)).asked).toEqual([expect.stringContaining(drop)]);

    const { asked, token } = await app.lastLook(workforceApi.change, { ...change, raisePercent: 5 });
    expect(asked).toEqual([expect.stringContaining('They will keep ₱31,500.00 a month')]);
    await app.save(workforceApi.change, { ...change, raisePercent: 5 }, token);
    expect(await ratesOf(ana)).toEqual([30_000, 31_500, 31_500]);
  });

  test('goes on through a planned schedule, and says where a later entry ends it', async () => {
    const ana = await hire();
    const { id } = ana;
    const night = await hr(shiftApi.create, { name: 'Night', start: '22:00', end: '06:00' });
    const early = await hr(shiftApi.create, { name: 'Early', start: '06:00', end: '15:00' });
    const annex = await hr(officeApi.create, { ...company.office, name: 'Annex' });
    await hr(scheduleApi.set, { id, from: '2026-08-01', shiftId: company.shift.id, restDays: ['mon'] });
    await hr(scheduleApi.set, { id, from: '2026-09-01', shiftId: early.id, restDays: ['mon'] });
    await hr(termApi.set, { id, term: 'homeOfficeId', from: '2026-10-01', value: company.office.id });
    const change = { people: chosen(ana), shiftId: night.id, officeIds: [annex.id], effectiveFrom: '2026-07-01' };
    const { asked, token } = await app.lastLook(workforceApi.change, change);
    expect(asked).toEqual([
      'Ana Cruz 1 has a later schedule, so this change ends on 1 Sep 2026.',
      'Ana Cruz 1 has a later entry for “Home office”, so this change ends on 1 Oct 2026.',
    ]);
    await app.save(workforceApi.change, change, token);
    expect((await hr(scheduleApi.list, { id })).slice(2)).toMatchObject([
      { shiftId: night.id, restDays: ['mon'] },
      { shiftId: early.id },
    ]);
  });
});

test('deleting a premium table shows what it takes back from a posted period', async () => {
  const ana = await hire();
  const generous = { ...LAW.premiums.at(-1), from: '2026-06-01', night: 20 };
  const table = await hr(addLawTableApi.premiums, generous);
  const night = await hr(shiftApi.create, { name: 'Night', start: '22:00', end: '06:00', breakMin: 0 });
  await hr(rosterApi.set, { entries: [{ employeeId: ana.id, date: '2026-06-02', shiftId: night.id }] });
  await ana.enter('2026-06-02 22:00 in', '2026-06-03 06:00 out');
  expect((await app.lastLook(lawApi.remove, table)).questions).toMatchObject([{ key: 'earned_pay_cut' }]);
  await company.run('2026-06-01');
  expect(await app.lastLook(lawApi.remove, table)).toMatchObject({
    questions: [{ key: 'posted_pay' }],
    effect: { posted: -80_00 },
  });
});

test('a copied week or a rotation asks before it changes a day that was worked, on a payroll or not', async () => {
  const ana = await hire({ payGroupId: null, rate: null });
  const night = await hr(shiftApi.create, { name: 'Long night', start: '19:00', end: '07:00' });
  await hr(rosterApi.set, { entries: [{ employeeId: ana.id, date: '2026-06-16', shiftId: night.id }] });
  await ana.enter('2026-06-16 19:00 in', '2026-06-17 07:00 out');
  const steps = [{ shiftId: company.shift.id, days: 7 }];
  for (const [route, input] of [
    [rosterApi.copyLastWeek, { week: '2026-06-15' }],
    [rosterApi.rotate, { employeeIds: [ana.id], from: '2026-06-15', until: '2026-07-15', steps }],
  ])
    expect(await app.lastLook(route, input)).toMatchObject({
      questions: [{ key: 'worked_time_cut' }],
      effect: { people: [{ days: [{ date: '2026-06-16', beforeMin: 660, afterMin: 0 }] }] },
    });
});

test('what can’t be meant is refused, and what hardly can is asked about', async () => {
  const ana = await hr(employeeApi.get, { id: (await hire()).id });
  const faultsOf = async (changes) =>
    Object.keys((await refusalOf(hr(employeeApi.update, { ...ana, ...changes }))).fields);
  const keysOf = async (route, input) => (await app.lastLook(route, input)).questions.map(({ key }) => key);
  expect(await faultsOf({ birthDate: '2031-03-04' })).toEqual(['birthDate']);
  expect(await faultsOf({ birthDate: '2021-03-04' })).toEqual(['birthDate']);
  expect(await faultsOf({ role: 'admin', email: null })).toEqual(['email']);
  expect(await keysOf(employeeApi.update, { ...ana, birthDate: '2011-03-04' })).toEqual(['hired_too_young']);
  expect(await keysOf(employeeApi.update, { ...ana, birthDate: '1901-03-04' })).toEqual(['very_old']);
  const another = { ...ana, employeeNo: 'X', email: null, hiredOn: '2026-07-01', rate: 30_000_00 };
  expect(await keysOf(employeeApi.create, another)).toEqual(['unusual_first_rate']);
  await app.save(employeeApi.create, another, (await app.lastLook(employeeApi.create, another)).token);

  const dubai = { ...company.office, name: 'Dubai', lat: 25.2, lng: 55.27 };
  expect(await keysOf(officeApi.create, dubai)).toEqual(['office_abroad']);
  await app.save(officeApi.update, { ...(await hr(officeApi.create, dubai)), radiusM: 200 });
});

test('a write that can never take effect is refused', async () => {
  const { id } = await hire({ separatedOn: '2026-06-10', leavingReason: 'resigned' });
  const shiftId = company.shift.id;
  for (const [route, input] of [
    [rateApi.set, { id, from: '2026-06-11', kind: 'daily', amount: 900_00 }],
    [scheduleApi.set, { id, from: '2026-06-11', shiftId, restDays: ['mon'] }],
    [rosterApi.set, { entries: [{ employeeId: id, date: '2026-06-11', shiftId }] }],
    [rosterApi.rotate, { employeeIds: [id], from: '2026-07-01', until: '2026-07-07', steps: [{ shiftId, days: 7 }] }],
    [addLawTableApi.sss, { ...LAW.sss.at(-1), from: '2016-06-01' }],
  ])
    expect(await refusalOf(hr(route, input))).toMatchObject({ status: 422, code: 'no_effect' });
});
