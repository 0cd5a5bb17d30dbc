import type { Rate } from '@/server/rules/pay/types';
import type { RateKind } from '@/shared/api/employees';
import { inForceOn } from '@/shared/calendar';
import { type Centavos, pesos } from '@/shared/money';
import type { Question } from '@/shared/question-wording';

/** Near enough to tell a slip from a raise, whatever the person's week. */
const UNITS_IN_A_MONTH: Record<RateKind, number> = { hourly: 8 * 26, daily: 26, monthly: 1 };
/** Where a row doesn't say which its rate is, one outside these bounds is more likely of another kind. */
export const PLAUSIBLE_RATES: Record<RateKind, { least: Centavos; most: Centavos; named: string }> = {
  hourly: { least: 0, most: pesos(350), named: 'an hourly rate' },
  daily: { least: pesos(150), most: pesos(6000), named: 'a daily rate' },
  monthly: { least: pesos(3000), most: Infinity, named: 'a monthly rate' },
};
/** A rate within this factor of the person's own is of their own kind, whatever the bounds say. */
export const PLAUSIBLE_CHANGE = 2;

const monthsPayAt = ({ kind, amount }: Rate) => amount * UNITS_IN_A_MONTH[kind];
const quoted = ({ kind, amount, from }: Rate) => ({ kind, amount, from });

/** What is odd about giving someone a rate, beside those that they have. A rate for many is typed without seeing theirs. */
export function questionsAboutRate(name: string, rates: Rate[], given: Rate, { forMany = false } = {}): Question[] {
  const old = inForceOn(rates, given.from);
  if (!old) {
    const { least, most } = PLAUSIBLE_RATES[given.kind];
    return given.amount < least || given.amount > most ? [['unusual_first_rate', name, quoted(given)]] : [];
  }
  const questions: Question[] = [];
  const factor = monthsPayAt(given) / monthsPayAt(old);
  const isUnusual = factor > PLAUSIBLE_CHANGE || factor < 1 / PLAUSIBLE_CHANGE || (forMany && given.kind !== old.kind);
  if (isUnusual) questions.push(['unusual_rate', name, quoted(old), quoted(given)]);
  else if (forMany && factor < 1) questions.push(['rate_cut', name, quoted(old), quoted(given)]);

  const next = rates.find(({ from }) => from > given.from);
  if (next && factor > 1 && monthsPayAt(next) < monthsPayAt(given))
    questions.push(['raise_undone', name, quoted(given), quoted(next)]);
  return questions;
}
