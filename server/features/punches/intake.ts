import { sql } from 'drizzle-orm';
import { BATCH_ROWS, insertAll, isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { punches, type StoredPunch } from '@/server/db/schema/punches';
import { markFactsChanged } from '@/server/services/fact-changes';
import { notePayAdded, notePayChanges, notePayRemoved } from '@/server/services/pay-changes/record';
import { meansToCut } from '@/server/services/trial';
import type { ReviewMark } from '@/shared/api/punch-review';
import { batchesOf, groupBy, idsOf } from '@/shared/collections';
import { dateAt } from '@/shared/company-time';
import { notFound } from '@/shared/contract/api-error';
import { translatable } from '@/shared/translate';

// Every source stores and changes punches through here, in its own transaction, so that none can leave pay out of date.

export type NewPunch = typeof punches.$inferInsert;

type Moment = Pick<StoredPunch, 'employeeId' | 'at'>;

/** Marks each person once, from the first of their punches. */
async function markDaysOf(db: Db, changed: Moment[]) {
  const inOrder = changed.toSorted((a, b) => +a.at - +b.at);
  const firsts = [...groupBy(inOrder, ({ employeeId }) => employeeId).values()].map((own) => own[0]!);
  for (const ofDate of groupBy(firsts, ({ at }) => dateAt(at)).values()) {
    const employeeIds = ofDate.map(({ employeeId }) => employeeId);
    await markFactsChanged(db, employeeIds, ofDate[0]!.at);
  }
}

/** Facts are marked only after the last batch, since each mark holds up that person's other punches until the commit. */
export async function storePunchBatches(db: Db, batches: Iterable<NewPunch[]> | AsyncIterable<NewPunch[]>) {
  const firstAccepted = new Map<string, Date>();
  for await (const batch of batches) {
    await insertAll(db, punches, batch);
    for (const { employeeId, at, status } of batch)
      if (status === 'accepted' && at <= (firstAccepted.get(employeeId) ?? at)) firstAccepted.set(employeeId, at);
  }
  const changes = [...firstAccepted].map(([employeeId, at]) => ({ employeeId, at }));
  await markDaysOf(db, changes);
}

export function storePunches(db: Db, made: NewPunch[]) {
  notePayAdded(db, 'punch', made);
  return storePunchBatches(db, [made]);
}

/** In the order of their ids, so that two writes can't deadlock. */
export async function lockPunches(db: Db, ids: string[]) {
  const locked: StoredPunch[] = [];
  for (const batch of batchesOf(ids.toSorted(), BATCH_ROWS))
    locked.push(
      ...(await db.select().from(punches, { forceIndex: 'primary' }).where(isAmong(punches.id, batch)).for('update')),
    );
  return locked;
}

export async function lockPunch(db: Db, id: string) {
  const [punch] = await lockPunches(db, [id]);
  if (!punch) throw notFound(translatable('punch'));
  return punch;
}

/** Whose a punch is, and its time, never change. */
type PunchChanges = Partial<Omit<StoredPunch, 'id' | 'employeeId' | 'at'>>;

/** Takes punches that are locked. */
export async function changePunches(db: Db, locked: StoredPunch[], changes: PunchChanges) {
  for (const batch of batchesOf(idsOf(locked), BATCH_ROWS))
    await db
      .update(punches)
      .set({ ...changes, version: sql`${punches.version} + 1` })
      .where(isAmong(punches.id, batch));
  notePayChanges(
    db,
    'punch',
    locked.map((punch) => ({ before: punch, after: { ...punch, ...changes } })),
  );
  const counts = (status: StoredPunch['status']) => status === 'accepted';
  const flipped = locked.filter(({ status }) => counts(status) !== counts(changes.status ?? status));
  await markDaysOf(db, flipped);
  if (flipped.some(({ status }) => counts(status))) meansToCut(db);
}

export const changePunch = (db: Db, punch: StoredPunch, changes: PunchChanges) => changePunches(db, [punch], changes);

type Reading = Moment & Pick<StoredPunch, 'id' | 'type' | 'typeInferred'>;

/** For a terminal's punches that later taps show in another light. Nobody has decided on them, so they keep their version. */
export async function rereadPunches(db: Db, { changed, removed }: Record<'changed' | 'removed', Reading[]>) {
  for (const alike of groupBy(changed, ({ type, typeInferred }) => `${type} ${typeInferred}`).values()) {
    const { type, typeInferred } = alike[0]!;
    for (const ids of batchesOf(idsOf(alike), BATCH_ROWS))
      await db.update(punches).set({ type, typeInferred }).where(isAmong(punches.id, ids));
  }
  for (const ids of batchesOf(idsOf(removed), BATCH_ROWS)) await db.delete(punches).where(isAmong(punches.id, ids));
  await markDaysOf(db, [...changed, ...removed]);
}

/** For punches that were typed in the timesheet, when their day is typed again. The audit log keeps what they were. */
export function withdrawPunches(db: Db, typed: StoredPunch[]) {
  notePayRemoved(db, 'punch', typed);
  return rereadPunches(db, { changed: [], removed: typed });
}

/** A marked punch goes to HR if it counts. One that is rejected for its place or face goes only when the employee sends it. */
export const resultColumns = (rejectReason: StoredPunch['rejectReason'], marks: ReviewMark[]) =>
  ({
    rejectReason,
    marks,
    status: rejectReason ? 'rejected' : 'accepted',
    inReview: !rejectReason && marks.length > 0,
  }) as const;
