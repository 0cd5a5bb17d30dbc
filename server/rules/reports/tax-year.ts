import type { Employment } from '@/server/rules/employment';
import type { PreviousEmployer } from '@/server/rules/pay/previous-employer';
import type { Carry, PayslipTerms } from '@/server/rules/pay/types';
import { bracketFor, taxIn } from '@/server/rules/statutory/amounts';
import type { Law } from '@/shared/api/law';
import type { OpeningBalance } from '@/shared/api/opening-balances';
import { type CalendarDate, type DateRange, earlierOf, inForceOn, laterOf, wholeYear } from '@/shared/calendar';
import { type Centavos, sumOf } from '@/shared/money';
import { grossOf, sumOfItems, taxableOf, type TaxItems } from '@/shared/tax-items';

export type FormItem = [number: string, label: string, amount: Centavos];

const annualTable = (law: Law, year: number) => inForceOn(law.tax, wholeYear(year).end)!.brackets.annual;
export const taxFreeLimit = (law: Law, year: number) => annualTable(law, year)[0]!.over;

interface YearFacts {
  /** With this employer, as `employmentsReported` gives them. */
  employments: Employment[];
  /** Those paid in the year, in the order in which they were posted. */
  payslips: { payDate: CalendarDate; tax: Centavos; items: TaxItems; terms: PayslipTerms; carry: Carry }[];
  opening: OpeningBalance | undefined;
  previousEmployer: PreviousEmployer | null;
}

/** From the first day employed in the year to the last. For someone who left before it, to the last payday. */
function periodOf({ employments, payslips }: YearFacts, { start, end }: DateRange): DateRange {
  const withinYear = (date: CalendarDate) => earlierOf(laterOf(date, start), end);
  const lastDay = employments.at(-1)!.separatedOn ?? end;
  const lastPayday = payslips.reduce((latest, { payDate }) => laterOf(latest, payDate), start);
  return { start: withinYear(employments[0]!.hiredOn), end: lastDay < start ? lastPayday : withinYear(lastDay) };
}

/** One person's year with one employer, as both BIR 2316 and the alphalist report it. */
export function taxYearOf(facts: YearFacts, year: number, law: Law) {
  const { employments, payslips, opening, previousEmployer } = facts;
  const dates = wholeYear(year);
  const last = payslips.at(-1);
  const paid = sumOfItems([opening?.items ?? {}, ...payslips.map(({ items }) => items)]);
  const previous = { items: sumOfItems([previousEmployer?.items ?? {}]), withheld: previousEmployer?.tax ?? 0 };
  const allTaxable = taxableOf(paid) + taxableOf(previous.items);
  const bracket = bracketFor(annualTable(law, year), allTaxable);
  // BIR reports basic pay as exempt, in the minimum wage's item, where the year's pay owes no tax.
  const items =
    allTaxable > taxFreeLimit(law, year)
      ? paid
      : { ...paid, minimumWageBasic: paid.minimumWageBasic + paid.taxableBasic, taxableBasic: 0 };
  const { separatedOn } = employments.at(-1)!;
  const left = separatedOn !== null && separatedOn <= dates.end;
  return {
    year,
    employed: periodOf(facts, dates),
    left,
    terms: last?.terms,
    /** Pay stays exempt when a raise ends the status, so this can be true of someone who no longer has it. */
    hadMinimumWagePay: paid.minimumWageBasic > 0,
    onlyMinimumWagePay: paid.minimumWageBasic > 0 && !paid.taxableBasic,
    /** Tax has been worked out for the whole year. */
    annualised: last ? last.carry.year.annualised : left,
    items,
    previous,
    previousEmployer,
    taxable: taxableOf(items) + taxableOf(previous.items),
    taxDue: bracket ? taxIn(bracket, allTaxable) : 0,
    /** By this employer, less refunds. */
    withheld: (opening?.tax ?? 0) + sumOf(payslips, ({ tax }) => tax),
    withheldToNovember:
      (opening?.tax ?? 0) + sumOf(payslips, ({ tax, payDate }) => (payDate < `${year}-12-01` ? Math.max(0, tax) : 0)),
  };
}
export type TaxYear = ReturnType<typeof taxYearOf>;

export const taxStillDue = ({ taxDue, withheld, previous }: TaxYear) => taxDue - withheld - previous.withheld;

/** The certificate stands in for a tax return only after a whole year with one employer, who withheld the right tax. */
export const hasSubstitutedFiling = (year: TaxYear) =>
  year.annualised && !year.left && !year.previousEmployer && taxStillDue(year) === 0;

/** The amounts of BIR 2316, September 2021 edition, by item number. */
export function certificateItems({ items, previous, taxable, taxDue, withheld }: TaxYear) {
  const gross = grossOf(items);
  const taxableHere = taxableOf(items);
  return [
    ['19', gross],
    ['20', gross - taxableHere],
    ['21', taxableHere],
    ['22', taxableOf(previous.items)],
    ['23', taxable],
    ['24', taxDue],
    ['25A', withheld],
    ['25B', previous.withheld],
    ['26', withheld + previous.withheld],
    ['27', 0],
    ['28', withheld + previous.withheld],
    ['29', items.minimumWageBasic],
    ['30', items.minimumWageHoliday],
    ['31', items.minimumWageOvertime],
    ['32', items.minimumWageNight],
    ['33', items.minimumWageHazard],
    ['34', items.exemptBenefits],
    ['35', items.deMinimis],
    ['36', items.contributions],
    ['37', items.otherExempt],
    ['38', gross - taxableHere],
    ['39', items.taxableBasic],
    ['40', items.taxableRepresentation],
    ['41', items.taxableTransport],
    ['42', items.taxableCola],
    ['43', items.taxableHousing],
    ['44A', items.taxableAllowances],
    ['45', items.taxableCommission],
    ['46', 0],
    ['47', 0],
    ['48', items.taxableBenefits],
    ['49', items.taxableHazard],
    ['50', items.taxableOvertime],
    ['51A', items.taxableOther],
    ['52', taxableHere],
  ] as const;
}
export type CertificateItem = ReturnType<typeof certificateItems>[number][0];
