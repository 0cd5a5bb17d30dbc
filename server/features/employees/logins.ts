import { and, inArray, lt, type SQL } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { holdsARole } from '@/server/db/schema/access';
import { oneTimeCodes, sessions } from '@/server/db/schema/accounts';
import { type Employee, employees } from '@/server/db/schema/employees';
import { lastDayEmployed } from '@/server/db/schema/employments';
import { type Context, today } from '@/server/services/context';
import { isOwner } from '@/server/services/reach';
import { isClearedFor } from '@/shared/clearance';
import { idsOf } from '@/shared/collections';
import { forbidden } from '@/shared/contract/api-error';
import { callerAsHelper, type Helper, loadAddressAssists, noteAddresses } from './assists';
import { nameOf } from './lookup';

// Whoever can change where someone's codes go can sign in as them. Every write to a login comes through here.

const LOGIN_FIELDS = ['email', 'employeeNo', 'archived'] as const;
type Login = Pick<Employee, 'id' | (typeof LOGIN_FIELDS)[number]>;

interface LoginChange {
  /** Left out for someone new. */
  before?: Login;
  after: Login;
}

async function refuseIfStaff(context: Context, ids: string[], deed: string, among?: SQL) {
  if (isOwner(context) || !ids.length) return;
  const [staff] = await context.db
    .select()
    .from(employees)
    .where(and(inArray(employees.id, ids), holdsARole, among))
    .limit(1);
  if (staff) throw forbidden(`${nameOf(staff)} holds a role, so only an owner can ${deed}.`);
}

export const refuseDeletingStaff = (context: Context, ids: string[]) => refuseIfStaff(context, ids, 'delete them');

/** Call it before changing these people's employments. A leaver's roles come back with them. */
export const refuseBringingBackStaff = (context: Context, ids: string[]) =>
  refuseIfStaff(context, ids, 'change their employment now that they have left', lt(lastDayEmployed, today(context)));

async function refuseUnlessOwner(context: Context, changes: LoginChange[]) {
  const changed = changes.flatMap(({ before, after }) =>
    before && LOGIN_FIELDS.some((field) => before[field] !== after[field]) ? after.id : [],
  );
  await refuseIfStaff(
    context,
    changed,
    'change their e-mail address, their employee number or whether they can sign in',
  );
}

/** Codes went to the old address. If nobody had confirmed it, so may a stranger's sign-in. */
async function closeOldAddresses(db: Db, logins: Login[]) {
  if (!logins.length) return;
  await db.delete(oneTimeCodes).where(inArray(oneTimeCodes.employeeId, idsOf(logins)));
  const assistOf = await loadAddressAssists(db, idsOf(logins));
  const unconfirmed = logins
    .flatMap(({ id, email }) => assistOf(id, email) ?? [])
    .filter((assist) => !isClearedFor('pay', assist));
  if (unconfirmed.length) await db.delete(sessions).where(inArray(sessions.assistId, idsOf(unconfirmed)));
}

/** While someone was deactivated, their mailbox may have passed to a colleague. */
const opensAddress = ({ before, after }: LoginChange) =>
  after.email !== before?.email || (before.archived && !after.archived);

/** Call it after the admin area has written these people's rows. It undoes the change by throwing. */
export async function followLoginChanges(context: Context, changes: LoginChange[]) {
  await refuseUnlessOwner(context, changes);
  await closeOldAddresses(
    context.db,
    changes.flatMap(({ before, after }) => (before && before.email !== after.email ? before : [])),
  );
  const opened = changes.filter(opensAddress).flatMap(({ after: { id, email } }) => (email ? { id, email } : []));
  if (!opened.length) return;
  const helperOf = await callerAsHelper(context, idsOf(opened));
  await noteAddresses(
    context,
    opened.map(({ id, email }) => ({ employeeId: id, email, helper: helperOf(id) })),
  );
}

/** The same for an address that its person confirmed by a code. Whoever helped that session in may have been at work. */
export async function followOwnNewAddress(context: Context, before: Login, email: string, helper?: Helper | null) {
  await closeOldAddresses(context.db, [before]);
  await noteAddresses(context, [{ employeeId: before.id, email, helper }]);
}
