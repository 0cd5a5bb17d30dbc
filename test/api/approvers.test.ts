import { expect, test } from 'vitest';
import { chainSetApi } from '@/shared/api/approval-chains';
import { approvalApi } from '@/shared/api/approvals';
import { deductionApi } from '@/shared/api/deductions';
import { leaveTypeApi } from '@/shared/api/leave';
import { requestApi } from '@/shared/api/requests';
import { teamApi } from '@/shared/api/team';
import { serverForTests } from '@/test/support/api';
import { withoutChanceDigits } from '@/test/support/chance-digits';
import { manila } from '@/test/support/company';
import { decide, OVERTIME, setUpApprovers } from '@/test/support/requests';

const server = serverForTests();

test('an approver’s replies hold the day’s punches, and no rate, loan or government number', async () => {
  const { hr, hire, marco } = await setUpApprovers(server);
  const secrets = {
    rate: 98_765_431,
    sss: '3412345678',
    tin: '123456789',
    philhealth: '210987654321',
    hdmf: '135791357913',
    bankAccount: '2468024680',
  };
  const principal = 76_543_211;
  const worker = await hire({ ...secrets, payMethod: 'bpi' });
  await hr(deductionApi.create, {
    employeeId: worker.id,
    name: 'Salary loan',
    principal,
    startDate: '2026-06-01',
    endDate: '2026-08-31',
  });
  const vacation = await hr(leaveTypeApi.create, { name: 'Vacation', grant: 'yearly', days: 5 });
  server.clock.set(manila('2026-06-01 20:00'));
  await worker.enter('2026-06-01 08:00 in', '2026-06-01 19:05 out');
  const filed = await worker.call(requestApi.file, OVERTIME);
  await worker.call(requestApi.file, {
    type: 'leave',
    leaveTypeId: vacation.id,
    dateFrom: '2026-06-08',
    reason: 'Family',
  });

  const queue = await marco.call(approvalApi.queue, {});
  expect(queue.rows).toMatchObject([
    { day: { otMin: 125, punches: [{ type: 'in' }, { type: 'out' }] } },
    { credits: { available: 4 } },
  ]);
  const replies = JSON.stringify([
    queue,
    await marco.call(requestApi.get, { id: filed.id }),
    await marco.call(teamApi.today, {}),
    await decide(marco, filed, 'approve'),
  ]);
  for (const secret of [...Object.values(secrets), principal, 'Salary loan'])
    expect(withoutChanceDigits(replies)).not.toContain(String(secret));
  expect(replies).not.toMatch(/"(rate\w*|sss|tin|philhealth|hdmf|bankAccount|principal|email)":/);
});

test('a team is those whose chains name the approver, each as they stand now', async () => {
  const { hr, hire, ana, marco, grace } = await setUpApprovers(server);
  const [noel, liza] = await Promise.all([hire({ firstName: 'Noel' }), hire({ firstName: 'Liza' })]);
  await hr(chainSetApi.set, { employeeId: noel.id, tier1ApproverId: grace.id });
  await hr(chainSetApi.set, { employeeId: liza.id, tier1ApproverId: grace.id, requestTypes: ['leave'] });
  const type = await hr(leaveTypeApi.create, { name: 'Sick leave' });
  await hr(requestApi.fileFor, {
    employeeId: liza.id,
    type: 'leave',
    leaveTypeId: type.id,
    dateFrom: '2026-06-01',
    reason: 'Fever',
    approved: true,
  });
  server.clock.set(manila('2026-06-01 09:00'));
  await ana.enter('2026-06-01 08:25 in');
  await grace.enter('2026-06-01 07:58 in');

  const teamOf = async ({ call }) =>
    Object.fromEntries(
      (await call(teamApi.today, {})).rows.map(({ name, now }) => [name.split(' ')[0], now && now.presence]),
    );
  expect(await teamOf(marco)).toEqual({ Ana: 'late', Grace: 'in', Liza: 'on_leave', Helen: null });
  expect(await teamOf(grace)).toEqual({ Noel: 'not_in', Liza: 'on_leave' });
  expect(await teamOf(ana)).toEqual({});
});
