import { expect, test } from 'vitest';
import { approvalChainApi, chainSetApi } from '@/shared/api/approval-chains';
import { adminApprovalApi } from '@/shared/api/approvals';
import { approverApi } from '@/shared/api/approvers';
import { employeeApi } from '@/shared/api/employees';
import { leaveApi, leaveTypeApi } from '@/shared/api/leave';
import { officeApi } from '@/shared/api/offices';
import { requestPreviewApi } from '@/shared/api/request-previews';
import { requestApi } from '@/shared/api/requests';
import { standInApi } from '@/shared/api/stand-ins';
import { workforceApi } from '@/shared/api/workforce';
import { pesos } from '@/shared/money';
import { refusalOf, serverForTests } from '@/test/support/api';
import { manila } from '@/test/support/company';
import { titlesSentTo } from '@/test/support/messages';
import { carefulCaller } from '@/test/support/previews';
import { OVERTIME, setUpReportingLine, UP_THE_LINE } from '@/test/support/requests';

const server = serverForTests();

const THIS_WEEK = { dateFrom: '2026-06-01', dateTo: '2026-06-05' };

/** Rosa is the HR officer of Cebu, where she and Noel work. Everyone else is in Makati. */
async function setUp() {
  const company = await setUpReportingLine(server);
  const cebu = await company.hr(officeApi.create, { ...company.office, name: 'Cebu' });
  const officeIds = [cebu.id];
  const noel = await company.hire({ firstName: 'Noel', lastName: 'Tan', officeIds });
  const rosa = await company.appoint(
    { role: 'hr_officer', reach: 'offices', within: officeIds },
    { firstName: 'Rosa', lastName: 'Uy', officeIds },
  );
  const statusOf = async (route, input) => (await refusalOf(rosa.asStaff(route, input))).status;
  return { ...company, cebu, noel, rosa, statusOf };
}

test('a request with no approver goes to the staff who manage that person’s leave, and others can’t find it', async () => {
  const { hr, appoint, ana, noel, rosa, statusOf } = await setUp();
  const timekeeper = await appoint({ role: 'timekeeper' });
  const type = await hr(leaveTypeApi.create, {
    name: 'VAWC',
    grant: 'yearly',
    days: 10,
    employeeIds: [ana.id, noel.id],
  });
  const [outside, inside, own] = await Promise.all(
    [ana, noel, rosa].map(({ call }) => call(requestApi.file, OVERTIME)),
  );
  expect(await titlesSentTo(server, rosa)).toContain('Overtime request from Noel Tan');
  expect(String([await titlesSentTo(server, rosa), await titlesSentTo(server, timekeeper)])).not.toMatch(/Ana|Rosa/);
  expect(await hr(adminApprovalApi.count, {})).toEqual({ pending: 3 });
  expect(await rosa.asStaff(adminApprovalApi.queue, {})).toMatchObject({ total: 1, rows: [{ id: inside.id }] });
  expect((await rosa.asStaff(requestApi.all, {})).total).toBe(2);
  expect(await refusalOf(timekeeper.asStaff(requestApi.all, {}))).toMatchObject({ status: 403 });
  expect(await rosa.asStaff(leaveTypeApi.get, { id: type.id })).toMatchObject({ employeeIds: [noel.id] });
  expect(await timekeeper.asStaff(leaveTypeApi.get, { id: type.id })).toMatchObject({ employeeIds: [] });
  expect(await statusOf(leaveTypeApi.update, type)).toBe(403);

  const account = { id: ana.id, leaveTypeId: type.id };
  for (const [route, input] of [
    [requestApi.getAsAdmin, { id: outside.id }],
    [requestApi.decideAsAdmin, { id: outside.id, action: 'approve' }],
    [requestApi.reassign, { id: outside.id, approverId: rosa.id }],
    [requestApi.fileFor, { ...OVERTIME, employeeId: ana.id }],
    [requestPreviewApi.previewFor, { ...OVERTIME, employeeId: ana.id }],
    [leaveApi.balances, account],
    [leaveApi.ledger, account],
    [leaveApi.adjust, { ...account, days: 1, note: 'More' }],
    [chainSetApi.ofEmployee, account],
    [approverApi.get, account],
  ])
    expect(await statusOf(route, input), route.summary).toBe(404);
  const ids = [outside.id, inside.id, own.id];
  expect(await rosa.asStaff(adminApprovalApi.decide, { ids, action: 'approve' })).toMatchObject({
    decided: 1,
    refused: [{ id: outside.id }, { id: own.id }],
  });
});

