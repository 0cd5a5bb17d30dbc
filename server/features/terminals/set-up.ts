import { insertAll } from '@/server/db/bulk';
import { newId } from '@/server/db/columns';
import { brokenUniqueKey } from '@/server/db/errors';
import { type Terminal, terminals, terminalUsers } from '@/server/db/schema/terminals';
import { handle, type RequestContext } from '@/server/http/handler';
import { refuseMissingReferences } from '@/server/http/references';
import type { Context } from '@/server/services/context';
import { terminalApi } from '@/shared/api/terminals';
import { conflict, invalid, notFound } from '@/shared/contract/api-error';
import { queueCommand } from './commands';
import { changeTerminal } from './contact';
import { keepsTimeAt, lockTerminal } from './lookup';
import { newSecret } from './secrets';

function blameSerial(error: unknown): never {
  throw brokenUniqueKey(error) ? invalid({ serial: 'A terminal in the list already has this serial number.' }) : error;
}

/** Also names it in the audit log. */
async function lockOwnTerminal(context: Context & Pick<RequestContext, 'audit'>, id: string) {
  const terminal = await lockTerminal(context.db, id);
  if (!keepsTimeAt(context, terminal.officeId)) throw notFound('terminal');
  context.audit({ subject: terminal.name });
  return terminal;
}

function refuseIfRevoked({ name, secretHash }: Terminal) {
  if (!secretHash) throw conflict('revoked', `${name} is revoked.`);
}

const publicUrlOf = ({ settings }: Context) => settings.PUBLIC_URL ?? null;

export const setUpHandlers = [
  handle(terminalApi.approve, async (context) => {
    const { db, clock, input, audit } = context;
    await refuseMissingReferences(db, terminals, input);
    const id = newId();
    const { secretHash, secretPath } = newSecret();
    await db
      .insert(terminals)
      .values({ ...input, id, secretHash, approvedAt: clock.now() })
      .catch(blameSerial);
    await queueCommand(context, id, 'names');
    audit({ subject: input.name });
    return { id, secretPath, publicUrl: publicUrlOf(context) };
  }),

  handle(terminalApi.update, async (context) => {
    const { id, ...after } = context.input;
    const terminal = await lockOwnTerminal(context, id);
    await refuseMissingReferences(context.db, terminals, after);
    await changeTerminal(context, terminal, after).catch(blameSerial);
    const { officeId, name, serial } = terminal;
    context.audit({ subject: name, before: { officeId, name, serial }, after });
  }),

  handle(terminalApi.renew, async (context) => {
    const terminal = await lockOwnTerminal(context, context.input.id);
    const { secretHash, secretPath } = newSecret();
    // What was tapped while it was revoked is then from before its approval, and waits for HR.
    const approvedAt = terminal.secretHash ? terminal.approvedAt : context.clock.now();
    await changeTerminal(context, terminal, { secretHash, approvedAt, usesSecret: false });
    return { id: terminal.id, secretPath, publicUrl: publicUrlOf(context) };
  }),

  handle(terminalApi.revoke, async (context) => {
    const terminal = await lockOwnTerminal(context, context.input.id);
    refuseIfRevoked(terminal);
    await changeTerminal(context, terminal, { secretHash: null, usesSecret: false });
  }),

  handle(terminalApi.askForHistory, async (context) => {
    const { id, ...days } = context.input;
    const terminal = await lockOwnTerminal(context, id);
    refuseIfRevoked(terminal);
    if (terminal.isAccessControl)
      throw conflict('not_supported', 'An access-control terminal can’t be asked. Import its log instead.');
    await queueCommand(context, id, 'history', days);
  }),

  handle(terminalApi.setClock, async (context) => {
    const terminal = await lockOwnTerminal(context, context.input.id);
    refuseIfRevoked(terminal);
    // Some ignore the time unless the zone comes first.
    await queueCommand(context, terminal.id, 'zone');
    await queueCommand(context, terminal.id, 'clock');
  }),

  handle(terminalApi.ignoreNumber, async (context) => {
    const { id: terminalId, ...user } = context.input;
    await lockOwnTerminal(context, terminalId);
    await insertAll(context.db, terminalUsers, [{ terminalId, ...user }], { overwrite: [terminalUsers.ignored] });
  }),
];
