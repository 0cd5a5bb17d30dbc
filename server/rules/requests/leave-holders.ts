import { type TermEntry, termOn } from '@/server/rules/employee-terms';
import { isLimited } from '@/shared/api/leave';
import { addDays, ALL_TIME, type CalendarDate, type DateRange, isWithin } from '@/shared/calendar';
import type { DatedTerms, OwnTerms } from './leave-credits';

/** A leave type's terms as they apply to one person, whose pay group and department have dates of their own. */
export function ownTermsOf(terms: DatedTerms, employeeId: string, entries: TermEntry[]): OwnTerms {
  if (!isLimited(terms) || terms.employeeIds.includes(employeeId)) return terms;
  const heldIn: DateRange[] = [];
  for (const date of entries.map(({ from }) => from).sort()) {
    const department = termOn(entries, 'department', date)?.toLowerCase();
    const fits =
      terms.payGroupIds.includes(termOn(entries, 'payGroupId', date) ?? '') ||
      terms.departments.some((name) => name.toLowerCase() === department);
    const open = heldIn.find(({ end }) => end === ALL_TIME.end);
    if (fits && !open) heldIn.push({ start: date, end: ALL_TIME.end });
    if (!fits && open) open.end = addDays(date, -1);
  }
  return { ...terms, heldIn };
}

export const isHeldOn = ({ heldIn }: OwnTerms, date: CalendarDate) =>
  heldIn?.some((range) => isWithin(date, range)) ?? true;
