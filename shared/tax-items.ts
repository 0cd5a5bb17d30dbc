import { codesOf } from './collections';
import { type Centavos, sumOf } from './money';

export const EXEMPT_ITEMS = {
  minimumWageBasic: 'Minimum wage, less contributions',
  minimumWageHoliday: 'Minimum-wage holiday pay',
  minimumWageOvertime: 'Minimum-wage overtime',
  minimumWageNight: 'Minimum-wage night differential',
  minimumWageHazard: 'Minimum-wage hazard pay',
  exemptBenefits: 'Exempt 13th month and benefits',
  deMinimis: 'De minimis benefits',
  contributions: 'Employee contributions',
  otherExempt: 'Other exempt pay',
};
export const TAXABLE_ITEMS = {
  taxableBasic: 'Taxable basic pay, less contributions',
  taxableAllowances: 'Taxable fixed allowances',
  taxableOvertime: 'Taxable overtime, premium and night pay',
  taxableBenefits: 'Taxable 13th month and benefits',
  taxableOther: 'Other taxable pay',
  taxableRepresentation: 'Taxable representation allowance',
  taxableTransport: 'Taxable transportation allowance',
  taxableCola: 'Taxable cost of living allowance',
  taxableHousing: 'Taxable housing allowance',
  taxableCommission: 'Commission',
  taxableHazard: 'Taxable hazard pay',
};

/** Pay as BIR 2316 and 1601-C divide it. All items add up to gross pay, and the taxable ones to taxable pay. */
export const TAX_ITEMS = { ...EXEMPT_ITEMS, ...TAXABLE_ITEMS };
export type TaxItem = keyof typeof TAX_ITEMS;
/** An item that is left out is zero. */
export type TaxItems = Partial<Record<TaxItem, Centavos>>;
export type AllItems = Record<TaxItem, Centavos>;

export const sumOfItems = (parts: TaxItems[]) =>
  Object.fromEntries(codesOf(TAX_ITEMS).map((item) => [item, sumOf(parts, (part) => part[item] ?? 0)])) as AllItems;

export const grossOf = (items: TaxItems) => sumOf(Object.values(items), (amount) => amount ?? 0);
export const taxableOf = (items: TaxItems) => sumOf(codesOf(TAXABLE_ITEMS), (item) => items[item] ?? 0);
export const benefitsOf = (items: TaxItems) => (items.exemptBenefits ?? 0) + (items.taxableBenefits ?? 0);
