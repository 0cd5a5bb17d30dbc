import { and, desc, eq, gte, inArray, lte, max, ne, sql } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { matching } from '@/server/db/paging';
import { offices } from '@/server/db/schema/offices';
import { type ServiceCharge, serviceCharges, serviceChargeShares } from '@/server/db/schema/service-charges';
import { loadOfficeNames } from '@/server/features/offices/lookup';
import { recordHandlers } from '@/server/http/record-handlers';
import { paidOf, type Pool, type Share, sharesOf } from '@/server/rules/pay/service-charge';
import { type Context, today } from '@/server/services/context';
import { markPayChanged } from '@/server/services/fact-changes';
import { notePayChanges } from '@/server/services/pay-changes/record';
import { reachOf } from '@/server/services/reach';
import { askFirst } from '@/server/services/trial';
import { MOST_DAYS_APART, serviceChargeApi, type SharingState } from '@/shared/api/service-charges';
import { daysBetween } from '@/shared/calendar';
import { groupBy, idsOf } from '@/shared/collections';
import { minuteOf } from '@/shared/company-time';
import { conflict, invalid } from '@/shared/contract/api-error';
import { formatRange } from '@/shared/format';
import { type Centavos, sumOf } from '@/shared/money';
import { measureWork } from './measure';
import { reachesAll, refuseSharersOutOfReach } from './reach';
import { loadShares, storeShares } from './stored-shares';

const findShares = async (db: Db, pool: Pool) => (await loadShares(db, [pool]))(pool);
const isPaid = async (db: Db, pool: Pool) => (await findShares(db, pool)).some(paidOf);

async function askAbout(db: Db, pool: Pool, shares: Share[]) {
  const days = daysBetween(pool.start, pool.end) + 1;
  if (days > MOST_DAYS_APART) askFirst(db, ['pool_too_long', days, MOST_DAYS_APART]);
  if (!shares.some(({ worked }) => worked)) askFirst(db, ['pool_unshared']);
  const { id, officeId, start, end, archived } = serviceCharges;
  const overlapping = await db
    .select({ start, end })
    .from(serviceCharges)
    .where(
      and(
        eq(officeId, pool.officeId),
        lte(start, pool.end),
        gte(end, pool.start),
        ne(id, pool.id),
        eq(archived, false),
      ),
    );
  for (const other of overlapping) askFirst(db, ['pool_overlaps', other.start, other.end]);
}

/** Measures everyone afresh, stores their shares, and puts each one that moved in the next run's review. */
async function share(context: Context, before: Pool | undefined, pool: Pool) {
  const { db, clock } = context;
  const stored = await findShares(db, pool);
  const work = (await measureWork(db, [pool], minuteOf(clock.now()))).filter(({ worked }) => worked);
  const shares = sharesOf(pool, work, stored);
  refuseSharersOutOfReach(reachOf(context), [...stored, ...shares]);
  await storeShares(db, [{ pool, shares }]);

  const quoted = (of: Pool | undefined, all: Share[]) =>
    new Map(
      all.flatMap((each) => (of && each.amount ? [[each.employmentId, { ...of, ...each, pool: of.amount }]] : [])),
    );
  const [old, now] = [quoted(before, stored), quoted(pool, shares)];
  const moved = [...new Set([...old.keys(), ...now.keys()])]
    .map((employmentId) => ({ before: old.get(employmentId), after: now.get(employmentId) }))
    .filter((change) => change.before?.amount !== change.after?.amount);
  notePayChanges(db, 'service_charge', moved);
  await markPayChanged(
    db,
    moved.map((change) => (change.after ?? change.before)!.employeeId),
    pool.end,
  );
  const corrected = moved.filter((change) => change.before && paidOf(change.before));
  if (corrected.length) askFirst(db, ['posted_pay', corrected.length]);
  if (!pool.archived) await askAbout(db, pool, shares);
}

function stateOf(groups: { payGroupId: string | null; people: number; mostUnpaid: Centavos | null }[]): SharingState {
  if (!groups.some(({ people }) => people)) return 'unshared';
  if (groups.some(({ payGroupId, mostUnpaid }) => payGroupId && mostUnpaid! > 0)) return 'waiting';
  return groups.some(({ mostUnpaid }) => mostUnpaid! > 0) ? 'off_payroll' : 'paid';
}

async function present(context: Context, pools: ServiceCharge[]) {
  const { db } = context;
  const { poolId, payGroupId, worked, unpaid } = serviceChargeShares;
  const [names, sums] = await Promise.all([
    loadOfficeNames(db),
    db
      .select({ poolId, payGroupId, people: sql`sum(${worked} > 0)`.mapWith(Number), mostUnpaid: max(unpaid) })
      .from(serviceChargeShares)
      .where(isAmong(poolId, idsOf(pools)))
      .groupBy(poolId, payGroupId),
  ]);
  const byPool = groupBy(sums, (sum) => sum.poolId);
  const reach = reachOf(context, 'pay');
  return pools.map((pool) => {
    const groups = byPool.get(pool.id) ?? [];
    return {
      ...pool,
      name: names.get(pool.officeId)!,
      people: sumOf(groups, ({ people }) => people),
      sharing: stateOf(groups),
      changeable: reachesAll(reach, groups),
    };
  });
}

export const poolHandlers = recordHandlers(serviceChargeApi, {
  table: serviceCharges,
  noun: 'service charge',
  nameOf: formatRange,
  where: ({ search }, { db }) => [
    search
      ? inArray(
          serviceCharges.officeId,
          db
            .select({ id: offices.id })
            .from(offices)
            .where(matching(search, [offices.name])),
        )
      : undefined,
  ],
  usualOrder: [desc(serviceCharges.end)],
  sortable: { end: serviceCharges.end, amount: serviceCharges.amount },
  present,
  async toColumns(context, { officeId, end }, before) {
    if (end > today(context))
      throw invalid({ end: 'Enter what has been collected so far. The days to come can go in the next one.' });
    if (before && before.officeId !== officeId && (await isPaid(context.db, before)))
      throw invalid({ officeId: 'Payslips have paid this at its office. Take it back, and add the right one.' });
    return {};
  },
  async beforeRemove(context, pool) {
    if (await isPaid(context.db, pool)) throw conflict('in_use', 'Posted payslips have paid it.');
    await share(context, pool, { ...pool, archived: true });
  },
  onChange: async (context, { before, after }) => after && share(context, before, after),
});
