import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { listedColumns } from '@/server/features/schedules/people';
import { nameChecker, writtenName } from '@/server/rules/imports/name-check';
import type { PERSON_FIELDS } from '@/server/rules/imports/pay-item-fields';
import { indexByNumber } from '@/server/rules/imports/people-index';
import type { Review, SheetRow } from '@/server/rules/imports/sheet-reader';
import { mapInTurns } from '@/server/services/turns';
import { byId } from '@/shared/collections';
import type { Source } from './importer';
import { readSheet } from './read';

export function loadEveryone(db: Db) {
  const { firstName, middleName, lastName, suffix, payGroupId } = employees;
  return db.select({ ...listedColumns, firstName, middleName, lastName, suffix, payGroupId }).from(employees);
}
export type Person = Awaited<ReturnType<typeof loadEveryone>>[number];
type PersonRow = SheetRow<typeof PERSON_FIELDS>;

/** Gives the test of whether a row is about the holder of its number. It tells HR where it is not, or may not be. */
export function rowChecker(people: Person[], { refuse, ask }: Review) {
  const checkName = nameChecker(people);
  return ({ row, values: { employeeName, firstName, lastName } }: PersonRow, holder: Person) => {
    // Beside a column for one part, “Name” holds the other.
    const name = writtenName(
      lastName ? { lastName, firstName: firstName ?? employeeName } : { firstName, lastName: employeeName },
    );
    if (!name) return true;
    const { verdict, mismatch } = checkName(name, holder);
    const column = lastName ? 'lastName' : employeeName ? 'employeeName' : 'firstName';
    if (verdict === 'another') refuse(row, column, `${mismatch} Correct the number or the name.`);
    if (verdict !== 'doubtful') return verdict === 'theirs';
    const options = { keep: 'Yes, it is them', skip: 'No, leave it out' };
    return ask({ topic: 'person', row, message: `${mismatch} Is it the same person?`, options }) === 'keep';
  };
}

/** Reads a file whose every row is about someone on the payroll. */
export async function readPeopleSheet<F extends typeof PERSON_FIELDS>(db: Db, source: Source, fields: F) {
  const sheet = await readSheet(source, fields);
  const { refuse } = sheet;
  const people = await loadEveryone(db);
  const { find } = indexByNumber(people);
  const known = byId(people);
  const isAbout = rowChecker(people, sheet);
  return {
    ...sheet,
    subjectOf: ({ employeeId }: { employeeId: string }) => known.get(employeeId)!.name,
    rows: await mapInTurns(sheet.rows, ({ row, values }) => {
      const named = { row, values } as PersonRow;
      const person = find(named.values.employeeNo);
      if (!person) return void refuse(row, 'employeeNo', 'Nobody has this number. Import the masterlist first.');
      if (!isAbout(named, person)) return undefined;
      if (!person.payGroupId) return void refuse(row, 'employeeNo', `Put ${person.name} in a pay group first.`);
      return { row, values, employeeId: person.id };
    }),
  };
}
