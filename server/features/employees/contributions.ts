import { and, eq, isNull, lte, ne, or, type SQL } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { type Employee, employees } from '@/server/db/schema/employees';
import { handle } from '@/server/http/handler';
import { employmentOwning } from '@/server/rules/employment';
import { SSS_BEGINS_BY_AGE, suggestedExemptions } from '@/server/rules/statutory/exemptions';
import { today } from '@/server/services/context';
import { contributionApi } from '@/shared/api/contributions';
import { addMonths, type CalendarDate, laterOf } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { invalid } from '@/shared/contract/api-error';
import { firstUnpaidDayOf, loadHistories } from './history';
import { findEmployee } from './lookup';

export async function keepMp2Account(db: Db, employee: Employee, mp2Account: string | null | undefined) {
  if (mp2Account) await db.update(employees).set({ mp2Account }).where(eq(employees.id, employee.id));
  else if (!employee.mp2Account)
    throw invalid({ mp2Account: 'Pag-IBIG credits MP2 savings by this number. Enter it.' });
}

/** By person, the exemptions that would start by a date. None starts in days that are already paid. */
export async function loadSuggestedExemptions(db: Db, among: SQL | undefined, date: CalendarDate) {
  const { id, birthDate, nationality } = employees;
  const mayHaveOne = or(ne(nationality, 'Filipino'), lte(birthDate, addMonths(date, -12 * SSS_BEGINS_BY_AGE)));
  const people = await db
    .select({ id, birthDate, nationality, lacksSssNumber: isNull(employees.sss).mapWith(Boolean) })
    .from(employees)
    .where(and(among, mayHaveOne));
  const historyOf = await loadHistories(db, idsOf(people));
  return new Map(
    people.map((person) => {
      const { employments, terms } = historyOf(person.id);
      const employment = employmentOwning(employments, date);
      const suggestions = suggestedExemptions({ ...person, terms, firstHiredOn: employments[0]!.hiredOn })
        .filter(({ from }) => from <= laterOf(date, employment.hiredOn))
        .map(({ ground, from }) => ({ ground, from: laterOf(from, firstUnpaidDayOf(employment)) }))
        .filter(({ from }) => from <= (employment.separatedOn ?? from));
      return [person.id, suggestions];
    }),
  );
}

export const contributionHandler = handle(contributionApi.get, async (context) => {
  const { db, input } = context;
  const { id, mp2Account } = await findEmployee(db, input.id);
  const suggested = await loadSuggestedExemptions(db, eq(employees.id, id), addMonths(today(context), 1));
  return { mp2Account, suggestions: suggested.get(id) ?? [] };
});
