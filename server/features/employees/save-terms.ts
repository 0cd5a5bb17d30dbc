import { and, eq, inArray, sql } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { type Employee, employeeOffices, employeeRates, employeeSchedules } from '@/server/db/schema/employees';
import { refuseUnknownOffices } from '@/server/features/offices/lookup';
import { refuseMissingReferences } from '@/server/http/references';
import { type Context, today } from '@/server/services/context';
import { markFactsChanged } from '@/server/services/fact-changes';
import { type EmployeeFields, whyRateIsUnpaid } from '@/shared/api/employees';
import { type CalendarDate, earlierOf, laterOf } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { invalid } from '@/shared/contract/api-error';
import { formatDate } from '@/shared/format';
import { withTermsOn } from './terms';

export type DatedTable = typeof employeeRates | typeof employeeSchedules;
type Person = Pick<Employee, 'id' | 'hiredOn'>;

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
  for (const [from, group] of groupBy(later, startOf)) {
    await db.delete(table).where(and(inArray(table.employeeId, peopleIn(group)), eq(table.from, from)));
    await markFactsChanged(db, peopleIn(group), from);
  }
  if (firsts.length) await markFactsChanged(db, peopleIn(firsts), firsts.map(startOf).reduce(earlierOf));
  const rows = changes.map((change) => ({ ...change.terms, employeeId: change.person.id, from: startOf(change) }));
  await insertAll(db, table, rows as Table['$inferInsert'][]);
}

/** A form or a masterlist gives today's terms, so they can't start before the ones now in force did. */
export function whyTooEarly(
  noun: 'rate' | 'schedule',
  date: CalendarDate,
  { hiredOn, inForceSince }: { hiredOn: CalendarDate; inForceSince: Record<typeof noun, CalendarDate | undefined> },
) {
  const since = inForceSince[noun];
  return since && since > laterOf(date, hiredOn)
    ? `Their ${noun} last changed on ${formatDate(since)}. Choose that day or a later one, or use New ${noun} on their page.`
    : undefined;
}

/** The first rate and schedule follow a hire date that is corrected to an earlier day. */
export async function followEarlierHire(db: Db, before: Person, { id, hiredOn }: Person) {
  if (hiredOn >= before.hiredOn) return;
  for (const table of [employeeRates, employeeSchedules])
    await db
      .update(table)
      .set({ from: sql`least(${table.from}, ${hiredOn})` })
      .where(eq(table.employeeId, id))
      .orderBy(table.from)
      .limit(1);
}

/** Offices carry no date, so a change that is dated later still holds from today. */
export async function setOffices(context: Context, ids: string[], chosen: string[], date: CalendarDate) {
  const { db } = context;
  const officeIds = [...new Set(chosen)];
  await refuseUnknownOffices(db, officeIds);
  await db.delete(employeeOffices).where(inArray(employeeOffices.employeeId, ids));
  await insertAll(
    db,
    employeeOffices,
    ids.flatMap((employeeId) => officeIds.map((officeId, position) => ({ employeeId, officeId, position }))),
  );
  // The home office decides which local holidays count.
  await markFactsChanged(db, ids, earlierOf(date, today(context)));
}

/** Stores what the employee form holds beyond the employee's own row. */
export async function saveFormTerms(context: Context, person: Employee, fields: EmployeeFields, before?: Employee) {
  const { db } = context;
  const { rate, rateKind, shiftId, restDays, officeIds } = fields;
  const date = fields.effectiveFrom ?? today(context);
  if (before) await followEarlierHire(db, before, person);
  const current = (await withTermsOn(db, [person], today(context)))[0]!;
  const unpaid = whyRateIsUnpaid(fields, current);
  if (unpaid) throw invalid({ payGroupId: unpaid });
  function refuseIfTooEarly(noun: 'rate' | 'schedule') {
    const why = whyTooEarly(noun, date, current);
    if (why) throw invalid({ effectiveFrom: why });
  }

  if (officeIds.join() !== current.officeIds.join()) await setOffices(context, [person.id], officeIds, date);
  if (rate && (rate !== current.rate || rateKind !== current.rateKind)) {
    refuseIfTooEarly('rate');
    await startTerms(db, employeeRates, date, [
      { person, isFirst: !current.rate, terms: { kind: rateKind, amount: rate } },
    ]);
  }
  if (shiftId && (shiftId !== current.shiftId || restDays.toSorted().join() !== current.restDays.toSorted().join())) {
    refuseIfTooEarly('schedule');
    await refuseMissingReferences(db, employeeSchedules, { shiftId });
    await startTerms(db, employeeSchedules, date, [
      { person, isFirst: !current.shiftId, terms: { shiftId, restDays } },
    ]);
  }
}
