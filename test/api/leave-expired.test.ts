import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { listLeaveThatExpired } from '@/server/upgrades/expired-leave';
import { leaveApi, leaveTypeApi } from '@/shared/api/leave';
import { leaveCashApi } from '@/shared/api/leave-cash';
import { serverForTests } from '@/test/support/api';
import { amountsOf, setUpPayroll } from '@/test/support/payroll';

const server = serverForTests();

const TERMS_OF_1_1_0 = [{ from: '2026-01-01', grant: 'yearly', days: 15, serviceMonths: 0, carryOverDays: 5 }];

test('days that expired before the upgrade change nothing until HR pays, restores or lets them go', async () => {
  const { hr, hire, run, payGroup } = await setUpPayroll(server, { firstPeriodStart: '2027-01-01' });
  const { db } = server.context;
  const paid = await hire({ punchExempt: true });
  const restored = await hire({ punchExempt: true, hiredOn: '2026-12-01' });
  const leaver = await hire({ punchExempt: true, separatedOn: '2027-01-08' });
  await hr(leaveTypeApi.create, { name: 'Vacation' });
  await db.execute(sql`update leave_types set convertible = true, terms = ${JSON.stringify(TERMS_OF_1_1_0)}`);
  await listLeaveThatExpired(server.clock).runBatch(db, '');

  const standingOf = async ({ id }) => (await hr(leaveApi.balances, { id }))[0];
  const listed = async () => (await hr(leaveCashApi.expired, { payGroupId: payGroup.id })).rows;
  const decide = (decision, ...people) => hr(leaveCashApi.decide, { decision, only: people.map(({ id }) => id) });
  const convertedIn = async (date) => (await run(date)).map((payslip) => amountsOf(payslip, 'leave_conversion'));
  expect(await listed()).toMatchObject(Array(3).fill({ days: 10, amount: 8000_00 }));
  expect(await standingOf(restored)).toMatchObject({ credits: { balance: 20 }, dueInCash: 0 });
  // The leaver's five carried days, and eight days' share of the new year.
  expect(await convertedIn('2027-01-01')).toEqual([[], [], [4258_40]]);

  await decide('pay', restored);
  await hr(leaveCashApi.takeBack, {});
  expect(await decide('restore', restored, leaver)).toEqual({ people: 1, days: 10 });
  expect(await decide('pay', paid, restored, leaver)).toEqual({ people: 2, days: 20 });
  await hr(leaveCashApi.decide, { decision: 'let_go' });
  expect(await hr(leaveCashApi.waiting, {})).toEqual({ due: 2, expired: 0 });
  expect(await standingOf(paid)).toMatchObject({ credits: { balance: 20 }, dueInCash: 10 });
  expect(await standingOf(restored)).toMatchObject({ credits: { balance: 30 }, dueInCash: 0 });
  expect(await convertedIn('2027-01-16')).toEqual([[8000_00], [], [8000_00]]);
});
