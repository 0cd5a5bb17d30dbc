import {
  type EntryBook,
  loadEntryBooks,
  type Replacement,
  saveReplacements,
} from '@/server/features/pay-catalogue/entries';
import { loadVisibleItems } from '@/server/features/pay-catalogue/item-access';
import { describeReplacements } from '@/server/features/pay-catalogue/quantities';
import { employeeIdsOf } from '@/server/features/pay-items/employee-ids';
import { squashed } from '@/server/rules/imports/cells';
import { type EnteredItem, quantityFields } from '@/server/rules/imports/quantity-fields';
import { type Context, today } from '@/server/services/context';
import { mapInTurns } from '@/server/services/turns';
import type { ImportChoices } from '@/shared/api/imports';
import { figureNameOf, isEntered, totalFigureOf } from '@/shared/api/pay-items';
import { addMonths, type CalendarDate, type DateRange, rangeHolding } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { formatRange } from '@/shared/format';
import { formatPeso, sumOf } from '@/shared/money';
import { formatQuantity } from '@/shared/pay-item-wording';
import { firstOf, type Importer, partToSave } from './importer';
import { readPeopleSheet } from './people';

async function loadEnteredItems(context: Context) {
  const items = (await loadVisibleItems(context)).filter(
    ({ archived, terms }) => !archived && isEntered(terms[0]!.basis),
  );
  return items.map((item) => ({ ...item, figure: figureNameOf(item.terms[0]!.basis) }));
}
type Item = Awaited<ReturnType<typeof loadEnteredItems>>[number];
type Sheet = Awaited<ReturnType<typeof readPeopleSheet<ReturnType<typeof quantityFields>>>>;

/** One figure of the file. Without a date of its own it is for a whole cutoff, unless it is of pieces. */
interface Listed {
  row: number;
  employeeId: string;
  item: Item;
  figure: number;
  date: CalendarDate;
  isForCutoff: boolean;
}

type Planned = Replacement & { item: Item; range: DateRange };

const inWords = (figure: number, item: EnteredItem) =>
  item.figure === 'amount' ? formatPeso(figure) : formatQuantity(figure);

function figuresIn(
  { row, values, employeeId }: Sheet['rows'][number],
  sheet: Sheet,
  items: Item[],
  choices: ImportChoices,
): Listed[] {
  const cells: Record<string, unknown> = values;
  const inColumns = items.filter(({ id }) => sheet.layout.columns.some(({ field }) => field === id));
  const figures = inColumns.map((item) => ({ item, figure: cells[item.id] }));
  if (!inColumns.length) {
    const wanted = values.payItemId ?? choices.payItemId;
    const item = items.find(({ id }) => (wanted ? id === wanted : items.length === 1));
    if (!item) sheet.refuse(row, 'payItemId', 'Choose above which pay item this is.');
    else if (!sheet.has(item.figure) || (values[item.figure] === undefined && (values.quantity || values.amount)))
      sheet.refuse(row, item.figure, `${item.name} needs the ${item.figure}.`);
    else figures.push({ item, figure: values[item.figure] });
  }
  const filled = figures.filter(({ figure }) => figure !== undefined);
  if (figures.length && !filled.length) sheet.leaveOut(row, 'This row has no figure. Write 0 to clear one.');
  const date = values.date ?? choices.date;
  if (filled.length && !date) sheet.refuse(row, 'date', 'Choose above the date that this is for.');
  if (!date) return [];
  return filled.map(({ item, figure }) => {
    const isForCutoff = !values.date && item.terms[0]!.basis !== 'piece';
    return { row, employeeId, item, date, isForCutoff, figure: Number(figure) };
  });
}

