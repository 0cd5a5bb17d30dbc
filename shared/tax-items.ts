import { codesOf } from './collections';
import { type Centavos, sumOf } from './money';

export const EXEMPT_ITEMS = {
  minimumWageBasic: 'Minimum wage, less contributions',
  minimumWageHoliday: 'Minimum-wage holiday pay',
  minimumWageOvertime: 'Minimum-wage overtime',
  minimumWageNight: 'Minimum-wage night differential',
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
};

/** What HR enters of pay from before Tapat. */
export const OPENING_ITEMS = { ...EXEMPT_ITEMS, ...TAXABLE_ITEMS };
export type OpeningItem = keyof typeof OPENING_ITEMS;

/** With those that only pay items fill. */
export const ALL_TAXABLE_ITEMS = {
  ...TAXABLE_ITEMS,
  taxableRepresentation: 'Representation allowance',
  taxableTransport: 'Transportation allowance',
  taxableCola: 'Taxable cost of living allowance',
  taxableHousing: 'Housing allowance',
  taxableCommission: 'Commission',
  taxableHazard: 'Taxable hazard pay',
};

/** Pay as BIR 2316 and 1601-C divide it. All items add up to gross pay, and the taxable ones to taxable pay. */
const TAX_ITEMS = { ...EXEMPT_ITEMS, minimumWageHazard: 'Minimum-wage hazard pay', ...ALL_TAXABLE_ITEMS };
type TaxItem = keyof typeof TAX_ITEMS;
/** An item that is left out is zero. */
export type TaxItems = Partial<Record<TaxItem, Centavos>>;
export type AllItems = Record<TaxItem, Centavos>;

export const sumOfItems = (parts: TaxItems[]) =>
  Object.fromEntries(codesOf(TAX_ITEMS).map((item) => [item, sumOf(parts, (part) => part[item] ?? 0)])) as AllItems;

export const grossOf = (items: TaxItems) => sumOf(Object.values(items), (amount) => amount ?? 0);
export const taxableOf = (items: TaxItems) => sumOf(codesOf(ALL_TAXABLE_ITEMS), (item) => items[item] ?? 0);
export const benefitsOf = (items: TaxItems) => (items.exemptBenefits ?? 0) + (items.taxableBenefits ?? 0);
