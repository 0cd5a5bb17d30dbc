import { and, between, eq, inArray, sql } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import {
  type Employee,
  employeeOffices,
  employeeRates,
  employees,
  employeeSchedules,
} from '@/server/db/schema/employees';
import { refuseUnknownOffices } from '@/server/features/offices/lookup';
import { refuseMissingReferences } from '@/server/http/references';
import { type Context, today } from '@/server/services/context';
import { markFactsChanged } from '@/server/services/fact-changes';
import type { EmployeeFields } from '@/shared/api/employees';
import { type CalendarDate, earlierOf, laterOf } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { withCurrentTerms } from './terms';

export type DatedTable = typeof employeeRates | typeof employeeSchedules;

/** Writes outside the form go through this, so that a form opened earlier can't undo them. */
export const reviseEmployees = (db: Db, ids: string[], columns: Partial<Employee> = {}) =>
  db
    .update(employees)
    .set({ ...columns, version: sql`${employees.version} + 1` })
    .where(inArray(employees.id, ids));

interface NewTerms<Table extends DatedTable> {
  person: Pick<Employee, 'id' | 'hiredOn'>;
  isFirst: boolean;
  terms: Omit<Table['$inferInsert'], 'employeeId' | 'from'>;
}

/**
 * Gives people a rate or a schedule. A first one starts on the hire date. A later one starts on `date` and replaces
 * those from then until today, but not those planned for later.
 */
export async function startTerms<Table extends DatedTable>(
  context: Context,
  table: Table,
  date: CalendarDate,
  changes: NewTerms<Table>[],
) {
  const { db } = context;
  const startOf = ({ person, isFirst }: NewTerms<Table>) => (isFirst ? person.hiredOn : laterOf(date, person.hiredOn));
  const idsOf = (some: NewTerms<Table>[]) => some.map(({ person }) => person.id);
  const [firsts, later] = [changes.filter(({ isFirst }) => isFirst), changes.filter(({ isFirst }) => !isFirst)];
  for (const [from, group] of groupBy(later, startOf)) {
    await db
      .delete(table)
      .where(and(inArray(table.employeeId, idsOf(group)), between(table.from, from, laterOf(from, today(context)))));
    await markFactsChanged(db, idsOf(group), from);
  }
  if (firsts.length) await markFactsChanged(db, idsOf(firsts), firsts.map(startOf).reduce(earlierOf));
  const rows = changes.map((change) => ({ ...change.terms, employeeId: change.person.id, from: startOf(change) }));
  await insertAll(db, table, rows as Table['$inferInsert'][]);
}

export async function setOffices(db: Db, ids: string[], chosen: string[], from: CalendarDate) {
  const officeIds = [...new Set(chosen)];
  await refuseUnknownOffices(db, officeIds);
  await db.delete(employeeOffices).where(inArray(employeeOffices.employeeId, ids));
  await insertAll(
    db,
    employeeOffices,
    ids.flatMap((employeeId) => officeIds.map((officeId, position) => ({ employeeId, officeId, position }))),
  );
  // The home office decides which local holidays count.
  await markFactsChanged(db, ids, from);
}

/** Stores what the employee form holds beyond the employee's own row. */
export async function saveTerms(context: Context, person: Employee, fields: EmployeeFields, before?: Employee) {
  const { db } = context;
  const { rate, rateKind, shiftId, restDays, officeIds } = fields;
  const date = fields.effectiveFrom ?? today(context);
  if (before && person.hiredOn < before.hiredOn) await moveFirstTerms(db, person);
  const current = (await withCurrentTerms(context, [person]))[0]!;

  if (officeIds.join() !== current.officeIds.join())
    await setOffices(db, [person.id], officeIds, earlierOf(date, today(context)));
  if (rate && (rate !== current.rate || rateKind !== current.rateKind))
    await startTerms(context, employeeRates, date, [
      { person, isFirst: !current.rate, terms: { kind: rateKind, amount: rate } },
    ]);
  if (shiftId && (shiftId !== current.shiftId || restDays.toSorted().join() !== current.restDays.toSorted().join())) {
    await refuseMissingReferences(db, employeeSchedules, { shiftId });
    await startTerms(context, employeeSchedules, date, [
      { person, isFirst: !current.shiftId, terms: { shiftId, restDays } },
    ]);
  }
}

/** The first rate and schedule follow a hire date that is corrected to an earlier day. */
async function moveFirstTerms(db: Db, { id, hiredOn }: Employee) {
  for (const table of [employeeRates, employeeSchedules])
    await db
      .update(table)
      .set({ from: sql`least(${table.from}, ${hiredOn})` })
      .where(eq(table.employeeId, id))
      .orderBy(table.from)
      .limit(1);
}
