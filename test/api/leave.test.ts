import { expect, test } from 'vitest';
import { computeDraft, findPeriodId, runPayroll } from '@/dev/company/steps';
import { approvalApi } from '@/shared/api/approvals';
import { employeeApi } from '@/shared/api/employees';
import { holidayApi } from '@/shared/api/holidays';
import { leaveApi, leaveTypeApi } from '@/shared/api/leave';
import { requestApi } from '@/shared/api/requests';
import { rosterApi } from '@/shared/api/roster';
import { timeRecordApi } from '@/shared/api/time-records';
import { refusalOf, serverForTests } from '@/test/support/api';
import { manila } from '@/test/support/company';
import { decide, setUpApprovers } from '@/test/support/requests';

const server = serverForTests();

const fileLeave = (person, type, dateFrom, fields = {}) =>
  person.call(requestApi.file, { type: 'leave', leaveTypeId: type.id, dateFrom, reason: 'Family', ...fields });
const creditsOf = async (person, type) =>
  (await person.call(leaveApi.myBalances, {})).find(({ leaveTypeId }) => leaveTypeId === type.id).credits;

async function setUpVacation(days) {
  const company = await setUpApprovers(server);
  return { ...company, vacation: await company.hr(leaveTypeApi.create, { name: 'Vacation', grant: 'yearly', days }) };
}

async function setUpStatutory() {
  const company = await setUpApprovers(server);
  expect(await company.hr(leaveApi.addStatutory, {})).toEqual({ added: 8 });
  const { rows } = await company.hr(leaveTypeApi.list, {});
  return { ...company, named: (start) => rows.find(({ name }) => name.startsWith(start)) };
}

test('two requests can’t both spend the last day of leave', async () => {
  const { ana, vacation } = await setUpVacation(1);
  const results = await Promise.allSettled(
    ['2026-06-08', '2026-06-09', '2026-06-10'].map((date) => fileLeave(ana, vacation, date)),
  );
  const refusal = { leaveTypeId: 'This takes 1 day, and the balance of Vacation is 1 day short.' };
  expect(results.flatMap(({ reason }) => reason?.fields ?? [])).toEqual([refusal, refusal]);
  expect(await creditsOf(ana, vacation)).toEqual({ balance: 1, booked: 0, pending: 1, available: 0 });

  await decide(ana, results.find(({ value }) => value).value, 'cancel');
  await fileLeave(ana, vacation, '2026-06-08', { half: 'first' });
  expect(await fileLeave(ana, vacation, '2026-06-08', { half: 'second' })).toMatchObject({ leave: { days: 0.5 } });
});

test('a later holiday or roster changes the days that a leave costs', async () => {
  const { hr, ana, marco, vacation } = await setUpVacation(10);
  const filed = await fileLeave(ana, vacation, '2026-06-10', { dateTo: '2026-06-16' });
  expect((await marco.call(approvalApi.queue, {})).rows).toMatchObject([
    { leave: { days: 5 }, credits: { balance: 10, available: 5 } },
  ]);
  await decide(marco, filed, 'approve');
  server.clock.set(manila('2026-06-20 09:00'));
  expect((await creditsOf(ana, vacation)).balance).toBe(5);

  await hr(holidayApi.create, { date: '2026-06-12', name: 'Independence Day', type: 'regular' });
  expect((await creditsOf(ana, vacation)).balance).toBe(6);
  await hr(rosterApi.set, { entries: [{ employeeId: ana.id, date: '2026-06-15', restDay: true }] });
  expect(
    (await ana.call(leaveApi.myLedger, { leaveTypeId: vacation.id })).map(({ date, balance }) => [date, balance]),
  ).toEqual([
    ['2026-01-01', 10],
    ['2026-06-10', 9],
    ['2026-06-11', 8],
    ['2026-06-16', 7],
  ]);
});

test('leave that an adjustment has since uncovered can’t be approved', async () => {
  const { hr, ana, marco, vacation } = await setUpVacation(2);
  const [first, second] = [await fileLeave(ana, vacation, '2026-06-08'), await fileLeave(ana, vacation, '2026-06-09')];
  const adjust = (days) => hr(leaveApi.adjust, { id: ana.id, leaveTypeId: vacation.id, days, note: 'Taken in March' });
  expect((await refusalOf(adjust(-3))).fields).toEqual({ days: 'The balance is only 2 days.' });
  await adjust(-1);
  await decide(marco, second, 'approve');
  expect((await refusalOf(decide(marco, first, 'approve'))).message).toContain('1 day short');
});

