import type { Db } from '@/server/db/connection';
import { chooseEmployer } from '@/server/features/company/employers';
import { findHistory } from '@/server/features/employees/history';
import { findPeriod } from '@/server/features/pay-groups/periods';
import { isEmployedIn } from '@/server/rules/employment';
import type { Employer } from '@/shared/api/employers';
import type { ReportChoice } from '@/shared/api/reports';
import { invalid, notFound } from '@/shared/contract/api-error';
import { REPORTS } from '@/shared/report-catalogue';
import { translatable } from '@/shared/translate';
import { chosen } from './report';

/** Those of a person's employments that a file could be about. */
async function employmentsMeant(db: Db, employeeId: string, { report, employmentId, start, end }: ReportChoice) {
  const { employments } = await findHistory(db, employeeId);
  if (!employments.length) throw notFound(translatable('employee'));
  if (employmentId) {
    const named = employments.filter(({ id }) => id === employmentId);
    if (!named.length) throw notFound(translatable('employment'));
    return named;
  }
  if (REPORTS[report].covers !== 'dates' || !start || !end) return employments;
  const during = employments.filter((employment) => isEmployedIn({ start, end }, employment));
  return during.length ? during : employments;
}

/** A request must name the employer, unless its run or its person leaves only one. */
export async function employerOfFile(db: Db, employers: Employer[], choice: ReportChoice) {
  const { employerId, employeeId } = choice;
  if (REPORTS[choice.report].covers === 'run') {
    const { group } = await findPeriod(db, chosen({ choice }, 'payPeriodId'));
    if (employerId && employerId !== group.employerId)
      throw invalid({ employerId: translatable('This run is another employer’s.') });
    return chooseEmployer(employers, group.employerId);
  }
  if (employerId || !employeeId || employers.length === 1) return chooseEmployer(employers, employerId);
  const meant = await employmentsMeant(db, employeeId, choice);
  const theirs = employers.filter(({ id }) => meant.some((employment) => employment.employerId === id));
  return chooseEmployer(theirs, null);
}
