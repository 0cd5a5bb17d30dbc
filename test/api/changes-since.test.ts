import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { importFile, sampleTerminalLog } from '@/dev/company/files';
import { enrol } from '@/dev/company/steps';
import { punches } from '@/server/db/schema/punches';
import { accessApi } from '@/shared/api/access';
import { adjustmentApi } from '@/shared/api/adjustments';
import { attendanceApi } from '@/shared/api/attendance';
import { auditApi } from '@/shared/api/audit';
import { deductionApi, loanApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { rateApi, scheduleApi, separationApi } from '@/shared/api/employees';
import { termApi } from '@/shared/api/employments';
import { faceCheckApi } from '@/shared/api/face-check';
import { leaveApi, leaveTypeApi } from '@/shared/api/leave';
import { runApprovalApi } from '@/shared/api/maker-checker';
import { payChangeApi } from '@/shared/api/pay-changes';
import { payGroupApi } from '@/shared/api/pay-groups';
import { payrollApi } from '@/shared/api/payroll';
import { payslipApi } from '@/shared/api/payslips';
import { punchReviewApi } from '@/shared/api/punch-review';
import { punchApi } from '@/shared/api/punches';
import { homeZoneApi, remoteWorkApi } from '@/shared/api/remote-work';
import { rosterApi } from '@/shared/api/roster';
import { terminalNumberApi } from '@/shared/api/terminal-numbers';
import { undoApi } from '@/shared/api/undo';
import { workforceApi } from '@/shared/api/workforce';
import { serverForTests } from '@/test/support/api';
import { MAKATI } from '@/test/support/company';
import { faces } from '@/test/support/faces';
import { atBdo, changePerson, setUpMakerAndChecker } from '@/test/support/maker-checker';
import { LOAN } from '@/test/support/payroll';

const server = serverForTests();

const listed = async (call, id, kind) =>
  (await call(payChangeApi.list, { id, kind })).rows
    .map(({ employeeName, before, after, by }) => `${employeeName}: ${before} → ${after}, by ${by}`)
    .reverse();

const counted = async (call, id) =>
  Object.fromEntries((await call(payChangeApi.counts, { id })).map(({ kind, changes }) => [kind, changes]));

test('the checker sees each change since the last cutoff with its author, whatever route made it', async () => {
  const { hr, maker, checker, ana, paolo, hire, compute, runChecked, keyWith } = await setUpMakerAndChecker(server);
  const first = await runChecked('2026-06-01');
  expect(await counted(checker, first)).toMatchObject({ hire: 3, rate: 3, account: 3 });

  const key = await keyWith('payroll_officer');
  await key(rateApi.set, { id: ana.id, from: '2026-06-16', kind: 'monthly', amount: 32_000_00 });
  const raise = { people: { only: [ana.id], count: 1 }, raisePercent: 10, effectiveFrom: '2026-06-20' };
  await hr(undoApi.undo, { id: (await hr(workforceApi.change, raise)).undoId });
  await importFile(hr, 'employees', `Employee No,Name,Bank account\n${ana.employeeNo},"Cruz, Ana",000000000009`);
  await hr(undoApi.undo, { id: (await hr(auditApi.list, {})).rows[0].undoId });
  const rice = { employeeId: ana.id, kind: 'other_comp', name: 'Rice', recurring: true, startDate: '2026-06-16' };
  const allowance = await maker(earningApi.create, { ...rice, amount: 500_00 });
  await maker(earningApi.update, { ...allowance, employeeId: paolo.id });
  await maker(adjustmentApi.create, { employeeId: ana.id, part: 'basic', amount: 70_00, reason: 'Missed hour' });
  await hire({ firstName: 'Ben', lastName: 'Uy', hiredOn: '2026-06-22' });
  await ana.change({ phone: '0917 123 4567' });

  const id = await compute('2026-06-16');
  expect(await listed(checker, id, 'rate')).toEqual([
    'Ana Cruz: ₱30,000.00 a month from 1 Jan 2020 → ₱32,000.00 a month from 16 Jun 2026, by API key “Script”, made by Helen Ramos',
    'Ana Cruz: ₱32,000.00 a month from 16 Jun 2026 → ₱35,200.00 a month from 20 Jun 2026, by Helen Ramos',
    'Ana Cruz: ₱35,200.00 a month from 20 Jun 2026 → null, by Helen Ramos',
    'Ben Uy: null → ₱30,000.00 a month from 22 Jun 2026, by Helen Ramos',
  ]);
  expect(await listed(checker, id, 'account')).toEqual([
    'Ana Cruz: BDO 000000000001 → BDO 000000000009, by Helen Ramos',
    'Ana Cruz: BDO 000000000009 → BDO 000000000001, by Helen Ramos',
  ]);
  expect(await listed(checker, id, 'hire')).toEqual(['Ben Uy: null → Hired on 22 Jun 2026, by Helen Ramos']);
  expect(await listed(checker, id, 'own')).toEqual([
    'Paolo Reyes: null → Other taxable pay “Rice”, ₱500.00 each cutoff from 16 Jun 2026, by Paolo Reyes',
  ]);
  expect(await counted(checker, id)).toEqual({ own: 1, account: 2, rate: 4, hire: 1, earning: 3, adjustment: 1 });
});

test('with no checker, what someone changed in their own pay and time is still in the review', async () => {
  const { hr, maker, ana, paolo, compute, shift, office } = await setUpMakerAndChecker(server, { required: false });
  const { id: employeeId } = paolo;
  const grants = ['payroll_officer', 'timekeeper', 'hr_officer'].map((role) => ({ role, reach: 'everyone' }));
  await hr(accessApi.setRoles, { id: employeeId, grants });
  const { id: leaveTypeId } = await hr(leaveTypeApi.create, { name: 'Vacation', grant: 'yearly', days: 10 });
  await hr(terminalNumberApi.match, { officeId: office.id, matches: [{ terminalNo: '7', employeeId }] });

  await maker(termApi.set, { id: employeeId, term: 'punchExempt', from: '2026-06-01', value: false });
  const entry = { punches: [{ type: 'in', at: '2026-06-02T08:00:00+08:00' }], reason: 'Logbook' };
  for (const { id } of [paolo, ana]) await maker(punchApi.enter, { ...entry, employeeId: id });
  const [punch] = await server.context.db.select().from(punches).where(eq(punches.employeeId, employeeId));
  await maker(punchReviewApi.void, { id: punch.id, reason: 'Wrong day' });
  await maker(attendanceApi.review, { days: [{ employeeId, date: '2026-06-03' }], exception: 'absent' });
  await maker(rosterApi.set, {
    entries: [paolo, ana].map(({ id }) => ({ employeeId: id, date: '2026-06-04', restDay: true })),
  });
  await maker(scheduleApi.set, { id: employeeId, from: '2026-06-15', shiftId: shift.id, restDays: ['mon'] });
  await maker(leaveApi.adjust, { id: employeeId, leaveTypeId, days: 3, note: 'Owed' });
  const day = { start: '2026-06-09', end: '2026-06-09' };
  await importFile(maker, 'punches', sampleTerminalLog([7], day).join('\n'), { ...day, officeId: office.id });
  await maker(undoApi.undo, { id: (await hr(auditApi.list, {})).rows[0].undoId });
  const loan = await hr(deductionApi.create, { ...LOAN, employeeId });
  await maker(loanApi.payEarly, { id: loan.id, amount: 1000_00, paidOn: '2026-06-05' });
  await maker(loanApi.stop, { id: loan.id, stopped: true });
  await changePerson(maker, paolo, atBdo(5));
  await maker(terminalNumberApi.match, { officeId: office.id, matches: [{ terminalNo: '8', employeeId }] });
  await maker(remoteWorkApi.allow, {
    people: { only: [employeeId, ana.id], count: 2 },
    place: 'anywhere',
    allowsBrowser: true,
  });
  await maker(homeZoneApi.set, { id: employeeId, ...MAKATI, radiusM: 200 });
  await enrol(maker, employeeId, await faces.colleague.reference());
  await maker(faceCheckApi.set, { id: employeeId, check: 'exempt', reason: 'Withheld consent' });

  const id = await compute('2026-06-01');
  const own = async () => (await hr(payChangeApi.list, { id, kind: 'own' })).rows.map(({ after }) => after).reverse();
  const expected = [
    'Punching exemption: No, from 1 Jun 2026',
    'Clock-in on Tue, 2 Jun 2026, 8:00 AM, accepted, “Logbook”',
    'Clock-in on Tue, 2 Jun 2026, 8:00 AM, voided, “Wrong day”',
    '3 Jun 2026: Absent, reviewed',
    'Roster for 4 Jun 2026: rest day',
    'Day shift from 15 Jun 2026, resting on Monday',
    'Vacation: 3 days on 2 Jul 2026, “Owed”',
    '2 punches from a terminal’s log',
    expect.stringContaining('behind their days from 9 Jun 2026'),
    'Early payment of ₱1,000.00 on “Loan”',
    'Company loan “Loan” from 1 Jun 2026 to 31 Aug 2026, ₱2,000.00 left of ₱3,000.00, stopped',
    'BDO 000000000005',
    'Number 8 on the terminals at Makati',
    'Remote work: Anywhere, from 1 Jul 2026',
    expect.stringMatching(/^A home zone of 200\sm/),
    '1 new reference photo for the face check',
    'Face check: Exempt',
  ];
  expect(await own()).toEqual(expected);
  await maker(payrollApi.post, { id });
  expect(await own()).toEqual(expected);
  expect(await counted(hr, await compute('2026-06-16'))).toEqual({});
});

test('what is slipped in after the approval, and a leaver’s released pay, are in the next review', async () => {
  const { hr, maker, checker, ana, paolo, compute, submit } = await setUpMakerAndChecker(server);
  await hr(separationApi.set, { id: ana.id, separatedOn: '2026-06-10', leavingReason: 'resigned' });
  const first = await compute('2026-06-01');
  await checker(runApprovalApi.approve, await submit(first));
  await maker(rateApi.set, { id: paolo.id, from: '2026-06-16', kind: 'daily', amount: 900_00 });
  await maker(payrollApi.post, { id: first });
  const [finalPay] = (await maker(payslipApi.list, { held: true })).rows;
  await maker(payslipApi.hold, { id: finalPay.id, held: false });

  const id = await compute('2026-06-16');
  expect(await counted(checker, id)).toEqual({ own: 1, rate: 1, payout: 1 });
  expect(await listed(checker, id, 'payout')).toEqual([
    expect.stringMatching(/^Ana Cruz.*released from hold, by Paolo/),
  ]);
});

test('an account that two people share is found after the draft too, and nothing is shown from out of reach', async () => {
  const { hr, ana, hire, appoint, compute, payGroup } = await setUpMakerAndChecker(server);
  const { id: payGroupId } = await hr(payGroupApi.create, { ...payGroup, name: 'Executives' });
  await hire({ lastName: 'Ayala', payGroupId, payMethod: 'other_bank', bankAccount: '0000000003' });
  const { asStaff } = await appoint({ role: 'payroll_approver', reach: 'payGroups', within: [payGroup.id] });
  await hr(termApi.set, { id: ana.id, term: 'payGroupId', from: '2026-06-16', value: payGroupId });
  await hr(rateApi.set, { id: ana.id, from: '2026-06-16', kind: 'monthly', amount: 55_555_00 });
  const { id: demoted } = await hire({ lastName: 'Tan', payGroupId, rate: 77_777_00 });
  await hr(termApi.set, { id: demoted, term: 'payGroupId', from: '2026-06-01', value: payGroup.id });
  await hr(rateApi.set, { id: demoted, from: '2026-06-01', kind: 'monthly', amount: 20_000_00 });
  const id = await compute('2026-06-01');
  await ana.change(atBdo(2));

  const holdersSeenBy = async (call) =>
    (await call(payChangeApi.sharedAccounts, { id })).rows.map(({ holders }) => holders.sort().join(' and ')).sort();
  expect(await holdersSeenBy(hr)).toEqual(['Ana Ayala and Carla Santos', 'Ana Cruz and Paolo Reyes']);
  expect(await holdersSeenBy(asStaff)).toEqual([
    'Ana Cruz and Paolo Reyes',
    'Carla Santos and Someone outside your pay groups',
  ]);
  expect((await listed(hr, id, 'rate')).join()).toContain('55,555');
  expect((await listed(asStaff, id, 'rate')).join()).not.toMatch(/55,555|77,777|Ayala/);
  expect((await listed(asStaff, id, 'rate')).at(-1)).toContain('another pay group → ₱20,000.00 a month');
  expect((await listed(asStaff, id, 'account')).at(-1)).toContain('BDO 000000000001 → BDO 000000000002');
});
