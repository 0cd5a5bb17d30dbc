import { and, eq, or } from 'drizzle-orm';
import { equalsIfGiven } from '@/server/db/paging';
import { employeeOffices, employees } from '@/server/db/schema/employees';
import { offices } from '@/server/db/schema/offices';
import { payslips } from '@/server/db/schema/payslips';
import { loadLaw } from '@/server/features/law/tables';
import { idsByName } from '@/server/features/schedules/people';
import { daysPerYearWith } from '@/server/rules/pay/rates';
import { fullTimeWageOf, wageOf } from '@/server/rules/reports/payslip-rates';
import { taxStillDue, taxYearOf } from '@/server/rules/reports/tax-year';
import { minimumWageIn } from '@/server/rules/statutory/amounts';
import { type Context, today } from '@/server/services/context';
import { wholeYear } from '@/shared/calendar';
import { sumOf } from '@/shared/money';
import { grossOf } from '@/shared/tax-items';
import { hasOpeningIn, loadOpenings } from './people';
import { hasUnpostedRuns, paidWithin, postedPay, YEAR_AT_A_TIME } from './posted-pay';
import { warningAbout } from './report';

const SIX_DAY_YEAR = daysPerYearWith(1);

/** Everyone whom the company paid in a year, in Tapat or before it. */
export async function loadTaxYears(context: Context, year: number, employeeId?: string) {
  const { db } = context;
  const dates = wholeYear(year);
  const pay = postedPay(db, paidWithin(dates), equalsIfGiven(payslips.employeeId, employeeId));
  const ids = await idsByName(db, and(equalsIfGiven(employees.id, employeeId), or(pay.isPaid, hasOpeningIn(db, year))));
  const [law, openings, unposted, homes] = await Promise.all([
    loadLaw(db),
    loadOpenings(db, ids, year),
    hasUnpostedRuns(db, paidWithin(dates)),
    db
      .select({ id: employeeOffices.employeeId, region: offices.wageRegion })
      .from(employeeOffices)
      .innerJoin(offices, eq(offices.id, employeeOffices.officeId))
      .where(and(eq(employeeOffices.position, 0), equalsIfGiven(employeeOffices.employeeId, employeeId))),
  ]);
  const regions = new Map(homes.map(({ id, region }) => [id, region]));
  const closed = !unposted && today(context) > dates.end;
  const people = [];
  for await (const person of pay.each(ids, ['items', 'terms', 'carry'], YEAR_AT_A_TIME)) {
    const { employee } = person;
    const taxYear = taxYearOf({ ...person, opening: openings.get(employee.id) }, year, law);
    if (!person.payslips.length && !grossOf(taxYear.items)) continue;
    const region = taxYear.terms?.region ?? regions.get(employee.id) ?? null;
    const byLaw = () =>
      region
        ? wageOf(minimumWageIn(law, region, taxYear.employed.end).daily, employee.daysPerYear ?? SIX_DAY_YEAR)
        : undefined;
    people.push({
      ...taxYear,
      employee,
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
