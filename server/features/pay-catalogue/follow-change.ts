import { and, eq, gte, isNull, or } from 'drizzle-orm';
import { BATCH_ROWS, isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { notGoneBy } from '@/server/db/schema/employments';
import type { StoredPayItem } from '@/server/db/schema/pay-catalogue';
import { earnings } from '@/server/db/schema/pay-items';
import { loadHistories } from '@/server/features/employees/history';
import { daysGiven } from '@/server/rules/pay/items/given';
import { firstDayChanged } from '@/server/rules/pay/items/revise';
import type { Context } from '@/server/services/context';
import { markFactsChanged, markPayChanged } from '@/server/services/fact-changes';
import { notePayChanges } from '@/server/services/pay-changes/record';
import { ofPeopleInReach } from '@/server/services/reach';
import { askFirst, isTrial } from '@/server/services/trial';
import { ALL_TIME, type CalendarDate, type DateRange, startOfMonth } from '@/shared/calendar';
import { batchesOf, idsOf } from '@/shared/collections';
import { loadHeldItems } from './held-items';
import { loadVisibleItems } from './item-access';
import { mayGetDuring } from './recipients';

/** The first mark has posted periods looked at again. The second has a preview measure a change that is still to come. */
export async function markItemsChanged(db: Db, people: string[], from: CalendarDate) {
  await markFactsChanged(db, people, from);
  if (isTrial(db)) await markPayChanged(db, people, from);
}

interface ItemChange {
  before?: StoredPayItem;
  after?: StoredPayItem;
}

/** A checker reviews a run person by person, so each gets a note of what the change does to them. */
async function noteForEach(db: Db, { before, after }: ItemChange, people: string[], dates: DateRange) {
  const [historyOf, heldBy] = await Promise.all([
    loadHistories(db, people),
    loadHeldItems(db, [(after ?? before)!], people),
  ]);
  for (const employeeId of people) {
    const { ownAmounts, name } = heldBy(employeeId)[0]!;
    const person = { id: employeeId, ...historyOf(employeeId) };
    const factsOf = (item: StoredPayItem | undefined) =>
      (item ? daysGiven({ ...item, ownAmounts }, person, dates) : []).map(({ terms, amount, start, end }) => ({
        ...terms,
        employeeId,
        name,
        amount,
        from: start,
        endDate: end === dates.end ? null : end,
      }));
    const had = factsOf(before);
    const gets = factsOf(after);
    const length = Math.max(had.length, gets.length);
    notePayChanges(
      db,
      'pay_item',
      Array.from({ length }, (_, index) => ({ before: had[index], after: gets[index] })),
    );
  }
}

async function askAboutNewItem(context: Context, item: StoredPayItem, people: string[]) {
  const { db } = context;
  const { name, startDate, terms } = item;
  if (!people.length) askFirst(db, ['item_for_nobody', name]);
  const isNamesake = (other: StoredPayItem) =>
    other.id !== item.id &&
    other.name.toLowerCase() === name.toLowerCase() &&
    (other.terms.at(-1)!.endDate ?? startDate) >= startDate;
  if ((await loadVisibleItems(context)).some(isNamesake)) askFirst(db, ['item_twice', name]);

  const { deMinimis } = terms[0]!;
  const alike = await db.$count(
    earnings,
    and(
      isAmong(earnings.employeeId, people),
      ofPeopleInReach(context, earnings.employeeId),
      eq(earnings.recurring, true),
      eq(earnings.archived, false),
      or(isNull(earnings.endDate), gte(earnings.endDate, startDate)),
      or(eq(earnings.name, name), deMinimis ? eq(earnings.deMinimis, deMinimis) : undefined),
    ),
  );
  if (alike) askFirst(db, ['item_beside_earnings', name, alike]);
}

/** Marks and notes everyone whose pay a new, changed or deleted item moves. Call it while its own amounts still exist. */
export async function followItemChange(context: Context, change: ItemChange) {
  const { db } = context;
  const { before, after } = change;
  const from = firstDayChanged(before, after);
  if (!from) return;
  const dates = { start: from, end: ALL_TIME.end };
  const audiences = [...(before?.terms ?? []), ...(after?.terms ?? [])];
  const mayGetIt = and(mayGetDuring((after ?? before)!.id, audiences, dates), notGoneBy(startOfMonth(from)));
  const people = idsOf(await db.select({ id: employees.id }).from(employees).where(mayGetIt));
  await markItemsChanged(db, people, from);
  // A trial that marks anyone is rolled back, so it needs no notes.
  if (!isTrial(db)) for (const batch of batchesOf(people, BATCH_ROWS)) await noteForEach(db, change, batch, dates);
  else if (after && !before) await askAboutNewItem(context, after, people);
}
