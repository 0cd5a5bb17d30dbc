import type { Exact } from '@/server/rules/exact';
import { type Centavos, sumOf } from '@/shared/money';
import { type Price, PRICE_DECIMALS } from '@/shared/pay-wording/arithmetic';
import type { Step, SumKey } from '@/shared/pay-wording/steps';

const PRICE_SCALE = 10 ** PRICE_DECIMALS;

export const priceOf = (rate: Exact): Price => rate.times(PRICE_SCALE).round() / PRICE_SCALE;

/** Closes steps whose amounts were rounded only to be shown. */
export function closingSteps(shown: Centavos[], total: Centavos): Step[] {
  if (shown.length < 2) return [];
  return [sumOf(shown, Number) === total ? ['total', ...shown] : ['total_before_rounding', total, ...shown]];
}

/** An amount that is worked out step by step, so that the steps can't disagree with it. */
export class RunningTotal {
  constructor(
    public amount: Centavos,
    readonly workings: Step[],
  ) {}

  plus(key: SumKey, amount: Centavos) {
    if (amount) this.workings.push([key, this.amount, amount] as Step);
    this.amount += amount;
    return this;
  }

  less(key: SumKey, amount: Centavos) {
    return this.plus(key, 0 - amount);
  }

  get result() {
    return { amount: this.amount, workings: this.workings };
  }
}
