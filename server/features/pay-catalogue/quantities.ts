import { and } from 'drizzle-orm';
import { employedIn, hasTermDuring } from '@/server/db/schema/employments';
import { namesById } from '@/server/features/employees/lookup';
import { findPayGroup, postedThroughOf } from '@/server/features/pay-groups/periods';
import { handle } from '@/server/http/handler';
import { Exact } from '@/server/rules/exact';
import { hundredthsOf, pricedEntries } from '@/server/rules/pay/items/given';
import { writeAuditEntries } from '@/server/services/audit';
import type { Context } from '@/server/services/context';
import { refuseOutOfReach, refusePayGroupOutOfReach } from '@/server/services/reach';
import { undoably, watchPeople } from '@/server/services/undo/record';
import { figureNameOf, isEntered, type NewEntry, quantityApi, totalFigureOf } from '@/shared/api/pay-items';
import { addDays, laterOf, rangeHolding } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { conflict, invalid, noEffect, notFound } from '@/shared/contract/api-error';
import { formatRange } from '@/shared/format';
import { periodHolding } from '@/shared/pay-calendar';
import { wordFigure } from '@/shared/pay-item-wording';
import { type EntryBook, loadEntryBooks, type Replacement, saveReplacements } from './entries';
import { findVisibleItem } from './item-access';
import { readPeoplePage } from './people-page';
import { mayGetDuring } from './recipients';

async function findEnteredItem(context: Context, id: string, options?: { lock: boolean }) {
  const item = await findVisibleItem(context, id, options);
  if (!isEntered(item.terms[0]!.basis))
    throw conflict('not_entered', `${item.name} follows attendance, so nothing is entered for it.`);
  return item;
}

function replacementFor(book: EntryBook, entry: NewEntry, path: string, name: string): Replacement[] {
  const wanted = figureNameOf(book.item.terms[0]!.basis);
  const field = `${path}.${wanted}`;
  if (entry[wanted === 'amount' ? 'quantity' : 'amount'] !== null)
    throw invalid({ [field]: `Give only the ${wanted} for this item.` });
  const range = { start: entry.date, end: entry.through ?? entry.date };
  const replacement = book.replace(range, entry[wanted] ?? 0);
  if (!replacement) return [];
  if ('refusal' in replacement) throw noEffect(field, `${name}: ${replacement.refusal}`);
  if (entry.seen !== null && hundredthsOf(entry.seen) !== hundredthsOf(totalFigureOf(replacement.removed)))
    throw conflict(
      'edited_meanwhile',
      `Someone else has changed ${name}’s figure for ${formatRange(range)} to ${replacement.removed.map(wordFigure).join(' and ') || 'none'}. Nothing was saved. Type yours again to replace it.`,
    );
  return [replacement];
}

function refuseOverlaps(entries: NewEntry[]) {
  for (const own of groupBy(entries, ({ employeeId }) => employeeId).values()) {
    const inOrder = own.toSorted((a, b) => a.date.localeCompare(b.date));
    const overlaps = inOrder
      .slice(1)
      .some(({ date }, index) => date <= (inOrder[index]!.through ?? inOrder[index]!.date));
    if (overlaps) throw invalid({ entries: 'Two of these are for the same person and day.' });
  }
}

/** For the audit log: each person's figures by date, before and after. */
export const describeReplacements = (replacements: Replacement[], subjectOf: (employeeId: string) => string) =>
  [...groupBy(replacements, ({ employeeId }) => employeeId)].map(([employeeId, own]) => {
    const removed = own.flatMap((each) => each.removed);
    const added = own.flatMap((each) => each.added ?? []);
    const byDate = (entries: typeof removed) =>
      Object.fromEntries(entries.map((entry) => [entry.date, wordFigure(entry)]));
    return { employeeId, subject: subjectOf(employeeId), before: byDate(removed), after: byDate(added) };
  });

export const quantityHandlers = [
  handle(quantityApi.sheet, async (context) => {
    const { db, input } = context;
    refusePayGroupOutOfReach(context, input.payGroupId);
    const item = await findEnteredItem(context, input.id);
    const group = await findPayGroup(db, input.payGroupId);
    const postedThrough = await postedThroughOf(db, group);
    const period = periodHolding(group, laterOf(input.date ?? addDays(postedThrough, 1), group.firstPeriodStart));
    const isListed = and(
      employedIn(period),
      hasTermDuring('payGroupId', [group.id], period),
      mayGetDuring(item.id, item.terms, period),
    );
    const { rows, total, ids } = await readPeoplePage(context, input, isListed);
    const bookOf = await loadEntryBooks(context, [item], ids, period);
    return {
      ...period,
      total,
      posted: period.end <= postedThrough,
      isFirst: period.start <= group.firstPeriodStart,
      rows: rows.map((row) => {
        const book = bookOf(row.employeeId, item.id);
        const entries = book.entriesIn(period).filter(({ date }) => (book.groupOn(date) ?? group.id) === group.id);
        return {
          ...row,
          entries,
          dates: book.openDates(period).filter((date) => book.groupOn(date) === group.id),
          worth: Exact.sum(pricedEntries({ ...book.item, entries }).map(({ worth }) => worth)).round(),
        };
      }),
    };
  }),

  handle(quantityApi.set, async (context) => {
    const { db, input, actor } = context;
    const { entries } = input;
    const people = [...new Set(entries.map(({ employeeId }) => employeeId))];
    await refuseOutOfReach(context, people);
    const item = await findEnteredItem(context, input.id, { lock: true });
    const names = await namesById(db, people);
    if (names.size < people.length) throw notFound('employee');
    refuseOverlaps(entries);

    const dates = rangeHolding(entries.flatMap(({ date, through }) => [date, through ?? date]));
    const { undoId, result } = await undoably(context, { kind: 'quantities', subject: item.name }, async () => {
      await watchPeople(db, people, dates);
      const bookOf = await loadEntryBooks(context, [item], people, dates);
      const replacements = entries.flatMap((entry, index) =>
        replacementFor(bookOf(entry.employeeId, item.id), entry, `entries.${index}`, names.get(entry.employeeId)!),
      );
      await saveReplacements(db, replacements);
      return describeReplacements(replacements, (id) => `${names.get(id)}: ${item.name}`);
    });
    await writeAuditEntries(
      context,
      result.map((change) => ({ ...change, actorId: actor.employeeId, action: 'Enter a person’s quantities' })),
    );
    context.audit({ subject: item.name, after: { people: result.length } });
    return { undoId };
  }),
];
