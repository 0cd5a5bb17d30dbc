import { type TermEntry, termOn } from '@/server/rules/employee-terms';
import { type Employment, employmentOwning, isEmployedIn } from '@/server/rules/employment';
import { Exact } from '@/server/rules/exact';
import { isSameName } from '@/server/rules/people/groups';
import type { ItemAudience, ItemEntry, OwnAmount, PayItemTerms } from '@/shared/api/pay-items';
import { addDays, type CalendarDate, type DateRange, inForceOn } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';
import type { Centavos } from '@/shared/money';

export type DatedItemTerms = PayItemTerms & { from: CalendarDate };

export interface PayItem {
  id: string;
  name: string;
  startDate: CalendarDate;
  /** Oldest first. */
  terms: DatedItemTerms[];
}

/** An item with one person's own amounts and entries, oldest first. */
export interface HeldItem extends PayItem {
  ownAmounts: OwnAmount[];
  entries: ItemEntry[];
}

/** With all their employments, and the terms of all. */
export interface Person {
  id: string;
  employments: Employment[];
  terms: TermEntry[];
}

export interface PersonsItems {
  person: Person;
  held: HeldItem[];
}

/** The dated term that each of an audience's lists is compared with. */
export const TERM_OF_LIST = {
  payGroupIds: 'payGroupId',
  officeIds: 'homeOfficeId',
  departments: 'department',
  positions: 'position',
} as const;
const LISTS = codesOf(TERM_OF_LIST);

const isListed = (list: string[], value: unknown) =>
  typeof value === 'string' && list.some((listed) => isSameName(listed, value));

const isInAudience = (audience: ItemAudience, { id, terms }: Person, date: CalendarDate) =>
  audience.everyone ||
  audience.employeeIds.includes(id) ||
  LISTS.some((list) => isListed(audience[list], termOn(terms, TERM_OF_LIST[list], date)));

/** The item's terms on a day when it runs. */
export function runningTermsOn(item: Pick<PayItem, 'startDate' | 'terms'>, date: CalendarDate) {
  const terms = inForceOn(item.terms, date)!;
  return date >= item.startDate && date <= (terms.endDate ?? date) ? terms : undefined;
}

const ownAmountOn = ({ ownAmounts }: Pick<HeldItem, 'ownAmounts'>, date: CalendarDate) =>
  ownAmounts.findLast(({ from }) => from <= date)?.amount ?? null;

export const isWithinItsGroups = ({ withinPayGroupIds }: ItemAudience, { terms }: Person, date: CalendarDate) =>
  !withinPayGroupIds.length || isListed(withinPayGroupIds, termOn(terms, 'payGroupId', date));

/** On what terms, and at what amount, a person gets an item for a day on which they are employed. */
export function givenOn(item: Omit<HeldItem, 'entries'>, person: Person, date: CalendarDate) {
  const terms = runningTermsOn(item, date);
  if (!terms || !isWithinItsGroups(terms, person, date)) return undefined;
  const own = ownAmountOn(item, date);
  const getsIt = own === null ? isInAudience(terms, person, date) : own > 0;
  return getsIt ? { terms, amount: own ?? terms.amount ?? 0 } : undefined;
}

/** Days of one employment on which a person gets an item on the same terms. */
export interface GivenDays extends DateRange {
  terms: DatedItemTerms;
  amount: Centavos;
  hiredOn: CalendarDate;
}

const dayAfter = (date: CalendarDate | null) => (date ? [addDays(date, 1)] : []);

/** The days on which an item starts, stops or changes for a person who stays where they are. */
export const turningDatesOfItem = ({ startDate, terms, ownAmounts }: Omit<HeldItem, 'entries'>) => [
  startDate,
  ...terms.flatMap(({ endDate }) => dayAfter(endDate)),
  ...[...terms, ...ownAmounts].map(({ from }) => from),
];

/** The days of a range on which a person gets an item, in any of their employments. */
export function daysGiven(item: Omit<HeldItem, 'entries'>, person: Person, range: DateRange): GivenDays[] {
  const changes = [
    ...turningDatesOfItem(item),
    ...person.terms.map(({ from }) => from),
    ...person.employments.flatMap(({ hiredOn, separatedOn }) => [hiredOn, ...dayAfter(separatedOn)]),
  ].filter((date) => date > range.start && date <= range.end);
  const starts = [range.start, ...new Set(changes.sort())];

  const given: GivenDays[] = [];
  for (const [index, start] of starts.entries()) {
    const next = starts[index + 1];
    const end = next ? addDays(next, -1) : range.end;
    const employment = employmentOwning(person.employments, start);
    const now = isEmployedIn({ start, end }, employment) && givenOn(item, person, start);
    if (!now) continue;
    const { hiredOn } = employment;
    const last = given.at(-1);
    const goesOn = last?.end === addDays(start, -1) && last.hiredOn === hiredOn;
    if (goesOn && last.terms === now.terms && last.amount === now.amount) last.end = end;
    else given.push({ start, end, hiredOn, ...now });
  }
  return given;
}

export const hundredthsOf = (quantity: number) => Math.round(quantity * 100);

/** What was entered is paid even if the person has since been moved out of the item's groups. */
export const pricedEntries = (item: HeldItem) =>
  item.entries.flatMap(({ date, quantity, amount }) => {
    const terms = runningTermsOn(item, date);
    const own = ownAmountOn(item, date);
    if (!terms || own === 0) return [];
    const price = own ?? terms.amount ?? 0;
    const worth = quantity === null ? Exact.of(amount ?? 0) : Exact.of(price, 100).times(hundredthsOf(quantity));
    return { date, terms, name: item.name, quantity: quantity ?? 0, price, worth };
  });
