import { and, eq, inArray, ne, notExists, or, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { devices, oneTimeCodes, sessions } from '@/server/db/schema/accounts';
import { type Employee, employees } from '@/server/db/schema/employees';
import { headTurns, selfieHashes } from '@/server/db/schema/face-checks';
import { media } from '@/server/db/schema/media';
import { messages } from '@/server/db/schema/messages';
import { punches } from '@/server/db/schema/punches';
import { requests } from '@/server/db/schema/requests';
import { eraseCopies } from './copies';
import { NO_SELFIE_OR_PLACE } from './retention';

/** Their reference photos' face data goes with them. */
async function erasePhotos(db: Db, employeeId: string) {
  const theirs = eq(requests.employeeId, employeeId);
  // HR can upload an attachment for someone else's request, so an attachment goes by its request, not its uploader.
  const attached = (await db.select({ id: requests.attachmentId }).from(requests).where(theirs)).flatMap(
    ({ id }) => id ?? [],
  );
  const onOthersRequest = db
    .select({ id: requests.id })
    .from(requests)
    .where(and(eq(requests.attachmentId, media.id), ne(requests.employeeId, employeeId)));
  await db.update(requests).set({ attachmentId: null }).where(theirs);
  await db
    .delete(media)
    .where(or(inArray(media.id, attached), and(eq(media.ownerId, employeeId), notExists(onOthersRequest))));
}

/** Leaves only what time and pay records need. The caller holds the employee's lock. */
export async function erasePersonalData(db: Db, employee: Employee) {
  const { id } = employee;
  await eraseCopies(db, employee);
  await erasePhotos(db, id);
  await db
    .update(punches)
    .set({ ...NO_SELFIE_OR_PLACE, deviceId: null, faceScore: null, liveness: null })
    .where(eq(punches.employeeId, id));
  for (const table of [selfieHashes, headTurns, sessions, devices, oneTimeCodes, messages])
    await db.delete(table).where(eq(table.employeeId, id));
  await db
    .update(employees)
    .set({ email: null, phone: null, address: null, faceEnrolled: false, version: sql`${employees.version} + 1` })
    .where(eq(employees.id, id));
}
