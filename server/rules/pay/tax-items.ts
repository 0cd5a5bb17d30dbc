import { codesOf } from '@/shared/collections';
import type { Centavos } from '@/shared/money';
import { TAXABLE_ITEMS, taxableOf, type TaxItems } from '@/shared/tax-items';
import { partsLess, type PayParts } from './parts';

interface Circumstances {
  contributions: Centavos;
  /** The pay for time of minimum-wage days. */
  exempt: PayParts;
  /** Every day was one, so contributions come off that pay and not off taxable pay. */
  whollyExempt: boolean;
  /** What is left of the yearly exclusion for benefits. */
  exclusionLeft: Centavos;
  /** Zero, unless the payslip can take back pay that was taxed. */
  leastTaxable: Centavos;
}

/**
 * Divides a payslip's gross pay into BIR's items. `balance` is their taxable sum before it is held at zero, and `deducted`
 * is the contributions that came off it.
 */
export function taxItemsOf(
  parts: PayParts,
  { contributions, exempt, whollyExempt, exclusionLeft, leastTaxable }: Circumstances,
) {
  const { basic = 0, holiday = 0, premium = 0, overtime = 0, night = 0 } = partsLess(parts, exempt);
  const { benefits = 0 } = parts;
  const deducted = whollyExempt ? 0 : contributions;
  // What is taken back comes first off the benefits that were above the exclusion.
  const exemptBenefits = Math.min(benefits, exclusionLeft) - Math.min(0, exclusionLeft);
  const all: TaxItems = {
    contributions,
    minimumWageBasic: (exempt.basic ?? 0) + (parts.minimumWageCola ?? 0) - (contributions - deducted),
    minimumWageHoliday: (exempt.holiday ?? 0) + (exempt.premium ?? 0),
    minimumWageOvertime: exempt.overtime,
    minimumWageNight: exempt.night,
    minimumWageHazard: parts.minimumWageHazard,
    taxableBasic: basic + holiday - deducted,
    taxableOvertime: premium + overtime + night,
    exemptBenefits,
    deMinimis: parts.deMinimis,
    otherExempt: parts.exempt,
    taxableBenefits: benefits - exemptBenefits,
    taxableAllowances: parts.allowance,
    taxableRepresentation: parts.representation,
    taxableTransport: parts.transport,
    taxableCola: parts.cola,
    taxableHousing: parts.housing,
    taxableCommission: parts.commission,
    taxableHazard: parts.hazard,
    taxableOther: (parts.taxable ?? 0) + (parts.onLeaving ?? 0),
  };
  const balance = taxableOf(all);
  if (balance < leastTaxable) {
    // Contributions or a clawback beyond taxable pay came out of exempt pay.
    const source = (all.minimumWageBasic ?? 0) + balance >= 0 ? 'minimumWageBasic' : 'otherExempt';
    all[source] = (all[source] ?? 0) + balance;
    for (const item of codesOf(TAXABLE_ITEMS)) all[item] = 0;
  }
  const items: TaxItems = Object.fromEntries(Object.entries(all).filter(([, amount]) => amount));
  return { items, balance, deducted };
}
