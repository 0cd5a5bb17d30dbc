import { expect, test } from 'vitest';
import { actingAs } from '@/dev/company/actors';
import { runPayroll, uploadJpeg } from '@/dev/company/steps';
import { handOverFromLeavers } from '@/server/features/requests/leavers';
import { approvalChainApi, chainSetApi } from '@/shared/api/approval-chains';
import { adminApprovalApi, approvalApi } from '@/shared/api/approvals';
import { auditApi } from '@/shared/api/audit';
import { employeeApi } from '@/shared/api/employees';
import { mediaApi } from '@/shared/api/media';
import { messageApi } from '@/shared/api/messages';
import { profileApi } from '@/shared/api/profile';
import { requestApi } from '@/shared/api/requests';
import { timeRecordApi } from '@/shared/api/time-records';
import { refusalOf, serverForTests } from '@/test/support/api';
import { manila, setUpCompany } from '@/test/support/company';
import { faces } from '@/test/support/faces';
import { sentMessages } from '@/test/support/messages';
import { decide, OVERTIME, setUpApprovers } from '@/test/support/requests';

const server = serverForTests();

const pendingFor = async (person) => (await person.call(approvalApi.count, {})).pending;
const approvedMinutes = async (person) =>
  (await person.call(timeRecordApi.myDay, { date: '2026-06-01' })).approvedOtMin;
const messagesTo = async ({ id }) =>
  (await sentMessages(server)).filter(({ employeeId }) => employeeId === id).map(({ title }) => title);

test('a request passes its tiers in order, and each person is told at their turn', async () => {
  const { ana, marco, grace } = await setUpApprovers(server, { tiers: 2 });
  const filed = await ana.call(requestApi.file, OVERTIME);
  expect([await pendingFor(marco), await pendingFor(grace)]).toEqual([1, 0]);
  expect(await refusalOf(decide(grace, filed, 'approve'))).toMatchObject({ status: 403 });
  expect((await server.inbox.take(marco.email, 'Overtime request from Ana Cruz')).text).toContain('5:00 PM – 7:00 PM');

  await decide(marco, filed, 'approve', 'Needed');
  expect([await pendingFor(marco), await pendingFor(grace)]).toEqual([0, 1]);
  expect(await refusalOf(decide(ana, filed, 'cancel'))).toMatchObject({ code: 'already_decided' });
  expect((await refusalOf(decide(grace, filed, 'reject'))).fields).toEqual({ remark: 'Say why you are rejecting it.' });
  await decide(grace, filed, 'reject', 'Over budget');

  expect((await ana.call(requestApi.get, { id: filed.id })).events).toMatchObject([
    { kind: 'filed', actorName: 'Ana Cruz' },
    { kind: 'approved', tier: 1, actorName: 'Marco Villanueva', remark: 'Needed' },
    { kind: 'rejected', tier: 2, actorName: 'Grace Lim', remark: 'Over budget' },
  ]);
  expect(await messagesTo(ana)).toEqual(['Overtime request approved at Tier 1', 'Overtime request rejected']);
  expect(await messagesTo(grace)).toEqual(['Overtime request from Ana Cruz']);
  expect((await ana.call(requestApi.mine, { status: 'rejected' })).total).toBe(1);
  expect((await ana.call(requestApi.mine, { status: 'pending' })).total).toBe(0);
  expect(await approvedMinutes(ana)).toBe(0);
});

test.each(['approve', 'cancel'])('of an approval and a request to %s at the same moment, one wins', async (rival) => {
  const { ana, marco } = await setUpApprovers(server, { tiers: 2 });
  for (const day of [1, 2, 3]) {
    const filed = await ana.call(requestApi.file, { ...OVERTIME, dateFrom: `2026-06-0${day}` });
    const results = await Promise.allSettled([
      decide(marco, filed, 'approve'),
      decide(rival === 'cancel' ? ana : marco, filed, rival),
    ]);
    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['already_decided']);
    const { status, events } = await ana.call(requestApi.get, { id: filed.id });
    expect([status, events.length]).toEqual([results.find(({ value }) => value).value.status, 2]);
  }
});

