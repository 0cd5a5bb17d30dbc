import { eq, inArray, or } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import { matching } from '@/server/db/paging';
import { offices } from '@/server/db/schema/offices';
import type { Context } from '@/server/services/context';
import { ANY_STAFF, type Needed, reachIn } from '@/shared/access';
import { withOfficeNames } from './lookup';

type Asker = Pick<Context, 'caller'>;

/** Undefined for all of them: the people of an employer, a department or a pay group can work anywhere. */
export function reachedOfficeIds({ caller }: Asker, needed: Needed = ANY_STAFF): string[] | undefined {
  const reach = reachIn(caller.access, needed);
  if (reach === 'everyone') return undefined;
  const { employers, departments, payGroups } = reach;
  return employers.length || departments.length || payGroups.length ? undefined : reach.offices;
}

export const reachesOffice = (context: Asker, id: string, needed?: Needed) =>
  reachedOfficeIds(context, needed)?.includes(id) ?? true;

export const officeNameFor = (context: Asker, { id, name }: { id: string; name: string }) =>
  reachesOffice(context, id) ? name : 'another office';

/** For a query that reads `offices`. */
export function officesInReach(context: Asker, needed?: Needed) {
  const ids = reachedOfficeIds(context, needed);
  return ids && inArray(offices.id, ids);
}

/** For records that hold at the offices in a list, or at all if it is empty. */
export function holdingAtReachedOffices(context: Asker, officeIds: MySqlColumn) {
  const ids = reachedOfficeIds(context);
  return ids && or(eq(officeIds, []), ...ids.map((id) => matching(id, [officeIds])));
}

/** Such records with their offices' names, less the offices that are out of reach. */
export const withReachedOffices = <Row extends { officeIds: string[] }>(context: Context, rows: Row[]) =>
  withOfficeNames(
    context.db,
    rows.map((row) => ({ ...row, officeIds: row.officeIds.filter((id) => reachesOffice(context, id)) })),
  );
