import { expect, test } from 'vitest';
import { runPayroll } from '@/dev/company/steps';
import { remindApprovers } from '@/server/features/requests/reminders';
import { chainSetApi } from '@/shared/api/approval-chains';
import { adminApprovalApi, approvalApi } from '@/shared/api/approvals';
import { employeeApi } from '@/shared/api/employees';
import { leaveTypeApi } from '@/shared/api/leave';
import { payslipApi } from '@/shared/api/payslips';
import { profileApi } from '@/shared/api/profile';
import { requestApi } from '@/shared/api/requests';
import { standInApi, standInCandidateApi } from '@/shared/api/stand-ins';
import { pesos } from '@/shared/money';
import { refusalOf, serverForTests } from '@/test/support/api';
import { manila } from '@/test/support/company';
import { titlesSentTo } from '@/test/support/messages';
import { decide, OVERTIME, setUpReportingLine, UP_THE_LINE } from '@/test/support/requests';

const server = serverForTests();

const THIS_WEEK = { dateFrom: '2026-06-01', dateTo: '2026-06-05' };
const queueOf = async (call, api = approvalApi) => (await call(api.queue, {})).rows.map(({ id }) => id);

/** Noel reports to Marco too, and requests go up the line. */
async function setUp() {
  const company = await setUpReportingLine(server);
  await company.hr(chainSetApi.set, UP_THE_LINE);
  return {
    ...company,
    noel: await company.hire({ firstName: 'Noel', lastName: 'Tan', supervisorId: company.marco.id }),
  };
}

test('a stand-in gets waiting and new requests on their dates only, and what they approve is paid', async () => {
  const { hr, payGroup, ana, marco, grace, noel } = await setUp();
  const waiting = await ana.call(requestApi.file, OVERTIME);
  await marco.call(standInApi.add, { standInId: noel.id, dateFrom: '2026-06-02', dateTo: '2026-06-03' });
  expect(await noel.call(profileApi.get, {})).toMatchObject({ isApprover: true });
  expect(await refusalOf(decide(noel, waiting, 'approve'))).toMatchObject({ status: 404 });

  server.clock.set(manila('2026-06-02 09:00'));
  await ana.enter('2026-06-01 08:00 in', '2026-06-01 19:00 out');
  await remindApprovers.run(server.context);
  await remindApprovers.run(server.context);
  const later = await ana.call(requestApi.file, { ...OVERTIME, dateFrom: '2026-06-16' });
  expect(later.waiting[0]).toMatchObject({ approverName: 'Marco Villanueva', standInName: 'Noel Tan' });
  expect(await titlesSentTo(server, noel)).toEqual([
    'Noel Tan stands in for Marco Villanueva',
    '1 request waits for you',
    'Overtime request from Ana Cruz',
  ]);
  expect(await queueOf(noel.call)).toEqual([waiting.id, later.id]);
  await decide(noel, waiting, 'approve');
  await decide(grace, waiting, 'approve');
  expect((await marco.call(requestApi.get, { id: waiting.id })).events.slice(1)).toMatchObject([
    { actorName: 'Noel Tan', onBehalfOfName: 'Marco Villanueva' },
    { actorName: 'Grace Lim', onBehalfOfName: null },
  ]);

  server.clock.set(manila('2026-06-04 00:00'));
  expect([await queueOf(noel.call), await queueOf(marco.call)]).toEqual([[], [later.id]]);
  expect(await refusalOf(noel.call(requestApi.get, { id: later.id }))).toMatchObject({ status: 404 });
  server.clock.set(manila('2026-06-17 09:00'));
  const payPeriodId = await runPayroll(hr, payGroup.id, '2026-06-01');
  expect((await hr(payslipApi.list, { payPeriodId, employeeId: ana.id })).rows).toMatchObject([
    { gross: pesos(800 + 250) },
  ]);
});

