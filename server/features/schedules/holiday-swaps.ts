import { and, eq, inArray, or } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import { holidays, holidaySwaps } from '@/server/db/schema/holidays';
import { refuseUnknownDepartments, withGroupNames } from '@/server/features/law/groups';
import { reachesOffice } from '@/server/features/offices/reach';
import { handle } from '@/server/http/handler';
import { refuseMissingReferences } from '@/server/http/references';
import { isGroupHoliday } from '@/server/rules/attendance/own-holidays';
import { isNonWorking } from '@/server/rules/attendance/plan';
import { isAmongGroups } from '@/server/rules/people/groups';
import type { Context } from '@/server/services/context';
import { markFactsChanged } from '@/server/services/fact-changes';
import type { Group } from '@/shared/api/groups';
import { holidaySwapApi } from '@/shared/api/holidays';
import { type CalendarDate, daysBetween } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { invalid, notFound } from '@/shared/contract/api-error';
import { formatDate } from '@/shared/format';

type StoredHoliday = typeof holidays.$inferSelect;

const FURTHEST_DAYS = 183;

const selectSwaps = (db: Db, holidayIds: string[]) =>
  db.select().from(holidaySwaps).where(inArray(holidaySwaps.holidayId, holidayIds)).orderBy(holidaySwaps.date);

/** Gives a look-up of each holiday's swaps, without those of offices out of reach. */
export async function loadNamedSwaps(context: Context, holidayIds: string[]) {
  const swaps = await selectSwaps(context.db, holidayIds);
  const visible = swaps.filter(({ officeId }) => !officeId || reachesOffice(context, officeId));
  const byHoliday = groupBy(await withGroupNames(context.db, visible), ({ holidayId }) => holidayId);
  return (holidayId: string) => byHoliday.get(holidayId) ?? [];
}

/** Its own date, and each to which it is swapped. */
export async function markDaysOfHoliday(db: Db, holiday: Pick<StoredHoliday, 'id' | 'date'>) {
  for (const { date } of [holiday, ...(await selectSwaps(db, [holiday.id]))])
    await markFactsChanged(db, 'everyone', date);
}

/** The swaps of one holiday take turns on its row. */
async function lockHoliday(db: Db, id: string) {
  const [holiday] = await db.select().from(holidays).where(eq(holidays.id, id)).for('update');
  if (!holiday) throw notFound('holiday');
  return holiday;
}

async function whyNotThen(db: Db, holiday: StoredHoliday, swap: Group & { date: CalendarDate }) {
  const { date } = swap;
  if (!isNonWorking(holiday) || holiday.archived) return 'Only a holiday that is a day off can be swapped.';
  if (date === holiday.date) return 'Choose another day than the holiday’s own.';
  if (Math.abs(daysBetween(holiday.date, date)) > FURTHEST_DAYS)
    return 'Choose a day within six months of the holiday.';
  const sameDay = await db
    .select()
    .from(holidays)
    .where(and(eq(holidays.date, date), eq(holidays.archived, false)));
  const forEveryone = sameDay.find((other) => isNonWorking(other) && !other.officeIds.length && !isGroupHoliday(other));
  if (forEveryone) return `That day is already ${forEveryone.name}, so they would lose a holiday.`;
  const others = await db
    .select()
    .from(holidaySwaps)
    .where(or(eq(holidaySwaps.holidayId, holiday.id), eq(holidaySwaps.date, date)));
  const clash = others.find((other) => isAmongGroups(other, swap));
  if (!clash) return undefined;
  return clash.holidayId === holiday.id
    ? `This group already keeps it on ${formatDate(clash.date)}. Remove that swap first.`
    : 'This group already keeps another holiday on that day.';
}

export const holidaySwapHandlers = [
  handle(holidaySwapApi.add, async ({ db, input: { id: holidayId, ...swap }, audit }) => {
    const holiday = await lockHoliday(db, holidayId);
    await refuseMissingReferences(db, holidaySwaps, swap);
    await refuseUnknownDepartments(db, 'department', [swap.department]);
    const whyNot = await whyNotThen(db, holiday, swap);
    if (whyNot) throw invalid({ date: whyNot });
    const id = newId();
    await db.insert(holidaySwaps).values({ ...swap, id, holidayId });
    await markDaysOfHoliday(db, holiday);
    audit({ subject: `${holiday.name}, ${formatDate(holiday.date)}` });
    return { id };
  }),

  handle(holidaySwapApi.remove, async ({ db, input, audit }) => {
    const [found] = await db.select().from(holidaySwaps).where(eq(holidaySwaps.id, input.id));
    if (!found) throw notFound('swap');
    const { holidayId, ...swap } = found;
    const holiday = await lockHoliday(db, holidayId);
    await markDaysOfHoliday(db, holiday);
    await db.delete(holidaySwaps).where(eq(holidaySwaps.id, swap.id));
    audit({ subject: `${holiday.name}, ${formatDate(holiday.date)}`, before: swap, after: undefined });
  }),
];
