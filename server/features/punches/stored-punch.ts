import { eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { punches, type StoredPunch } from '@/server/db/schema/punches';
import type { ReviewMark } from '@/shared/api/punch-review';
import { notFound } from '@/shared/contract/api-error';

export async function lockPunch(db: Db, id: string) {
  const [punch] = await db.select().from(punches).where(eq(punches.id, id)).for('update');
  if (!punch) throw notFound('punch');
  return punch;
}

export const changePunch = (db: Db, id: string, changes: Partial<StoredPunch>) =>
  db.update(punches).set(changes).where(eq(punches.id, id));

/** A marked punch goes to HR if it counts. A rejected one goes only when the employee sends it. */
export const resultColumns = (rejectReason: StoredPunch['rejectReason'], marks: ReviewMark[]) =>
  ({
    rejectReason,
    marks,
    status: rejectReason ? 'rejected' : 'accepted',
    inReview: !rejectReason && marks.length > 0,
  }) as const;
