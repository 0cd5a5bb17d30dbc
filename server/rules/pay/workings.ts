import type { Exact } from '@/server/rules/exact';
import { type Centavos, formatPeso, sumOf } from '@/shared/money';

/** `Heading: ₱3.00 − ₱1.00 = ₱2.00`, without the later terms that are zero. */
export function sumStep(heading: string, [first = 0, ...rest]: Centavos[], result = first + sumOf(rest, Number)) {
  const terms = rest.filter(Boolean).map((term) => ` ${term < 0 ? '−' : '+'} ${formatPeso(Math.abs(term))}`);
  return `${heading}: ${terms.length ? `${formatPeso(first)}${terms.join('')} = ` : ''}${formatPeso(result)}`;
}

/** Closes steps whose amounts were rounded only to be shown. */
export const closingSteps = (terms: Centavos[], amount: Centavos) =>
  terms.length > 1
    ? [sumStep(sumOf(terms, Number) === amount ? 'In all' : 'In all, added before rounding', terms, amount)]
    : [];

/** A unit price with as many decimals as a reader needs to arrive at the amount. */
export function formatPrice(price: Exact, quantity: number, amount: Centavos): string {
  for (let extra = 0; ; extra += 2) {
    const scale = 10 ** extra;
    const scaled = price.times(scale).round();
    if (extra < 4 && Math.round((scaled * quantity) / scale) !== amount) continue;
    return formatPeso(Math.floor(scaled / scale)) + (extra ? String(scaled % scale).padStart(extra, '0') : '');
  }
}

/** An amount that is worked out step by step, so that the steps can't disagree with it. */
export class Reckoning {
  constructor(
    public amount: Centavos,
    readonly workings: string[],
  ) {}

  plus(heading: string, term: Centavos) {
    if (term) this.workings.push(sumStep(heading, [this.amount, term]));
    this.amount += term;
    return this;
  }

  less(what: string, term: Centavos) {
    return this.plus(`Less ${what}`, 0 - term);
  }

  get result() {
    return { amount: this.amount, workings: this.workings };
  }
}
