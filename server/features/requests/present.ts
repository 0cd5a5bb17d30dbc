import { eq } from 'drizzle-orm';
import { requestEvents, type StoredRequest } from '@/server/db/schema/requests';
import { loadLeaveBalances } from '@/server/features/leave/balances';
import { withCoveredDays } from '@/server/features/leave/covered-days';
import { loadAttendance } from '@/server/features/time-records/attendance';
import { loadLockedDaysOfMany, presentDay } from '@/server/features/time-records/locked-days';
import { type Decider, mayRead, refusalOf, waitingTiers } from '@/server/rules/requests/decision';
import { totalDays } from '@/server/rules/requests/leave-ledger';
import { meaningOf } from '@/server/rules/requests/meaning';
import { type Context, today } from '@/server/services/context';
import { monthOf, rangeHolding } from '@/shared/calendar';
import { byId, groupBy, idsOf } from '@/shared/collections';
import { instantOfMinute, minuteOf } from '@/shared/company-time';
import { notFound } from '@/shared/contract/api-error';
import { findRequest } from './lookup';
import { loadPeople, partiesTo, type People } from './people';

const ownersOf = (rows: StoredRequest[], people: People) =>
  [...new Set(rows.map(({ employeeId }) => employeeId))].map(people.get);

async function describe({ db }: Context, rows: StoredRequest[], people: People) {
  const leaves = byId(
    await withCoveredDays(
      db,
      ownersOf(rows, people),
      rows.filter(({ leaveTypeId }) => leaveTypeId),
    ),
  );
  return rows.map((request) => {
    const leave = leaves.get(request.id);
    return {
      ...request,
      ...meaningOf(request),
      attachmentUrl: request.attachmentId,
      employeeName: people.get(request.employeeId).name,
      waiting: waitingTiers(request, people.canAct).map((each) => ({
        ...each,
        approverName: each.approverId && people.get(each.approverId).name,
      })),
      leave: leave ? { name: leave.leaveType.name, days: totalDays(leave.covered) } : null,
    };
  });
}

/**
 * Each request's first day, by request id, read a month at a time. Even a locked day is given as it now stands, since
 * that is what an approval would be paid on.
 */
async function loadFirstDays(context: Context, rows: StoredRequest[], people: People) {
  const begun = rows.filter(({ dateFrom }) => dateFrom <= today(context));
  const months = [...groupBy(begun, ({ dateFrom }) => monthOf(dateFrom)).values()].map(async (month) => {
    const range = rangeHolding(month.map(({ dateFrom }) => dateFrom));
    const owners = ownersOf(month, people);
    const [attendance, lockedDaysOf] = await Promise.all([
      loadAttendance(context.db, owners, range, minuteOf(context.clock.now())),
      loadLockedDaysOfMany(context.db, idsOf(owners), range),
    ]);
    const daysOf = new Map(attendance.map(({ employee, days }) => [employee.id, days]));
    return month.flatMap(({ id, employeeId, dateFrom }) => {
      const day = daysOf.get(employeeId)?.find(({ plan }) => plan.date === dateFrom);
      if (!day) return [];
      const punches = day.punches.map(({ type, at }) => ({ type, at: instantOfMinute(at) }));
      return { ...presentDay(day, new Map()), id, punches, locked: lockedDaysOf(employeeId).has(dateFrom) };
    });
  });
  return byId((await Promise.all(months)).flat());
}

async function describeInContext(context: Context, rows: StoredRequest[], people: People) {
  const onLeave = ownersOf(
    rows.filter(({ leaveTypeId }) => leaveTypeId),
    people,
  );
  const [described, days, balances] = await Promise.all([
    describe(context, rows, people),
    loadFirstDays(context, rows, people),
    loadLeaveBalances(context.db, onLeave, today(context)),
  ]);
  return described.map((request) => {
    const balance = balances.get(request.employeeId)?.find(({ leaveTypeId }) => leaveTypeId === request.leaveTypeId);
    return {
      ...request,
      day: days.get(request.id) ?? null,
      credits: balance && request.waiting.length ? balance.credits : null,
    };
  });
}

export const presentRequests = async (context: Context, rows: StoredRequest[]) =>
  describe(context, rows, await loadPeople(context, rows.flatMap(partiesTo)));

export const presentInContext = async (context: Context, rows: StoredRequest[]) =>
  describeInContext(context, rows, await loadPeople(context, rows.flatMap(partiesTo)));

export async function readDetail(context: Context, reader: Decider, id: string) {
  const { db } = context;
  const request = await findRequest(db, id);
  if (!mayRead(request, reader)) throw notFound('request');
  const events = await db.select().from(requestEvents).where(eq(requestEvents.requestId, id)).orderBy(requestEvents.id);
  const people = await loadPeople(context, [
    ...partiesTo(request),
    ...events.flatMap(({ actorId, assigneeId }) => [actorId, assigneeId]),
  ]);
  const [described] = await describeInContext(context, [request], people);
  return {
    ...described!,
    events: events.map((event) => ({
      ...event,
      actorName: people.get(event.actorId).name,
      assigneeName: event.assigneeId && people.get(event.assigneeId).name,
    })),
    can: {
      decide: !refusalOf(request, reader, 'approve', people.canAct),
      cancel: !refusalOf(request, reader, 'cancel', people.canAct),
    },
  };
}
