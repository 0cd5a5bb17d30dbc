import { and, eq, lt } from 'drizzle-orm';
import { punches, type StoredPunch } from '@/server/db/schema/punches';
import { loadEmbeddings } from '@/server/features/enrolment/references';
import { faceScore } from '@/server/rules/punches/face-score';
import { PASSING_FACE_SCORE } from '@/shared/face-scores';
import { atomically, type Context } from '@/server/services/context';
import type { FaceReading } from '@/server/services/faces/matcher';
import { markFactsChanged } from '@/server/services/fact-changes';
import { defineJob } from '@/server/services/jobs/queue';
import { loggable } from '@/server/services/logger';
import { readPhoto } from '@/server/services/media-store';

const RECHECK_SECONDS = 15;

function judge(reading: FaceReading, references: Float32Array[]): Pick<StoredPunch, 'faceScore' | 'rejectReason'> {
  if (reading.problem) return { faceScore: null, rejectReason: reading.problem };
  const best = Math.max(0, ...references.map((reference) => faceScore(reference, reading.embedding)));
  return { faceScore: best, rejectReason: best >= PASSING_FACE_SCORE ? null : 'face_mismatch' };
}

/** Settles a waiting punch. A fault in the matcher is no mismatch: the punch goes on waiting. */
export async function checkFace(context: Context, punch: StoredPunch) {
  const [selfie, references] = await Promise.all([
    readPhoto(context.db, punch.selfieId ?? ''),
    loadEmbeddings(context, punch.employeeId).then((photos) => photos.map(({ embedding }) => embedding)),
  ]);
  const reading = selfie
    ? await context.faces
        .read(selfie.jpeg)
        .catch((fault: unknown) => void context.log.error('The face matcher failed', loggable(fault)))
    : { problem: 'no_face' as const };
  if (!reading) return;
  const verdict = judge(reading, references);
  await atomically(context, async ({ db }) => {
    await db
      .update(punches)
      .set({ ...verdict, status: verdict.rejectReason ? 'rejected' : 'accepted' })
      .where(and(eq(punches.id, punch.id), eq(punches.status, 'pending_sync')));
    if (!verdict.rejectReason) await markFactsChanged(db, [punch.employeeId], punch.at);
  });
}

export const recheckWaitingPunches = defineJob({
  kind: 'recheck-waiting-punches',
  everySeconds: RECHECK_SECONDS,
  async run(context) {
    const overdue = new Date(+context.clock.now() - RECHECK_SECONDS * 1000);
    const waiting = await context.db
      .select()
      .from(punches)
      .where(and(eq(punches.status, 'pending_sync'), lt(punches.receivedAt, overdue)))
      .limit(500);
    for (const punch of waiting) await checkFace(context, punch);
  },
});
