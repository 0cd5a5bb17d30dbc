import { eq, inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { roles } from '@/server/db/schema/access';
import { employees } from '@/server/db/schema/employees';
import { NO_LONGER_EXISTS } from '@/server/http/references';
import { isReadyMade, READY_MADE_ROLES, whyReachIsWrong } from '@/shared/access';
import type { Grant } from '@/shared/api/access';
import { invalid } from '@/shared/contract/api-error';
import { loadReachRecords } from './grants';

async function permissionsToGive(db: Db, role: string) {
  if (isReadyMade(role)) return READY_MADE_ROLES[role].permissions;
  // Locked, so that it can't gain pay or be deleted while it is being given.
  const [own] = await db.select().from(roles).where(eq(roles.id, role)).for('update');
  return own && !own.archived ? own.permissions : undefined;
}

/** A department that is held already may stay while nobody is in it. */
async function whyWithinIsWrong(db: Db, grant: Grant, held: Grant[]) {
  const { reach, within } = grant;
  if (reach === 'everyone') return undefined;
  if (reach !== 'departments') {
    const records = (await loadReachRecords(db, [grant]))[reach];
    return within.every((id) => records.has(id)) ? undefined : NO_LONGER_EXISTS;
  }
  const inUse = await db
    .selectDistinct({ name: employees.department })
    .from(employees)
    .where(inArray(employees.department, within));
  const known = [...inUse.map(({ name }) => name!), ...held.flatMap((each) => each.within)];
  // As the database compares them.
  const { compare } = new Intl.Collator('en', { sensitivity: 'base' });
  const unknown = within.find((name) => known.every((other) => compare(name, other)));
  return unknown && `Nobody is in a department called ${unknown}.`;
}

/** Refuses roles that can't be held in this way, each on its field. `held` are those that they replace. */
export async function checkGrants(db: Db, grants: Grant[], held: Grant[] = []) {
  for (const [index, grant] of grants.entries()) {
    const refusal = (field: keyof Grant, message: string) => invalid({ [`grants.${index}.${field}`]: message });
    if (grant.role === 'owner' && grants.length > 1)
      throw refusal('role', 'An owner can do everything, so remove this role or the others.');
    const permissions = await permissionsToGive(db, grant.role);
    if (!permissions) throw refusal('role', NO_LONGER_EXISTS);
    const wrongReach = whyReachIsWrong({ ...grant, permissions });
    if (wrongReach) throw refusal('reach', wrongReach);
    const wrongWithin = await whyWithinIsWrong(db, grant, held);
    if (wrongWithin) throw refusal('within', wrongWithin);
    if (grants.slice(0, index).some(({ role, reach }) => role === grant.role && reach === grant.reach))
      throw refusal('role', 'This role is listed twice.');
  }
}
