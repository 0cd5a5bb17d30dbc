import type { Db } from '@/server/db/connection';
import type { ScheduledEmployee } from '@/server/features/schedules/facts';
import { loadAttendanceFacts } from '@/server/features/time-records/attendance';
import { loadLockedDaysOfMany } from '@/server/features/time-records/locked-days';
import { presentDay, presentPunch } from '@/server/features/time-records/present';
import { computeAttendance } from '@/server/rules/attendance/attendance';
import type { AttendanceDay, FiledRequest } from '@/server/rules/attendance/types';
import { type Effect, effectOf, reachOf } from '@/server/rules/requests/effect';
import { type Context, today } from '@/server/services/context';
import { type DateRange, rangeHolding } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { minuteOf } from '@/shared/company-time';

type OwnedRequest = FiledRequest & { employeeId: string };

const reachOfAll = (requests: FiledRequest[]) =>
  rangeHolding(requests.map(reachOf).flatMap(({ start, end }) => [start, end]));

/** With those that its window misses, since a request may be what brings them in. */
const everyPunchOf = ({ punches, strays, lateOut }: AttendanceDay) =>
  [...new Set([...punches, ...strays, ...(lateOut ? [lateOut] : [])])].sort((a, b) => a.at - b.at);

/** Even a locked day is given as it now stands, since that is what an approval would be paid on. */
export async function loadDayPresenter(db: Db, employeeIds: string[], range: DateRange) {
  const lockedDaysOf = await loadLockedDaysOfMany(db, employeeIds, range);
  return (employeeId: string) => {
    const locked = lockedDaysOf(employeeId);
    return (day: AttendanceDay) => ({
      ...presentDay(day),
      punches: everyPunchOf(day).map(presentPunch),
      locked: locked.has(day.plan.date),
    });
  };
}

export const presentEffect = <Day>({ days, shownThrough }: Effect, present: (day: AttendanceDay) => Day) => ({
  days: days.map(({ before, after }) => ({ before: present(before), after: present(after) })),
  shownThrough,
});

/** Gives each request its first day and, while it waits, its effect. The queries are the same for one or for many. */
export async function withDays<Request extends OwnedRequest & { waiting: unknown[] }>(
  context: Context,
  requests: Request[],
  owners: ScheduledEmployee[],
) {
  if (!requests.length) return [];
  const now = minuteOf(context.clock.now());
  const [everyone, presenterFor] = await Promise.all([
    loadAttendanceFacts(context.db, owners, reachOfAll(requests)),
    loadDayPresenter(context.db, idsOf(owners), reachOfAll(requests)),
  ]);
  const factsOf = new Map(everyone.map((facts) => [facts.employee.id, facts]));
  return requests.map((request) => {
    const { employeeId, dateFrom, waiting } = request;
    const facts = factsOf.get(employeeId)!;
    const present = presenterFor(employeeId);
    const [first] = dateFrom <= today(context) ? computeAttendance(facts, { start: dateFrom, end: dateFrom }, now) : [];
    return {
      ...request,
      day: first ? present(first) : null,
      effect: waiting.length ? presentEffect(effectOf(facts, request, now), present) : null,
    };
  });
}
