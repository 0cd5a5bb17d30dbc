import { and, eq, isNotNull, isNull, or, type SQL, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { terminalNumbers } from '@/server/db/schema/imports';
import { terminals, terminalTaps as taps, terminalUsers as users } from '@/server/db/schema/terminals';
import { loadEmployments } from '@/server/features/employees/history';
import { employeeIdsOf } from '@/server/features/pay-items/employee-ids';
import { isAfterArrival } from '@/server/rules/terminals/tap-time';
import { wasEmployedAt } from '@/server/rules/terminals/taps';
import type { Context } from '@/server/services/context';
import { ofPeopleInReach } from '@/server/services/reach';
import { mapInTurns } from '@/server/services/turns';
import type { TapClock } from '@/shared/api/terminals';

/** Who has a waiting tap's number now. */
export const holderId = terminalNumbers.employeeId;

/** Taps whose number nobody has, or someone who meets the condition. */
export const unheldOr = (ofHolders: SQL | undefined) => ofHolders && or(isNull(holderId), ofHolders);

export const seenBy = (context: Context) => unheldOr(ofPeopleInReach(context, holderId));

/** A table of the taps that wait. One is `held` for HR to accept once someone has its number, and else unmatched. */
export function waitingTaps(db: Db, where: SQL | undefined) {
  const { id, terminalId, terminalNo, date, hold, proven, stampedAt, correctedAt, receivedAt } = taps;
  const isHeld = sql<number>`${and(isNotNull(hold), isNotNull(holderId))}`;
  return db
    .select({
      id,
      terminalId,
      terminalNo,
      date,
      hold,
      proven,
      stampedAt,
      correctedAt,
      receivedAt,
      holderId,
      name: users.name,
      isHeld: isHeld.as('is_held'),
      isIgnored: sql<number>`${users.ignored} is true and not ${isHeld}`.as('is_ignored'),
    })
    .from(taps, { forceIndex: 'terminal_taps_by_status' })
    .innerJoin(terminals, eq(terminals.id, terminalId))
    .leftJoin(
      terminalNumbers,
      and(eq(terminalNumbers.officeId, terminals.officeId), eq(terminalNumbers.terminalNo, terminalNo)),
    )
    .leftJoin(users, and(eq(users.terminalId, terminalId), eq(users.terminalNo, terminalNo)))
    .where(and(eq(taps.status, 'waiting'), where))
    .as('waiting');
}

/** Waiting taps whose number someone has, each with the time that it would count at and why it can't, if it can't. */
export async function loadTapsToDecide(db: Db, where: SQL | undefined, timeBy: TapClock) {
  const waiting = waitingTaps(db, and(where, isNotNull(holderId)));
  const { id, hold, proven, stampedAt, correctedAt, receivedAt } = waiting;
  const rows = await db
    .select({ id, hold, proven, stampedAt, correctedAt, receivedAt, employeeId: sql<string>`${waiting.holderId}` })
    .from(waiting)
    .orderBy(stampedAt);
  const employments = await loadEmployments(db, employeeIdsOf(rows));
  return mapInTurns(rows, (tap) => {
    const lacksCorrection = timeBy === 'server' && tap.hold === 'clock' && !tap.correctedAt;
    const at = timeBy === 'server' ? (tap.correctedAt ?? tap.stampedAt) : tap.stampedAt;
    if (lacksCorrection || isAfterArrival(+at, tap.receivedAt)) return { ...tap, at, obstacle: 'no_time' as const };
    const wasEmployed = wasEmployedAt(+at, employments.get(tap.employeeId)!);
    return { ...tap, at, obstacle: wasEmployed ? null : ('not_employed' as const) };
  });
}
