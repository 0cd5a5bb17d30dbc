import { expect, test } from 'vitest';
import { actingAs } from '@/dev/company/actors';
import { chainSetApi } from '@/shared/api/approval-chains';
import { adminApprovalApi } from '@/shared/api/approvals';
import { employeeApi } from '@/shared/api/employees';
import { deletionApi, privacyApi } from '@/shared/api/privacy';
import { punchReviewApi } from '@/shared/api/punch-review';
import { requestApi } from '@/shared/api/requests';
import { refusalOf, serverForTests } from '@/test/support/api';
import { decide, OVERTIME, setUpApprovers } from '@/test/support/requests';

const server = serverForTests();

test('a decision on a request as it was is refused, with what has happened since', async () => {
  const { hr, hire, ana, marco } = await setUpApprovers(server, { tiers: 2 });
  const { id, version } = await ana.call(requestApi.file, OVERTIME);
  const other = await ana.call(requestApi.file, { ...OVERTIME, dateFrom: '2026-06-02' });
  const deputy = await hire({ firstName: 'Noel', lastName: 'Tan' });
  const approved = await marco.call(requestApi.decide, { id, version, action: 'approve' });

  expect(await refusalOf(hr(requestApi.reassign, { id, version, approverId: deputy.id }))).toMatchObject({
    code: 'edited_meanwhile',
    message: 'Since you opened this request, Marco Villanueva approved it. It is now: Pending Tier 2.',
  });
  await hr(requestApi.reassign, { id, version: approved.version, approverId: deputy.id });
  expect(
    await hr(adminApprovalApi.decide, {
      ids: [id, other.id],
      versions: [version, other.version],
      action: 'cancel',
      remark: 'No budget',
    }),
  ).toEqual({
    decided: 1,
    refused: [{ id, message: expect.stringContaining('approved it, then Helen Ramos reassigned it to Noel Tan') }],
  });
});

test('a punch that a colleague has decided meanwhile is not overruled unseen', async () => {
  const { hr, ana } = await setUpApprovers(server);
  await ana.enter('2026-06-01 07:30 in');
  const { id, version } = await hr(punchReviewApi.get, { id: (await hr(punchReviewApi.list, {})).rows[0].id });
  await hr(punchReviewApi.void, { id, version, reason: 'Not her' });
  expect(await refusalOf(hr(punchReviewApi.accept, { id, version, reason: 'Fine' }))).toMatchObject({
    code: 'edited_meanwhile',
    message: expect.stringContaining('voided it: “Not her”'),
  });
  await hr(punchReviewApi.accept, { id, version: version + 1, reason: 'It was her' });
  expect(await hr(punchReviewApi.get, { id })).toMatchObject({ status: 'accepted' });
});

test('a deletion request that was withdrawn is not granted, even if a newer one waits', async () => {
  const { hr, ana } = await setUpApprovers(server);
  const { id } = await ana.call(privacyApi.askForDeletion, {});
  await ana.call(privacyApi.withdraw, {});
  await ana.call(privacyApi.askForDeletion, {});
  expect((await refusalOf(hr(deletionApi.grant, { id }))).message).toMatch(/It was withdrawn/);
});

test('reassigning never makes two tiers one', async () => {
  const { hr, hire, ana, grace } = await setUpApprovers(server, { tiers: 2 });
  const { id } = await ana.call(requestApi.file, OVERTIME);
  const deputy = await hire();
  expect((await refusalOf(hr(requestApi.reassign, { id, approverId: grace.id }))).fields.approverId).toMatch(/Tier 2/);
  await hr(requestApi.reassign, { id, approverId: deputy.id });
  expect(await decide(deputy, { id }, 'approve')).toMatchObject({ status: 'pending_t2', t2ApproverId: grace.id });
});

test('an administrator who stands in at Tier 1 leaves their own Tier 2 to another', async () => {
  const { hr, hire, admin, ana, marco } = await setUpApprovers(server);
  await hr(chainSetApi.set, { tier1ApproverId: marco.id, tier2ApproverId: admin.id });
  const approval = { id: (await ana.call(requestApi.file, OVERTIME)).id, action: 'approve' as const };
  await hr(employeeApi.archive, { id: marco.id, archived: true });
  expect(await hr(requestApi.decideAsAdmin, approval)).toMatchObject({ status: 'pending_t2' });
  expect((await refusalOf(hr(requestApi.decideAsAdmin, approval))).message).toMatch(/needs someone else/);
  expect(await refusalOf(actingAs(server, admin.id)(requestApi.decide, approval))).toMatchObject({ status: 409 });
  const colleague = actingAs(server, (await hire({ role: 'admin' })).id, 'admin');
  expect(await colleague(requestApi.decideAsAdmin, approval)).toMatchObject({ status: 'approved' });
});

test('where both approvers have left, the only administrator decides one tier and hands on the other', async () => {
  const { hr, hire, ana, marco, grace } = await setUpApprovers(server, { tiers: 2 });
  const { id } = await ana.call(requestApi.file, OVERTIME);
  for (const leaver of [marco, grace]) await hr(employeeApi.archive, { id: leaver.id, archived: true });
  expect(await hr(requestApi.decideAsAdmin, { id, action: 'approve' })).toMatchObject({ status: 'pending_t2' });
  expect(await hr(adminApprovalApi.decide, { ids: [id], action: 'approve' })).toMatchObject({ decided: 0 });
  expect(await hr(adminApprovalApi.count, {})).toEqual({ pending: 1 });
  const deputy = await hire();
  await hr(requestApi.reassign, { id, approverId: deputy.id });
  expect(await decide(deputy, { id }, 'approve')).toMatchObject({ status: 'approved' });
});
