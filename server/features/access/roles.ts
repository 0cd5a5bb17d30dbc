import { eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { matching } from '@/server/db/paging';
import { apiKeys, roleGrants, roles } from '@/server/db/schema/access';
import { employeeName, employees } from '@/server/db/schema/employees';
import { recordHandlers } from '@/server/http/record-handlers';
import { type Permission, READY_MADE_ROLES, whyReachIsWrong } from '@/shared/access';
import { roleApi } from '@/shared/api/access';
import { conflict, invalid } from '@/shared/contract/api-error';

const MOST_NAMED = 3;

const loadHolders = (db: Db, roleId: string) =>
  db
    .select({ reach: roleGrants.reach, personName: employeeName, keyName: apiKeys.name })
    .from(roleGrants)
    .leftJoin(employees, eq(employees.id, roleGrants.employeeId))
    .leftJoin(apiKeys, eq(apiKeys.id, roleGrants.apiKeyId))
    .where(eq(roleGrants.role, roleId))
    .orderBy(roleGrants.id);

function nameHolders(holders: Awaited<ReturnType<typeof loadHolders>>) {
  const names = [...new Set(holders.map(({ personName, keyName }) => (keyName ? `the key “${keyName}”` : personName)))];
  const others = names.length > MOST_NAMED ? [`${names.length - MOST_NAMED} more`] : [];
  return new Intl.ListFormat('en').format([...names.slice(0, MOST_NAMED), ...others]);
}

async function refuseWhileHeld(db: Db, { id, name }: { id: string; name: string }) {
  const holders = await loadHolders(db, id);
  if (holders.length)
    throw conflict('role_held', `${name} is held by ${nameHolders(holders)}. Take it from them first.`);
}

async function refuseIfHeldTooNarrowly(db: Db, role: string, permissions: Permission[]) {
  const narrow = (await loadHolders(db, role)).filter(({ reach }) => whyReachIsWrong({ role, permissions, reach }));
  if (narrow.length)
    throw invalid({
      permissions: `Pay is seen by whole pay groups, and this role is held for offices or departments by ${nameHolders(narrow)}. Change that first.`,
    });
}

export const roleHandlers = recordHandlers(roleApi, {
  table: roles,
  noun: 'role',
  nameOf: (role) => role.name,
  where: ({ search }) => [matching(search, [roles.name])],
  usualOrder: [roles.name],
  sortable: { name: roles.name },
  unique: { roles_name: ['name', 'Another role has this name.'] },
  beforeRemove: ({ db }, role) => refuseWhileHeld(db, role),
  async toColumns({ db }, { name, permissions }, before) {
    if (Object.values(READY_MADE_ROLES).some((role) => role.name.toLowerCase() === name.toLowerCase()))
      throw invalid({ name: 'A ready-made role has this name.' });
    if (before) await refuseIfHeldTooNarrowly(db, before.id, permissions);
    return {};
  },
  async onChange({ db }, { after }) {
    if (after?.archived) await refuseWhileHeld(db, after);
  },
});
