import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { holdsARole, roleGrants, roles } from '@/server/db/schema/access';
import { type Employee, employees } from '@/server/db/schema/employees';
import { payGroups } from '@/server/db/schema/pay-groups';
import {
  type Access,
  isReadyMade,
  joinReaches,
  NOBODY,
  OWNERS_ACCESS,
  type Permission,
  type Reach,
  READY_MADE_ROLES,
} from '@/shared/access';
import type { Grant } from '@/shared/api/access';
import { idsOf } from '@/shared/collections';

/** None, for a role that is gone. */
export async function permissionsOfRole(db: Db, role: string): Promise<readonly Permission[]> {
  if (isReadyMade(role)) return READY_MADE_ROLES[role].permissions;
  const [own] = await db.select().from(roles).where(eq(roles.id, role));
  return own?.permissions ?? [];
}

async function reachOfGrant(db: Db, { reach, within }: Grant): Promise<Reach> {
  if (reach === 'everyone') return reach;
  if (reach !== 'employers') return { ...NOBODY, [reach]: within };
  const groups = await db.select({ id: payGroups.id }).from(payGroups).where(inArray(payGroups.employerId, within));
  return { ...NOBODY, employers: within, payGroups: idsOf(groups) };
}

export async function accessFrom(db: Db, grants: Grant[]): Promise<Access> {
  const access: Access = {};
  for (const grant of grants) {
    const reach = await reachOfGrant(db, grant);
    for (const permission of await permissionsOfRole(db, grant.role))
      access[permission] = joinReaches(access[permission] ?? NOBODY, reach);
  }
  return access;
}

/** Read for each request, so that a change of roles holds at once. */
export async function accessOfPerson(db: Db, { id, role }: Pick<Employee, 'id' | 'role'>): Promise<Access> {
  if (role === 'admin') return OWNERS_ACCESS;
  return accessFrom(db, await db.select().from(roleGrants).where(eq(roleGrants.employeeId, id)));
}

export const isStaff = async (db: Db, employeeId: string) =>
  (await db.$count(employees, and(eq(employees.id, employeeId), holdsARole))) > 0;
