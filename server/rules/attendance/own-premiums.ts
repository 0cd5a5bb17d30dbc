import type { TermEntry } from '@/server/rules/employee-terms';
import { entriesForGroups } from '@/server/rules/people/groups';
import type { GroupPremiums, GroupRates } from '@/shared/api/group-premiums';
import type { LawTable } from '@/shared/api/law';
import { type DateRange, inForceOn, isWithin } from '@/shared/calendar';
import type { OwnPremiums } from './types';

const thoseSet = (rates: object) => Object.fromEntries(Object.entries(rates).filter(([, rate]) => rate !== null));

export const withRates = (table: LawTable<'premiums'>, rates: GroupRates): LawTable<'premiums'> => ({
  ...table,
  ...thoseSet(rates),
  worked: { ...table.worked, ...thoseSet(rates.worked) },
  workedOnRestDay: { ...table.workedOnRestDay, ...thoseSet(rates.workedOnRestDay) },
});

export const setsNoRate = ({ worked, workedOnRestDay, ...others }: GroupRates) =>
  [worked, workedOnRestDay, others].flatMap(Object.values).every((rate) => rate === null);

/** One person's premium tables through a range, oldest first. Each rate is that of their closest group that sets it. */
export function ownPremiums(
  tables: { company: LawTable<'premiums'>[]; groups: GroupPremiums[] },
  terms: TermEntry[],
  range: DateRange,
): OwnPremiums[] {
  const { company, groups } = tables;
  if (!groups.length) return company;
  const changes = [...company, ...groups, ...terms].map(({ from }) => from).filter((date) => isWithin(date, range));
  return [...new Set([range.start, ...changes])].sort().map((date) => {
    const begun = groups.filter(({ from }) => from <= date);
    const groupTables = entriesForGroups(begun, terms, date);
    const table = groupTables.reduceRight((below, { rates }) => withRates(below, rates), inForceOn(company, date)!);
    return { ...table, from: date, groupTables };
  });
}
