import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { offices } from '@/server/db/schema/offices';
import { punches, type StoredPunch } from '@/server/db/schema/punches';
import { findHistory } from '@/server/features/employees/history';
import { findEmployee } from '@/server/features/employees/lookup';
import { withNeighbours } from '@/server/rules/attendance/attendance';
import { missedTimesOf, workOnOtherDays } from '@/server/rules/attendance/loose-ends';
import { formTimesOf, nudgesFor } from '@/server/rules/attendance/nudges';
import { datesStandingAsPosted } from '@/server/rules/attendance/release-1-postings';
import type { AttendanceDay, DayRecord } from '@/server/rules/attendance/types';
import { employmentOn } from '@/server/rules/employment';
import { coversDate, dayOffsetsOn } from '@/server/rules/requests/meaning';
import type { Context } from '@/server/services/context';
import { chooseDay } from '@/shared/attendance/choose-day';
import type { CalendarDate } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { dateAt, instantOfMinute, minuteOf } from '@/shared/company-time';
import { ApiError, notFound } from '@/shared/contract/api-error';
import { translatable } from '@/shared/translate';
import { loadAttendance, punchedWithin } from './attendance';
import { asNowRead } from './directions';
import { loadFiledRequests } from './filed-requests';
import { isPostedByEarlierRules, loadLockedDays } from './locked-days';
import { instantOrNull, presentDay } from './present';
import { withAppeal } from './with-appeal';

const around = (date: CalendarDate) => withNeighbours({ start: date, end: date });

export function shiftDateOf({ id, type, at }: Pick<StoredPunch, 'id' | 'type' | 'at'>, days: AttendanceDay[]) {
  const paired = days.find((day) => [...day.punches, ...day.strays].some((punch) => punch.id === id));
  const likely = () =>
    type === 'in' ? chooseDay(days, minuteOf(at), undefined) : chooseDay(days, undefined, minuteOf(at));
  return (paired ?? likely())?.plan.date ?? dateAt(at);
}

/** With one office there is none to tell apart. */
async function loadOfficesOf(db: Db, { officeId, stretches }: DayRecord) {
  if ((await db.$count(offices, eq(offices.archived, false))) < 2) return [];
  const ids = [officeId, ...stretches.map((stretch) => stretch.officeId)].filter((id) => id !== null);
  return db.select({ id: offices.id, name: offices.name }).from(offices).where(inArray(offices.id, ids));
}

/** Only someone who has never had a shift lacks a day. */
export function dayOn(date: CalendarDate, days: AttendanceDay[]) {
  const day = days.find(({ plan }) => plan.date === date);
  if (day) return day;
  throw new ApiError(
    404,
    'not_found',
    translatable('No shift is set, so there is no time record. Punches are kept, and count once HR sets one.'),
  );
}

/** One day with every punch that belongs to it, rejected and repeated ones too. */
export async function readDay({ db, clock }: Context, employeeId: string, date: CalendarDate) {
  const range = around(date);
  const employee = { ...(await findEmployee(db, employeeId)), history: await findHistory(db, employeeId) };
  const now = minuteOf(clock.now());
  const [[attendance], locked, filed, nearby] = await Promise.all([
    loadAttendance(db, [employee], range, now),
    loadLockedDays(db, employeeId, range),
    loadFiledRequests(db, employeeId, { start: date, end: date }),
    db
      .select()
      .from(punches)
      .where(and(eq(punches.employeeId, employeeId), punchedWithin(range)))
      .orderBy(punches.at)
      .then((stored) => asNowRead(db, stored)),
  ]);
  const { days, facts } = attendance!;
  const day = dayOn(date, days);
  return {
    ...presentDay(day, locked, datesStandingAsPosted(facts, range, locked)),
    begun: now >= day.plan.opens,
    punches: nearby.filter((punch) => shiftDateOf(punch, days) === date).map(withAppeal),
    added: day.punches.flatMap(({ type, at, addedBy }) =>
      addedBy ? { type, at: instantOfMinute(at), by: addedBy } : [],
    ),
    strayIds: idsOf(day.strays),
    lateOut: instantOrNull(day.lateOut?.at ?? null),
    workOnOtherDays: workOnOtherDays(day, days).map((work) => ({
      date: work.date,
      from: instantOfMinute(work.from),
      to: instantOfMinute(work.to),
    })),
    employment: employmentOn(employee.history.employments, date),
    offices: await loadOfficesOf(db, day.record),
    postedByEarlierRules: locked.has(date) && (await isPostedByEarlierRules(db, employeeId, date)),
    holidaySwaps: day.plan.holidaySwaps,
    dockedFor: day.plan.reviews.find(({ decision }) => decision === 'docked')?.note ?? null,
    decisions: day.plan.reviews.map(({ note = null, ...review }) => ({ ...review, note })),
    requests: filed
      .filter((request) => coversDate(request, date))
      .map((request) => ({ ...request, date, ...dayOffsetsOn(request, date) })),
    overtimeToFile: nudgesFor([day], filed).find(({ type }) => type === 'ot') ?? null,
    missedTimes: formTimesOf(date, missedTimesOf(day)),
  };
}

export async function readDayOfPunch(context: Context, employeeId: string, id: string) {
  const { db, clock } = context;
  const [punch] = await db
    .select()
    .from(punches)
    .where(and(eq(punches.id, id), eq(punches.employeeId, employeeId)));
  if (!punch) throw notFound(translatable('punch'));
  const employee = await findEmployee(db, employeeId);
  const [attendance] = await loadAttendance(db, [employee], around(dateAt(punch.at)), minuteOf(clock.now()));
  return readDay(context, employeeId, shiftDateOf(punch, attendance!.days));
}
