import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { listedColumns } from '@/server/features/schedules/people';
import { squashed } from '@/server/rules/imports/cells';
import type { Values } from '@/server/rules/imports/fields';
import type { PERSON_FIELDS } from '@/server/rules/imports/pay-item-fields';
import { indexByNumber } from '@/server/rules/imports/people-index';
import { mapInTurns } from '@/server/services/turns';
import { byId } from '@/shared/collections';
import type { Source } from './importer';
import { readSheet } from './read';

export function loadEveryone(db: Db) {
  const { firstName, lastName, payGroupId } = employees;
  return db.select({ ...listedColumns, firstName, lastName, payGroupId }).from(employees);
}
export type Person = Awaited<ReturnType<typeof loadEveryone>>[number];

/** Reads a file whose every row is about someone on the payroll. */
export async function readPeopleSheet<F extends typeof PERSON_FIELDS>(db: Db, source: Source, fields: F) {
  const { refuse, layout, rows } = await readSheet(source, fields);
  const people = await loadEveryone(db);
  const [{ find }, known] = [indexByNumber(people), byId(people)];
  return {
    refuse,
    layout,
    subjectOf: ({ employeeId }: { employeeId: string }) => known.get(employeeId)!.name,
    rows: await mapInTurns(rows, ({ row, values }) => {
      const { employeeNo, employeeName: written } = values as Values<typeof PERSON_FIELDS>;
      const person = find(employeeNo);
      if (!person) return void refuse(row, 'employeeNo', 'Nobody has this number. Import the masterlist first.');
      if (written && ![person.firstName, person.lastName].some((part) => squashed(written).includes(squashed(part))))
        return void refuse(
          row,
          'employeeName',
          `Number ${person.employeeNo} is ${person.name}. Correct the number or the name.`,
        );
      if (!person.payGroupId) return void refuse(row, 'employeeNo', `Put ${person.name} in a pay group first.`);
      return { row, values, employeeId: person.id };
    }),
  };
}
