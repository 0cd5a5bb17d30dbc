import { type Centavos, sumOf } from '@/shared/money';

/**
 * Divides an amount in proportion to whole weights, of which one must be above zero. The centavos that are left go to the
 * largest fractions, and in a tie to the first. The parts always add up to the amount.
 */
export function byLargestRemainder(amount: Centavos, weights: number[]): Centavos[] {
  if (weights.length === 1) return [amount];
  if (amount < 0) return byLargestRemainder(-amount, weights).map((part) => 0 - part);
  const whole = BigInt(sumOf(weights, Number));
  const shares = weights.map((weight) => {
    const scaled = BigInt(amount) * BigInt(weight);
    return { part: Number(scaled / whole), remainder: Number(scaled % whole) };
  });
  const left = amount - sumOf(shares, ({ part }) => part);
  for (const share of shares.toSorted((a, b) => b.remainder - a.remainder).slice(0, left)) share.part++;
  return shares.map(({ part }) => part);
}
