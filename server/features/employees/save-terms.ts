import { and, eq, inArray } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employeeOffices, employeeRates, employeeSchedules } from '@/server/db/schema/employees';
import { refuseUnknownOffices } from '@/server/features/offices/lookup';
import { refuseMissingReferences } from '@/server/http/references';
import type { Rate } from '@/server/rules/pay/types';
import { questionsAboutRate } from '@/server/rules/rate-questions';
import { type Context, today } from '@/server/services/context';
import { markFactsChanged } from '@/server/services/fact-changes';
import { askFirst, meansToCut } from '@/server/services/trial';
import { type EmployeeFields, whyRateIsUnpaid } from '@/shared/api/employees';
import { type Term, TERMS } from '@/shared/api/employments';
import { type CalendarDate, earlierOf, laterOf } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { invalid } from '@/shared/contract/api-error';
import { formatDate } from '@/shared/format';
import { refuseAfterLastDay } from './after-leaving';
import { nameOf } from './lookup';
import { type DatedTable, noteNewEntries } from './note-entries';
import { type EmployeeWithTerms, type InForceSince, loadRates } from './terms';
import { changedTerms, changeTerms, type TermFields } from './write-terms';

/** With the hire date of the employment whose terms change. */
interface Person {
  id: string;
  hiredOn: CalendarDate;
}

interface NewTerms<Table extends DatedTable> {
  person: Person;
  isFirst: boolean;
  terms: Omit<Table['$inferInsert'], 'employeeId' | 'from'>;
}

/** Gives people a rate or a schedule, which holds until their next. A first one starts on the hire date. */
export async function startTerms<Table extends DatedTable>(
  db: Db,
  table: Table,
  date: CalendarDate,
  changes: NewTerms<Table>[],
) {
  const startOf = ({ person, isFirst }: NewTerms<Table>) => (isFirst ? person.hiredOn : laterOf(date, person.hiredOn));
  const peopleIn = (some: NewTerms<Table>[]) => some.map(({ person }) => person.id);
  const [firsts, later] = [changes.filter(({ isFirst }) => isFirst), changes.filter(({ isFirst }) => !isFirst)];
  const rows = changes.map((change) => ({
    ...change.terms,
    employeeId: change.person.id,
    from: startOf(change),
  })) as Table['$inferInsert'][];
  await noteNewEntries(db, table, rows);
  for (const [from, group] of groupBy(later, startOf)) {
    await db.delete(table).where(and(inArray(table.employeeId, peopleIn(group)), eq(table.from, from)));
    await markFactsChanged(db, peopleIn(group), from);
  }
  if (firsts.length) await markFactsChanged(db, peopleIn(firsts), firsts.map(startOf).reduce(earlierOf));
  await insertAll(db, table, rows);
}

/** A form or a masterlist gives today's terms, so they can't start before the ones now in force did. */
export function whyTooEarly(
  name: Term | 'rate' | 'schedule',
  date: CalendarDate,
  { inForceSince }: { inForceSince: InForceSince },
) {
  const since = inForceSince[name];
  if (!since || since <= laterOf(date, inForceSince.employment)) return undefined;
  const advice = `last changed on ${formatDate(since)}. Choose that day or a later one`;
  return name === 'rate' || name === 'schedule'
    ? `Their ${name} ${advice}, or use New ${name} on their page.`
    : `Their ${TERMS[name].toLowerCase()} ${advice}.`;
}

/** Where someone can clock in has no date. Which of these is their home office is a dated term. */
export async function setOffices(db: Db, ids: string[], chosen: string[]) {
  const officeIds = [...new Set(chosen)];
  await refuseUnknownOffices(db, officeIds);
  await db.delete(employeeOffices).where(inArray(employeeOffices.employeeId, ids));
  await insertAll(
    db,
    employeeOffices,
    ids.flatMap((employeeId) => officeIds.map((officeId, position) => ({ employeeId, officeId, position }))),
  );
}

export type WantedTerms = TermFields &
  Pick<EmployeeFields, 'payGroupId' | 'rate' | 'rateKind' | 'shiftId' | 'restDays' | 'officeIds'>;

async function askAboutRate(db: Db, shown: EmployeeWithTerms, given: Rate) {
  const rates = (await loadRates(db, [shown.id])).get(shown.id) ?? [];
  const others = rates.filter(({ from }) => from !== given.from);
  askFirst(db, ...questionsAboutRate(nameOf(shown), others, given));
  if (shown.rate && given.amount < shown.rate) meansToCut(db);
}

/** Starts whatever differs from the terms that HR was shown. */
export async function saveChangedTerms(
  context: Context,
  shown: EmployeeWithTerms,
  wanted: WantedTerms & Pick<EmployeeFields, 'hiredOn' | 'separatedOn'>,
  effectiveFrom: CalendarDate | null,
) {
  const { db } = context;
  const { rate, rateKind, shiftId, restDays, officeIds } = wanted;
  const person = { id: shown.id, hiredOn: shown.inForceSince.employment };
  const date = effectiveFrom ?? today(context);
  const changes = changedTerms(wanted, shown);
  const unpaid = whyRateIsUnpaid(wanted, shown);
  if (unpaid) throw invalid({ payGroupId: unpaid });
  function refuseUnfitDate(name: Term | 'rate' | 'schedule') {
    const why = whyTooEarly(name, date, shown);
    if (why) throw invalid({ effectiveFrom: why });
    if (effectiveFrom) refuseAfterLastDay([wanted], 'effectiveFrom', effectiveFrom);
  }

  if (officeIds.join() !== shown.officeIds.join()) await setOffices(db, [person.id], officeIds);
  if (rate && (rate !== shown.rate || rateKind !== shown.rateKind)) {
    refuseUnfitDate('rate');
    await askAboutRate(db, shown, { kind: rateKind, amount: rate, from: laterOf(date, person.hiredOn) });
    await startTerms(db, employeeRates, date, [
      { person, isFirst: !shown.rate, terms: { kind: rateKind, amount: rate } },
    ]);
  }
  if (shiftId && (shiftId !== shown.shiftId || restDays.toSorted().join() !== shown.restDays.toSorted().join())) {
    refuseUnfitDate('schedule');
    await refuseMissingReferences(db, employeeSchedules, { shiftId });
    await startTerms(db, employeeSchedules, date, [{ person, isFirst: !shown.shiftId, terms: { shiftId, restDays } }]);
  }
  if (effectiveFrom) for (const { term } of changes) refuseUnfitDate(term);
  await changeTerms(context, [{ id: person.id, changes }], effectiveFrom);
}
