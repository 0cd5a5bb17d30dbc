import { countOf } from './format';
import { type Phrase, wordingBy } from './pay-wording/phrase';

const people = (count: number) => countOf(count, 'person', 'people');

/** What a last look before saving points out. Each says what is odd, and the dialog asks whether to save. */
const QUESTIONS = {
  effect_changed: () => 'Something changed while you were looking. This is what saving would do now.',
  posted_pay: (count: number) =>
    `This changes pay that is already posted, for ${people(count)}. The difference goes on their next payslip.`,
  worked_time_cut: (count: number) => `This takes paid time from days that ${people(count)} already worked.`,
  earned_pay_cut: (count: number) => `This lowers pay that ${people(count)} already earned.`,
  far_from_usual: (count: number) => `This puts the pay of ${people(count)} far from usual. Check the amount.`,
};

export type Question = Phrase<typeof QUESTIONS>;
export const wordQuestion = wordingBy(QUESTIONS);
