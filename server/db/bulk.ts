import { getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { MySqlColumn, MySqlTable } from 'drizzle-orm/mysql-core';
import { raw } from 'mysql2';
import { batchesOf } from '@/shared/collections';
import type { Db } from './connection';

export const BATCH_ROWS = 500;

const DEFAULT = raw('default');

type Bytes = string | Uint8Array;

class Encoded {
  constructor(readonly value: Bytes) {}
}

type Insertable<Row> = { [Field in keyof Row]: Row[Field] | Encoded };

function mapFields<Field extends PropertyKey, From, To>(
  fields: Record<Field, From>,
  map: (value: From, field: string) => To,
) {
  const mapped = {} as Record<Field, To>;
  for (const field in fields) mapped[field] = map(fields[field], field);
  return mapped;
}

/** JSON or text fields as their columns store them, for a caller that needs those bytes before `insertAll` does. */
export function encode<Table extends MySqlTable, Field extends keyof Table['$inferInsert']>(
  table: Table,
  fields: Pick<Table['$inferInsert'], Field>,
) {
  const columns: Record<string, MySqlColumn> = getTableColumns(table);
  return mapFields<Field, unknown, Bytes>(fields, (value, field) => columns[field]!.mapToDriverValue(value) as Bytes);
}

/** Tells `insertAll` that these fields come from `encode`. */
export const asEncoded = <Field extends string>(fields: Record<Field, Bytes>) =>
  mapFields(fields, (value: Bytes) => new Encoded(value));

function toDriver(column: MySqlColumn, given: unknown) {
  if (given instanceof Encoded) return given.value;
  const value = given === undefined ? column.defaultFn?.() : given;
  return value === undefined ? DEFAULT : value === null ? null : column.mapToDriverValue(value);
}

/**
 * Hands the driver whole batches, which is several times faster than Drizzle's builder. Where a row's key is taken,
 * the columns in `overwrite` are updated instead, if `onlyIf` holds.
 */
export async function insertAll<Table extends MySqlTable>(
  db: Db,
  table: Table,
  rows: Insertable<Table['$inferInsert']>[],
  { overwrite = [], onlyIf = sql`true` }: { overwrite?: MySqlColumn[]; onlyIf?: SQL } = {},
) {
  const updates = sql.join(
    overwrite.map((column) => sql`${column} = if(${onlyIf}, ${incoming(column)}, ${column})`),
    sql`, `,
  );
  const onDuplicate = sql` on duplicate key update ${updates}`.if(overwrite.length);
  for (const batch of batchesOf<Record<string, unknown>>(rows, BATCH_ROWS)) {
    const fields = Object.entries<MySqlColumn>(getTableColumns(table)).filter(
      ([field, column]) => column.defaultFn || batch.some((row) => row[field] !== undefined),
    );
    const values = batch.map((row) => fields.map(([field, column]) => toDriver(column, row[field])));
    await db.execute(
      sql`insert into ${table} ${fields.map(([, column]) => column)} values ${sql.param(values)}${onDuplicate}`,
    );
  }
}

/** Like `inArray`, for many ids. The driver spells the list out, where Drizzle would build a parameter for each. */
export const isAmong = (column: MySqlColumn, ids: string[]): SQL =>
  ids.length ? sql`${column} in (${sql.param(ids)})` : sql`false`;

/** The rows of a query that is written in SQL. */
export const rowsOf = async <Row>(db: Db, query: SQLWrapper) => (await db.execute(query))[0] as unknown as Row[];

/**
 * A query's rows as the driver gives them, since Drizzle's mapping takes longer than the reading. Each field must be
 * text or a number, and be named in SQL as it is in the query.
 */
export const unmappedRows = <Row extends Record<string, string | number>>(
  db: Db,
  query: SQLWrapper & PromiseLike<Row[]>,
) => rowsOf<Row>(db, query);

/** A sum as a number, and 0 over no rows. */
export const total = (column: MySqlColumn) => sql`coalesce(sum(${column}), 0)`.mapWith(Number);

/** For one update that gives each of many rows its own value. */
export const valueByKey = (key: MySqlColumn, values: [key: string, value: string | number][]): SQL =>
  sql`elt(field(${key}, ${sql.param(values.map(([each]) => each))}), ${sql.param(values.map(([, value]) => value))})`;

/** In `onDuplicateKeyUpdate`, the value that the insert brought. */
export const incoming = (column: MySqlColumn): SQL => sql`values(${column})`;
