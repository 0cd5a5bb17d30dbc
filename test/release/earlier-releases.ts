import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { drizzle } from 'drizzle-orm/mysql2';
import { createConnection } from 'mysql2/promise';
import { LOCAL_SETTINGS } from '@/dev/server/local-server';
import { connectionOptions } from '@/server/db/connection-options';
import { setDataKey } from '@/server/db/data-key';
import { migrateDatabase } from '@/server/db/migrate';
import { everyRow } from '@/test/support/rows';

export const RELEASES = readdirSync('test/fixtures/releases');
export const readFixture = (version, name) => readFileSync(`test/fixtures/releases/${version}/${name}`);

async function applyFirstMigrations(databaseUrl, count, migrate) {
  const migrationsFolder = mkdtempSync(path.join(tmpdir(), 'tapat-'));
  cpSync('drizzle', migrationsFolder, { recursive: true });
  const journal = JSON.parse(readFileSync('drizzle/meta/_journal.json', 'utf8'));
  writeFileSync(
    `${migrationsFolder}/meta/_journal.json`,
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, count) }),
  );
  setDataKey(LOCAL_SETTINGS.DATA_KEY);
  await migrate(databaseUrl, { migrationsFolder }).finally(() => rmSync(migrationsFolder, { recursive: true }));
}

/** Makes an empty database the one that the release left, and gives its rows. */
export async function restoreRelease(
  databaseUrl,
  version,
  { migrate = migrateDatabase, dump = readFixture(version, 'company.sql.gz') } = {},
) {
  await applyFirstMigrations(databaseUrl, JSON.parse(readFixture(version, 'release.json')).migrations, migrate);
  const connection = await createConnection({ ...connectionOptions(databaseUrl), multipleStatements: true });
  await connection.query(`set foreign_key_checks = 0; delete from data_keys; ${gunzipSync(dump)}`);
  return everyRow(drizzle({ client: connection })).finally(() => connection.end());
}
