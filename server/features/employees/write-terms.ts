import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { employeeTerms } from '@/server/db/schema/employments';
import { findPayGroup } from '@/server/features/pay-groups/periods';
import { refuseMissingReferences } from '@/server/http/references';
import { entriesOf, entryOn, type TermEntry, termOn } from '@/server/rules/employee-terms';
import { employmentOn } from '@/server/rules/employment';
import { type Context, today } from '@/server/services/context';
import { markFactsChanged } from '@/server/services/fact-changes';
import { notePayAdded } from '@/server/services/pay-changes/record';
import { askFirst } from '@/server/services/trial';
import type { EmployeeFields } from '@/shared/api/employees';
import { type Term, TERMS, type Terms } from '@/shared/api/employments';
import { type CalendarDate, earlierOf, inForceOn, laterOf } from '@/shared/calendar';
import { codesOf, groupBy, idsOf } from '@/shared/collections';
import { invalid } from '@/shared/contract/api-error';
import { followHistory } from './follow-history';
import { firstUnpaidDayOf, type History, loadHistories, shownDayOf } from './history';
import { withEmployeeNames } from './lookup';
import { loadRates } from './terms';

export type TermFields = Partial<
  Omit<Terms, 'homeOfficeId' | 'minimumWage'> & Pick<EmployeeFields, 'officeIds' | 'minimumWageEarner'>
>;
type NewEntry = TermEntry & { employeeId: string };

/** The dated terms in which a form or a masterlist's row differs from what it showed. */
export function changedTerms(fields: TermFields, shown: TermFields): Omit<TermEntry, 'from'>[] {
  const termsOf = ({ officeIds, minimumWageEarner, ...others }: TermFields): Partial<Terms> => ({
    ...others,
    homeOfficeId: officeIds?.[0] ?? null,
    minimumWage: minimumWageEarner ? 'exempt' : null,
  });
  const wanted = termsOf(fields);
  const before = termsOf(shown);
  return codesOf(TERMS).flatMap((term) => {
    const value = wanted[term];
    return value === undefined || value === before[term] ? [] : { term, value };
  });
}

/** An archived group opens no periods. */
export async function findOpenPayGroup(db: Db, payGroupId: string) {
  await refuseMissingReferences(db, employees, { payGroupId });
  const group = await findPayGroup(db, payGroupId);
  if (group.archived)
    throw invalid({ payGroupId: `${group.name} is archived, and pays nobody. Choose another, or restore it.` });
  return group;
}

/** Each entry replaces one of its term and date. */
export async function writeTerms(context: Context, entries: NewEntry[]) {
  const { db } = context;
  const ownersOf = (some: NewEntry[]) => some.map(({ employeeId }) => employeeId);
  for (const payGroupId of new Set(entriesOf(entries, 'payGroupId').map(({ value }) => value)))
    if (payGroupId) await findOpenPayGroup(db, payGroupId);
  await insertAll(
    db,
    employeeTerms,
    entries.map((entry) => ({ reason: null, ...entry, planned: entry.from > today(context) })),
    { overwrite: [employeeTerms.value, employeeTerms.reason, employeeTerms.planned] },
  );
  notePayAdded(db, 'term', entries);
  for (const [from, alike] of groupBy(entries, (entry) => entry.from))
    await markFactsChanged(db, ownersOf(alike), from);
  await followHistory(context, ownersOf(entries));
}

function startOfChange(term: Term, history: History, effectiveFrom: CalendarDate | null, date: CalendarDate) {
  const employment = employmentOn(history.employments, laterOf(date, effectiveFrom ?? date));
  const isFirst = (term === 'payGroupId' || term === 'homeOfficeId') && !entriesOf(history.terms, term).length;
  if (isFirst && !employment.position) return employment.hiredOn;
  if (effectiveFrom) return laterOf(effectiveFrom, employment.hiredOn);
  const unpaidFrom = firstUnpaidDayOf(employment);
  // The pay group of a leaver's last day pays whatever comes late.
  const from = term === 'payGroupId' ? earlierOf(unpaidFrom, employment.separatedOn ?? unpaidFrom) : unpaidFrom;
  return laterOf(from, entryOn(history.terms, term, shownDayOf(history, date))?.from ?? from);
}

/** A form shows a person's present terms, and not a later change that would end this one. */
async function askIfEndedLater(db: Db, entries: NewEntry[], historyOf: (id: string) => History) {
  const endings = entries.flatMap(({ employeeId, term, from, value }) => {
    const later = entriesOf(historyOf(employeeId).terms, term).find((each) => each.from > from && each.value !== value);
    return later ? { employeeId, term, from: later.from } : [];
  });
  if (!endings.length) return;
  for (const { employeeName, term, from } of await withEmployeeNames(db, endings))
    askFirst(db, ['change_ends', employeeName, term, from]);
}

/**
 * Changes people's present terms from a date, or else from each one's first unpaid day. A first pay group or home office
 * starts on the hire date of someone who is not yet paid.
 */
export async function changeTerms(
  context: Context,
  people: { id: string; changes: Omit<TermEntry, 'from'>[] }[],
  effectiveFrom: CalendarDate | null,
) {
  const changing = people.filter(({ changes }) => changes.length);
  if (!changing.length) return;
  const date = today(context);
  const [historyOf, rates] = await Promise.all([
    loadHistories(context.db, idsOf(changing)),
    loadRates(context.db, idsOf(changing)),
  ]);
  const entries = changing.flatMap(({ id, changes }) =>
    changes.flatMap((change): NewEntry[] => {
      const history = historyOf(id);
      const from = startOfChange(change.term, history, effectiveFrom, date);
      if (change.term !== 'minimumWage' || change.value !== 'exempt')
        return termOn(history.terms, change.term, from) === change.value ? [] : [{ ...change, employeeId: id, from }];
      // An exemption from before the present rate would end with it.
      const ratedFrom = inForceOn(rates.get(id) ?? [], shownDayOf(history, date))?.from ?? from;
      return [{ ...change, employeeId: id, from: laterOf(from, ratedFrom) }];
    }),
  );
  await askIfEndedLater(context.db, entries, historyOf);
  await writeTerms(context, entries);
  // The others' changes were planned already, and a form or an import has just written them into the copies.
  const written = new Set(entries.map(({ employeeId }) => employeeId));
  await followHistory(
    context,
    idsOf(changing).filter((id) => !written.has(id)),
  );
}
