import type { PayslipTerms } from '@/server/rules/pay/types';
import type { YearToDate } from '@/shared/api/payslips';
import { type Centavos, sumOf } from '@/shared/money';
import { grossOf, sumOfItems, taxableOf, type TaxItems } from '@/shared/tax-items';
import type { FormItem } from './tax-year';

interface Taxed {
  items: TaxItems;
  tax: Centavos;
  terms: PayslipTerms;
  yearToDate: YearToDate;
}

/** One person's part of a month's return. */
export function taxMonthOf(payslips: Taxed[], taxFreeLimit: Centavos) {
  const { yearToDate } = payslips.at(-1)!;
  const items = sumOfItems(payslips.map((payslip) => payslip.items));
  // The year's pay isn't known yet, so having had no tax withheld stands for being under the limit.
  const untaxed = yearToDate.tax <= 0 && yearToDate.taxable <= taxFreeLimit;
  // The item is not for minimum-wage earners, and someone can be one for only part of the month.
  const aboveMinimum = payslips.filter((payslip) => !payslip.terms.minimumWageEarner || payslip.items.taxableBasic);
  return {
    items,
    underLimit: untaxed ? sumOf(aboveMinimum, (payslip) => taxableOf(payslip.items)) : 0,
    withheld: sumOf(payslips, ({ tax }) => Math.max(0, tax)),
    refunded: sumOf(payslips, ({ tax }) => Math.max(0, -tax)),
  };
}

/** What refunds left to set against later remittances, from each earlier month's tax less refunds, oldest first. */
export const creditAfter = (monthlyTax: Centavos[]) => monthlyTax.reduce((credit, tax) => Math.max(0, credit - tax), 0);

/** BIR 1601-C, as an original return that is filed on time. */
export function monthlyReturn(people: ReturnType<typeof taxMonthOf>[], credit: Centavos) {
  const items = sumOfItems(people.map((person) => person.items));
  const total = (part: 'underLimit' | 'withheld' | 'refunded') => sumOf(people, (person) => person[part]);
  const [gross, taxable] = [grossOf(items), taxableOf(items)];
  const due = total('withheld') - total('refunded') - credit;
  const form: FormItem[] = [
    ['14', 'Total compensation', gross],
    ['15', 'Statutory minimum wage', items.minimumWageBasic],
    [
      '16',
      'Minimum-wage earners’ holiday, overtime, night and hazard pay',
      items.minimumWageHoliday + items.minimumWageOvertime + items.minimumWageNight + items.minimumWageHazard,
    ],
    ['17', '13th month pay and other benefits', items.exemptBenefits],
    ['18', 'De minimis benefits', items.deMinimis],
    ['19', 'Employees’ SSS, PhilHealth, Pag-IBIG and union dues', items.contributions],
    ['20', 'Other non-taxable compensation', items.otherExempt],
    ['21', 'Total non-taxable compensation (15 to 20)', gross - taxable],
    ['22', 'Total taxable compensation (14 less 21)', taxable],
    ['23', 'Taxable compensation not subject to withholding', total('underLimit')],
    ['24', 'Net taxable compensation (22 less 23)', taxable - total('underLimit')],
    ['25', 'Total taxes withheld', total('withheld')],
    ['26', 'Adjustment for earlier months: tax refunded to employees', due - total('withheld')],
    ['27', 'Taxes withheld for remittance (25 and 26)', due],
    ['28', 'Remitted with a return already filed', 0],
    ['29', 'Other remittances made', 0],
    ['30', 'Total remittances made (28 and 29)', 0],
    ['31', 'Tax still due, or over-remitted (27 less 30)', due],
    ['32', 'Surcharge', 0],
    ['33', 'Interest', 0],
    ['34', 'Compromise', 0],
    ['35', 'Total penalties (32 to 34)', 0],
    ['36', 'Total amount payable', Math.max(0, due)],
  ];
  return { form, gross, due };
}
