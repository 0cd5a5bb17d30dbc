import { and, eq, inArray, isNotNull, lt, notInArray, or, type SQL } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import type { Db } from '@/server/db/connection';
import { idBatches } from '@/server/db/id-batches';
import { employees } from '@/server/db/schema/employees';
import { lastDayEmployed } from '@/server/db/schema/employments';
import { media } from '@/server/db/schema/media';
import { punches } from '@/server/db/schema/punches';
import { offeredPhotos, referencePhotos } from '@/server/db/schema/reference-photos';
import { homeZones, lastsUntil, offeredHomes, remoteArrangements } from '@/server/db/schema/remote-work';
import { requests } from '@/server/db/schema/requests';
import { readCompany } from '@/server/features/company/settings';
import { DAY_SECONDS, defineJob } from '@/server/services/jobs/queue';
import { MEDIA_PURPOSES, type MediaPurpose } from '@/shared/api/media';
import { DAY_MS } from '@/shared/calendar';
import { dateAt } from '@/shared/company-time';

/** Longer than the day for which a queued punch may wait with its selfie already sent. */
const UNUSED_UPLOAD_DAYS = 2;
const PHOTOS_PER_DELETE = 100;

export const NO_SELFIE_OR_PLACE = {
  selfieId: null,
  turnPhotoId: null,
  lat: null,
  lng: null,
  accuracyM: null,
  distanceM: null,
};

/** An upload that none of these points at is deleted. */
const PHOTO_USES: Record<MediaPurpose, MySqlColumn[]> = {
  selfie: [punches.selfieId, punches.turnPhotoId],
  reference: [referencePhotos.mediaId, offeredPhotos.mediaId, offeredPhotos.secondMediaId, offeredPhotos.thirdMediaId],
  attachment: [requests.attachmentId],
};

async function deletePhotos(db: Db, where: SQL | undefined) {
  for (const batch of await idBatches(db, media, where, PHOTOS_PER_DELETE)) await db.delete(media).where(batch);
}

/** A home is kept for as long after its last possible punch as that punch's own place would be. */
async function forgetUnusedHomes(db: Db, expiry: Date) {
  const workAtHome = db
    .select({ id: remoteArrangements.employeeId })
    .from(remoteArrangements)
    .where(and(eq(remoteArrangements.place, 'home'), lastsUntil(dateAt(expiry))));
  const longGone = db
    .select({ id: employees.id })
    .from(employees)
    .where(lt(lastDayEmployed, dateAt(expiry)));
  const isUnused = (person: MySqlColumn) => or(notInArray(person, workAtHome), inArray(person, longGone));
  await db.delete(homeZones).where(and(lt(homeZones.setAt, expiry), isUnused(homeZones.employeeId)));
  await db.delete(offeredHomes).where(and(lt(offeredHomes.sentAt, expiry), isUnused(offeredHomes.employeeId)));
}

export const expirePersonalData = defineJob({
  kind: 'expire-personal-data',
  everySeconds: DAY_SECONDS,
  async run({ db, clock }) {
    const daysAgo = (days: number) => new Date(+clock.now() - days * DAY_MS);
    const expiry = daysAgo((await readCompany(db)).selfieRetentionDays);
    const expired = and(lt(punches.receivedAt, expiry), or(isNotNull(punches.lat), isNotNull(punches.selfieId)));
    for (const batch of await idBatches(db, punches, expired))
      await db.update(punches).set(NO_SELFIE_OR_PLACE).where(batch);
    await deletePhotos(db, and(eq(media.purpose, 'selfie'), lt(media.storedAt, expiry)));
    await forgetUnusedHomes(db, expiry);

    for (const purpose of MEDIA_PURPOSES) {
      const unused = PHOTO_USES[purpose].map((use) =>
        notInArray(media.id, db.select({ use }).from(use.table).where(isNotNull(use))),
      );
      await deletePhotos(
        db,
        and(eq(media.purpose, purpose), lt(media.storedAt, daysAgo(UNUSED_UPLOAD_DAYS)), ...unused),
      );
    }
  },
});
