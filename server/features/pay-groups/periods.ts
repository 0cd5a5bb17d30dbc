import { and, eq, max } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { payGroups, payPeriods } from '@/server/db/schema/pay-groups';
import { type Context, today } from '@/server/services/context';
import { addDays, laterOf } from '@/shared/calendar';
import { notFound } from '@/shared/contract/api-error';
import { periodsTouching } from '@/shared/pay-calendar';

/** Gives every group its periods up to today. */
export async function openDuePeriods(context: Context) {
  const { db } = context;
  const latest = await db
    .select({ id: payPeriods.payGroupId, end: max(payPeriods.end) })
    .from(payPeriods)
    .groupBy(payPeriods.payGroupId);
  for (const group of await db.select().from(payGroups).where(eq(payGroups.archived, false))) {
    const lastEnd = latest.find(({ id }) => id === group.id)?.end;
    const due = periodsTouching(group, {
      start: lastEnd ? addDays(lastEnd, 1) : group.firstPeriodStart,
      end: laterOf(today(context), group.firstPeriodStart),
    });
    if (due.length)
      await db
        .insert(payPeriods)
        .ignore()
        .values(due.map((period) => ({ ...period, payGroupId: group.id })));
  }
}

export const countPostedPeriods = (db: Db, payGroupId: string) =>
  db.$count(payPeriods, and(eq(payPeriods.payGroupId, payGroupId), eq(payPeriods.status, 'posted')));

export async function findPayGroup(db: Db, id: string) {
  const [group] = await db.select().from(payGroups).where(eq(payGroups.id, id));
  if (!group) throw notFound('pay group');
  return group;
}

export async function findPeriod(db: Db, id: string, { lock = false } = {}) {
  const query = db.select().from(payPeriods).where(eq(payPeriods.id, id));
  const [period] = await (lock ? query.for('update') : query);
  if (!period) throw notFound('pay period');
  return { ...period, group: await findPayGroup(db, period.payGroupId) };
}

export type PeriodWithGroup = Awaited<ReturnType<typeof findPeriod>>;
