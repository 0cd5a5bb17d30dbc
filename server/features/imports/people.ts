import { sql } from 'drizzle-orm';
import { employees } from '@/server/db/schema/employees';
import { listedColumns } from '@/server/features/schedules/people';
import { nameChecker, writtenName } from '@/server/rules/imports/name-check';
import type { PERSON_FIELDS } from '@/server/rules/imports/pay-item-fields';
import { indexByNumber } from '@/server/rules/imports/people-index';
import type { Review, SheetRow } from '@/server/rules/imports/sheet-reader';
import type { Context } from '@/server/services/context';
import { inReach, reachOf } from '@/server/services/reach';
import { mapInTurns } from '@/server/services/turns';
import { byId } from '@/shared/collections';
import type { Source } from './importer';
import { readSheet } from './read';

/** Those out of reach are here only so that a number of theirs is not taken for a similar one. Never name them. */
export function loadEveryone(context: Context) {
  const { firstName, middleName, lastName, suffix, email, payGroupId } = employees;
  const isInReach = sql`(${inReach(context) ?? sql`true`}) is true`.mapWith((flag) => Number(flag) === 1);
  return context.db
    .select({ ...listedColumns, firstName, middleName, lastName, suffix, email, payGroupId, isInReach })
    .from(employees);
}
export type Person = Awaited<ReturnType<typeof loadEveryone>>[number];
type PersonRow = SheetRow<typeof PERSON_FIELDS>;

/** Gives the test of whether a row is about the holder of its number. It tells HR where it is not, or may not be. */
export function rowChecker(people: Person[], { refuse, ask }: Review) {
  const checkName = nameChecker(people.filter(({ isInReach }) => isInReach));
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
export async function readPeopleSheet<F extends typeof PERSON_FIELDS>(context: Context, source: Source, fields: F) {
  const sheet = await readSheet(source, fields);
  const { refuse } = sheet;
  const people = await loadEveryone(context);
  const { find } = indexByNumber(people);
  const known = byId(people);
  const isAbout = rowChecker(people, sheet);
  const unknown =
    reachOf(context) === 'everyone'
      ? 'Nobody has this number. Import the masterlist first.'
      : 'Nobody whom you look after has this number.';
  return {
    ...sheet,
    subjectOf: ({ employeeId }: { employeeId: string }) => known.get(employeeId)!.name,
    rows: await mapInTurns(sheet.rows, ({ row, values }) => {
      const named = { row, values } as PersonRow;
      const person = find(named.values.employeeNo);
      if (!person?.isInReach) return void refuse(row, 'employeeNo', unknown);
      if (!isAbout(named, person)) return undefined;
      if (!person.payGroupId) return void refuse(row, 'employeeNo', `Put ${person.name} in a pay group first.`);
      return { row, values, employeeId: person.id };
    }),
  };
}
