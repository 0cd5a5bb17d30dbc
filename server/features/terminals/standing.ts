import { and, count, countDistinct, desc, eq, gt, inArray, lte, not, notInArray, or, type SQL, sql } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import { equalsIfGiven } from '@/server/db/paging';
import { employeeOffices, employees } from '@/server/db/schema/employees';
import { terminalNumbers } from '@/server/db/schema/imports';
import { offices } from '@/server/db/schema/offices';
import { type Terminal, terminalCallers, terminals, terminalTaps } from '@/server/db/schema/terminals';
import { officesInReach } from '@/server/features/offices/reach';
import { findPeriod } from '@/server/features/pay-groups/periods';
import { handle } from '@/server/http/handler';
import { isClockWrong, isSilent } from '@/server/rules/terminals/tap-time';
import type { Context } from '@/server/services/context';
import { reachOf } from '@/server/services/reach';
import { type TapHold, terminalApi } from '@/shared/api/terminals';
import { addDays, DAY_MS, HOUR_MS } from '@/shared/calendar';
import { byId } from '@/shared/collections';
import { dateAt } from '@/shared/company-time';
import { findCommand } from './commands';
import { findTerminal } from './lookup';
import { listUnmatched } from './unmatched';
import { holderId, seenBy, unheldOr, waitingTaps } from './waiting';

const UNREADABLE_SHOWN_MS = 7 * DAY_MS;

/** Some terminals, each with how many of the chosen taps need HR. */
async function loadStandings({ db, clock }: Context, which: SQL | undefined, whichTaps: SQL | undefined) {
  const found = await db
    .select({ terminal: terminals, officeName: offices.name })
    .from(terminals)
    .innerJoin(offices, eq(offices.id, terminals.officeId))
    .where(which)
    .orderBy(sql`${terminals.secretHash} is null`, offices.name, terminals.name);
  if (!found.length) return [];
  const ids = found.map(({ terminal }) => terminal.id);
  const waiting = waitingTaps(db, and(isAmong(terminalTaps.terminalId, ids), whichTaps));
  const counts = await db
    .select({ id: waiting.terminalId, taps: count() })
    .from(waiting)
    .where(not(sql`${waiting.isIgnored}`))
    .groupBy(waiting.terminalId)
    .then(byId);
  return found.map(({ terminal, officeName }) => {
    const isRevoked = terminal.secretHash === null;
    return {
      ...terminal,
      officeName,
      isRevoked,
      isSilent: !isRevoked && isSilent(terminal, clock.now()),
      waiting: counts.get(terminal.id)?.taps ?? 0,
    };
  });
}

function listHeldDays(context: Context, { id }: Terminal) {
  const waiting = waitingTaps(context.db, and(eq(terminalTaps.terminalId, id), seenBy(context)));
  const { hold, date } = waiting;
  return context.db
    .select({ hold: sql<TapHold>`${hold}`, date, taps: count(), people: countDistinct(waiting.holderId) })
    .from(waiting)
    .where(sql`${waiting.isHeld}`)
    .groupBy(hold, date)
    .orderBy(desc(date));
}

export const standingHandlers = [
  handle(terminalApi.list, (context) => {
    const which = and(officesInReach(context, 'time'), equalsIfGiven(offices.id, context.input.officeId));
    return loadStandings(context, which, seenBy(context));
  }),

  handle(terminalApi.callers, async (context) => {
    const { db, clock } = context;
    if (reachOf(context) !== 'everyone') return [];
    const isUnknown = notInArray(terminalCallers.serial, db.select({ serial: terminals.serial }).from(terminals));
    return db
      .select()
      .from(terminalCallers)
      .where(and(isUnknown, gt(terminalCallers.lastHeardAt, new Date(+clock.now() - HOUR_MS))))
      .orderBy(terminalCallers.serial);
  }),

  handle(terminalApi.get, async (context) => {
    const terminal = await findTerminal(context, context.input.id);
    const { id, clockAheadMin, clockReadAt, unreadableLines, unreadableAt } = terminal;
    const [[standing], history, heldDays, unmatched] = await Promise.all([
      loadStandings(context, eq(terminals.id, id), seenBy(context)),
      findCommand(context, id, 'history'),
      listHeldDays(context, terminal),
      listUnmatched(context, terminal),
    ]);
    const hasUnreadable = unreadableAt && +context.clock.now() - +unreadableAt < UNREADABLE_SHOWN_MS;
    return {
      ...standing!,
      clock: clockReadAt && { aheadMin: clockAheadMin!, readAt: clockReadAt, isWrong: isClockWrong(clockAheadMin) },
      unreadable: hasUnreadable ? { lines: unreadableLines, at: unreadableAt } : null,
      history: history ? { start: history.start!, end: history.end!, status: history.status } : null,
      heldDays,
      unmatched,
    };
  }),

  handle(terminalApi.ofRun, async (context) => {
    const { db, input } = context;
    const { payGroupId, end } = await findPeriod(db, input.id);
    const members = db.select({ id: employees.id }).from(employees).where(eq(employees.payGroupId, payGroupId));
    const isAtTheirOffice = or(
      ...[employeeOffices, terminalNumbers].map((table) =>
        inArray(offices.id, db.select({ id: table.officeId }).from(table).where(inArray(table.employeeId, members))),
      ),
    );
    // The period's last night shift ends on the day after it.
    const lastDate = addDays(end, 1);
    const mayBeTheirs = and(lte(terminalTaps.date, lastDate), unheldOr(inArray(holderId, members)));
    return (await loadStandings(context, isAtTheirOffice, mayBeTheirs))
      .map((each) => ({ ...each, isSilent: each.isSilent && dateAt(each.lastHeardAt ?? each.approvedAt) <= lastDate }))
      .filter((each) => each.isSilent || each.waiting);
  }),
];
