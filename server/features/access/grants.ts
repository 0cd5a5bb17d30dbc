import { inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { roleGrants, roles } from '@/server/db/schema/access';
import { offices } from '@/server/db/schema/offices';
import { payGroups } from '@/server/db/schema/pay-groups';
import { loadEmployers } from '@/server/features/company/employers';
import { isReadyMade, READY_MADE_ROLES } from '@/shared/access';
import type { Grant, NamedGrant } from '@/shared/api/access';
import { byId, groupBy } from '@/shared/collections';

export const OWNER: NamedGrant = {
  role: 'owner',
  roleName: READY_MADE_ROLES.owner.name,
  reach: 'everyone',
  within: [],
  withinNames: [],
};

interface Named {
  id: string;
  name: string | null;
  archived: boolean;
}

/** By kind and id, the records of each kind that one of these grants is held for. */
export async function loadReachRecords(db: Db, grants: Grant[]) {
  const load = async (kind: Grant['reach'], read: () => Promise<Named[]>) =>
    byId(grants.some(({ reach }) => reach === kind) ? await read() : []);
  return {
    employers: await load('employers', () => loadEmployers(db)),
    offices: await load('offices', () => db.select().from(offices)),
    payGroups: await load('payGroups', () => db.select().from(payGroups)),
  };
}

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
  const records = await loadReachRecords(db, rows);

  function namesWithin({ reach, within }: Grant) {
    if (reach === 'everyone' || reach === 'departments') return within;
    return within.map((id) => {
      const record = records[reach].get(id);
      return record ? `${record.name ?? 'Your company'}${record.archived ? ' (archived)' : ''}` : '(deleted since)';
    });
  }
  const held = groupBy(rows, ({ holderId }) => holderId);
  return (id: string): NamedGrant[] =>
    (held.get(id) ?? []).map((grant) => ({
      ...grant,
      roleName: isReadyMade(grant.role) ? READY_MADE_ROLES[grant.role].name : ownRoles.get(grant.role)!.name,
      withinNames: namesWithin(grant),
    }));
}
