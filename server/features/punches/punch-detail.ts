import { and, eq, inArray } from 'drizzle-orm';
import { devices } from '@/server/db/schema/accounts';
import { employeeName, employees } from '@/server/db/schema/employees';
import { kiosks } from '@/server/db/schema/kiosks';
import { media } from '@/server/db/schema/media';
import { offices } from '@/server/db/schema/offices';
import { punches, type StoredPunch } from '@/server/db/schema/punches';
import { homeZones } from '@/server/db/schema/remote-work';
import { byEmployee } from '@/server/features/employees/terms';
import { listReferences } from '@/server/features/enrolment/references';
import { officesOf } from '@/server/features/offices/lookup';
import { reachesOffice } from '@/server/features/offices/reach';
import { asNowRead } from '@/server/features/time-records/directions';
import type { Context } from '@/server/services/context';
import { inReach, reachedAmong } from '@/server/services/reach';
import { idsOf } from '@/shared/collections';
import { notFound } from '@/shared/contract/api-error';
import { checkZone, type Fix } from '@/shared/geofence';
import { HOME_ZONE_NAME } from '@/shared/remote-work';

const NO_EVIDENCE = {
  evidenceWithheld: true,
  distanceM: null,
  selfieUrl: null,
  headTurnUrl: null,
  turnSide: null,
  referenceUrls: [],
  faceScore: null,
  liveness: null,
  fix: null,
  office: null,
  madeElsewhere: false,
  deviceModel: null,
  deviceSharedWith: [],
};

/** A punch's distance tells where its person was, so it is only for those who may see their places. */
export async function withPlacesInReach<Punch extends StoredPunch>(context: Context, listed: Punch[]) {
  const people = [...byEmployee(listed).keys()];
  const seesPlacesOf = await reachedAmong(context, people, 'selfies');
  return listed.map((punch): Punch => (seesPlacesOf(punch.employeeId) ? punch : { ...punch, distanceM: null }));
}

/** Measured from the home zone as it now stands, or from the nearest of their offices. */
async function readRemotePlace(context: Context, { employeeId, remotePlace }: StoredPunch, fix: Fix) {
  const { db } = context;
  const homes = await db.select().from(homeZones).where(eq(homeZones.employeeId, employeeId));
  const zones =
    remotePlace === 'home'
      ? homes.map((home) => ({ ...home, name: HOME_ZONE_NAME, allowsBrowser: true }))
      : (await officesOf(db, employeeId)).filter(({ id }) => reachesOffice(context, id, 'selfies'));
  const { nearest } = checkZone<(typeof zones)[number]>(fix, zones, false);
  return { fix, office: nearest?.office ?? null, distanceM: nearest?.distanceM ?? null, madeElsewhere: false };
}

async function readPlace(context: Context, punch: StoredPunch) {
  const { officeId, lat, lng, accuracyM } = punch;
  if (officeId && !reachesOffice(context, officeId, 'selfies')) return { fix: null, office: null, madeElsewhere: true };
  const [office = null] = officeId ? await context.db.select().from(offices).where(eq(offices.id, officeId)) : [];
  const fix = lat === null || lng === null || accuracyM === null ? null : { lat, lng, accuracyM };
  return fix && punch.remotePlace ? readRemotePlace(context, punch, fix) : { fix, office, madeElsewhere: false };
}

/** The photos, the place and the device. */
async function readEvidence(context: Context, punch: StoredPunch) {
  const { db } = context;
  const { employeeId, selfieId, turnPhotoId } = punch;
  const [place, references, photos, users] = await Promise.all([
    readPlace(context, punch),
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
  const others = users.filter((user) => user.id !== employeeId);
  const isInReach = await reachedAmong(context, idsOf(others), 'selfies');
  return {
    ...place,
    evidenceWithheld: false,
    selfieUrl: ifKept(selfieId),
    headTurnUrl: ifKept(turnPhotoId),
    referenceUrls: references.map(({ photoUrl }) => photoUrl),
    deviceModel: users.find((user) => user.id === employeeId)?.model ?? null,
    deviceSharedWith: others.map(({ id, name }) => (isInReach(id) ? name : 'Another employee')),
  };
}

export async function readPunchDetail(context: Context, id: string) {
  const { db } = context;
  const [found] = await db
    .select({ stored: punches, employeeName, kioskName: kiosks.name })
    .from(punches)
    .innerJoin(employees, eq(employees.id, punches.employeeId))
    .leftJoin(kiosks, eq(kiosks.id, punches.kioskId))
    .where(and(eq(punches.id, id), inReach(context)));
  if (!found) throw notFound('punch');
  const punch = (await asNowRead(db, [found.stored]))[0]!;
  const seesSelfiesOf = await reachedAmong(context, [punch.employeeId], 'selfies');
  return {
    ...punch,
    employeeName: found.employeeName,
    kioskName: punch.officeId && reachesOffice(context, punch.officeId) ? found.kioskName : null,
    marks: punch.marks ?? [],
    ...(seesSelfiesOf(punch.employeeId) ? await readEvidence(context, punch) : NO_EVIDENCE),
  };
}
