import { and, eq, inArray, isNotNull, or } from 'drizzle-orm';
import { roleGrants } from '@/server/db/schema/access';
import { employeeName, employees } from '@/server/db/schema/employees';
import { isActiveOn } from '@/server/db/schema/employments';
import { accessFrom, permissionsOfRole } from '@/server/services/access';
import { type Context, today } from '@/server/services/context';
import { hasPayGroup, OWNERS_ACCESS, reachIn } from '@/shared/access';
import { groupBy } from '@/shared/collections';

const DUTIES = ['payroll', 'approve_payroll'] as const;

/** Everyone who still works here and may prepare or approve some payroll. */
export async function loadPayrollStaff(context: Context) {
  const { db } = context;
  const grants = await db.select().from(roleGrants).where(isNotNull(roleGrants.employeeId));
  const withDuties = [];
  for (const [role, alike] of groupBy(grants, (grant) => grant.role)) {
    const permissions = await permissionsOfRole(db, role);
    if (DUTIES.some((duty) => permissions.includes(duty))) withDuties.push(...alike);
  }
  const grantsOf = groupBy(withDuties, ({ employeeId }) => employeeId!);
  const { id, email, role } = employees;
  const people = await db
    .select({ id, name: employeeName, email, role })
    .from(employees)
    .where(and(or(eq(role, 'admin'), inArray(id, [...grantsOf.keys()])), isActiveOn(today(context))))
    .orderBy(employees.lastName, employees.firstName);
  return Promise.all(
    people.map(async (person) => ({
      ...person,
      access: person.role === 'admin' ? OWNERS_ACCESS : await accessFrom(db, grantsOf.get(person.id)!),
    })),
  );
}
export type PayrollStaff = Awaited<ReturnType<typeof loadPayrollStaff>>;

export const withDuty = (staff: PayrollStaff, duty: (typeof DUTIES)[number], payGroupId: string) =>
  staff.filter(({ access }) => hasPayGroup(reachIn(access, duty), payGroupId));

export const loadApprovers = async (context: Context, payGroupId: string) =>
  withDuty(await loadPayrollStaff(context), 'approve_payroll', payGroupId);

export const namesOf = (staff: PayrollStaff) => staff.map(({ name }) => name);
