import type { Employment } from '@/server/rules/employment';
import type { OpeningBalance } from '@/shared/api/opening-balances';
import { type CalendarDate, monthNumber, wholeYear } from '@/shared/calendar';
import { type Centavos, sumOf } from '@/shared/money';
import { convertPeriods, type Frequency } from '@/shared/pay-calendar';
import { sumOfItems, type TaxItems } from '@/shared/tax-items';

/** All who paid someone earlier in a year, taken together. The name and numbers are those of one outside this install. */
export interface PreviousEmployer extends NonNullable<OpeningBalance['previousEmployer']> {
  /** The sister employers among them, oldest first. */
  employerIds: string[];
  months: number;
}

type WithEmployer = Employment & { id: string; employerId: string };

/** One person's pay in one tax year, from every employer. */
export interface YearOfPay {
  year: number;
  employments: WithEmployer[];
  openings: (OpeningBalance & { employerId: string })[];
  /** The posted ones. Someone with one employer needs none. */
  payslips: {
    employmentId: string;
    isCutoff: boolean;
    periodEnd: CalendarDate;
    frequency: Frequency;
    items: TaxItems;
    tax: Centavos;
  }[];
}

/**
 * What HR entered of an outside employer, with the pay of sister employers in employments that began before this one. So
 * a later employment never changes an earlier one's tax or forms.
 */
export function previousEmployerOf(
  employment: WithEmployer,
  { year, employments, openings, payslips }: YearOfPay,
): PreviousEmployer | null {
  const sisters = employments.filter(
    (other) => other.hiredOn < employment.hiredOn && other.employerId !== employment.employerId,
  );
  const paid = payslips.filter(({ employmentId }) => sisters.some(({ id }) => id === employmentId));
  const opened = openings.filter(({ employerId }) => sisters.some((sister) => sister.employerId === employerId));
  const own = openings.filter(({ employerId }) => employerId === employment.employerId);
  const outside = [...opened, ...own].flatMap(({ previousEmployer }) => previousEmployer ?? []);
  const payers = [...paid, ...opened, ...outside];
  if (!payers.length) return null;

  const { start } = wholeYear(year);
  const joinedOn = employments.find(({ separatedOn }) => (separatedOn ?? start) >= start)?.hiredOn ?? start;
  const monthsBeforeJoining = Math.max(0, monthNumber(joinedOn) - monthNumber(start));
  const cutoffs = new Map(
    paid.filter(({ isCutoff }) => isCutoff).map(({ periodEnd, frequency }) => [periodEnd, frequency]),
  );
  const hasPaid = ({ id, employerId }: WithEmployer) =>
    paid.some(({ employmentId }) => employmentId === id) || opened.some((opening) => opening.employerId === employerId);
  const { name = null, tin = null, address = null } = outside.at(-1) ?? {};
  return {
    name,
    tin,
    address,
    employerIds: [...new Set(sisters.filter(hasPaid).map(({ employerId }) => employerId))],
    months:
      sumOf(outside, ({ months }) => months ?? monthsBeforeJoining) +
      sumOf(opened, ({ periods }) => convertPeriods(periods, paid[0]?.frequency ?? 'semi_monthly', 'monthly')) +
      sumOf([...cutoffs.values()], (frequency) => convertPeriods(1, frequency, 'monthly')),
    items: sumOfItems(payers.map(({ items }) => items)),
    tax: sumOf(payers, ({ tax }) => tax),
  };
}
