import { type Centavos, sumOf } from '@/shared/money';
import { taxableOf } from '@/shared/tax-items';
import { ALL_EXEMPT, exemptPartsOf, NONE_EXEMPT } from './minimum-wage';
import { ALLOWANCE_PARTS, type Earned, partsLess, partsOf, type TimeShares } from './parts';
import { taxItemsOf } from './tax-items';

interface Pay {
  earned: Earned[];
  time: Earned[];
  allowances: Earned[];
  exemptShares: TimeShares | undefined;
}

interface Circumstances {
  contributions: Centavos;
  /** On the last day paid. Pay that has no days of its own follows it. */
  minimumWageEarner: boolean;
  exclusionLeft: Centavos;
  leastTaxable: Centavos;
}

/** A payslip's pay by BIR's items, and its taxable part as regular and supplementary pay. */
export function taxablePayOf(
  { earned, time, allowances, exemptShares }: Pay,
  { contributions, minimumWageEarner, exclusionLeft, leastTaxable }: Circumstances,
) {
  const usual = minimumWageEarner ? ALL_EXEMPT : NONE_EXEMPT;
  const parts = partsOf(earned);
  const { items, balance, deducted } = taxItemsOf(parts, {
    contributions,
    exclusionLeft,
    leastTaxable,
    exempt: exemptPartsOf(earned, usual),
    whollyExempt: (exemptShares ?? usual) === ALL_EXEMPT,
  });
  const { basic = 0, holiday = 0 } = partsLess(partsOf(time), exemptPartsOf(time, usual));
  const fixed = partsOf(allowances);
  const regular = sumOf(ALLOWANCE_PARTS, (part) => fixed[part] ?? 0) + basic + holiday - deducted;
  return { items, taxable: taxableOf(items), regular, supplementary: balance - regular };
}
