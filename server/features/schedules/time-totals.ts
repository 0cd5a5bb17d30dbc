import { and, between, gte } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { timeTotals } from '@/server/db/schema/time-totals';
import { addDays, type DateRange } from '@/shared/calendar';

/** No totals are for longer than a monthly cutoff. */
const LONGEST_DAYS = 31;

/** Those that touch a range, each person's oldest first. */
export const loadTimeTotals = (db: Db, ids: string[], { start, end }: DateRange) =>
  db
    .select()
    .from(timeTotals)
    .where(
      and(
        isAmong(timeTotals.employeeId, ids),
        between(timeTotals.start, addDays(start, -LONGEST_DAYS), end),
        gte(timeTotals.end, start),
      ),
    )
    .orderBy(timeTotals.employeeId, timeTotals.start);
