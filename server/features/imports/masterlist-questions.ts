import { nameOf } from '@/server/features/employees/lookup';
import { checkOddDetails } from '@/server/features/employees/odd-details';
import { loadRates } from '@/server/features/employees/terms';
import { questionsAboutRate } from '@/server/rules/rate-questions';
import type { Context } from '@/server/services/context';
import { askFirst } from '@/server/services/trial';
import type { CalendarDate } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { changing, type Saving } from './save-masterlist';

/** What the employee form would ask about each of these people. As in a bulk change, that includes a pay cut. */
export async function askAboutPeople(context: Context, people: Saving[], changesFrom: CalendarDate) {
  for (const { before, after } of people) checkOddDetails(context, { ...after, effectiveFrom: null }, before);
  const rerated = changing(people, 'rate', 'rateKind');
  const rates = await loadRates(context.db, idsOf(rerated));
  for (const { id, before, after } of rerated) {
    if (!after.rate) continue;
    const given = { kind: after.rateKind, amount: after.rate, from: before?.rate ? changesFrom : after.hiredOn };
    askFirst(context.db, ...questionsAboutRate(nameOf(after), rates.get(id) ?? [], given, { forMany: true }));
  }
}