/** Takes one person's figures of one item in one cutoff. Whatever could pay something twice waits for HR's word. */
function planCutoff(listed: Listed[], book: EntryBook, { ask, refuse, subjectOf }: Sheet): Planned[] {
  const first = listed[0]!;
  const { item } = first;
  const cutoff = book.cutoffHolding(first.date);
  const isOneFigure = listed.some(({ isForCutoff }) => isForCutoff);
  const wanted = [...groupBy(listed, ({ date }) => (isOneFigure ? undefined : date))].map(
    ([date, [lead, ...repeats]]) => {
      const range = date ? { start: date, end: date } : cutoff;
      const message = `Row ${lead!.row} also gives ${subjectOf(first)} ${item.name} for ${formatRange(range)}.`;
      const added = repeats.filter(
        ({ row }) =>
          ask({ topic: 'repeat', row, message, options: { add: 'Add them up', skip: 'Leave it out' } }) === 'add',
      );
      return { row: lead!.row, range, figure: Number(sumOf([lead!, ...added], ({ figure }) => figure).toFixed(2)) };
    },
  );
  const plan = (figures: typeof wanted) =>
    figures.flatMap(({ row, range, figure }) => {
      const replacement = book.replace(range, figure);
      if (replacement && 'refusal' in replacement) refuse(row, 'employeeNo', replacement.refusal);
      return !replacement || 'refusal' in replacement ? [] : { ...replacement, item, range };
    });

  const planned = plan(wanted);
  const others = book.entriesIn(cutoff).filter((entry) => listed.every(({ date }) => date !== entry.date));
  if (
    isOneFigure ||
    item.terms[0]!.basis === 'piece' ||
    !others.length ||
    !planned.some(({ removed }) => !removed.length)
  )
    return planned;
  const answer = ask({
    topic: 'correction',
    row: first.row,
    message: `${subjectOf(first)} already has ${inWords(totalFigureOf(others), item)} of ${item.name} for ${formatRange(cutoff)}.`,
    options: { correct: 'Replace it', add: 'Add to it', skip: 'Leave it out' },
  });
  const cleared = others.map(({ date }) => ({ row: first.row, range: { start: date, end: date }, figure: 0 }));
  return answer === 'correct' ? [...plan(cleared), ...planned] : answer === 'add' ? planned : [];
}

export const planQuantities: Importer = async (context, source) => {
  const { choices, findings } = source;
  const all = await loadEnteredItems(context);
  if (!all.length) findings.refuse('No pay item takes quantities or amounts yet. Add one under Allowances.');
  const items = all.toSorted((a, b) => Number(b.id === choices.payItemId) - Number(a.id === choices.payItemId));
  const sheet = await readPeopleSheet(context, source, quantityFields(items));
  const listed = all.length
    ? (await mapInTurns(sheet.rows, (row) => figuresIn(row, sheet, items, choices))).flat()
    : [];
  for (const { id, name } of new Set(listed.map(({ item }) => item)))
    if (id !== choices.payItemId && items.some((other) => other.id !== id && squashed(other.name) === squashed(name)))
      findings.refuse(`Two pay items are called ${name}. Choose above which one this is.`);

  const { start, end } = rangeHolding([listed[0]?.date ?? today(context), ...listed.map(({ date }) => date)]);
  const dates = { start: addMonths(start, -1), end: addMonths(end, 1) };
  const bookOf = await loadEntryBooks(context, items, [...new Set(employeeIdsOf(listed))], dates);
  const byBook = groupBy(listed, ({ employeeId, item }) => employeeId + item.id);
  const planned = (
    await mapInTurns([...byBook.values()], (own) => {
      const book = bookOf(own[0]!.employeeId, own[0]!.item.id);
      return [...groupBy(own, ({ date }) => book.cutoffHolding(date).start).values()].flatMap((inCutoff) =>
        planCutoff(inCutoff, book, sheet),
      );
    })
  ).flat();

  const fresh = planned.filter(({ removed }) => !removed.length).length;
  return {
    layout: sheet.layout,
    counts: { 'New figures': fresh, 'Changed figures': planned.length - fresh },
    changes: firstOf(planned, (each) => {
      const { item, range, removed, added } = each;
      const before = removed.length ? `${inWords(totalFigureOf(removed), item)} → ` : '';
      const after = added ? inWords(totalFigureOf([added]), item) : 'none';
      return { subject: sheet.subjectOf(each), detail: `${item.name}, ${formatRange(range)}: ${before}${after}` };
    }),
    async save(saving) {
      const part = await partToSave(saving, planned, ({ employeeId }) => employeeId, dates);
      await saveReplacements(saving.db, part);
      return [...groupBy(part, ({ item }) => item)].flatMap(([item, ofItem]) =>
        describeReplacements(ofItem, (employeeId) => `${sheet.subjectOf({ employeeId })}: ${item.name}`),
      );
    },
  };
};
