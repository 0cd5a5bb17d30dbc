import { and, inArray, isNull, or, type SQL, sql } from 'drizzle-orm';
import { auditEntries as entries } from '@/server/db/schema/audit';
import { undoRecords } from '@/server/db/schema/undo';
import { accessWhileIn } from '@/server/rules/people/placement';
import type { Context } from '@/server/services/context';
import { accessAmong, isOwner, ofPayGroupsInReach, ofPeopleInReach } from '@/server/services/reach';
import {
  ANY_STAFF,
  hasOneReach,
  holds,
  holdsForEveryone,
  type Needed,
  type Permission,
  SEES_POSTED_PAY,
  showsPay,
} from '@/shared/access';
import { adjustmentApi } from '@/shared/api/adjustments';
import { announcementApi } from '@/shared/api/announcements';
import { deductionApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { employeeApi, rateApi, scheduleApi, separationApi } from '@/shared/api/employees';
import { payrollApi } from '@/shared/api/payroll';
import { punchApi } from '@/shared/api/punches';
import { requestApi } from '@/shared/api/requests';
import { UNDONE_WITH } from '@/shared/api/undo';
import { byId, groupBy } from '@/shared/collections';
import { isWrite, permissionOf, type Route } from '@/shared/contract/route';
import { maySee } from '@/shared/record-parts';
import { MONEY_FIELD } from './vocabulary';

type Entry = typeof entries.$inferSelect;

/** An entry from before there were roles has only its action to say who may read it. Any other is for owners. */
const OLDER_ROUTES = [
  employeeApi,
  rateApi,
  scheduleApi,
  separationApi,
  earningApi,
  deductionApi,
  adjustmentApi,
  payrollApi,
  punchApi,
  requestApi,
  announcementApi,
].flatMap((api) => Object.values<Route>(api).filter(isWrite));

/** An entry with neither a person nor a pay group is only in a reach of everyone. */
function isInReach(context: Context, needed: Needed) {
  const ofPeople = ofPeopleInReach(context, entries.employeeId, needed);
  const ofRuns = and(isNull(entries.employeeId), ofPayGroupsInReach(context, entries.payGroupId, needed));
  return ofPeople && or(ofPeople, ofRuns);
}

/** Takes permissions that are held for the same people. */
function isSeenThrough(context: Context, permissions: Permission[]) {
  const ofOwnGroups = permissions.some(showsPay)
    ? ofPayGroupsInReach(context, entries.payGroupId, permissions)
    : undefined;
  return and(
    or(...permissions.map((permission) => sql`find_in_set(${permission}, ${entries.seenWith})`)),
    ofOwnGroups && or(isNull(entries.payGroupId), ofOwnGroups),
    isInReach(context, permissions),
  );
}

function isOlderAndSeen({ caller: { access } }: Context) {
  const actions = OLDER_ROUTES.filter((route) => holdsForEveryone(access, permissionOf(route))).map(
    ({ summary }) => summary,
  );
  if (!actions.length || !holdsForEveryone(access, 'audit')) return undefined;
  return and(isNull(entries.seenWith), inArray(entries.action, actions));
}

/** Selects the entries of what the caller could do or see, for the people whom that permission reaches. */
export function isReadable(context: Context): SQL | undefined {
  const { access } = context.caller;
  if (isOwner(context)) return undefined;
  const alike = groupBy(
    ANY_STAFF.filter((permission) => access[permission]),
    (permission) => JSON.stringify([access[permission], showsPay(permission)]),
  );
  return and(
    or(...[...alike.values()].map((permissions) => isSeenThrough(context, permissions)), isOlderAndSeen(context)),
    hasOneReach(access) ? undefined : isInReach(context, 'audit'),
  );
}

const withoutFields = (change: Entry['change'], isHidden: (field: string) => boolean): Entry['change'] =>
  JSON.parse(JSON.stringify(change, (field, value: unknown) => (isHidden(field) ? undefined : value)));

/** Leaves out the fields that the caller may not see of each person, and an undo that is another role's. */
export async function asReadBy(context: Context, found: Entry[]): Promise<Entry[]> {
  const { db, caller } = context;
  if (isOwner(context)) return found;
  const undoIds = found.flatMap(({ undoId }) => undoId ?? []);
  const undoable = byId(await db.select().from(undoRecords).where(inArray(undoRecords.id, undoIds)));
  const accessOf = await accessAmong(
    context,
    found.flatMap(({ employeeId }) => employeeId ?? []),
  );
  return found.map((entry) => {
    const { employeeId, payGroupId, undoId, change } = entry;
    const access = employeeId ? accessWhileIn(accessOf(employeeId), payGroupId) : caller.access;
    const kind = undoable.get(undoId ?? '')?.kind;
    const isHidden = (field: string) =>
      (employeeId !== null && !maySee(access, field)) || (MONEY_FIELD.test(field) && !holds(access, SEES_POSTED_PAY));
    return {
      ...entry,
      undoId: kind && holds(access, UNDONE_WITH[kind]) ? undoId : null,
      change: withoutFields(change, isHidden),
    };
  });
}
