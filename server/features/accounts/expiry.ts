import { and, eq, isNull, lt, lte, notExists } from 'drizzle-orm';
import { oneTimeCodes, sessions, signInAssists } from '@/server/db/schema/accounts';
import { rateCounts } from '@/server/db/schema/operations';
import { reviewerCodes } from '@/server/db/schema/store-review';
import { forgetExpiredKeys } from '@/server/http/idempotency';
import { defineJob } from '@/server/services/jobs/queue';
import { TRIES_REMEMBERED_MS } from './codes';

export const forgetExpiredAccess = defineJob({
  kind: 'forget-expired-access',
  everySeconds: 3600,
  async run({ db, clock }) {
    await db.delete(sessions).where(lt(sessions.expiresAt, clock.now()));
    await db.delete(reviewerCodes).where(lte(reviewerCodes.expiresAt, clock.now()));
    await db.delete(rateCounts).where(lt(rateCounts.expiresAt, clock.now()));
    await forgetExpiredKeys({ db, clock });
    const expired = lt(oneTimeCodes.expiresAt, clock.now());
    await db.delete(oneTimeCodes).where(and(expired, eq(oneTimeCodes.wrongTries, 0)));
    await db.delete(oneTimeCodes).where(lt(oneTimeCodes.expiresAt, new Date(+clock.now() - TRIES_REMEMBERED_MS)));
    await db.update(oneTimeCodes).set({ newEmail: null }).where(expired);
    const isUnused = [sessions, oneTimeCodes].map((table) =>
      notExists(db.select({ id: table.assistId }).from(table).where(eq(table.assistId, signInAssists.id))),
    );
    await db.delete(signInAssists).where(and(isNull(signInAssists.email), ...isUnused));
  },
});
