import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { devices } from '@/server/db/schema/accounts';
import { employeeName, employees } from '@/server/db/schema/employees';
import { media } from '@/server/db/schema/media';
import { offices } from '@/server/db/schema/offices';
import { punches } from '@/server/db/schema/punches';
import { listReferences } from '@/server/features/enrolment/references';
import { asNowRead } from '@/server/features/time-records/directions';
import { notFound } from '@/shared/contract/api-error';

export async function readPunchDetail(db: Db, id: string) {
  const [found] = await db
    .select({ punch: punches, office: offices, employeeName })
    .from(punches)
    .innerJoin(employees, eq(employees.id, punches.employeeId))
    .leftJoin(offices, eq(offices.id, punches.officeId))
    .where(eq(punches.id, id));
  if (!found) throw notFound('punch');
  const { punch: stored, ...named } = found;
  const punch = (await asNowRead(db, [stored]))[0]!;
  const { employeeId, lat, lng, accuracyM, selfieId, turnPhotoId } = punch;
  const [references, photos, users] = await Promise.all([
    listReferences(db, [employeeId]),
    db
      .select({ id: media.id })
      .from(media)
      .where(and(eq(media.ownerId, employeeId), inArray(media.id, [selfieId ?? '', turnPhotoId ?? '']))),
    punch.deviceId === null
      ? []
      : db
          .select({ id: employees.id, name: employeeName, model: devices.model })
          .from(devices)
          .innerJoin(employees, eq(employees.id, devices.employeeId))
          .where(eq(devices.deviceId, punch.deviceId)),
  ]);
  const ifKept = (photoId: string | null) => photos.find((photo) => photo.id === photoId)?.id ?? null;
  return {
    ...punch,
    ...named,
    marks: punch.marks ?? [],
    selfieUrl: ifKept(selfieId),
    headTurnUrl: ifKept(turnPhotoId),
    referenceUrls: references.map(({ photoUrl }) => photoUrl),
    fix: lat === null || lng === null || accuracyM === null ? null : { lat, lng, accuracyM },
    deviceModel: users.find((user) => user.id === employeeId)?.model ?? null,
    deviceSharedWith: users.filter((user) => user.id !== employeeId).map(({ name }) => name),
  };
}
