import { and, eq } from 'drizzle-orm';
import { punches, type StoredPunch } from '@/server/db/schema/punches';
import { findEmployee } from '@/server/features/employees/lookup';
import { withNeighbours } from '@/server/rules/attendance/attendance';
import { missedTimesOf } from '@/server/rules/attendance/loose-ends';
import { formTimesOf, nudgesFor } from '@/server/rules/attendance/nudges';
import type { AttendanceDay } from '@/server/rules/attendance/types';
import type { Context } from '@/server/services/context';
import { chooseDay } from '@/shared/attendance/choose-day';
import type { CalendarDate } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { dateAt, instantOfMinute, minuteOf } from '@/shared/company-time';
import { notFound } from '@/shared/contract/api-error';
import { loadAttendance, punchedWithin } from './attendance';
import { loadFiledRequests } from './filed-requests';
import { loadLockedDays, presentDay } from './locked-days';

const around = (date: CalendarDate) => withNeighbours({ start: date, end: date });

function shiftDateOf({ id, type, at }: StoredPunch, days: AttendanceDay[]) {
  const paired = days.find((day) => [...day.punches, ...day.strays].some((punch) => punch.id === id));
  const likely = () =>
    type === 'in' ? chooseDay(days, minuteOf(at), undefined) : chooseDay(days, undefined, minuteOf(at));
  return (paired ?? likely())?.plan.date ?? dateAt(at);
}

function appealOf({ status, marks, inReview }: StoredPunch): 'waiting' | 'declined' | null {
  if (status !== 'rejected' || !marks?.includes('appealed')) return null;
  return inReview ? 'waiting' : 'declined';
}

/** One day with every punch that belongs to it, rejected and repeated ones too. */
export async function readDay({ db, clock }: Context, employeeId: string, date: CalendarDate) {
  const range = around(date);
  const [employee, now] = [await findEmployee(db, employeeId), minuteOf(clock.now())];
  const [[attendance], locked, filed, nearby] = await Promise.all([
    loadAttendance(db, [employee], range, now),
    loadLockedDays(db, employeeId, range),
    loadFiledRequests(db, employeeId, { start: date, end: date }),
    db
      .select()
      .from(punches)
      .where(and(eq(punches.employeeId, employeeId), punchedWithin(range)))
      .orderBy(punches.at),
  ]);
  const { days } = attendance!;
  const day = days.find(({ plan }) => plan.date === date);
  if (!day) throw notFound('day');
  return {
    ...presentDay(day, locked),
    begun: now >= day.plan.opens,
    punches: nearby
      .filter((punch) => shiftDateOf(punch, days) === date)
      .map((punch) => ({ ...punch, appeal: appealOf(punch) })),
    added: day.punches.flatMap(({ type, at, addedBy }) =>
      addedBy ? { type, at: instantOfMinute(at), by: addedBy } : [],
    ),
    strayIds: idsOf(day.strays),
    requests: filed,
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
  if (!punch) throw notFound('punch');
  const employee = await findEmployee(db, employeeId);
  const [attendance] = await loadAttendance(db, [employee], around(dateAt(punch.at)), minuteOf(clock.now()));
  return readDay(context, employeeId, shiftDateOf(punch, attendance!.days));
}
