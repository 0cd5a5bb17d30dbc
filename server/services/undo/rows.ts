import { hash } from 'node:crypto';
import { and, between, eq, getTableColumns, or, sql } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import { asEncoded, BATCH_ROWS, insertAll, rowsOf } from '@/server/db/bulk';
import { SEALED_TYPE } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import { seal, unseal } from '@/server/db/data-key';
import type { Cells } from '@/server/db/stored/undo';
import type { DateRange } from '@/shared/calendar';
import { batchesOf, groupBy } from '@/shared/collections';
import { type TableName, TRACKED } from './tables';

/** Gives one person's rows in one table, by their keys. */
export type Snapshot = (employeeId: string, table: TableName) => Map<string, Cells>;

export const columnsOf = (name: TableName): Record<string, MySqlColumn> => getTableColumns(TRACKED[name].table);
export const keyOf = (name: TableName, row: Cells) => TRACKED[name].key.map((field) => row[field]).join(' ');
export const watchedFields = (name: TableName, row: Cells) =>
  Object.keys(row).filter((field) => !TRACKED[name].unwatched?.includes(field));

/** It leaves out defaults, so a column that a later release adds doesn't look like an edit. */
function textOf(name: TableName, row: Cells, fields = watchedFields(name, row)) {
  const columns = columnsOf(name);
  function isDefault(field: string) {
    const usual = columns[field]?.default ?? null;
    return row[field] === (typeof usual === 'boolean' ? Number(usual) : usual);
  }
  return JSON.stringify(row, fields.filter((field) => !isDefault(field)).sort());
}

const shortHash = (text: string) => hash('sha256', text, 'base64url').slice(0, 12);

export const digestOf = (name: TableName, row: Cells, fields?: string[]) => shortHash(textOf(name, row, fields));

export function digestOfPerson(snapshot: Snapshot, names: TableName[], employeeId: string) {
  const texts = names.flatMap((name) => [...snapshot(employeeId, name).values()].map((row) => textOf(name, row)));
  return shortHash(texts.sort().join());
}

interface Reading {
  dates?: DateRange;
  lock?: boolean;
}

async function readRows(db: Db, name: TableName, ids: string[], { dates, lock }: Reading) {
  const { table, owner, dated } = TRACKED[name];
  const columns = columnsOf(name);
  const fields = Object.entries(columns).map(([field, column]) => sql`${column} as ${sql.identifier(field)}`);
  const sealed = Object.keys(columns).filter((field) => columns[field]!.getSQLType() === SEALED_TYPE);
  const inDates = dates && dated ? between(columns[dated]!, dates.start, dates.end) : undefined;
  const rows = await rowsOf<Record<string, Cells[string] | Buffer>>(
    db,
    sql`select ${sql.join(fields, sql`, `)} from ${table}
        where ${and(sql`${columns[owner]} in (${sql.param(ids)})`, inDates)} ${sql`for update`.if(lock)}`,
  );
  // Opened, so that a record outlasts the key that these were sealed under.
  for (const row of rows) for (const field of sealed) row[field] &&= String(unseal(row[field] as Buffer));
  return rows as Cells[];
}

export async function takeSnapshot(db: Db, names: TableName[], ids: string[], reading: Reading): Promise<Snapshot> {
  const tables = new Map<TableName, Map<Cells[string] | undefined, Cells[]>>();
  for (const name of names) {
    const batches: Cells[][] = [];
    for (const batch of batchesOf(ids, BATCH_ROWS)) batches.push(await readRows(db, name, batch, reading));
    tables.set(
      name,
      groupBy(batches.flat(), (row) => row[TRACKED[name].owner]),
    );
  }
  return (employeeId, name) =>
    new Map(
      tables
        .get(name)
        ?.get(employeeId)
        ?.map((row) => [keyOf(name, row), row]),
    );
}

export async function deleteRows(db: Db, name: TableName, rows: Cells[]) {
  const { table, owner, key } = TRACKED[name];
  const columns = columnsOf(name);
  const isRow = (row: Cells) => and(...[owner, ...key].map((field) => eq(columns[field]!, row[field])));
  for (const batch of batchesOf(rows, BATCH_ROWS)) await db.delete(table).where(or(...batch.map(isRow)));
}

/** Takes rows as a snapshot gives them. */
export async function writeRows(db: Db, name: TableName, rows: Cells[], { exist }: { exist: boolean }) {
  const columns = columnsOf(name);
  function toStored(row: Cells) {
    const filled = Object.entries(row)
      .filter(([, value]) => value !== null)
      .map(([field, value]) => {
        const isSealed = columns[field]?.getSQLType() === SEALED_TYPE;
        return [field, isSealed ? seal(Buffer.from(String(value))) : String(value)];
      });
    return { ...row, ...asEncoded(Object.fromEntries(filled)) };
  }
  await insertAll(db, TRACKED[name].table, rows.map(toStored), { overwrite: exist ? Object.values(columns) : [] });
}
