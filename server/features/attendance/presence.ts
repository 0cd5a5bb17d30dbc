import { and, count, inArray, isNotNull } from 'drizzle-orm';
import { equalsIfGiven, withoutIndex } from '@/server/db/paging';
import { attendanceSummaries as summaries } from '@/server/db/schema/attendance';
import { employees } from '@/server/db/schema/employees';
import { BY_NAME, listedColumns, matchingPeople, onStaffIn } from '@/server/features/schedules/people';
import { loadAttendance } from '@/server/features/time-records/attendance';
import { instantOrNull } from '@/server/features/time-records/locked-days';
import { handle } from '@/server/http/handler';
import { daysAround, presenceAt } from '@/server/rules/attendance/presence';
import { type Context, today } from '@/server/services/context';
import { attendanceApi, type CompanyPresence, type Presence, PRESENCES } from '@/shared/api/attendance';
import { addDays, datesIn } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';
import { sumOf } from '@/shared/money';
import { PRESENCE_LETTERS, refreshSummaries, summaryOf } from './summaries';

const CHART_DAYS = 7;

export async function refreshPresence(context: Pick<Context, 'db' | 'clock'>) {
  const date = today(context);
  const range = { start: addDays(date, 1 - CHART_DAYS), end: daysAround(date).end };
  const staff = withoutIndex(onStaffIn(range));
  return { date, range, staff, now: await refreshSummaries(context, range, staff) };
}

/** How many are in, late, absent or on leave: now, and on each of the last seven days. */
export async function readCompanyPresence(context: Pick<Context, 'db' | 'clock'>): Promise<CompanyPresence> {
  const { date, range, staff } = await refreshPresence(context);
  const { presences, presenceNow, clockedIn } = summaries;
  const groups = await context.db
    .select({ presences, presenceNow, clockedIn, people: count() })
    .from(employees)
    .innerJoin(summaries, summaryOf(range))
    .where(staff)
    .groupBy(presences, presenceNow, clockedIn);
  const headcounts = (has: (group: (typeof groups)[number], presence: Presence) => boolean) =>
    Object.fromEntries(
      codesOf(PRESENCES).map((presence) => [
        presence,
        sumOf(groups, (group) => (has(group, presence) ? group.people : 0)),
      ]),
    ) as Record<Presence, number>;
  return {
    now: headcounts((group, presence) => group.presenceNow === presence),
    clockedIn: sumOf(groups, (group) => (group.clockedIn ? group.people : 0)),
    days: datesIn({ start: range.start, end: date }).map((day, index) => ({
      date: day,
      counts: headcounts((group, presence) => group.presences[index] === PRESENCE_LETTERS[presence]),
    })),
  };
}

export const presenceHandler = handle(attendanceApi.now, async (context) => {
  const { db, input } = context;
  const { date, range, now } = await refreshPresence(context);
  const where = and(
    onStaffIn(range),
    matchingPeople(db, input),
    isNotNull(summaries.presenceNow),
    input.presence === 'not_in'
      ? inArray(summaries.presenceNow, ['not_in', 'absent'])
      : equalsIfGiven(summaries.presenceNow, input.presence),
  );
  const [people, [all]] = await Promise.all([
    db
      .select(listedColumns)
      .from(employees)
      .innerJoin(summaries, summaryOf(range))
      .where(where)
      .orderBy(...BY_NAME)
      .limit(input.limit)
      .offset(input.offset),
    db.select({ total: count() }).from(employees).innerJoin(summaries, summaryOf(range)).where(withoutIndex(where)),
  ]);
  const rows = (await loadAttendance(db, people, daysAround(date), now)).flatMap(({ employee, days }) => {
    const current = presenceAt(days, now);
    return current ? { ...current.day.record, ...current, ...employee, firstIn: instantOrNull(current.firstIn) } : [];
  });
  return { rows, total: all!.total };
});
