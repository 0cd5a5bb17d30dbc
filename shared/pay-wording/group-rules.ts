import type { CalendarDate } from '@/shared/calendar';
import { formatDate } from '@/shared/format';
import { t } from '@/shared/translate';
import { type Phrase, wordingBy } from './phrase';

/** What a line owes to the person's department, office or pay group, beside the rule that holds for everyone. */
const GROUP_RULES = {
  group_rates: (source: string, from: CalendarDate) =>
    t('{{source}}, applied to your group from {{date}}', { source, date: formatDate(from) }),
  group_holiday: (name: string, date: CalendarDate) =>
    t('{{name}} on {{date}} is a holiday for your group', { name, date: formatDate(date) }),
  swapped_holiday: (name: string, from: CalendarDate, to: CalendarDate) =>
    t('{{name}} is moved from {{from}} to {{to}} for your group', { name, from: formatDate(from), to: formatDate(to) }),
};

export type GroupRule = Phrase<typeof GROUP_RULES>;
export const wordGroupRule = wordingBy(GROUP_RULES);

/** Each rule once, or undefined for none, as a line stores them. */
export const distinctRules = (rules: GroupRule[]) =>
  rules.length ? [...new Map(rules.map((rule) => [rule.join(), rule])).values()] : undefined;
