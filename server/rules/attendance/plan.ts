import { termOn } from '@/server/rules/employee-terms';
import { isEmployedIn } from '@/server/rules/employment';
import type { Term } from '@/shared/api/employments';
import { HOLIDAY_TYPES } from '@/shared/api/holidays';
import type { DayKind } from '@/shared/api/law';
import { regularMinutesOf, shiftLengthOf } from '@/shared/api/shifts';
import {
  AROUND_OVERTIME_MIN,
  CLOSES_AFTER_END_MIN,
  type DayPunch,
  OPENS_BEFORE_START_MIN,
} from '@/shared/attendance/shift-day';
import { type Span, unite } from '@/shared/attendance/spans';
import { type CalendarDate, type DateRange, datesIn, inForceOn, weekdayOf } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';
import { minuteAt, minutesBetween } from '@/shared/company-time';
import { sumOf } from '@/shared/money';
import { punchesOfTimes, requestTimesOn, spanOfTimes } from './request-times';
import { overtimeFollowingShift } from './shift-owed';
import { suspensionsOn } from './suspension';
import type { DayPlan, FiledRequest, Holiday, ScheduleFacts } from './types';

const HOLIDAY_RANK = codesOf(HOLIDAY_TYPES);
const WEEKS_PER_YEAR = 52.2;

/** The dated terms that a day's plan reads. */
export const ATTENDANCE_TERMS: Term[] = ['homeOfficeId', 'overtimeExempt', 'punchExempt', 'onCall'];

export const isNonWorking = (holiday: Holiday) => holiday.type !== 'special_working';

export function dayKindOf(holidays: Holiday[]): DayKind {
  const count = (type: Holiday['type']) => holidays.filter((holiday) => holiday.type === type).length;
  const regular = count('regular');
  const special = count('special_non_working');
  if (regular) return regular > 1 ? 'double_regular' : 'regular';
  if (special) return special > 1 ? 'double_special' : 'special';
  return 'ordinary';
}

export const leaveDaysOf = (leaves: DayPlan['leaves']) =>
  Math.min(
    1,
    sumOf(leaves, ({ half }) => (half ? 0.5 : 1)),
  );

/** Those that were made, or missed and approved, whether or not they fit the shift. */
export const clockedPunchesOf = ({ punches, strays }: Record<'punches' | 'strays', DayPunch[]>) =>
  [...punches, ...strays].filter(({ addedBy }) => !addedBy || addedBy === 'missed_punch');

/** On call, with no rostered shift and no punch to show that they were called. */
export const isUncalled = ({ plan, punches }: { plan: DayPlan; punches: DayPunch[] }) =>
  plan.onCall && !plan.rostered && !punches.length;

const covering = (requests: FiledRequest[], date: CalendarDate) =>
  requests.filter(({ dateFrom, dateTo }) => date >= dateFrom && date <= dateTo);

/** What approved requests, and an exemption from punching, give a day. */
function grantsOf(requests: FiledRequest[], day: Parameters<typeof requestTimesOn>[1], punchExempt: boolean) {
  const leaves: DayPlan['leaves'] = [];
  const overtimeRequests: Span[] = [];
  const added: DayPunch[] = [];
  let unclocked: Span[] = [];
  for (const request of requests) {
    if (request.type === 'leave') {
      if (request.leave && day.workday) leaves.push({ ...request.leave, half: request.half });
      continue;
    }
    const times = requestTimesOn(request, day);
    if (request.type === 'ot') overtimeRequests.push(...spanOfTimes(times));
    else added.push(...punchesOfTimes(request.id, request.type, times));
    if (request.type === 'ob') unclocked = unite(unclocked, spanOfTimes(times));
  }
  if (punchExempt && day.workday && leaves.every(({ half }) => half)) {
    added.push(...punchesOfTimes('exempt', 'exempt', { from: day.start, to: day.end }));
    unclocked = unite(unclocked, [[day.start, day.end]]);
  }
  return { leaves, overtimeRequests, added, unclocked };
}

