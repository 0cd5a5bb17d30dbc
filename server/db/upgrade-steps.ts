import { sql } from 'drizzle-orm';
import { rowsOf } from './bulk';
import type { Db } from './connection';
import { transaction } from './transaction';

/** A change to stored data that SQL alone can't make. It runs once on each database, an empty one included. */
export interface UpgradeStep {
  /** The database remembers the step by it, so it never changes. */
  name: string;
  /**
   * Does one batch, in a transaction, and gives a bookmark for the next, such as the last id that it handled, or null
   * when nothing is left. The first batch's bookmark is ''.
   */
  runBatch(db: Db, bookmark: string): Promise<string | null>;
}

/** Each batch commits with its bookmark, so a step that is cut off repeats nothing. */
export async function runUpgradeSteps(db: Db, steps: UpgradeStep[]) {
  await db.execute(sql`create table if not exists __upgrade_steps (name varchar(100) primary key, bookmark text)`);
  const begun = await rowsOf<{ name: string; bookmark: string | null }>(db, sql`select * from __upgrade_steps`);

  for (const step of steps) {
    const runBatch = (from: string) =>
      transaction(db, async (tx) => {
        const next = await step.runBatch(tx, from);
        await tx.execute(sql`replace into __upgrade_steps values (${step.name}, ${next})`);
        return next;
      });
    let { bookmark } = begun.find(({ name }) => name === step.name) ?? { bookmark: '' };
    while (bookmark !== null) bookmark = await runBatch(bookmark);
  }
}
