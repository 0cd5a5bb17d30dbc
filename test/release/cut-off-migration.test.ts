import { once } from 'node:events';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createConnection, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '@/dev/server/database';
import { rowsOf } from '@/server/db/bulk';
import { connect } from '@/server/db/connection';
import { migrateDatabase } from '@/server/db/migrate';
import { statementsOf } from '@/server/db/sql-migrations';
import { runUpgradeSteps } from '@/server/db/upgrade-steps';
import { everyRow } from '@/test/support/rows';
import { RELEASES, restoreRelease } from './earlier-releases';

/** Each would fail or give other rows if it ran twice. The slow ones are still running when the next try begins. */
const UNREPEATABLE = [
  'create table tallies (id serial primary key, amount int, spare int) select 1 + sleep(0.3) as amount',
  '-- A comment comes first.\ninsert into tallies (id, amount) select id + 10, amount + 1 + sleep(0.3) from tallies',
  'update tallies set amount = amount * 10',
  '/* So does this one. */ alter table tallies drop column spare',
  'alter table tallies add index (amount)',
  'alter table tallies rename column amount to total',
  'rename table tallies to totals',
];

async function scratchDatabase() {
  const { url, drop } = await createScratchDatabase();
  const { db, close } = connect(url);
  onTestFinished(() => close().then(drop));
  return { url, db };
}

function migrationsFollowedBy(statements) {
  const folder = mkdtempSync(path.join(tmpdir(), 'tapat-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  cpSync('drizzle', folder, { recursive: true });
  const journal = JSON.parse(readFileSync('drizzle/meta/_journal.json', 'utf8'));
  journal.entries.push({ tag: 'last', when: 9e12 });
  writeFileSync(`${folder}/meta/_journal.json`, JSON.stringify(journal));
  writeFileSync(`${folder}/last.sql`, statements.join('--> statement-breakpoint\n'));
  return folder;
}

/** A way to the database that breaks twice at each statement: just before it, and just after passing it on. */
async function breakingRelay(databaseUrl, statements) {
  const { hostname, port } = new URL(databaseUrl);
  const breaks = statements.flatMap((statement) => [false, true].map((passedOn) => ({ statement, passedOn })));
  const relay = createServer({ noDelay: true }, (client) => {
    const database = createConnection({ host: hostname, port: Number(port || 3306), noDelay: true });
    for (const socket of [client, database]) socket.on('error', () => {});
    database.on('data', (packet) => client.write(packet)).on('close', () => client.destroy());
    client.on('close', () => database.end());
    client.on('data', (packet) => {
      if (!breaks.length || !packet.includes(breaks[0].statement)) return void database.write(packet);
      if (breaks.shift().passedOn) database.write(packet);
      client.destroy();
    });
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());
  const relayUrl = Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${relay.address().port}` }).href;

  async function migrateUntilDone(options) {
    const breaksBefore = breaks.length;
    await migrateDatabase(relayUrl, options).catch((error) => {
      if (breaks.length === breaksBefore) throw error;
      return migrateUntilDone(options);
    });
  }
  return { breaks, migrateUntilDone };
}

async function contentsOf(db) {
  const rows = await everyRow(db);
  const definitionOf = async (table) =>
    (await rowsOf(db, sql`show create table ${sql.identifier(table)}`))[0]['Create Table'].replace(
      / AUTO_INCREMENT=\d+/,
      '',
    );
  return { rows, tables: await Promise.all(Object.keys(rows).sort().map(definitionOf)) };
}

test('migrations that are cut off at every statement end as unbroken ones do', async () => {
  const migrationsFolder = migrationsFollowedBy(UNREPEATABLE);
  const unbroken = await scratchDatabase();
  await restoreRelease(unbroken.url, RELEASES[0]);
  await migrateDatabase(unbroken.url, { migrationsFolder });

  const broken = await scratchDatabase();
  const relay = await breakingRelay(broken.url, readMigrationFiles({ migrationsFolder }).flatMap(statementsOf));
  await restoreRelease(broken.url, RELEASES[0], { migrate: (_url, options) => relay.migrateUntilDone(options) });
  await relay.migrateUntilDone({ migrationsFolder });

  expect(relay.breaks).toEqual([]);
  expect(await rowsOf(broken.db, sql`select total from totals order by id`)).toEqual([{ total: 10 }, { total: 20 }]);
  expect(await contentsOf(broken.db)).toEqual(await contentsOf(unbroken.db));
});

test('an upgrade step goes on from the batch that failed, and once done never runs again', async () => {
  const { db } = await scratchDatabase();
  await db.execute(sql`create table batches (id serial primary key, bookmark text)`);
  let failuresLeft = 1;
  const step = {
    name: 'three batches',
    async runBatch(tx, bookmark) {
      await tx.execute(sql`insert into batches (bookmark) values (${bookmark})`);
      if (bookmark === 'x' && failuresLeft-- > 0) throw new Error('Cut off');
      return bookmark === 'xx' ? null : `${bookmark}x`;
    },
  };

  await expect(runUpgradeSteps(db, [step])).rejects.toThrow('Cut off');
  await runUpgradeSteps(db, [step]);
  await runUpgradeSteps(db, [step]);
  const batches = await rowsOf(db, sql`select bookmark from batches order by id`);
  expect(batches.map(({ bookmark }) => bookmark)).toEqual(['', 'x', 'xx']);
});
