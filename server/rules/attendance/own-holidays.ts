import { type Employment, isEmployedIn } from '@/server/rules/employment';
import { entriesForGroups, groupsOn, isSameName } from '@/server/rules/people/groups';
import type { Group } from '@/shared/api/groups';
import { type CalendarDate, earlierOf, laterOf } from '@/shared/calendar';
import { isNonWorking, isRestDay } from './plan';
import type { Holiday, ScheduleFacts } from './types';

/** A holiday as HR lists it. It is for those who are in each of its lists that is not empty. */
export interface ListedHoliday extends Holiday {
  officeIds: string[];
  payGroupIds: string[];
  departments: string[];
  swaps: (Group & { date: CalendarDate })[];
}

type Person = Pick<ScheduleFacts, 'history' | 'schedules' | 'roster'>;

/** The law's holidays go by place. One for a department or a pay group is the company's own, such as a client's. */
export const isGroupHoliday = ({ payGroupIds, departments }: Pick<ListedHoliday, 'payGroupIds' | 'departments'>) =>
  payGroupIds.length > 0 || departments.length > 0;

function isFor({ officeIds, payGroupIds, departments }: ListedHoliday, { history }: Person, date: CalendarDate) {
  const { officeId, payGroupId, department } = groupsOn(history.terms, date);
  return (
    (!officeIds.length || officeIds.some((id) => id === officeId)) &&
    (!payGroupIds.length || payGroupIds.some((id) => id === payGroupId)) &&
    (!departments.length || departments.some((name) => isSameName(name, department)))
  );
}

const covers = (employment: Employment, date: CalendarDate) => isEmployedIn({ start: date, end: date }, employment);

/** A swap is for those in its group on the earlier of its two dates, so whoever moves in between has the holiday once. */
function swapDuring(employment: Employment, holiday: ListedHoliday, person: Person) {
  return holiday.swaps
    .toSorted((a, b) => a.date.localeCompare(b.date))
    .find((swap) => {
      const date = laterOf(earlierOf(swap.date, holiday.date), employment.hiredOn);
      const [closest] = entriesForGroups(holiday.swaps, person.history.terms, date);
      return swap === closest && isFor(holiday, person, date);
    });
}

/** A client's Christmas falls on the country's, and doesn't make it a double holiday. */
function withoutRepeats(holidays: ListedHoliday[]) {
  const lawsFirst = holidays.toSorted((a, b) => Number(isGroupHoliday(a)) - Number(isGroupHoliday(b)));
  const firstLike = ({ date, type }: Holiday) => lawsFirst.find((other) => other.date === date && other.type === type);
  return holidays.filter((holiday) => !isGroupHoliday(holiday) || firstLike(holiday) === holiday);
}

/**
 * One person's holidays. A swap must cost nobody the holiday, so it stays on its own date for whoever is not employed on
 * the new one, or is off on it anyway. The roster and `listed` must hold the swaps' dates too.
 */
export function ownHolidays(listed: ListedHoliday[], person: Person): Pick<ScheduleFacts, 'holidays' | 'holidaySwaps'> {
  const unswapped = listed.filter((holiday) => isFor(holiday, person, holiday.date));
  const isOffOn = (date: CalendarDate) =>
    isRestDay(person, date) || unswapped.some((holiday) => holiday.date === date && isNonWorking(holiday));
  let holidays = unswapped;
  const holidaySwaps: ScheduleFacts['holidaySwaps'] = [];

  for (const holiday of listed.filter(({ swaps }) => swaps.length))
    for (const employment of person.history.employments) {
      const to = swapDuring(employment, holiday, person)?.date;
      const { name, date: from } = holiday;
      if (!to || !(covers(employment, from) || covers(employment, to))) continue;
      const applies = covers(employment, to) && !isOffOn(to);
      holidaySwaps.push({ name, from, to, applies });
      if (!applies) continue;
      if (covers(employment, from)) holidays = holidays.filter((other) => other !== holiday);
      holidays = [...holidays, { ...holiday, date: to, groupRule: ['swapped_holiday', name, from, to] }];
    }
  return { holidays: withoutRepeats(holidays), holidaySwaps };
}
