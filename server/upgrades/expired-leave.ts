import { and, eq, gt } from 'drizzle-orm';
import { BATCH_ROWS } from '@/server/db/bulk';
import { employees } from '@/server/db/schema/employees';
import { leaveTypes } from '@/server/db/schema/leave';
import type { UpgradeStep } from '@/server/db/upgrade-steps';
import { listExpiredLeave } from '@/server/features/leave/expired';
import type { Clock } from '@/server/services/clock';
import { idsOf } from '@/shared/collections';
import { dateAt } from '@/shared/company-time';

/** Until 1.1.0, convertible leave above the carry-over expired. HR may have paid it by hand, so those days wait for its word. */
export const listLeaveThatExpired = (clock: Clock): UpgradeStep => ({
  name: 'list-expired-leave',
  async runBatch(db, bookmark) {
    const today = dateAt(clock.now());
    const isConverted = and(eq(leaveTypes.convertible, true), eq(leaveTypes.archived, false));
    if (!bookmark) await db.update(leaveTypes).set({ dueInCashAfter: today }).where(isConverted);
    const { id } = employees;
    const ids = idsOf(await db.select({ id }).from(employees).where(gt(id, bookmark)).orderBy(id).limit(BATCH_ROWS));
    await listExpiredLeave(db, ids, today);
    return ids.at(-1) ?? null;
  },
});
