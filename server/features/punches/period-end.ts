import { and, eq, lt, or } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import { addDays, type CalendarDate } from '@/shared/calendar';
import { instantAt } from '@/shared/company-time';

/** Selects the punches that a period or an earlier one could pay. A night shift that began on its last day ends on the next. */
export function madeByPeriodEnd({ at, type }: Record<'at' | 'type', MySqlColumn>, end: CalendarDate) {
  const nextDay = addDays(end, 1);
  return or(lt(at, instantAt(nextDay)), and(eq(type, 'out'), lt(at, instantAt(nextDay, '12:00'))));
}
