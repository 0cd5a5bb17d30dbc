import { and, eq, getTableColumns } from 'drizzle-orm';
import { BATCH_ROWS, insertAll, isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { terminalNumbers } from '@/server/db/schema/imports';
import { type Terminal, terminalTaps as taps } from '@/server/db/schema/terminals';
import { loadEmployments } from '@/server/features/employees/history';
import { employeeIdsOf } from '@/server/features/pay-items/employee-ids';
import { isClockWrong, judgeUpload } from '@/server/rules/terminals/tap-time';
import { wasEmployedAt } from '@/server/rules/terminals/taps';
import type { SentTap, TapReader } from '@/server/rules/terminals/uploads';
import type { Context } from '@/server/services/context';
import { lockPeople } from '@/server/services/lock-people';
import { mapInTurns } from '@/server/services/turns';
import { batchesOf } from '@/shared/collections';
import { dateAt } from '@/shared/company-time';
import { ApiError } from '@/shared/contract/api-error';
import { isSendingHistory } from './commands';
import { changeTerminal } from './contact';
import { followTaps, spansOf } from './counted-taps';

/** As many as a large terminal holds. Anyone who has read its label could be sending them. */
const MOST_WAITING_UNPROVEN = 200_000;

type NewTap = typeof taps.$inferInsert;

const keyOf = (terminalNo: string, at: number) => `${terminalNo} ${at}`;

/** Those that are not stored yet, and those that so far came only without the secret and don't count. */
async function sortOutRepeats(db: Db, terminal: Terminal, sent: SentTap[]) {
  const fresh = new Map(sent.map((tap) => [keyOf(tap.terminalNo, tap.at), tap]));
  const nowProven = new Set<SentTap>();
  const { terminalNo, stampedAt, proven, status } = taps;
  for (const batch of batchesOf([...new Set(sent.map(({ at }) => at))], BATCH_ROWS)) {
    const times = batch.map((at) => String(stampedAt.mapToDriverValue(new Date(at))));
    const stored = await db
      .select({ terminalNo, stampedAt, proven, status })
      .from(taps, { forceIndex: 'terminal_taps_once' })
      .where(and(eq(taps.terminalId, terminal.id), isAmong(stampedAt, times)));
    for (const twin of stored) {
      const key = keyOf(twin.terminalNo, +twin.stampedAt);
      const tap = fresh.get(key);
      if (tap && terminal.usesSecret && !twin.proven && twin.status !== 'counted') nowProven.add(tap);
      else fresh.delete(key);
    }
  }
  return { fresh: [...fresh.values()], nowProven };
}

/** Gives whose a tap is: the holder of its number, if they were employed then. */
async function ownerFinder(db: Db, { officeId }: Terminal, sent: SentTap[]) {
  const numbers = [...new Set(sent.map(({ terminalNo }) => terminalNo))];
  const held = await db
    .select()
    .from(terminalNumbers)
    .where(and(eq(terminalNumbers.officeId, officeId), isAmong(terminalNumbers.terminalNo, numbers)));
  const holders = new Map(held.map(({ terminalNo, employeeId }) => [terminalNo, employeeId]));
  const employments = await loadEmployments(db, employeeIdsOf(held));
  return ({ terminalNo, at }: SentTap) => {
    const holder = holders.get(terminalNo);
    return holder && wasEmployedAt(at, employments.get(holder)!) ? holder : undefined;
  };
}

async function refuseFlood(db: Db, terminal: Terminal, more: number) {
  const waiting = await db.$count(taps, and(eq(taps.status, 'waiting'), eq(taps.terminalId, terminal.id)));
  if (waiting + more > MOST_WAITING_UNPROVEN)
    throw new ApiError(429, 'too_many', 'Too many of this terminal’s punches are waiting for HR.');
}

/** Gives what the upload shows of the terminal. */
async function storeTaps(context: Context, terminal: Terminal, sent: SentTap[]): Promise<Partial<Terminal>> {
  const { db } = context;
  const now = context.clock.now();
  const { fresh, nowProven } = await sortOutRepeats(db, terminal, sent);
  if (!fresh.length) return {};
  const proven = terminal.usesSecret;
  if (!proven) await refuseFlood(db, terminal, fresh.length);

  const upload = {
    all: sent.map(({ at }) => at),
    fresh: fresh.map(({ at }) => at),
    mayBeHistory: nowProven.size > 0 || (await isSendingHistory(context, terminal.id)),
  };
  const { clockAheadMin, isBacklog, verdictOn } = judgeUpload(upload, terminal, now);
  const ownerOf = await ownerFinder(db, terminal, fresh);
  const rows = await mapInTurns(fresh, (tap): NewTap | undefined => {
    const { correctedAt, hold: holdForTime } = verdictOn(tap.at);
    const hold = holdForTime ?? (proven ? null : 'unproven');
    if (hold && nowProven.has(tap)) return undefined;
    const employeeId = (!hold && ownerOf(tap)) || null;
    const stampedAt = new Date(tap.at);
    return {
      terminalId: terminal.id,
      terminalNo: tap.terminalNo,
      pressed: tap.pressed,
      stampedAt,
      correctedAt,
      receivedAt: now,
      date: dateAt(correctedAt ?? Math.min(tap.at, +now)),
      proven,
      hold,
      status: employeeId ? 'counted' : 'waiting',
      employeeId,
      at: employeeId ? stampedAt : null,
    };
  });

  const spans = spansOf(rows.flatMap(({ employeeId, stampedAt }) => (employeeId ? { employeeId, at: stampedAt } : [])));
  await lockPeople(db, employeeIdsOf(spans));
  const overwrite = nowProven.size ? Object.values(getTableColumns(taps)) : [];
  await insertAll(db, taps, rows, { overwrite });
  await followTaps(db, spans);
  return {
    ...(clockAheadMin !== undefined && { clockAheadMin, clockReadAt: now }),
    // It may have more to send, so its next polls don't show that it has caught up.
    ...(isBacklog && { onlineSince: now }),
  };
}

/** Takes an upload from a terminal that is locked. A line that can't be read is counted, and holds up no other. */
export async function receiveTaps(
  context: Context,
  terminal: Terminal,
  { lines, read, stamp }: { lines: string[]; read: TapReader; stamp?: string },
) {
  const results = await mapInTurns(lines, read);
  const sent = results.filter((result) => result !== 'unreadable');
  const unreadableLines = results.length - sent.length;
  const shown = await storeTaps(context, terminal, sent);
  // Old firmware's stamp is a time. Resuming from a wrong one would skip real taps.
  const keepsStamp = stamp !== undefined && !isClockWrong(shown.clockAheadMin ?? terminal.clockAheadMin);
  await changeTerminal(context, terminal, {
    ...shown,
    ...(keepsStamp && { tapStamp: stamp }),
    ...(unreadableLines > 0 && { unreadableLines, unreadableAt: context.clock.now() }),
  });
}
