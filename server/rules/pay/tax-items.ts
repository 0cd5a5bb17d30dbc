import { codesOf } from '@/shared/collections';
import type { Centavos } from '@/shared/money';
import { TAXABLE_ITEMS, taxableOf, type TaxItems } from '@/shared/tax-items';
import type { PayParts } from './parts';

interface Circumstances {
  contributions: Centavos;
  minimumWageEarner: boolean;
  /** What is left of the yearly exclusion for benefits. */
  exclusionLeft: Centavos;
}

/** Divides a payslip's gross pay into BIR's items. `balance` is their taxable sum, before it is held at zero. */
export function taxItemsOf(parts: PayParts, { contributions, minimumWageEarner, exclusionLeft }: Circumstances) {
  const { basic = 0, holiday = 0, premium = 0, overtime = 0, night = 0, benefits = 0 } = parts;
  const exemptBenefits = Math.min(benefits, Math.max(0, exclusionLeft));
  const all: TaxItems = {
    contributions,
    ...(minimumWageEarner
      ? {
          minimumWageBasic: basic - contributions,
          minimumWageHoliday: holiday + premium,
          minimumWageOvertime: overtime,
          minimumWageNight: night,
        }
      : { taxableBasic: basic + holiday - contributions, taxableOvertime: premium + overtime + night }),
    exemptBenefits,
    deMinimis: parts.deMinimis,
    taxableBenefits: benefits - exemptBenefits,
    taxableAllowances: parts.allowance,
    taxableOther: parts.taxable,
  };
  const balance = taxableOf(all);
  // Contributions or a clawback beyond taxable pay came out of exempt pay.
  all.otherExempt = (parts.exempt ?? 0) + Math.min(0, balance);
  if (balance < 0) for (const item of codesOf(TAXABLE_ITEMS)) all[item] = 0;
  const items: TaxItems = Object.fromEntries(Object.entries(all).filter(([, amount]) => amount));
  return { items, balance };
}
