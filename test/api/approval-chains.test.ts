import { expect, test } from 'vitest';
import { actingAs } from '@/dev/company/actors';
import { handOverFromLeavers } from '@/server/features/requests/leavers';
import { remindApprovers } from '@/server/features/requests/reminders';
import { approvalChainApi, chainSetApi } from '@/shared/api/approval-chains';
import { adminApprovalApi } from '@/shared/api/approvals';
import { approverApi } from '@/shared/api/approvers';
import { employeeApi } from '@/shared/api/employees';
import { officeApi } from '@/shared/api/offices';
import { profileApi } from '@/shared/api/profile';
import { requestApi } from '@/shared/api/requests';
import { teamApi } from '@/shared/api/team';
import { refusalOf, serverForTests } from '@/test/support/api';
import { manila } from '@/test/support/company';
import { titlesSentTo } from '@/test/support/messages';
import { decide, OVERTIME, setUpReportingLine, UP_THE_LINE } from '@/test/support/requests';

const server = serverForTests();

const approversOf = async (hr, { id }) => (await hr(chainSetApi.ofEmployee, { id }))[0].approverNames.join(', ');
const teamOf = async ({ call }) => (await call(teamApi.today, {})).rows.map(({ name }) => name.split(' ')[0]).sort();

test('a request goes up the line as it stood at filing', async () => {
  const { hr, ana, marco, grace } = await setUpReportingLine(server);
  expect(await teamOf(grace)).toEqual(['Marco']);
  await hr(chainSetApi.set, UP_THE_LINE);
  expect(await teamOf(grace)).toEqual(['Ana', 'Marco']);
  expect([await approversOf(hr, marco), await approversOf(hr, grace)]).toEqual(['Grace Lim', '']);

  const request = await ana.call(requestApi.file, OVERTIME);
  await ana.change({ supervisorId: grace.id });
  expect(await marco.call(profileApi.get, {})).toMatchObject({ isApprover: true });
  expect(await decide(marco, request, 'approve')).toMatchObject({ status: 'pending_t2' });
  expect(await decide(grace, request, 'approve')).toMatchObject({ status: 'approved' });

  await hr(chainSetApi.set, { tier1Superior: 'supervisor', tier2ApproverId: grace.id });
  expect(await approversOf(hr, ana)).toBe('Grace Lim');
});

test('the closest chain counts, in filing, in the preview and in My team', async () => {
  const { hr, hire, office, ana, marco, grace } = await setUpReportingLine(server);
  const cebu = await hr(officeApi.create, { ...office, name: 'Cebu' });
  const noel = await hire({ firstName: 'Noel', officeIds: [cebu.id], department: 'sales' });
  const liza = await hire({ firstName: 'Liza', lastName: 'Go', officeIds: [office.id, cebu.id] });
  const steps = [
    [{}, liza],
    [{ officeId: cebu.id }, grace],
    [{ department: 'Sales' }, marco],
    [{ employeeId: noel.id }, ana],
  ];
  for (const [audience, approver] of steps) {
    await hr(chainSetApi.set, { ...audience, tier1ApproverId: approver.id });
    expect(await approversOf(hr, noel)).toBe(approver.name);
    for (const [, each] of steps) expect((await teamOf(each)).includes('Noel')).toBe(each === approver);
  }
  expect(await approversOf(hr, liza)).toBe('');
  expect(await noel.call(requestApi.file, OVERTIME)).toMatchObject({ t1ApproverId: ana.id });
  expect(await hr(chainSetApi.preview, { officeId: cebu.id, ...UP_THE_LINE, requestTypes: 'ot,leave' })).toEqual({
    people: 0,
    withCloserChain: 1,
    groups: [],
  });
  await hr(chainSetApi.set, { department: 'SALES', tier1Superior: 'supervisor' });
  expect((await hr(approvalChainApi.list, { scope: 'department' })).total).toBe(4);
});

test('a chain that is half filled in is refused, and a program that knows only named approvers changes no more', async () => {
  const { hr, office, marco, grace } = await setUpReportingLine(server);
  const fieldsOf = async (chain) => Object.keys((await refusalOf(hr(chainSetApi.set, chain))).fields);
  expect(await fieldsOf({})).toEqual(['tier1ApproverId']);
  expect(await fieldsOf({ ...UP_THE_LINE, scope: 'office' })).toEqual(['officeId']);
  expect(await fieldsOf({ ...UP_THE_LINE, department: 'Sales', officeId: office.id })).toEqual(['officeId']);
  expect(await fieldsOf({ tier1Superior: 'supervisor', tier2Superior: 'supervisor' })).toEqual(['tier2Superior']);

  const { id, version } = await hr(approvalChainApi.create, { ...UP_THE_LINE, officeId: office.id, requestType: 'ot' });
  expect(
    await hr(approvalChainApi.update, { id, version, requestType: 'ot', tier1ApproverId: grace.id }),
  ).toMatchObject({
    appliesTo: 'Office: Makati',
    tier1Superior: null,
    tier1: { name: 'Grace Lim' },
    tier2: { name: 'The next one up' },
  });
  expect(await approversOf(hr, marco)).toBe('Grace Lim');
});

