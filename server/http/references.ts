import { eq, getTableColumns } from 'drizzle-orm';
import { getTableConfig, type MySqlColumn, type MySqlTable } from 'drizzle-orm/mysql-core';
import type { Db } from '@/server/db/connection';
import { matching } from '@/server/db/paging';
import { roleGrants } from '@/server/db/schema/access';
import { conflict, invalid } from '@/shared/contract/api-error';
import { countOf } from '@/shared/format';
import { translatable } from '@/shared/translate';

/** A column that can point at a record, and what its rows are called. */
export type Use = [column: MySqlColumn, one: string, many?: string];

export const NO_LONGER_EXISTS = translatable('This no longer exists. Choose another.');

export async function refuseIfInUse(db: Db, id: string, name: string, uses: Use[]) {
  const found: string[] = [];
  for (const [column, one, many] of uses) {
    const count = await db.$count(column.table, eq(column, id));
    if (count) found.push(countOf(count, one, many));
  }
  if (found.length) throw conflict('in_use', `${name} is used by ${new Intl.ListFormat('en').format(found)}.`);
}

/** For an employer, an office or a pay group. */
export async function refuseIfRolesName(db: Db, id: string, name: string) {
  const count = await db.$count(roleGrants, matching(id, [roleGrants.within]));
  if (count)
    throw conflict(
      'in_use',
      `${countOf(count, 'role is', 'roles are')} held for ${name}. An owner can change that under Roles and access.`,
    );
}

/** Names the field whose record is gone, which the database's own refusal would not. */
export async function refuseMissingReferences(db: Db, table: MySqlTable, values: Record<string, unknown>) {
  const references = getTableConfig(table).foreignKeys.map((key) => key.reference());
  for (const [field, column] of Object.entries(getTableColumns(table))) {
    const target = references.find(({ columns }) => columns[0] === column)?.foreignColumns[0];
    if (target && values[field] && !(await db.$count(target.table, eq(target, values[field]))))
      throw invalid({ [field]: NO_LONGER_EXISTS });
  }
}
