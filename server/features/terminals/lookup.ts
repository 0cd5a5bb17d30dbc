import { eq } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { terminals } from '@/server/db/schema/terminals';
import { reachesOffice } from '@/server/features/offices/reach';
import type { Context } from '@/server/services/context';
import { reachOf } from '@/server/services/reach';
import { idsOf } from '@/shared/collections';
import { notFound } from '@/shared/contract/api-error';

// Whatever stores or decides a terminal's taps locks the terminal first, and then their people.

export async function lockTerminal(db: Db, id: string) {
  const [terminal] = await db.select().from(terminals).where(eq(terminals.id, id)).for('update');
  if (!terminal) throw notFound('terminal');
  return terminal;
}

export async function lockTerminalsAt(db: Db, officeId: string) {
  const { id } = terminals;
  const ids = idsOf(await db.select({ id }).from(terminals).where(eq(terminals.officeId, officeId)));
  return idsOf(await db.select({ id }).from(terminals).where(isAmong(id, ids)).orderBy(id).for('update'));
}

export async function findTerminal(context: Context, id: string) {
  const [terminal] = await context.db.select().from(terminals).where(eq(terminals.id, id));
  if (!terminal || !reachesOffice(context, terminal.officeId, 'time')) throw notFound('terminal');
  return terminal;
}

/** For all who work there, and not only for a department or a pay group. */
export function keepsTimeAt(context: Context, officeId: string) {
  const reach = reachOf(context, 'time');
  return reach === 'everyone' || reach.offices.includes(officeId);
}
