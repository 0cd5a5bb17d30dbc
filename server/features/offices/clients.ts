import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { runCosts } from '@/server/db/schema/labour-costs';

interface Served {
  id: string;
  client: string | null;
}

/** Posted costs stay with the client that they were for, unless the office had none yet or its name is being corrected. */
export async function followClient(db: Db, before: Served, after: Served, isCorrection: boolean) {
  if (before.client === after.client || (before.client && !isCorrection)) return;
  await db
    .update(runCosts)
    .set({ client: after.client })
    .where(and(eq(runCosts.officeId, after.id), sql`${runCosts.client} <=> ${before.client}`));
}
