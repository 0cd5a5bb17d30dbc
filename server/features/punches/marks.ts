import { and, between, eq, gt, gte, inArray, lte, ne } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { devices } from '@/server/db/schema/accounts';
import { punches, type StoredPunch } from '@/server/db/schema/punches';
import { CLOCK_TOLERANCE_MS } from '@/server/rules/punches/punch-time';
import { isImpossibleTravel } from '@/server/rules/punches/travel';
import type { ReviewMark } from '@/shared/api/punch-review';
import { DAY_MS } from '@/shared/calendar';
import { codesOf, idsOf } from '@/shared/collections';
import { type Fix, WORST_ACCURACY_M } from '@/shared/geofence';

const SHARED_WITHIN_MS = 30 * DAY_MS;

type NewPunch = Fix & Pick<StoredPunch, 'employeeId' | 'deviceId' | 'at' | 'receivedAt'>;

/** Rejected punches count too: one from home a minute earlier says as much as an accepted one. */
async function travelledTooFast(db: Db, punch: NewPunch) {
  if (punch.accuracyM > WORST_ACCURACY_M) return false;
  const others = await db
    .select({ at: punches.at, lat: punches.lat, lng: punches.lng })
    .from(punches)
    .where(
      and(
        eq(punches.employeeId, punch.employeeId),
        between(punches.at, new Date(+punch.at - DAY_MS), new Date(+punch.at + DAY_MS)),
        ne(punches.status, 'voided'),
        gt(punches.accuracyM, 0),
        lte(punches.accuracyM, WORST_ACCURACY_M),
      ),
    );
  return others.some(({ at, lat, lng }) => lat !== null && lng !== null && isImpossibleTravel({ at, lat, lng }, punch));
}

async function sharesDevice(db: Db, { employeeId, deviceId, at }: NewPunch) {
  if (deviceId === null) return false;
  const others = await db
    .select({ id: devices.employeeId })
    .from(devices)
    .where(and(eq(devices.deviceId, deviceId), ne(devices.employeeId, employeeId)));
  if (!others.length) return false;
  const theirs = and(
    inArray(punches.employeeId, idsOf(others)),
    gte(punches.at, new Date(+at - SHARED_WITHIN_MS)),
    eq(punches.deviceId, deviceId),
  );
  return (await db.$count(punches, theirs)) > 0;
}

/** What is odd about a punch, though no reason to refuse it. */
export async function findMarks(db: Db, punch: NewPunch): Promise<ReviewMark[]> {
  const [impossible_travel, shared_device] = await Promise.all([travelledTooFast(db, punch), sharesDevice(db, punch)]);
  const found = { impossible_travel, shared_device, sent_late: +punch.receivedAt - +punch.at > CLOCK_TOLERANCE_MS };
  return codesOf(found).filter((mark) => found[mark]);
}
