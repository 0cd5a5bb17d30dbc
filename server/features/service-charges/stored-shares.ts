import { and, eq, getTableColumns, gte, isNotNull, ne, type SQL } from 'drizzle-orm';
import { insertAll, isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employments } from '@/server/db/schema/employments';
import { serviceCharges, serviceChargeShares as shares } from '@/server/db/schema/service-charges';
import { loadOfficeNames } from '@/server/features/offices/lookup';
import { dueShares, type Pool, type Share } from '@/server/rules/pay/service-charge';
import { addDays, type CalendarDate } from '@/shared/calendar';
import { groupBy, idsOf } from '@/shared/collections';

/** After this, a late punch no longer moves a pool's shares. */
const RESHARED_FOR_DAYS = 366;

export const isRecentOn = (date: CalendarDate) => gte(serviceCharges.end, addDays(date, -RESHARED_FOR_DAYS));
export const isDueShare = and(ne(shares.unpaid, 0), isNotNull(shares.payGroupId));

/** Gives a look-up by pool, without anyone who has been deleted since. */
export async function loadShares(db: Db, pools: { id: string }[], which?: SQL) {
  const query = db
    .select(getTableColumns(shares))
    .from(shares)
    .innerJoin(employments, eq(employments.id, shares.employmentId))
    .where(and(isAmong(shares.poolId, idsOf(pools)), which));
  const byPool = groupBy(pools.length ? await query : [], ({ poolId }) => poolId);
  return ({ id }: { id: string }) => byPool.get(id) ?? [];
}

export async function storeShares(db: Db, shared: { pool: Pool; shares: Share[] }[]) {
  if (!shared.length) return;
  await db.delete(shares).where(isAmong(shares.poolId, idsOf(shared.map(({ pool }) => pool))));
  await insertAll(
    db,
    shares,
    shared.flatMap((each) => each.shares.map((share) => ({ ...share, poolId: each.pool.id }))),
  );
}

export async function dueSharesOf(db: Db, shared: { pool: Pool; shares: Share[] }[]) {
  const names = shared.length ? await loadOfficeNames(db) : undefined;
  return shared.flatMap((each) => dueShares(each.pool, names!.get(each.pool.officeId)!, each.shares));
}

/** One person's, as they were when each pool was last saved or a run last posted, so that an estimate measures no colleague. */
export async function loadOwnDueShares(db: Db, employeeId: string, today: CalendarDate) {
  const pools = await db
    .selectDistinct(getTableColumns(serviceCharges))
    .from(serviceCharges)
    .innerJoin(shares, and(eq(shares.poolId, serviceCharges.id), eq(shares.employeeId, employeeId)))
    .where(and(isRecentOn(today), isDueShare))
    .orderBy(serviceCharges.end);
  const storedOf = await loadShares(db, pools);
  const due = await dueSharesOf(
    db,
    pools.map((pool) => ({ pool, shares: storedOf(pool) })),
  );
  return due.filter((share) => share.employeeId === employeeId);
}

/** What a payslip could not take back goes on as an overpayment, so each of these shares is settled in full. */
export async function recordSharesPaid(db: Db, paid: { poolId: string; employmentId: string }[]) {
  for (const [poolId, own] of groupBy(paid, (each) => each.poolId)) {
    const employmentIds = own.map(({ employmentId }) => employmentId);
    await db
      .update(shares)
      .set({ unpaid: 0 })
      .where(and(eq(shares.poolId, poolId), isAmong(shares.employmentId, employmentIds)));
  }
}
