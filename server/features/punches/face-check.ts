import { and, eq, isNull, lt, or } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { selfieHashes } from '@/server/db/schema/face-checks';
import { punches, type StoredPunch } from '@/server/db/schema/punches';
import { lockFacePolicy, saveFacePolicy } from '@/server/features/enrolment/policy';
import { loadEmbeddings } from '@/server/features/enrolment/references';
import type { FaceReading } from '@/server/rules/punches/face';
import { judgeSelfie, type SelfieVerdict } from '@/server/rules/punches/selfie';
import { atomically, type Context } from '@/server/services/context';
import { defineJob } from '@/server/services/jobs/queue';
import { loggable } from '@/server/services/logger';
import { readPhoto } from '@/server/services/media-store';
import { MINUTE_MS } from '@/shared/calendar';
import { hasCode } from '@/shared/contract/api-error';
import { couldAskForTurn, loadTurnRule } from './head-turns';
import { changePunch, lockPunch, resultColumns } from './intake';

export interface PunchPhotos {
  selfie?: Buffer;
  headTurn?: Buffer;
}

const RECHECK_SECONDS = 15;
const HR_STEPS_IN_MS = 10 * MINUTE_MS;
/** Someone who tries again at once, at a fixed camera, can honestly give the same picture. */
const RETRY_MS = 10 * MINUTE_MS;

const earlierHashes = (db: Db, { employeeId, at }: StoredPunch) =>
  db
    .select({ hash: selfieHashes.hash })
    .from(selfieHashes)
    .where(
      and(
        eq(selfieHashes.employeeId, employeeId),
        or(isNull(selfieHashes.rejectedAt), lt(selfieHashes.rejectedAt, new Date(+at - RETRY_MS))),
      ),
    );

async function readFace({ db, faces }: Context, photoId: string | null, alreadyRead: Buffer | undefined) {
  if (!photoId) return undefined;
  const jpeg = alreadyRead ?? (await readPhoto(db, photoId))?.jpeg;
  return jpeg && faces.read(jpeg);
}

async function judgePunchSelfie(
  context: Context,
  punch: StoredPunch,
  selfie: FaceReading,
  turned: FaceReading | undefined,
) {
  const { db } = context;
  // One person's checks take turns, so that one selfie can't pass twice at once.
  const isTurnDueAt = await loadTurnRule(db, await lockFacePolicy(db, punch.employeeId));
  const references = await loadEmbeddings(context, punch.employeeId);
  return judgeSelfie(selfie, {
    references: references.map(({ embedding }) => embedding),
    knownHashes: [...references, ...(await earlierHashes(db, punch))].map(({ hash }) => hash),
    turn: punch.turnSide && turned ? { side: punch.turnSide, reading: turned } : undefined,
    turnDue: isTurnDueAt(punch.officeId),
    couldAskForTurn: await couldAskForTurn(db, punch),
  });
}

/** A punch that already has its result gains only the scores, for HR. */
async function recordVerdict(context: Context, id: string, selfie?: FaceReading, turned?: FaceReading) {
  const { db } = context;
  const punch = await lockPunch(db, id);
  const { employeeId, at } = punch;
  const { refusal, scores, turnOwed, turnExcused }: SelfieVerdict = selfie
    ? await judgePunchSelfie(context, punch, selfie, turned)
    : { refusal: 'no_face' };
  const marks = (punch.marks ?? []).filter((mark) => mark !== 'unchecked');
  const result =
    punch.status === 'pending_sync'
      ? resultColumns(refusal, turnExcused ? [...marks, 'no_head_turn'] : marks)
      : undefined;

  if (scores || result) await changePunch(db, punch, { ...scores, ...result });
  if (selfie && !selfie.problem) {
    const rejectedAt = (result ?? punch).status === 'rejected' ? at : null;
    await db.insert(selfieHashes).ignore().values({ employeeId, punchId: id, hash: selfie.hash, rejectedAt });
  }
  if (result && turnOwed !== undefined) await saveFacePolicy(db, employeeId, { turnOwed });
}

/** Checks a stored punch. A fault in the matcher is no mismatch: the punch goes on waiting. */
export async function checkFace(context: Context, punch: StoredPunch, alreadyRead: PunchPhotos = {}) {
  const readings = await Promise.all([
    readFace(context, punch.selfieId, alreadyRead.selfie),
    readFace(context, punch.turnPhotoId, alreadyRead.headTurn),
  ]).catch((fault: unknown) => {
    if (!hasCode(fault, 'busy')) context.log.error('The face matcher failed', loggable(fault));
    else if (punch.status === 'pending_sync') throw fault;
  });
  if (readings) await atomically(context, (inside) => recordVerdict(inside, punch.id, ...readings));
}

async function askHrToStepIn({ db }: Context, id: string) {
  const punch = await lockPunch(db, id);
  if (punch.status === 'pending_sync')
    await changePunch(db, punch, { inReview: true, marks: [...(punch.marks ?? []), 'unchecked'] });
}

async function recheck(context: Context, punch: StoredPunch) {
  if (!punch.inReview && +context.clock.now() - +punch.receivedAt > HR_STEPS_IN_MS)
    await atomically(context, (inside) => askHrToStepIn(inside, punch.id));
  await checkFace(context, punch);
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
      // Those that keep failing go last, so that they hold up nobody else's.
      .orderBy(punches.inReview, punches.at)
      .limit(500);
    try {
      for (const punch of waiting) await recheck(context, punch);
    } catch (fault) {
      if (!hasCode(fault, 'busy')) throw fault;
    }
  },
});
