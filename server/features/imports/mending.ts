import { and, eq, inArray } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import { employees } from '@/server/db/schema/employees';
import { importFiles, importMatches } from '@/server/db/schema/imports';
import { handle } from '@/server/http/handler';
import { isSameLayout } from '@/server/rules/imports/columns';
import { withMends } from '@/server/rules/imports/row-mends';
import type { Context } from '@/server/services/context';
import { inReach, reachedAmong } from '@/server/services/reach';
import { COLUMN_TOPIC, MOST_MENDED_ROWS, PERSON_TOPIC, type SentMatch } from '@/shared/api/import-mends';
import { IMPORT_LIMITS, importApi } from '@/shared/api/imports';
import { idsOf } from '@/shared/collections';
import { invalid, notFound, notInRole } from '@/shared/contract/api-error';
import { countOf } from '@/shared/format';
import { sumOf } from '@/shared/money';
import { mayChange } from '@/shared/record-parts';
import { openFile } from './files';

async function refuseOthersMatches(context: Context, matches: SentMatch[]) {
  if (!matches.every(({ topic }) => mayChange(context.caller.access, topic))) throw notInRole();
  const ids = new Set(matches.flatMap(({ topic, value }) => (topic === PERSON_TOPIC && value) || []));
  const found = await context.db.$count(employees, and(inArray(employees.id, [...ids]), inReach(context)));
  if (found < ids.size) throw notFound('employee');
}

export const mendingHandlers = [
  handle(importApi.mend, async (context) => {
    const { db, input } = context;
    const file = await openFile(context, input.id, { lock: true });
    const mends = withMends(file.mends ?? [], input.rows);
    const size = sumOf(mends, ({ cells }) => Math.max(1, Object.keys(cells).length));
    if (size > MOST_MENDED_ROWS)
      throw invalid({
        rows: `One file takes ${countOf(MOST_MENDED_ROWS, 'change')}. Correct it, and choose it again.`,
      });
    await db.update(importFiles).set({ mends }).where(eq(importFiles.id, file.id));
    // The cells may hold what the log's readers may not see.
    context.audit({ subject: file.name, after: { rows: input.rows.length } });
  }),

  handle(importApi.match, async (context) => {
    const { db, input } = context;
    const { kind, name } = await openFile(context, input.id, { lock: true });
    const sent = new Map(input.matches.map((match) => [match.topic + match.key, match]));
    await refuseOthersMatches(context, input.matches);

    const keys = input.matches.map(({ key }) => key);
    const earlier = await db
      .select()
      .from(importMatches)
      .where(and(eq(importMatches.kind, kind), inArray(importMatches.key, keys)));
    // In a colleague's files, the same name may be someone whom the caller doesn't look after.
    const isReached = await reachedAmong(
      context,
      earlier.flatMap(({ employeeId }) => employeeId ?? []),
    );
    const replaced = earlier.filter(
      ({ topic, key, employeeId, headers }) =>
        sent.has(topic + key) &&
        (!employeeId || isReached(employeeId)) &&
        (topic !== COLUMN_TOPIC || isSameLayout(headers, input.layoutKeys)),
    );
    await db.delete(importMatches).where(inArray(importMatches.id, idsOf(replaced)));
    const added = [...sent.values()].flatMap(({ topic, key, value }) => {
      const headers = topic === COLUMN_TOPIC ? input.layoutKeys : [];
      return value ? { kind, topic, key, value, headers, employeeId: topic === PERSON_TOPIC ? value : null } : [];
    });
    await insertAll(db, importMatches, added);
    if (added.length && (await db.$count(importMatches, eq(importMatches.kind, kind))) > IMPORT_LIMITS.rows)
      throw invalid({ matches: 'Too many matches are remembered for this kind of file. Correct the file instead.' });
    context.audit({ subject: name, after: { matches: sent.size } });
  }),
];
