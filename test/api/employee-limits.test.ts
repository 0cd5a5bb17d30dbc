import { expect, test } from 'vitest';
import { sessionOf } from '@/dev/company/actors';
import { uploadJpeg } from '@/dev/company/steps';
import { rateCounts } from '@/server/db/schema/operations';
import { RATE_LIMITS } from '@/server/middleware/rate-limits';
import { privacyApi } from '@/shared/api/privacy';
import { reportApi } from '@/shared/api/reports';
import { MINUTE_MS } from '@/shared/calendar';
import { refusalOf, serverForTests } from '@/test/support/api';
import { manila, setUpCompany } from '@/test/support/company';
import { faces } from '@/test/support/faces';

const server = serverForTests();

const ACTS = {
  uploads: [async (call) => uploadJpeg(call, await faces.nobody.selfie(), 'selfie')],
  downloads: [
    (call) => call(privacyApi.download, {}),
    (call) => call(reportApi.downloadMine, { report: 'time_records', start: '2026-06-01', end: '2026-06-15' }),
  ],
  changes: [(call) => call(privacyApi.askForDeletion, {}), (call) => call(privacyApi.withdraw, {})],
};

test.each(Object.keys(ACTS))('an employee’s %s are limited, and hold up nothing and nobody else', async (name) => {
  const { hire } = await setUpCompany(server);
  const [ana, ben, [first]] = [await hire(), await hire(), ACTS[name]];
  server.clock.set(manila('2026-06-01 08:00'));
  await first(ana.call);
  await server.context.db.update(rateCounts).set({ hits: RATE_LIMITS[name].limit });
  for (const act of ACTS[name]) expect(await refusalOf(act(ana.call))).toMatchObject({ status: 429, code: 'too_many' });

  await first(ben.call);
  for (const [other] of Object.values(ACTS)) if (other !== first) await other(ana.call);
  server.clock.advance(10 * MINUTE_MS);
  await first(ana.call);
});

test('an employee’s reads are counted together, with no write to the database', async () => {
  const { id } = await (await setUpCompany(server)).hire();
  const headers = { Authorization: `Bearer ${(await sessionOf(server, id, 'mobile')).token}` };
  const leftAfter = async (path) => (await fetch(server.url + path, { headers })).headers.get('RateLimit-Remaining');
  await server.context.db.delete(rateCounts);
  expect([await leftAfter('/dtr'), await leftAfter('/payslips')]).toEqual(['5999', '5998']);
  expect(await server.context.db.$count(rateCounts)).toBe(0);
});
