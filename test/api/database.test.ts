import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { addFirstAdmin } from '@/dev/company/actors';
import { createScratchDatabase } from '@/dev/server/database';
import { connect } from '@/server/db/connection';
import { isDatabaseDown } from '@/server/db/errors';
import { migrateDatabase } from '@/server/db/migrate';
import { transaction } from '@/server/db/transaction';
import { healthApi } from '@/shared/api/health';
import { officeApi } from '@/shared/api/offices';
import { refusalOf, serverForTests } from '@/test/support/api';
import { MAKATI } from '@/test/support/company';
import { startServerBehindRelay } from '@/test/support/database-relay';

const server = serverForTests();

test('a stopped database gives 503, and service resumes when it is back', async () => {
  const behindRelay = await startServerBehindRelay(server);
  const { call } = await addFirstAdmin(behindRelay);
  await call(officeApi.create, { name: 'Makati', ...MAKATI, radiusM: 100, allowsBrowser: false });

  behindRelay.cutDatabaseOff();
  for (const route of [officeApi.list, healthApi.ready])
    expect(await refusalOf(call(route, {}))).toMatchObject({ status: 503, code: 'database_unavailable' });

  await behindRelay.bringDatabaseBack();
  expect((await call(officeApi.list, {})).total).toBe(1);
});

test('work that can get no connection fails as unavailable, and the pool recovers', async () => {
  const { db, close } = connect(server.databaseUrl, { connections: 1, waitMs: 1500 });
  onTestFinished(close);
  expect(await transaction(db, () => db.execute(sql`select 1`)).catch(isDatabaseDown)).toBe(true);
  expect((await db.execute(sql`select 1 as one`))[0]).toEqual([{ one: 1 }]);
});

test('a server or a command starts beside a backup’s open snapshot', () =>
  server.context.db.transaction(async (backup) => {
    await backup.execute(sql`select 1 from media, data_keys, __drizzle_migrations`);
    await expect(migrateDatabase(server.databaseUrl)).resolves.toBeUndefined();
  }));

test('two starts together migrate once, and a release older than the schema refuses', async () => {
  const database = await createScratchDatabase();
  const { db, close } = connect(database.url);
  onTestFinished(() => close().then(database.drop));
  await Promise.all([migrateDatabase(database.url), migrateDatabase(database.url)]);
  await db.execute(sql`insert into __drizzle_migrations (hash, created_at) values ('from a later release', 9e15)`);
  await expect(migrateDatabase(database.url)).rejects.toThrow('A newer release of Tapat has upgraded this database');
});
