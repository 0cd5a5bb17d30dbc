import { randomUUID } from 'node:crypto';
import { existsSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { punches } from '@/server/db/schema/punches';
import { recheckWaitingPunches } from '@/server/features/punches/face-check';
import { startFaceMatcher } from '@/server/services/faces/matcher';
import { punchReviewApi } from '@/shared/api/punch-review';
import { punchApi } from '@/shared/api/punches';
import { MINUTE_MS } from '@/shared/calendar';
import { refusalOf, serverForTests } from '@/test/support/api';
import { setUpCompany } from '@/test/support/company';
import { faces } from '@/test/support/faces';

const faultFile = path.join(tmpdir(), `tapat-face-fault-${randomUUID()}`);
process.env.FACE_FAULT_FILE = faultFile;
const matcher = startFaceMatcher(path.resolve('test/support/faulty-face-worker.cjs'), { workers: 1, mostWaiting: 1 });
const server = serverForTests({ faces: matcher });

beforeEach(() => void vi.spyOn(server.context.log, 'error').mockReturnThis());
afterEach(() => vi.restoreAllMocks());

/** Starts work that meets the fault, and gives a way to bring its deadline forward. */
async function withFault(fault, work) {
  const deadline = new AbortController();
  vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(deadline.signal);
  writeFileSync(faultFile, fault);
  const working = work();
  await vi.waitUntil(() => !existsSync(faultFile), 50_000);
  return { working, timeOut: () => deadline.abort() };
}

test.each(['crashes', 'hangs'])('a worker that %s is replaced, and its punch is checked again', async (fault) => {
  const ana = await (await setUpCompany(server)).hire({ face: faces.own });
  const { working, timeOut } = await withFault(fault, ana.punch);
  if (fault === 'hangs') timeOut();
  const waiting = await working;
  expect(waiting.status).toBe('pending_sync');
  server.clock.advance(MINUTE_MS);
  await vi.waitFor(async () => {
    await recheckWaitingPunches.run(server.context);
    expect((await ana.call(punchApi.timeClock, {})).punches).toMatchObject([{ ...waiting, status: 'accepted' }]);
  }, 50_000);
});

test('a full queue tells the phone to retry, and keeps the punch', async () => {
  const ana = await (await setUpCompany(server)).hire({ face: faces.own });
  const [submission, jpeg] = [await ana.submission(), await faces.own.selfie()];
  const stuck = await withFault('hangs', () => matcher.read(jpeg).catch(() => {}));
  const queued = matcher.read(jpeg);
  expect(await refusalOf(ana.call(punchApi.submit, submission))).toMatchObject({ status: 503, code: 'busy' });
  expect(await server.context.db.$count(punches)).toBe(1);
  stuck.timeOut();
  await queued;
  expect(await ana.call(punchApi.submit, submission)).toMatchObject({ status: 'accepted' });
});

test('a punch whose check keeps failing goes to HR', async () => {
  const { hr, hire } = await setUpCompany(server);
  const ana = await hire({ face: faces.own });
  vi.spyOn(matcher, 'read').mockRejectedValue(new Error('The worker died'));
  const { id } = await ana.punch();
  server.clock.advance(11 * MINUTE_MS);
  await recheckWaitingPunches.run(server.context);
  expect((await hr(punchReviewApi.queue, {})).rows).toMatchObject([
    { id, status: 'pending_sync', marks: ['unchecked'] },
  ]);
});
