import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { runPayroll } from '@/dev/company/steps';
import { requests } from '@/server/db/schema/requests';
import { approvalApi } from '@/shared/api/approvals';
import { auditApi } from '@/shared/api/audit';
import { holidayApi } from '@/shared/api/holidays';
import { leaveTypeApi } from '@/shared/api/leave';
import { payslipApi } from '@/shared/api/payslips';
import { requestPreviewApi } from '@/shared/api/request-previews';
import { requestApi } from '@/shared/api/requests';
import { shiftApi } from '@/shared/api/shifts';
import { timeRecordApi } from '@/shared/api/time-records';
import { describeWhen } from '@/shared/request-wording';
import { refusalOf, serverForTests } from '@/test/support/api';
import { manila } from '@/test/support/company';
import { decide, setUpApprovers } from '@/test/support/requests';

const server = serverForTests();

const MONDAY = '2026-06-01';
const claimOf = (type, timeFrom, timeTo, more = {}) => ({ type, dateFrom: MONDAY, timeFrom, timeTo, ...more });
const file = (person, claim) => person.call(requestApi.file, { ...claim, reason: 'Stock count' });
const preview = (person, claim) => person.call(requestPreviewApi.preview, { ...claim, dates: claim.dates?.join() });
const dayOf = (person, date = MONDAY) => person.call(timeRecordApi.myDay, { date });

async function setUp(now) {
  const company = await setUpApprovers(server);
  server.clock.set(manila(now));
  const approve = async (person, claim) => decide(company.marco, await file(person, claim), 'approve');
  const hireOn = async (terms) =>
    company.hire({ shiftId: (await company.hr(shiftApi.create, { name: 'Other', ...terms })).id });
  return { ...company, approve, hireOn };
}

/** The preview and the filing must refuse alike. */
async function faultsOf(person, claim) {
  const { fields } = await refusalOf(file(person, claim));
  expect(await preview(person, claim)).toMatchObject({ refusal: fields, effect: null, pay: null });
  return fields;
}

test('a missed out at 5:30 AM is refused with the time that was meant', async () => {
  const { ana } = await setUp('2026-06-01 18:00');
  await ana.enter('2026-06-01 07:58 in');
  expect((await faultsOf(ana, claimOf('missed_punch', null, '05:30'))).timeTo).toContain('Did you mean 5:30 PM?');
  expect(await preview(ana, claimOf('missed_punch', null, '17:30'))).toMatchObject({
    refusal: null,
    times: [{ from: null, to: '2026-06-01T17:30:00.000+08:00' }],
    effect: { days: [{ before: { regularMin: 0 }, after: { regularMin: 480 } }] },
    pay: 800_00,
  });
});

test('a request that can have no effect is refused on its field', async () => {
  const { hr, hire, ana, approve } = await setUp('2026-06-10 09:00');
  const leave = { type: 'leave', leaveTypeId: (await hr(leaveTypeApi.create, { name: 'Vacation' })).id };
  const onLeave = { dateFrom: '2026-06-03' };
  await approve(ana, { ...leave, ...onLeave });
  const manager = await hire({ overtimeExempt: true });
  const leaver = await hire({ separatedOn: '2026-06-15', leavingReason: 'resigned' });
  const unassigned = await hire({ shiftId: null, payGroupId: null, rate: null });
  for (const [person, claim, field, reason] of [
    [ana, claimOf('ot', '19:00', '17:00'), 'timeTo', '22 h'],
    [ana, claimOf('ot', '09:00', '16:00'), 'timeFrom', 'inside the shift'],
    [manager, claimOf('ot', '17:00', '19:00'), 'type', 'exempt'],
    [ana, claimOf('ot', '17:00', '19:00', onLeave), 'dateFrom', 'paid leave'],
    [ana, claimOf('missed_punch', '08:00', '17:00', onLeave), 'dateFrom', 'paid leave'],
    [ana, claimOf('missed_punch', '02:00', null), 'timeFrom', 'Did you mean 2:00 PM?'],
    [ana, { ...leave, dateFrom: '2026-06-07' }, 'dateFrom', 'only rest days'],
    [ana, claimOf('ob', null, null, { dateFrom: '2026-06-06', dateTo: '2026-06-07' }), 'timeFrom', 'Give the times'],
    [ana, claimOf('ob', '08:00', '17:00', { dayFrom: 1 }), 'timeFrom', 'Change the date'],
    [ana, claimOf('ot', '17:00', '19:00', { dayFrom: -1 }), 'timeFrom', 'Change the date'],
    [ana, claimOf('ot', '17:00', '19:00', { dayFrom: 0, dayTo: 1 }), 'timeTo', 'within 24 hours'],
    [leaver, claimOf('ot', '17:00', '19:00', { dateFrom: '2026-06-16' }), 'dateFrom', 'after the last day'],
    [unassigned, claimOf('ot', '17:00', '19:00'), 'dateFrom', 'No shift'],
  ] as const)
    expect(await faultsOf(person, claim)).toEqual({ [field]: expect.stringContaining(reason) });
});

