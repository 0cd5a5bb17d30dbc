import { describe, expect, test } from 'vitest';
import { clientFor, sessionOf } from '@/dev/company/actors';
import { uploadJpeg } from '@/dev/company/steps';
import { verifyBooks } from '@/server/cli/verify';
import { approvalChainApi, chainSetApi } from '@/shared/api/approval-chains';
import { approvalApi } from '@/shared/api/approvals';
import { authApi } from '@/shared/api/auth';
import { cashReleaseApi, cashRequestApi, cashRequestSettingsApi } from '@/shared/api/cash-requests';
import { deductionApi, loanApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { separationApi } from '@/shared/api/employees';
import { mediaApi } from '@/shared/api/media';
import { payChangeApi } from '@/shared/api/pay-changes';
import { payrollApi } from '@/shared/api/payroll';
import { payslipApi } from '@/shared/api/payslips';
import { requestApi } from '@/shared/api/requests';
import { timeRecordApi } from '@/shared/api/time-records';
import { refusalOf, serverForTests } from '@/test/support/api';
import { manila } from '@/test/support/company';
import { faces } from '@/test/support/faces';
import { sentMessages, titlesSentTo } from '@/test/support/messages';
import { amountsOf } from '@/test/support/payroll';
import { carefulCaller } from '@/test/support/previews';
import { setUpFiling, textOf } from '@/test/support/reports';
import { decide } from '@/test/support/requests';

const server = serverForTests();

const ADVANCE = { type: 'cash_advance', amount: 1000_00, instalments: 3, reason: 'Tuition' };
const TAXI = {
  type: 'reimbursement',
  amount: 350_00,
  spentOn: '2026-06-09',
  noReceipt: true,
  reason: 'Taxi to the client',
};

/** On 10 June, in a company that offers both. Marco approves, and Paolo does payroll. */
async function setUp(offers = { offersAdvances: true, offersReimbursements: true, advanceLimit: 5000_00 }) {
  const company = await setUpFiling(server, {}, '2026-06-10 09:00');
  const { hr, hire, appoint } = company;
  const ana = await hire({ lastName: 'Cruz', payMethod: 'bpi', bankAccount: '1234567890', deviceLimit: 2 });
  const marco = await hire({ firstName: 'Marco' });
  const paolo = await appoint({ role: 'payroll_officer' }, { firstName: 'Paolo', lastName: 'Reyes' });
  await hr(cashRequestSettingsApi.update, offers);
  await hr(chainSetApi.set, { tier1ApproverId: marco.id });
  const approved = async (fields) => decide(marco, await ana.call(cashRequestApi.file, fields), 'approve');
  async function anasPayslip(date, on) {
    server.clock.set(manila(`${on} 19:00`));
    return (await company.run(date)).find(({ employeeId }) => employeeId === ana.id);
  }
  return { ...company, ana, marco, paolo, payroll: paolo.asStaff, approved, anasPayslip };
}

describe('a cash advance', () => {
  test('is deducted only after it is handed over, in the instalments that the worker saw', async () => {
    const { ana, paolo, payroll, approved, anasPayslip, draft, file } = await setUp();
    const { reason, ...claim } = ADVANCE;
    const { payslips } = await ana.call(cashRequestApi.preview, claim);
    expect(payslips.map(({ payDate, amount }) => [payDate, amount])).toEqual([
      ['2026-06-15', 333_33],
      ['2026-06-30', 333_33],
      ['2026-07-15', 333_34],
    ]);

    const { id, cash } = await approved(ADVANCE);
    expect(cash).toMatchObject({ amount: 1000_00, stage: 'to_release' });
    expect(await titlesSentTo(server, paolo)).toContain('Cash advance approved for Ana Cruz');
    expect(await payroll(payrollApi.problemCounts, { id: await draft('2026-06-01') })).toContainEqual({
      kind: 'unreleased_cash',
      people: 1,
    });
    expect(amountsOf(await anasPayslip('2026-06-01', '2026-06-30'), 'loan')).toEqual([]);

    expect((await refusalOf(payroll(cashReleaseApi.release, { ids: [id] }))).fields).toHaveProperty('handedOverOn');
    expect((await refusalOf(payroll(cashReleaseApi.release, { ids: [id], handedOverOn: '2026-07-01' }))).status).toBe(
      422,
    );
    await payroll(cashReleaseApi.release, { ids: [id], handedOverOn: '2026-06-30' });
    expect((await refusalOf(payroll(cashReleaseApi.release, { ids: [id], handedOverOn: '2026-06-30' }))).status).toBe(
      409,
    );
    const { rows } = await payroll(payChangeApi.list, { id: await draft('2026-06-16'), kind: 'deduction' });
    expect(rows).toMatchObject([{ by: 'Paolo Reyes', after: expect.stringContaining('“Cash advance”') }]);

    const taken = [];
    for (const date of ['2026-06-30', '2026-07-15', '2026-07-31', '2026-08-15'])
      taken.push(amountsOf(await anasPayslip(date, date), 'loan'));
    expect(taken).toEqual([[], [333_33], [333_33], [333_34]]);
    expect(await textOf(await file('loan_ledger', { year: 2026, format: 'csv' }))).toMatch('2026-06-30,Lent,1000.00');
    expect(JSON.stringify(await sentMessages(server))).not.toMatch(/₱|Tuition/);
    await verifyBooks(server.context);
  });

  test('can be filed twice in a day, up to the limit, and leaves the day as it was', async () => {
    const { ana, approved } = await setUp();
    const day = await ana.call(timeRecordApi.myDay, { date: '2026-06-10' });
    await approved({ ...ADVANCE, amount: 2000_00 });
    const second = await ana.call(cashRequestApi.file, { ...ADVANCE, amount: 3000_00 });
    expect((await refusalOf(ana.call(cashRequestApi.file, ADVANCE))).fields.amount).toMatch('₱5,000.00 at most');
    await decide(ana, second, 'cancel');
    expect((await refusalOf(ana.call(cashRequestApi.file, { ...ADVANCE, instalments: 5 }))).fields).toHaveProperty(
      'instalments',
    );
    await ana.call(cashRequestApi.file, ADVANCE);
    expect(await ana.call(timeRecordApi.myDay, { date: '2026-06-10' })).toEqual(day);
  });

  test('is taken back by payroll alone, and only until some of it is repaid', async () => {
    const { hr, ana, payroll, approved, anasPayslip } = await setUp();
    const [slip, real] = [await approved(ADVANCE), await approved(ADVANCE)];
    await payroll(cashReleaseApi.release, { ids: [slip.id, real.id], handedOverOn: '2026-06-10' });
    const cancellation = { id: slip.id, action: 'cancel', remark: 'Filed twice' };
    expect((await refusalOf(hr(requestApi.decideAsAdmin, cancellation))).code).toBe('already_released');

    const loan = await hr(deductionApi.get, { id: (await payroll(cashReleaseApi.get, { id: slip.id })).deductionId });
    expect((await refusalOf(hr(deductionApi.remove, { id: loan.id }))).code).toBe('requested');
    for (const harder of [{ principal: 1100_00 }, { startDate: '2026-06-01' }])
      expect(Object.keys((await refusalOf(hr(deductionApi.update, { ...loan, ...harder }))).fields)).toEqual(
        Object.keys(harder),
      );

    await payroll(cashReleaseApi.recall, { id: slip.id });
    await payroll(cashReleaseApi.cancel, cancellation);
    expect(amountsOf(await anasPayslip('2026-06-01', '2026-06-15'), 'loan')).toEqual([333_33]);
    expect((await refusalOf(payroll(cashReleaseApi.recall, { id: real.id }))).message).toMatch('already repaid');
    expect(await ana.call(loanApi.mine, {})).toMatchObject([{ balance: 666_67 }]);
    await verifyBooks(server.context);
  });

  test('to a leaver is questioned before final pay and refused after it, and gives no dismissal away', async () => {
    const { hr, ana, paolo, payroll, approved, anasPayslip } = await setUp();
    await hr(separationApi.set, { id: ana.id, separatedOn: '2026-06-12', leavingReason: 'terminated' });
    expect((await ana.call(cashRequestApi.preview, ADVANCE)).payslips).toHaveLength(3);
    const [first, second] = [await approved(ADVANCE), await approved(ADVANCE)];

    const release = { ids: [first.id], handedOverOn: '2026-06-10' };
    const { asked } = await (await carefulCaller(server, paolo.id)).lastLook(cashReleaseApi.release, release);
    expect(asked).toEqual(['Ana Cruz is leaving, so their final pay would have to repay ₱1,000.00 of this advance.']);
    await payroll(cashReleaseApi.release, release);
    expect(amountsOf(await anasPayslip('2026-06-01', '2026-06-15'), 'loan')).toEqual([1000_00]);
    expect((await refusalOf(payroll(cashReleaseApi.release, { ...release, ids: [second.id] }))).code).toBe('no_effect');
  });
});

describe('a reimbursement', () => {
  test('of ₱12,000 reaches the bank file, and changes no form', async () => {
    const { ana, marco, payroll, approved, run, file } = await setUp();
    const { id } = await approved({ ...TAXI, amount: 12_000_00, reason: 'Plane fare\nto Cebu' });
    const inCash = await approved(TAXI);
    const [before] = await ana.call(payslipApi.soFar, {});
    await payroll(cashReleaseApi.release, { ids: [id] });
    await payroll(cashReleaseApi.release, { ids: [inCash.id], handedOverOn: '2026-06-10' });
    expect((await ana.call(requestApi.get, { id })).cash.stage).toBe('next_payslip');
    const [soFar] = await ana.call(payslipApi.soFar, {});
    expect(soFar.lines.slice(before.lines.length)).toMatchObject([{ code: 'reimbursement', amount: 12_000_00 }]);
    expect(soFar.gross).toBe(before.gross);

    server.clock.set(manila('2026-06-15 19:00'));
    const payslips = await run('2026-06-01');
    const [hers, his] = [ana, marco].map((person) => payslips.find(({ employeeId }) => employeeId === person.id));
    const { gross, taxable, tax, contributions, items, employer, payPeriodId } = his;
    expect(hers).toMatchObject({ gross, taxable, tax, contributions, items, employer, net: his.net + 12_000_00 });
    expect(hers.lines.at(-1).label[1]).toBe('Plane fare to Cebu');
    expect(await textOf(await file('bpi', { payPeriodId, format: 'bank_csv' }))).toMatch((hers.net / 100).toFixed(2));
    expect((await ana.call(requestApi.get, { id })).cash.stage).toBe('paid');
    expect((await refusalOf(payroll(cashReleaseApi.recall, { id }))).message).toMatch('A posted payslip has paid this');
    await verifyBooks(server.context);
  });

  test('is questioned if its photo, its number or its day and amount were claimed before', async () => {
    const { ana, marco, paolo, hire, payroll } = await setUp();
    const ben = await hire({ firstName: 'Ben' });
    const jpeg = await faces.own.selfie();
    const withPhoto = async (person) => ({ ...TAXI, attachmentUrl: await uploadJpeg(person.call, jpeg, 'attachment') });
    const answerTo = async (person, fields) => (await person.call(cashRequestApi.preview, fields)).claimedBefore;
    expect((await refusalOf(ana.call(cashRequestApi.file, { ...TAXI, noReceipt: false }))).fields).toHaveProperty(
      'attachmentUrl',
    );
    const first = await ana.call(cashRequestApi.file, { ...(await withPhoto(ana)), receiptNo: 'OR# 004512' });

    expect(await answerTo(ana, TAXI)).toBe('same_person');
    expect(await answerTo(ana, { ...TAXI, receiptNo: '4513' })).toBeNull();
    expect(await answerTo(ana, { ...TAXI, amount: 200_00 })).toBeNull();
    expect(await answerTo(ben, TAXI)).toBeNull();
    expect(await answerTo(ben, { ...TAXI, spentOn: '2026-06-02', receiptNo: '4512' })).toBe('colleague');

    const copy = { ...(await withPhoto(ben)), amount: 530_00 };
    expect((await refusalOf(ben.call(cashRequestApi.file, copy))).code).toBe('claimed_before');
    const { id } = await ben.call(cashRequestApi.file, { ...copy, isAnotherExpense: true });
    const { rows } = await marco.call(approvalApi.queue, {});
    expect(rows.map(({ cash }) => cash.claimedBefore)).toEqual([null, 'colleague']);
    await decide(marco, { id }, 'approve');
    const { asked } = await (await carefulCaller(server, paolo.id)).lastLook(cashReleaseApi.release, { ids: [id] });
    expect(asked).toEqual([expect.stringContaining('already claimed')]);
    expect((await payroll(cashReleaseApi.get, { id })).earlierClaimId).toBe(first.id);
    await decide(ana, first, 'cancel');
    expect((await payroll(cashReleaseApi.get, { id })).cash.claimedBefore).toBeNull();
  });

  test('that HR files after final pay gets a further payslip', async () => {
    const { hr, ana, payroll, anasPayslip } = await setUp();
    await hr(separationApi.set, { id: ana.id, separatedOn: '2026-06-12', leavingReason: 'resigned' });
    await anasPayslip('2026-06-01', '2026-06-20');
    const late = { ...TAXI, employeeId: ana.id, approved: true };
    expect((await refusalOf(hr(cashRequestApi.fileFor, { ...late, spentOn: '2026-06-13' }))).fields).toHaveProperty(
      'spentOn',
    );
    const { id } = await hr(cashRequestApi.fileFor, { ...late, spentOn: '2026-05-20' });
    await payroll(cashReleaseApi.release, { ids: [id] });
    expect(await anasPayslip('2026-06-16', '2026-06-30')).toMatchObject({ gross: 0, reimbursed: 350_00, net: 350_00 });
  });

  test('that HR enters as pay by mistake is questioned', async () => {
    const { ana, admin } = await setUp();
    const earning = {
      employeeId: ana.id,
      kind: 'allowance_nontaxable',
      name: 'Travel reimbursement',
      amount: 12_000_00,
      recurring: false,
      startDate: '2026-06-09',
    };
    const { asked } = await (await carefulCaller(server, admin.id)).lastLook(earningApi.create, earning);
    expect(asked).toEqual([expect.stringContaining('goes on the BIR forms')]);
  });
});

test('a company that offers neither has no such types, and no chains for them', async () => {
  const { hr, ana } = await setUp({ offersAdvances: false, offersReimbursements: false, advanceLimit: null });
  expect(await ana.call(requestApi.types, {})).toEqual(['ot', 'leave', 'ob', 'missed_punch']);
  expect((await hr(approvalChainApi.list, {})).total).toBe(4);
  for (const fields of [ADVANCE, TAXI])
    expect((await refusalOf(ana.call(cashRequestApi.file, fields))).fields).toHaveProperty('type');
});

test('an app of release 1.1 is shown none, and can approve none', async () => {
  const { ana, marco } = await setUp();
  const { id } = await ana.call(cashRequestApi.file, ADVANCE);
  async function asOldApp(person, path, init = {}) {
    const { token } = await sessionOf(server, person.id, 'mobile');
    const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
    return (await fetch(server.url + path, { headers, ...init })).json();
  }
  expect(await asOldApp(ana, '/requests')).toEqual({ rows: [], total: 0 });
  expect(await asOldApp(marco, '/approvals/count')).toEqual({ pending: 0 });
  expect(await asOldApp(marco, `/requests/${id}`)).toMatchObject({ code: 'unknown_request_type' });
  const approval = { method: 'POST', body: JSON.stringify({ ids: [id], action: 'approve' }) };
  expect(await asOldApp(marco, '/approvals', approval)).toMatchObject({
    decided: 0,
    refused: [{ message: expect.stringContaining('Update Tapat') }],
  });
});

test('an amount and its receipt are for the requester, the approvers, HR and the person’s payroll', async () => {
  const { ana, appoint, payroll, office } = await setUp();
  const attachmentUrl = await uploadJpeg(ana.call, await faces.own.selfie(), 'attachment');
  const { id } = await ana.call(cashRequestApi.file, { ...TAXI, attachmentUrl });
  const overtime = await ana.call(requestApi.file, {
    type: 'ot',
    dateFrom: '2026-06-10',
    timeFrom: '17:00',
    timeTo: '19:00',
    reason: 'Count',
  });
  const receipt = { id: attachmentUrl.split('/').pop() };
  expect((await payroll(mediaApi.read, receipt)).type).toBe('image/jpeg');
  expect((await refusalOf(payroll(cashReleaseApi.get, { id: overtime.id }))).status).toBe(404);
  expect((await refusalOf(payroll(cashReleaseApi.release, { ids: [id] }))).code).toBe('not_approved');

  const manager = await appoint({ role: 'branch_manager', reach: 'offices', within: [office.id] });
  expect((await refusalOf(manager.asStaff(mediaApi.read, receipt))).status).toBe(404);
  const { login, code } = await manager.asStaff(authApi.issueCode, { id: ana.id });
  const helpedIn = clientFor(
    server,
    (await server.anonymous(authApi.verify, { email: login, code, deviceId: 'His' })).token,
  );
  expect((await helpedIn(requestApi.mine, {})).rows).toMatchObject([{ id: overtime.id }]);
  expect((await refusalOf(helpedIn(requestApi.get, { id }))).status).toBe(404);
});
