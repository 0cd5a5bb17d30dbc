import type { Citations, PayslipLine } from '@/shared/api/payslips';
import type { CalendarDate } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { formatDate } from '@/shared/format';
import { type Phrase, wordingBy } from './phrase';

/** What a line owes to the person's department, office or pay group, beside the rule that holds for everyone. */
const GROUP_RULES = {
  group_rates: (source: string, from: CalendarDate) => `${source}, applied to your group from ${formatDate(from)}`,
  group_holiday: (name: string, date: CalendarDate) => `${name} on ${formatDate(date)} is a holiday for your group`,
  swapped_holiday: (name: string, from: CalendarDate, to: CalendarDate) =>
    `${name} is moved from ${formatDate(from)} to ${formatDate(to)} for your group`,
};

export type GroupRule = Phrase<typeof GROUP_RULES>;
const wordGroupRule = wordingBy(GROUP_RULES);

/** Each rule once, or undefined for none, as a line stores them. */
export const distinctRules = (rules: GroupRule[]) =>
  rules.length ? [...new Map(rules.map((rule) => [rule.join(), rule])).values()] : undefined;

/** A run's citations as they hold for one payslip. */
export function citationsWithGroupRules(ofRun: Citations, lines: PayslipLine[]): Citations {
  const citations = { ...ofRun };
  for (const [code, alike] of groupBy(lines, (line) => line.code)) {
    const rules = distinctRules(alike.flatMap(({ groupRules = [] }) => groupRules));
    if (rules) citations[code] = [...rules.map(wordGroupRule), ofRun[code]].filter(Boolean).join('; ');
  }
  return citations;
}
