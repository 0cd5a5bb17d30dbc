import { expect, test } from 'vitest';
import { dashboardApi } from '@/shared/api/dashboard';
import { employeeApi } from '@/shared/api/employees';
import { officeApi } from '@/shared/api/offices';
import { payGroupApi } from '@/shared/api/pay-groups';
import { deletionApi } from '@/shared/api/privacy';
import { profileApi } from '@/shared/api/profile';
import { requestApi } from '@/shared/api/requests';
import { serverForTests } from '@/test/support/api';
import { setUpCompany } from '@/test/support/company';

const server = serverForTests();
const OUTSIDER = { payGroupId: null, rate: null, shiftId: null, officeIds: [] };
const aboveZero = (counts) => Object.fromEntries(Object.entries(counts).filter(([, count]) => count));

test('each role’s Admin Home counts only what it can see to, within its reach', async () => {
  const { hr, hire, appoint, office, payGroup } = await setUpCompany(server);
  const cebu = await hr(officeApi.create, { ...office, name: 'Cebu' });
  const executives = await hr(payGroupApi.create, { ...payGroup, name: 'Executives' });
  const people = [
    await hire({ payMethod: 'bpi', officeIds: [cebu.id] }),
    await hire({ payMethod: 'bpi' }),
    await hire({ payMethod: 'bpi', payGroupId: executives.id }),
  ];
  for (const { id, call } of people) {
    await call(requestApi.file, {
      type: 'ob',
      dateFrom: '2026-06-02',
      timeFrom: '08:00',
      timeTo: '17:00',
      reason: 'Client',
    });
    await hr(deletionApi.record, { employeeId: id });
  }
  async function homeOf(grant) {
    const { needs, waiting, cutoffs } = await (await appoint(grant, OUTSIDER)).asStaff(dashboardApi.get, {});
    const byGroup = cutoffs.map((each) => [each.payGroupName, [each.pendingRequests, each.withoutOpeningBalances]]);
    return { needs: aboveZero(needs), deletions: waiting.deletions, cutoffs: Object.fromEntries(byGroup) };
  }

  expect(await homeOf({ role: 'owner' })).toEqual({
    needs: { bank_account: 3, face: 3, government_numbers: 3 },
    deletions: 3,
    cutoffs: { Staff: [2, 2], Executives: [1, 1] },
  });
  expect(await homeOf({ role: 'payroll_officer', reach: 'payGroups', within: [payGroup.id] })).toEqual({
    needs: { bank_account: 2, government_numbers: 2 },
    deletions: 0,
    cutoffs: { Staff: [2, 2] },
  });
  expect(await homeOf({ role: 'hr_officer', reach: 'offices', within: [cebu.id] })).toMatchObject({
    needs: { face: 1, government_numbers: 1 },
    cutoffs: { Staff: [1, 0] },
  });
  expect(await homeOf({ role: 'branch_manager', reach: 'offices', within: [cebu.id] })).toEqual({
    needs: { face: 1 },
    deletions: 0,
    cutoffs: { Staff: [1, 0] },
  });
  expect(await homeOf({ role: 'accountant' })).toEqual({ needs: {}, deletions: 0, cutoffs: {} });
});

test('an outside accountant is no worker who needs a rate, and is shown the way to the admin area', async () => {
  const { hr, hire, appoint } = await setUpCompany(server);
  const accountant = await appoint({ role: 'accountant' }, OUTSIDER);
  expect(await hr(dashboardApi.get, {})).toMatchObject({ setUp: { people: false }, needs: { rate: 0 } });

  const worker = await hire(OUTSIDER);
  expect((await hr(employeeApi.list, { needs: 'rate' })).rows).toMatchObject([{ id: worker.id }]);
  expect((await accountant.call(profileApi.get, {})).opensAdminArea).toBe(true);
  expect((await worker.call(profileApi.get, {})).opensAdminArea).toBe(false);
});
