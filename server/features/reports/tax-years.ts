import { and, gte, ne, or } from 'drizzle-orm';
import { equalsIfGiven } from '@/server/db/paging';
import { employees } from '@/server/db/schema/employees';
import { offices } from '@/server/db/schema/offices';
import { payslips } from '@/server/db/schema/payslips';
import { loadDatedTerms } from '@/server/features/employees/history';
import { byEmployee } from '@/server/features/employees/terms';
import { loadLaw } from '@/server/features/law/tables';
import { loadPreviousEmployers } from '@/server/features/payroll/previous-employers';
import { idsByName } from '@/server/features/schedules/people';
import { employmentsReported, jobIn } from '@/server/rules/reports/employments';
import { minimumWageOfYear } from '@/server/rules/reports/minimum-wage';
import { taxStillDue, taxYearOf } from '@/server/rules/reports/tax-year';
import { type Context, today } from '@/server/services/context';
import type { Employer } from '@/shared/api/employers';
import { wholeYear } from '@/shared/calendar';
import { byId } from '@/shared/collections';
import { sumOf } from '@/shared/money';
import { grossOf } from '@/shared/tax-items';
import { byEmployeeWith, employmentsOf, hasOpeningIn, loadOpenings } from './people';
import { hasUnpostedRuns, paidWithin, postedPay, YEAR_AT_A_TIME } from './posted-pay';
import { warningAbout } from './report';

/** Everyone whom an employer paid in a year, in Tapat or before it. */
export async function loadTaxYears(context: Context, employer: Employer, year: number, employeeId?: string) {
  const { db } = context;
  const dates = wholeYear(year);
  // A deduction from last year's held pay puts nobody on this year's forms.
  const isPay = or(gte(payslips.net, 0), ne(payslips.gross, 0), ne(payslips.tax, 0));
  const pay = postedPay(db, employer, paidWithin(dates), isPay, equalsIfGiven(payslips.employeeId, employeeId));
  const wasPaid = or(pay.isPaid, hasOpeningIn(db, employer, year));
  const ids = await idsByName(db, and(equalsIfGiven(employees.id, employeeId), wasPaid));
  const [law, allOpenings, allEmployments, terms, unposted, officesById] = await Promise.all([
    loadLaw(db),
    loadOpenings(db, ids, year),
    employmentsOf(db, ids),
    loadDatedTerms(db, ids, ['homeOfficeId', 'daysPerYear', 'minimumWage']),
    hasUnpostedRuns(db, employer, paidWithin(dates)),
    db.select().from(offices).then(byId),
  ]);
  const previousEmployerOf = await loadPreviousEmployers(db, allEmployments, allOpenings, year);
  const openings = byEmployeeWith(employer, allOpenings);
  const employedHere = byEmployeeWith(employer, allEmployments);
  const employedAnywhere = byEmployee(allEmployments);
  const closed = !unposted && today(context) > dates.end;

  const people = [];
  const listed = ids.filter((id) => employedHere.has(id));
  for await (const { employee, payslips: own } of pay.each(listed, ['items', 'terms', 'carry'], YEAR_AT_A_TIME)) {
    const { id } = employee;
    const employments = employmentsReported(employedHere.get(id)!, dates, own);
    const last = employments.at(-1)!;
    const taxYear = taxYearOf(
      { employments, payslips: own, opening: openings.get(id)?.[0], previousEmployer: previousEmployerOf(last) },
      year,
      law,
    );
    if (!own.length && !grossOf(taxYear.items)) continue;
    people.push({
      ...taxYear,
      ...minimumWageOfYear(taxYear, { payslips: own, terms: terms.get(id) ?? [], offices: officesById }, law),
      employee: { ...employee, ...jobIn(last, employedAnywhere.get(id)!, employee), leavingReason: last.leavingReason },
      employments,
      final: taxYear.annualised || closed,
    });
  }
  return people;
}
export type PersonYear = Awaited<ReturnType<typeof loadTaxYears>>[number];

export const summaryOfYears = (people: PersonYear[]) => ({
  people: people.length,
  totals: [
    { label: 'Compensation', amount: sumOf(people, ({ items }) => grossOf(items)) },
    { label: 'Tax withheld', amount: sumOf(people, ({ withheld }) => withheld) },
  ],
  warnings: [
    warningAbout(
      people.filter(({ final }) => !final),
      'These amounts are not final. The year’s last pay is not posted for',
    ),
    warningAbout(
      people.filter((person) => person.final && taxStillDue(person)),
      'Tax withheld differs from the tax due for',
    ),
    warningAbout(
      people.filter(({ employee }) => !employee.tin),
      'No TIN is recorded for',
    ),
  ],
});
