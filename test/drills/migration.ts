import assert from 'node:assert/strict';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { openCompany } from './company';
import { startDatabase } from './mysql';
import { assertNothingLost, startPunching } from './punch-stream';
import { startSite } from './site';

/** Two servers start together on an empty database. Then a later release migrates it, and this one may not start again. */
export async function migration(drill) {
  const mysql = await startDatabase(drill);
  const site = await startSite(drill, mysql.url, 2);
  const hashOf = ({ hash }) => hash;
  assert.deepEqual(
    (await mysql.query('select hash from tapat.__drizzle_migrations order by id')).map(hashOf),
    readMigrationFiles({ migrationsFolder: 'drizzle' }).map(hashOf),
  );

  const company = await openCompany(site);
  const stream = startPunching(drill, company.phones);
  await Promise.all([company.runWeek(0), stream.more(10)]);
  await mysql.query("insert into tapat.__drizzle_migrations (hash, created_at) values ('later', 9e15)");
  await assert.rejects(site.startServer(), /A newer release of Tapat has upgraded this database/);
  await stream.more(10);
  await mysql.query("delete from tapat.__drizzle_migrations where hash = 'later'");

  drill.note('Each migration ran once, and a server older than the schema refused to start.');
  drill.note(await assertNothingLost(site, await stream.stop()));
}
