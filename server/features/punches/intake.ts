import { eq } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { punches, type StoredPunch } from '@/server/db/schema/punches';
import { markFactsChanged } from '@/server/services/fact-changes';
import { notePayAdded, notePayChanges } from '@/server/services/pay-changes/record';
import { meansToCut } from '@/server/services/trial';
import type { ReviewMark } from '@/shared/api/punch-review';
import { groupBy } from '@/shared/collections';
import { dateAt } from '@/shared/company-time';
import { notFound } from '@/shared/contract/api-error';

// Every source stores and changes punches through here, in its own transaction, so that none can leave pay out of date.

export type NewPunch = typeof punches.$inferInsert;

/** Facts are marked only after the last batch, since each mark holds up that person's other punches until the commit. */
export async function storePunchBatches(db: Db, batches: Iterable<NewPunch[]> | AsyncIterable<NewPunch[]>) {
  const firstAccepted = new Map<string, Date>();
  for await (const batch of batches) {
    await insertAll(db, punches, batch);
    for (const { employeeId, at, status } of batch)
      if (status === 'accepted' && at <= (firstAccepted.get(employeeId) ?? at)) firstAccepted.set(employeeId, at);
  }
  const changes = [...firstAccepted].map(([employeeId, at]) => ({ employeeId, at })).sort((a, b) => +a.at - +b.at);
  for (const ofDate of groupBy(changes, ({ at }) => dateAt(at)).values()) {
    const employeeIds = ofDate.map(({ employeeId }) => employeeId);
    await markFactsChanged(db, employeeIds, ofDate[0]!.at);
  }
}

export function storePunches(db: Db, made: NewPunch[]) {
  notePayAdded(db, 'punch', made);
  return storePunchBatches(db, [made]);
}

export async function lockPunch(db: Db, id: string) {
  const [punch] = await db.select().from(punches).where(eq(punches.id, id)).for('update');
  if (!punch) throw notFound('punch');
  return punch;
}

/** Takes a punch from `lockPunch`. Whose it is, and its time, never change. */
export async function changePunch(
  db: Db,
  punch: StoredPunch,
  changes: Partial<Omit<StoredPunch, 'id' | 'employeeId' | 'at'>>,
) {
  await db
    .update(punches)
    .set({ ...changes, version: punch.version + 1 })
    .where(eq(punches.id, punch.id));
  notePayChanges(db, 'punch', [{ before: punch, after: { ...punch, ...changes } }]);
  const counted = punch.status === 'accepted';
  const counts = (changes.status ?? punch.status) === 'accepted';
  if (counts !== counted) await markFactsChanged(db, [punch.employeeId], punch.at);
  if (counted && !counts) meansToCut(db);
}

/** A marked punch goes to HR if it counts. A rejected one goes only when the employee sends it. */
export const resultColumns = (rejectReason: StoredPunch['rejectReason'], marks: ReviewMark[]) =>
  ({
    rejectReason,
    marks,
    status: rejectReason ? 'rejected' : 'accepted',
    inReview: !rejectReason && marks.length > 0,
  }) as const;
