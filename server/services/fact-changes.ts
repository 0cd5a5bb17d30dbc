import { sql } from 'drizzle-orm';
import { BATCH_ROWS, incoming } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { factChanges } from '@/server/db/schema/fact-changes';
import { type CalendarDate, earlierOf } from '@/shared/calendar';
import { batchesOf, groupBy, idsOf } from '@/shared/collections';
import { dateAt, instantAt } from '@/shared/company-time';
import { raiseFactRevisions } from './fact-revisions';
import { noteDaysChanged } from './pay-changes/record';
import { type Mark, withholdInTrial } from './trial';

/** In the order of their ids, so that two writes can't deadlock. */
async function batchesToMark(db: Db, mark: Mark) {
  if (await withholdInTrial(db, mark)) return [];
  const { who } = mark;
  const ids = who === 'everyone' ? idsOf(await db.select({ id: employees.id }).from(employees)) : [...new Set(who)];
  return batchesOf(ids.sort(), BATCH_ROWS);
}

/**
 * Call this in the transaction of every write that can change pay for time: a punch, approval, rate, schedule or holiday.
 * Payroll then knows which posted periods to look at again, and need not recompute a year for everyone.
 */
export async function markFactsChanged(db: Db, who: Mark['who'], from: Date | CalendarDate) {
  const since = typeof from === 'string' ? instantAt(from) : from;
  if (who !== 'everyone') noteDaysChanged(db, who, dateAt(since));
  for (const batch of await batchesToMark(db, { who, from: since, movesDays: true })) {
    await db
      .insert(factChanges)
      .values(batch.map((employeeId) => ({ employeeId, since, revision: 1 })))
      .onDuplicateKeyUpdate({
        set: {
          since: sql`least(${factChanges.since}, ${incoming(factChanges.since)})`,
          revision: sql`${factChanges.revision} + 1`,
        },
      });
    await raiseFactRevisions(db, batch);
  }
}

/** Marks each person once, from the first of their days that changed. */
export async function markEachFromFirst(db: Db, days: { employeeId: string; date: CalendarDate }[]) {
  const firsts = new Map<string, CalendarDate>();
  for (const { employeeId, date } of days) firsts.set(employeeId, earlierOf(date, firsts.get(employeeId) ?? date));
  for (const [from, people] of groupBy(firsts.keys(), (id) => firsts.get(id)!))
    await markFactsChanged(db, people, from);
}

/**
 * The like for a write that moves a payslip and no day: an earning, a loan, a contribution table. A preview then knows
 * whom to measure. Give `from` if it may start after the next payslip.
 */
export async function markPayChanged(db: Db, who: Mark['who'], from?: CalendarDate) {
  const mark = { who, from: from ? instantAt(from) : undefined, movesDays: false };
  for (const batch of await batchesToMark(db, mark)) await raiseFactRevisions(db, batch);
}
