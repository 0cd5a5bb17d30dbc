import { hash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { type MigrationMeta, readMigrationFiles } from 'drizzle-orm/migrator';
import { rowsOf } from './bulk';
import type { Db } from './connection';

/** A migration that has begun and not ended has one row of this. */
interface Progress {
  /** The place of the first statement that is not known to have run. */
  nextStatement: number;
  /** If that statement changes tables and may have been sent, their digest from before it. */
  digestBefore: string | null;
}

export const statementsOf = (migration: MigrationMeta) =>
  migration.sql.map((statement) => statement.replace(/^(\s|--.*|\/\*[^]*?\*\/)*/, '').trimEnd()).filter(Boolean);

const changesTables = (statement: string) => /^(create|alter|drop|rename|truncate)\b/i.test(statement);

/** A digest of the columns, indexes and constraints of every table that the statement names. */
async function digestOfTables(db: Db, statement: string) {
  const named = sql`table_schema = database() and table_name in ${[...new Set(statement.match(/\w+/g))]}`;
  const queries = [
    sql`select table_name, column_name, ordinal_position, column_type, is_nullable, column_default, collation_name
        from information_schema.columns where ${named}`,
    sql`select table_name, index_name, seq_in_index, column_name from information_schema.statistics where ${named}`,
    sql`select table_name, constraint_name, constraint_type from information_schema.table_constraints where ${named}`,
  ];
  const rows = (await Promise.all(queries.map((query) => rowsOf<object>(db, query)))).flat();
  const lines = rows.map((row) => Object.values(row).join());
  return hash('sha256', lines.sort().join('\n'));
}

/**
 * A statement on rows commits with the record of it. MySQL commits a change to a table by itself, whole or not at all,
 * so the table is described first, and after a break any difference shows that the change was made.
 */
async function applyMigration(db: Db, migration: MigrationMeta, migrationNumber: number) {
  const record = (into: Db, { nextStatement, digestBefore }: Progress) =>
    into.execute(sql`replace into __migration_progress values (${migrationNumber}, ${nextStatement}, ${digestBefore})`);
  const [progress = { nextStatement: 0, digestBefore: null }] = await rowsOf<Progress>(
    db,
    sql`select next_statement as nextStatement, digest_before as digestBefore
        from __migration_progress where migration = ${migrationNumber}`,
  );

  for (const [place, statement] of statementsOf(migration).entries()) {
    if (place < progress.nextStatement) continue;
    if (changesTables(statement)) {
      const digest = await digestOfTables(db, statement);
      const mayHaveRun = place === progress.nextStatement && progress.digestBefore !== null;
      if (mayHaveRun && digest !== progress.digestBefore) continue;
      await record(db, { nextStatement: place, digestBefore: digest });
      await db.execute(sql.raw(statement));
    } else {
      await db.transaction(async (tx) => {
        await tx.execute(sql.raw(statement));
        await record(tx, { nextStatement: place + 1, digestBefore: null });
      });
    }
  }

  await db.transaction(async (tx) => {
    await tx.execute(
      sql`insert into __drizzle_migrations (hash, created_at) values (${migration.hash}, ${migration.folderMillis})`,
    );
    await tx.execute(sql`delete from __migration_progress where migration = ${migrationNumber}`);
  });
}

/** Applies the folder's migrations that the database lacks, going on from wherever an earlier try was cut off. */
export async function applySqlMigrations(db: Db, migrationsFolder: string) {
  const migrations = readMigrationFiles({ migrationsFolder });
  await db.execute(
    sql`create table if not exists __drizzle_migrations (id serial primary key, hash text not null, created_at bigint)`,
  );
  const applied = (await rowsOf(db, sql`select id from __drizzle_migrations`)).length;
  if (applied > migrations.length)
    throw new Error('A newer release of Tapat has upgraded this database. Run that release, or a later one.');
  if (applied === migrations.length) return;

  await db.execute(
    sql`create table if not exists __migration_progress
        (migration int primary key, next_statement int not null, digest_before char(64))`,
  );
  for (const [number, migration] of migrations.entries())
    if (number >= applied) await applyMigration(db, migration, number);
}
