import { and, count, eq, inArray, sql } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { equalsIfGiven, matching, readPage } from '@/server/db/paging';
import { employeeName, employees, employeeSearchColumns } from '@/server/db/schema/employees';
import { terminalNumbers } from '@/server/db/schema/imports';
import { offices } from '@/server/db/schema/offices';
import { reachesOffice } from '@/server/features/offices/reach';
import { employeeIdsOf } from '@/server/features/pay-items/employee-ids';
import { handle } from '@/server/http/handler';
import { refuseMissingReferences } from '@/server/http/references';
import type { Context } from '@/server/services/context';
import { notePayAdded } from '@/server/services/pay-changes/record';
import { inReach, reachedAmong, refuseOutOfReach } from '@/server/services/reach';
import { undoably, watchPeople } from '@/server/services/undo/record';
import { terminalNumberApi } from '@/shared/api/terminal-numbers';
import { invalid, notFound } from '@/shared/contract/api-error';
import { countOf } from '@/shared/format';
import { lockTerminalsAt } from './lookup';
import { followMatches } from './matched-taps';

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

/** The first of these numbers that belongs to someone out of the caller's reach. */
async function numberOfOutsider(context: Context, office: string, numbers: string[]) {
  const held = await context.db.select().from(terminalNumbers).where(among(office, numbers)).for('update');
  const isReached = await reachedAmong(context, employeeIdsOf(held));
  return held.find((number) => !isReached(number.employeeId))?.terminalNo;
}

export const terminalNumberHandlers = [
  handle(terminalNumberApi.list, async (context) => {
    const { db, input } = context;
    const where = and(
      inReach(context),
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

  handle(terminalNumberApi.match, async (context) => {
    const { db, input, audit } = context;
    await refuseMissingReferences(db, terminalNumbers, input);
    if (!reachesOffice(context, input.officeId, 'time')) throw notFound('office');
    const numbers = input.matches.map((match) => match.terminalNo);
    await refuseOutOfReach(context, employeeIdsOf(input.matches));
    const terminalIds = await lockTerminalsAt(db, input.officeId);
    const taken = await numberOfOutsider(context, input.officeId, numbers);
    if (taken) throw invalid({ terminalNo: `Number ${taken} belongs to someone whom you don’t look after.` });
    const before = await namesByNumber(db, input.officeId, numbers);
    const subject = countOf(numbers.length, 'terminal number');
    const { undoId } = await undoably(context, { kind: 'terminal_match', subject }, async () => {
      const held = await db.select().from(terminalNumbers).where(among(input.officeId, numbers));
      await watchPeople(db, employeeIdsOf([...held, ...input.matches]));
      const matched = input.matches.map((match) => ({ ...match, officeId: input.officeId }));
      await insertAll(db, terminalNumbers, matched, { overwrite: [employeeId] });
      notePayAdded(db, 'terminal_number', matched);
      if (terminalIds.length) await followMatches(context, terminalIds, numbers);
    });
    audit({ subject, before, after: await namesByNumber(db, input.officeId, numbers) });
    return { undoId };
  }),

  handle(terminalNumberApi.remove, async (context) => {
    const { db, input, audit } = context;
    if (await numberOfOutsider(context, input.officeId, [input.terminalNo])) throw notFound('number');
    audit({
      subject: `Terminal number ${input.terminalNo}`,
      before: await namesByNumber(db, input.officeId, [input.terminalNo]),
      after: undefined,
    });
    await db.delete(terminalNumbers).where(among(input.officeId, [input.terminalNo]));
  }),
];
