import { type OpeningBalance, openingBalanceFields } from '@/shared/api/opening-balances';
import { codesOf } from '@/shared/collections';
import { amount } from '@/shared/contract/fields';
import { formatPeso } from '@/shared/money';
import { grossOf, OPENING_ITEMS, taxableOf } from '@/shared/tax-items';
import { amountField, type Field, flagField, identifierField, numberField, textField } from './fields';
import { PERSON_FIELDS } from './pay-item-fields';
import { checkRow, type Refuse, type SheetRow } from './sheet-reader';

const { shape } = openingBalanceFields;
const previous = shape.previousEmployer.unwrap().unwrap().shape;
const toDate = ({ source }: RegExp) => new RegExp(`(ytd|total)*(${source})(ytd|todate)?`);
const itemFields = (path: string, prefix: string): Record<string, Field> =>
  Object.fromEntries(
    codesOf(OPENING_ITEMS).map((item) => [
      `${path}.${item}`,
      amountField(`${prefix}${OPENING_ITEMS[item]}`, [], amount),
    ]),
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
  'items.deMinimis': amountField(OPENING_ITEMS.deMinimis, toDate(/deminimis(benefits)?/), amount),
  'items.contributions': {
    ...amountField(
      OPENING_ITEMS.contributions,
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

/** Lays a row over what is stored for its person and year. A blank cell leaves what is there. */
export function mergeBalance(
  { row, values }: SheetRow<typeof BALANCE_FIELDS>,
  stored: Pick<OpeningBalance, 'employeeId' | 'year'> & Partial<OpeningBalance>,
  refuse: Refuse,
) {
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
  const { items } = balance;
  const totals = [
    ['taxable', 'taxableBasic', taxableOf],
    ['gross', null, grossOf],
  ] as const;
  for (const [name, remainder, sumOf] of totals) {
    const gap = (values[name] ?? sumOf(items)) - sumOf(items);
    if (remainder && !(`items.${remainder}` in values) && items[remainder] + gap >= 0) items[remainder] += gap;
    else if (gap)
      return void refuse(
        row,
        name,
        `The row’s ${name === 'gross' ? 'taxable and exempt' : 'taxable'} items add up to ${formatPeso(sumOf(items))}. Give the rest in the template’s columns, or correct this total.`,
      );
  }
  if ((balance.basic || balance.tax) && !grossOf(items))
    return void refuse(row, 'taxable', 'The year’s tax needs the taxable pay so far, or its items.');
  return balance;
}