test('the Tier 1 approver’s own request goes to someone else', async () => {
  const { hr, marco, grace } = await setUpApprovers(server, { tiers: 2 });
  const first = await marco.call(requestApi.file, OVERTIME);
  expect(await refusalOf(decide(marco, first, 'approve'))).toMatchObject({ status: 403 });
  expect(await decide(grace, first, 'approve')).toMatchObject({ status: 'approved' });

  await hr(chainSetApi.set, { tier1ApproverId: marco.id, requestTypes: ['ot'] });
  expect((await hr(approvalChainApi.list, {})).rows.filter(({ tier2 }) => !tier2)).toMatchObject([
    { requestType: 'ot' },
  ]);
  const second = await marco.call(requestApi.file, { ...OVERTIME, dateFrom: '2026-06-02' });
  expect(await pendingFor(marco)).toBe(0);
  expect((await hr(adminApprovalApi.queue, {})).rows).toMatchObject([
    { id: second.id, waiting: [{ approverId: null }] },
  ]);
});

test('an administrator can’t approve their own request by any route', async () => {
  const { admin, hr, hire, shift } = await setUpCompany(server);
  await hr(employeeApi.update, { ...(await hr(employeeApi.get, { id: admin.id })), shiftId: shift.id });
  const onPhone = actingAs(server, admin.id);
  expect(await refusalOf(onPhone(requestApi.file, OVERTIME))).toMatchObject({ code: 'no_approver' });
  expect(
    (await refusalOf(hr(requestApi.fileFor, { ...OVERTIME, employeeId: admin.id, approved: true }))).fields,
  ).toHaveProperty('approved');

  await hire({ role: 'admin' });
  const { id } = await onPhone(requestApi.file, { ...OVERTIME, approved: true });
  expect(await refusalOf(hr(requestApi.decideAsAdmin, { id, action: 'approve' }))).toMatchObject({ status: 403 });
  expect((await refusalOf(hr(requestApi.reassign, { id, approverId: admin.id }))).fields).toHaveProperty('approverId');
  expect(await hr(adminApprovalApi.count, {})).toEqual({ pending: 0 });
});

test('a tier whose approver has left falls to the administrators', async () => {
  const { hr, hire, ana, marco, grace } = await setUpApprovers(server, { tiers: 2 });
  const { id } = await ana.call(requestApi.file, OVERTIME);
  const approveAsHr = () => hr(requestApi.decideAsAdmin, { id, action: 'approve' });
  await marco.change({ separatedOn: '2026-06-01' });
  expect(await refusalOf(approveAsHr())).toMatchObject({ status: 403 });

  server.clock.set(manila('2026-06-02 09:00'));
  expect(await hr(adminApprovalApi.count, {})).toEqual({ pending: 1 });
  expect(await approveAsHr()).toMatchObject({ status: 'pending_t2', waiting: [{ approverName: 'Grace Lim' }] });
  expect(await hr(adminApprovalApi.count, {})).toEqual({ pending: 0 });

  await hr(employeeApi.archive, { id: grace.id, archived: true });
  const colleague = actingAs(server, (await hire({ role: 'admin' })).id, 'admin');
  expect(await colleague(adminApprovalApi.decide, { ids: [id], action: 'approve' })).toEqual({
    decided: 1,
    refused: [],
  });
  expect(await approvedMinutes(ana)).toBe(120);
});