test('a request that later punches could give an effect is taken', async () => {
  const { hr, ana, approve, hireOn } = await setUp('2026-06-01 18:00');
  const flexible = await hireOn({ start: '07:00', latestStart: '10:00', end: '16:00' });
  const { id: leaveTypeId } = await hr(leaveTypeApi.create, { name: 'Vacation' });
  await approve(ana, { type: 'leave', leaveTypeId, dateFrom: '2026-06-02', half: 'second' });
  await hr(holidayApi.create, { name: 'Independence Day', date: '2026-06-12', type: 'regular' });
  for (const [person, claim] of [
    [ana, claimOf('ot', '16:00', '18:00')],
    [ana, claimOf('ot', '12:00', '13:00')],
    [ana, claimOf('ot', '03:00', '05:00', { dayFrom: 1 })],
    [ana, claimOf('ot', '13:00', '16:00', { dateFrom: '2026-06-02' })],
    [ana, claimOf('ot', '08:00', '17:00', { dateFrom: '2026-06-06' })],
    [ana, claimOf('ot', '08:00', '17:00', { dateFrom: '2026-06-12' })],
    [ana, claimOf('missed_punch', null, '17:00')],
    [flexible, claimOf('ot', '16:00', '18:00')],
  ])
    expect(await preview(person, claim)).toMatchObject({ refusal: null, pay: 0 });
});

test('a wrong approved missed punch does not block the right one, and reads as it was filed', async () => {
  const { ana, approve } = await setUp('2026-06-02 09:00');
  await ana.enter('2026-06-01 07:58 in');
  const { id } = await approve(ana, claimOf('missed_punch', null, '15:00'));
  // As release 1.1 stored it.
  await server.context.db.update(requests).set({ timeTo: '05:30', days: null }).where(eq(requests.id, id));
  const wrong = await ana.call(requestApi.get, { id });
  expect([describeWhen(wrong), wrong.times, wrong.day.regularMin]).toEqual(['Mon, 1 Jun 2026 · Out 5:30 AM', null, 0]);

  await approve(ana, claimOf('missed_punch', null, '17:30'));
  expect(await dayOf(ana)).toMatchObject({ regularMin: 480 });
  expect((await faultsOf(ana, claimOf('missed_punch', null, '17:30'))).dateFrom).toContain('overlaps');
});

test('a missed punch that an approved one would override is refused until HR cancels that one', async () => {
  const { hr, ana, approve } = await setUp('2026-06-02 09:00');
  await approve(ana, claimOf('missed_punch', '07:00', null));
  const { id } = await approve(ana, claimOf('missed_punch', null, '23:30'));
  expect((await faultsOf(ana, claimOf('missed_punch', '09:00', null))).timeFrom).toContain('clock-in at 7:00 AM');
  expect((await faultsOf(ana, claimOf('missed_punch', null, '15:30'))).timeTo).toContain('clock-out at 11:30 PM');

  await hr(requestApi.decideAsAdmin, { id, action: 'cancel', remark: 'Wrong time' });
  await approve(ana, claimOf('missed_punch', null, '15:30'));
  expect(await dayOf(ana)).toMatchObject({ regularMin: 390 });
});

test('a day with break punches takes two missed outs, but not the same one twice', async () => {
  const { ana } = await setUp('2026-06-02 09:00');
  await ana.enter('2026-06-01 08:00 in', '2026-06-01 13:00 in');
  await file(ana, claimOf('missed_punch', null, '12:00'));
  await file(ana, claimOf('missed_punch', null, '17:00'));
  expect((await faultsOf(ana, claimOf('missed_punch', null, '17:05'))).dateFrom).toContain('Out 5:00 PM');
});

test('a missed out can end overtime that still waits for its approver', async () => {
  const { ana } = await setUp('2026-06-02 09:00');
  await ana.enter('2026-06-01 08:00 in');
  expect((await faultsOf(ana, claimOf('missed_punch', null, '03:00'))).timeTo).toContain('file that overtime first');
  await file(ana, claimOf('ot', '17:00', '03:00'));
  expect(await file(ana, claimOf('missed_punch', null, '03:00'))).toMatchObject({ dayTo: 1 });
});

test('official business from Saturday to Sunday pays both rest days', async () => {
  const { ana, approve } = await setUp('2026-06-08 07:00');
  const trip = claimOf('ob', '08:00', '17:00', { dateFrom: '2026-06-06', dateTo: '2026-06-07' });
  expect(await preview(ana, trip)).toMatchObject({ pay: 2080_00 });
  await approve(ana, trip);
  expect(await ana.call(payslipApi.soFar, {})).toMatchObject([{ gross: 2080_00 }]);
});

