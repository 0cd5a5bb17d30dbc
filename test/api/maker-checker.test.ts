import { expect, test } from 'vitest';
import { computeDraft, downloadFile } from '@/dev/company/steps';
import { adjustmentApi } from '@/shared/api/adjustments';
import { auditApi } from '@/shared/api/audit';
import { earningApi } from '@/shared/api/earnings';
import { separationApi } from '@/shared/api/employees';
import { leavingApi } from '@/shared/api/leaving';
import { makerCheckerApi, payoutCheckApi, runApprovalApi } from '@/shared/api/maker-checker';
import { paydayApi, payGroupApi } from '@/shared/api/pay-groups';
import { payoutApi } from '@/shared/api/payouts';
import { payrollApi } from '@/shared/api/payroll';
import { payslipApi } from '@/shared/api/payslips';
import { reportApi } from '@/shared/api/reports';
import { refusalOf, serverForTests } from '@/test/support/api';
import { atBdo, changePerson, setUpMakerAndChecker } from '@/test/support/maker-checker';
import { sentMessages } from '@/test/support/messages';
import { setUpPayroll } from '@/test/support/payroll';
import { tableOf, textOf } from '@/test/support/reports';

const server = serverForTests();
const setUp = (options = {}) => setUpMakerAndChecker(server, options);

const BONUS = { kind: 'bonus', name: 'Bonus', amount: 5000_00, recurring: false, startDate: '2026-06-10' };

const codeOf = async (call) => (await refusalOf(call)).code;
const newsFor = async ({ id }) =>
  (await sentMessages(server)).filter(({ employeeId, kind }) => employeeId === id && kind === 'approval');
const accountsInFile = async (call, payPeriodId, choice = {}) =>
  (await textOf(await downloadFile(call, { report: 'bdo', payPeriodId, ...choice }))).match(/^\d+/gm).map(Number);
const payslipOf = async (call, payPeriodId, { id }) =>
  (await call(payslipApi.list, { payPeriodId, employeeId: id })).rows[0];

test('only an owner turns it on, and only where every pay group has a second person', async () => {
  const { hr, appoint, payGroup } = await setUpPayroll(server);
  const turnOn = (call = hr) => call(makerCheckerApi.set, { required: true });
  expect(await refusalOf(turnOn())).toMatchObject({ code: 'no_checker', message: /^Only one person can/ });

  await hr(payGroupApi.create, { ...payGroup, name: 'Executives' });
  const carla = await appoint({ role: 'payroll_approver', reach: 'payGroups', within: [payGroup.id] });
  expect((await refusalOf(turnOn())).message).toContain('the payroll of Executives.');
  expect(await hr(makerCheckerApi.get, {})).toMatchObject({ required: false, approvers: [carla.name, 'Helen Ramos'] });

  const paolo = await appoint({ role: 'payroll_officer' });
  expect((await refusalOf(turnOn(paolo.asStaff))).status).toBe(403);
  await turnOn();
  await turnOn();
  await hr(makerCheckerApi.set, { required: false });
  expect((await newsFor(carla)).map(({ title }) => title)).toEqual([
    'Maker and checker is now on',
    'Maker and checker is now off',
  ]);
  expect((await hr(auditApi.list, {})).rows[0]).toMatchObject({
    actor: 'Helen Ramos',
    changes: [{ field: 'Required', before: 'Yes', after: 'No' }],
  });
});