test('the administrators are told once of each request that a leaver would have decided', async () => {
  const { hr, admin, ana, marco, grace } = await setUpApprovers(server, { tiers: 2 });
  const [early, late] = [
    await ana.call(requestApi.file, OVERTIME),
    await ana.call(requestApi.file, { ...OVERTIME, dateFrom: '2026-06-02' }),
  ];
  async function timesTold() {
    await Promise.all([1, 2].map(() => handOverFromLeavers.run(server.context)));
    return (await sentMessages(server)).filter(({ employeeId }) => employeeId === admin.id).length;
  }
  await decide(marco, early, 'approve');
  await grace.change({ separatedOn: '2026-06-01' });
  expect(await timesTold()).toBe(0);

  server.clock.set(manila('2026-06-02 09:00'));
  expect(await timesTold()).toBe(1);
  expect((await server.inbox.take(admin.email, 'Overtime request from Ana Cruz')).text).toContain('an administrator');
  await decide(marco, late, 'approve');
  expect(await timesTold()).toBe(2);
  expect(await hr(adminApprovalApi.decide, { ids: [early.id, late.id], action: 'approve' })).toMatchObject({
    decided: 2,
  });
});

test('a request that leaves an approver’s queue leaves their bell too', async () => {
  const { ana, marco, grace } = await setUpApprovers(server, { tiers: 2 });
  const unread = () =>
    Promise.all([ana, marco, grace].map(async ({ call }) => (await call(messageApi.unread, {})).count));
  const filed = await ana.call(requestApi.file, OVERTIME);
  expect(await unread()).toEqual([0, 1, 0]);
  await decide(marco, filed, 'approve');
  expect(await unread()).toEqual([1, 0, 1]);
});

test('the chain is fixed at filing, until HR reassigns the waiting tier', async () => {
  const { hr, hire, ana, marco, grace } = await setUpApprovers(server);
  const filed = await ana.call(requestApi.file, OVERTIME);
  await hr(chainSetApi.set, { tier1ApproverId: grace.id });
  expect([await pendingFor(marco), await pendingFor(grace)]).toEqual([1, 0]);

  const deputy = await hire();
  await hr(requestApi.reassign, { id: filed.id, approverId: deputy.id, remark: 'Marco is away' });
  expect(await deputy.call(profileApi.get, {})).toMatchObject({ isApprover: true });
  expect(await refusalOf(decide(marco, filed, 'approve'))).toMatchObject({ status: 404 });
  expect(await decide(deputy, filed, 'approve')).toMatchObject({ status: 'approved' });
  expect(await refusalOf(hr(requestApi.reassign, { id: filed.id, approverId: grace.id }))).toMatchObject({
    status: 409,
  });
});

test('deciding several at once skips those that have moved on', async () => {
  const { ana, marco } = await setUpApprovers(server);
  const filed = await Promise.all(
    [1, 2, 3].map((day) => ana.call(requestApi.file, { ...OVERTIME, dateFrom: `2026-06-0${day}` })),
  );
  await decide(ana, filed[1], 'cancel');
  expect(await marco.call(approvalApi.decide, { ids: filed.map(({ id }) => id), action: 'approve' })).toEqual({
    decided: 2,
    refused: [{ id: filed[1].id, message: expect.stringContaining('Cancelled') }],
  });
});

test('HR files an approved request for someone, and can cancel it with a reason', async () => {
  const { hr, ana, marco } = await setUpApprovers(server);
  const { id } = await hr(requestApi.fileFor, { ...OVERTIME, employeeId: ana.id, approved: true });
  expect([await approvedMinutes(ana), await pendingFor(marco)]).toEqual([120, 0]);
  expect((await hr(requestApi.all, { search: 'ana cruz', type: 'ot', status: 'approved' })).rows).toMatchObject([
    { id },
  ]);
  expect((await refusalOf(hr(requestApi.decideAsAdmin, { id, action: 'cancel' }))).fields).toHaveProperty('remark');
  await hr(requestApi.decideAsAdmin, { id, action: 'cancel', remark: 'Wrong person' });
  expect(await approvedMinutes(ana)).toBe(0);
});

