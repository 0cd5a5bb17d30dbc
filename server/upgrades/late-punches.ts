import { and, eq, gt, isNull } from 'drizzle-orm';
import { BATCH_ROWS } from '@/server/db/bulk';
import { facePolicies } from '@/server/db/schema/face-checks';
import { offices } from '@/server/db/schema/offices';
import { punches, wasSentToHr } from '@/server/db/schema/punches';
import type { UpgradeStep } from '@/server/db/upgrade-steps';
import { otherChecksSoFar } from '@/server/features/punches/first-result';
import { changePunch } from '@/server/features/punches/intake';
import { loadLockedDaysOfMany } from '@/server/features/time-records/locked-days';
import type { Clock } from '@/server/services/clock';
import { addDays } from '@/shared/calendar';
import { dateAt, instantAt } from '@/shared/company-time';
import { checkPlace } from '@/shared/punch-place';

/** A company that runs its payroll elsewhere posts no day, and has long since paid for older ones. */
const LOOKS_BACK_DAYS = 62;

/**
 * Until 1.1.0, a punch that arrived too late was in no queue. Those of days that aren't posted now go to HR, unless HR
 * has already declined them. Their faces are checked afterwards, by the job that checks any waiting punch.
 */
export const sendLatePunchesToHr = (clock: Clock): UpgradeStep => ({
  name: 'send-late-punches-to-hr',
  async runBatch(db, lastId) {
    const today = dateAt(clock.now());
    const range = { start: addDays(today, -LOOKS_BACK_DAYS), end: today };
    const late = await db
      .select({ punch: punches, office: offices, faceCheck: facePolicies.check })
      .from(punches)
      .leftJoin(offices, eq(offices.id, punches.officeId))
      .leftJoin(facePolicies, eq(facePolicies.employeeId, punches.employeeId))
      .where(
        and(
          eq(punches.rejectReason, 'too_old'),
          gt(punches.at, instantAt(range.start)),
          eq(punches.status, 'rejected'),
          isNull(punches.otherChecks),
          gt(punches.id, lastId),
        ),
      )
      .orderBy(punches.id)
      .limit(BATCH_ROWS);
    const people = late.map(({ punch }) => punch.employeeId);
    const lockedDaysOf = await loadLockedDaysOfMany(db, people, range);
    for (const { punch, office, faceCheck } of late) {
      const wasDeclined = wasSentToHr(punch) && !punch.inReview;
      if (wasDeclined || lockedDaysOf(punch.employeeId).has(dateAt(punch.at))) continue;
      const fix = { lat: punch.lat!, lng: punch.lng!, accuracyM: punch.accuracyM! };
      const place = checkPlace(fix, office ? [office] : [], punch.source === 'browser').refusal;
      const otherChecks = otherChecksSoFar({ time: 'too_old', place }, faceCheck === 'exempt');
      await changePunch(db, punch, { inReview: true, otherChecks });
    }
    return late.at(-1)?.punch.id ?? null;
  },
});
