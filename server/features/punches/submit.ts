import { eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { brokenUniqueKey } from '@/server/db/errors';
import { isWithHr, punches } from '@/server/db/schema/punches';
import { takePlace } from '@/server/features/accounts/device-limit';
import { findEmployee } from '@/server/features/employees/lookup';
import { facePolicyOf } from '@/server/features/enrolment/policy';
import type { Actor } from '@/server/http/handler';
import { judgePunchTime } from '@/server/rules/punches/punch-time';
import { atomically, type Context } from '@/server/services/context';
import { readOwnPhoto } from '@/server/services/media-store';
import type { PunchSubmission } from '@/shared/api/punches';
import { addDays, MINUTE_MS } from '@/shared/calendar';
import { dateAt } from '@/shared/company-time';
import { conflict, invalid } from '@/shared/contract/api-error';
import { judgePlace } from '@/shared/punch-place';
import { translatable } from '@/shared/translate';
import { takeAskedTurn, turnAskedOf } from './asked-turn';
import { awaitsFaceCheck, checkFace, type PunchPhotos } from './face-check';
import { firstResultColumns } from './first-result';
import { spendTurn } from './head-turns';
import { findMarks } from './marks';
import { storePunches } from './intake';
import { placesOf } from './zones';

/** Where a client doesn't say, whoever took a punch this recently is taken to be still at the camera. */
const STILL_THERE_MS = MINUTE_MS;

async function findOwnPunch(db: Db, id: string, employeeId: string) {
  const [punch] = await db.select().from(punches).where(eq(punches.id, id));
  if (punch && punch.employeeId !== employeeId) throw invalid({ id: translatable('Give each punch a new id.') });
  return punch;
}

async function readSentPhotos(db: Db, ownerId: string, submitted: PunchSubmission): Promise<PunchPhotos> {
  async function read(field: 'selfieUrl' | 'headTurnUrl') {
    const id = submitted[field];
    return id ? readOwnPhoto(db, { id, ownerId, purpose: 'selfie' }, field) : undefined;
  }
  return { selfie: await read('selfieUrl'), headTurn: await read('headTurnUrl') };
}

/** The punch as it is stored, with every check made but the face's. */
async function checkTimeAndPlace({ db, clock }: Context, { employeeId, device }: Actor, submitted: PunchSubmission) {
  const { id, type, capturedAt, lat, lng, accuracyM } = submitted;
  const receivedAt = clock.now();
  const time = judgePunchTime(capturedAt, submitted.clock, receivedAt);
  const date = dateAt(time.at);
  const [employee, policy, places] = await Promise.all([
    findEmployee(db, employeeId),
    facePolicyOf(db, employeeId),
    placesOf(db, employeeId, { start: addDays(date, -2), end: addDays(date, 1) }),
  ]);
  const exempt = policy.check === 'exempt';
  if (!employee.faceEnrolled && !exempt)
    throw conflict('not_enrolled', translatable('You can clock in once HR has enrolled your reference photo.'));

  const place = judgePlace(submitted, places, time.at, device?.browser ?? false);
  if (!place.refusal) await takePlace({ db, clock }, { employeeId, device });
  const punch = {
    ...{ id, type, capturedAt, lat, lng, accuracyM, employeeId, receivedAt },
    at: time.at,
    source: device?.browser ? ('browser' as const) : ('phone' as const),
    deviceId: device?.deviceId ?? null,
    officeId: place.remotePlace ? null : place.nearest?.office.id,
    remotePlace: place.remotePlace,
    distanceM: place.nearest?.distanceM,
  };
  return {
    ...punch,
    ...firstResultColumns({ time: time.refusal, place: place.refusal }, await findMarks(db, punch), exempt),
    // Without consent no face is read, even if a phone that has not heard yet sends one.
    ...(!exempt && { selfieId: submitted.selfieUrl, turnPhotoId: submitted.headTurnUrl }),
  };
}

/** Gives the stored punch's photos, which it has had to read to see whose they are. */
async function storePunch(context: Context, actor: Actor, submitted: PunchSubmission) {
  const punch = await checkTimeAndPlace(context, actor, submitted);
  const photos = await readSentPhotos(context.db, actor.employeeId, submitted);
  return atomically(context, async ({ db }) => {
    const turnSide = submitted.headTurnId ? await spendTurn(db, punch.employeeId, submitted.headTurnId) : undefined;
    await storePunches(db, [{ ...punch, turnSide }]);
    return photos;
  }).catch((error: unknown) => {
    if (!brokenUniqueKey(error)) throw error;
    // One id was sent twice at once, and the punch that was stored may have other photos.
    return undefined;
  });
}

/** Stores the punch before its face is checked, so that no fault in the check can lose it. */
async function storeAndCheck(context: Context, actor: Actor, submitted: PunchSubmission) {
  const find = () => findOwnPunch(context.db, submitted.id, actor.employeeId);
  const earlier = await find();
  if (earlier) await takeAskedTurn(context, earlier, submitted);
  const photos = earlier ? undefined : await storePunch(context, actor, submitted);
  const stored = (await find())!;
  // A new punch that was refused for its place still gets its scores, for HR.
  if (!awaitsFaceCheck(stored) && (earlier || !stored.selfieId)) return stored;
  const attended = submitted.attended ?? +context.clock.now() - +stored.at < STILL_THERE_MS;
  await checkFace(context, stored, { photos, attended });
  return (await find())!;
}

export async function submitPunch(context: Context, actor: Actor, submitted: PunchSubmission) {
  const punch = await storeAndCheck(context, actor, submitted);
  return { ...punch, withHr: isWithHr(punch), turnAsked: submitted.headTurnUrl ? undefined : turnAskedOf(punch) };
}
