import { and, count, desc, eq, gt, isNull, sql } from 'drizzle-orm';
import { total } from '@/server/db/bulk';
import { withoutIndex } from '@/server/db/paging';
import { attendanceSummaries as summaries } from '@/server/db/schema/attendance';
import { employees } from '@/server/db/schema/employees';
import { type PayGroup, payGroups } from '@/server/db/schema/pay-groups';
import { findPayGroup } from '@/server/features/pay-groups/periods';
import { BY_NAME, employedIn, listedColumns, matchingPeople } from '@/server/features/schedules/people';
import { loadAttendance } from '@/server/features/time-records/attendance';
import { cutoffHolding } from '@/server/features/time-records/cutoff';
import { instantOrNull } from '@/server/features/time-records/locked-days';
import { handle } from '@/server/http/handler';
import { type Context, today } from '@/server/services/context';
import { attendanceApi, NO_PAY_GROUP } from '@/shared/api/attendance';
import type { CalendarDate } from '@/shared/calendar';
import { refreshSummaries, summaryOf } from './summaries';

const currentGroups = ({ db }: Context) =>
  db.select().from(payGroups).where(eq(payGroups.archived, false)).orderBy(payGroups.id);

async function chosenGroup(context: Context, id: string | undefined) {
  if (id === NO_PAY_GROUP) return undefined;
  return id ? findPayGroup(context.db, id) : (await currentGroups(context).limit(1))[0];
}

async function refreshCutoff(context: Context, group: PayGroup | undefined, date: CalendarDate = today(context)) {
  const cutoff = cutoffHolding(date, { group, today: today(context), earliest: group?.firstPeriodStart });
  const who = withoutIndex(
    and(group ? eq(employees.payGroupId, group.id) : isNull(employees.payGroupId), employedIn(cutoff)),
  );
  return { cutoff, who, now: await refreshSummaries(context, cutoff, who) };
}

/** HR works in each group's present cutoff and the one before. */
export async function refreshRecentCutoffs(context: Context) {
  for (const group of await currentGroups(context)) {
    const { cutoff } = await refreshCutoff(context, group);
    if (cutoff.previous) await refreshCutoff(context, group, cutoff.previous);
  }
}

/** The summaries choose and order a page of people, whose days are then computed from the facts. */
export const gridHandler = handle(attendanceApi.grid, async (context) => {
  const { db, input } = context;
  const group = await chosenGroup(context, input.payGroupId);
  const { cutoff, who, now } = await refreshCutoff(context, group, input.period);
  const where = and(who, matchingPeople(db, input), input.onlyExceptions ? gt(summaries.exceptionDays, 0) : undefined);
  const [attendance, [totals]] = await Promise.all([
    db
      .select(listedColumns)
      .from(employees)
      .innerJoin(summaries, summaryOf(cutoff))
      .where(where)
      .orderBy(desc(summaries.exceptionDays), ...BY_NAME)
      .limit(input.limit)
      .offset(input.offset)
      .then((people) => loadAttendance(db, people, cutoff, now)),
    db
      .select({
        total: count(),
        exceptionDays: total(summaries.exceptionDays),
        peopleWithExceptions: count(sql`nullif(${summaries.exceptionDays}, 0)`),
      })
      .from(employees)
      .innerJoin(summaries, summaryOf(cutoff))
      .where(where),
  ]);
  return {
    ...cutoff,
    ...totals!,
    payGroupId: group?.id ?? null,
    rows: attendance.map(({ employee, days }) => ({
      ...employee,
      days: days.map(({ record }) => ({ ...record, firstIn: instantOrNull(record.firstIn) })),
    })),
  };
});
