import { and, eq, isNotNull, lt, notInArray, or, type SQL } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import type { Db } from '@/server/db/connection';
import { idBatches } from '@/server/db/id-batches';
import { media } from '@/server/db/schema/media';
import { punches } from '@/server/db/schema/punches';
import { offeredPhotos, referencePhotos } from '@/server/db/schema/reference-photos';
import { requests } from '@/server/db/schema/requests';
import { readCompany } from '@/server/features/company/settings';
import { DAY_SECONDS, defineJob } from '@/server/services/jobs/queue';
import { MEDIA_PURPOSES, type MediaPurpose } from '@/shared/api/media';
import { DAY_MS } from '@/shared/calendar';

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
