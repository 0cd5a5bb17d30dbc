import { and, eq, gt, inArray, isNull, max, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { messages } from '@/server/db/schema/messages';
import { transaction } from '@/server/db/transaction';
import { findEmployee } from '@/server/features/employees/lookup';
import { presentMessagesTo, type Reader } from './present';

const MOST_AT_ONCE = 100;

async function lastPosition(db: Db, employeeId: string) {
  const [last] = await db
    .select({ position: max(messages.position) })
    .from(messages)
    .where(eq(messages.employeeId, employeeId));
  return last?.position ?? 0;
}

async function unplacedIds(db: Db, employeeId: string) {
  const rows = await db
    .select({ id: messages.id })
    .from(messages)
    .where(and(eq(messages.employeeId, employeeId), isNull(messages.position)))
    .orderBy(messages.id);
  return rows.map(({ id }) => id);
}

/** Ids are given out before their transactions commit, so a cursor over ids would skip a slow one. Positions come after. */
async function placeNewMessages(db: Db, employeeId: string) {
  if (!(await unplacedIds(db, employeeId)).length) return;
  await transaction(db, async (tx) => {
    await findEmployee(tx, employeeId, { lock: true });
    const ids = await unplacedIds(tx, employeeId);
    if (!ids.length) return;
    const position = sql`${await lastPosition(tx, employeeId)} + field(${messages.id}, ${sql.join(
      ids.map((id) => sql`${id}`),
      sql`, `,
    )})`;
    await tx.update(messages).set({ position }).where(inArray(messages.id, ids));
  });
}

export async function collectMessages(db: Db, reader: Reader, after: number | undefined) {
  const { employeeId } = reader.actor;
  await placeNewMessages(db, employeeId);
  const last = await lastPosition(db, employeeId);
  // A cursor is ahead of the messages when the database was restored from a backup.
  if (after === undefined || after >= last) return { messages: [], cursor: last };
  const found = await db
    .select()
    .from(messages)
    .where(and(eq(messages.employeeId, employeeId), gt(messages.position, after)))
    .orderBy(messages.position)
    .limit(MOST_AT_ONCE);
  return { messages: presentMessagesTo(reader, found), cursor: found.at(-1)?.position ?? last };
}
