import { hash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import { type Terminal, terminalCallers, terminals } from '@/server/db/schema/terminals';
import { contactAfterCall } from '@/server/rules/terminals/tap-time';
import { atomically, type Context } from '@/server/services/context';
import { ApiError } from '@/shared/contract/api-error';
import { lockTerminal } from './lookup';
import { hashOfSecret } from './secrets';

const CALLER_SLOTS = 16;

/** A terminal that is refused keeps its taps, and sends them again. */
export const notApproved = () => new ApiError(401, 'unknown_terminal', 'HR has not approved this terminal here.');

/** Anyone can read a serial number off the label, so it is not enough for a terminal that has shown it can do better. */
const admits = ({ secretHash, usesSecret }: Terminal, secret: string | undefined) =>
  secretHash !== null && (secret === undefined ? !usesSecret : hashOfSecret(secret) === secretHash);

export async function findCaller({ db }: Context, serial: string, secret: string | undefined) {
  const [terminal] = await db.select().from(terminals).where(eq(terminals.serial, serial));
  return terminal && admits(terminal, secret) ? terminal.id : undefined;
}

export function noteRefusedCaller({ db, clock }: Context, serial: string) {
  const slot = hash('sha256', serial, 'buffer').readUInt8() % CALLER_SLOTS;
  return insertAll(db, terminalCallers, [{ slot, serial, lastHeardAt: clock.now() }], {
    overwrite: [terminalCallers.serial, terminalCallers.lastHeardAt],
  });
}

interface Call {
  terminalId: string;
  secret: string | undefined;
  isPoll: boolean;
}

/** Notes a terminal's call and does its work, in one transaction. So nothing is acknowledged before it is saved. */
export const takeCall = <Result>(
  outer: Context,
  { terminalId, secret, isPoll }: Call,
  work: (context: Context, terminal: Terminal) => Promise<Result> | Result,
) =>
  atomically(outer, async (context) => {
    const terminal = await lockTerminal(context.db, terminalId);
    if (!admits(terminal, secret)) throw notApproved();
    const isFirstProof = secret !== undefined && !terminal.usesSecret;
    const heard = {
      ...contactAfterCall(terminal, context.clock.now(), { isPoll }),
      // Stamps that came without the secret could be anyone's, and would make it skip taps.
      ...(isFirstProof && { usesSecret: true, tapStamp: null, userStamp: null }),
    };
    await changeTerminal(context, terminal, heard);
    return work(context, { ...terminal, ...heard });
  });

export async function changeTerminal({ db }: Context, { id }: Terminal, changes: Partial<Terminal>) {
  if (Object.keys(changes).length) await db.update(terminals).set(changes).where(eq(terminals.id, id));
}
