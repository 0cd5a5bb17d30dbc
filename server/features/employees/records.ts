import { auditEntries } from '@/server/db/schema/audit';
import { type Employee, employees } from '@/server/db/schema/employees';
import { deductions, earnings } from '@/server/db/schema/pay-items';
import { payslips } from '@/server/db/schema/payslips';
import { punches } from '@/server/db/schema/punches';
import { approvalChains, requests } from '@/server/db/schema/requests';
import { recordHandlers } from '@/server/http/record-handlers';
import { refuseIfInUse, type Use } from '@/server/http/references';
import { type Context, today } from '@/server/services/context';
import { accessAmong, inReach, isOwner } from '@/server/services/reach';
import { hasOneReach, holds } from '@/shared/access';
import { BLANK_RECORD, employeeApi, type EmployeeFields } from '@/shared/api/employees';
import { idsOf } from '@/shared/collections';
import { conflict, forbidden, hasCode } from '@/shared/contract/api-error';
import { seenPartOf } from '@/shared/record-parts';
import { followEmployeeChange } from './consequences';
import { employeesMatching } from './filters';
import { accessToNewHire, chooseHiringEmployer, HIRED_OUT_OF_REACH } from './hire';
import { refuseDeletingStaff } from './logins';
import { nameOf } from './lookup';
import { checkOddDetails } from './odd-details';
import { accessTo, keepingOthersFields } from './record-access';
import { saveForm } from './save-form';
import { askAboutSecondRecord } from './second-record';
import { withSupervisorNames } from './supervisors';
import { withTermsOn } from './terms';

const USES: Use[] = [
  [punches.employeeId, 'punch', 'punches'],
  [payslips.employeeId, 'payslip'],
  [requests.employeeId, 'request'],
  [requests.colleagueId, 'shift swap'],
  [requests.t1ApproverId, 'request as Tier 1', 'requests as Tier 1'],
  [requests.t2ApproverId, 'request as Tier 2', 'requests as Tier 2'],
  [employees.supervisorId, 'person who reports to them', 'people who report to them'],
  [earnings.employeeId, 'allowance'],
  [deductions.employeeId, 'deduction'],
  [approvalChains.employeeId, 'approval chain'],
  [approvalChains.tier1ApproverId, 'chain as Tier 1', 'chains as Tier 1'],
  [approvalChains.tier2ApproverId, 'chain as Tier 2', 'chains as Tier 2'],
  [auditEntries.actorId, 'change in the audit log', 'changes in the audit log'],
];

/** Only an owner is told what uses them, since a count of allowances would give a bonus away. */
const refuseIfUsed = (context: Context, person: Employee) =>
  refuseIfInUse(context.db, person.id, nameOf(person), USES).catch((error: unknown) => {
    if (!hasCode(error, 'in_use') || isOwner(context)) throw error;
    throw conflict('in_use', `${nameOf(person)} has records that must be kept.`);
  });

async function admit(context: Context, sent: EmployeeFields, before?: Employee) {
  if (before) {
    const [stored] = await withTermsOn(context.db, [before], today(context));
    return keepingOthersFields(await accessTo(context, before.id), sent, stored!);
  }
  const hired = { ...sent, hiringEmployerId: await chooseHiringEmployer(context, sent.hiringEmployerId) };
  const access = accessToNewHire(context, hired);
  if (!holds(access, 'people')) throw forbidden(HIRED_OUT_OF_REACH);
  return keepingOthersFields(access, hired, BLANK_RECORD);
}

export const employeeHandlers = recordHandlers(employeeApi, {
  table: employees,
  noun: 'employee',
  nameOf,
  employeeOf: (employee) => employee.id,
  reach: inReach,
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
  async beforeRemove(context, person) {
    await refuseDeletingStaff(context, [person.id]);
    await refuseIfUsed(context, person);
  },
  admit,
  async saveRelated(context, person, fields, before) {
    checkOddDetails(context, fields, before);
    if (!before) await askAboutSecondRecord(context, person);
    return saveForm(context, person, fields, before);
  },
  present: async (context, people) =>
    withSupervisorNames(context.db, await withTermsOn(context.db, people, today(context))),
  async forCaller(context, people) {
    const { access } = context.caller;
    const accessOf = hasOneReach(access) ? () => access : await accessAmong(context, idsOf(people));
    return people.map((person) => seenPartOf(accessOf(person.id), person));
  },
  onChange: followEmployeeChange,
});
