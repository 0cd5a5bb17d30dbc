import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import { BATCH_ROWS, insertAll } from '@/server/db/bulk';
import { type Employee, employeeRates, employees, employeeSchedules } from '@/server/db/schema/employees';
import { terminalNumbers } from '@/server/db/schema/imports';
import { followEmployeeChange } from '@/server/features/employees/consequences';
import { haveSameDates, setEmploymentDates } from '@/server/features/employees/employment-dates';
import { followHistory } from '@/server/features/employees/follow-history';
import { startFirstEmployments } from '@/server/features/employees/hire';
import { loadEmployments, loadHistories } from '@/server/features/employees/history';
import { followLoginChanges, refuseBringingBackStaff } from '@/server/features/employees/logins';
import { about } from '@/server/features/employees/lookup';
import { startNextEmployment } from '@/server/features/employees/rehire';
import { meansRehire } from '@/server/features/employees/save-form';
import { setOffices, startTerms } from '@/server/features/employees/save-terms';
import { changedTerms, changeTerms } from '@/server/features/employees/write-terms';
import { employmentOn } from '@/server/rules/employment';
import { LISTED_FIELDS, type ListedField, type ListedPerson } from '@/server/rules/imports/masterlist-cells';
import type { Merged } from '@/server/rules/imports/masterlist-merge';
import type { Change } from '@/server/services/audit';
import { type Context, today } from '@/server/services/context';
import { isTrial } from '@/server/services/trial';
import type { CalendarDate } from '@/shared/calendar';
import { batchesOf, byId, groupBy, idsOf } from '@/shared/collections';
import { conflict } from '@/shared/contract/api-error';
import type { Report } from './importer';
import type { StoredEmployee } from './stored-masterlist';

export type MergedEmployee = Merged<StoredEmployee>;
export type Saving = MergedEmployee & { id: string };

/** Roles and the rest of someone's access are not among these, so no file can change them. */
const IMPORTED_COLUMNS = Object.entries(getTableColumns(employees)).flatMap(([name, column]) =>
  [...LISTED_FIELDS, 'version'].includes(name) ? column : [],
);

export const changing = (people: Saving[], ...names: ListedField[]) =>
  people.filter(({ before, changed }) => !before || names.some((name) => changed.includes(name)));

export const hasNewTerminalNo = ({ before, after }: MergedEmployee) =>
  Boolean(after.terminalNo) && (after.terminalNo !== before?.terminalNo || after.officeIds[0] !== before.officeIds[0]);

async function updateStored(context: Context, people: Saving[]) {
  if (!people.length) return;
  const locked = byId(
    await context.db
      .select()
      .from(employees)
      .where(inArray(employees.id, idsOf(people)))
      .for('update'),
  );
  const changes = people.map(({ id, before: read, after }) => {
    const before = locked.get(id);
    if (before?.version !== read!.version)
      throw conflict(
        'edited_meanwhile',
        `Someone changed ${read!.name} during the import. Nothing was saved. Try again.`,
      );
    return { before, after: { ...before, ...after, version: before.version + 1 } satisfies Employee };
  });
  await insertAll(
    context.db,
    employees,
    changes.map(({ after }) => after),
    { overwrite: IMPORTED_COLUMNS },
  );
  for (const change of changes) await followEmployeeChange(context, change);
}

const isRehired = ({ before, after }: Saving) => before && meansRehire(after, before);

/** A rehire's terms are saved here too, since they start on its own date. */
async function saveEmployments(context: Context, people: Saving[]) {
  const { db } = context;
  await startFirstEmployments(
    db,
    people.flatMap(({ id, before, after }) => (before ? [] : { ...after, id })),
  );
  const redated = people.filter(({ before, after }) => before && !haveSameDates(after, before));
  await refuseBringingBackStaff(context, idsOf(redated));
  const historyOf = await loadHistories(db, idsOf(redated));
  for (const person of redated) {
    const history = historyOf(person.id);
    if (isRehired(person)) await startNextEmployment(context, person.before!, person.after);
    else await setEmploymentDates(db, history, history.employments.at(-1)!, person.after);
  }
  await followHistory(context, idsOf(redated));
}

async function saveTerms(context: Context, people: Saving[], changesFrom: CalendarDate | null) {
  const { db } = context;
  const employed = await loadEmployments(db, idsOf(people));
  const personOf = (id: string) => ({ id, hiredOn: employmentOn(employed.get(id)!, today(context)).hiredOn });
  const rates = changing(people, 'rate', 'rateKind').flatMap(({ id, before, after: { rate, rateKind } }) =>
    rate ? { person: personOf(id), isFirst: !before?.rate, terms: { kind: rateKind, amount: rate } } : [],
  );
  const schedules = changing(people, 'shiftId', 'restDays').flatMap(({ id, before, after: { shiftId, restDays } }) =>
    shiftId ? { person: personOf(id), isFirst: !before?.shiftId, terms: { shiftId, restDays } } : [],
  );
  await startTerms(db, employeeRates, changesFrom ?? today(context), rates);
  await startTerms(db, employeeSchedules, changesFrom ?? today(context), schedules);
  for (const group of groupBy(changing(people, 'officeIds'), ({ after }) => after.officeIds.join()).values())
    await setOffices(db, idsOf(group), group[0]!.after.officeIds);
  await changeTerms(
    context,
    people.flatMap(({ id, before, after }) => (before ? { id, changes: changedTerms(after, before) } : [])),
    changesFrom,
  );
}

/** All old numbers go before any new one is stored, so that two people can swap. */
async function saveTerminalNumbers({ db }: Context, people: Saving[]) {
  for (const [officeId, group] of groupBy(people.filter(hasNewTerminalNo), ({ after }) => after.officeIds[0]!)) {
    await db
      .delete(terminalNumbers)
      .where(and(eq(terminalNumbers.officeId, officeId), inArray(terminalNumbers.employeeId, idsOf(group))));
    await insertAll(
      db,
      terminalNumbers,
      group.map(({ id, after }) => ({ officeId, employeeId: id, terminalNo: after.terminalNo! })),
    );
  }
}

export async function saveMasterlist(
  context: Context,
  people: Saving[],
  changesFrom: CalendarDate | null,
  report: Report,
): Promise<Change[]> {
  for (const [index, batch] of batchesOf(people, BATCH_ROWS).entries()) {
    await report({ done: index * BATCH_ROWS, total: people.length });
    await updateStored(
      context,
      batch.filter(({ before }) => before),
    );
    const newcomers = batch.flatMap(({ id, before, after }) => (before ? [] : { ...after, id }));
    await insertAll(context.db, employees, newcomers);
    await saveEmployments(context, batch);
    await followLoginChanges(
      context,
      newcomers.map((person) => ({ after: { ...person, archived: false } })),
    );
    await saveTerms(
      context,
      batch.filter((person) => !isRehired(person)),
      changesFrom,
    );
  }
  // They move no pay, and a trial may hold only one of two people who swap.
  if (!isTrial(context.db)) await saveTerminalNumbers(context, people);

  return people.flatMap(({ before, after, changed }) => {
    const changedOf = (person: ListedPerson) => Object.fromEntries(changed.map((name) => [name, person[name]]));
    return before ? { ...about(before), before: changedOf(before), after: changedOf(after) } : [];
  });
}
