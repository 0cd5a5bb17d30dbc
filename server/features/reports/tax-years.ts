import { and, or } from 'drizzle-orm';
import { equalsIfGiven } from '@/server/db/paging';
import { employees } from '@/server/db/schema/employees';
import { offices } from '@/server/db/schema/offices';
import { payslips } from '@/server/db/schema/payslips';
import { loadDatedTerms, loadEmployments } from '@/server/features/employees/history';
import { byEmployee } from '@/server/features/employees/terms';
import { loadLaw } from '@/server/features/law/tables';
import { loadOpeningBalances } from '@/server/features/pay-items/opening-balances';
import { loadPreviousEmployers } from '@/server/features/payroll/previous-employers';
import { idsByName } from '@/server/features/schedules/people';
import { termOn } from '@/server/rules/employee-terms';
import { employmentsPaidIn } from '@/server/rules/employment';
import { daysPerYearWith } from '@/server/rules/pay/rates';
import { fullTimeWageOf, wageOf } from '@/server/rules/reports/payslip-rates';
import { taxStillDue, taxYearOf } from '@/server/rules/reports/tax-year';
import { minimumWageIn } from '@/server/rules/statutory/amounts';
import { type Context, today } from '@/server/services/context';
import type { Term } from '@/shared/api/employments';
import { earlierOf, wholeYear } from '@/shared/calendar';
import { byId } from '@/shared/collections';
import { sumOf } from '@/shared/money';
import { grossOf } from '@/shared/tax-items';
import { hasOpeningIn } from './people';
import { hasUnpostedRuns, paidWithin, postedPay, YEAR_AT_A_TIME } from './posted-pay';
import { warningAbout } from './report';

const SIX_DAY_YEAR = daysPerYearWith(1);

/** Everyone whom the company paid in a year, in Tapat or before it. */
export async function loadTaxYears(context: Context, year: number, employeeId?: string) {
  const { db } = context;
  const dates = wholeYear(year);
  const pay = postedPay(db, paidWithin(dates), equalsIfGiven(payslips.employeeId, employeeId));
  const ids = await idsByName(db, and(equalsIfGiven(employees.id, employeeId), or(pay.isPaid, hasOpeningIn(db, year))));
  const [law, balances, unposted, employed, terms, allOffices] = await Promise.all([
    loadLaw(db),
    loadOpeningBalances(db, ids),
    hasUnpostedRuns(db, paidWithin(dates)),
    loadEmployments(db, ids),
    loadDatedTerms(db, ids, ['homeOfficeId', 'daysPerYear', 'minimumWage']),
    db.select().from(offices).then(byId),
  ]);
  const openings = byEmployee(balances.filter((balance) => balance.year === year));
  const previousEmployerOf = await loadPreviousEmployers(db, [...employed.values()].flat(), balances, year);
  const closed = !unposted && today(context) > dates.end;
  const people = [];
  for await (const person of pay.each(ids, ['items', 'terms', 'carry'], YEAR_AT_A_TIME)) {
    const { employee } = person;
    const employments = employmentsPaidIn(employed.get(employee.id)!, dates);
    const last = employments.at(-1)!;
    const closingTerm = <Name extends Term>(term: Name) =>
      termOn(terms.get(employee.id) ?? [], term, earlierOf(dates.end, last.separatedOn ?? dates.end));
    const taxYear = taxYearOf(
      {
        employments,
        payslips: person.payslips,
        opening: openings.get(employee.id)?.[0],
        previousEmployer: previousEmployerOf(last),
        exemptedByHr: closingTerm('minimumWage') === 'exempt',
      },
      year,
      law,
    );
    if (!person.payslips.length && !grossOf(taxYear.items)) continue;
    const region = taxYear.terms?.region ?? allOffices.get(closingTerm('homeOfficeId') ?? '')?.wageRegion ?? null;
    const byLaw = () =>
      region
        ? wageOf(minimumWageIn(law, region, taxYear.employed.end).daily, closingTerm('daysPerYear') ?? SIX_DAY_YEAR)
        : undefined;
    people.push({
      ...taxYear,
      employee: { ...employee, leavingReason: last.leavingReason },
      region,
      final: taxYear.annualised || closed,
      wage: taxYear.minimumWageEarner ? (taxYear.terms ? fullTimeWageOf(taxYear.terms) : byLaw()) : undefined,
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