test('staff set chains and hand over duties only within their reach', async () => {
  const { hr, office, cebu, ana, marco, noel, rosa, statusOf } = await setUp();
  await hr(chainSetApi.set, { tier1ApproverId: marco.id });
  const [companys] = (await hr(approvalChainApi.list, {})).rows;
  for (const { call } of [ana, noel, rosa]) await call(requestApi.file, OVERTIME);
  const herself = { tier1ApproverId: rosa.id };
  for (const audience of [{}, { officeId: office.id }, { department: 'Sales' }])
    expect(await statusOf(chainSetApi.set, { ...audience, ...herself })).toBe(403);
  expect(await statusOf(chainSetApi.set, { employeeId: ana.id, ...herself })).toBe(404);
  expect(await statusOf(approvalChainApi.update, { ...companys, ...herself })).toBe(404);
  expect(await statusOf(chainSetApi.set, { officeId: cebu.id, tier1ApproverId: ana.id })).toBe(422);
  expect(await rosa.asStaff(chainSetApi.preview, { tier1ApproverId: ana.id, requestTypes: 'ot' })).toMatchObject({
    people: 2,
    groups: [{ approverNames: ['The named approver'] }],
  });

  const cebus = await rosa.asStaff(approvalChainApi.create, { officeId: cebu.id, requestType: 'ot', ...herself });
  expect(await statusOf(approvalChainApi.update, { ...cebus, officeId: office.id })).toBe(403);
  expect((await rosa.asStaff(approvalChainApi.list, {})).total).toBe(1);
  expect((await rosa.asStaff(chainSetApi.ofEmployee, { id: rosa.id }))[0].approverNames).toEqual([]);

  expect(await rosa.asStaff(approverApi.handOver, { id: marco.id, successorId: rosa.id })).toEqual({
    moved: { requests: 1, chains: 0, reports: 0 },
    leftOut: 1,
  });
  expect((await hr(approverApi.get, { id: marco.id })).duties).toEqual({ requests: 2, chains: 4, reports: 1 });
});

test('nobody gets at requests outside their reach by becoming a stand-in or the next one up', async () => {
  const { hr, hire, cebu, ana, noel, rosa, statusOf } = await setUp();
  await hr(chainSetApi.set, UP_THE_LINE);
  await ana.change({ supervisorId: noel.id });
  const liza = await hire({ officeIds: [cebu.id] });
  const people = { only: [noel.id], count: 1 };
  const record = await rosa.asStaff(employeeApi.get, { id: noel.id });
  expect(await statusOf(standInApi.addFor, { employeeId: noel.id, standInId: rosa.id, ...THIS_WEEK })).toBe(403);
  expect(await statusOf(employeeApi.update, { ...record, supervisorId: rosa.id })).toBe(422);
  expect(await statusOf(workforceApi.change, { people, supervisorId: rosa.id })).toBe(422);

  const standIn = await rosa.asStaff(standInApi.addFor, { employeeId: liza.id, standInId: rosa.id, ...THIS_WEEK });
  expect(await statusOf(workforceApi.change, { people, supervisorId: liza.id })).toBe(422);
  await rosa.asStaff(standInApi.removeFor, standIn);
  expect(await rosa.asStaff(workforceApi.change, { people, supervisorId: liza.id })).toMatchObject({ done: 1 });
});

test('the preview of an approval shows pesos only to those who may see that pay', async () => {
  const { admin, noel, rosa } = await setUp();
  server.clock.set(manila('2026-06-01 19:30'));
  await noel.enter('2026-06-01 08:00 in', '2026-06-01 19:00 out');
  const { id } = await noel.call(requestApi.file, OVERTIME);
  async function previewFor(person) {
    const { preview } = await carefulCaller(server, person.id);
    return JSON.stringify(await preview(requestApi.decideAsAdmin, { id, action: 'approve' }));
  }
  expect(await previewFor(admin)).toContain(`:${pesos(250)}`);
  expect(await previewFor(rosa)).not.toMatch(/₱|":-?\d{5}/);
});
