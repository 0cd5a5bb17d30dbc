import { type OpeningBalance, openingBalanceFields } from '@/shared/api/opening-balances';
import { codesOf } from '@/shared/collections';
import { amount } from '@/shared/contract/fields';
import { type Centavos, formatPeso } from '@/shared/money';
import { benefitsOf, grossOf, TAX_ITEMS, taxableOf } from '@/shared/tax-items';
import { amountField, type Field, flagField, identifierField, numberField, textField } from './fields';
import { PERSON_FIELDS } from './pay-item-fields';
import { checkRow, type Review, type SheetRow } from './sheet-reader';

const { shape } = openingBalanceFields;
const previous = shape.previousEmployer.unwrap().unwrap().shape;
const toDate = ({ source }: RegExp) => new RegExp(`(ytd|total)*(${source})(ytd|todate)?`);
const itemFields = (path: string, prefix: string): Record<string, Field> =>
  Object.fromEntries(
    codesOf(TAX_ITEMS).map((item) => [`${path}.${item}`, amountField(`${prefix}${TAX_ITEMS[item]}`, [], amount)]),
  );

/** Named by their paths in the contract, except for the two totals, which are checked and not stored. */
export const BALANCE_FIELDS = {
  ...PERSON_FIELDS,
  year: numberField('Year', /(tax|calendar)year/, shape.year),
  periods: numberField('Paydays covered', /(noof)?(paydays|(pay)?periods|cutoffs)/, shape.periods),
  basic: amountField('Basic pay earned', toDate(/basic(pay|salary)?/), amount),
  thirteenthMonth: amountField('13th month paid', toDate(/13thmonth(pay)?/), amount),
  gross: amountField('Gross pay', toDate(/gross(pay|income|compensation|earnings)?/), amount),
  taxable: amountField('Taxable pay', toDate(/(net)?taxable(pay|income|compensation)?/), amount),
  tax: amountField('Tax withheld', toDate(/(w|wh|withholding)?tax(withheld)?/), amount),
  averaged: flagField('Tax on cumulative average', []),
  ...itemFields('items', ''),
  'items.deMinimis': amountField(TAX_ITEMS.deMinimis, toDate(/deminimis(benefits)?/), amount),
  'items.contributions': {
    ...amountField(
      TAX_ITEMS.contributions,
      [toDate(/(employee|mandatory)?contributions/), toDate(/(sss|philhealth|phic|pagibig|hdmf)(ee|contributions?)?/)],
      amount,
    ),
    summed: true,
  },
  'month.pay': amountField('This month: pay', [], amount),
  'month.sss': amountField('This month: SSS', [], amount),
  'month.philhealth': amountField('This month: PhilHealth', [], amount),
  'month.pagibig': amountField('This month: Pag-IBIG', [], amount),
  'previousEmployer.name': textField('Previous employer', /previousemployername/, previous.name),
  'previousEmployer.tin': identifierField('Previous employer: TIN', [], previous.tin),
  'previousEmployer.address': textField('Previous employer: address', [], previous.address),
  'previousEmployer.months': numberField('Previous employer: months', [], previous.months),
  ...itemFields('previousEmployer.items', 'Previous employer: '),
  'previousEmployer.tax': amountField('Previous employer: tax withheld', [], amount),
};

type Tree = { [key: string]: unknown };

const withValueAt = (tree: Tree, [key = '', ...rest]: string[], value: unknown): Tree => ({
  ...tree,
  [key]: rest.length ? withValueAt((tree[key] ?? {}) as Tree, rest, value) : value,
});

type Stated = SheetRow<typeof BALANCE_FIELDS>['values'];
type Items = OpeningBalance['items'];

const states = (values: Stated, ...items: (keyof Items)[]) => items.some((item) => `items.${item}` in values);

/** Taxable basic pay is what the other taxable items leave of the row's taxable pay. */
function withTaxableAsStated(items: Items, values: Stated): Items {
  const taxableBasic = items.taxableBasic + (values.taxable ?? taxableOf(items)) - taxableOf(items);
  return taxableBasic < 0 || states(values, 'taxableBasic') ? items : { ...items, taxableBasic };
}

