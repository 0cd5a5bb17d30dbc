import { and } from 'drizzle-orm';
import { equalsIfGiven } from '@/server/db/paging';
import { employees } from '@/server/db/schema/employees';
import { loadLaw } from '@/server/features/law/tables';
import { payDateAfter, type PeriodWithGroup, postedThroughOf } from '@/server/features/pay-groups/periods';
import { loadDueShares } from '@/server/features/service-charges/reshare';
import { cutoffOf } from '@/server/rules/pay/cutoff';
import { type Context, today } from '@/server/services/context';
import { workingAhead } from '@/server/services/turns';
import { batchesOf, idsOf } from '@/shared/collections';
import { minuteOf } from '@/shared/company-time';
import { type Batch, type BatchResult, computeBatch, type RunPurpose } from './batch';
import { loadPayItems } from './pay-facts';
import { isWithinScopeOf, loadPayees, mayBePaidIn, refuseUnknownRateKinds, withSharers } from './payees';

/** Small enough that memory stays flat at any company size. */
const PEOPLE_PER_BATCH = 250;
/** Fewer are computed before threads would have started. */
export const FEWEST_PEOPLE_FOR_THREADS = 1500;

/** Prepares to compute a run's payslips, or one person's, from the facts as they now stand. It writes nothing. */
export async function openRun<Purpose extends RunPurpose>(
  context: Context,
  period: PeriodWithGroup,
  { purpose, payAhead, only }: { purpose: Purpose; payAhead: boolean; only?: string },
) {
  const { db, clock, payThreads } = context;
  const isWanted = equalsIfGiven(employees.id, only);
  const owed = await loadPayees(db, and(mayBePaidIn(db, period), isWanted));
  const shares =
    period.kind === 'thirteenth_month'
      ? []
      : await loadDueShares(db, minuteOf(clock.now()), { isPosting: purpose === 'posting' });
  const payees = await withSharers(db, owed, shares, and(isWithinScopeOf(period), isWanted));
  await refuseUnknownRateKinds(db, payees);
  const surroundings = await Promise.all([postedThroughOf(db, period.group), loadLaw(db), payDateAfter(db, period)]);
  const cutoff = { ...cutoffOf(period, ...surroundings), aheadFrom: payAhead ? today(context) : undefined };
  const threads = payees.length >= FEWEST_PEOPLE_FOR_THREADS ? payThreads : undefined;
  const compute = (batch: Batch) =>
    (threads?.pool.run(batch) ?? computeBatch(context, batch)) as Promise<BatchResult<Purpose>>;

  async function* computations() {
    let done = 0;
    for (const people of batchesOf(payees, PEOPLE_PER_BATCH)) {
      // Locks are taken while the caller isn't writing. A write queued behind a deadlock would miss its transaction.
      const items = await loadPayItems(db, idsOf(people), purpose === 'posting');
      const progress = { done: (done += people.length), total: payees.length };
      yield async () => ({
        ...(await compute({ purpose, people, items, cutoff, now: minuteOf(clock.now()) })),
        progress,
      });
    }
  }

  return { cutoff, payees, batches: workingAhead(computations(), threads?.tasksAtOnce) };
}
