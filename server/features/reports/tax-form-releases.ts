import { and, desc, eq } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { equalsIfGiven } from '@/server/db/paging';
import { taxFormReleases as releases } from '@/server/db/schema/reports';
import { about, findEmployee } from '@/server/features/employees/lookup';
import { handle } from '@/server/http/handler';
import { notify } from '@/server/services/messages';
import { reportApi } from '@/shared/api/reports';
import { conflict } from '@/shared/contract/api-error';
import { loadTaxYears } from './tax-years';

const ofYear = (year: number, employeeId?: string) =>
  and(eq(releases.year, year), equalsIfGiven(releases.employeeId, employeeId));

export const loadReleased = async (db: Db, year: number, employeeId?: string) =>
  new Set((await db.select().from(releases).where(ofYear(year, employeeId))).map((release) => release.employeeId));

export const taxFormHandlers = [
  handle(reportApi.myTaxForms, ({ db, actor }) =>
    db.select().from(releases).where(eq(releases.employeeId, actor.employeeId)).orderBy(desc(releases.year)),
  ),

  handle(reportApi.releaseTaxForms, async (context) => {
    const { db, audit } = context;
    const { year, employeeId, released } = context.input;
    audit({
      subject: `BIR 2316 for ${year}`,
      ...(employeeId && about(await findEmployee(db, employeeId))),
      after: { year, released: released ? 'Yes' : 'Withdrawn' },
    });
    if (!released) return void (await db.delete(releases).where(ofYear(year, employeeId)));

    const ready = (await loadTaxYears(context, year, employeeId)).filter(({ final }) => final);
    if (!ready.length)
      throw conflict(
        'not_final',
        'A 2316 can be released once the year’s last pay, or a leaver’s final pay, is posted.',
      );
    const already = await loadReleased(db, year, employeeId);
    const added = ready.flatMap(({ employee }) => (already.has(employee.id) ? [] : { employeeId: employee.id }));
    await insertAll(
      db,
      releases,
      added.map((person) => ({ ...person, year })),
      { overwrite: [releases.year] },
    );
    await notify(
      context,
      added.map((person) => ({
        ...person,
        kind: 'payslip',
        phrase: ['tax_form_ready', year],
      })),
    );
  }),
];
