import { sql } from 'drizzle-orm';
import { employees } from '@/server/db/schema/employees';
import { listedColumns } from '@/server/features/schedules/people';
import { nameChecker, writtenName } from '@/server/rules/imports/name-check';
import type { PERSON_FIELDS } from '@/server/rules/imports/pay-item-fields';
import { indexByNumber } from '@/server/rules/imports/people-index';
import { personFinder } from '@/server/rules/imports/person-finder';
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

function nameIn({ employeeName, firstName, lastName }: PersonRow['values']) {
  // Beside a column for one part, “Name” holds the other.
  const parts = lastName ? { lastName, firstName: firstName ?? employeeName } : { firstName, lastName: employeeName };
  return { name: writtenName(parts), field: lastName ? 'lastName' : employeeName ? 'employeeName' : 'firstName' };
}

/**
 * Gives the search for whom a row is about: the holder of its number if the name fits them, or else the bearer of its name.
 * It gives null for someone unknown, and undefined where it has told HR of a doubt.
 */
export function rowOwnerFinder(everyone: Person[], review: Review, { mayBeStrangers = false } = {}) {
  const reached = everyone.filter(({ isInReach }) => isInReach);
  const { find } = indexByNumber(everyone);
  const checkName = nameChecker(reached);
  let byName: ReturnType<typeof personFinder<Person>> | undefined;

  return ({ row, values }: PersonRow) => {
    const { name, field } = nameIn(values);
    const holder = values.employeeNo ? find(values.employeeNo) : undefined;
    // Another system's list may have numbers of its own.
    if (name && (!values.employeeNo || (mayBeStrangers && !holder?.isInReach))) {
      byName ??= personFinder(reached, review, { mayBeStrangers });
      return byName(name, { row, column: 'Name' });
    }
    if (!holder?.isInReach) return null;
    if (!name) return holder;
    const { verdict, mismatch } = checkName(name, holder);
    if (verdict === 'theirs') return holder;
    if (verdict === 'another') return void review.refuse(row, field, `${mismatch} Correct the number or the name.`);
    const options = { keep: 'Yes, it is them', skip: 'No, leave it out' };
    const answer = review.ask({ topic: 'person', row, message: `${mismatch} Is it the same person?`, options });
    return answer === 'keep' ? holder : undefined;
  };
}

/** Reads a file whose every row is about someone on the payroll. */
export async function readPeopleSheet<F extends typeof PERSON_FIELDS>(context: Context, source: Source, fields: F) {
  const sheet = await readSheet(source, fields);
  const { refuse } = sheet;
  const people = await loadEveryone(context);
  const known = byId(people);
  const ownerOf = rowOwnerFinder(people, sheet);
  const unknown =
    reachOf(context) === 'everyone'
      ? 'Nobody has this number. Import the masterlist first.'
      : 'Nobody whom you look after has this number.';
  return {
    ...sheet,
    subjectOf: ({ employeeId }: { employeeId: string }) => known.get(employeeId)!.name,
    rows: await mapInTurns(sheet.rows, ({ row, values }) => {
      const person = ownerOf({ row, values } as PersonRow);
      if (person === null) refuse(row, 'employeeNo', unknown);
      if (!person) return undefined;
      if (!person.payGroupId) return void refuse(row, 'employeeNo', `Put ${person.name} in a pay group first.`);
      return { row, values, employeeId: person.id };
    }),
  };
}
