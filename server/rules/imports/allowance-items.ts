import type { PayItem } from '@/server/rules/pay/items/given';
import { firstTerms } from '@/server/rules/pay/items/revise';
import { DE_MINIMIS_KINDS } from '@/shared/api/earnings';
import { UNUSED } from '@/shared/api/import-mends';
import { BASES, type Basis, payItemFields, type PayItemTerms } from '@/shared/api/pay-items';
import type { CalendarDate } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';
import { formatPeso } from '@/shared/money';
import { type AllowanceColumn, purposeOf } from './allowance-columns';
import type { Asking } from './asking';
import { squashed } from './cells';
import type { PayUnit } from './pay-units';

const UNIT_OF: Partial<Record<Basis, PayUnit>> = {
  cutoff: 'cutoff',
  month: 'month',
  month_end: 'month',
  day: 'day',
  paid_day: 'day',
  hour: 'hour',
};
const NEW_BASES = { month: 'a month', cutoff: 'a cutoff', day: 'a day worked' };
const LONGEST_NAME = 60;
/** Amounts within this factor of an item's own are for the same stretch of time. */
const ALIKE_WITHIN = 1.5;

type Treatment = Pick<PayItemTerms, 'taxKind'> & Partial<PayItemTerms>;

/** Whatever the law doesn't plainly exempt is taxed. Only HR knows of a wage order behind a COLA. */
const TREATMENTS: [RegExp, Treatment][] = [
  [/^rice$/, { taxKind: 'de_minimis', deMinimis: 'rice' }],
  [/^(clothing|uniform|and)+$/, { taxKind: 'de_minimis', deMinimis: 'clothing' }],
  [/^laundry$/, { taxKind: 'de_minimis', deMinimis: 'laundry' }],
  [/nontax|deminimis/, { taxKind: 'exempt' }],
  [/^transport$/, { taxKind: 'transport' }],
  [/^representation$/, { taxKind: 'representation' }],
  [/^housing$/, { taxKind: 'housing' }],
  [/^e?cola$|costofliving/, { taxKind: 'cola', exemptAtMinimumWage: false }],
  [/^hazard/, { taxKind: 'hazard', exemptAtMinimumWage: false }],
];
const treatmentOf = ({ purpose }: AllowanceColumn): Treatment =>
  TREATMENTS.find(([words]) => words.test(purpose))?.[1] ?? { taxKind: 'allowance' };

function taxInWords({ taxKind, deMinimis }: Treatment) {
  if (deMinimis) return `de minimis (${DE_MINIMIS_KINDS[deMinimis].toLowerCase()})`;
  return taxKind === 'exempt' ? 'not taxed' : 'taxable';
}

/** As a payslip should show it: `Rice allowance` for `ALLOWANCE` over `RICE`. */
function itemNameOf({ cells: [first], purpose }: AllowanceColumn) {
  const words =
    first!.header
      .replaceAll('_', ' ')
      .replace(/^(allowance)s? (\p{L}+)$/iu, '$2 $1')
      .trim() || 'Allowance';
  const isShouted = words === words.toUpperCase() && !purpose.endsWith('cola');
  const name = isShouted ? words[0] + words.slice(1).toLowerCase() : words;
  return (first!.unit ? `${name} per ${first!.unit}` : name).slice(0, LONGEST_NAME);
}

/** Nobody is in its audience, so it is paid only to those who are given an amount of their own. */
export function newItemFor(
  column: AllowanceColumn,
  basis: Basis,
  startDate: CalendarDate,
  withinPayGroupIds: string[],
) {
  const name = itemNameOf(column);
  const fields = { name, startDate, basis, amount: column.usualAmount, withinPayGroupIds, byOwnAmounts: true };
  return { name, startDate, terms: firstTerms(payItemFields.parse({ ...fields, ...treatmentOf(column) })) };
}

interface Catalogue<Item> {
  /** Those that are still paid. */
  items: Item[];
  /** Some of the file's people have a recurring earning, which a column could repeat. */
  hasRecurringEarnings: boolean;
  attended: boolean;
}

/** Each column with the pay item that it is, or else the basis of a new one. Those that wait for HR or are not used are left out. */
export function matchAllowances<Item extends PayItem>(
  columns: AllowanceColumn[],
  catalogue: Catalogue<Item>,
  { match }: Asking,
) {
  const termsOf = (item: Item) => item.terms.at(-1)!;
  const items = catalogue.items.filter((item) => UNIT_OF[termsOf(item).basis]);
  const hasOtherItems = items.some(({ name }) => columns.every(({ purpose }) => purpose !== purposeOf(name)));

  /** A monthly ₱1,500 must never become a daily one because the names agree. */
  function isPaidAlike({ stated, unit, usualAmount }: AllowanceColumn, item: Item) {
    const { basis, amount } = termsOf(item);
    const isNear = Math.max(usualAmount / amount!, amount! / usualAmount) <= ALIKE_WITHIN;
    return !usualAmount || UNIT_OF[basis] === unit || (!stated && isNear);
  }

  function offerFor(column: AllowanceColumn) {
    const sameName = items.filter(({ name }) => squashed(name) === squashed(itemNameOf(column)));
    const [namesake, rival] = sameName.length
      ? sameName
      : items.filter(({ name }) => purposeOf(name) === column.purpose);
    const bases = sameName.length || !column.usualAmount ? [] : codesOf(NEW_BASES);
    const fitting = namesake && !rival && isPaidAlike(column, namesake) ? namesake.id : undefined;
    const likely = namesake ? fitting : bases.find((basis) => basis === column.unit);
    const couldPayTwice = !sameName.length && catalogue.hasRecurringEarnings;
    const isPlain = !couldPayTwice && (fitting || !hasOtherItems);
    const tax = taxInWords(treatmentOf(column));
    return {
      message: couldPayTwice
        ? `Some of these people have recurring earnings. If “${column.name}” is one of those, don’t use it, or it is paid twice.`
        : `Say which pay item “${column.name}” is. Most get ${formatPeso(column.usualAmount)}.`,
      options: [
        ...bases.map((basis) => ({ value: basis, label: `New pay item, for ${NEW_BASES[basis]}, ${tax}` })),
        ...items.map((item) => ({
          value: item.id,
          label: `${item.name}: ${BASES[termsOf(item).basis].toLowerCase()}`,
        })),
        { value: UNUSED, label: 'Not used' },
      ],
      likely: couldPayTwice ? undefined : likely,
      usual: !catalogue.attended || (!column.usualAmount && !fitting) ? UNUSED : isPlain ? likely : undefined,
    };
  }

  return columns.flatMap((column) => {
    const { name: written, cells } = column;
    const [meant] = cells.map(({ row }) =>
      match({ topic: 'allowances', written, row, column: 'Allowance' }, () => offerFor(column)),
    );
    const item = items.find(({ id }) => id === meant);
    const newBasis = codesOf(NEW_BASES).find((basis) => basis === meant);
    return item || newBasis ? { column, item, newBasis } : [];
  });
}
