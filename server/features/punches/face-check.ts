import { and, eq, isNull, lt, or } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { selfieHashes } from '@/server/db/schema/face-checks';
import { punches, type StoredPunch } from '@/server/db/schema/punches';
import { referencePhotos } from '@/server/db/schema/reference-photos';
import { lockFacePolicy, saveFacePolicy } from '@/server/features/enrolment/policy';
import { keepRecentFace, loadTemplates } from '@/server/features/enrolment/templates';
import type { Face, FaceReading } from '@/server/rules/punches/face';
import { isSamePerson, judgeSelfie, matchesTemplate, type SelfieVerdict } from '@/server/rules/punches/selfie';
import { atomically, type Context } from '@/server/services/context';
import { readUpright } from '@/server/services/faces/upright';
import { defineJob } from '@/server/services/jobs/queue';
import { loggable } from '@/server/services/logger';
import { readPhoto } from '@/server/services/media-store';
import { MINUTE_MS } from '@/shared/calendar';
import { hasCode } from '@/shared/contract/api-error';
import { anySide, heldTurnsAt, loadTurnRule } from './head-turns';
import { changePunch, lockPunch, resultColumns } from './intake';

export interface PunchPhotos {
  selfie?: Buffer;
  headTurn?: Buffer;
}

const RECHECK_SECONDS = 15;
const HR_STEPS_IN_MS = 10 * MINUTE_MS;
/** Someone who tries again at once, at a fixed camera, can honestly give the same picture. */
const RETRY_MS = 10 * MINUTE_MS;

export const awaitsFaceCheck = ({ status, otherChecks }: StoredPunch) =>
  status === 'pending_sync' || otherChecks === 'waiting';

async function loadKnownHashes(db: Db, { employeeId, at }: StoredPunch) {
  const references = await db
    .select({ hash: referencePhotos.hash })
    .from(referencePhotos)
    .where(eq(referencePhotos.employeeId, employeeId));
  const selfies = await db
    .select({ hash: selfieHashes.hash })
    .from(selfieHashes)
    .where(
      and(
        eq(selfieHashes.employeeId, employeeId),
        or(isNull(selfieHashes.rejectedAt), lt(selfieHashes.rejectedAt, new Date(+at - RETRY_MS))),
      ),
    );
  return [...references, ...selfies].map(({ hash }) => hash);
}

/** The slow part of a check, which holds no lock. */
async function readPunchPhotos(context: Context, punch: StoredPunch, alreadyRead: PunchPhotos) {
  const { db, faces } = context;
  const { employeeId, selfieId, turnPhotoId } = punch;
  async function read(photoId: string | null, known: Buffer | undefined, isMatch: (face: Face) => boolean) {
    const jpeg = photoId && (known ?? (await readPhoto(db, photoId))?.jpeg);
    return jpeg ? readUpright(faces, jpeg, { isMatch }) : undefined;
  }
  const template = (await loadTemplates(context, [employeeId])).get(employeeId);
  const [selfie, turned] = await Promise.all([
    read(selfieId, alreadyRead.selfie, (face) => matchesTemplate(template, face)),
    read(turnPhotoId, alreadyRead.headTurn, (face) => template !== undefined && isSamePerson(template.mean, face)),
  ]);
  return { template, selfie, turned };
}
type Readings = Awaited<ReturnType<typeof readPunchPhotos>> & { attended: boolean };

async function judgePunchSelfie(db: Db, punch: StoredPunch, selfie: FaceReading, readings: Readings) {
  const { template, turned, attended } = readings;
  // One person's checks take turns, so that one selfie can't pass twice at once.
  const isTurnDueAt = await loadTurnRule(db, await lockFacePolicy(db, punch.employeeId));
  const turnDue = isTurnDueAt(punch.officeId);
  return judgeSelfie(selfie, {
    template,
    knownHashes: await loadKnownHashes(db, punch),
    turn: punch.turnSide && turned ? { side: punch.turnSide, reading: turned } : undefined,
    turnDue,
    heldTurns: turnDue && (await heldTurnsAt(db, punch)),
    attended,
  });
}

