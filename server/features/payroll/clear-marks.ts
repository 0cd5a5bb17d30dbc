import { inArray, sql } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import { BATCH_ROWS, incoming } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employments } from '@/server/db/schema/employments';
import { employmentFactChanges, factChanges } from '@/server/db/schema/fact-changes';
import { addMonths } from '@/shared/calendar';
import { batchesOf, byId, idsOf } from '@/shared/collections';
import { dateAt } from '@/shared/company-time';
import type { Payee } from './payees';

/** Deletes the marks that no write has raised since they were read, and gives their owners. */
async function clearUnraised<Owner extends Pick<Payee, 'id' | 'change'>>(
  db: Db,
  table: typeof factChanges | typeof employmentFactChanges,
  key: MySqlColumn,
  owners: Owner[],
) {
  const marked = owners.filter(({ change }) => change);
  if (!marked.length) return [];
  const marks = await db
    .select({ id: sql<string>`${key}`, revision: table.revision })
    .from(table)
    .where(inArray(key, idsOf(marked)))
    .for('update');
  const revisions = new Map(marks.map(({ id, revision }) => [id, revision]));
  const cleared = marked.filter(({ id, change }) => revisions.get(id) === change?.revision);
  await db.delete(table).where(inArray(key, idsOf(cleared)));
  return cleared;
}

async function markEmployments(db: Db, marks: { employmentId: string; since: Date }[]) {
  const { since, revision } = employmentFactChanges;
  for (const some of batchesOf(marks, BATCH_ROWS))
    await db
      .insert(employmentFactChanges)
      .values(some.map((mark) => ({ ...mark, revision: 1 })))
      .onDuplicateKeyUpdate({
        set: { since: sql`least(${since}, ${incoming(since)})`, revision: sql`${revision} + 1` },
      });
}

/** An absence writes no fact, so the next run is told here to look again at the days that were paid ahead. */
export const markDaysPaidAhead = (db: Db, payees: Payee[], since: Date) =>
  markEmployments(
    db,
    payees.flatMap((payee) => payee.employments.map(({ id }) => ({ employmentId: id, since }))),
  );

/** A cleared mark may also bear on an employment that another run pays, as after a transfer. */
async function markOtherEmployments(db: Db, cleared: Payee[]) {
  if (!cleared.length) return;
  const people = byId(cleared);
  const { id, employeeId, separatedOn } = employments;
  const theirs = await db
    .select({ id, employeeId, separatedOn })
    .from(employments)
    .where(inArray(employeeId, idsOf(cleared)));
  const marks = theirs.flatMap((employment) => {
    const { change, employments: examined } = people.get(employment.employeeId)!;
    // An employment's last period can go on for a month after its last day.
    const isOutOfReach = employment.separatedOn && addMonths(employment.separatedOn, 1) < dateAt(change!.since);
    return isOutOfReach || idsOf(examined).includes(employment.id)
      ? []
      : { employmentId: employment.id, since: change!.since };
  });
  await markEmployments(db, marks);
}

/** Clears the marks that a posting has dealt with. Call it last, because punches wait on these rows. */
export async function clearFactChanges(db: Db, payees: Payee[]) {
  for (const people of batchesOf(payees, BATCH_ROWS)) {
    const examined = people.flatMap((payee) => payee.employments);
    await clearUnraised(db, employmentFactChanges, employmentFactChanges.employmentId, examined);
    await markOtherEmployments(db, await clearUnraised(db, factChanges, factChanges.employeeId, people));
  }
}
