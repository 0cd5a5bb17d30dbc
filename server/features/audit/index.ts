import { and, desc, eq, gte, inArray, lt, or } from 'drizzle-orm';
import { equalsIfGiven, matching, readPage } from '@/server/db/paging';
import { apiKeys } from '@/server/db/schema/access';
import { auditEntries as entries } from '@/server/db/schema/audit';
import { employees, employeeSearchColumns } from '@/server/db/schema/employees';
import { namesInReach, ofEmployeeMatching } from '@/server/features/employees/lookup';
import { type Feature, handle } from '@/server/http/handler';
import { actorInWords } from '@/server/services/authors';
import { auditApi } from '@/shared/api/audit';
import { addDays } from '@/shared/calendar';
import { instantAt } from '@/shared/company-time';
import { changesInWords } from './in-words';
import { loadNames } from './names';
import { asReadBy, isReadable } from './readers';

const listEntries = handle(auditApi.list, async (context) => {
  const { db, input } = context;
  const actors = db.selectDistinct({ id: entries.actorId }).from(entries).as('actors');
  const actorsNamed = (word: string) =>
    db
      .select({ id: employees.id })
      .from(actors)
      .innerJoin(employees, eq(employees.id, actors.id))
      .where(matching(word, employeeSearchColumns));
  const keysNamed = (word: string) =>
    db
      .select({ id: apiKeys.id })
      .from(apiKeys)
      .where(matching(word, [apiKeys.name]));
  const mentions = (word: string) =>
    or(
      matching(word, [entries.action, entries.subject]),
      inArray(entries.actorId, actorsNamed(word)),
      inArray(entries.apiKeyId, keysNamed(word)),
      ofEmployeeMatching(db, entries.employeeId, word),
    );
  const where = and(
    isReadable(context),
    ...(input.search?.match(/[^\s,]+/g) ?? []).map(mentions),
    equalsIfGiven(entries.employeeId, input.employeeId),
    input.from ? gte(entries.at, instantAt(input.from)) : undefined,
    input.to ? lt(entries.at, instantAt(addDays(input.to, 1))) : undefined,
  );
  const { rows, total } = await readPage(
    input,
    db.select().from(entries).where(where).orderBy(desc(entries.at), desc(entries.id)),
    db.$count(entries, where),
  );
  const found = await asReadBy(context, rows);
  const inWords = (nameOf: (id: string) => string, people?: Map<string, string>) =>
    found.map((entry) => {
      const changes = changesInWords(entry.change ?? {}, (id) => people?.get(id) ?? nameOf(id));
      return {
        ...entry,
        changes,
        actor: actorInWords(entry, nameOf),
        subject: entry.subject ?? (entry.employeeId && nameOf(entry.employeeId)),
      };
    });
  // A first pass only learns which names the page needs.
  const ids = new Set<string>();
  inWords((id) => {
    ids.add(id);
    return id;
  });
  return { rows: inWords(await loadNames(db, [...ids]), await namesInReach(context, [...ids])), total };
});

export const audit: Feature = { handlers: [listEntries] };
