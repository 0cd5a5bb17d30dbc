import { and, eq } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import { employers, FIRST_EMPLOYER_ID } from '@/server/db/schema/company';
import { employments } from '@/server/db/schema/employments';
import { payGroups } from '@/server/db/schema/pay-groups';
import { openingBalances } from '@/server/db/schema/pay-items';
import { handle } from '@/server/http/handler';
import { refuseIfInUse, refuseIfRolesName } from '@/server/http/references';
import { saveNextVersion } from '@/server/http/versioned-settings';
import { type Employer, employerApi } from '@/shared/api/employers';
import { conflict } from '@/shared/contract/api-error';
import { countOf } from '@/shared/format';
import { findEmployer, loadEmployers } from './employers';
import { readCompany, storeSettings } from './settings';

async function lockSister(db: Db, id: string) {
  if (id === FIRST_EMPLOYER_ID)
    throw conflict('first_employer', 'The first employer holds the company’s settings, so it always stays.');
  await db.select().from(employers).where(eq(employers.id, id)).for('update');
  const sister = await findEmployer(db, id);
  return { ...sister, name: sister.name! };
}

async function refuseWhileItPays(db: Db, { id, name }: Employer) {
  const groups = await db.$count(payGroups, and(eq(payGroups.employerId, id), eq(payGroups.archived, false)));
  if (groups) throw conflict('in_use', `${name} still has ${countOf(groups, 'pay group')} to archive first.`);
}

export const employerHandlers = [
  handle(employerApi.list, ({ db }) => loadEmployers(db)),
  handle(employerApi.get, ({ db, input }) => findEmployer(db, input.id)),

  handle(employerApi.create, async ({ db, input, audit }) => {
    if (!(await readCompany(db)).name)
      throw conflict('company_unnamed', 'Name your own company in Company settings before you add its sister.');
    const id = newId();
    await db.insert(employers).values({ id });
    await storeSettings(db, id, { ...input, version: 1 });
    audit({ subject: input.name, before: undefined, after: input });
    return findEmployer(db, id);
  }),

  handle(employerApi.update, async ({ db, input: { id, ...input }, audit }) => {
    const { id: employerId, archived, ...before } = await findEmployer(db, id);
    const ofInstall = id === FIRST_EMPLOYER_ID ? await readCompany(db) : {};
    const saved = await saveNextVersion<typeof before>({ input, audit }, { subject: input.name, before }, (row) =>
      storeSettings(db, employerId, { ...ofInstall, ...row.settings }),
    );
    return { ...saved, id, archived };
  }),

  handle(employerApi.remove, async ({ db, input: { id }, audit }) => {
    const before = await lockSister(db, id);
    await refuseIfInUse(db, id, before.name, [
      [payGroups.employerId, 'pay group'],
      [employments.employerId, 'employment'],
      [openingBalances.employerId, 'opening balance'],
    ]);
    await refuseIfRolesName(db, id, before.name);
    await db.delete(employers).where(eq(employers.id, id));
    audit({ subject: before.name, before, after: undefined });
  }),

  handle(employerApi.archive, async ({ db, input: { id, archived }, audit }) => {
    const sister = await lockSister(db, id);
    if (archived) await refuseWhileItPays(db, sister);
    await db.update(employers).set({ archived }).where(eq(employers.id, id));
    audit({ subject: sister.name, before: { archived: sister.archived }, after: { archived } });
  }),
];