test('a request for time that is taken, still to come or outside employment is refused on its field', async () => {
  const { ana } = await setUpApprovers(server);
  server.clock.set(manila('2026-06-01 12:00'));
  const faultsOf = async (fields) =>
    Object.keys((await refusalOf(ana.call(requestApi.file, { ...OVERTIME, ...fields }))).fields);
  const first = await ana.call(requestApi.file, OVERTIME);
  expect(await faultsOf({ timeFrom: '18:30', timeTo: '01:00' })).toEqual(['dateFrom']);
  expect(await faultsOf({ type: 'missed_punch', timeFrom: '08:00', timeTo: '17:00' })).toEqual(['timeTo']);
  expect(await faultsOf({ dateFrom: '2019-12-31' })).toEqual(['dateFrom']);
  await ana.call(requestApi.file, { ...OVERTIME, timeFrom: '19:00', timeTo: '20:00' });
  await decide(ana, first, 'cancel');
  expect(await ana.call(requestApi.file, OVERTIME)).toMatchObject({ status: 'pending_t1' });
});

test('an attachment is read by its own request’s approvers, and by no other approver', async () => {
  const { hr, ana, marco, grace } = await setUpApprovers(server);
  await hr(chainSetApi.set, { tier1ApproverId: grace.id, requestTypes: ['ob'] });
  const jpeg = await faces.own.selfie();
  const [attached, loose, fromHr] = await Promise.all(
    [ana.call, ana.call, hr].map((call) => uploadJpeg(call, jpeg, 'attachment')),
  );
  const { id } = await ana.call(requestApi.file, { ...OVERTIME, attachmentUrl: attached });
  await hr(requestApi.fileFor, { ...OVERTIME, type: 'ob', employeeId: ana.id, attachmentUrl: fromHr });
  const readersOf = (url) =>
    Promise.all(
      [ana, marco, grace].map(({ call }) =>
        call(mediaApi.read, { id: url.split('/').at(-1) }).then(
          () => 200,
          ({ status }) => status,
        ),
      ),
    );
  expect(await readersOf(attached)).toEqual([200, 200, 404]);
  expect(await readersOf(loose)).toEqual([200, 404, 404]);
  expect(await readersOf(fromHr)).toEqual([200, 404, 200]);
  expect(await refusalOf(grace.call(requestApi.get, { id }))).toMatchObject({ status: 404 });
});

test('someone stays an approver while a chain or a pending request names them', async () => {
  const { hr, ana, marco, grace } = await setUpApprovers(server);
  const dismiss = () => marco.change({ isApprover: false });
  const request = await ana.call(requestApi.file, OVERTIME);
  expect((await refusalOf(dismiss())).fields.isApprover).toMatch(/chain names them/);
  await hr(chainSetApi.set, { tier1ApproverId: grace.id });
  expect((await refusalOf(dismiss())).fields.isApprover).toMatch(/still wait for them/);
  await decide(marco, request, 'approve');
  expect(await dismiss()).toMatchObject({ isApprover: false });
});

test('each request that HR reassigns or decides is in its employee’s history, with where it stood before', async () => {
  const { hr, admin, ana } = await setUpApprovers(server);
  const { id } = await ana.call(requestApi.file, OVERTIME);
  await hr(requestApi.reassign, { id, approverId: admin.id });
  await hr(adminApprovalApi.decide, { ids: [id], action: 'approve' });
  const { rows } = await hr(auditApi.list, { employeeId: ana.id, limit: 2 });
  expect(rows.map(({ subject, changes }) => [subject, ...changes.flatMap(Object.values)])).toEqual([
    ['Ana Cruz: Overtime, Mon, 1 Jun 2026', 'Status', 'Pending Tier 1', 'Approved'],
    ['Ana Cruz: Overtime, Mon, 1 Jun 2026', 'Tier 1 approver', 'Marco Villanueva', 'Helen Ramos'],
  ]);
});

test('an approver sees a posted day as it now stands, and that it is locked', async () => {
  const { hr, payGroup, ana, marco } = await setUpApprovers(server);
  server.clock.set(manila('2026-06-17 09:00'));
  await runPayroll(hr, payGroup.id, '2026-06-01');
  await ana.enter('2026-06-01 08:00 in', '2026-06-01 19:00 out');
  const { id } = await ana.call(requestApi.file, OVERTIME);
  expect((await marco.call(requestApi.get, { id })).day).toMatchObject({ locked: true, otMin: 120 });
});
