import { and, eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { media } from '@/server/db/schema/media';
import { referencePhotos } from '@/server/db/schema/reference-photos';
import { findEmployee } from '@/server/features/employees/lookup';
import { atomically, type Context } from '@/server/services/context';
import { MOST_REFERENCE_PHOTOS } from '@/shared/api/enrolment';
import { invalid } from '@/shared/contract/api-error';

const PROBLEMS = {
  no_face: 'No face was found in this photo. Use a clear one, taken from the front.',
  multiple_faces: 'This photo has more than one face. Use one of the employee alone.',
};

const countReferences = (db: Db, employeeId: string) =>
  db.$count(referencePhotos, eq(referencePhotos.employeeId, employeeId));

export async function refreshEnrolment(db: Db, employeeId: string) {
  await db
    .update(employees)
    .set({ faceEnrolled: (await countReferences(db, employeeId)) > 0 })
    .where(eq(employees.id, employeeId));
}

export async function enrolPhoto(context: Context, employeeId: string, photo: { id: string; jpeg: Buffer }) {
  const reading = await context.faces.read(photo.jpeg);
  if (reading.problem) throw invalid({ photoUrl: PROBLEMS[reading.problem] });
  return atomically(context, async ({ db, clock, faces }) => {
    const employee = await findEmployee(db, employeeId, { lock: true });
    if ((await countReferences(db, employeeId)) >= MOST_REFERENCE_PHOTOS) {
      throw invalid({
        photoUrl: `An employee has at most ${MOST_REFERENCE_PHOTOS} reference photos. Remove one first.`,
      });
    }
    await db.update(media).set({ ownerId: employeeId }).where(eq(media.id, photo.id));
    await db.insert(referencePhotos).values({
      employeeId,
      mediaId: photo.id,
      model: faces.model,
      embedding: Buffer.from(reading.embedding.buffer),
      consentedAt: clock.now(),
    });
    await refreshEnrolment(db, employeeId);
    return employee;
  });
}

export async function loadReferenceEmbeddings({ db, faces }: Context, employeeId: string): Promise<Float32Array[]> {
  const rows = await db
    .select({ embedding: referencePhotos.embedding })
    .from(referencePhotos)
    .where(and(eq(referencePhotos.employeeId, employeeId), eq(referencePhotos.model, faces.model)));
  return rows.map(({ embedding }) => new Float32Array(new Uint8Array(embedding).buffer));
}
