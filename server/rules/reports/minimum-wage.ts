import { type TermEntry, termOn } from '@/server/rules/employee-terms';
import { daysPerYearWith } from '@/server/rules/pay/rates';
import type { PayslipTerms } from '@/server/rules/pay/types';
import { minimumWageAt, type WageArea } from '@/server/rules/statutory/amounts';
import type { Law } from '@/shared/api/law';
import { fullTimeWageOf, wageOf } from './payslip-rates';
import type { TaxYear } from './tax-year';

const SIX_DAY_YEAR = daysPerYearWith(1);

interface WageFacts {
  payslips: { terms: PayslipTerms }[];
  terms: TermEntry[];
  offices: Map<string, WageArea>;
}

/**
 * What the year's forms say of the minimum wage: the status at the end of their period, and the latest wage that was
 * exempt. Where no payslip has it, as for pay before Tapat, the wage is the law's.
 */
export function minimumWageOfYear(taxYear: TaxYear, { payslips, terms, offices }: WageFacts, law: Law) {
  const lastDay = taxYear.employed.end;
  const home = offices.get(termOn(terms, 'homeOfficeId', lastDay) ?? '');
  const region = taxYear.terms?.region ?? home?.wageRegion ?? null;
  const minimumWageEarner =
    taxYear.terms?.minimumWageEarner ??
    (taxYear.onlyMinimumWagePay || termOn(terms, 'minimumWage', lastDay) === 'exempt');
  const status = { region, minimumWageEarner };

  const lastExempt = payslips.findLast((payslip) => payslip.terms.minimumWageEarner);
  if (lastExempt) return { ...status, wage: fullTimeWageOf(lastExempt.terms) };
  if (!region || !(minimumWageEarner || taxYear.hadMinimumWagePay)) return { ...status, wage: undefined };
  const daysPerYear = termOn(terms, 'daysPerYear', lastDay) ?? SIX_DAY_YEAR;
  const minimum = minimumWageAt(law, { wageRegion: region, wageTier: home?.wageTier ?? null }, lastDay);
  return { ...status, wage: wageOf(minimum.daily, daysPerYear) };
}
