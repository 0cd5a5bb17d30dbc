/** Every amount is a whole number of centavos. */
export type Centavos = number;

/** A fraction of a centavo is a fault in a rule, which the database or a bank's file would round away unseen. */
function wholeCentavos(amount: number): Centavos {
  if (!Number.isSafeInteger(amount)) throw new RangeError('An amount is not a whole number of centavos.');
  return amount;
}

export const pesos = (amount: number): Centavos => Math.round(amount * 100);

export function sumOf<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  let total = 0;
  for (const item of items) total += valueOf(item);
  return total;
}

export const totalOf = (items: readonly { amount: Centavos }[]) => sumOf(items, ({ amount }) => wholeCentavos(amount));

const withCommas = (digits: string): string =>
  digits.length > 3 ? `${withCommas(digits.slice(0, -3))},${digits.slice(-3)}` : digits;

/** `1,234.50` */
export function formatAmount(amount: Centavos): string {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return `${amount < 0 ? '-' : ''}${withCommas(digits.slice(0, -2))}.${digits.slice(-2)}`;
}

/** `1234.50` */
export const plainAmount = (amount: Centavos) => formatAmount(wholeCentavos(amount)).replaceAll(',', '');

/** `₱1,234.50` */
export const formatPeso = (amount: Centavos) => `${amount < 0 ? '−' : ''}₱${formatAmount(Math.abs(amount))}`;

/** Reads `1234.5`, `₱1,234.50` or `PHP 1,234`. Anything else, such as a third decimal, is undefined. */
export function parsePeso(text: string): Centavos | undefined {
  const match = /^([-−])?\s*(?:₱|php|p)?\s*(\d{1,3}(?:,\d{3})+|\d{1,12})(?:\.(\d{0,2}))?$/i.exec(text.trim());
  if (!match) return undefined;
  const [, minus, whole = '', cents = ''] = match;
  const amount = Number(whole.replaceAll(',', '')) * 100 + Number(cents.padEnd(2, '0'));
  return minus ? 0 - amount : amount;
}

/** `₱1.25M`, for a chart. */
export function formatBriefly(amount: Centavos) {
  const whole = Math.abs(amount);
  const [size, unit] = whole >= 1e8 ? [1e8, 'M'] : whole >= 1e5 ? [1e5, 'k'] : [100, ''];
  return `${amount < 0 ? '−' : ''}₱${Number((whole / size).toPrecision(3))}${unit}`;
}
