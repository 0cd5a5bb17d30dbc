import { eq, inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { media } from '@/server/db/schema/media';
import { referencePhotos } from '@/server/db/schema/reference-photos';
import { about, findEmployee } from '@/server/features/employees/lookup';
import type { Context } from '@/server/services/context';
import { notePayAdded } from '@/server/services/pay-changes/record';
import { askFirst } from '@/server/services/trial';
import { MOST_REFERENCE_PHOTOS } from '@/shared/api/enrolment';
import { invalid } from '@/shared/contract/api-error';
import { type CheckedPhoto, isOddOneOut, isUnlike } from './photo-checks';
import { forgetRecentFaces } from './templates';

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

interface Enrolment {
  replaceOldest?: boolean;
  /** The offer that HR approved, if the employee took the photos. */
  offer?: { id: string; consentedAt: Date };
}

export async function enrolPhotos(
  { db, clock, faces }: Context,
  employeeId: string,
  photos: CheckedPhoto[],
  { replaceOldest, offer }: Enrolment,
) {
  const employee = await findEmployee(db, employeeId, { lock: true });
  const enrolled = await db
    .select()
    .from(referencePhotos)
    .where(eq(referencePhotos.employeeId, employeeId))
    .orderBy(referencePhotos.id);
  const replaced = enrolled.slice(0, Math.max(0, enrolled.length + photos.length - MOST_REFERENCE_PHOTOS));
  if (replaced.length && !replaceOldest)
    throw invalid({ photoUrl: `An employee has at most ${MOST_REFERENCE_PHOTOS} reference photos. Remove one first.` });
  const known = enrolled.map(({ embedding }) => embedding);
  if (photos.some((photo) => isOddOneOut(photo, photos)) || photos.every(({ face }) => isUnlike(face, known)))
    askFirst(db, ['another_face', about(employee).subject]);

  for (const { mediaId } of replaced) await db.delete(media).where(eq(media.id, mediaId));
  for (const [index, { mediaId, face }] of photos.entries()) {
    await db.update(media).set({ ownerId: employeeId }).where(eq(media.id, mediaId));
    await db.insert(referencePhotos).values({
      // An approved offer's first photo keeps its id, which tells a late decision what became of it.
      id: index === 0 ? offer?.id : undefined,
      employeeId,
      mediaId,
      model: faces.model,
      revision: faces.revision,
      hash: face.hash,
      embedding: face.embedding,
      consentedAt: offer?.consentedAt ?? clock.now(),
    });
  }
  await refreshEnrolment(db, employeeId);
  notePayAdded(db, 'reference_photos', [{ employeeId, count: photos.length }]);
  return employee;
}
