import { eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { payslips } from '@/server/db/schema/payslips';
import { findPeriod } from '@/server/features/pay-groups/periods';
import { atomically } from '@/server/services/context';
import { defineJob } from '@/server/services/jobs/queue';
import { conflict } from '@/shared/contract/api-error';
import { computePeriod } from './compute';
import { storePayslips, toStored } from './store';

export async function findUnpostedPeriod(db: Db, id: string, options?: { lock: boolean }) {
  const period = await findPeriod(db, id, options);
  if (period.status === 'posted') throw conflict('already_posted', 'This period is already posted, and can’t change.');
  return period;
}

export const computeDraftJob = defineJob({
  kind: 'compute-draft',
  run: (outer, periodId: string, report) =>
    atomically(outer, async (context) => {
      const { db, clock } = context;
      const period = await findUnpostedPeriod(db, periodId, { lock: true });
      await db.delete(payslips).where(eq(payslips.payPeriodId, periodId));
      for await (const { batch, progress } of computePeriod(context, period)) {
        await storePayslips(
          db,
          batch.map((computed) => toStored(period, computed)),
        );
        await report(progress);
      }
      await db
        .update(payPeriods)
        .set({ status: 'computed', computedAt: clock.now() })
        .where(eq(payPeriods.id, periodId));
    }),
});
