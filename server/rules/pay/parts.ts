import type { PayslipLine } from '@/shared/api/payslips';
import { codesOf } from '@/shared/collections';
import { type Centavos, sumOf } from '@/shared/money';

export const TIME_PARTS = ['basic', 'holiday', 'premium', 'overtime', 'night'] as const;
export type TimePart = (typeof TIME_PARTS)[number];

/** Fixed and taxable, and so regular pay. BIR 2316 has an item for each. */
export const ALLOWANCE_PARTS = ['allowance', 'transport', 'representation', 'housing', 'cola'] as const;
type AllowancePart = (typeof ALLOWANCE_PARTS)[number];
type ItemisedPart = 'commission' | 'hazard' | 'minimumWageHazard' | 'minimumWageCola';

/**
 * The ways in which tax treats pay. `taxable` is any taxable pay that has no part of its own, and
 * `benefits` count against the yearly exclusion. `onLeaving` is taxable, but bears no contributions.
 */
export type PayPart =
  TimePart | AllowancePart | ItemisedPart | 'taxable' | 'exempt' | 'deMinimis' | 'benefits' | 'onLeaving';
export type PayParts = Partial<Record<PayPart, Centavos>>;

/** From 0 to 1. */
export type TimeShares = Partial<Record<TimePart, number>>;

/** A line of earnings, with its amount divided into parts. */
export interface Earned {
  line: PayslipLine;
  parts: PayParts;
  /** How much of each part is minimum-wage pay, where the line's own days decide that. */
  exemptShares?: TimeShares;
  /** Whether SSS and Pag-IBIG count it, where that doesn't follow from its code and parts. */
  contributes?: boolean;
  /** The 13th month counts it, though it is not basic pay. */
  inThirteenthMonth?: boolean;
}

export const sumOfParts = (parts: PayParts) => sumOf(Object.values(parts), Number);

export function partsOf(earned: Earned[]): PayParts {
  const sums: PayParts = {};
  for (const { parts } of earned)
    for (const part of codesOf(parts as Required<PayParts>)) sums[part] = (sums[part] ?? 0) + parts[part]!;
  return sums;
}

/** The parts of pay for time in which the two differ. */
export function partsLess(parts: PayParts, others: PayParts): PayParts {
  const differences: PayParts = {};
  for (const part of TIME_PARTS) {
    const difference = (parts[part] ?? 0) - (others[part] ?? 0);
    if (difference) differences[part] = difference;
  }
  return differences;
}

export const wholly = (part: PayPart, line: PayslipLine): Earned => ({ line, parts: { [part]: line.amount } });

export const amountOf = (earned: Earned[]) => sumOf(earned, ({ line }) => line.amount);
