import { eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { roles } from '@/server/db/schema/access';
import { NO_LONGER_EXISTS } from '@/server/http/references';
import { isReadyMade, READY_MADE_ROLES, whyReachIsWrong } from '@/shared/access';
import type { Grant } from '@/shared/api/access';
import { invalid } from '@/shared/contract/api-error';
import { whyWithinIsWrong } from './chosen-reach';

async function permissionsToGive(db: Db, role: string) {
  if (isReadyMade(role)) return READY_MADE_ROLES[role].permissions;
  // Locked, so that it can't gain pay or be deleted while it is being given.
  const [own] = await db.select().from(roles).where(eq(roles.id, role)).for('update');
  return own && !own.archived ? own.permissions : undefined;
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
