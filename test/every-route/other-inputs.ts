import { BLANK_RECORD } from '@/shared/api/employees';
import { anyReach, either, forEveryone, hr, payroll, seeBooks, seePay, seeTime, timekeepers } from './access';

/** Where the input decides who may call a route: more calls, beside the one in admin-routes.ts. */
export function otherInputs({ owner: { id }, approver, spare, office, shift, payslip }) {
  const { payPeriodId, employerId } = payslip;
  const { payGroupId, rate } = BLANK_RECORD;
  const withoutPay = { ...spare.employee, payGroupId, rate };
  const people = { only: [id], count: 1 };
  const june = { employerId, start: '2026-06-01', end: '2026-06-15', date: '2026-06-15' };
  const addressedTo = { reach: 'offices', within: [office.id] };
  return [
    ['employeeApi.create', hr, { ...withoutPay, employeeNo: 'X1', email: 'x1@example.test' }],
    ['employeeApi.update', either(hr, payroll), withoutPay],
    ['employmentApi.transfer', hr, { id, hiredOn: '2026-08-01', employerId: spare.sistersGroup.employerId }],
    ['termApi.set', payroll, { id, term: 'daysPerYear', from: '2026-08-01', value: 313 }],
    ['workforceApi.change', either(hr, timekeepers), { people, shiftId: shift.id }],
    ['workforceApi.change', hr, { people, supervisorId: approver.id }],
    ['announcementApi.create', hr, { title: 'Drill', body: 'At ten', addressedTo }],
    ['approvalChainApi.create', hr, { officeId: office.id, requestType: 'ob', tier1ApproverId: approver.id }],
    ['chainSetApi.set', hr, { employeeId: id, tier1ApproverId: approver.id }],
    ['chainSetApi.set', forEveryone(hr), { department: 'Sales', tier1ApproverId: approver.id }],
    ['reportApi.download', seeBooks, { report: 'register', format: 'csv', payPeriodId }],
    ['reportApi.preview', either(hr, seeBooks), { report: 'leave_balances', ...june }],
    ['reportApi.preview', seeTime, { report: 'time_records', employeeId: id, ...june }],
    ['reportApi.preview', either(hr, seePay), { report: 'certificate', employeeId: id }],
    ['importApi.template', anyReach(hr), { kind: 'leave' }],
    ['importApi.template', anyReach(timekeepers), { kind: 'totals' }],
    ...['balances', 'loans', 'earnings', 'quantities', 'register'].map((kind) => [
      'importApi.template',
      anyReach(payroll),
      { kind },
    ]),
  ];
}
