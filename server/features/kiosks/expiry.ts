import { and, eq, isNotNull, lt, or } from 'drizzle-orm';
import { idBatches } from '@/server/db/id-batches';
import { kioskPhotos, unmatchedKioskPunches as unmatched } from '@/server/db/schema/kiosks';
import { readCompany } from '@/server/features/company/settings';
import { defineJob } from '@/server/services/jobs/queue';
import { DAY_MS, MINUTE_MS } from '@/shared/calendar';
import { NO_EVIDENCE } from './unmatched';

/** A punch keeps its own copy of its photos, and a kiosk uploads again one that has gone. */
const UPLOAD_LASTS_MIN = 10;

export const expireKioskData = defineJob({
  kind: 'expire-kiosk-data',
  everySeconds: UPLOAD_LASTS_MIN * 60,
  async run({ db, clock }) {
    const ago = (ms: number) => new Date(+clock.now() - ms);
    for (const batch of await idBatches(db, kioskPhotos, lt(kioskPhotos.storedAt, ago(UPLOAD_LASTS_MIN * MINUTE_MS))))
      await db.delete(kioskPhotos).where(batch);

    const expired = lt(unmatched.receivedAt, ago((await readCompany(db)).selfieRetentionDays * DAY_MS));
    await db.delete(unmatched).where(and(expired, eq(unmatched.decided, true)));
    await db
      .update(unmatched)
      .set(NO_EVIDENCE)
      .where(and(expired, or(isNotNull(unmatched.selfie), isNotNull(unmatched.lat))));
  },
});