test('what a stand-in may not decide goes to HR: their own request, and a second tier', async () => {
  const { hr, ana, marco, grace, noel } = await setUp();
  await marco.call(standInApi.add, { standInId: noel.id, ...THIS_WEEK });
  await hr(standInApi.addFor, { employeeId: grace.id, standInId: noel.id, ...THIS_WEEK });
  const own = await noel.call(requestApi.file, OVERTIME);
  const anas = await ana.call(requestApi.file, OVERTIME);
  expect(await refusalOf(decide(noel, own, 'approve'))).toMatchObject({ status: 403 });
  await decide(noel, anas, 'approve');
  expect(await refusalOf(decide(noel, anas, 'approve'))).toMatchObject({ status: 409 });
  expect(await queueOf(noel.call)).toEqual([]);
  expect(await queueOf(hr, adminApprovalApi)).toEqual([own.id, anas.id]);
  expect(await hr(adminApprovalApi.decide, { ids: [own.id, anas.id], action: 'approve' })).toMatchObject({
    decided: 2,
  });
});

test('HR takes over from a stand-in who goes away or leaves, and removing one gives the requests back', async () => {
  const { hr, ana, marco, grace, noel } = await setUp();
  const { id } = await ana.call(requestApi.file, OVERTIME);
  const standIn = await marco.call(standInApi.add, { standInId: noel.id, ...THIS_WEEK });
  const onward = await noel.call(standInApi.add, { standInId: grace.id, ...THIS_WEEK });
  expect([await queueOf(grace.call), await queueOf(hr, adminApprovalApi)]).toEqual([[], [id]]);
  await noel.call(standInApi.remove, { id: onward.id });
  expect(await refusalOf(noel.call(standInApi.remove, { id: standIn.id }))).toMatchObject({ status: 404 });
  expect(await queueOf(hr, adminApprovalApi)).toEqual([]);

  await hr(employeeApi.archive, { id: noel.id, archived: true });
  expect(await queueOf(hr, adminApprovalApi)).toEqual([id]);
  await hr(standInApi.removeFor, { employeeId: marco.id, id: standIn.id });
  expect([await queueOf(marco.call), await queueOf(hr, adminApprovalApi)]).toEqual([[id], []]);
});

test('an approver chooses among their team and other approvers, for days that are free', async () => {
  const { hire, ana, marco, grace, noel } = await setUp();
  const stranger = await hire();
  const { rows } = await marco.call(standInCandidateApi.list, {});
  expect(rows.map(({ name }) => name)).toEqual(['Ana Cruz', 'Grace Lim', 'Noel Tan']);
  expect(await refusalOf(ana.call(standInCandidateApi.list, {}))).toMatchObject({ status: 403 });

  const faultOf = async (person, fields) =>
    (await refusalOf(person.call(standInApi.add, { standInId: noel.id, ...THIS_WEEK, ...fields }))).fields;
  await marco.call(standInApi.add, { standInId: noel.id, ...THIS_WEEK });
  expect((await faultOf(marco, { dateFrom: '2026-06-05', dateTo: '2026-06-09' })).dateFrom).toMatch(
    /already stands in/,
  );
  expect((await faultOf(grace, { standInId: marco.id })).standInId).toMatch(/away on some/);
  expect((await faultOf(grace, { dateFrom: '2026-05-01', dateTo: '2026-05-31' })).dateTo).toMatch(/has passed/);
  for (const { id } of [stranger, grace]) expect(await faultOf(grace, { standInId: id })).toHaveProperty('standInId');
});

test('an approver whose leave is approved is asked for a stand-in, unless they have one', async () => {
  const { hr, ana, marco, grace, noel } = await setUp();
  const { id: leaveTypeId } = await hr(leaveTypeApi.create, { name: 'Vacation' });
  await grace.call(standInApi.add, { standInId: noel.id, ...THIS_WEEK });
  const leave = { type: 'leave', leaveTypeId, ...THIS_WEEK, reason: 'Rest', approved: true };
  for (const person of [ana, marco, grace]) {
    await hr(requestApi.fileFor, { ...leave, employeeId: person.id });
    const titles = await titlesSentTo(server, person);
    expect(titles.includes('Who approves while you are away?')).toBe(person === marco);
  }
});
