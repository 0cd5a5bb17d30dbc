import { and, eq, max } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { isRegularPeriod, type PayGroup, payGroups, type PayPeriod, payPeriods } from '@/server/db/schema/pay-groups';
import { type Context, today } from '@/server/services/context';
import { nameOfKind } from '@/shared/api/payslips';
import { addDays, type CalendarDate, laterOf } from '@/shared/calendar';
import { notFound } from '@/shared/contract/api-error';
import { formatRange } from '@/shared/format';
import { periodsTouching } from '@/shared/pay-calendar';
import { translatable } from '@/shared/translate';

/** Gives every group its periods up to today. */
export async function openDuePeriods(context: Context) {
  const { db } = context;
  const latest = await db
    .select({ id: payPeriods.payGroupId, end: max(payPeriods.end) })
    .from(payPeriods)
    .where(isRegularPeriod)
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

const postedIn = (payGroupId: string) => and(eq(payPeriods.payGroupId, payGroupId), eq(payPeriods.status, 'posted'));

export const countPostedPeriods = (db: Db, payGroupId: string) => db.$count(payPeriods, postedIn(payGroupId));

/** The day before the group's first period that is not posted. */
export async function postedThroughOf(db: Db, group: PayGroup): Promise<CalendarDate> {
  const [latest] = await db
    .select({ end: max(payPeriods.end) })
    .from(payPeriods)
    .where(and(postedIn(group.id), isRegularPeriod));
  return latest?.end ?? addDays(group.firstPeriodStart, -1);
}

/** Undefined until the next period has opened. */
export async function payDateAfter(db: Db, { payGroupId, end }: PayPeriod) {
  const [next] = await db
    .select({ payDate: payPeriods.payDate })
    .from(payPeriods)
    .where(and(eq(payPeriods.payGroupId, payGroupId), eq(payPeriods.start, addDays(end, 1)), isRegularPeriod));
  return next?.payDate;
}

export async function findPayGroup(db: Db, id: string, { lock = false } = {}) {
  const query = db.select().from(payGroups).where(eq(payGroups.id, id));
  const [group] = await (lock ? query.for('update') : query);
  if (!group) throw notFound(translatable('pay group'));
  return group;
}

export async function findPeriod(db: Db, id: string, { lock = false } = {}) {
  const query = db.select().from(payPeriods).where(eq(payPeriods.id, id));
  const [period] = await (lock ? query.for('update') : query);
  if (!period) throw notFound(translatable('pay period'));
  return { ...period, group: await findPayGroup(db, period.payGroupId) };
}

export type PeriodWithGroup = Awaited<ReturnType<typeof findPeriod>>;

export const subjectOfRun = (run: PeriodWithGroup) =>
  [run.group.name, ...(run.kind === 'regular' ? [] : [nameOfKind(run)]), formatRange(run)].join(', ');