test('a run is submitted, sent back, submitted again, approved and only then posted', async () => {
  const { hr, maker, checker, ana, paolo, carla, compute, submit, file } = await setUp();
  const id = await compute('2026-06-01');
  const stateOnPosting = async () => (await refusalOf(hr(payrollApi.post, { id }))).details.state;
  expect(await stateOnPosting()).toBe('not_submitted');

  const first = await submit(id);
  expect(await stateOnPosting()).toBe('submitted');
  expect(await codeOf(submit(id))).toBe('already_submitted');
  expect((await checker(runApprovalApi.underWay, {})).runs).toMatchObject([{ id, state: 'submitted' }]);
  const mail = await server.inbox.take(carla.email, 'submitted');
  expect(mail.text).toContain('Staff, 1–15 Jun 2026. By Paolo Reyes.');

  await checker(runApprovalApi.sendBack, { ...first, remark: 'Ana’s ₱5,000 is missing' });
  expect(await stateOnPosting()).toBe('sent_back');
  expect(await codeOf(checker(runApprovalApi.approve, first))).toBe('already_decided');
  await maker(earningApi.create, { ...BONUS, employeeId: ana.id });
  const second = await submit(await compute('2026-06-01'));
  expect(await codeOf(checker(runApprovalApi.approve, first))).toBe('submitted_again');
  await checker(runApprovalApi.approve, second);
  await maker(payrollApi.post, { id });

  expect((await maker(runApprovalApi.get, { id })).history).toMatchObject([
    { kind: 'submitted', by: 'Paolo Reyes' },
    { kind: 'sent_back', by: 'Carla Santos', remark: 'Ana’s ₱5,000 is missing' },
    { kind: 'submitted' },
    { kind: 'approved', by: 'Carla Santos' },
    { kind: 'posted', by: 'Paolo Reyes' },
  ]);
  expect((await newsFor(paolo)).slice(1).map(({ title }) => title)).toEqual(['Payroll sent back', 'Payroll approved']);
  expect(await newsFor(ana)).toEqual([]);
  expect(JSON.stringify([await sentMessages(server), mail])).not.toContain('₱');
  const signed = 'Prepared by Paolo Reyes · Approved by Carla Santos';
  expect((await tableOf(await file('register', { payPeriodId: id, format: 'csv' }))).titles).toContain(signed);
  expect(await textOf(await file('register', { payPeriodId: id, format: 'pdf' }))).toContain(signed);
});

test('nobody approves what they computed or submitted, themselves or through their key', async () => {
  const { hr, maker, ana, appoint, compute, submit, keyWith, payGroup } = await setUp();
  const key = await keyWith('payroll_officer', 'payroll_approver');
  async function ownerApproves(submission) {
    const { status, message } = await refusalOf(hr(runApprovalApi.approve, submission));
    await maker(runApprovalApi.withdraw, submission);
    return `${status} ${message}`;
  }
  const id = await compute('2026-06-01', key);
  expect(await ownerApproves(await submit(id))).toMatch(/^403 You computed/);
  await compute('2026-06-01');
  expect(await ownerApproves(await submit(id, hr))).toMatch(/^403 You submitted/);
  expect(await ownerApproves(await submit(id, key))).toMatch(/^403 You submitted/);
  await hr(payrollApi.computeOne, { id, employeeId: ana.id });
  expect(await ownerApproves(await submit(id))).toMatch(/^403 You computed/);

  const submission = await submit(await compute('2026-06-01'));
  const other = await hr(payGroupApi.create, { ...payGroup, name: 'Other' });
  const outsider = await appoint(
    { role: 'payroll_approver', reach: 'payGroups', within: [other.id] },
    { payGroupId: other.id },
  );
  const statusFor = async (call) => (await refusalOf(call(runApprovalApi.approve, submission))).status;
  expect([await statusFor(key), await statusFor(maker), await statusFor(outsider.asStaff)]).toEqual([403, 403, 404]);
  expect((await outsider.asStaff(runApprovalApi.underWay, {})).runs).toEqual([]);
  await hr(runApprovalApi.approve, submission);
  await key(payrollApi.post, { id });
});

test('a draft that nobody could approve, or that could not be posted, is not submitted', async () => {
  const { hr, carla, compute, submit } = await setUp();
  expect(await codeOf(submit(await compute('2026-06-16')))).toBe('out_of_order');
  await hr(separationApi.set, { id: carla.id, separatedOn: '2026-06-30', leavingReason: 'resigned' });
  const id = await compute('2026-06-01', hr);
  expect((await refusalOf(submit(id, hr))).message).toMatch(/^Nobody else can approve the payroll of Staff/);
  expect((await refusalOf(submit(id))).message).toMatch(/^Helen Ramos computed this draft/);
});

