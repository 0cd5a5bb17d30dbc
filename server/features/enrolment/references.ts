import { eq, inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { media } from '@/server/db/schema/media';
import { referencePhotos } from '@/server/db/schema/reference-photos';
import { findEmployee } from '@/server/features/employees/lookup';
import type { Face } from '@/server/rules/punches/face';
import { referenceFlawOf } from '@/server/rules/punches/photo-quality';
import { atomically, type Context } from '@/server/services/context';
import { readUpright } from '@/server/services/faces/upright';
import { MOST_REFERENCE_PHOTOS } from '@/shared/api/enrolment';
import { invalid } from '@/shared/contract/api-error';
import { forgetRecentFaces } from './templates';

const PROBLEMS = {
  no_face: 'No face was found in this photo. Use a clear one, taken from the front.',
  multiple_faces: 'This photo has more than one face. Use one with nobody else in it.',
  too_dark: 'This photo is too dark. Use one with light on the face.',
  too_far: 'The face is too small in this photo. Use one taken from closer.',
  blurred: 'This photo is blurred. Use a sharper one.',
  turned_away: 'The head is turned in this photo. Use one that looks straight at the camera.',
  masked: 'The nose and mouth seem to be covered in this photo. Use one with no mask.',
};

const countReferences = (db: Db, employeeId: string) =>
  db.$count(referencePhotos, eq(referencePhotos.employeeId, employeeId));

/** After any change to someone's reference photos. Their recent faces were vouched for by the old ones, so they go. */
export async function refreshEnrolment(db: Db, employeeId: string) {
  await forgetRecentFaces(db, employeeId);
  await db
    .update(employees)
    .set({ faceEnrolled: (await countReferences(db, employeeId)) > 0 })
    .where(eq(employees.id, employeeId));
}

export const referenceColumns = {
  id: referencePhotos.id,
  employeeId: referencePhotos.employeeId,
  photoUrl: referencePhotos.mediaId,
  consentedAt: referencePhotos.consentedAt,
};

export const listReferences = (db: Db, employeeIds: string[]) =>
  db
    .select(referenceColumns)
    .from(referencePhotos)
    .where(inArray(referencePhotos.employeeId, employeeIds))
    .orderBy(referencePhotos.id);

/** Refuses a photo that selfies would match badly, and says why. */
export async function readReference({ faces }: Context, jpeg: Buffer) {
  const reading = await readUpright(faces, jpeg, { seekMask: true });
  const flaw = referenceFlawOf(reading);
  if (flaw) throw invalid({ photoUrl: PROBLEMS[flaw] });
  return reading as Face;
}

export async function enrolPhoto(
  context: Context,
  employeeId: string,
  photo: { id: string; jpeg: Buffer; consentedAt?: Date; offerId?: string },
) {
  const reading = await readReference(context, photo.jpeg);
  return atomically(context, async ({ db, clock, faces }) => {
    const employee = await findEmployee(db, employeeId, { lock: true });
    if ((await countReferences(db, employeeId)) >= MOST_REFERENCE_PHOTOS) {
      throw invalid({
        photoUrl: `An employee has at most ${MOST_REFERENCE_PHOTOS} reference photos. Remove one first.`,
      });
    }
    await db.update(media).set({ ownerId: employeeId }).where(eq(media.id, photo.id));
    await db.insert(referencePhotos).values({
      // An approved photo keeps its id, which tells a late decision what became of it.
      id: photo.offerId,
      employeeId,
      mediaId: photo.id,
      model: faces.model,
      revision: faces.revision,
      hash: reading.hash,
      embedding: reading.embedding,
      consentedAt: photo.consentedAt ?? clock.now(),
    });
    await refreshEnrolment(db, employeeId);
    return employee;
  });
}
