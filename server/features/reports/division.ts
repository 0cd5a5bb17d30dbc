import { and, eq, inArray } from 'drizzle-orm';
import { equalsIfGiven } from '@/server/db/paging';
import { employees } from '@/server/db/schema/employees';
import { hasTermOn } from '@/server/db/schema/employments';
import { offices } from '@/server/db/schema/offices';
import { payslips } from '@/server/db/schema/payslips';
import { officesInReach } from '@/server/features/offices/reach';
import { type Context, today } from '@/server/services/context';
import type { ReportChoice } from '@/shared/api/reports';
import { type CalendarDate, earlierOf } from '@/shared/calendar';
import { invalid, notFound } from '@/shared/contract/api-error';
import { REPORTS } from '@/shared/report-catalogue';
import { translatable } from '@/shared/translate';

export const COVERS_EVERYONE = translatable('This file always covers everyone.');

async function findOfficeName(context: Context, id: string) {
  const [office] = await context.db
    .select({ name: offices.name })
    .from(offices)
    .where(and(eq(offices.id, id), officesInReach(context)));
  if (!office) throw notFound(translatable('office'));
  return office.name;
}

/** The office or department that a file is limited to. It goes by home office, so that the offices' files add up to the whole. */
export async function chosenDivision(context: Context, choice: ReportChoice) {
  const { report, department } = choice;
  // Labour cost goes by where the work was done, and sees to that itself.
  const officeId = report === 'labour_cost' ? undefined : choice.officeId;
  if ((officeId || department) && !REPORTS[report].divides)
    throw invalid({ [officeId ? 'officeId' : 'department']: COVERS_EVERYONE });
  const names = [officeId && (await findOfficeName(context, officeId)), department].filter(Boolean);
  const atOfficeOn = (date: CalendarDate) => (officeId ? hasTermOn('homeOfficeId', date, officeId) : undefined);
  return {
    /** What a file covers, with the division's name. */
    named: (subject: string) => [subject, ...names].join(', '),

    /** For a query of `employees`: those in it on a file's last day, or today if that is still to come. */
    peopleOn(lastDay: CalendarDate) {
      const date = earlierOf(lastDay, today(context));
      return and(atOfficeOn(date), department ? hasTermOn('department', date, department) : undefined);
    },

    /** For a query of a run's `payslips`, which keep their own department. */
    payslipsOf(run: { end: CalendarDate }) {
      const atOffice = atOfficeOn(run.end);
      return and(
        equalsIfGiven(payslips.department, department),
        atOffice &&
          inArray(payslips.employeeId, context.db.select({ id: employees.id }).from(employees).where(atOffice)),
      );
    },
  };
}
export type Division = Awaited<ReturnType<typeof chosenDivision>>;