test('an approval holds for exactly its draft, its payday and its accounts', async () => {
  const { hr, maker, checker, ana, compute, submit } = await setUp();
  const id = await compute('2026-06-01');
  async function whatVoids(change) {
    await checker(runApprovalApi.approve, await submit(id));
    await change();
    expect(await refusalOf(maker(payrollApi.post, { id }))).toMatchObject({ details: { state: 'void' } });
    return (await maker(runApprovalApi.get, { id })).whyVoid;
  }
  const ofAccount = 'The bank account or pay method of 1 person has changed.';
  expect(await whatVoids(() => ana.add(earningApi.create, BONUS).then(() => compute('2026-06-01')))).toMatch(
    /^Pay differs for 1 person/,
  );
  expect(await whatVoids(() => hr(paydayApi.move, { id, payDate: '2026-06-17' }))).toMatch(/^Payday moved/);
  expect(await whatVoids(() => ana.change(atBdo(9)))).toBe(ofAccount);
  expect(await whatVoids(() => ana.change({ payMethod: 'cash' }))).toBe(ofAccount);

  const underReview = await submit(id);
  await ana.change(atBdo(8));
  expect(await codeOf(checker(runApprovalApi.approve, underReview))).toBe('submission_void');

  await checker(runApprovalApi.approve, await submit(id));
  const uncomputed = await ana.add(earningApi.create, BONUS);
  expect(await codeOf(maker(payrollApi.post, { id }))).toBe('draft_changed');
  await hr(earningApi.remove, uncomputed);
  await ana.change({ phone: '0917 123 4567' });
  await compute('2026-06-01');
  await maker(payrollApi.post, { id });
});

test('13th-month, off-cycle and clearance runs need an approval too', async () => {
  const { hr, maker, checker, ana, paolo, submit, runChecked, payGroup } = await setUp();
  await hr(separationApi.set, { id: ana.id, separatedOn: '2026-06-10', leavingReason: 'resigned' });
  const finalPay = await payslipOf(hr, await runChecked('2026-06-01'), ana);
  await hr(adjustmentApi.create, { employeeId: paolo.id, part: 'taxable', amount: 100_00, reason: 'Missed' });
  async function special(kind) {
    const run = await maker(payrollApi.addRun, { payGroupId: payGroup.id, kind, payDate: '2026-07-02' });
    await computeDraft(maker, run.id);
    return run;
  }
  for (const draft of [
    () => special('off_cycle'),
    () => special('thirteenth_month'),
    () => maker(leavingApi.deduct, { id: finalPay.id, name: 'Uniform', amount: 500_00 }),
  ]) {
    const { id } = await draft();
    expect(await codeOf(maker(payrollApi.post, { id }))).toBe('not_approved');
    await checker(runApprovalApi.approve, await submit(id));
    await maker(payrollApi.post, { id });
  }
  expect(await codeOf(submit((await special('off_cycle')).id))).toBe('nobody_to_pay');
});

