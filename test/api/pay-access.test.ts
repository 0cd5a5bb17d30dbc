import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { computeDraft, findPeriodId } from '@/dev/company/steps';
import { adjustmentApi } from '@/shared/api/adjustments';
import { auditApi } from '@/shared/api/audit';
import { deductionApi, loanApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { termApi } from '@/shared/api/employments';
import { fileSettingsApi } from '@/shared/api/file-settings';
import { addLawTableApi, lawApi } from '@/shared/api/law';
import { leaveTypeApi } from '@/shared/api/leave';
import { leaveCashApi } from '@/shared/api/leave-cash';
import { leavingApi } from '@/shared/api/leaving';
import { openingBalanceApi } from '@/shared/api/opening-balances';
import { paydayApi, payGroupApi } from '@/shared/api/pay-groups';
import { payStateApi } from '@/shared/api/pay-states';
import { payoutApi } from '@/shared/api/payouts';
import { payrollApi } from '@/shared/api/payroll';
import { payslipApi } from '@/shared/api/payslips';
import { reportApi } from '@/shared/api/reports';
import { maternityApi, sssBenefitApi } from '@/shared/api/sss-benefits';
import { codesOf } from '@/shared/collections';
import { REPORTS } from '@/shared/report-catalogue';
import { refusalOf, startServerForFile } from '@/test/support/api';
import { LOAN } from '@/test/support/payroll';
import { carefulCaller } from '@/test/support/previews';
import { setUpFiling, textOf } from '@/test/support/reports';

// On 1 July, Dina Down moves from Executives to Staff, and Uma Up moves the other way. Sam and Eva stay where they are.
// June is posted in both groups, and Staff has a draft for the first half of July. The last tests change that.
let server, company, hr, staff, executives, sam, eva, dina, uma, items;
let officer, approver, accountant, hrOfficer;
const runs = {};

const statusOf = async (call) => (await refusalOf(call)).status;
const valuesOf = ({ rows }, field) => [...new Set(rows.map((row) => row[field]))].sort();
const payslipOf = async (person, payPeriodId) =>
  (await hr(payslipApi.list, { employeeId: person.id, payPeriodId })).rows[0];

beforeAll(async () => {
  server = await startServerForFile();
  company = await setUpFiling(server, {}, '2026-07-20 09:00');
  ({ hr, payGroup: staff } = company);
  executives = await hr(payGroupApi.create, { ...staff, name: 'Executives' });
  const executive = { payGroupId: executives.id, rate: 400_000_00 };
  const account = { payMethod: 'bpi', bankAccount: '1234567890' };
  sam = await company.hire({ firstName: 'Sam', lastName: 'Stays', ...account });
  eva = await company.hire({ firstName: 'Eva', lastName: 'Secret', ...executive, ...account });
  dina = await company.hire({ firstName: 'Dina', lastName: 'Down', payGroupId: executives.id });
  uma = await company.hire({ firstName: 'Uma', lastName: 'Up' });
  const move = ({ id }, group) => hr(termApi.set, { id, term: 'payGroupId', from: '2026-07-01', value: group.id });
  await move(dina, staff);
  await move(uma, executives);

  const bonus = { kind: 'bonus', name: 'Bonus', amount: 777_000_00, recurring: false, startDate: '2026-06-20' };
  const maternity = await hr(leaveTypeApi.create, { name: 'Maternity', kind: 'maternity' });
  const leave = { type: 'leave', leaveTypeId: maternity.id, dateFrom: '2027-02-01', dateTo: '2027-05-16' };
  await hr(leaveTypeApi.create, { name: 'Vacation', grant: 'yearly', days: 15, carryOverDays: 5, convertible: true });
  await dina.add(openingBalanceApi.set, { year: 2026, periods: 10, items: { taxableBasic: 2_000_000_00 } });
  items = {
    evasBonus: await eva.add(earningApi.create, bonus),
    evasLoan: await eva.add(deductionApi.create, LOAN),
    evasLeave: await eva.approve(leave),
    dinasBonus: await dina.add(earningApi.create, bonus),
    dinasCar: await dina.add(earningApi.create, { ...bonus, name: 'Car', amount: 1000_00, recurring: true }),
    dinasLoan: await dina.add(deductionApi.create, LOAN),
    dinasLeave: await dina.approve(leave),
  };
  await dina.add(adjustmentApi.create, { part: 'basic', amount: 5000_00, reason: 'Back pay' });
  await hr(maternityApi.setBenefit, { requestId: items.evasLeave.id, days: 105, sssBenefit: 70_000_00 });
  for (const date of ['2026-06-01', '2026-06-16']) {
    runs.staff = (await company.run(date))[0].payPeriodId;
    runs.executives = (await company.run(date, executives.id))[0].payPeriodId;
  }
  runs.draft = await company.draft('2026-07-01');

  const appoint = async (...grants) => (await company.appoint(grants, { payGroupId: null, rate: null })).asStaff;
  const ofStaff = { reach: 'payGroups', within: [staff.id] };
  // Being HR for everyone must not widen their pay.
  officer = await appoint({ role: 'payroll_officer', ...ofStaff }, { role: 'hr_officer' });
  approver = await appoint({ role: 'payroll_approver', ...ofStaff });
  accountant = await appoint({ role: 'accountant' });
  hrOfficer = await appoint({ role: 'hr_officer' });
});
afterAll(() => server.close());

describe('a run goes by its pay group', () => {
  test('lists and totals hold only the groups in reach, with people who have left them', async () => {
    expect(valuesOf(await officer(payrollApi.periods, {}), 'payGroupName')).toEqual(['Staff']);
    const payslips = await officer(payslipApi.list, {});
    expect(valuesOf(payslips, 'employeeName')).toEqual(['Dina Down', 'Sam Stays', 'Uma Up']);
    expect(valuesOf(payslips, 'payGroupId')).toEqual([staff.id]);
    expect(payslips.total).toBe(6);
    expect((await officer(payslipApi.list, { search: 'Secret' })).total).toBe(0);
    expect(valuesOf({ rows: await officer(payoutApi.waiting, {}) }, 'payGroupName')).toEqual(['Staff']);
    expect(await officer(lawApi.contributionCutoffs, {})).toMatchObject([{ name: 'Staff' }]);
  });

  test('another group’s run and payslips are not found', async () => {
    const id = runs.executives;
    await hr(payoutApi.makeBatch, { id, payMethod: 'cash' });
    const payslip = await payslipOf(dina, id);
    const calls = [
      [payrollApi.period, { id }],
      [payrollApi.costs, { id }],
      [payrollApi.problemCounts, { id }],
      [payrollApi.compute, { id }],
      [payrollApi.post, { id }],
      [payrollApi.addRun, { payGroupId: executives.id, kind: 'off_cycle', payDate: '2026-07-20' }],
      [payrollApi.addRun, { payGroupId: staff.id, kind: 'off_cycle', payDate: '2026-07-20', employeeIds: [eva.id] }],
      [payrollApi.computeOne, { id: runs.draft, employeeId: eva.id }],
      [paydayApi.move, { id, payDate: '2026-07-01' }],
      [lawApi.setContributionCutoff, { id: executives.id, contributionsOn: 'every' }],
      [payslipApi.get, { id: payslip.id }],
      [payslipApi.hold, { id: payslip.id, held: true }],
      [leavingApi.deduct, { id: payslip.id }],
      [reportApi.markUnpaid, { id: payslip.id }],
      [reportApi.payouts, { id }],
      [payoutApi.makeBatch, { id, payMethod: 'bpi' }],
      [payoutApi.paidOutside, { id, paidOutside: true }],
      [reportApi.preview, { report: 'payslips', payPeriodId: runs.staff, employeeId: eva.id }],
    ];
    for (const report of codesOf(REPORTS))
      if (REPORTS[report].covers === 'run') calls.push([reportApi.download, { report, payPeriodId: id }]);
    for (const [route, input] of calls) expect(await statusOf(officer(route, input)), route.summary).toBe(404);
  });

  test('any staff read pay groups, cutoff dates and the law, and only someone with all of payroll changes them', async () => {
    expect(valuesOf(await hrOfficer(payGroupApi.list, {}), 'name')).toEqual(['Executives', 'Staff']);
    expect(await statusOf(hrOfficer(payrollApi.periods, {}))).toBe(403);
    const id = runs.executives;
    expect(await hrOfficer(paydayApi.get, { id })).toEqual({
      id,
      payGroupId: executives.id,
      payGroupName: 'Executives',
      start: '2026-06-16',
      end: '2026-06-30',
      payDate: '2026-06-30',
      status: 'posted',
    });
    const { philhealth } = await hrOfficer(lawApi.get, {});
    expect(await statusOf(officer(addLawTableApi.philhealth, philhealth.at(-1)))).toBe(403);
    expect(await statusOf(officer(payGroupApi.update, executives))).toBe(403);
    expect(await statusOf(officer(fileSettingsApi.update, await hr(fileSettingsApi.get, {})))).toBe(403);
  });
});

describe('a person’s items go by where they are now', () => {
  test('those of someone out of reach are not found, and no refusal names them', async () => {
    const { evasBonus, evasLoan, evasLeave } = items;
    const employeeId = eva.id;
    for (const [route, input] of [
      [earningApi.get, evasBonus],
      [earningApi.payslips, evasBonus],
      [earningApi.create, { ...evasBonus, startDate: '2001-01-01' }],
      [earningApi.update, { ...items.dinasCar, employeeId }],
      [adjustmentApi.create, { employeeId, part: 'basic', amount: 1, reason: 'A guess' }],
      [deductionApi.create, { ...LOAN, employeeId }],
      [loanApi.ledger, { id: evasLoan.id }],
      [loanApi.payEarly, { id: evasLoan.id, amount: 9000_00, paidOn: '2026-07-01' }],
      [loanApi.stop, { id: evasLoan.id, stopped: true }],
      [loanApi.spread, { id: evasLoan.id, payslips: 2 }],
      [loanApi.schedule, { ...LOAN, employeeId }],
      [loanApi.schedule, { ...LOAN, employeeId: sam.id, deductionId: evasLoan.id }],
      [openingBalanceApi.list, { employeeId: uma.id }],
      [sssBenefitApi.get, { requestId: evasLeave.id }],
      [sssBenefitApi.repay, { requestId: evasLeave.id, amount: 1, date: '2026-07-01' }],
      [maternityApi.setBenefit, { requestId: evasLeave.id, days: 105, sssBenefit: 1 }],
    ])
      expect(await statusOf(officer(route, input)), route.summary).toBe(404);
    expect(valuesOf(await officer(deductionApi.list, {}), 'employeeName')).toEqual(['Dina Down']);
    expect(valuesOf(await officer(sssBenefitApi.list, {}), 'employeeName')).toEqual(['Dina Down']);
  });

  test('maternity leave shows as leave, with its benefit only for those who see her pay', async () => {
    const leaveFor = (call) => call(maternityApi.list, { employeeId: eva.id });
    expect(await leaveFor(hr)).toMatchObject([{ claim: { sssBenefit: 70_000_00 } }]);
    expect(await leaveFor(hrOfficer)).toMatchObject([{ start: '2027-02-01', claim: null }]);
    expect(await leaveFor(officer)).toMatchObject([{ claim: null }]);
    expect(await statusOf(hrOfficer(sssBenefitApi.list, {}))).toBe(403);
  });
});

describe('what another group paid someone who has moved stays hidden', () => {
  test('their payslip keeps every amount, without the totals, comparison and workings that hold the earlier pay', async () => {
    const { id } = await payslipOf(dina, runs.draft);
    const whole = await hr(payslipApi.get, { id });
    const shown = await officer(payslipApi.get, { id });
    const stepsOf = ({ lines }, code) => lines.find((line) => line.code === code).steps.map(({ key }) => key);
    expect(whole.yearToDate.gross).toBeGreaterThan(2_777_000_00);
    expect(whole.sinceLast).not.toBeNull();
    expect(stepsOf(whole, 'tax')).toContain('average_taxable');
    expect(shown).toMatchObject({ net: whole.net, yearToDate: null, sinceLast: null });
    expect(shown.lines.map(({ amount }) => amount)).toEqual(whole.lines.map(({ amount }) => amount));
    expect(stepsOf(shown, 'tax')).toEqual(['rests_on_hidden_pay']);
    expect(stepsOf(shown, 'basic')).toEqual(stepsOf(whole, 'basic'));

    const stayer = { id: (await payslipOf(sam, runs.draft)).id };
    expect(await officer(payslipApi.get, stayer)).toEqual({
      ...(await hr(payslipApi.get, stayer)),
      permissions: expect.arrayContaining(['pay']),
    });
    const ofLeaver = await officer(payslipApi.get, { id: (await payslipOf(uma, runs.staff)).id });
    expect(ofLeaver.yearToDate).not.toBeNull();
    expect(ofLeaver.permissions).not.toContain('pay');
  });

  test('the review keeps its findings, without the last net pay or the name of someone out of reach', async () => {
    const found = async (call, kind) => (await call(payrollApi.problems, { id: runs.draft, kind })).rows[0].problems[0];
    expect((await found(hr, 'net_moved')).detail).toContain('₱777,000.00');
    expect((await found(officer, 'net_moved')).detailData).toEqual({
      key: 'last_pay_hidden',
      values: [(await payslipOf(dina, runs.draft)).net],
    });
    expect(await found(hr, 'shared_number')).toMatchObject({ subjectId: eva.id });
    expect(await found(officer, 'shared_number')).toEqual({
      kind: 'shared_number',
      detail: 'Same bank account number as someone in another pay group\nAn owner can see who',
      detailData: { key: 'shared_with_hidden', values: ['bank'] },
    });
  });

  test('their paid bonus, adjustment, opening balances, salary credits and old rate are kept back', async () => {
    const { dinasBonus, dinasCar, dinasLeave } = items;
    const employeeId = dina.id;
    expect(await officer(earningApi.list, {})).toMatchObject({ total: 1, rows: [{ name: 'Car' }] });
    expect(await statusOf(officer(earningApi.get, { id: dinasBonus.id }))).toBe(404);
    expect(await hr(earningApi.payslips, { id: dinasCar.id })).toHaveLength(1);
    expect(await officer(earningApi.payslips, { id: dinasCar.id })).toEqual([]);
    expect((await officer(adjustmentApi.list, {})).total).toBe(0);
    expect(await officer(openingBalanceApi.list, { employeeId })).toEqual([]);
    expect(await statusOf(officer(openingBalanceApi.set, { employeeId, year: 2026 }))).toBe(403);

    const { computation } = await officer(sssBenefitApi.get, { requestId: dinasLeave.id });
    expect(computation.months).toContainEqual({ month: '2026-06', credit: 0, source: 'hidden' });
    const { employmentId } = await payslipOf(dina, runs.draft);
    const leaving = { id: dina.id, employmentId, leavingCause: 'redundancy' };
    expect(await statusOf(officer(leavingApi.pay, { ...leaving, separatedOn: '2026-06-30' }))).toBe(403);
    expect((await officer(leavingApi.pay, { ...leaving, separatedOn: '2026-07-31' })).lines).toHaveLength(1);
  });

  test('their loan’s ledger adds up, with the other group’s payslips as one entry', async () => {
    const { id } = items.dinasLoan;
    expect(await hr(loanApi.ledger, { id })).toMatchObject([{ amount: 500_00 }, { amount: 500_00 }]);
    expect(await officer(loanApi.ledger, { id })).toMatchObject([
      { amount: 1000_00, paidOn: '2026-06-30', payslipId: null },
    ]);
  });

  test('the audit log doesn’t give it away when an owner, or they themselves, later handle it', async () => {
    const employeeId = dina.id;
    const [opening] = await hr(openingBalanceApi.list, { employeeId });
    const entriesFor = async (call) => (await call(auditApi.list, { employeeId })).rows;
    await hr(openingBalanceApi.set, { ...opening, basic: 2_000_000_00 });
    await hr(earningApi.update, { ...items.dinasBonus, name: 'Board bonus' });
    await hr(reportApi.markUnpaid, { id: (await payslipOf(dina, runs.executives)).id });
    await hr(reportApi.download, { report: 'bir_2316', year: 2026, employeeId });
    await dina.call(reportApi.downloadMine, { report: 'payslips', payPeriodId: runs.executives });

    const whole = JSON.stringify(await entriesFor(hr));
    const shown = JSON.stringify(await entriesFor(officer));
    for (const secret of ['2,000,000', 'Board bonus', reportApi.markUnpaid.summary, '793,000']) {
      expect(whole).toContain(secret);
      expect(shown).not.toContain(secret);
    }
    expect(shown).toContain('BIR 2316');
    expect(shown).not.toMatch(/2,8\d\d,\d\d\d/);
  });

  test('a preview that reaches back into their time in the other group has no pesos', async () => {
    const grant = { role: 'payroll_officer', reach: 'payGroups', within: [staff.id] };
    const { id } = await company.appoint([grant, { role: 'hr_officer' }], { payGroupId: null, rate: null });
    const { preview } = await carefulCaller(server, id);
    const mustPunchFrom = async (from) =>
      (await preview(termApi.set, { id: dina.id, term: 'punchExempt', from, value: false })).effect.people[0];
    expect(await mustPunchFrom('2026-06-16')).toMatchObject({ payUnseen: true, payslips: [], posted: [] });
    expect((await mustPunchFrom('2026-07-06')).payslips).not.toEqual([]);
  });

  test('a special run can’t be dated back to take in someone who has moved out', async () => {
    const run = { payGroupId: staff.id, kind: 'thirteenth_month', payDate: '2026-06-30' };
    expect((await refusalOf(officer(payrollApi.addRun, run))).fields.payDate).toContain('not yours to pay');
    await officer(payrollApi.removeRun, await officer(payrollApi.addRun, { ...run, employeeIds: [sam.id] }));
    await officer(payrollApi.removeRun, await officer(payrollApi.addRun, { ...run, payDate: '2026-07-20' }));
  });
});

describe('files', () => {
  const dates = { month: '2026-06', year: 2026, start: '2026-06-01', end: '2026-06-02' };

  test('a month’s or year’s file is made whole or not at all, and the refusal says who can make it', async () => {
    for (const report of codesOf(REPORTS).filter((each) => ['month', 'year'].includes(REPORTS[each].covers))) {
      for (const route of [reportApi.preview, reportApi.download])
        expect(await refusalOf(officer(route, { report, ...dates }))).toMatchObject({
          status: 403,
          message: expect.stringMatching(/pay from Executives.*An owner can make it/),
        });
      const choice = { report, ...dates };
      expect(await accountant(reportApi.preview, choice)).toEqual(await hr(reportApi.preview, choice));
    }
    expect(await statusOf(officer(reportApi.releaseTaxForms, { year: 2026, released: false }))).toBe(403);
    expect((await accountant(reportApi.due, {})).filings).not.toEqual([]);
    expect((await officer(reportApi.due, {})).filings).toEqual([]);
  });

  test('one person’s form needs only the groups that paid them', async () => {
    const formOf = ({ id }) => officer(reportApi.preview, { report: 'bir_2316', year: 2026, employeeId: id });
    expect(await formOf(sam)).toMatchObject({ people: 1 });
    expect(await formOf(uma)).toMatchObject({ people: 1 });
    expect(await statusOf(formOf(dina))).toBe(403);
    expect(await statusOf(formOf(eva))).toBe(404);
  });

  test('lists of time and leave hold the people in reach, and say that they are limited', async () => {
    for (const choice of [{ report: 'time_records' }, { report: 'attendance' }, { report: 'leave_balances' }]) {
      const text = await textOf(await approver(reportApi.download, { ...choice, ...dates }));
      expect(text).toContain('Stays');
      expect(text).not.toContain('Secret');
      expect((await approver(reportApi.preview, { ...choice, ...dates })).warnings).toHaveLength(1);
      expect((await hrOfficer(reportApi.preview, { ...choice, ...dates })).warnings).toEqual([]);
    }
  });

  test('each kind of file needs its own permission', async () => {
    const employeeId = eva.id;
    expect(await hrOfficer(reportApi.preview, { report: 'certificate', employeeId })).toMatchObject({ people: 1 });
    expect(await statusOf(approver(reportApi.preview, { report: 'certificate', employeeId }))).toBe(404);
    expect(await statusOf(hrOfficer(reportApi.preview, { report: 'final_pay', employeeId }))).toBe(403);
    expect(await statusOf(hrOfficer(reportApi.download, { report: 'register', payPeriodId: runs.staff }))).toBe(403);
    expect(await statusOf(accountant(reportApi.download, { report: 'time_records', ...dates }))).toBe(403);
  });
});

describe('roles', () => {
  test('the accountant reads what is posted, and finds no draft', async () => {
    const id = runs.draft;
    expect(valuesOf(await accountant(payrollApi.periods, {}), 'status')).toEqual(['posted']);
    expect(valuesOf(await accountant(payslipApi.list, {}), 'posted')).toEqual([true]);
    for (const [route, input] of [
      [payrollApi.period, { id }],
      [payrollApi.costs, { id }],
      [payslipApi.get, { id: (await payslipOf(sam, id)).id }],
      [reportApi.download, { report: 'register', payPeriodId: id }],
    ])
      expect(await statusOf(accountant(route, input)), route.summary).toBe(404);
    expect(await statusOf(accountant(payrollApi.problemCounts, { id }))).toBe(403);
    expect(await statusOf(accountant(earningApi.list, {}))).toBe(403);
  });

  test('the accountant copies a bank file only once a payroll officer has made its batch', async () => {
    const batch = { id: runs.staff, payMethod: 'bpi' };
    const copy = () => accountant(reportApi.download, { report: 'bpi', payPeriodId: runs.staff });
    expect(await statusOf(accountant(payoutApi.makeBatch, batch))).toBe(403);
    expect((await refusalOf(copy())).message).toContain('a payroll officer');
    await officer(payoutApi.makeBatch, batch);
    expect(await textOf(await copy())).toContain('1234567890');
  });

  test('the approver reads drafts and their items, and changes nothing', async () => {
    const id = runs.draft;
    expect((await approver(payrollApi.period, { id })).payslips).toBe(2);
    expect((await approver(reportApi.preview, { report: 'register', payPeriodId: id })).people).toBe(2);
    expect((await approver(earningApi.list, {})).total).toBe(1);
    for (const [route, input] of [
      [payrollApi.compute, { id }],
      [payrollApi.post, { id }],
      [paydayApi.move, { id, payDate: '2026-07-16' }],
      [payslipApi.hold, { id: (await payslipOf(sam, runs.staff)).id, held: true }],
      [payoutApi.makeBatch, { id: runs.staff, payMethod: 'cash' }],
      [earningApi.update, items.dinasCar],
      [leaveCashApi.convert, { year: 2026 }],
    ])
      expect(await statusOf(approver(route, input)), route.summary).toBe(403);
  });

  test('the officer converts and counts only their own people’s leave', async () => {
    const year = { year: 2026 };
    expect(valuesOf(await officer(leaveCashApi.convertible, year), 'name')).toEqual(['Dina Down', 'Sam Stays']);
    await hr(leaveCashApi.convert, { ...year, only: [eva.id] });
    expect(await officer(leaveCashApi.convert, { ...year, only: [sam.id, uma.id] })).toMatchObject({ people: 1 });
    expect((await officer(leaveCashApi.waiting, {})).due).toBe(1);
    expect(await officer(leaveCashApi.takeBack, {})).toMatchObject({ people: 1 });
    expect(valuesOf(await hr(leaveCashApi.due, {}), 'name')).toEqual(['Eva Secret']);
  });

  test('the officer can end an allowance that came with someone, and it is then the other group’s past', async () => {
    await officer(earningApi.update, { ...items.dinasCar, endDate: '2026-06-30' });
    expect((await officer(earningApi.list, {})).total).toBe(0);
  });

  test('the officer finishes a run after one of its people has moved out of reach', async () => {
    await sam.add(earningApi.create, { ...items.evasBonus, employeeId: sam.id, startDate: '2026-08-20' });
    await hr(termApi.set, { id: sam.id, term: 'payGroupId', from: '2026-07-16', value: null });
    expect((await hr(payStateApi.unpayable, {})).earnings).toBe(1);
    expect((await officer(payStateApi.unpayable, {})).earnings).toBe(0);

    const id = await findPeriodId(officer, staff.id, '2026-07-01');
    await computeDraft(officer, id);
    await officer(payrollApi.computeOne, { id, employeeId: sam.id });
    await officer(payrollApi.post, { id });
    await officer(payoutApi.makeBatch, { id, payMethod: 'bpi' });
    expect(await textOf(await officer(reportApi.download, { report: 'bpi', payPeriodId: id }))).toContain('1234567890');

    const choice = { report: 'payslips', payPeriodId: id };
    const printed = await textOf(await officer(reportApi.download, { ...choice, employeeId: dina.id }));
    expect(printed).toContain('includes pay from another pay group');
    expect(printed).not.toMatch(/777,000|2,8\d\d,\d\d\d/);
    expect(await textOf(await dina.call(reportApi.downloadMine, choice))).toMatch(/777,000.*2,8\d\d,\d\d\d/);
  });
});
