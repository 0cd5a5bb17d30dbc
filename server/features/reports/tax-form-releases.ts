import { and, desc, eq } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { equalsIfGiven } from '@/server/db/paging';
import { taxFormReleases as releases } from '@/server/db/schema/reports';
import { loadEmployerNames, loadEmployers } from '@/server/features/company/employers';
import { about, findEmployee } from '@/server/features/employees/lookup';
import { handle } from '@/server/http/handler';
import { notify } from '@/server/services/messages';
import type { Employer } from '@/shared/api/employers';
import { reportApi } from '@/shared/api/reports';
import { conflict, invalid } from '@/shared/contract/api-error';
import { translatable } from '@/shared/translate';
import { admitToFile } from './file-access';
import { loadTaxYears } from './tax-years';
import { refuseUnlessWhole } from './whole-files';
import { employerOfFile } from './whose-file';

const ofYear = (employer: Employer, year: number, employeeId?: string) =>
  and(eq(releases.employerId, employer.id), eq(releases.year, year), equalsIfGiven(releases.employeeId, employeeId));

export async function loadReleased(db: Db, employer: Employer, year: number, employeeId?: string) {
  const released = await db
    .select()
    .from(releases)
    .where(ofYear(employer, year, employeeId));
  return new Set(released.map((release) => release.employeeId));
}

/** The employer whose released form an employee is asking for. */
export async function releasingEmployerId(db: Db, asked: { employeeId: string; year: number; employerId?: string }) {
  const [form, another] = await db
    .select()
    .from(releases)
    .where(
      and(
        eq(releases.employeeId, asked.employeeId),
        eq(releases.year, asked.year),
        equalsIfGiven(releases.employerId, asked.employerId),
      ),
    );
  if (!form) throw conflict('not_released', translatable('HR has not released this tax form yet.'));
  if (another)
    throw invalid({
      employerId: translatable('You have a form from each of your employers in this year. Choose one.'),
    });
  return form.employerId;
}

export const taxFormHandlers = [
  handle(reportApi.myTaxForms, async ({ db, actor }) => {
    const nameOfEmployer = await loadEmployerNames(db);
    const forms = await db
      .select()
      .from(releases)
      .where(eq(releases.employeeId, actor.employeeId))
      .orderBy(desc(releases.year), releases.employerId);
    return forms.map((form) => ({ ...form, employerName: nameOfEmployer(form.employerId) }));
  }),

  handle(reportApi.releaseTaxForms, async (context) => {
    const { db, audit } = context;
    const { year, employeeId, employerId, released } = context.input;
    const forms = { report: 'bir_2316' as const, year, employeeId, employerId };
    const reach = await admitToFile(context, forms, 'payroll');
    const employer = await employerOfFile(db, await loadEmployers(db), forms);
    await refuseUnlessWhole(db, reach, { ...forms, employerId: employer.id });
    const nameOfEmployer = await loadEmployerNames(db);
    audit({
      subject: `BIR 2316 for ${year}`,
      ...(employeeId && about(await findEmployee(db, employeeId))),
      after: { year, employer: nameOfEmployer(employer.id) ?? undefined, released: released ? 'Yes' : 'Withdrawn' },
    });
    if (!released) return void (await db.delete(releases).where(ofYear(employer, year, employeeId)));

    const ready = (await loadTaxYears(context, employer, year, employeeId)).filter(({ final }) => final);
    if (!ready.length)
      throw conflict(
        'not_final',
        'A 2316 can be released once the year’s last pay, or a leaver’s final pay, is posted.',
      );
    const already = await loadReleased(db, employer, year, employeeId);
    const added = ready.flatMap(({ employee }) => (already.has(employee.id) ? [] : { employeeId: employee.id }));
    await insertAll(
      db,
      releases,
      added.map((person) => ({ ...person, year, employerId: employer.id })),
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
