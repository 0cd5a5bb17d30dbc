import type { SharedBy } from '@/shared/api/service-charges';
import { formatDays, formatMinutes } from '@/shared/format';
import { type Centavos, formatPeso, sumOf } from '@/shared/money';
import { PARTS_PER_PERIOD } from '@/shared/pay-calendar';

/** Centavos, with the fraction of one that a rate has before it is rounded. */
export type Price = number;

export const PRICE_DECIMALS = 4;

/** `₱3.00 × 2 = ₱6.00` */
export const equation = (sum: string, result: Centavos) => `${sum} = ${formatPeso(result)}`;

/** `₱3.00 − ₱1.00 = ₱2.00`, without the later amounts that are zero. */
export function addition([first = 0, ...rest]: Centavos[], result = first + sumOf(rest, Number)) {
  const added = rest.filter(Boolean).map((amount) => ` ${amount < 0 ? '−' : '+'} ${formatPeso(Math.abs(amount))}`);
  return added.length ? equation(formatPeso(first) + added.join(''), result) : formatPeso(result);
}

/** `₱200.00 × 5% = ₱10.00` */
export const percentage = (base: Centavos, percent: number, result: Centavos) =>
  equation(`${formatPeso(base)} × ${percent}%`, result);

/** `1.25` or `0.125`, from a percent. */
export const formatMultiplier = (percent: number) => (percent / 100).toFixed(8).replace(/0{1,6}$/, '');

/** `10`, or `(9 + 2 ÷ 3)` where a change of pay frequency has left a part of one. */
export function formatPeriods(periods: number): string {
  if (Number.isInteger(periods)) return String(periods);
  const parts = Math.round((periods % 1) * PARTS_PER_PERIOD);
  let divisor = 2;
  while ((parts * divisor) % PARTS_PER_PERIOD) divisor++;
  return `(${Math.floor(periods)} + ${(parts * divisor) / PARTS_PER_PERIOD} ÷ ${divisor})`;
}

/** A unit price with as many decimals as a reader needs to arrive at the amount. */
export function formatPrice(price: Price, quantity: number, amount: Centavos): string {
  for (let extra = 0; ; extra += 2) {
    const scale = 10 ** extra;
    const scaled = Math.round(price * scale);
    if (extra < PRICE_DECIMALS && Math.round((scaled * quantity) / scale) !== amount) continue;
    return formatPeso(Math.floor(scaled / scale)) + (extra ? String(scaled % scale).padStart(extra, '0') : '');
  }
}

/** `96 h` or `12 days` */
export const formatWorked = (worked: number, sharedBy: SharedBy) =>
  sharedBy === 'days' ? formatDays(worked) : formatMinutes(worked);
