import { and, eq, or } from 'drizzle-orm';
import { BATCH_ROWS, insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { itemEntries } from '@/server/db/schema/pay-catalogue';
import { loadPayrollEmployments } from '@/server/features/employees/payroll-employments';
import { loadGroupStandings } from '@/server/features/pay-groups/standings';
import { termOn } from '@/server/rules/employee-terms';
import { employmentOwning } from '@/server/rules/employment';
import { daysGiven, hundredthsOf, type PayItem } from '@/server/rules/pay/items/given';
import { payGroupRanges } from '@/server/rules/pay/paid-days';
import { firstDayOwed } from '@/server/rules/pay/spans';
import { type Context, today } from '@/server/services/context';
import { notePayChanges } from '@/server/services/pay-changes/record';
import { reachOf } from '@/server/services/reach';
import { hasPayGroup } from '@/shared/access';
import { figureNameOf, type ItemEntry, totalFigureOf } from '@/shared/api/pay-items';
import { type CalendarDate, clippedTo, type DateRange, datesIn, earlierOf, isWithin } from '@/shared/calendar';
import { batchesOf, groupBy } from '@/shared/collections';
import { formatRange } from '@/shared/format';
import { periodHolding } from '@/shared/pay-calendar';
import { markItemsChanged } from './follow-change';
import { loadHeldItems } from './held-items';

type StoredEntry = typeof itemEntries.$inferSelect;

/** One figure that takes the place of a person's entries for some days. */
export interface Replacement {
  employeeId: string;
  removed: StoredEntry[];
  added: StoredEntry | undefined;
}

/** Gives, for each of these people and items, what is entered within some dates and what can be. */
export async function loadEntryBooks(context: Context, items: PayItem[], people: string[], dates: DateRange) {
  const { db } = context;
  const reach = reachOf(context);
  const [employmentsOf, heldBy, groups] = await Promise.all([
    loadPayrollEmployments(db, people),
    loadHeldItems(db, items, people, dates),
    loadGroupStandings(db),
  ]);

  return (employeeId: string, payItemId: string) => {
    const employments = employmentsOf(employeeId);
    const person = { id: employeeId, employments, terms: employments.at(-1)!.terms };
    const item = heldBy(employeeId).find(({ id }) => id === payItemId)!;
    const { basis } = item.terms[0]!;
    const groupOn = (date: CalendarDate) => termOn(person.terms, 'payGroupId', date);
    const isInReachOn = (date: CalendarDate) => [groupOn(date)].every((id) => !id || hasPayGroup(reach, id));
    const isOnPayroll = (date: CalendarDate) =>
      groupOn(date) !== null && date >= firstDayOwed(employmentOwning(employments, date), groups, false);

    /** The days on which they get the item, and that a payslip would pay. Nobody has made tomorrow's pieces. */
    const openDates = (range: DateRange) =>
      daysGiven(item, person, range)
        .flatMap(datesIn)
        .filter((date) => isOnPayroll(date) && isInReachOn(date) && (basis !== 'piece' || date <= today(context)));

    const entriesIn = (range: DateRange): StoredEntry[] =>
      item.entries
        .filter(({ date }) => isWithin(date, range) && isInReachOn(date))
        .map((entry) => ({ ...entry, employeeId, payItemId }));

    /** Their days in the cutoff that holds a date. */
    function cutoffHolding(date: CalendarDate): DateRange {
      const stay = payGroupRanges(employmentOwning(employments, date)).find((range) => isWithin(date, range))!;
      const group = groups.get(stay.payGroupId ?? '');
      return group ? clippedTo([periodHolding(group, date)], stay)[0]! : { start: date, end: date };
    }

    /** Undefined if the range has that figure already. A zero clears it. */
    function replace(range: DateRange, figure: number): Replacement | { refusal: string } | undefined {
      const removed = entriesIn(range);
      if (hundredthsOf(totalFigureOf(removed)) === hundredthsOf(figure)) return undefined;
      if (!figure) return { employeeId, removed, added: undefined };
      const [date] = openDates(range);
      if (date) {
        const entry: ItemEntry = { date, quantity: null, amount: null, [figureNameOf(basis)]: figure };
        return { employeeId, removed, added: { ...entry, employeeId, payItemId } };
      }
      if (basis === 'piece' && range.start > today(context))
        return { refusal: `${formatRange(range)} is still to come.` };
      return { refusal: `They don’t get ${item.name} for ${formatRange(range)}, or are not on your payroll then.` };
    }

    return { item, groupOn, openDates, entriesIn, cutoffHolding, replace };
  };
}
export type EntryBook = ReturnType<Awaited<ReturnType<typeof loadEntryBooks>>>;

export async function saveReplacements(db: Db, replacements: Replacement[]) {
  const { employeeId, date, payItemId, quantity, amount } = itemEntries;
  const isEntry = (entry: StoredEntry) =>
    and(eq(employeeId, entry.employeeId), eq(date, entry.date), eq(payItemId, entry.payItemId));
  for (const batch of batchesOf(
    replacements.flatMap(({ removed }) => removed),
    BATCH_ROWS,
  ))
    await db.delete(itemEntries).where(or(...batch.map(isEntry)));
  await insertAll(
    db,
    itemEntries,
    replacements.flatMap(({ added }) => added ?? []),
    { overwrite: [quantity, amount] },
  );

  for (const { removed, added } of replacements)
    notePayChanges(db, 'item_entry', [
      { before: removed[0], after: added },
      ...removed.slice(1).map((before) => ({ before })),
    ]);
  const touched = groupBy(
    replacements.flatMap(({ removed, added }) => (added ? [...removed, added] : removed)),
    (entry) => entry.employeeId,
  );
  const firstDayOf = (id: string) =>
    touched
      .get(id)!
      .map((entry) => entry.date)
      .reduce(earlierOf);
  for (const [from, people] of groupBy(touched.keys(), firstDayOf)) await markItemsChanged(db, people, from);
}