function windowOf(plan: Pick<DayPlan, 'start' | 'end' | 'flexMin' | 'approvedOvertime'>) {
  const { start, end, flexMin, approvedOvertime } = plan;
  const opens = start - OPENS_BEFORE_START_MIN;
  const closes = end + flexMin + CLOSES_AFTER_END_MIN;
  if (!approvedOvertime.length) return { opens, closes };
  const latest = unite(approvedOvertime, overtimeFollowingShift(plan, flexMin));
  return {
    opens: Math.min(opens, approvedOvertime[0]![0] - AROUND_OVERTIME_MIN),
    closes: Math.max(closes, latest.at(-1)![1] + AROUND_OVERTIME_MIN),
  };
}

export function isRestDay({ schedules, roster }: Pick<ScheduleFacts, 'schedules' | 'roster'>, date: CalendarDate) {
  const entry = roster.find((each) => each.date === date);
  const usualRestDays = inForceOn(schedules, date)?.restDays ?? [];
  return entry?.restDay || (!entry?.shift && usualRestDays.includes(weekdayOf(date)));
}

export function planDay(facts: ScheduleFacts, date: CalendarDate): DayPlan | undefined {
  const { history } = facts;
  const schedule = inForceOn(facts.schedules, date);
  if (!schedule) return undefined;
  const entry = facts.roster.find((each) => each.date === date);
  const shift = entry?.shift ?? schedule.shift;
  const terms = inForceOn(shift.terms, date)!;
  const regularMinutes = regularMinutesOf(terms);
  const start = minuteAt(date, terms.start);
  const end = start + shiftLengthOf(terms);

  const employed = history.employments.some((employment) => isEmployedIn({ start: date, end: date }, employment));
  const restDay = isRestDay(facts, date);
  const holidays = facts.holidays
    .filter((holiday) => holiday.date === date)
    .sort((a, b) => HOLIDAY_RANK.indexOf(a.type) - HOLIDAY_RANK.indexOf(b.type));
  const workday = employed && !restDay && !holidays.some(isNonWorking);
  const flexMin = terms.latestStart && !restDay ? minutesBetween(terms.start, terms.latestStart) : 0;
  const hours: Span = [start, end + flexMin];

  const day = { date, start, end, workday };
  const requests = covering(facts.requests, date);
  const onCall = termOn(history.terms, 'onCall', date);
  const rostered = Boolean(entry?.shift);
  // Only the roster can say which days were worked by someone who is on call and doesn't punch.
  const punchExempt = termOn(history.terms, 'punchExempt', date) && (rostered || !onCall);
  const { leaves, overtimeRequests, added, unclocked } = grantsOf(requests, day, punchExempt);
  const approvedOvertime = unite([], overtimeRequests);
  const { opens, closes } = windowOf({ start, end, flexMin, approvedOvertime });
  return {
    date,
    shift,
    terms,
    opens,
    start,
    end,
    closes,
    flexMin,
    due: unite(restDay ? [] : [hours], approvedOvertime),
    regularMinutes,
    usualMinutes: entry?.shift ? regularMinutesOf(inForceOn(schedule.shift.terms, date)!) : regularMinutes,
    shiftsPerYear: terms.compressedWeek ? WEEKS_PER_YEAR * (7 - schedule.restDays.length) : null,
    employed,
    overtimeExempt: termOn(history.terms, 'overtimeExempt', date),
    onCall,
    restDay,
    restDaysPerWeek: schedule.restDays.length,
    rostered,
    rosteredOfficeId: entry?.officeId ?? null,
    homeOfficeId: termOn(history.terms, 'homeOfficeId', date),
    holidays,
    holidaySwaps: facts.holidaySwaps.filter(({ from, to }) => from === date || to === date),
    workday,
    leaves,
    approvedOvertime,
    overtimeRequests,
    rejectedOvertime: covering(facts.rejectedOvertime, date).flatMap((each) => spanOfTimes(requestTimesOn(each, day))),
    added,
    unclocked,
    requests,
    suspensions: suspensionsOn(facts.suspensions, date, hours),
    reviews: facts.reviews.filter((review) => review.date === date),
    policy: inForceOn(facts.policies, date)!,
  };
}

/** Someone who has never had a shift has no days. */
export const planDays = (facts: ScheduleFacts, range: DateRange): DayPlan[] =>
  datesIn(range)
    .map((date) => planDay(facts, date))
    .filter((plan) => plan !== undefined);
