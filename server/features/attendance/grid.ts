import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import { employees } from '@/server/db/schema/employees';
import { employedIn } from '@/server/db/schema/employments';
import { type PayGroup, payGroups } from '@/server/db/schema/pay-groups';
import { matchingPeople } from '@/server/features/schedules/people';
import { cutoffHolding } from '@/server/features/time-records/cutoff';
import { instantOrNull } from '@/server/features/time-records/present';
import { handle } from '@/server/http/handler';
import { datesPunched } from '@/server/rules/attendance/attention';
import { type Context, today } from '@/server/services/context';
import { inReach, reachOf } from '@/server/services/reach';
import { attendanceApi, NO_PAY_GROUP } from '@/shared/api/attendance';
import type { CalendarDate } from '@/shared/calendar';
import { minuteOf } from '@/shared/company-time';
import { notFound } from '@/shared/contract/api-error';
import { sumOf } from '@/shared/money';
import { inNameOrder, loadPageOf } from './page';
import { readSummaries } from './summaries';

/** A limited reach has the groups that it names, and those that its people are in. */
export function loadReachedGroups(context: Context) {
  const { db } = context;
  const reach = reachOf(context);
  const theirs = db.select({ id: employees.payGroupId }).from(employees).where(inReach(context));
  return db
    .select()
    .from(payGroups)
    .where(reach === 'everyone' ? undefined : or(inArray(payGroups.id, reach.payGroups), inArray(payGroups.id, theirs)))
    .orderBy(payGroups.id);
}

export function chosenGroup(groups: PayGroup[], id: string | undefined) {
  if (id === NO_PAY_GROUP) return undefined;
  if (!id) return groups.find(({ archived }) => !archived);
  const group = groups.find((each) => each.id === id);
  if (!group) throw notFound('pay group');
  return group;
}

export function cutoffOfGroup(context: Context, group: PayGroup | undefined, date: CalendarDate = today(context)) {
  const cutoff = cutoffHolding(date, { group, today: today(context), earliest: group?.firstPeriodStart });
  const inGroup = group ? eq(employees.payGroupId, group.id) : isNull(employees.payGroupId);
  return { cutoff, members: and(inGroup, employedIn(cutoff)) };
}

/** HR works in each group's present cutoff and the one before. */
export async function refreshRecentCutoffs(context: Context) {
  async function refresh(group: PayGroup, date?: CalendarDate) {
    const { cutoff, members } = cutoffOfGroup(context, group, date);
    await readSummaries(context.db, { who: members, range: cutoff, now: minuteOf(context.clock.now()) }, []);
    return cutoff;
  }
  for (const group of await context.db.select().from(payGroups).where(eq(payGroups.archived, false))) {
    const { previous } = await refresh(group);
    if (previous) await refresh(group, previous);
  }
}

/** The summaries choose and order a page of people, whose days are then computed from the facts. */
export const gridHandler = handle(attendanceApi.grid, async (context) => {
  const { db, clock, input } = context;
  const now = minuteOf(clock.now());
  const groups = await loadReachedGroups(context);
  const group = chosenGroup(groups, input.payGroupId);
  const { cutoff, members } = cutoffOfGroup(context, group, input.period);
  const who = and(members, inReach(context), matchingPeople(db, input));
  const all = await inNameOrder(db, readSummaries(db, { who, range: cutoff, now }, ['exceptionDays']));
  const withExceptions = all.filter(({ exceptionDays }) => exceptionDays);
  const listed = (input.onlyExceptions ? withExceptions : all).sort((a, b) => b.exceptionDays - a.exceptionDays);
  return {
    ...cutoff,
    total: listed.length,
    exceptionDays: sumOf(withExceptions, ({ exceptionDays }) => exceptionDays),
    peopleWithExceptions: withExceptions.length,
    payGroupId: group?.id ?? null,
    payGroups: groups.filter(({ archived }) => !archived),
    rows: (await loadPageOf(db, listed, input, cutoff, now)).map(({ employee, days, punchesWithoutShift }) => ({
      ...employee,
      punchedWithoutShift: datesPunched(punchesWithoutShift),
      days: days.map(({ record }) => ({ ...record, firstIn: instantOrNull(record.firstIn) })),
    })),
  };
});
