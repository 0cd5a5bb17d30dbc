import { and, eq, getTableColumns, gt, inArray, lt, lte, type SQL, sql } from 'drizzle-orm';
import { BATCH_ROWS, incoming, insertAll, unmappedRows } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { withoutIndex } from '@/server/db/paging';
import { attendanceSummaries as summaries, factRevisions } from '@/server/db/schema/attendance';
import { employees } from '@/server/db/schema/employees';
import { transaction } from '@/server/db/transaction';
import { loadAttendanceFacts } from '@/server/features/time-records/attendance';
import { type AttendanceFacts, computeAttendance } from '@/server/rules/attendance/attendance';
import { countDaysToAttend } from '@/server/rules/attendance/attention';
import { hasPresence, nextChangeAfter, presenceAt, presenceOn } from '@/server/rules/attendance/presence';
import { DAY_SECONDS, defineJob } from '@/server/services/jobs/queue';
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
  on_call: 'c',
  suspended: 's',
  no_in: 'x',
  no_out: 'y',
};
const NOT_EMPLOYED = '-';

const ofEmployee = eq(factRevisions.employeeId, employees.id);
/** Both parts only ever rise, so their sum changes whenever either does. */
const revisionNow = sql`${employees.version} + coalesce(${factRevisions.revision}, 0)`.mapWith(Number);

/** A slow refresh must not overwrite one that saw later facts. */
const UNLESS_NEWER = {
  overwrite: Object.values(getTableColumns(summaries)),
  onlyIf: lte(summaries.revision, incoming(summaries.revision)),
};

function summarise(facts: AttendanceFacts, range: DateRange, now: Minute) {
  const days = computeAttendance(facts, range, now);
  const current = presenceAt(days, now);
  return {
    holdsFrom: now,
    holdsUntil: nextChangeAfter(days, now),
    exceptionDays: countDaysToAttend(days, facts, range),
    presences: days
      .map((day) => (hasPresence(day) ? PRESENCE_LETTERS[presenceOn(day, now).presence] : NOT_EMPLOYED))
      .join(''),
    presenceNow: current?.presence ?? null,
    clockedIn: current?.clockedIn ?? false,
  };
}

interface Summary {
  employeeId: string;
  exceptionDays: number;
  presences: string;
  presenceNow: Presence | null;
  /** The driver gives a number. */
  clockedIn: boolean | number;
}

async function renew(db: Db, ids: string[], { start, end }: DateRange, now: Minute) {
  const renewed = new Map<string, Summary>();
  const reads = batchesOf(ids.toSorted(), BATCH_ROWS).map((some) => async () => {
    // The revision is read before the facts, so a change that races this leaves the summary out of date, not wrong.
    const people = await db
      .select({ id: employees.id, revision: revisionNow })
      .from(employees)
      .leftJoin(factRevisions, ofEmployee)
      .where(inArray(employees.id, some))
      .orderBy(employees.id);
    return loadAttendanceFacts(db, people, { start, end });
  });
  for await (const batch of workingAhead(reads)) {
    const rows = await mapInTurns(batch, (facts) => {
      const { id: employeeId, revision } = facts.employee;
      return { start, end, employeeId, revision, ...summarise(facts, { start, end }, now) };
    });
    await transaction(db, (tx) => insertAll(tx, summaries, rows, UNLESS_NEWER));
    for (const row of rows) renewed.set(row.employeeId, row);
  }
  return renewed;
}

/** Some fields of the summaries of the employees that `who` selects. Only those that no longer hold are computed. */
export async function readSummaries<Field extends keyof Summary>(
  db: Db,
  { who, range, now }: { who: SQL | undefined; range: DateRange; now: Minute },
  fields: Field[],
): Promise<Pick<Summary, Field | 'employeeId'>[]> {
  const holds = and(eq(summaries.revision, revisionNow), lte(summaries.holdsFrom, now), gt(summaries.holdsUntil, now));
  const named = Object.fromEntries(fields.map((field) => [field, sql`${summaries[field]}`.as(field)]));
  const query = db
    .select({
      ...named,
      employeeId: sql<string>`${employees.id}`.as('employeeId'),
      holds: sql<number>`${holds}`.as('holds'),
    })
    .from(employees)
    .leftJoin(factRevisions, ofEmployee)
    .leftJoin(
      summaries,
      and(eq(summaries.start, range.start), eq(summaries.end, range.end), eq(summaries.employeeId, employees.id)),
    )
    .where(withoutIndex(who));
  const stored = (await unmappedRows(db, query)) as (Summary & { holds: number })[];
  const outdated = stored.filter((row) => !row.holds).map(({ employeeId }) => employeeId);
  const renewed = await renew(db, outdated, range, now);
  return stored.map((row) => (row.holds ? row : renewed.get(row.employeeId))).filter((row) => row !== undefined);
}

export const forgetOldSummaries = defineJob({
  kind: 'forget-old-summaries',
  everySeconds: DAY_SECONDS,
  async run({ db, clock }) {
    await db.delete(summaries).where(lt(summaries.holdsUntil, minuteOf(clock.now()) - DAY_MIN));
  },
});
