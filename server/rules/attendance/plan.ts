import { isEmployedIn } from '@/server/rules/employment';
import { HOLIDAY_TYPES } from '@/shared/api/holidays';
import { type CalendarDate, type DateRange, datesIn, inForceOn, weekdayOf } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';
import { type Minute, minuteAt, nextMinuteShowing } from '@/shared/company-time';
import { type Span, span, unite } from './spans';
import type { ApprovedRequest, DayPlan, Holiday, ScheduleFacts } from './types';

const OPENS_BEFORE_START_MIN = 4 * 60;
export const CLOSES_AFTER_END_MIN = 8 * 60;
const CLOSES_AFTER_OVERTIME_MIN = 60;
const HOLIDAY_RANK = codesOf(HOLIDAY_TYPES);

const isNonWorking = (holiday: Holiday) => holiday.type !== 'special_working';

/** A request's time is the first such clock time after the day's window opens, and its end follows its start. */
export function requestMinutes({ timeFrom, timeTo }: Pick<ApprovedRequest, 'timeFrom' | 'timeTo'>, opens: Minute) {
  const from = timeFrom ? nextMinuteShowing(timeFrom, opens) : undefined;
  return { from, to: timeTo ? nextMinuteShowing(timeTo, (from ?? opens) + 1) : undefined };
}

export function planDay(facts: ScheduleFacts, date: CalendarDate): DayPlan | undefined {
  const { employee } = facts;
  const schedule = inForceOn(facts.schedules, date);
  if (!schedule) return undefined;
  const rostered = facts.roster.find((entry) => entry.date === date);
  const shift = rostered?.shift ?? schedule.shift;
  const terms = inForceOn(shift.terms, date)!;
  const start = minuteAt(date, terms.start);
  const end = nextMinuteShowing(terms.end, start);
  const opens = start - OPENS_BEFORE_START_MIN;

  const employed = isEmployedIn({ start: date, end: date }, employee);
  const restDay = rostered ? rostered.restDay : schedule.restDays.includes(weekdayOf(date));
  const holidays = facts.holidays
    .filter((holiday) => holiday.date === date)
    .sort((a, b) => HOLIDAY_RANK.indexOf(a.type) - HOLIDAY_RANK.indexOf(b.type));
  const workday = employed && !restDay && !holidays.some(isNonWorking);

  const requests = facts.requests.filter((request) => date >= request.dateFrom && date <= request.dateTo);
  const leaves: DayPlan['leaves'] = [];
  let approvedOvertime: Span[] = [];
  for (const request of requests) {
    if (request.leave && workday) leaves.push({ ...request.leave, half: request.half });
    if (request.type !== 'ot') continue;
    const { from = 0, to = 0 } = requestMinutes(request, opens);
    approvedOvertime = unite(approvedOvertime, span(from, to));
  }
  const closes = Math.max(end + CLOSES_AFTER_END_MIN, (approvedOvertime.at(-1)?.[1] ?? 0) + CLOSES_AFTER_OVERTIME_MIN);
  const restDaysPerWeek = schedule.restDays.length;
  return {
    date,
    shift,
    terms,
    opens,
    start,
    end,
    closes,
    employed,
    restDay,
    restDaysPerWeek,
    holidays,
    workday,
    leaves,
    approvedOvertime,
    requests,
  };
}

/** Someone who has never had a shift has no days. */
export const planDays = (facts: ScheduleFacts, range: DateRange): DayPlan[] =>
  datesIn(range)
    .map((date) => planDay(facts, date))
    .filter((plan) => plan !== undefined);
