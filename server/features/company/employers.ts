import { and, eq, max } from 'drizzle-orm';
import { alias } from 'drizzle-orm/mysql-core';
import type { Db } from '@/server/db/connection';
import { companySettings, employers, FIRST_EMPLOYER_ID } from '@/server/db/schema/company';
import { NO_LONGER_EXISTS } from '@/server/http/references';
import { type Employer, employer } from '@/shared/api/employers';
import { invalid, notFound } from '@/shared/contract/api-error';
import { translatable } from '@/shared/translate';

/** Nobody adds the first employer: its row is made when something first needs to point at it. */
export async function firstEmployerId(db: Db) {
  if (!(await db.$count(employers, eq(employers.id, FIRST_EMPLOYER_ID))))
    await db.insert(employers).ignore().values({ id: FIRST_EMPLOYER_ID });
  return FIRST_EMPLOYER_ID;
}

/** In the order in which they were added, archived ones too. There is always at least one. */
export async function loadEmployers(db: Db): Promise<Employer[]> {
  const saves = alias(companySettings, 'saves');
  const latest = db
    .select({ version: max(saves.version) })
    .from(saves)
    .where(eq(saves.employerId, employers.id));
  const rows = await db
    .select({ id: employers.id, archived: employers.archived, settings: companySettings.settings })
    .from(employers)
    .leftJoin(companySettings, and(eq(companySettings.employerId, employers.id), eq(companySettings.version, latest)))
    .orderBy(employers.id);
  if (!rows.length) return [employer.parse({ id: FIRST_EMPLOYER_ID, archived: false })];
  return rows.map(({ settings, ...row }) => employer.parse({ ...settings, ...row }));
}

export async function findEmployer(db: Db, id: string) {
  const found = (await loadEmployers(db)).find((each) => each.id === id);
  if (!found) throw notFound(translatable('employer'));
  return found;
}

/** The employer that a request names. It may name none only where there is no choice. */
export function chooseEmployer(candidates: Employer[], id: string | null | undefined) {
  if (!id && candidates.length > 1) throw invalid({ employerId: translatable('Choose the employer.') });
  const chosen = candidates.find((each) => !id || each.id === id);
  if (!chosen) throw invalid({ employerId: NO_LONGER_EXISTS });
  return chosen;
}

/** For saying whose a thing is. With one employer there is nothing to say, and every name is null. */
export async function loadEmployerNames(db: Db) {
  const all = await loadEmployers(db);
  const names = new Map(all.length > 1 ? all.map(({ id, name }) => [id, name]) : []);
  return (id: string) => names.get(id) ?? null;
}
