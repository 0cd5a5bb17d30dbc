import { eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { brokenUniqueKey } from '@/server/db/errors';
import { punches } from '@/server/db/schema/punches';
import { findEmployee } from '@/server/features/employees/lookup';
import type { Actor } from '@/server/http/handler';
import { judgePunchTime } from '@/server/rules/punches/punch-time';
import type { Context } from '@/server/services/context';
import { readOwnPhoto } from '@/server/services/media-store';
import type { PunchSubmission } from '@/shared/api/punches';
import { conflict, invalid } from '@/shared/contract/api-error';
import { checkZone } from '@/shared/geofence';
import { checkFace } from './face-check';
import { officesOf } from './time-clock';

async function findOwnPunch(db: Db, id: string, employeeId: string) {
  const [punch] = await db.select().from(punches).where(eq(punches.id, id));
  if (punch && punch.employeeId !== employeeId) throw invalid({ id: 'Give each punch a new id.' });
  return punch;
}

async function storePunch({ db, clock }: Context, { employeeId, device }: Actor, submitted: PunchSubmission) {
  const { selfieUrl: selfieId, clock: deviceClock, ...reported } = submitted;
  const receivedAt = clock.now();
  const [employee, offices] = await Promise.all([findEmployee(db, employeeId), officesOf(db, employeeId)]);
  if (!employee.faceEnrolled)
    throw conflict('not_enrolled', 'You can clock in once HR has enrolled your reference photo.');
  await readOwnPhoto(db, { id: selfieId ?? '', ownerId: employeeId, purpose: 'selfie' }, 'selfieUrl');

  const time = judgePunchTime(reported.capturedAt, deviceClock, receivedAt);
  const zone = checkZone(reported, offices, device?.browser ?? false);
  const rejectReason = time.refusal ?? zone.refusal;
  await db
    .insert(punches)
    .values({
      ...reported,
      employeeId,
      selfieId,
      receivedAt,
      rejectReason,
      at: time.at,
      status: rejectReason ? 'rejected' : 'pending_sync',
      source: device?.browser ? 'browser' : 'phone',
      deviceId: device?.deviceId,
      officeId: zone.nearest?.office.id,
      distanceM: zone.nearest?.distanceM,
    })
    .catch((error: unknown) => {
      // The same punch, sent twice at once.
      if (!brokenUniqueKey(error)) throw error;
    });
}

/** Stores the punch before its face is checked, so that no fault in the check can lose it. */
export async function submitPunch(context: Context, actor: Actor, submitted: PunchSubmission) {
  const find = () => findOwnPunch(context.db, submitted.id, actor.employeeId);
  const stored = (await find()) ?? (await storePunch(context, actor, submitted).then(find))!;
  if (stored.status !== 'pending_sync') return stored;
  await checkFace(context, stored);
  return (await find())!;
}
