import { CommonActions, useNavigation } from '@react-navigation/native';
import type { AdminRoutes } from '@/app/admin/navigator';
import { type Gate, useAccess } from '@/hooks/use-access';
import { ANY_STAFF, SEES_PAY, SEES_POSTED_PAY, SEES_TIME } from '@/shared/access';
import { accessApi, apiKeyApi, roleApi } from '@/shared/api/access';
import { adjustmentApi } from '@/shared/api/adjustments';
import { announcementApi } from '@/shared/api/announcements';
import { approvalChainApi } from '@/shared/api/approval-chains';
import { adminApprovalApi } from '@/shared/api/approvals';
import { approverApi } from '@/shared/api/approvers';
import { attendanceApi } from '@/shared/api/attendance';
import { auditApi } from '@/shared/api/audit';
import { cashReleaseApi } from '@/shared/api/cash-requests';
import { companyApi } from '@/shared/api/company';
import { deductionApi, loanApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { employeeApi, separationApi } from '@/shared/api/employees';
import { employerApi } from '@/shared/api/employers';
import { employmentApi } from '@/shared/api/employments';
import { bankTemplateApi } from '@/shared/api/bank-templates';
import { fileSettingsApi } from '@/shared/api/file-settings';
import { groupPremiumApi } from '@/shared/api/group-premiums';
import { importApi, parallelRunApi } from '@/shared/api/imports';
import { kioskApi } from '@/shared/api/kiosks';
import { labourCostApi } from '@/shared/api/labour-costs';
import { lawApi } from '@/shared/api/law';
import { leaveTypeApi } from '@/shared/api/leave';
import { leaveCashApi } from '@/shared/api/leave-cash';
import { officeApi } from '@/shared/api/offices';
import { openingBalanceApi } from '@/shared/api/opening-balances';
import { payChangeApi } from '@/shared/api/pay-changes';
import { payGroupApi } from '@/shared/api/pay-groups';
import { payItemApi, quantityApi } from '@/shared/api/pay-items';
import { payrollApi } from '@/shared/api/payroll';
import { payslipApi } from '@/shared/api/payslips';
import { deletionApi } from '@/shared/api/privacy';
import { latePunchApi, punchReviewApi } from '@/shared/api/punch-review';
import { homeZoneApi } from '@/shared/api/remote-work';
import { reportApi } from '@/shared/api/reports';
import { requestApi } from '@/shared/api/requests';
import { rosterBoardApi, rosterDraftApi, staffingNeedApi } from '@/shared/api/roster-board';
import { rosterSheetApi } from '@/shared/api/roster-sheets';
import { serviceChargeApi } from '@/shared/api/service-charges';
import { signInAssistApi } from '@/shared/api/sign-in-assists';
import { sssBenefitApi } from '@/shared/api/sss-benefits';
import { suspensionApi } from '@/shared/api/suspensions';
import { terminalNumberApi } from '@/shared/api/terminal-numbers';
import { heldTapApi, terminalApi } from '@/shared/api/terminals';
import { timesheetApi, timeTotalsApi } from '@/shared/api/timesheets';
import { undoApi } from '@/shared/api/undo';
import { wageRaiseApi } from '@/shared/api/wage-raises';

export type AdminScreen = keyof AdminRoutes;

/** What it takes to open each screen. The sidebar, the search, links and typed addresses all go by this. */
const GATES: Record<AdminScreen, Gate> = {
  AdminHome: ANY_STAFF,

  Employees: employeeApi.list,
  Employee: employeeApi.get,
  EmployeeForm: employeeApi.update,
  HomeZone: homeZoneApi.get,
  Separate: separationApi.set,
  Rehire: employmentApi.rehire,
  Transfer: employmentApi.transfer,

  // Every role reads offices, shifts and pay groups for its pickers, and few need their screens.
  Offices: [officeApi.update, kioskApi.add],
  Office: [officeApi.update, kioskApi.add],
  Shifts: ['settings', 'time', 'roster'],
  Shift: ['settings', 'time', 'roster'],
  Holidays: ['settings', ...SEES_TIME],
  Holiday: ['settings', ...SEES_TIME],
  Suspension: suspensionApi.get,

  AdminAnnouncements: announcementApi.list,
  AdminAnnouncement: announcementApi.get,

  Attendance: attendanceApi.grid,
  AttendanceDay: attendanceApi.day,
  Timesheet: timesheetApi.sheet,
  TimeTotals: timeTotalsApi.sheet,
  WhoIsIn: attendanceApi.now,
  Roster: rosterBoardApi.week,
  Rotation: rosterDraftApi.rotate,
  PublishRoster: rosterDraftApi.publish,
  ImportRoster: rosterSheetApi.read,
  StaffingNeeds: staffingNeedApi.set,
  PunchReview: punchReviewApi.counts,
  LatePunches: latePunchApi.accept,
  AdminPunch: punchReviewApi.get,

  AdminRequests: requestApi.all,
  AdminRequest: requestApi.getAsAdmin,
  AdminFileRequest: requestApi.fileFor,
  AdminApprovals: adminApprovalApi.queue,
  ApprovalChains: approvalChainApi.list,
  ApprovalChain: approvalChainApi.get,
  Approvers: approverApi.list,
  Approver: approverApi.get,

  LeaveTypes: [leaveTypeApi.update, leaveCashApi.waiting, 'leave'],
  LeaveType: [leaveTypeApi.update, leaveCashApi.waiting, 'leave'],
  LeaveCash: leaveCashApi.waiting,

  Payroll: payrollApi.period,
  PayrollRun: payrollApi.period,
  PayrollProblems: payrollApi.problems,
  PayrollChanges: payChangeApi.list,
  AdminPayslip: payslipApi.get,

  Reports: reportApi.preview,
  Report: reportApi.preview,
  CostPeople: labourCostApi.people,
  FileSettings: fileSettingsApi.get,
  BankTemplate: bankTemplateApi.latest,

  Allowances: earningApi.list,
  Allowance: earningApi.get,
  PayItem: payItemApi.get,
  PayItemForm: payItemApi.get,
  Quantities: quantityApi.sheet,
  Deductions: deductionApi.list,
  Deduction: loanApi.ledger,
  DeductionForm: deductionApi.get,
  Adjustments: adjustmentApi.list,
  Adjustment: adjustmentApi.get,
  ServiceCharges: serviceChargeApi.list,
  ServiceCharge: serviceChargeApi.get,
  OpeningBalance: openingBalanceApi.list,
  CashRequests: cashReleaseApi.list,
  CashRequest: cashReleaseApi.get,
  CashRequestSettings: cashReleaseApi.list,
  SssBenefits: sssBenefitApi.list,
  SssBenefit: sssBenefitApi.get,

  PayGroups: [payGroupApi.update, ...SEES_PAY],
  PayGroup: [payGroupApi.update, ...SEES_PAY],
  Law: [lawApi.remove, ...SEES_POSTED_PAY],
  LawTable: lawApi.remove,
  GroupTable: groupPremiumApi.add,
  WageRaises: wageRaiseApi.list,

  Imports: importApi.upload,
  Import: importApi.upload,
  Terminals: terminalApi.list,
  Terminal: terminalApi.get,
  HeldTaps: heldTapApi.list,
  TerminalNumbers: terminalNumberApi.list,
  ParallelRun: parallelRunApi.people,

  Staff: accessApi.staff,
  StaffRoles: accessApi.setRoles,
  Roles: roleApi.list,
  Role: roleApi.get,
  ApiKeys: apiKeyApi.list,
  NewApiKey: apiKeyApi.create,

  Company: companyApi.update,
  Employer: employerApi.update,
  Authenticator: ANY_STAFF,
  WaitingSignIns: signInAssistApi.waiting,
  DeletionRequests: deletionApi.list,
  AuditLog: auditApi.list,
  Undo: undoApi.plan,
};

export function useMayOpen() {
  const { passes } = useAccess();
  return (screen: AdminScreen) => passes(GATES[screen]);
}

/** Makes the `onPress` of a link. It is undefined where the role can't open the screen, so a row stops being a link. */
export function useLinkTo() {
  const { dispatch } = useNavigation();
  const mayOpen = useMayOpen();
  return <Screen extends AdminScreen>(screen: Screen, params?: AdminRoutes[Screen]) =>
    mayOpen(screen) ? () => dispatch(CommonActions.navigate(screen, params)) : undefined;
}
