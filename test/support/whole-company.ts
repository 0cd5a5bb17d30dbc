import { computeDraft, findPeriodId, honestSubmission, runPayroll, uploadJpeg } from '@/dev/company/steps';
import { addTemplate } from '@/dev/demo/files';
import { findLookalikes } from '@/server/features/enrolment/lookalikes';
import { LAW } from '@/server/rules/statutory/tables';
import { apiKeyApi, roleApi } from '@/shared/api/access';
import { adjustmentApi } from '@/shared/api/adjustments';
import { announcementApi, myAnnouncementApi } from '@/shared/api/announcements';
import { approvalChainApi, chainSetApi } from '@/shared/api/approval-chains';
import { cashReleaseApi, cashRequestApi, cashRequestSettingsApi } from '@/shared/api/cash-requests';
import { companyApi } from '@/shared/api/company';
import { deductionApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { rateApi, scheduleApi } from '@/shared/api/employees';
import { employerApi } from '@/shared/api/employers';
import { employmentApi } from '@/shared/api/employments';
import { enrolmentApi } from '@/shared/api/enrolment';
import { groupPremiumApi } from '@/shared/api/group-premiums';
import { ownAmountApi, payItemApi } from '@/shared/api/pay-items';
import { scheduleRequestApi } from '@/shared/api/schedule-requests';
import { serviceChargeApi } from '@/shared/api/service-charges';
import { suspensionApi } from '@/shared/api/suspensions';
import { holidayApi, holidaySwapApi } from '@/shared/api/holidays';
import { importApi } from '@/shared/api/imports';
import { addLawTableApi } from '@/shared/api/law';
import { leaveApi, leaveTypeApi } from '@/shared/api/leave';
import { officeApi } from '@/shared/api/offices';
import { openingBalanceApi } from '@/shared/api/opening-balances';
import { payGroupApi } from '@/shared/api/pay-groups';
import { payoutApi } from '@/shared/api/payouts';
import { payrollApi } from '@/shared/api/payroll';
import { payslipApi } from '@/shared/api/payslips';
import { privacyApi } from '@/shared/api/privacy';
import { punchReviewApi } from '@/shared/api/punch-review';
import { homeZoneApi, remoteWorkApi } from '@/shared/api/remote-work';
import { reportApi } from '@/shared/api/reports';
import { requestApi } from '@/shared/api/requests';
import { rosterApi } from '@/shared/api/roster';
import { rosterDraftApi } from '@/shared/api/roster-board';
import { shiftApi } from '@/shared/api/shifts';
import { sssBenefitApi } from '@/shared/api/sss-benefits';
import { standInApi } from '@/shared/api/stand-ins';
import { terminalNumberApi } from '@/shared/api/terminal-numbers';
import { workforceApi } from '@/shared/api/workforce';
import { pesos } from '@/shared/money';
import { manila, setUpCompany } from './company';
import { faces } from './faces';
import { installTerminal } from './terminals';

export const NUMBERS = {
  sss: '3412345678',
  tin: '987654321000',
  philhealth: '120987654321',
  hdmf: '121098765432',
  bankAccount: '004455667788',
};
export const TERMINAL_LOG = '7\t2026-06-17 07:55:00\t1\t0\t1\t0\r\n7\t2026-06-17 17:05:00\t1\t1\t1\t0\r\n';

async function hirePeople({ hire }) {
  return {
    owner: await hire({ ...NUMBERS, lastName: 'Peñaranda', deviceLimit: 3, face: faces.own }),
    colleague: await hire({ face: faces.colleague }),
    approver: await hire({ isApprover: true }),
    otherApprover: await hire({ isApprover: true, face: faces.colleague }),
    leaver: await hire({ punchExempt: true, separatedOn: '2026-06-10', leavingReason: 'resigned' }),
    newHire: await hire({ hiredOn: '2026-07-01', rate: pesos(600) }),
  };
}

/** Gives the id of the leave. */
async function confirmSicknessBenefit(hr, employeeId) {
  const type = await hr(leaveTypeApi.create, { name: 'SSS sickness', kind: 'sss_sickness' });
  const leave = { type: 'leave', leaveTypeId: type.id, dateFrom: '2026-06-08', dateTo: '2026-06-11', reason: 'Flu' };
  const { id: requestId } = await hr(requestApi.fileFor, { employeeId, ...leave, approved: true });
  await hr(sssBenefitApi.confirm, { requestId, eventOn: leave.dateFrom, days: 4, sssBenefit: pesos(2400) });
  return requestId;
}

/** The first cutoff of June, posted, with a loan, leave and a final pay in it. */
async function payFirstCutoff(server, { hr, payGroup, office, shift }, { owner, colleague, approver, otherApprover }) {
  const employeeId = owner.id;
  await hr(companyApi.update, { name: 'Halimbawa, Inc.' });
  await hr(chainSetApi.set, { employeeId, tier1ApproverId: approver.id });
  await hr(terminalNumberApi.match, { officeId: office.id, matches: [{ terminalNo: '7', employeeId }] });
  await hr(openingBalanceApi.set, { employeeId: colleague.id, year: 2026, periods: 10, basic: pesos(80_000) });
  await hr(rosterApi.set, { entries: [{ employeeId, date: '2026-06-06', shiftId: shift.id }] });
  await hr(rosterDraftApi.set, { entries: [{ employeeId, date: '2026-06-23', restDay: true }] });
  await hr(rateApi.set, { id: employeeId, from: '2026-10-01', kind: 'monthly', amount: pesos(30_000) });
  await hr(scheduleApi.set, { id: employeeId, from: '2026-10-01', shiftId: shift.id, restDays: ['sun'] });
  server.clock.set(manila('2026-07-01 07:55'));
  await owner.enter('2026-06-01 08:12 in', '2026-06-01 17:00 out', '2026-06-02 08:00 in', '2026-06-02 18:00 out');
  const vacation = await hr(leaveTypeApi.create, { name: 'Vacation', grant: 'yearly', days: 10, convertible: true });
  await hr(leaveApi.adjust, { id: employeeId, leaveTypeId: vacation.id, days: 1.5, note: 'Carried in' });
  const records = {
    vacation,
    leaveTaken: await hr(requestApi.fileFor, {
      employeeId,
      type: 'leave',
      leaveTypeId: vacation.id,
      dateFrom: '2026-06-03',
      reason: 'Rest',
      approved: true,
    }),
    chain: await hr(approvalChainApi.create, { requestType: 'ot', tier1ApproverId: otherApprover.id }),
    standIn: await approver.call(standInApi.add, {
      standInId: otherApprover.id,
      dateFrom: '2026-08-03',
      dateTo: '2026-08-07',
    }),
    loan: await hr(deductionApi.create, {
      employeeId,
      name: 'Salary loan',
      principal: pesos(3000),
      startDate: '2026-06-01',
      endDate: '2026-08-31',
    }),
  };
  const requestId = await confirmSicknessBenefit(hr, otherApprover.id);
  const payPeriodId = await runPayroll(hr, payGroup.id, '2026-06-01');
  const repayment = await hr(sssBenefitApi.repay, { requestId, date: '2026-07-01', amount: pesos(400) });
  await hr(requestApi.decideAsAdmin, { id: requestId, action: 'cancel', remark: 'Filed in error' });
  await hr(payoutApi.makeBatch, { id: payPeriodId, payMethod: 'cash' });
  const [unpaid] = (await hr(payslipApi.list, { payPeriodId, employeeId: otherApprover.id })).rows;
  await hr(reportApi.markUnpaid, { id: unpaid.id });
  return {
    ...records,
    sickness: { requestId, repayment },
    finalPay: (await hr(payslipApi.list, { payPeriodId, held: true })).rows[0],
    payslip: (await hr(payslipApi.list, { payPeriodId, employeeId })).rows[0],
  };
}

/** Records that nothing uses yet, so that they can be deleted. */
async function addSpares({ hr, hire, office, shift, payGroup }, { newHire: { id: employeeId } }) {
  const august = { employeeId, name: 'Spare', startDate: '2026-08-01', endDate: '2026-08-31' };
  await hr(openingBalanceApi.set, { employeeId, year: 2026 });
  const sister = await hr(employerApi.create, { name: 'Sister' });
  const holiday = await hr(holidayApi.create, { name: 'Spare', date: '2026-08-31', type: 'regular' });
  const offPayroll = { payGroupId: null, rate: null, separatedOn: '2026-05-15' };
  const { id } = await hire(offPayroll);
  const perTrip = { basis: 'quantity', amount: pesos(70), taxKind: 'taxable', employeeIds: [employeeId] };
  const payItem = await hr(payItemApi.create, { ...august, ...perTrip });
  await hr(ownAmountApi.set, { id: payItem.id, employeeId, from: august.startDate, amount: pesos(75) });
  return {
    leaver: await hire(offPayroll),
    rehire: { id, employmentId: (await hr(employmentApi.rehire, { id, hiredOn: '2026-08-03' })).id },
    sistersGroup: await hr(payGroupApi.create, { ...payGroup, name: 'Sister’s', employerId: sister.id }),
    employee: await hire({ hiredOn: '2026-07-01' }),
    employer: await hr(employerApi.create, { name: 'Spare' }),
    bankTemplate: await addTemplate(hr, { payMethod: 'other_bank' }),
    office: await hr(officeApi.create, { ...office, name: 'Spare' }),
    role: await hr(roleApi.create, { name: 'Spare', permissions: ['roster'] }),
    apiKey: await hr(apiKeyApi.create, { name: 'Spare', grants: [{ role: 'accountant', reach: 'everyone' }] }),
    shift: await hr(shiftApi.create, { ...shift, name: 'Spare' }),
    payGroup: await hr(payGroupApi.create, { ...payGroup, name: 'Spare' }),
    suspension: await hr(suspensionApi.create, { reason: 'Spare', dateFrom: '2026-09-01' }),
    holiday,
    holidaySwap: await hr(holidaySwapApi.add, { id: holiday.id, officeId: office.id, date: '2026-09-04' }),
    groupPremiums: await hr(groupPremiumApi.add, {
      officeId: office.id,
      from: '2028-01-01',
      source: 'Spare',
      rates: { night: 20 },
    }),
    serviceCharge: await hr(serviceChargeApi.create, {
      officeId: office.id,
      start: '2026-05-03',
      end: '2026-05-03',
      amount: pesos(900),
    }),
    leaveType: await hr(leaveTypeApi.create, { name: 'Spare' }),
    payItem,
    earning: await hr(earningApi.create, { ...august, kind: 'other_comp', amount: pesos(500), recurring: true }),
    deduction: await hr(deductionApi.create, { ...august, principal: pesos(500) }),
    loanInArrears: await hr(deductionApi.create, { ...august, startDate: '2026-06-01', principal: pesos(600) }),
    adjustment: await hr(adjustmentApi.create, { employeeId, part: 'taxable', amount: pesos(50), reason: 'Spare' }),
    raise: await hr(workforceApi.change, {
      people: { only: [employeeId], count: 1 },
      raisePercent: 5,
      effectiveFrom: '2026-10-01',
    }),
    lawTable: await hr(addLawTableApi.philhealth, { ...LAW.philhealth.at(-1), from: '2028-01-01' }),
    run: await hr(payrollApi.addRun, { payGroupId: payGroup.id, kind: 'off_cycle', payDate: '2026-07-10' }),
  };
}

async function approveCashRequests({ hr }, { colleague }) {
  await hr(cashRequestSettingsApi.update, { offersAdvances: true, offersReimbursements: true });
  const agreed = { employeeId: colleague.id, amount: pesos(500), reason: 'Agreed', approved: true };
  const advance = await hr(cashRequestApi.fileFor, { ...agreed, type: 'cash_advance', instalments: 2 });
  const expense = await hr(cashRequestApi.fileFor, {
    ...agreed,
    type: 'reimbursement',
    spentOn: '2026-06-29',
    noReceipt: true,
  });
  await hr(cashReleaseApi.release, { ids: [expense.id], handedOverOn: '2026-06-30' });
  return { toRelease: { id: advance.id }, released: { id: expense.id } };
}

async function askToSwap({ hr, shift }, { colleague, otherApprover: { id: employeeId } }) {
  const date = '2026-07-23';
  const otherDate = '2026-07-25';
  const entries = [
    { employeeId, date, restDay: true },
    { employeeId, date: otherDate, shiftId: shift.id },
  ];
  await hr(rosterApi.set, { entries });
  return colleague.call(scheduleRequestApi.file, {
    type: 'shift_swap',
    date,
    otherDate,
    colleagueId: employeeId,
    reason: 'Fiesta',
  });
}

/** What waits for an approver or for HR. */
async function leaveWorkWaiting({ hr }, { owner, colleague, otherApprover }) {
  const upload = async (purpose) => uploadJpeg(owner.call, await faces.own.selfie(), purpose);
  const announcement = await hr(announcementApi.create, { title: 'Payday', body: 'Maraming salamat! 🎉' });
  await colleague.call(myAnnouncementApi.markRead, { id: announcement.id });
  const appealed = await colleague.punch({ of: faces.stranger });
  await colleague.call(punchReviewApi.appeal, { id: appealed.id });
  await owner.call(enrolmentApi.offer, { photoUrl: await upload('reference'), consent: true });
  const maternity = await hr(leaveTypeApi.create, {
    name: 'Maternity',
    grant: 'per_event',
    days: 105,
    kind: 'maternity',
  });
  const uploadImport = (kind, fileName, text) => hr(importApi.upload, { kind, fileName }, new Blob([text]));
  return {
    announcement,
    appealed,
    punch: await owner.punch(),
    rejected: await owner.punch({ of: faces.stranger }),
    request: await owner.call(requestApi.file, {
      type: 'ot',
      dateFrom: '2026-07-02',
      timeFrom: '17:00',
      timeTo: '19:00',
      reason: 'Stocktaking',
      attachmentUrl: await upload('attachment'),
    }),
    maternityLeave: await hr(requestApi.fileFor, {
      employeeId: otherApprover.id,
      type: 'leave',
      leaveTypeId: maternity.id,
      dateFrom: '2026-09-01',
      dateTo: '2026-12-14',
      reason: 'Birth',
      approved: true,
    }),
    deletion: await owner.call(privacyApi.askForDeletion, {}),
    offeredPhoto: (await hr(enrolmentApi.offered, {})).rows[0],
    unusedPhotos: {
      selfie: await upload('selfie'),
      attachment: await upload('attachment'),
      reference: await upload('reference'),
      hrs: await uploadJpeg(hr, await faces.stranger.reference(), 'reference'),
    },
    log: await uploadImport('punches', '1_attlog.dat', TERMINAL_LOG),
    register: await uploadImport('register', 'register.csv', 'Employee No,Net Pay\nE1,1000\n'),
  };
}

/** A day of the owner's waits on it, and a stranger's tap. */
async function addTerminal(server, basics) {
  const terminal = await installTerminal(server, basics);
  await terminal.enrol(99, 'AGENCY GUARD');
  terminal.record(7, manila('2026-06-18 07:55'), 0);
  terminal.record(7, manila('2026-06-18 17:05'), 1);
  await terminal.tap(99);
  await fetch(`${server.url}/iclock/ping?SN=UNKNOWN1`);
  return { id: terminal.id };
}

/** The owner works at home and has sent a new place, and a punch of theirs arrived two days late. */
async function workRemotely(server, { hr, office }, { owner }) {
  const home = { lat: 14.676543, lng: 121.043789 };
  await hr(remoteWorkApi.allow, { people: { only: [owner.id], count: 1 }, place: 'home', allowsBrowser: false });
  await hr(homeZoneApi.set, { id: owner.id, ...home, radiusM: 80 });
  await owner.call(homeZoneApi.offer, { ...home, accuracyM: 12 });
  const { capturedAt, clock } = honestSubmission(office, manila('2026-06-29 07:50'), undefined, server.clock.now());
  await owner.punch({ capturedAt, clock });
  return (await hr(homeZoneApi.offered, {})).rows[0];
}

/** A small company with every kind of record, on 1 July 2026, with the second cutoff of June in draft. Most are the owner's. */
export async function buildWholeCompany(server) {
  const basics = await setUpCompany(server, { office: { wageTier: 'highest' } });
  const people = await hirePeople(basics);
  const paid = await payFirstCutoff(server, basics, people);
  const spare = await addSpares(basics, people);
  const cash = await approveCashRequests(basics, people);
  const waiting = { ...(await leaveWorkWaiting(basics, people)), swap: await askToSwap(basics, people) };
  const terminal = await addTerminal(server, basics);
  const offeredHome = await workRemotely(server, basics, people);
  const draft = { id: await findPeriodId(basics.hr, basics.payGroup.id, '2026-06-16') };
  await computeDraft(basics.hr, draft.id);
  await findLookalikes.run(server.context);
  const [lookalike] = (await basics.hr(enrolmentApi.lookalikes, {})).rows;
  return { ...basics, ...people, ...paid, ...waiting, spare, cash, terminal, draft, offeredHome, lookalike };
}
