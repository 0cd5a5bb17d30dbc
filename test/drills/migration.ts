import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { LOCAL_SETTINGS } from '@/dev/server/local-server';
import { openCompany } from './company';
import { freePort, startDatabase } from './mysql';
import { until } from './patience';
import { assertNothingLost, startPunching } from './punch-stream';
import { startSite } from './site';

async function killWhileMigrating(mysql) {
  const server = spawn(process.execPath, ['dist/server/index.js'], {
    env: {
      ...process.env,
      ...LOCAL_SETTINGS,
      DATABASE_URL: mysql.url,
      SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
      PORT: String(await freePort()),
    },
    stdio: 'inherit',
  });
  const ended = once(server, 'close');
  await until('some tables were made', async () => (await mysql.query('show tables in tapat')).length > 5).finally(() =>
    server.kill('SIGKILL'),
  );
  await ended;
  const [progress] = await mysql.query('select next_statement from tapat.__migration_progress');
  assert(progress, 'The migration ended before the server was killed.');
  return progress.next_statement;
}

/**
 * A server is killed while it migrates an empty database, and two more start together. Then a later release migrates
 * it, and this one may not start again.
 */
export async function migration(drill) {
  const mysql = await startDatabase(drill);
  drill.note(`A server was killed at statement ${await killWhileMigrating(mysql)} of a migration.`);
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
