import { and, eq, gt, inArray, lt, or } from 'drizzle-orm';
import { type TerminalCommand, terminalCommands as commands } from '@/server/db/schema/terminals';
import { commandSpellings } from '@/server/rules/terminals/answers';
import { readResultLine } from '@/server/rules/terminals/uploads';
import type { Context } from '@/server/services/context';
import { mapInTurns } from '@/server/services/turns';
import { type DateRange, MINUTE_MS } from '@/shared/calendar';

/** A command with no result after this long is sent again. */
const ANSWER_WITHIN_MS = 10 * MINUTE_MS;
const MOST_SENDINGS = 3;

const overdueBefore = ({ clock }: Context) => new Date(+clock.now() - ANSWER_WITHIN_MS);

const changeCommand = ({ db, clock }: Context, { id }: TerminalCommand, changes: Partial<TerminalCommand>) =>
  db
    .update(commands)
    .set({ ...changes, changedAt: clock.now() })
    .where(eq(commands.id, id));

const spellingsOf = ({ clock }: Context, command: TerminalCommand) =>
  commandSpellings(command, clock.now())[command.kind];

export async function findCommand({ db }: Context, terminalId: string, kind: TerminalCommand['kind']) {
  const [command] = await db
    .select()
    .from(commands)
    .where(and(eq(commands.terminalId, terminalId), eq(commands.kind, kind)));
  return command;
}

/** It takes the place of the last one of its kind. */
export async function queueCommand(
  context: Context,
  terminalId: string,
  kind: TerminalCommand['kind'],
  days?: DateRange,
) {
  const { db, clock } = context;
  const last = await findCommand(context, terminalId, kind);
  if (last) await db.delete(commands).where(eq(commands.id, last.id));
  await db.insert(commands).values({ terminalId, kind, ...days, status: 'queued', changedAt: clock.now() });
}

/** The lines that answer a poll. */
export async function sendCommands(context: Context, terminalId: string) {
  const isOverdue = and(eq(commands.status, 'sent'), lt(commands.changedAt, overdueBefore(context)));
  const due = await context.db
    .select()
    .from(commands)
    .where(and(eq(commands.terminalId, terminalId), or(eq(commands.status, 'queued'), isOverdue)))
    .orderBy(commands.id);
  const lines: string[] = [];
  for (const command of due) {
    const isGivenUp = command.sendings >= MOST_SENDINGS;
    await changeCommand(context, command, { status: isGivenUp ? 'failed' : 'sent', sendings: command.sendings + 1 });
    if (!isGivenUp) lines.push(`C:${command.id}:${spellingsOf(context, command)[command.spelling]}`);
  }
  return lines;
}

export async function takeResults(context: Context, terminalId: string, lines: string[]) {
  const results = await mapInTurns(lines, readResultLine);
  const sent = await context.db
    .select()
    .from(commands)
    .where(and(eq(commands.terminalId, terminalId), eq(commands.status, 'sent')));
  for (const command of sent) {
    const result = results.find(({ id }) => id === command.id);
    if (!result) continue;
    const spelling = command.spelling + 1;
    if (result.succeeded) await changeCommand(context, command, { status: 'done' });
    else if (!spellingsOf(context, command)[spelling]) await changeCommand(context, command, { status: 'failed' });
    else await changeCommand(context, command, { status: 'queued', spelling, sendings: 0 });
  }
}

/** Earlier taps come as ordinary uploads, before the command's result or soon after it. */
export async function isSendingHistory(context: Context, terminalId: string) {
  const isJustDone = and(eq(commands.status, 'done'), gt(commands.changedAt, overdueBefore(context)));
  const asked = and(
    eq(commands.terminalId, terminalId),
    inArray(commands.kind, ['history', 'recent_taps']),
    or(eq(commands.status, 'sent'), isJustDone),
  );
  return (await context.db.$count(commands, asked)) > 0;
}