function verdictColumns(punch: StoredPunch, { refusal, backlit, turnExcused }: SelfieVerdict, attended: boolean) {
  const marks = (punch.marks ?? []).filter((mark) => mark !== 'unchecked');
  const askedSide = refusal === 'head_turn_needed' && attended ? anySide() : null;
  return {
    ...resultColumns(refusal, turnExcused ? [...marks, 'no_head_turn'] : marks),
    backlit,
    turnSide: punch.turnPhotoId ? punch.turnSide : askedSide,
  };
}

/** For a punch that stays rejected for its age, clock or kiosk, whatever its face shows. */
const otherCheckColumns = ({ marks }: StoredPunch, { refusal, turnExcused }: SelfieVerdict) => ({
  otherChecks: refusal ?? ('passed' as const),
  marks: turnExcused ? [...(marks ?? []), 'no_head_turn' as const] : marks,
});

/** A punch that already has its result gains only what HR needs to judge it. */
async function recordVerdict(context: Context, asRead: StoredPunch, readings: Readings) {
  const { db } = context;
  const punch = await lockPunch(db, asRead.id);
  // A head turn arrived meanwhile, and the check that it started has the last word.
  if (punch.turnPhotoId !== asRead.turnPhotoId) return;
  const { id: punchId, employeeId, at } = punch;
  const { selfie, attended } = readings;
  const verdict: SelfieVerdict = selfie ? await judgePunchSelfie(db, punch, selfie, readings) : { refusal: 'no_face' };
  const { scores, turnOwed, strong } = verdict;
  const result = punch.status === 'pending_sync' ? verdictColumns(punch, verdict, attended) : undefined;
  const found = punch.otherChecks === 'waiting' ? otherCheckColumns(punch, verdict) : undefined;

  if (scores || result || found) await changePunch(db, punch, { ...scores, ...result, ...found });
  if (selfie && !selfie.problem) {
    const isOnlyLate = punch.rejectReason !== 'clock_changed' && (found ?? punch).otherChecks === 'passed';
    const rejectedAt = (result ?? punch).status === 'rejected' && !isOnlyLate ? at : null;
    await db
      .insert(selfieHashes)
      .values({ employeeId, punchId, hash: selfie.hash, rejectedAt })
      .onDuplicateKeyUpdate({ set: { rejectedAt } });
    if (strong && result && !result.inReview) await keepRecentFace(context, punch, selfie.embedding);
  }
  if (result && turnOwed !== undefined) await saveFacePolicy(db, employeeId, { turnOwed });
}

interface CheckOptions {
  /** Those that the caller has already read from the store. */
  photos?: PunchPhotos;
  /** Whether the person is still at the camera, and can be asked for a head turn. */
  attended?: boolean;
}

/** Checks a stored punch. A fault in the matcher is no mismatch: the punch goes on waiting. */
export async function checkFace(context: Context, punch: StoredPunch, options: CheckOptions = {}) {
  const { photos = {} } = options;
  const attended = !!options.attended && punch.status === 'pending_sync';
  const readings = await readPunchPhotos(context, punch, photos).catch((fault: unknown) => {
    if (!hasCode(fault, 'busy')) context.log.error('The face matcher failed', loggable(fault));
    else if (punch.status === 'pending_sync') throw fault;
  });
  if (readings) await atomically(context, (inside) => recordVerdict(inside, punch, { ...readings, attended }));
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
    const isUnchecked = or(
      eq(punches.status, 'pending_sync'),
      and(eq(punches.inReview, true), eq(punches.otherChecks, 'waiting')),
    );
    const waiting = await context.db
      .select()
      .from(punches)
      .where(and(isUnchecked, lt(punches.receivedAt, overdue)))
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
