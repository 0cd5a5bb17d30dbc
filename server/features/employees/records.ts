import { and, eq, inArray, isNotNull, isNull } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { equalsIfGiven, matching } from '@/server/db/paging';
import { oneTimeCodes, sessions } from '@/server/db/schema/accounts';
import { type Employee, employeeOffices, employees, employeeSearchColumns } from '@/server/db/schema/employees';
import { deductions, earnings } from '@/server/db/schema/pay-items';
import { payslips } from '@/server/db/schema/payslips';
import { punches } from '@/server/db/schema/punches';
import { approvalChains, requests } from '@/server/db/schema/requests';
import { recordHandlers } from '@/server/http/record-handlers';
import { markFactsChanged } from '@/server/services/fact-changes';
import { employeeApi } from '@/shared/api/employees';
import { conflict } from '@/shared/contract/api-error';
import { nameOf } from './lookup';
import { saveTerms, withCurrentTerms } from './terms';

async function keepOneAdministrator(db: Db) {
  // A locking read, so that two administrators can't remove each other at the same moment.
  const remaining = await db
    .select({ id: employees.id })
    .from(employees)
    .where(
      and(
        eq(employees.role, 'admin'),
        eq(employees.archived, false),
        isNull(employees.separatedOn),
        isNotNull(employees.email),
      ),
    )
    .for('update');
  if (!remaining.length)
    throw conflict(
      'last_administrator',
      'This is the last administrator. Appoint another, with an e-mail address, first.',
    );
}

async function endLostAccess(db: Db, before: Employee, after: Employee) {
  if (after.email !== before.email) await db.delete(oneTimeCodes).where(eq(oneTimeCodes.employeeId, after.id));
  if (after.archived) await db.delete(sessions).where(eq(sessions.employeeId, after.id));
  else if (after.role !== before.role)
    await db.delete(sessions).where(and(eq(sessions.employeeId, after.id), eq(sessions.scope, 'admin')));
}

async function markEmploymentChanged(db: Db, before: Employee, after: Employee) {
  const [earliest] = (['hiredOn', 'separatedOn'] as const)
    .flatMap((field) => (before[field] === after[field] ? [] : [before[field], after[field]]))
    .filter((date) => date !== null)
    .sort();
  if (earliest) await markFactsChanged(db, [after.id], earliest);
}

export const employeeHandlers = recordHandlers(employeeApi, {
  table: employees,
  noun: 'employee',
  nameOf,
  employeeOf: (employee) => employee.id,
  where: (query, { db }) => [
    matching(query.search, [...employeeSearchColumns, employees.email, employees.department]),
    equalsIfGiven(employees.payGroupId, query.payGroupId),
    equalsIfGiven(employees.department, query.department),
    equalsIfGiven(employees.employmentStatus, query.employmentStatus),
    equalsIfGiven(employees.faceEnrolled, query.faceEnrolled),
    query.officeId
      ? inArray(
          employees.id,
          db
            .select({ id: employeeOffices.employeeId })
            .from(employeeOffices)
            .where(eq(employeeOffices.officeId, query.officeId)),
        )
      : undefined,
  ],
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
    [earnings.employeeId, 'allowance'],
    [deductions.employeeId, 'deduction'],
    [approvalChains.employeeId, 'approval chain'],
    [approvalChains.tier1ApproverId, 'chain as Tier 1', 'chains as Tier 1'],
    [approvalChains.tier2ApproverId, 'chain as Tier 2', 'chains as Tier 2'],
  ],
  saveRelated: saveTerms,
  present: withCurrentTerms,
  async onChange({ db }, { before, after }) {
    if (before?.role === 'admin') await keepOneAdministrator(db);
    if (!before || !after) return;
    await endLostAccess(db, before, after);
    await markEmploymentChanged(db, before, after);
  },
});
