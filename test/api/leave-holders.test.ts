import { expect, test } from 'vitest';
import { leaveApi, leaveTypeApi } from '@/shared/api/leave';
import { refusalOf, serverForTests } from '@/test/support/api';
import { manila } from '@/test/support/company';
import { setUpEmployments } from '@/test/support/employments';

const server = serverForTests();

const balancesOf = async (person) =>
  Object.fromEntries(
    (await person.call(leaveApi.myBalances, {})).map(({ name, credits }) => [name, credits?.balance ?? null]),
  );

test('a type for some people is neither seen, earned nor taken by others', async () => {
  const { hr, hire, payGroup } = await setUpEmployments(server, {}, '2026-06-01 09:00');
  const ana = await hire();
  const ben = await hire();
  const solo = await hr(leaveTypeApi.create, { name: 'Solo parent', grant: 'yearly', days: 7 });
  const limited = await hr(leaveTypeApi.update, { ...solo, employeeIds: [ana.id] });
  const study = await hr(leaveTypeApi.create, { name: 'Study', employeeIds: [ana.id] });
  expect(await balancesOf(ana)).toEqual({ 'Solo parent': 7, Study: null });
  for (const { id, name } of [solo, study])
    expect((await refusalOf(ben.approve({ type: 'leave', leaveTypeId: id, dateFrom: '2026-06-08' }))).fields).toEqual({
      leaveTypeId: `${name} is limited to other people. Choose another.`,
    });

  // A program that knows nothing of limits leaves them alone.
  await hr(leaveTypeApi.update, { id: solo.id, version: limited.version, name: 'Solo', grant: 'yearly', days: 8 });
  expect(await balancesOf(ben)).toEqual({});
  await hr(leaveTypeApi.update, { ...study, payGroupIds: [payGroup.id] });
  expect(await balancesOf(ben)).toEqual({ Study: null });
});

test('a department’s leave is earned for the time spent in it, and can be used up afterwards', async () => {
  const { hr, hire } = await setUpEmployments(server, {}, '2026-06-01 09:00');
  const ana = await hire({ department: 'Office' });
  const terms = { days: 12, departments: ['Field'] };
  const yearly = await hr(leaveTypeApi.create, { name: 'Yearly', grant: 'yearly', ...terms });
  await hr(leaveTypeApi.create, { name: 'Monthly', grant: 'monthly', ...terms });
  await ana.setTerm('department', '2026-07-01', 'Field');
  await ana.setTerm('department', '2026-10-01', 'Office');
  expect(await balancesOf(ana)).toEqual({});
  server.clock.set(manila('2026-08-15 09:00'));
  expect(await balancesOf(ana)).toEqual({ Yearly: 6, Monthly: 2 });
  server.clock.set(manila('2026-11-20 09:00'));
  expect(await balancesOf(ana)).toEqual({ Yearly: 3, Monthly: 3 });
  await ana.approve({ type: 'leave', leaveTypeId: yearly.id, dateFrom: '2026-11-16', dateTo: '2026-11-18' });
  expect(await balancesOf(ana)).toEqual({ Monthly: 3 });
});
