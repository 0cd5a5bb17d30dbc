import { LAW } from '@/server/rules/statutory/tables';
import { TERMINAL_LOG } from '@/test/support/whole-company';
import { hr } from './access';

/** The six routes of `recordApi`, on a record that nothing uses. */
const records = (api, row, another = { name: 'Another' }) => ({
  [`${api}.list`]: [hr],
  [`${api}.get`]: [hr, { id: row.id }],
  [`${api}.create`]: [hr, { ...row, ...another }],
  [`${api}.update`]: [hr, row],
  [`${api}.remove`]: [hr, { id: row.id }],
  [`${api}.archive`]: [hr, { id: row.id, archived: true }],
});

const reason = 'Checked with the guard';

function peopleRoutes({ owner: { id }, newHire, spare, office, shift, ...world }) {
  const people = { only: [id], count: 1 };
  return {
    ...records('employeeApi', spare.employee, { employeeNo: 'X1', email: 'x1@example.test' }),
    ...records('employerApi', spare.employer),
    ...records('officeApi', spare.office),
    ...records('announcementApi', world.announcement),
    'announcementApi.readers': [hr, { id: world.announcement.id }],
    'auditApi.list': [hr],
    'authApi.issueCode': [hr, { id }],
    'authApi.openEmployeeSide': [hr, { deviceId: `phone-of-${world.admin.id}` }],
    'companyApi.get': [hr],
    'companyApi.update': [hr, { version: 1, name: 'Another' }],
    'dashboardApi.get': [hr],
    'dashboardApi.presence': [hr],
    'deletionApi.list': [hr],
    'deletionApi.record': [hr, { employeeId: newHire.id }],
    'deletionApi.grant': [hr, { id: world.deletion.id }],
    'deletionApi.decline': [hr, { id: world.deletion.id, remark: reason }],
    'deviceApi.ofEmployee': [hr, { id }],
    'deviceApi.release': [hr, { id: world.device.id }],
    'employmentApi.timeline': [hr, { id }],
    'employmentApi.rehire': [hr, { id: spare.leaver.id, hiredOn: '2026-08-03' }],
    'employmentApi.transfer': [hr, { id, hiredOn: '2026-08-01', payGroupId: spare.sistersGroup.id }],
    'employmentApi.correct': [hr, { ...spare.rehire, hiredOn: '2026-08-04' }],
    'employmentApi.takeBack': [hr, spare.rehire],
    'employmentApi.takeBackSeparation': [hr, { id: spare.leaver.id }],
    'enrolmentApi.list': [hr, { id }],
    'enrolmentApi.add': [hr, { id: newHire.id, photoUrl: world.unusedPhotos.hrs, consent: true }],
    'enrolmentApi.remove': [hr, { id: world.lookalike.photos[0].id }],
    'enrolmentApi.offered': [hr],
    'enrolmentApi.approve': [hr, { id: world.offeredPhoto.id }],
    'enrolmentApi.decline': [hr, { id: world.offeredPhoto.id, reason }],
    'enrolmentApi.lookalikes': [hr],
    'enrolmentApi.dismissLookalike': [hr, { id: world.lookalike.id }],
    'faceCheckApi.get': [hr, { id }],
    'faceCheckApi.set': [hr, { id, check: 'exempt', reason }],
    'faceCheckApi.offices': [hr],
    'faceCheckApi.setOffice': [hr, { id: office.id, required: true }],
    'jobApi.get': [hr, { id: world.job.id }],
    'operationsApi.map': [hr],
    'operationsApi.failing': [hr],
    'rateApi.list': [hr, { id }],
    'rateApi.set': [hr, { id, from: '2026-06-02', kind: 'daily', amount: 90_000 }],
    'rateApi.remove': [hr, { id, from: '2026-10-01' }],
    'scheduleApi.list': [hr, { id }],
    'scheduleApi.set': [hr, { id, from: '2026-06-02', shiftId: shift.id, restDays: ['sun'] }],
    'scheduleApi.remove': [hr, { id, from: '2026-10-01' }],
    'separationApi.set': [hr, { id, separatedOn: '2026-06-30', leavingReason: 'resigned' }],
    'termApi.set': [hr, { id, term: 'department', from: '2026-08-01', value: 'Sales' }],
    'termApi.remove': [hr, { id, term: 'homeOfficeId', from: '2020-01-01' }],
    'workforceApi.departments': [hr],
    'workforceApi.needsOf': [hr, { id }],
    'workforceApi.change': [hr, { people, raisePercent: 5 }],
    'workforceApi.invite': [hr, { people }],
  };
}

