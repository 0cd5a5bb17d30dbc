import type { Db } from '@/server/db/connection';
import { lawTables } from '@/server/db/schema/law';
import { LAW } from '@/server/rules/statutory/tables';
import { type Law, LAW_KINDS } from '@/shared/api/law';
import { codesOf } from '@/shared/collections';

/** The tables that Tapat ships, with those that HR has added. */
export async function loadLaw(db: Db): Promise<Law> {
  const added = await db.select().from(lawTables).orderBy(lawTables.id);
  const tablesOf = (kind: keyof Law) =>
    [...LAW[kind], ...added.filter((row) => row.kind === kind).map(({ id, figures }) => ({ ...figures, id }))].sort(
      (a, b) => a.from.localeCompare(b.from),
    );
  return Object.fromEntries(codesOf(LAW_KINDS).map((kind) => [kind, tablesOf(kind)])) as Law;
}
