import { byLargestRemainder } from '@/server/rules/largest-remainder';

/** Null for work at no office, by someone who has no home office. */
export type OfficeId = string | null;
export type ByOffice = Map<OfficeId, number>;

export function sumByOffice<Item extends { officeId: OfficeId }>(items: Item[], valueOf: (item: Item) => number) {
  const sums: ByOffice = new Map();
  for (const item of items) sums.set(item.officeId, (sums.get(item.officeId) ?? 0) + valueOf(item));
  return sums;
}

/** The sums that are above zero, or undefined if none is. */
export function weightsOf<Item extends { officeId: OfficeId }>(items: Item[], valueOf: (item: Item) => number) {
  const weights = sumByOffice(items, valueOf);
  for (const [officeId, weight] of weights) if (weight <= 0) weights.delete(officeId);
  return weights.size ? weights : undefined;
}

export const allAt = (officeId: OfficeId): ByOffice => new Map([[officeId, 1]]);

export function splitBy(weights: ByOffice, amount: number): ByOffice {
  const parts = byLargestRemainder(amount, [...weights.values()]);
  return new Map([...weights.keys()].map((officeId, index) => [officeId, parts[index]!]));
}
