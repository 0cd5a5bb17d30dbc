import { and, min } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { payGroups } from '@/server/db/schema/pay-groups';
import { punches } from '@/server/db/schema/punches';
import { matchingPeople, onStaffIn } from '@/server/features/schedules/people';
import { instantOrNull } from '@/server/features/time-records/present';
import { handle } from '@/server/http/handler';
import { presenceAt, presenceRange } from '@/server/rules/attendance/presence';
import type { AttendanceDay } from '@/server/rules/attendance/types';
import type { Context } from '@/server/services/context';
import { inReach } from '@/server/services/reach';
import { SEES_TIME } from '@/shared/access';
import { attendanceApi, type CompanyPresence, type Presence, PRESENCES } from '@/shared/api/attendance';
import { addDays, type CalendarDate, datesIn } from '@/shared/calendar';
import { byId, codesOf, groupBy } from '@/shared/collections';
import { dateOfMinute, minuteOf } from '@/shared/company-time';
import { sumOf } from '@/shared/money';
import { inNameOrder, loadPageOf } from './page';
import { PRESENCE_LETTERS, readSummaries } from './summaries';

const CHART_DAYS = 7;

/** The staff, and the days from the chart's first to tomorrow. */
export function recentDays({ clock }: Pick<Context, 'clock'>) {
  const now = minuteOf(clock.now());
  const date = dateOfMinute(now);
  const range = { start: addDays(date, 1 - CHART_DAYS), end: presenceRange(date).end };
  return { now, date, range, who: onStaffIn(range) };
}

/** How many in the caller's reach are in, late, absent or on leave: now, and on each of the last seven days. */
export async function readCompanyPresence(context: Context): Promise<CompanyPresence> {
  const recent = recentDays(context);
  const who = and(recent.who, inReach(context, SEES_TIME));
  const staff = await readSummaries(context.db, { ...recent, who }, ['presences', 'presenceNow', 'clockedIn']);
  // Before the first pay period, people weren't absent: Tapat wasn't in use.
  const [first] = await context.db.select({ day: min(payGroups.firstPeriodStart) }).from(payGroups);
  const isCounted = (day: CalendarDate, presence: Presence) => presence !== 'absent' || day >= (first?.day ?? day);
  const alike = [...groupBy(staff, ({ presences, presenceNow }) => presences + presenceNow).values()];
  const headcounts = (has: (person: (typeof staff)[number], presence: Presence) => boolean) =>
    Object.fromEntries(
      codesOf(PRESENCES).map((presence) => [
        presence,
        sumOf(alike, (people) => (has(people[0]!, presence) ? people.length : 0)),
      ]),
    ) as Record<Presence, number>;
  return {
    now: headcounts((person, presence) => person.presenceNow === presence),
    clockedIn: sumOf(staff, ({ clockedIn }) => Number(clockedIn)),
    days: datesIn({ start: recent.range.start, end: recent.date }).map((day, index) => ({
      date: day,
      counts: headcounts(
        (person, presence) => isCounted(day, presence) && person.presences[index] === PRESENCE_LETTERS[presence],
      ),
    })),
  };
}

/** A list of who is not in has the absent too. */
const isListedUnder = (asked: Presence | undefined, presence: Presence | null) =>
  presence !== null && (!asked || presence === asked || (asked === 'not_in' && presence === 'absent'));

async function withRemotePlaces<Row extends { day: AttendanceDay }>(db: Db, rows: Row[]) {
  const latestIds = rows.map(({ day }) => day.punches.findLast(({ addedBy }) => !addedBy)?.id ?? '');
  const { id, remotePlace } = punches;
  const latest = byId(await db.select({ id, remotePlace }).from(punches).where(isAmong(id, latestIds)));
  return rows.map((row, index) => ({ ...row, remotePlace: latest.get(latestIds[index]!)?.remotePlace ?? null }));
}

export const presenceHandler = handle(attendanceApi.now, async (context) => {
  const { db, input } = context;
  const { date, now, range, who: onStaff } = recentDays(context);
  const who = and(onStaff, inReach(context), matchingPeople(db, input));
  const staff = await inNameOrder(db, readSummaries(db, { who, range, now }, ['presenceNow']));
  const listed = staff.filter(({ presenceNow }) => isListedUnder(input.presence, presenceNow));
  const rows = (await loadPageOf(db, listed, input, presenceRange(date), now)).flatMap(({ employee, days }) => {
    const current = presenceAt(days, now);
    return current ? { ...current.day.record, ...current, ...employee, firstIn: instantOrNull(current.firstIn) } : [];
  });
  return { rows: await withRemotePlaces(db, rows), total: listed.length };
});
