import type { Rate } from '@/server/rules/pay/types';
import type { RateKind } from '@/shared/api/employees';
import { inForceOn } from '@/shared/calendar';
import { pesos } from '@/shared/money';
import type { Question } from '@/shared/question-wording';

/** Near enough to tell a slip from a raise, whatever the person's week. */
const UNITS_IN_A_MONTH: Record<RateKind, number> = { hourly: 8 * 26, daily: 26, monthly: 1 };
const UNUSUAL_FACTOR = 2;
/** Outside these, a first rate is more likely to be of another kind. */
const USUAL_FIRST_RATES: Record<RateKind, [least: number, most: number]> = {
  hourly: [pesos(20), pesos(500)],
  daily: [pesos(200), pesos(5000)],
  monthly: [pesos(2500), pesos(1_000_000)],
};

const monthsPayAt = ({ kind, amount }: Rate) => amount * UNITS_IN_A_MONTH[kind];
const quoted = ({ kind, amount, from }: Rate) => ({ kind, amount, from });

/** What is odd about giving someone a rate, beside those that they have. A rate for many is typed without seeing theirs. */
export function questionsAboutRate(name: string, rates: Rate[], given: Rate, { forMany = false } = {}): Question[] {
  const old = inForceOn(rates, given.from);
  if (!old) {
    const [least, most] = USUAL_FIRST_RATES[given.kind];
    return given.amount < least || given.amount > most ? [['unusual_first_rate', name, quoted(given)]] : [];
  }
  const questions: Question[] = [];
  const factor = monthsPayAt(given) / monthsPayAt(old);
  const isUnusual = factor > UNUSUAL_FACTOR || factor < 1 / UNUSUAL_FACTOR || (forMany && given.kind !== old.kind);
  if (isUnusual) questions.push(['unusual_rate', name, quoted(old), quoted(given)]);
  else if (forMany && factor < 1) questions.push(['rate_cut', name, quoted(old), quoted(given)]);

  const next = rates.find(({ from }) => from > given.from);
  if (next && factor > 1 && monthsPayAt(next) < monthsPayAt(given))
    questions.push(['raise_undone', name, quoted(given), quoted(next)]);
  return questions;
}