/** The items that a row may stand for, likeliest first. Its basic pay and 13th month are parts of its gross, though no items. */
function readingsOf({ items }: OpeningBalance, values: Stated, stored: Partial<OpeningBalance>, exclusion: Centavos) {
  const { basic, thirteenthMonth, gross, taxable } = values;
  if (gross === undefined) return [withTaxableAsStated(items, values)];
  const withBasic =
    basic === undefined || taxable !== undefined || states(values, 'taxableBasic')
      ? items
      : { ...items, taxableBasic: Math.max(0, basic - items.contributions - items.minimumWageBasic) };
  const otherBenefits = Math.max(0, benefitsOf(stored.items ?? {}) - (stored.thirteenthMonth ?? 0));
  const benefits = otherBenefits + (thirteenthMonth ?? 0);
  const exemptBenefits = Math.min(benefits, exclusion);
  const withBenefits =
    thirteenthMonth === undefined || states(values, 'exemptBenefits', 'taxableBenefits')
      ? withBasic
      : { ...withBasic, exemptBenefits, taxableBenefits: benefits - exemptBenefits };
  return [withBenefits, withBasic, items].map((reading) => withTaxableAsStated(reading, values));
}

/** Gross pay that no column explains may be overtime or de minimis benefits, and only HR knows which. */
function withRest(items: Items, rest: Centavos, { row, values }: SheetRow<typeof BALANCE_FIELDS>, { ask }: Review) {
  const answer = ask({
    topic: 'rest',
    row,
    message: `${formatPeso(rest)} of this row’s gross pay is in none of its other columns. Was it taxable?`,
    options: { taxable: 'Taxable', exempt: 'Not taxable' },
  });
  const item = answer === 'exempt' ? 'otherExempt' : values.basic === undefined ? 'taxableBasic' : 'taxableOther';
  return answer && { ...items, [item]: items[item] + rest };
}

/**
 * Lays a row over what is stored for its person and year. A blank cell leaves what is there. `exclusion` is how much of
 * that year's 13th month and other benefits is not taxed.
 */
export function mergeBalance(
  { row, values }: SheetRow<typeof BALANCE_FIELDS>,
  stored: Pick<OpeningBalance, 'employeeId' | 'year'> & Partial<OpeningBalance>,
  exclusion: Centavos,
  review: Review,
): OpeningBalance | undefined {
  const { refuse } = review;
  // A template filled with zeros names no previous employer.
  const given = Object.entries(values).filter(
    ([path, value]) => value || stored.previousEmployer || !path.startsWith('previousEmployer'),
  );
  const balance = checkRow(
    openingBalanceFields,
    given.reduce<Tree>((tree, [path, value]) => withValueAt(tree, path.split('.'), value), stored),
    row,
    refuse,
  );
  if (!balance) return undefined;
  const readings = readingsOf(balance, values, stored, exclusion);
  const isTaxableRight = (items: Items) => (values.taxable ?? taxableOf(items)) === taxableOf(items);
  const restOf = (items: Items) => (values.gross ?? grossOf(items)) - grossOf(items);
  const items = readings.find((each) => isTaxableRight(each) && !restOf(each)) ?? readings[0]!;
  const refuseTotal = (name: string, kinds: string, sum: Centavos) =>
    void refuse(
      row,
      name,
      `The row’s ${kinds} items add up to ${formatPeso(sum)}. Give the rest in the template’s columns, or correct this total.`,
    );
  if (!isTaxableRight(items)) return refuseTotal('taxable', 'taxable', taxableOf(items));
  if (restOf(items) > 0 && values.taxable === undefined) {
    const whole = withRest(items, restOf(items), { row, values }, review);
    return whole && { ...balance, items: whole };
  }
  if (restOf(items)) return refuseTotal('gross', 'taxable and exempt', grossOf(items));
  if ((balance.basic || balance.tax) && !grossOf(items))
    return void refuse(row, 'taxable', 'The year’s tax needs the taxable pay so far, or its items.');
  return { ...balance, items };
}