test('official business skips the rest days among its workdays, unless they are named', async () => {
  const { ana, approve } = await setUp('2026-06-09 07:00');
  const trip = claimOf('ob', '08:00', '17:00', { dateFrom: '2026-06-05', dateTo: '2026-06-08' });
  expect(await preview(ana, trip)).toMatchObject({
    calendar: [{ dayOff: null }, { dayOff: 'Rest day' }, { dayOff: 'Rest day' }, { dayOff: null }],
    times: [{ date: '2026-06-05' }, { date: '2026-06-08' }],
    pay: 1600_00,
  });
  const dates = ['2026-06-05', '2026-06-06', '2026-06-08'];
  expect(await preview(ana, { ...trip, dates })).toMatchObject({ pay: 2640_00 });
  expect(describeWhen(await approve(ana, { ...trip, dates }))).toBe('3 days in 5–8 Jun 2026 · 8:00 AM – 5:00 PM');
  expect(await dayOf(ana, '2026-06-07')).toMatchObject({ regularMin: 0, requests: [] });
  expect((await refusalOf(file(ana, { ...trip, dates: ['2026-06-09'] }))).fields).toHaveProperty('dates');
});

test('a night worker’s morning overtime goes to the shift just worked, and is shown with its real date', async () => {
  const { hr, marco, hireOn } = await setUp('2026-06-02 08:10');
  const noel = await hireOn({ start: '22:00', end: '06:00' });
  await noel.enter('2026-06-01 22:00 in', '2026-06-02 08:00 out');
  const start = await noel.call(requestPreviewApi.start, { type: 'ot' });
  expect(start).toEqual({ dateFrom: MONDAY, timeFrom: '06:00', dayFrom: 1, timeTo: '08:00', dayTo: 1 });

  const filed = await hr(requestApi.fileFor, { type: 'ot', ...start, employeeId: noel.id, reason: 'Late relief' });
  const when = /Mon, 1 Jun.* shift · Tue, 2 Jun.*, 6:00 AM – 8:00 AM/;
  expect((await server.inbox.take(marco.email, 'Overtime request')).text).toMatch(when);
  expect((await hr(auditApi.list, { employeeId: noel.id, limit: 1 })).rows[0].subject).toMatch(when);
  await decide(marco, filed, 'approve');
  expect(await dayOf(noel)).toMatchObject({ paidOtMin: 120, requests: [{ dayFrom: 1, dayTo: 1 }] });
});

test('overtime until 2 AM shows its approver the punch that it brings in, and no pesos', async () => {
  const { hr, ana, marco } = await setUp('2026-06-02 07:00');
  await ana.enter('2026-06-01 08:00 in', '2026-06-02 02:00 out');
  const claim = { type: 'ot' as const, ...(await ana.call(requestPreviewApi.start, { type: 'ot' })) };
  expect(claim).toMatchObject({ dateFrom: MONDAY, timeFrom: '17:00', timeTo: '02:00' });
  const pay = 800_00 + 5 * 125_00 + 4 * 137_50;
  expect(await preview(ana, claim)).toMatchObject({ pay });
  expect((await ana.call(payslipApi.soFar, {}))[0].atStake).toMatchObject([{ type: 'ot', dayTo: 1, amount: pay }]);
  const asHr = await hr(requestPreviewApi.previewFor, { ...claim, employeeId: ana.id });

  await file(ana, claim);
  const [card] = (await marco.call(approvalApi.queue, {})).rows;
  const punches = [{ type: 'in' }, { type: 'out', at: '2026-06-02T02:00:00.000+08:00' }];
  expect(card.effect.days).toMatchObject([
    { before: { punches, regularMin: 0 }, after: { regularMin: 480, paidOtMin: 540 } },
  ]);
  expect(card.effect).toEqual(asHr.effect);
  expect(JSON.stringify([card, asHr])).not.toContain('"pay"');
});

test('a neighbouring day that gives up a punch is shown too', async () => {
  const { ana } = await setUp('2026-06-02 07:00');
  await ana.enter('2026-06-01 08:00 in', '2026-06-02 05:00 out');
  expect((await preview(ana, claimOf('ot', '17:00', '05:00'))).effect.days).toMatchObject([
    { after: { date: MONDAY, paidOtMin: 720 } },
    { before: { date: '2026-06-02', exceptions: ['no_in'] }, after: { exceptions: [], punches: [] } },
  ]);
});

test('the pesos for a posted day are what the next payslip then pays, with the holiday that it earns', async () => {
  const { hr, payGroup, ana, approve } = await setUp('2026-07-02 09:00');
  await hr(holidayApi.create, { name: 'Holiday', date: '2026-06-16', type: 'regular' });
  await runPayroll(hr, payGroup.id, MONDAY);
  const claim = claimOf('missed_punch', '08:00', '17:00', { dateFrom: '2026-06-15' });
  expect(await preview(ana, claim)).toMatchObject({ pay: 1600_00, effect: { days: [{ before: { locked: true } }] } });
  await approve(ana, claim);
  await runPayroll(hr, payGroup.id, '2026-06-16');
  expect((await ana.call(payslipApi.mine, {})).rows[0]).toMatchObject({ gross: 1600_00 });
});
