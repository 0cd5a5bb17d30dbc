import { eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { groupPremiums, lawTables } from '@/server/db/schema/law';
import { LAW } from '@/server/rules/statutory/tables';
import { type Law, LAW_KINDS } from '@/shared/api/law';
import { codesOf } from '@/shared/collections';

/** The tables that Tapat ships, with those that HR has added, oldest first. */
const withShipped = (kind: keyof Law, added: (typeof lawTables.$inferSelect)[]) =>
  [...LAW[kind], ...added.filter((row) => row.kind === kind).map(({ id, figures }) => ({ ...figures, id }))].sort(
    (a, b) => a.from.localeCompare(b.from),
  );

export async function loadLaw(db: Db): Promise<Law> {
  const added = await db.select().from(lawTables).orderBy(lawTables.id);
  return Object.fromEntries(codesOf(LAW_KINDS).map((kind) => [kind, withShipped(kind, added)])) as Law;
}

/** All that attendance needs of the law. */
export async function loadPremiums(db: Db) {
  const added = await db.select().from(lawTables).where(eq(lawTables.kind, 'premiums')).orderBy(lawTables.id);
  return withShipped('premiums', added) as Law['premiums'];
}

/** Oldest first. Of a group's two tables with one date, the later added is in force. */
export const loadGroupPremiums = (db: Db) =>
  db.select().from(groupPremiums).orderBy(groupPremiums.from, groupPremiums.id);