test('an account changed after posting reaches no file until someone else has seen it', async () => {
  const { hr, maker, checker, ana, carla, runChecked, preview } = await setUp();
  const id = await runChecked('2026-06-01');
  await ana.change(atBdo(2));
  expect((await preview('bdo', { payPeriodId: id })).warnings).toEqual([expect.stringMatching(/checker.*: Ana Cruz$/)]);
  expect(await accountsInFile(maker, id)).toEqual([2, 3]);
  expect((await checker(runApprovalApi.underWay, {})).runs).toMatchObject([{ id, payoutsToCheck: 1 }]);
  expect(await maker(payoutCheckApi.ask, { id })).toEqual({ told: ['Carla Santos'] });
  expect((await newsFor(carla)).at(-1).title).toBe('Posted pay sent for your check');

  const [seen] = (await checker(payoutCheckApi.list, { id })).rows;
  expect(seen).toMatchObject({
    employeeName: 'Ana Cruz',
    checkedAccount: atBdo(1),
    account: atBdo(2),
    sharedWith: ['Paolo Reyes'],
    accountChanged: { by: 'Helen Ramos' },
    paid: false,
  });
  expect((await hr(payoutCheckApi.list, { id })).rows).toMatchObject([{ digest: null }]);
  expect((await refusalOf(hr(payoutCheckApi.confirm, { id, ...seen }))).status).toBe(403);
  await ana.change(atBdo(7));
  expect(await codeOf(checker(payoutCheckApi.confirm, { id, ...seen }))).toBe('changed_meanwhile');
  await checker(payoutCheckApi.confirm, { id, ...(await checker(payoutCheckApi.list, { id })).rows[0] });
  expect(await accountsInFile(maker, id)).toEqual([7]);

  await ana.change(atBdo(8));
  expect(await codeOf(accountsInFile(maker, id, { batch: 2 }))).toBe('not_checked');
  await runChecked('2026-06-16');
  expect(await accountsInFile(maker, id, { batch: 2 })).toEqual([8]);
});

test('a change to cash waits too, and so does one to a run that was posted before checking began', async () => {
  const { hr, maker, ana, run, preview } = await setUp({ required: false });
  const [{ payPeriodId }] = await run('2026-06-01');
  await hr(makerCheckerApi.set, { required: true });
  await changePerson(hr, ana, { payMethod: 'cash' });
  expect((await preview('cash', { payPeriodId })).people).toBe(0);
  expect(await accountsInFile(maker, payPeriodId)).toEqual([2, 3]);
  await hr(makerCheckerApi.set, { required: false });
  expect((await preview('cash', { payPeriodId })).people).toBe(1);
});

test('pay that counted as paid is not paid again without a checker', async () => {
  const { maker, checker, paolo, runChecked, preview } = await setUp();
  const id = await runChecked('2026-06-01');
  const confirmAll = async () =>
    checker(payoutCheckApi.confirm, { id, ...(await checker(payoutCheckApi.list, { id })).confirmable });
  await maker(payoutApi.paidOutside, { id, paidOutside: true });
  await maker(payoutApi.paidOutside, { id, paidOutside: false });
  expect((await preview('bdo', { payPeriodId: id })).people).toBe(0);
  await confirmAll();
  expect(await accountsInFile(maker, id)).toEqual([1, 2, 3]);

  await maker(reportApi.markUnpaid, { id: (await payslipOf(maker, id, paolo)).id });
  expect((await refusalOf(maker(payoutApi.makeBatch, { id, payMethod: 'bdo' }))).status).toBe(409);
  expect((await checker(payoutCheckApi.list, { id })).rows).toMatchObject([
    { employeeName: 'Paolo Reyes', markedUnpaid: { by: 'Paolo Reyes' }, checkedAccount: null },
  ]);
  await confirmAll();
  expect(await accountsInFile(maker, id)).toEqual([2]);
});

test('the approvers are told when a bank file’s columns change', async () => {
  const { carla, changeSettings } = await setUp();
  await changeSettings({ signatoryName: 'Helen Ramos' });
  expect(await newsFor(carla)).toHaveLength(1);
  await changeSettings({ csvColumns: [{ holds: 'fixed', text: '2' }, { holds: 'amount' }, { holds: 'account' }] });
  expect((await newsFor(carla)).at(-1).title).toBe('Bank file settings changed');
});

test('with it off a run posts as ever, and its register names no approver of an earlier draft', async () => {
  const { hr, maker, checker, ana, compute, submit, file } = await setUp();
  const id = await compute('2026-06-01');
  await checker(runApprovalApi.approve, await submit(id));
  await hr(makerCheckerApi.set, { required: false });
  await ana.add(earningApi.create, BONUS);
  await compute('2026-06-01');
  expect(await codeOf(submit(id))).toBe('no_approval_needed');
  await maker(payrollApi.post, { id });
  expect(await textOf(await file('register', { payPeriodId: id, format: 'csv' }))).not.toContain('Approved by');
});
