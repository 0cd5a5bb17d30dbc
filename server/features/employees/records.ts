import { auditEntries } from '@/server/db/schema/audit';
import { employees } from '@/server/db/schema/employees';
import { deductions, earnings } from '@/server/db/schema/pay-items';
import { payslips } from '@/server/db/schema/payslips';
import { punches } from '@/server/db/schema/punches';
import { approvalChains, requests } from '@/server/db/schema/requests';
import { recordHandlers } from '@/server/http/record-handlers';
import { today } from '@/server/services/context';
import { employeeApi } from '@/shared/api/employees';
import { followEmployeeChange } from './consequences';
import { employeesMatching } from './filters';
import { nameOf } from './lookup';
import { checkOddDetails } from './odd-details';
import { saveForm } from './save-form';
import { askAboutSecondRecord } from './second-record';
import { withSupervisorNames } from './supervisors';
import { withTermsOn } from './terms';

export const employeeHandlers = recordHandlers(employeeApi, {
  table: employees,
  noun: 'employee',
  nameOf,
  employeeOf: (employee) => employee.id,
  where: employeesMatching,
  usualOrder: [employees.lastName, employees.firstName],
  sortable: {
    name: employees.lastName,
    employeeNo: employees.employeeNo,
    department: employees.department,
    employmentStatus: employees.employmentStatus,
  },
  unique: {
    employees_number: ['employeeNo', 'Another employee has this number.'],
    employees_email: ['email', 'Another employee has this address.'],
  },
  usedBy: [
    [punches.employeeId, 'punch', 'punches'],
    [payslips.employeeId, 'payslip'],
    [requests.employeeId, 'request'],
    [requests.t1ApproverId, 'request as Tier 1', 'requests as Tier 1'],
    [requests.t2ApproverId, 'request as Tier 2', 'requests as Tier 2'],
    [employees.supervisorId, 'person who reports to them', 'people who report to them'],
    [earnings.employeeId, 'allowance'],
    [deductions.employeeId, 'deduction'],
    [approvalChains.employeeId, 'approval chain'],
    [approvalChains.tier1ApproverId, 'chain as Tier 1', 'chains as Tier 1'],
    [approvalChains.tier2ApproverId, 'chain as Tier 2', 'chains as Tier 2'],
    [auditEntries.actorId, 'change in the audit log', 'changes in the audit log'],
  ],
  async saveRelated(context, person, fields, before) {
    checkOddDetails(context, fields, before);
    if (!before) await askAboutSecondRecord(context.db, person);
    return saveForm(context, person, fields, before);
  },
  present: async (context, people) =>
    withSupervisorNames(context.db, await withTermsOn(context.db, people, today(context))),
  onChange: followEmployeeChange,
});
