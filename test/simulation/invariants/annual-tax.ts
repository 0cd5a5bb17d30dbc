import { yearOf } from '@/shared/calendar';
import { formatPeso, sumOf } from '@/shared/money';
import { annualTaxOn } from './law';

/** What the last pay could not cover is the employer's to pay, and its payslip says so. */
function notCovered({ lines }) {
  const step = lines.find(({ code }) => code === 'tax').workings.find(([key]) => key === 'not_covered');
  return step ? -step[2] : 0;
}

/**
 * An employer settles the year on its own pay, and on that of employments which began before its last. What a sister
 * pays after its last payslip of the year is left out, since it has no pay left to settle that from.
 */
export function* taxFollowsTheTable({ record, payslips }, closedYears) {
  for (const { year, employerId } of closedYears) {
    const ofYear = payslips.filter(({ payDate }) => yearOf(payDate) === year);
    const own = ofYear.filter((payslip) => payslip.employerId === employerId);
    if (!own.length) continue;
    const counted = ofYear
      .filter(({ serial }) => serial <= own.at(-1).serial)
      .filter((payslip) => own.some(({ hiredOn }) => payslip.hiredOn <= hiredOn));
    const taxable = sumOf(counted, (payslip) => payslip.taxable);
    const withheld = sumOf(counted, ({ tax }) => tax);
    if (Math.abs(withheld + notCovered(own.at(-1)) - annualTaxOn(taxable)) <= 1) continue;
    const fault = `had ${formatPeso(withheld)} withheld in ${year}. On ${formatPeso(taxable)}, the annual table gives ${formatPeso(annualTaxOn(taxable))}.`;
    yield { record, date: `${year + 1}-01-31`, fault };
  }
}
