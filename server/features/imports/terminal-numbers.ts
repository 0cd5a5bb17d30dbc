import { and, count, eq, inArray, sql } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { equalsIfGiven, matching, readPage } from '@/server/db/paging';
import { employeeName, employees, employeeSearchColumns } from '@/server/db/schema/employees';
import { terminalNumbers } from '@/server/db/schema/imports';
import { offices } from '@/server/db/schema/offices';
import { handle } from '@/server/http/handler';
import { refuseMissingReferences } from '@/server/http/references';
import { terminalNumberApi } from '@/shared/api/terminal-numbers';
import { countOf } from '@/shared/format';

const { officeId, terminalNo, employeeId } = terminalNumbers;
const holder = eq(employees.id, employeeId);
const among = (office: string, numbers: string[]) => and(eq(officeId, office), inArray(terminalNo, numbers));

async function namesByNumber(db: Db, office: string, numbers: string[]) {
  const rows = await db
    .select({ terminalNo, employeeName })
    .from(terminalNumbers)
    .innerJoin(employees, holder)
    .where(among(office, numbers));
  return Object.fromEntries(rows.map((row) => [row.terminalNo, row.employeeName]));
}

export const terminalNumberHandlers = [
  handle(terminalNumberApi.list, async ({ db, input }) => {
    const where = and(
      equalsIfGiven(officeId, input.officeId),
      matching(input.search, [...employeeSearchColumns, terminalNo]),
    );
    return readPage(
      input,
      db
        .select({ officeId, terminalNo, employeeId, employeeName, officeName: offices.name })
        .from(terminalNumbers)
        .innerJoin(employees, holder)
        .innerJoin(offices, eq(offices.id, officeId))
        .where(where)
        .orderBy(officeId, sql`length(${terminalNo})`, terminalNo),
      db
        .select({ total: count() })
        .from(terminalNumbers)
        .innerJoin(employees, holder)
        .where(where)
        .then(([all]) => all!.total),
    );
  }),

  handle(terminalNumberApi.match, async ({ db, input, audit }) => {
    await refuseMissingReferences(db, terminalNumbers, input);
    const numbers = input.matches.map((match) => match.terminalNo);
    const before = await namesByNumber(db, input.officeId, numbers);
    await insertAll(
      db,
      terminalNumbers,
      input.matches.map((match) => ({ ...match, officeId: input.officeId })),
      { overwrite: [employeeId] },
    );
    audit({
      subject: countOf(numbers.length, 'terminal number'),
      before,
      after: await namesByNumber(db, input.officeId, numbers),
    });
  }),

  handle(terminalNumberApi.remove, async ({ db, input, audit }) => {
    audit({
      subject: `Terminal number ${input.terminalNo}`,
      before: await namesByNumber(db, input.officeId, [input.terminalNo]),
      after: undefined,
    });
    await db.delete(terminalNumbers).where(among(input.officeId, [input.terminalNo]));
  }),
];