test('HR is told of a leaver’s duties and hands them over at once, except where one person would decide twice', async () => {
  const { hr, hire, ana, marco, grace } = await setUpReportingLine(server);
  const noel = await hire({ firstName: 'Noel', lastName: 'Tan', supervisorId: marco.id });
  const liza = await hire({ firstName: 'Liza', supervisorId: ana.id });
  await hr(chainSetApi.set, UP_THE_LINE);
  await hr(chainSetApi.set, { tier1ApproverId: marco.id, requestTypes: ['leave', 'ob'] });
  const [anas, lizas, noels] = await Promise.all([ana, liza, noel].map(({ call }) => call(requestApi.file, OVERTIME)));
  await ana.call(requestApi.file, { ...OVERTIME, dateFrom: '2026-06-02' });
  await marco.change({ separatedOn: '2026-06-01' });
  expect((await hr(approverApi.list, { left: true })).total).toBe(0);

  server.clock.set(manila('2026-06-02 09:00'));
  expect((await hr(approverApi.list, { left: true })).rows).toEqual([
    { id: marco.id, name: 'Marco Villanueva', active: false, duties: { requests: 4, chains: 2, reports: 2 } },
  ]);
  expect(await hr(approverApi.handOver, { id: marco.id, successorId: noel.id })).toEqual({
    moved: { requests: 3, chains: 2, reports: 2 },
    leftOut: 1,
  });
  expect(await titlesSentTo(server, noel)).toEqual(['2 requests wait for you']);
  expect([await approversOf(hr, ana), await approversOf(hr, noel)]).toEqual(['Noel Tan, Grace Lim', 'Grace Lim']);
  expect((await hr(requestApi.all, { approverId: marco.id })).rows).toMatchObject([{ id: noels.id }]);
  expect(await decide(noel, anas, 'approve')).toMatchObject({ status: 'pending_t2', t2ApproverId: grace.id });
  expect(await decide(ana, lizas, 'approve')).toMatchObject({ status: 'pending_t2', t2ApproverId: noel.id });
  await handOverFromLeavers.run(server.context);
  expect((await hr(approverApi.list, { left: true })).total).toBe(0);
});

test('a successor from deep in the team rises to the top of it', async () => {
  const { hr, ana, marco, grace } = await setUpReportingLine(server);
  await hr(approverApi.handOver, { id: grace.id, successorId: ana.id, duties: ['reports'] });
  expect(await hr(employeeApi.get, { id: marco.id })).toMatchObject({ supervisorId: ana.id });
  expect(await hr(employeeApi.get, { id: ana.id })).toMatchObject({ supervisorId: grace.id });
});

test('waiting requests are chased before their cutoff, once for each turn, in one message', async () => {
  const { hr, admin, ana, marco, grace } = await setUpReportingLine(server);
  await hr(chainSetApi.set, UP_THE_LINE);
  const first = await ana.call(requestApi.file, OVERTIME);
  for (const dateFrom of ['2026-06-02', '2026-06-16']) await ana.call(requestApi.file, { ...OVERTIME, dateFrom });
  await grace.call(requestApi.file, OVERTIME);
  async function remindersBy(time) {
    server.clock.set(manila(time));
    await remindApprovers.run(server.context);
    const titles = await Promise.all([marco, grace, admin].map((person) => titlesSentTo(server, person)));
    return titles.map((own) => own.filter((title) => title.endsWith('for you')).map((title) => parseInt(title)));
  }
  expect(await remindersBy('2026-06-11 09:00')).toEqual([[], [], []]);
  expect(await remindersBy('2026-06-12 03:00')).toEqual([[], [], []]);
  expect(await remindersBy('2026-06-12 08:05')).toEqual([[2], [], [1]]);
  expect((await server.inbox.take(marco.email, '2 requests wait')).text).toContain('cutoff of 15 Jun 2026');
  await decide(marco, first, 'approve');
  expect(await remindersBy('2026-06-12 16:00')).toEqual([[2], [], [1]]);
  expect(await remindersBy('2026-06-13 08:05')).toEqual([[2], [1], [1]]);
  expect(await remindersBy('2026-06-16 08:05')).toEqual([[2], [1], [1]]);
});

test('the only administrator’s own request is never in nobody’s queue', async () => {
  const { hr, admin, shift, marco, grace } = await setUpReportingLine(server);
  const changeAdmin = async (fields) =>
    hr(employeeApi.update, { ...(await hr(employeeApi.get, { id: admin.id })), ...fields });
  await changeAdmin({ shiftId: shift.id, supervisorId: marco.id });
  const { id, t1ApproverId } = await actingAs(server, admin.id)(requestApi.file, OVERTIME);
  expect(t1ApproverId).toBe(marco.id);
  expect(await hr(adminApprovalApi.count, {})).toEqual({ pending: 0 });

  await hr(employeeApi.archive, { id: marco.id, archived: true });
  await handOverFromLeavers.run(server.context);
  expect(await titlesSentTo(server, admin)).toEqual(['Your request needs an approver']);
  expect((await hr(adminApprovalApi.queue, {})).rows).toMatchObject([{ id }]);
  expect(await refusalOf(hr(requestApi.decideAsAdmin, { id, action: 'approve' }))).toMatchObject({ status: 403 });
  await hr(requestApi.reassign, { id, approverId: grace.id });
  expect(await hr(adminApprovalApi.count, {})).toEqual({ pending: 0 });
  expect(await decide(grace, { id }, 'approve')).toMatchObject({ status: 'approved' });
});
