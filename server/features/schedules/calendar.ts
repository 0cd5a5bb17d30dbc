import { and, between, eq, inArray, or } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { holidays, holidaySwaps } from '@/server/db/schema/holidays';
import { isGroupHoliday, type ListedHoliday } from '@/server/rules/attendance/own-holidays';
import { type DateRange, isWithin } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';

/** The holidays that can fall in a range for someone, and the further dates on which that depends. */
export async function loadHolidayCalendar(db: Db, range: DateRange) {
  const bearsOnSwap = or(
    inArray(holidays.id, db.select({ id: holidaySwaps.holidayId }).from(holidaySwaps)),
    inArray(holidays.date, db.select({ date: holidaySwaps.date }).from(holidaySwaps)),
  );
  const [found, allSwaps] = await Promise.all([
    db
      .select()
      .from(holidays)
      .where(and(or(between(holidays.date, range.start, range.end), bearsOnSwap), eq(holidays.archived, false)))
      .orderBy(holidays.date, holidays.name),
    db.select().from(holidaySwaps).orderBy(holidaySwaps.id),
  ]);
  const swapsOf = groupBy(allSwaps, ({ holidayId }) => holidayId);
  const all = found.map((holiday): ListedHoliday => ({
    ...holiday,
    swaps: swapsOf.get(holiday.id) ?? [],
    groupRule: isGroupHoliday(holiday) ? ['group_holiday', holiday.name, holiday.date] : undefined,
  }));
  const inRange = all.filter((holiday) => [holiday, ...holiday.swaps].some(({ date }) => isWithin(date, range)));
  const swapDates = inRange.flatMap(({ swaps }) => swaps.map(({ date }) => date));
  return { swapDates, listed: all.filter((holiday) => inRange.includes(holiday) || swapDates.includes(holiday.date)) };
}
