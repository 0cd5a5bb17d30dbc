import { and, eq, getTableColumns, gt, isNull, lt, lte, ne, or, type SQL, sql } from 'drizzle-orm';
import { BATCH_ROWS, incoming, insertAll } from '@/server/db/bulk';
import { attendanceSummaries as summaries, factRevisions } from '@/server/db/schema/attendance';
import { employees } from '@/server/db/schema/employees';
import { transaction } from '@/server/db/transaction';
import { scheduledColumns } from '@/server/features/schedules/people';
import { loadAttendanceFacts } from '@/server/features/time-records/attendance';
import { computeAttendance } from '@/server/rules/attendance/attendance';
import { nextChangeAfter, presenceAt, presenceOn } from '@/server/rules/attendance/presence';
import type { AttendanceDay } from '@/server/rules/attendance/types';
import type { Context } from '@/server/services/context';
import { defineJob } from '@/server/services/jobs/queue';
import { mapInTurns, workingAhead } from '@/server/services/turns';
import type { Presence } from '@/shared/api/attendance';
import type { DateRange } from '@/shared/calendar';
import { batchesOf } from '@/shared/collections';
import { DAY_MIN, type Minute, minuteOf } from '@/shared/company-time';

export const PRESENCE_LETTERS: Record<Presence, string> = {
  in: 'i',
  late: 't',
  not_in: 'n',
  absent: 'a',
  on_leave: 'l',
  on_business: 'b',
  expected: 'e',
  off: 'o',
};
const NOT_EMPLOYED = '-';

/** Both parts only ever rise, so their sum changes whenever either does. */
const revisionNow = sql`${employees.version} + coalesce(${factRevisions.revision}, 0)`.mapWith(Number);

/** A slow refresh must not overwrite one that saw later facts. */
const UNLESS_NEWER = {
  overwrite: Object.values(getTableColumns(summaries)),
  onlyIf: lte(summaries.revision, incoming(summaries.revision)),
};

/** Joins `employees` to their summaries of a range. */
export const summaryOf = ({ start, end }: DateRange) =>
  and(eq(summaries.start, start), eq(summaries.end, end), eq(summaries.employeeId, employees.id));

function summarise(days: AttendanceDay[], now: Minute) {
  const current = presenceAt(days, now);
  return {
    holdsFrom: now,
    holdsUntil: nextChangeAfter(days, now),
    exceptionDays: days.filter(({ record }) => record.exceptions.length).length,
    presences: days
      .map((day) => (day.plan.employed ? PRESENCE_LETTERS[presenceOn(day, now).presence] : NOT_EMPLOYED))
      .join(''),
    presenceNow: current?.presence ?? null,
    clockedIn: current?.clockedIn ?? false,
  };
}

/** Call it before reading summaries. Of the employees that `who` selects, it computes only those whose summary no longer holds. */
export async function refreshSummaries(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  { start, end }: DateRange,
  who: SQL | undefined,
) {
  const now = minuteOf(clock.now());
  // The revision is read before the facts, so a change that races the refresh leaves the summary out of date, not wrong.
  const outdated = await db
    .select({ ...scheduledColumns, revision: revisionNow })
    .from(employees)
    .leftJoin(factRevisions, eq(factRevisions.employeeId, employees.id))
    .leftJoin(summaries, summaryOf({ start, end }))
    .where(
      and(
        who,
        or(
          isNull(summaries.revision),
          ne(summaries.revision, revisionNow),
          gt(summaries.holdsFrom, now),
          lte(summaries.holdsUntil, now),
        ),
      ),
    )
    .orderBy(employees.id);
  const reads = batchesOf(outdated, BATCH_ROWS).map((people) => () => loadAttendanceFacts(db, people, { start, end }));
  for await (const batch of workingAhead(reads)) {
    const rows = await mapInTurns(batch, (facts) => {
      const { id: employeeId, revision } = facts.employee;
      return { start, end, employeeId, revision, ...summarise(computeAttendance(facts, { start, end }, now), now) };
    });
    await transaction(db, (tx) => insertAll(tx, summaries, rows, UNLESS_NEWER));
  }
  return now;
}

export const forgetOldSummaries = defineJob({
  kind: 'forget-old-summaries',
  everySeconds: 86_400,
  async run({ db, clock }) {
    await db.delete(summaries).where(lt(summaries.holdsUntil, minuteOf(clock.now()) - DAY_MIN));
  },
});
