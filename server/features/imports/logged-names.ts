import { createHash } from 'node:crypto';
import { and, eq, inArray } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import { newId } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import { employeeName, employees } from '@/server/db/schema/employees';
import { importMatches } from '@/server/db/schema/imports';
import { offices } from '@/server/db/schema/offices';
import { officesInReach } from '@/server/features/offices/reach';
import { handle } from '@/server/http/handler';
import { squashed } from '@/server/rules/imports/cells';
import { reachedAmong, refuseOutOfReach } from '@/server/services/reach';
import { loggedNameApi } from '@/shared/api/logged-names';
import { idsOf } from '@/shared/collections';
import { invalid, notFound } from '@/shared/contract/api-error';
import { countOf } from '@/shared/format';

const LOGGED_NAME = { kind: 'punches', topic: 'logged_name' } as const;
const isLoggedName = and(eq(importMatches.kind, LOGGED_NAME.kind), eq(importMatches.topic, LOGGED_NAME.topic));

/** “Jun” is someone else at each office. */
const keyOf = (officeId: string, written: string) =>
  createHash('sha256')
    .update(`${officeId} ${squashed(written)}`)
    .digest('hex')
    .slice(0, 32);

const loadMatches = (db: Db, keys?: string[]) =>
  db
    .select({ key: importMatches.key, id: employees.id, name: employeeName })
    .from(importMatches)
    .innerJoin(employees, eq(employees.id, importMatches.employeeId))
    .where(and(isLoggedName, keys && inArray(importMatches.key, keys)));

/** Gives the id of whom HR has said that a written name is, at one office. */
export async function loadLoggedNames(db: Db, officeId: string) {
  const ids = new Map((await loadMatches(db)).map(({ key, id }) => [key, id]));
  return (written: string) => ids.get(keyOf(officeId, written));
}

export const loggedNameHandlers = [
  handle(loggedNameApi.match, async (context) => {
    const { db, input, audit } = context;
    // The lock keeps two colleagues from each storing a match for one name.
    const [office] = await db
      .select({ id: offices.id })
      .from(offices)
      .where(and(eq(offices.id, input.officeId), officesInReach(context, 'time')))
      .for('update');
    if (!office) throw notFound('office');
    const matches = new Map(input.matches.map((match) => [keyOf(office.id, match.written), match]));
    const keys = [...matches.keys()];
    const rows = [...matches].flatMap(([key, { employeeId }]) =>
      employeeId ? { ...LOGGED_NAME, id: newId(), key, value: employeeId, employeeId, headers: [] } : [],
    );
    const employeeIds = [...new Set(rows.map(({ employeeId }) => employeeId))];
    await refuseOutOfReach(context, employeeIds);
    if ((await db.$count(employees, inArray(employees.id, employeeIds))) < employeeIds.length)
      throw notFound('employee');

    const before = await loadMatches(db, keys);
    const writtenAs = (key: string) => matches.get(key)!.written;
    const isReached = await reachedAmong(context, idsOf(before));
    const taken = before.find(({ id }) => !isReached(id));
    if (taken) throw invalid({ written: `“${writtenAs(taken.key)}” is someone whom you don’t look after.` });

    await db.delete(importMatches).where(and(isLoggedName, inArray(importMatches.key, keys)));
    await insertAll(db, importMatches, rows);
    const inWords = (list: typeof before) => Object.fromEntries(list.map(({ key, name }) => [writtenAs(key), name]));
    audit({
      subject: countOf(keys.length, 'name'),
      before: inWords(before),
      after: inWords(await loadMatches(db, keys)),
    });
  }),
];
