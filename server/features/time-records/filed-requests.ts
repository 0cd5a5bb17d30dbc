import { and, eq, gte, lte, ne } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { isAboutTime, requests, timeRequestType } from '@/server/db/schema/requests';
import type { DateRange } from '@/shared/calendar';

/** An employee's requests that touch a range, whatever their outcome. A cancelled one is as if never filed. */
export function loadFiledRequests(db: Db, employeeId: string, { start, end }: DateRange) {
  const { id, status, dateFrom, dateTo, timeFrom, timeTo, days } = requests;
  return db
    .select({ id, type: timeRequestType, status, dateFrom, dateTo, timeFrom, timeTo, days })
    .from(requests)
    .where(
      and(
        eq(requests.employeeId, employeeId),
        gte(dateTo, start),
        lte(dateFrom, end),
        ne(status, 'cancelled'),
        isAboutTime,
      ),
    )
    .orderBy(id);
}
