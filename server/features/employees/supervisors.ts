import { and, eq, gte, not, or, sql } from 'drizzle-orm';
import { BATCH_ROWS, isAmong, rowsOf, valueByKey } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { type Employee, employees } from '@/server/db/schema/employees';
import { isActiveOn } from '@/server/db/schema/employments';
import { standIns } from '@/server/db/schema/requests';
import { NO_LONGER_EXISTS } from '@/server/http/references';
import {
  describeLoop,
  findLoops,
  NOT_OWN_SUPERVISOR,
  type ReportingLines,
} from '@/server/rules/people/reporting-lines';
import { type Context, today } from '@/server/services/context';
import { outOfReach, reachedAmong } from '@/server/services/reach';
import { holdsForEveryone } from '@/shared/access';
import { batchesOf, idsOf } from '@/shared/collections';
import { invalid } from '@/shared/contract/api-error';
import { namesById } from './lookup';

export type ReportingLine = Pick<Employee, 'id' | 'supervisorId'>;

const supervisorsIn = (lines: ReportingLine[]) => [...new Set(lines.flatMap(({ supervisorId }) => supervisorId ?? []))];

export async function withSupervisorNames<Person extends ReportingLine>(db: Db, people: Person[]) {
  const names = await namesById(db, supervisorsIn(people));
  return people.map((person) => ({ ...person, supervisorName: names.get(person.supervisorId ?? '') ?? null }));
}

async function refuseUnfitSupervisors(context: Context, ids: string[]) {
  const isReached = await reachedAmong(context, ids, 'people');
  if (ids.some((id) => id !== context.caller.id && !isReached(id))) throw invalid({ supervisorId: NO_LONGER_EXISTS });
  if (await context.db.$count(employees, and(isAmong(employees.id, ids), not(isActiveOn(today(context))!))))
    throw invalid({ supervisorId: 'This person no longer works here. Choose someone else.' });
}

/** A supervisor may get the requests of their reports and of those people's reports, and so may their stand-in. */
async function refuseWideningOwnAccess(context: Context, lines: ReportingLine[]) {
  const { db, caller } = context;
  if (!caller.id || holdsForEveryone(caller.access, 'leave')) return;
  const covered = await db
    .select({ id: standIns.employeeId })
    .from(standIns)
    .where(and(eq(standIns.standInId, caller.id), gte(standIns.dateTo, today(context))));
  const selves: (string | null)[] = [caller.id, ...idsOf(covered)];
  const gained = idsOf(lines.filter(({ supervisorId }) => selves.includes(supervisorId)));
  const below = or(isAmong(employees.id, gained), isAmong(employees.supervisorId, gained));
  if (await db.$count(employees, and(below, outOfReach(context, 'leave'))))
    throw invalid({
      supervisorId: 'This would send you requests that your role doesn’t let you see. Ask an owner to make the change.',
    });
}

/** The lock is shared, so many people can be given one supervisor at once. MariaDB lacks Drizzle's `for share`. */
const holdLines = (db: Db, ids: string[]) =>
  rowsOf<ReportingLine>(
    db,
    sql`select ${employees.id}, ${employees.supervisorId} as supervisorId from ${employees} force index (primary)
        where ${isAmong(employees.id, ids)} lock in share mode`,
  );

/** It locks each line that it climbs, so that two changes at the same moment can't close a loop between them. */
async function refuseLoops(db: Db, changed: ReportingLine[]) {
  const lines: ReportingLines = new Map();
  for (let level = changed; level.length;) {
    for (const { id, supervisorId } of level) lines.set(id, supervisorId);
    const above = supervisorsIn(level).filter((id) => !lines.has(id));
    level = above.length ? await holdLines(db, above) : [];
  }
  const looping = findLoops(lines);
  const closing = changed.find(({ id }) => looping.has(id));
  if (!closing?.supervisorId) return;
  const { id, supervisorId } = closing;
  const names = await namesById(db, [id, supervisorId]);
  throw invalid({
    supervisorId: id === supervisorId ? NOT_OWN_SUPERVISOR : describeLoop(names.get(id)!, names.get(supervisorId)!),
  });
}

/** Checks lines that were just stored, and undoes them by throwing. */
export async function checkReportingLines(context: Context, lines: ReportingLine[]) {
  const supervisorIds = supervisorsIn(lines);
  if (!supervisorIds.length) return;
  await refuseUnfitSupervisors(context, supervisorIds);
  await refuseWideningOwnAccess(context, lines);
  await refuseLoops(context.db, lines);
}

/** The caller raises these people's versions. */
export async function setSupervisors(context: Context, lines: ReportingLine[]) {
  for (const batch of batchesOf(lines, BATCH_ROWS)) {
    const given = valueByKey(
      employees.id,
      batch.map(({ id, supervisorId }) => [id, supervisorId ?? '']),
    );
    await context.db
      .update(employees)
      .set({ supervisorId: sql`nullif(${given}, '')` })
      .where(isAmong(employees.id, idsOf(batch)));
  }
  await checkReportingLines(context, lines);
}