function timeRoutes({ owner: { id }, spare, office, shift, request, vacation, ...world }) {
  const [employeeId, officeId, leaveTypeId, date] = [id, office.id, vacation.id, '2026-06-22'];
  const leave = { employeeId, leaveTypeId, dateFrom: date, dateTo: date };
  return {
    ...records('shiftApi', spare.shift),
    ...records('suspensionApi', spare.suspension, { dateFrom: '2026-09-03', dateTo: '2026-09-04' }),
    'suspensionApi.coverage': [hr, { dateFrom: date }],
    ...records('holidayApi', spare.holiday, { date: '2026-06-19' }),
    ...records('leaveTypeApi', spare.leaveType),
    ...records('approvalChainApi', world.chain, { requestType: 'ob' }),
    'chainSetApi.set': [hr, { tier1ApproverId: world.approver.id }],
    'adminApprovalApi.queue': [hr],
    'adminApprovalApi.count': [hr],
    'adminApprovalApi.decide': [hr, { ids: [request.id], action: 'approve' }],
    'attendanceApi.grid': [hr],
    'attendanceApi.day': [hr, { employeeId, date: '2026-07-01' }],
    'attendanceApi.now': [hr],
    'attendanceApi.previewEntry': [hr, { employeeId, date: '2026-07-01', timeTo: '17:00' }],
    'attendanceApi.review': [hr, { days: [{ employeeId, date: '2026-06-23' }], exception: 'absent' }],
    'attendanceApi.undoReview': [hr, { days: [{ employeeId, date: '2026-06-23' }], exception: 'absent' }],
    'leaveApi.balances': [hr, { id }],
    'leaveApi.ledger': [hr, { id, leaveTypeId }],
    'leaveApi.adjust': [hr, { id, leaveTypeId, days: 1, note: reason }],
    'leaveApi.addStatutory': [hr],
    'presetApi.holidays': [hr],
    'presetApi.shifts': [hr],
    'punchApi.enter': [hr, { employeeId, punches: [{ type: 'in', at: `${date}T08:00:00+08:00` }], reason }],
    'punchReviewApi.counts': [hr],
    'punchReviewApi.queue': [hr],
    'punchReviewApi.oftenRefused': [hr],
    'punchReviewApi.list': [hr],
    'punchReviewApi.get': [hr, { id: world.punch.id }],
    'punchReviewApi.accept': [hr, { id: world.rejected.id, reason }],
    'punchReviewApi.void': [hr, { id: world.punch.id, reason }],
    'punchReviewApi.uphold': [hr, { id: world.appealed.id }],
    'requestApi.all': [hr],
    'requestApi.getAsAdmin': [hr, { id: request.id }],
    'requestApi.leaveCostFor': [hr, leave],
    'requestPreviewApi.startFor': [hr, { employeeId, type: 'missed_punch' }],
    'requestPreviewApi.previewFor': [hr, { ...leave, type: 'leave' }],
    'requestApi.fileFor': [hr, { ...leave, type: 'leave', reason, approved: true }],
    'requestApi.decideAsAdmin': [hr, { id: request.id, action: 'cancel', remark: reason }],
    'requestApi.reassign': [hr, { id: request.id, approverId: world.otherApprover.id }],
    'rosterApi.week': [hr],
    'rosterApi.set': [hr, { entries: [{ employeeId, date, shiftId: shift.id }] }],
    'rosterApi.copyLastWeek': [hr, { week: '2026-06-08' }],
    'rosterApi.rotate': [
      hr,
      { employeeIds: [id], from: date, until: '2026-07-05', steps: [{ shiftId: shift.id, days: 4 }, { days: 2 }] },
    ],
    'terminalNumberApi.list': [hr],
    'terminalNumberApi.match': [hr, { officeId, matches: [{ terminalNo: '8', employeeId }] }],
    'terminalNumberApi.remove': [hr, { officeId, terminalNo: '7' }],
    'timeRecordApi.ofEmployee': [hr, { id }],
  };
}

