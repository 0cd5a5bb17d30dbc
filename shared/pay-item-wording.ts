import { DE_MINIMIS_KINDS } from './api/earnings';
import { type Basis, type Figure, type PayItemTerms, TAX_KINDS } from './api/pay-items';
import { formatMinutes } from './format';
import { type Centavos, formatPeso } from './money';
import { t } from './translate';

/** The least night work, and the least overtime, that make a day count. With neither, every day does. */
export type PickedDays = [leastNightMin: number | null, leastOvertimeMin: number | null];

/** `with 4 h of night work or 2 h of overtime`, or nothing. */
export function wordPickedDays([nightMin, overtimeMin]: PickedDays) {
  const night = nightMin && formatMinutes(nightMin);
  const overtime = overtimeMin && formatMinutes(overtimeMin);
  if (night && overtime)
    return t('with at least {{night}} of night work or {{overtime}} of overtime', { night, overtime });
  if (night) return t('with at least {{night}} of night work', { night });
  return overtime ? t('with at least {{overtime}} of overtime', { overtime }) : '';
}

const FOR_EACH: Record<Basis, string> = {
  cutoff: 'a cutoff',
  month: 'a month',
  month_end: 'at each month’s end',
  day: 'a day worked',
  paid_day: 'a day worked or paid',
  hour: 'an hour worked',
  quantity: 'each',
  amount: '',
  piece: 'a piece',
};

/** `₱50.00 a day worked` */
export const wordItemAmount = ({ basis, amount }: { basis: Basis; amount: Centavos | null }) =>
  basis === 'amount' ? 'As entered' : `${formatPeso(amount ?? 0)} ${FOR_EACH[basis]}`;

export function wordOwnAmount(amount: Centavos | null) {
  if (amount === null) return 'As the item says';
  return amount ? `Their own ${formatPeso(amount)}` : 'None';
}

type Conditions = Pick<PayItemTerms, 'prorated' | 'conditions' | 'lateUnderMin' | 'leastNightMin' | 'leastOvertimeMin'>;

/** `pro rata`, `with no absence` */
export const wordConditions = ({ prorated, conditions, lateUnderMin, leastNightMin, leastOvertimeMin }: Conditions) =>
  [
    prorated ? 'pro rata' : '',
    conditions.includes('no_absence') ? 'with no absence' : '',
    lateUnderMin === 1 ? 'if never late' : '',
    lateUnderMin && lateUnderMin > 1 ? `if late under ${formatMinutes(lateUnderMin)} in all` : '',
    wordPickedDays([leastNightMin, leastOvertimeMin]),
  ].filter(Boolean);

type Tax = Pick<PayItemTerms, 'taxKind' | 'deMinimis' | 'exemptAtMinimumWage'>;

export function wordItemTax({ taxKind, deMinimis, exemptAtMinimumWage }: Tax) {
  if (!taxKind) return 'Basic pay';
  if (deMinimis) return `De minimis: ${DE_MINIMIS_KINDS[deMinimis]}`;
  return exemptAtMinimumWage ? `${TAX_KINDS[taxKind]}, tax-free at the minimum wage` : TAX_KINDS[taxKind];
}

/** `1,250.5` */
export const formatQuantity = (quantity: number) => quantity.toLocaleString('en-US');

export const wordFigure = ({ quantity, amount }: Figure) =>
  quantity === null ? formatPeso(amount ?? 0) : formatQuantity(quantity);
