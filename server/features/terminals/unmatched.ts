import { and, count, desc, eq, max, not, sql } from 'drizzle-orm';
import { employees } from '@/server/db/schema/employees';
import { terminalNumbers } from '@/server/db/schema/imports';
import { type Terminal, terminalTaps } from '@/server/db/schema/terminals';
import { loadEmployments } from '@/server/features/employees/history';
import { employeeIdsOf } from '@/server/features/pay-items/employee-ids';
import { listedColumns } from '@/server/features/schedules/people';
import { holderFinder } from '@/server/rules/terminals/likely-holder';
import { wasEmployedAt } from '@/server/rules/terminals/taps';
import type { Context } from '@/server/services/context';
import { inReach } from '@/server/services/reach';
import { mapInTurns } from '@/server/services/turns';
import { byId } from '@/shared/collections';
import { keepsTimeAt } from './lookup';
import { seenBy, waitingTaps } from './waiting';

const MOST_LISTED = 500;

function loadNumbers(context: Context, { id }: Terminal) {
  const waiting = waitingTaps(context.db, and(eq(terminalTaps.terminalId, id), seenBy(context)));
  const { terminalNo, name, holderId } = waiting;
  const ignored = sql`max(${waiting.isIgnored})`.mapWith((flag) => Number(flag) === 1);
  return context.db
    .select({
      terminalNo,
      name,
      holderId,
      ignored,
      taps: count(),
      held: count(waiting.hold),
      lastDate: sql`max(${waiting.date})`.mapWith(terminalTaps.date),
      lastAt: sql`max(${waiting.stampedAt})`.mapWith(terminalTaps.stampedAt),
    })
    .from(waiting)
    .where(not(sql`${waiting.isHeld}`))
    .groupBy(terminalNo, name, holderId)
    .orderBy(ignored, desc(max(waiting.date)), sql`length(${terminalNo})`, terminalNo);
}

/** The numbers whose taps wait for an owner, each with a guess at who that is. */
export async function listUnmatched(context: Context, terminal: Terminal) {
  const { db } = context;
  const numbers = await loadNumbers(context, terminal);
  if (!numbers.length) return { rows: [], total: 0 };
  const listed = numbers.slice(0, MOST_LISTED);
  const { firstName, middleName, lastName, suffix } = employees;
  const [people, held, employments] = await Promise.all([
    db
      .select({ ...listedColumns, firstName, middleName, lastName, suffix })
      .from(employees)
      .where(inReach(context)),
    db.select().from(terminalNumbers).where(eq(terminalNumbers.officeId, terminal.officeId)),
    loadEmployments(
      db,
      listed.flatMap(({ holderId }) => holderId ?? []),
    ),
  ]);
  const known = byId(people);
  const taken = new Set(employeeIdsOf(held));
  const likelyHolder = holderFinder(people.filter(({ id }) => !taken.has(id)));
  const seesNames = keepsTimeAt(context, terminal.officeId);

  const rows = await mapInTurns(listed, ({ holderId, lastAt, ...number }) => {
    // A masterlist can give the number to someone after its taps came.
    const holder = known.get(holderId ?? '');
    const isTheirs = holder && wasEmployedAt(+lastAt, employments.get(holder.id)!);
    return {
      ...number,
      name: seesNames ? number.name : null,
      notEmployed: holder && !isTheirs ? holder.name : null,
      likely: isTheirs ? { ...holder, by: 'terminal_number' as const } : likelyHolder(number.terminalNo, number.name),
    };
  });
  return { rows, total: numbers.length };
}
