import { codesOf } from '@/shared/collections';
import { type Filled, squashed, textOf } from './cells';
import { wordsOfHeader } from './headers';

/** Half a month comes before a month, whose words it contains. */
const UNIT_WORDS = {
  cutoff: 'semi ?monthly|cut ?off|payday|kinsenas',
  month: 'monthly|month|mos?|mth|buwan',
  day: 'daily|day|araw',
  hour: 'hourly|hour|hr|oras',
  year: 'yearly|year|yr|annual|annually|annum',
  week: 'weekly|week|wk',
};
export type PayUnit = keyof typeof UNIT_WORDS;

const UNITS = codesOf(UNIT_WORDS).map((unit) => ({
  unit,
  alone: new RegExp(`^(pesos?|php)?(per|an?|kada)?(${UNIT_WORDS[unit]})$`),
  amongWords: new RegExp(`\\b(per |an? )?(${UNIT_WORDS[unit]})\\b`),
}));

/** Parts `746/day` or `18,000 a month` into its amount and what that is for. */
export function splitUnit(cell: Filled): { amount: Filled; unit?: PayUnit } {
  const [, amount = '', rest] = /^(.{0,24}\d)(\D{2,24})$/.exec(textOf(cell)) ?? [];
  const unit = rest && UNITS.find(({ alone }) => alone.test(squashed(rest)))?.unit;
  return unit ? { amount, unit } : { amount: cell };
}

/** Parts a header such as `Meal allowance (daily)` likewise. */
export function splitHeaderUnit(header: string) {
  const words = wordsOfHeader(header);
  const found = UNITS.find(({ amongWords }) => amongWords.test(words));
  return { words: found ? words.replace(found.amongWords, '').trim() : words, unit: found?.unit };
}
