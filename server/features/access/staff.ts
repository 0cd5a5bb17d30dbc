import { and, desc, eq, inArray } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import { matching, readPage } from '@/server/db/paging';
import { holdsARole, roleGrants } from '@/server/db/schema/access';
import { sessions } from '@/server/db/schema/accounts';
import { type Employee, employees, employeeSearchColumns } from '@/server/db/schema/employees';
import { isActiveOn } from '@/server/db/schema/employments';
import { findAddressAssist } from '@/server/features/employees/assists';
import { followEmployeeChange } from '@/server/features/employees/consequences';
import { about, findEmployee, nameOf } from '@/server/features/employees/lookup';
import { reviseEmployees } from '@/server/features/employees/revise';
import { handle } from '@/server/http/handler';
import { type Context, today } from '@/server/services/context';
import { sendMail } from '@/server/services/mail-outbox';
import { notify } from '@/server/services/messages';
import { askFirst } from '@/server/services/trial';
import { holds } from '@/shared/access';
import {
  accessApi,
  formatGrant,
  formatGrants,
  type Grant,
  type NamedGrant,
  type RoleHolder,
} from '@/shared/api/access';
import { isClearedFor } from '@/shared/clearance';
import { idsOf } from '@/shared/collections';
import { conflict } from '@/shared/contract/api-error';
import { type MessagePhrase, wordMessage } from '@/shared/message-wording';
import { checkGrants } from './check-grants';
import { loadGrants, OWNER } from './grants';

async function withRoles(context: Context, people: Employee[]): Promise<RoleHolder[]> {
  const { db } = context;
  const grantsOf = await loadGrants(db, 'employeeId', idsOf(people));
  const active = await db
    .select({ id: employees.id })
    .from(employees)
    .where(and(inArray(employees.id, idsOf(people)), isActiveOn(today(context))));
  const activeIds = new Set(idsOf(active));
  return people.map((person) => ({
    ...person,
    name: nameOf(person),
    active: activeIds.has(person.id),
    grants: person.role === 'admin' ? [OWNER] : grantsOf(person.id),
  }));
}

const readHolder = async (context: Context, person: Employee) => (await withRoles(context, [person]))[0]!;

const keyOf = ({ role, reach, within }: Grant) => JSON.stringify([role, reach, within.toSorted()]);
const areAmong = (some: Grant[], all: Grant[]) => some.every((grant) => all.map(keyOf).includes(keyOf(grant)));
const areSame = (one: Grant[], other: Grant[]) =>
  one.length === other.length && areAmong(one, other) && areAmong(other, one);

function refuseUnlessTheyCanSignIn({ name, email, active }: RoleHolder) {
  if (!active) throw conflict('not_active', `${name} has left or is deactivated, so can’t be given a role.`);
  if (!email)
    throw conflict('no_email', `${name} needs an e-mail address first. A code for the admin area goes only there.`);
}

async function storeRoles(context: Context, before: Employee, grants: Grant[]) {
  const { db } = context;
  const employeeId = before.id;
  const role = grants.some((grant) => grant.role === 'owner') ? 'admin' : 'employee';
  if (role !== before.role) {
    await reviseEmployees(db, [employeeId], { role });
    await followEmployeeChange(context, { before, after: { ...before, role } });
  }
  await db.delete(roleGrants).where(eq(roleGrants.employeeId, employeeId));
  if (role === 'employee')
    await insertAll(
      db,
      roleGrants,
      grants.map((grant) => ({ ...grant, employeeId })),
    );
  // A later role must not bring an old session back to life.
  if (!grants.length)
    await db.delete(sessions).where(and(eq(sessions.employeeId, employeeId), eq(sessions.scope, 'admin')));
}

async function tellOfRoles(context: Context, { id, email }: Employee, grants: NamedGrant[]) {
  const phrase: MessagePhrase = ['roles_changed', grants.map(formatGrant)];
  await notify(context, [{ employeeId: id, kind: 'profile', phrase }]);
  if (!email) return;
  const { title, body } = wordMessage(phrase);
  const wayIn = `Open ${context.settings.PUBLIC_URL ?? 'the Tapat app'} and sign in as ${email}.`;
  await sendMail(context, { to: email, subject: title, text: grants.length ? `${body}\n\n${wayIn}` : body });
}

const setRoles = handle(accessApi.setRoles, async (context) => {
  const { db, actor, audit } = context;
  const { id, grants, replaces } = context.input;
  const employee = await findEmployee(db, id, { lock: true });
  const before = await readHolder(context, employee);
  if (areSame(grants, before.grants)) return audit({ ...about(employee), after: undefined });
  if (replaces && !areSame(replaces, before.grants))
    throw conflict('edited_meanwhile', 'Someone else changed these roles after you opened them. Nothing was saved.');
  await checkGrants(db, grants, before.grants);
  if (!areAmong(grants, before.grants)) refuseUnlessTheyCanSignIn(before);
  if (areSame(grants, [OWNER])) askFirst(db, ['becomes_owner', before.name, before.email!]);
  if (id === actor.employeeId) askFirst(db, ['gives_up_ownership']);
  if (grants.length && !isClearedFor('roles', await findAddressAssist(db, employee)))
    askFirst(db, ['address_unconfirmed', before.name, before.email!]);

  await storeRoles(context, employee, grants);
  const after = await readHolder(context, await findEmployee(db, id));
  if (after.active) await tellOfRoles(context, employee, after.grants);
  audit({
    ...about(employee),
    before: { roles: formatGrants(before.grants) },
    after: { roles: formatGrants(after.grants) },
  });
});

export const staffHandlers = [
  handle(accessApi.mine, async ({ db, actor: { access, employeeId, apiKeyId } }) => {
    if (holds(access, 'access')) return { access, grants: [OWNER] };
    const holderId = apiKeyId ?? employeeId;
    const grantsOf = await loadGrants(db, apiKeyId ? 'apiKeyId' : 'employeeId', [holderId]);
    return { access, grants: grantsOf(holderId) };
  }),

  handle(accessApi.staff, async (context) => {
    const { db, input } = context;
    const where = and(holdsARole, matching(input.search, [...employeeSearchColumns, employees.email]));
    const order = [desc(eq(employees.role, 'admin')), employees.lastName, employees.firstName, employees.id];
    const { rows, total } = await readPage(
      input,
      db
        .select()
        .from(employees)
        .where(where)
        .orderBy(...order),
      db.$count(employees, where),
    );
    return { rows: await withRoles(context, rows), total };
  }),

  handle(accessApi.rolesOf, async (context) => readHolder(context, await findEmployee(context.db, context.input.id))),

  setRoles,
];