function payRoutes({ owner: { id: employeeId }, newHire, spare, draft, loan, payslip, payGroup, ...world }) {
  const lawTable = (kind) => ({ ...LAW[kind].at(-1), from: '2026-07-01' });
  return {
    ...records('payGroupApi', spare.payGroup),
    ...records('earningApi', spare.earning, { employeeId, startDate: '2026-06-16' }),
    ...records('deductionApi', spare.deduction, { employeeId, startDate: '2026-06-16' }),
    ...records('adjustmentApi', spare.adjustment, { employeeId }),
    'addLawTableApi.premiums': [hr, lawTable('premiums')],
    'addLawTableApi.sss': [hr, lawTable('sss')],
    'addLawTableApi.philhealth': [hr, lawTable('philhealth')],
    'addLawTableApi.pagibig': [hr, lawTable('pagibig')],
    'addLawTableApi.tax': [hr, lawTable('tax')],
    'addLawTableApi.benefits': [hr, lawTable('benefits')],
    'addLawTableApi.minimumWages': [hr, lawTable('minimumWages')],
    'lawApi.get': [hr],
    'lawApi.remove': [hr, spare.lawTable],
    'lawApi.contributionCutoffs': [hr],
    'lawApi.setContributionCutoff': [hr, { id: payGroup.id, contributionsOn: 'last' }],
    'loanApi.ledger': [hr, { id: loan.id }],
    'loanApi.payEarly': [hr, { id: loan.id, amount: 100, paidOn: '2026-07-01' }],
    'loanApi.stop': [hr, { id: loan.id, stopped: true }],
    'maternityApi.list': [hr, { employeeId: world.maternityLeave.employeeId }],
    'maternityApi.setBenefit': [hr, { requestId: world.maternityLeave.id, days: 105, sssBenefit: 5_000_000 }],
    'openingBalanceApi.list': [hr, { employeeId: newHire.id }],
    'openingBalanceApi.set': [hr, { employeeId: newHire.id, year: 2026 }],
    'openingBalanceApi.remove': [hr, { employeeId: newHire.id, year: 2026 }],
    'paydayApi.move': [hr, { ...draft, payDate: '2026-07-03' }],
    'payrollApi.periods': [hr],
    'payrollApi.period': [hr, draft],
    'payrollApi.problemCounts': [hr, draft],
    'payrollApi.problems': [hr, { ...draft, kind: 'missing_punch' }],
    'payrollApi.costs': [hr, draft],
    'payrollApi.compute': [hr, draft],
    'payrollApi.computeOne': [hr, { ...draft, employeeId }],
    'payrollApi.post': [hr, draft],
    'payrollApi.addRun': [hr, { payGroupId: payGroup.id, kind: 'thirteenth_month', payDate: '2026-07-10' }],
    'payrollApi.removeRun': [hr, spare.run],
    'payslipApi.list': [hr],
    'payslipApi.get': [hr, { id: payslip.id }],
    'payslipApi.hold': [hr, { id: payslip.id, held: true }],
    'fileSettingsApi.get': [hr],
    'fileSettingsApi.update': [
      hr,
      { banks: { bpi: { companyCode: '12345' } }, csvColumns: [{ holds: 'account' }, { holds: 'amount' }] },
    ],
    'reportApi.preview': [
      hr,
      {
        report: 'bir_2316',
        employerId: payslip.employerId,
        year: 2026,
        month: '2026-06',
        payPeriodId: payslip.payPeriodId,
      },
    ],
    'reportApi.download': [
      hr,
      { report: 'attendance', employerId: payslip.employerId, format: 'csv', start: '2026-06-01', end: '2026-06-30' },
    ],
    'reportApi.progress': [hr, { id: payslip.id }],
    'reportApi.payouts': [hr, { id: payslip.payPeriodId }],
    'reportApi.markUnpaid': [hr, { id: payslip.id }],
    'reportApi.due': [hr],
    'reportApi.releaseTaxForms': [hr, { employerId: payslip.employerId, year: 2026, released: true }],
  };
}

function fileRoutes({ log, register, office, payslip: { payPeriodId } }) {
  const choices = { officeId: office.id };
  const comparison = { id: register.id, choices: JSON.stringify({ payPeriodId }) };
  return {
    'importApi.template': [hr, { kind: 'employees' }],
    'importApi.exportMasterlist': [hr],
    'importApi.upload': [hr, { kind: 'punches', fileName: '1_attlog.dat' }, TERMINAL_LOG],
    'importApi.preview': [hr, { id: log.id, choices: JSON.stringify(choices) }],
    'importApi.save': [hr, { id: log.id, choices }],
    'importApi.discard': [hr, log],
    'parallelRunApi.people': [hr, comparison],
    'parallelRunApi.download': [hr, comparison],
  };
}

/** For each route of the admin area: who may call it, an input that works, and its file if it takes one. */
export const adminRoutes = (world) => ({
  ...peopleRoutes(world),
  ...timeRoutes(world),
  ...payRoutes(world),
  ...fileRoutes(world),
});
