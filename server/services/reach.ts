import { and, eq, inArray, or, type SQL, sql } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import { isAmong } from '@/server/db/bulk';
import { employeeOffices, employees } from '@/server/db/schema/employees';
import { payPeriods } from '@/server/db/schema/pay-groups';
import {
  type Access,
  accessWhere,
  ANY_STAFF,
  hasPayGroup,
  holds,
  type Needed,
  type Reach,
  reachIn,
} from '@/shared/access';
import { byId, idsOf } from '@/shared/collections';
import { notFound, notInRole } from '@/shared/contract/api-error';
import { translatable } from '@/shared/translate';
import type { Context } from './context';

type Asker = Pick<Context, 'db' | 'caller'>;

export const isOwner = ({ caller }: Pick<Context, 'caller'>) => holds(caller.access, 'access');

// Each function below goes by the permission of the route or job at hand, unless it is given another.

export function reachOf({ caller }: Pick<Context, 'caller'>, needed: Needed = caller.needs): Reach {
  caller.hasAskedReach = true;
  return reachIn(caller.access, needed);
}

/** For a route whose input decides which permission it takes. Its reach, its jobs and its audit entry then go by that. */
export function narrowTo({ caller }: Pick<Context, 'caller'>, needed: Needed) {
  if (!holds(caller.access, needed)) throw notInRole();
  caller.needs = needed;
}

/** The one condition on `employees` that says who is in a reach. It reads today's copies of the dated terms. */
export function peopleIn(reach: Reach): SQL | undefined {
  if (reach === 'everyone') return undefined;
  const oneOf = (column: MySqlColumn, values: string[]) => (values.length ? inArray(column, values) : undefined);
  const atOffices = reach.offices.length
    ? sql`${employees.id} in (select listed.employee_id from ${employeeOffices} listed where listed.office_id in ${reach.offices})`
    : undefined;
  return (
    or(
      oneOf(employees.employerId, reach.employers),
      oneOf(employees.payGroupId, reach.payGroups),
      oneOf(employees.department, reach.departments),
      atOffices,
    ) ?? sql`false`
  );
}

/** For a query that reads `employees`. */
export const inReach = (context: Asker, needed?: Needed) => peopleIn(reachOf(context, needed));

/** Everyone else, and so nobody for a caller who reaches everyone. */
export const outOfReach = (context: Asker, needed?: Needed) =>
  sql`(${inReach(context, needed) ?? sql`true`}) is not true`;

/** For a query of other rows, by the column that names their person. */
export function ofPeopleInReach(context: Asker, column: MySqlColumn, needed?: Needed): SQL | undefined {
  const reached = inReach(context, needed);
  return reached && inArray(column, context.db.select({ id: employees.id }).from(employees).where(reached));
}

/** A run, with its payslips and files, goes by its pay group, wherever its people are now. */
export function ofPayGroupsInReach(context: Asker, column: MySqlColumn, needed?: Needed): SQL | undefined {
  const reach = reachOf(context, needed);
  return reach === 'everyone' ? undefined : inArray(column, reach.payGroups);
}

/** Gives the test of which of these people are in reach. */
export async function reachedAmong(context: Asker, ids: string[], needed?: Needed): Promise<(id: string) => boolean> {
  const reached = inReach(context, needed);
  if (!reached) return () => true;
  const rows = await context.db
    .select({ id: employees.id })
    .from(employees)
    .where(and(inArray(employees.id, ids), reached));
  const found = new Set(idsOf(rows));
  return (id) => found.has(id);
}

/** Gives, for each of these people, those of the caller's permissions that reach them. */
export async function accessAmong({ db, caller }: Asker, ids: string[]): Promise<(id: string) => Access> {
  const limited = Object.entries(caller.access).filter(([, reach]) => reach !== 'everyone');
  if (!limited.length) return () => caller.access;
  const reaches = limited.map(([name, reach]) => [name, sql`(${peopleIn(reach)}) is true`.mapWith(Number)] as const);
  const people = await db
    .select({ id: employees.id, isReachedBy: Object.fromEntries(reaches) })
    .from(employees)
    .where(isAmong(employees.id, ids))
    .then(byId);
  return (id) =>
    accessWhere(caller.access, (reach, permission) => reach === 'everyone' || people.get(id)?.isReachedBy[permission]);
}

/** What is out of reach is refused as if it didn't exist. `noun` is what the caller asked for. */
export async function refuseOutOfReach(
  context: Asker,
  people: string | string[],
  { noun = 'employee', needed }: { noun?: string; needed?: Needed } = {},
) {
  const ids = [people].flat();
  if (!ids.every(await reachedAmong(context, ids, needed))) throw notFound(noun);
}

export async function refuseRunOutOfReach(context: Asker, payPeriodId: string, needed?: Needed) {
  const reached = ofPayGroupsInReach(context, payPeriods.payGroupId, needed);
  if (reached && !(await context.db.$count(payPeriods, and(eq(payPeriods.id, payPeriodId), reached))))
    throw notFound(translatable('pay period'));
}

export function refusePayGroupOutOfReach(context: Pick<Context, 'caller'>, payGroupId: string) {
  if (!hasPayGroup(reachOf(context), payGroupId)) throw notFound('pay group');
}

/** A run can hold people who have left the caller's reach, so its rows say what the caller may do about each. */
export async function withPermissions<Row extends { employeeId?: string }>(context: Asker, rows: Row[]) {
  const accessTo = await accessAmong(
    context,
    rows.flatMap(({ employeeId }) => employeeId ?? []),
  );
  return rows.map((row) => ({ ...row, permissions: ANY_STAFF.filter((each) => accessTo(row.employeeId ?? '')[each]) }));
}
