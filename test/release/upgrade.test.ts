import { hash } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { actingAs, clientFor } from '@/dev/company/actors';
import { runPayroll, uploadJpeg } from '@/dev/company/steps';
import { createScratchDatabase } from '@/dev/server/database';
import { startLocalServer } from '@/dev/server/local-server';
import { declaredRoutes } from '@/scripts/contract';
import { verifyBooks } from '@/server/cli/verify';
import { mediaApi } from '@/shared/api/media';
import { punchApi } from '@/shared/api/punches';
import { HOUR_MS } from '@/shared/calendar';
import { everyRow } from '@/test/support/rows';
import { readFixture, RELEASES, restoreRelease } from './earlier-releases';

/** Their rows come and go as a server runs. */
const PASSING_TABLES = ['attendance_summaries', 'jobs', 'rate_counts', 'sessions', 'one_time_codes'];
const RENAMED_TABLES = { maternity_claims: 'sss_claims' };

describe.each(RELEASES)('a company upgraded from release %s', (version) => {
  const read = (name) => readFixture(version, name);
  const release = JSON.parse(read('release.json'));
  let database, server, hr, rowsBefore;

  beforeAll(async () => {
    database = await createScratchDatabase();
    rowsBefore = await restoreRelease(database.url, version);
    server = await startLocalServer(database.url, { now: release.now });
    hr = actingAs(server, release.adminId, 'admin');
  });
  afterAll(async () => {
    await server?.close();
    await database.drop();
  });

  test('has lost no row', async () => {
    const rows = await everyRow(server.context.db);
    for (const table of Object.keys(rowsBefore).filter((name) => !PASSING_TABLES.includes(name)))
      expect(rows[RENAMED_TABLES[table] ?? table]?.length, table).toBeGreaterThanOrEqual(rowsBefore[table].length);
  });

  test('reads each record and photo as that release did', async () => {
    const routes = await declaredRoutes();
    for (const { route, input, reply } of release.readings)
      expect(await hr(routes[route], input), route).toMatchObject(reply);
    for (const { id, sha256 } of release.photos)
      expect(hash('sha256', (await hr(mediaApi.read, { id })).bytes)).toBe(sha256);
  });

  test('accepts the punches that a phone queued, on its old session and against its old reference photo', async () => {
    server.clock.advance(9 * HOUR_MS);
    const phone = clientFor(server, release.session.token);
    const statuses = [];
    for (const [index, [, stored]] of JSON.parse(read('queue.json')).storage.entries()) {
      const { id, facts, clock } = JSON.parse(stored);
      const selfieUrl = await uploadJpeg(phone, read(`selfie-${index}.jpg`), 'selfie');
      statuses.push(
        (
          await phone(punchApi.submit, {
            id,
            ...facts,
            selfieUrl,
            clock: { ...clock, sentAt: server.clock.now().toISOString() },
          })
        ).status,
      );
    }
    expect(statuses).toEqual(['accepted', 'accepted', 'accepted']);
  });

  test('posts its next payroll, and its books agree', async () => {
    await runPayroll(hr, release.payGroupId, '2026-06-16');
    expect(await verifyBooks(server.context)).toMatch(/^[1-9]\d* payslips.* are consistent/);
  });
});
