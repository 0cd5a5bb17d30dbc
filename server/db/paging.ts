import { and, asc, desc, eq, like, or, type SQL, sql } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import type { ListQuery } from '@/shared/contract/records';

/** Every word of the search must stand in one of the columns. */
export function matching(search: string | undefined, columns: MySqlColumn[]): SQL | undefined {
  const patterns = (search?.split(/[\s,]+/).filter(Boolean) ?? []).map(
    (word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`,
  );
  return and(...patterns.map((pattern) => or(...columns.map((column) => like(column, pattern)))));
}

export const equalsIfGiven = <Column extends MySqlColumn>(column: Column, value: Column['_']['data'] | undefined) =>
  value === undefined ? undefined : eq(column, value);

/** For a condition that most rows meet. The table is then read in order, not row by row through an index. */
export const withoutIndex = (condition: SQL | undefined) => condition && sql`(${condition}) is true`;

/** One page of an ordered query, with the count of all its rows. */
export async function readPage<Row>(
  { limit, offset }: Pick<ListQuery, 'limit' | 'offset'>,
  query: { limit(rows: number): { offset(rows: number): PromiseLike<Row[]> } },
  counted: PromiseLike<number>,
) {
  const [rows, total] = await Promise.all([query.limit(limit).offset(offset), counted]);
  return { rows, total };
}

export interface Ordering {
  /** What a list can be sorted by, under the names that clients use. */
  sortable?: Record<string, MySqlColumn | SQL>;
  usualOrder: (MySqlColumn | SQL)[];
}

export function ordered(
  { sort, descending }: Pick<ListQuery, 'sort' | 'descending'>,
  { sortable = {}, usualOrder }: Ordering,
) {
  const chosen = sort && Object.hasOwn(sortable, sort) ? sortable[sort] : undefined;
  return chosen ? [(descending ? desc : asc)(chosen), ...usualOrder] : usualOrder;
}
