import { inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { roleGrants, roles } from '@/server/db/schema/access';
import { isReadyMade, READY_MADE_ROLES } from '@/shared/access';
import type { NamedGrant } from '@/shared/api/access';
import { byId, groupBy } from '@/shared/collections';
import { loadNamesWithin } from './chosen-reach';

export const OWNER: NamedGrant = {
  role: 'owner',
  roleName: READY_MADE_ROLES.owner.name,
  reach: 'everyone',
  within: [],
  withinNames: [],
};

/** Gives the roles of each of these people or keys, in the order in which they were given. An owner has none stored. */
export async function loadGrants(db: Db, holder: 'employeeId' | 'apiKeyId', ids: string[]) {
  const rows = await db
    .select({
      holderId: roleGrants[holder],
      role: roleGrants.role,
      reach: roleGrants.reach,
      within: roleGrants.within,
    })
    .from(roleGrants)
    .where(inArray(roleGrants[holder], ids))
    .orderBy(roleGrants.id);
  const ownRoles = byId(rows.some(({ role }) => !isReadyMade(role)) ? await db.select().from(roles) : []);
  const namesWithin = await loadNamesWithin(db, rows);
  const held = groupBy(rows, ({ holderId }) => holderId);
  return (id: string): NamedGrant[] =>
    (held.get(id) ?? []).map((grant) => ({
      ...grant,
      roleName: isReadyMade(grant.role) ? READY_MADE_ROLES[grant.role].name : ownRoles.get(grant.role)!.name,
      withinNames: namesWithin(grant),
    }));
}
