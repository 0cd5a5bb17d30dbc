import { ne, sql } from 'drizzle-orm';
import { rowsOf } from './bulk';
import { SEALED_TYPE } from './columns';
import type { Db } from './connection';
import { holdsKey, seal, sealedHeader, sealingKeyId, unseal } from './data-key';
import { dataKeys } from './schema/operations';
import { transaction } from './transaction';

const ROWS_AT_ONCE = 100;

export const recordSealingKey = (db: Db) => db.insert(dataKeys).ignore().values({ id: sealingKeyId() });

/** Refuses a key that can't open what is stored, before anything is sealed under it. */
export async function admitDataKey(db: Db) {
  const missing = (await db.select().from(dataKeys)).filter(({ id }) => !holdsKey(id));
  if (missing.length)
    throw new Error(
      'DATA_KEY is not the key that this database is encrypted under. Set the right one. While replacing a key, set DATA_KEY=NEW,OLD until `npm run -s cli -- rotate-key` has finished.',
    );
  await recordSealingKey(db);
}

/** Asked of the database, so that a new column can't be forgotten. */
const sealedColumns = (db: Db) =>
  rowsOf<{ tableName: string; columnName: string; primaryKey: string }>(
    db,
    sql`select c.table_name as tableName, c.column_name as columnName,
          group_concat(k.column_name order by k.ordinal_position) as primaryKey
        from information_schema.columns c
        join information_schema.key_column_usage k on k.table_name = c.table_name
        where c.table_schema = database() and c.data_type = ${SEALED_TYPE}
          and k.table_schema = database() and k.constraint_name = 'PRIMARY'
        group by c.table_name, c.column_name`,
  );

async function resealColumn(db: Db, tableName: string, columnName: string, keyNames: string[]) {
  const [table, column] = [sql.identifier(tableName), sql.identifier(columnName)];
  const key = sql.join(
    keyNames.map((name) => sql.identifier(name)),
    sql`, `,
  );
  const keyOf = (row: Record<string, unknown>) => keyNames.map((name) => row[name]);
  const header = sealedHeader();
  let further = sql`true`;
  for (let count = 0; ;) {
    const batch = await transaction(db, async (tx) => {
      const rows = await rowsOf<{ sealed: Buffer }>(
        tx,
        sql`select ${key}, ${column} as sealed from ${table}
            where ${further} and left(${column}, ${header.length}) <> ${header}
            order by ${key} limit ${ROWS_AT_ONCE} for update`,
      );
      for (const row of rows)
        await tx.execute(
          sql`update ${table} set ${column} = ${seal(unseal(row.sealed))} where (${key}) = ${keyOf(row)}`,
        );
      return rows;
    });
    const last = batch.at(-1);
    if (!last) return count;
    count += batch.length;
    further = sql`(${key}) > ${keyOf(last)}`;
  }
}

/** Seals every value under the first key, and gives how many it changed. It can run beside servers, and again after a break. */
export async function rotateDataKey(db: Db): Promise<number> {
  let count = 0;
  for (const { tableName, columnName, primaryKey } of await sealedColumns(db))
    count += await resealColumn(db, tableName, columnName, primaryKey.split(','));
  // The old keys are let go only after a pass that finds nothing under them.
  if (count) return count + (await rotateDataKey(db));
  await db.delete(dataKeys).where(ne(dataKeys.id, sealingKeyId()));
  return 0;
}