test('editing a type leaves approved days and earlier ledger lines alone', async () => {
  const { hr, ana, marco, vacation } = await setUpVacation(10);
  await decide(marco, await fileLeave(ana, vacation, '2026-06-01'), 'approve');
  server.clock.set(manila('2026-06-05 09:00'));
  expect((await refusalOf(hr(leaveTypeApi.update, { ...vacation, paid: false }))).fields).toHaveProperty('paid');
  await hr(leaveTypeApi.update, { ...vacation, days: 15 });
  expect((await ana.call(timeRecordApi.myDay, { date: '2026-06-01' })).leave).toMatchObject({ paid: true });
  expect(await hr(leaveApi.ledger, { id: ana.id, leaveTypeId: vacation.id })).toMatchObject([
    { kind: 'grant', days: 10 },
    { kind: 'use', days: -1 },
    { kind: 'rule_change', date: '2026-06-05', days: 5, balance: 14 },
  ]);
});

test('a type with only a name has no limit, and an archived one is not offered', async () => {
  const { hr, ana } = await setUpApprovers(server);
  const type = await hr(leaveTypeApi.create, { name: 'Unpaid leave', paid: false });
  expect(await fileLeave(ana, type, '2026-07-01', { dateTo: '2026-07-31' })).toMatchObject({ leave: { days: 23 } });
  expect(await creditsOf(ana, type)).toBeNull();
  await hr(leaveTypeApi.archive, { id: type.id, archived: true });
  expect((await refusalOf(fileLeave(ana, type, '2026-08-03'))).fields).toHaveProperty('leaveTypeId');
});

test('leave per event needs no credits, and maternity counts calendar days with no pay for time', async () => {
  const { hr, hire, ana, marco, named } = await setUpStatutory();
  await hr(leaveTypeApi.update, { ...named('Service'), name: 'SIL' });
  expect(await hr(leaveApi.addStatutory, {})).toEqual({ added: 0 });

  const maternity = await fileLeave(ana, named('Maternity'), '2026-06-01', { dateTo: '2026-09-13' });
  expect(await decide(marco, maternity, 'approve')).toMatchObject({ leave: { days: 105 } });
  expect((await ana.call(timeRecordApi.myDay, { date: '2026-06-01' })).leave).toMatchObject({ paid: false });

  const paternity = { leaveTypeId: named('Paternity').id, dateFrom: '2026-06-01' };
  expect(await marco.call(requestApi.leaveCost, { ...paternity, dateTo: '2026-06-09' })).toEqual({
    days: 7,
    refusal: null,
  });
  expect((await marco.call(requestApi.leaveCost, { ...paternity, dateTo: '2026-06-10' })).refusal).toContain(
    'at most 7',
  );
  const joiner = await hire({ hiredOn: '2026-03-02' });
  expect((await refusalOf(fileLeave(joiner, named('Special'), '2026-06-08'))).message).toContain('from 2 Sep 2026');
});

test('a change from today keeps the one planned for next year, and both are shown', async () => {
  const { hr, ana, vacation } = await setUpVacation(12);
  const planned = await hr(leaveTypeApi.update, { ...vacation, days: 15, effectiveFrom: '2027-01-01' });
  expect(planned).toMatchObject({ days: 12, planned: [{ days: 15 }] });
  await hr(leaveTypeApi.update, { ...planned, days: 14, serviceMonths: 6 });
  expect((await hr(leaveTypeApi.list, {})).rows).toMatchObject([
    { days: 14, planned: [{ from: '2027-01-01', days: 15, serviceMonths: 6 }] },
  ]);
  expect((await creditsOf(ana, vacation)).balance).toBe(14);
  server.clock.set(manila('2027-01-01 08:00'));
  expect((await creditsOf(ana, vacation)).balance).toBe(29);
});

test('someone rehired after their final pay starts a new ledger', async () => {
  const { hr, hire, payGroup } = await setUpApprovers(server);
  const vacation = await hr(leaveTypeApi.create, { name: 'Vacation', grant: 'yearly', days: 12, convertible: true });
  const leaver = await hire({ separatedOn: '2026-06-15' });
  await hr(leaveApi.adjust, { id: leaver.id, leaveTypeId: vacation.id, days: -2, note: 'Taken in May' });
  server.clock.set(manila('2026-09-01 08:00'));
  await runPayroll(hr, payGroup.id, '2026-06-01');
  await hr(employeeApi.update, { ...leaver, hiredOn: '2026-09-01', separatedOn: null });
  expect(await leaver.call(leaveApi.myLedger, { leaveTypeId: vacation.id })).toEqual([
    { date: '2026-09-01', kind: 'grant', days: 4, balance: 4 },
  ]);
});

test('a final pay that is only a draft settles no leave', async () => {
  const { hr, hire, payGroup } = await setUpApprovers(server);
  const vacation = await hr(leaveTypeApi.create, { name: 'Vacation', grant: 'yearly', days: 12, convertible: true });
  const leaver = await hire({ separatedOn: '2026-06-15' });
  await hr(leaveApi.adjust, { id: leaver.id, leaveTypeId: vacation.id, days: 3, note: 'Brought forward' });
  server.clock.set(manila('2026-06-20 08:00'));
  await computeDraft(hr, await findPeriodId(hr, payGroup.id, '2026-06-01'));
  await hr(employeeApi.update, { ...leaver, separatedOn: null });
  expect((await creditsOf(leaver, vacation)).balance).toBe(15);
});
