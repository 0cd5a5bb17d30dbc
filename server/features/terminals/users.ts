import { and, eq, exists, sql } from 'drizzle-orm';
import { incoming, insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { terminalNumbers } from '@/server/db/schema/imports';
import { type Terminal, terminals, terminalUsers as users } from '@/server/db/schema/terminals';
import { readUserLine, saysClockWasSet } from '@/server/rules/terminals/uploads';
import { type Context, today } from '@/server/services/context';
import { mapInTurns } from '@/server/services/turns';
import { addDays } from '@/shared/calendar';
import { queueCommand } from './commands';
import { changeTerminal } from './contact';

/** Names only suggest matches, so any beyond these are let go. */
const MOST_NAMES = 20_000;
const DAYS_ASKED_AGAIN = 2;

async function storeNames(db: Db, terminalId: string, lines: string[]) {
  const named = await mapInTurns(lines, readUserLine);
  if (!named.length) return;
  const room = Math.max(0, MOST_NAMES - (await db.$count(users, eq(users.terminalId, terminalId))));
  const rows = named.slice(0, room).map((user) => ({ ...user, terminalId, ignored: false }));
  // A number that gets another name may now be an employee's, so it is ignored no longer.
  const isRenamed = sql`not ${users.name} <=> ${incoming(users.name)}`;
  await insertAll(db, users, rows, { overwrite: [users.ignored, users.name], onlyIf: isRenamed });
}

/** Takes a terminal's users, or its log of changes. */
export async function receiveUsers(context: Context, terminal: Terminal, lines: string[], stamp: string | undefined) {
  await storeNames(context.db, terminal.id, lines);
  if (stamp) await changeTerminal(context, terminal, { userStamp: stamp });
  // Old firmware can skip taps after its clock is set.
  if (lines.some(saysClockWasSet)) {
    const end = today(context);
    await queueCommand(context, terminal.id, 'recent_taps', { start: addDays(end, -DAYS_ASKED_AGAIN), end });
  }
}

/** Selects the terminals' users who are this person. */
export const isUserOf = (db: Db, employeeId: string) =>
  exists(
    db
      .select({ id: terminals.id })
      .from(terminalNumbers)
      .innerJoin(terminals, eq(terminals.officeId, terminalNumbers.officeId))
      .where(
        and(
          eq(terminalNumbers.employeeId, employeeId),
          eq(terminalNumbers.terminalNo, users.terminalNo),
          eq(terminals.id, users.terminalId),
        ),
      ),
  );
