import { byEmployee, loadRates } from '@/server/features/employees/terms';
import { auditPeople } from '@/server/http/audit-people';
import { handle } from '@/server/http/handler';
import { mapInTurns } from '@/server/services/turns';
import { undoably, watchPeople } from '@/server/services/undo/record';
import type { Context } from '@/server/services/context';
import { timeTotalsApi, type TotalsEntry } from '@/shared/api/timesheets';
import { addDays, type CalendarDate, type DateRange, isWithin, overlaps, rangeHolding } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { conflict, invalid } from '@/shared/contract/api-error';
import { formatRange } from '@/shared/format';
import { FIGURES } from '@/shared/time-figures';
import { findPeopleOf, readSheetPage } from './page';
import { describeTotalsChanges, loadTotalsBooks, saveTotals } from './totals-book';

const CHANGED_MEANWHILE = 'Someone else has changed these totals meanwhile. Check the row, and type yours again.';

const rangeOf = (ranges: DateRange[]) => rangeHolding(ranges.flatMap(({ start, end }) => [start, end]));

/** A cutoff's stored totals, and its other days cut where the rate changes, so that each part is priced exactly. */
function partsOf(cutoff: DateRange, stored: DateRange[], rateChanges: CalendarDate[]): DateRange[] {
  const edges = [cutoff.start, ...rateChanges, ...stored.flatMap(({ start, end }) => [start, addDays(end, 1)])];
  const starts = [...new Set(edges)].filter((date) => isWithin(date, cutoff)).sort();
  const open = starts
    .map((start, index) => ({ start, end: addDays(starts[index + 1] ?? addDays(cutoff.end, 1), -1) }))
    .filter((part) => !stored.some((totals) => overlaps(totals, part)));
  return [...stored, ...open].sort((a, b) => a.start.localeCompare(b.start));
}

async function examineEntries(context: Context, ids: string[], entries: TotalsEntry[]) {
  const bookOf = await loadTotalsBooks(context, ids, rangeOf(entries));
  return mapInTurns(entries, (entry) => {
    const { employeeId, seen } = entry;
    const book = bookOf(employeeId);
    const examined = book.examine(entry, entry.figures);
    const changedMeanwhile = seen !== null && seen !== book.stampOf(entry) && !!book.replace(examined, null);
    const faults = changedMeanwhile ? [{ figure: null, message: CHANGED_MEANWHILE }] : examined.faults;
    return { ...examined, employeeId, changedMeanwhile, faults, book };
  });
}

function refuseOverlaps(entries: TotalsEntry[]) {
  for (const own of byEmployee(entries).values())
    if (own.some((entry, index) => own.slice(0, index).some((other) => overlaps(entry, other))))
      throw invalid({ entries: 'Two of these are for the same person and day.' });
}

export const totalsHandlers = [
  handle(timeTotalsApi.sheet, async (context) => {
    const { people, ...page } = await readSheetPage(context, context.input);
    const ids = idsOf(people);
    const [bookOf, rates] = await Promise.all([loadTotalsBooks(context, ids, page), loadRates(context.db, ids)]);
    const rows = await mapInTurns(people, (person) => {
      const book = bookOf(person.id);
      const rateChanges = (rates.get(person.id) ?? []).slice(1).map(({ from }) => from);
      return partsOf(page, book.totalsIn(page), rateChanges).map((part) => {
        const [stored] = book.totalsIn(part);
        return {
          ...person,
          ...book.examine(part, stored?.figures ?? {}),
          source: stored?.source ?? null,
          stamp: book.stampOf(part),
          occasions: book.occasionsIn(part),
          worksNights: book.worksNights,
          closed: stored ? null : book.whyClosed(part),
        };
      });
    });
    return { ...page, rows: rows.flat() };
  }),

  handle(timeTotalsApi.check, async (context) => {
    const { entries } = context.input;
    const { ids } = await findPeopleOf(context, entries);
    return { rows: await examineEntries(context, ids, entries) };
  }),

  handle(timeTotalsApi.save, async (context) => {
    const { db, input } = context;
    const { entries, source } = input;
    const { ids, names } = await findPeopleOf(context, entries);
    refuseOverlaps(entries);
    const change = { kind: 'totals', subject: formatRange(rangeOf(entries)) } as const;
    const { undoId, result: changes } = await undoably(context, change, async () => {
      await watchPeople(db, ids);
      const examined = await examineEntries(context, ids, entries);
      for (const [index, { employeeId, faults, changedMeanwhile }] of examined.entries()) {
        if (!faults[0]) continue;
        const { figure } = faults[0];
        const message = `${names.get(employeeId)}${figure ? `, ${FIGURES[figure].label}` : ''}: ${faults[0].message}`;
        throw changedMeanwhile
          ? conflict('edited_meanwhile', message)
          : invalid({ [`entries.${index}.figures${figure ? `.${figure}` : ''}`]: message });
      }
      const replacements = examined.flatMap((each) => each.book.replace(each, source) ?? []);
      await saveTotals(db, replacements);
      return replacements;
    });
    await auditPeople(
      context,
      describeTotalsChanges(changes, (id) => names.get(id)),
      { action: 'Enter a person’s totals of time', summary: { totals: change.subject } },
    );
    return { undoId };
  }),
];
