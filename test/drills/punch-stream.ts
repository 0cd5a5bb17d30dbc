import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { punches } from '@/server/db/schema/punches';
import { readPhoto } from '@/server/services/media-store';
import { punchApi } from '@/shared/api/punches';
import { groupBy } from '@/shared/collections';
import { persistently, until } from './patience';

/** Under one person's limit of uploads. */
const PAUSE_MS = 2500;
const MOST_PER_PHONE = 500;

/** Each phone punches again and again, and sends each punch until the server acknowledges it. */
export function startPunching(drill, phones) {
  const acknowledged = [];
  let stopping = false;
  let fault;

  async function keepPunching({ id: employeeId, call, submission }, index) {
    await pause((index * PAUSE_MS) / phones.length);
    for (let count = 0; count < MOST_PER_PHONE && !stopping; count++) {
      const punch = await persistently(() => submission({ type: count % 2 ? 'out' : 'in' }));
      const { status } = await persistently(() =>
        call(punchApi.submit, { ...punch, clock: { ...punch.clock, sentAt: new Date().toISOString() } }),
      );
      acknowledged.push({ ...punch, employeeId, status });
      await pause(PAUSE_MS);
    }
  }
  const done = Promise.all(
    phones.map((phone, index) => keepPunching(phone, index).catch((error) => (fault ??= error))),
  );
  drill.atEnd(() => (stopping = true));

  return {
    acknowledged,
    async more(count) {
      const wanted = acknowledged.length + count;
      await until(`${count} more punches were acknowledged`, () => fault || acknowledged.length >= wanted);
      assert.ifError(fault);
    },
    async stop() {
      stopping = true;
      await done;
      assert.ifError(fault);
      return acknowledged;
    },
  };
}

/** Every acknowledged punch is stored once, with its answer and its selfie, and the books agree. Gives what it found. */
export async function assertNothingLost(site, acknowledged) {
  const { db } = site.context;
  assert.ok(acknowledged.length, 'No punch was acknowledged.');
  await until('every face was checked', async () => !(await db.$count(punches, eq(punches.status, 'pending_sync'))));
  const tapOf = ({ employeeId, capturedAt }) => `${employeeId} ${+new Date(capturedAt)}`;
  const stored = groupBy(await db.select().from(punches).where(eq(punches.source, 'phone')), tapOf);
  for (const punch of acknowledged) {
    const copies = stored.get(tapOf(punch)) ?? [];
    assert.deepEqual(
      copies.map(({ id, type, status }) => ({ id, type, status })),
      [{ id: punch.id, type: punch.type, status: punch.status === 'pending_sync' ? copies[0]?.status : punch.status }],
    );
    assert.equal((await sharp((await readPhoto(db, copies[0].selfieId)).jpeg).metadata()).format, 'jpeg');
  }
  return `${acknowledged.length} acknowledged punches, each stored once. ${await site.cli('verify')}`;
}
