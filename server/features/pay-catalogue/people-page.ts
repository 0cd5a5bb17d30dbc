import { and, type SQL } from 'drizzle-orm';
import { matching, readPage } from '@/server/db/paging';
import { employeeName, employees, employeeSearchColumns } from '@/server/db/schema/employees';
import type { Context } from '@/server/services/context';
import { inReach } from '@/server/services/reach';
import type { ListQuery } from '@/shared/contract/records';

/** A page of those in reach who meet a condition, by surname. */
export async function readPeoplePage(
  context: Context,
  query: Pick<ListQuery, 'search' | 'offset' | 'limit'>,
  which: SQL | undefined,
) {
  const { db } = context;
  const { id, employeeNo, lastName, firstName } = employees;
  const where = and(which, inReach(context), matching(query.search, employeeSearchColumns));
  const page = await readPage(
    query,
    db
      .select({ employeeId: id, employeeNo, employeeName })
      .from(employees)
      .where(where)
      .orderBy(lastName, firstName, id),
    db.$count(employees, where),
  );
  return { ...page, ids: page.rows.map(({ employeeId }) => employeeId) };
}
