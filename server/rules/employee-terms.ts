import { DEFAULT_TERMS, type Term, type Terms } from '@/shared/api/employments';
import type { CalendarDate } from '@/shared/calendar';

/** In a person's list of these, each term's entries stand oldest first. */
export interface TermEntry<Name extends Term = Term> {
  term: Name;
  from: CalendarDate;
  value: Terms[Name];
  reason?: string | null;
}

export const entriesOf = <Name extends Term>(entries: TermEntry[], term: Name) =>
  entries.filter((entry): entry is TermEntry<Name> => entry.term === term);

export const entryOn = <Name extends Term>(entries: TermEntry[], term: Name, date: CalendarDate) =>
  entries.findLast((entry): entry is TermEntry<Name> => entry.term === term && entry.from <= date);

export function termOn<Name extends Term>(entries: TermEntry[], term: Name, date: CalendarDate): Terms[Name] {
  const entry = entryOn(entries, term, date);
  return entry ? entry.value : DEFAULT_TERMS[term];
}
