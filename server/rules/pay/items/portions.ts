import { isNonWorking } from '@/server/rules/attendance/plan';
import { straightMinutesOf } from '@/server/rules/attendance/shift-owed';
import type { AttendanceDay } from '@/server/rules/attendance/types';
import { termOn } from '@/server/rules/employee-terms';
import { isEmployedIn } from '@/server/rules/employment';
import { Exact } from '@/server/rules/exact';
import { regularHolidaysPaidOn } from '@/server/rules/pay/holiday-pay';
import {
  isIdleOnCall,
  minutesMissed,
  paidMinutesWorked,
  paidSuspendedMinutes,
  straightMinutesWorked,
  wasDue,
} from '@/server/rules/pay/straight-time';
import type { TimePayFacts, TimeSpan } from '@/server/rules/pay/types';
import { priceOf } from '@/server/rules/pay/workings';
import { isEntered, isFlat, type PayItemTerms } from '@/shared/api/pay-items';
import {
  type CalendarDate,
  clippedTo,
  type DateRange,
  datesIn,
  daysBetween,
  earlierOf,
  isWithin,
  laterOf,
  monthOf,
  weekdayOf,
  wholeMonth,
} from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { sumOf } from '@/shared/money';
import type { Step } from '@/shared/pay-wording/steps';
import { isPicked, pickedDaysOf, picksDays, whyNotEarned } from './conditions';
import { daysGiven, type GivenDays, type HeldItem, hundredthsOf, pricedEntries } from './given';

/** So many units of an item at one price. A unit is whatever its basis counts: a day, a minute, a centavo. */
export interface Portion {
  terms: PayItemTerms;
  price: Exact;
  units: { date: CalendarDate; count: number }[];
  /** The last ends with its worth. */
  steps: Step[];
}

const countIn = (units: Portion['units']) => sumOf(units, ({ count }) => count);
export const worthOf = ({ price, units }: Pick<Portion, 'price' | 'units'>) => price.times(countIn(units));

const unitsOf = (days: AttendanceDay[], countOn: (day: AttendanceDay) => number) =>
  days.map((day) => ({ date: day.plan.date, count: countOn(day) })).filter(({ count }) => count > 0);

const lengthOf = ({ start, end }: DateRange) => daysBetween(start, end) + 1;
const daysWithin = (days: AttendanceDay[], ranges: DateRange[]) =>
  days.filter(({ plan }) => ranges.some((range) => isWithin(plan.date, range)));

const wasWorked = (day: AttendanceDay) => day.record.regularMin > 0 && straightMinutesWorked(day) > 0;

/** The period or month over which a flat amount is shared, and attendance is judged. */
interface Window extends DateRange {
  /** Those of its days whose attendance is known. */
  days: AttendanceDay[];
  /** With those of the person's other employments, so that a transfer doesn't pay a whole amount twice. */
  daysGiven: number;
}

function byTime(given: GivenDays, { days }: Window, facts: TimePayFacts): Portion {
  const { terms, amount } = given;
  const picked = daysWithin(days, [given]).filter((day) => isPicked(day, terms));
  if (terms.basis === 'hour') {
    const hours = { price: Exact.of(amount, 60), units: unitsOf(picked, paidMinutesWorked) };
    const step: Step = ['item_hours', pickedDaysOf(terms), countIn(hours.units), amount, worthOf(hours).round()];
    return { terms, ...hours, steps: [step] };
  }
  const wasPaid = (day: AttendanceDay) =>
    day.paidLeaveDays > 0 || paidSuspendedMinutes(day) > 0 || regularHolidaysPaidOn(day.plan, facts) > 0;
  const paidDaysToo = terms.basis === 'paid_day';
  const units = unitsOf(picked, (day) => Number(wasWorked(day) || (paidDaysToo && wasPaid(day))));
  const step: Step = ['item_days', paidDaysToo, pickedDaysOf(terms), units.length, amount];
  return { terms, price: Exact.of(amount), units, steps: [step] };
}

function cutoffsInMonthOf({ frequency, period: { end } }: TimeSpan) {
  if (frequency !== 'weekly') return frequency === 'monthly' ? 1 : 2;
  return datesIn(wholeMonth(monthOf(end))).filter((date) => weekdayOf(date) === weekdayOf(end)).length;
}

/** What a flat item pays for its whole window. */
function wholeAmountOf({ terms, amount }: GivenDays, span: TimeSpan): { whole: Exact; steps: Step[] } {
  const cutoffs = terms.basis === 'month' ? cutoffsInMonthOf(span) : 1;
  const whole = Exact.of(amount, cutoffs);
  if (cutoffs > 1) return { whole, steps: [['share_of_month', amount, cutoffs, whole.round()]] };
  return { whole, steps: [[terms.basis === 'cutoff' ? 'each_cutoff' : 'each_month', amount]] };
}

const shareStep = (whole: Exact, days: number, allDays: number): Step[] =>
  days < allDays ? [['share_of_days', priceOf(whole), days, allDays, whole.times(days).over(allDays).round()]] : [];

/** Where the amount or the pay group changes within the window, each has its share of the days. */
function paidWhole(given: GivenDays, window: Window, span: TimeSpan): Portion {
  const { terms } = given;
  const { whole, steps } = wholeAmountOf(given, span);
  const isEarned = !picksDays(terms) || window.days.some((day) => isPicked(day, terms));
  return {
    terms,
    price: whole.over(window.daysGiven),
    units: isEarned ? datesIn(given).map((date) => ({ date, count: 1 })) : [],
    steps: [...steps, ...shareStep(whole, lengthOf(given), window.daysGiven)],
  };
}

const scheduledMinutes = ({ plan }: AttendanceDay) =>
  plan.restDay || plan.holidays.some(isNonWorking) ? 0 : straightMinutesOf(plan);

function minutesPaid(day: AttendanceDay) {
  if (!day.plan.workday || isIdleOnCall(day)) return 0;
  const owed = straightMinutesOf(day.plan);
  return wasDue(day) ? owed - minutesMissed(day, owed) : owed;
}

function proRata(given: GivenDays, window: Window, span: TimeSpan): Portion {
  const { terms } = given;
  const scheduled = sumOf(window.days, scheduledMinutes);
  if (!scheduled) return paidWhole(given, window, span);
  const { whole, steps } = wholeAmountOf(given, span);
  // A leaver's month is paid before its later days have a schedule.
  const known = whole.times(window.days.length).over(lengthOf(window));
  const picked = daysWithin(window.days, [given]).filter((day) => isPicked(day, terms));
  // In half minutes, which half of an odd shift gives.
  const time = { price: known.over(scheduled * 2), units: unitsOf(picked, (day) => minutesPaid(day) * 2) };
  const paid = countIn(time.units) / 2;
  steps.push(...shareStep(whole, window.days.length, lengthOf(window)));
  if (paid < scheduled)
    steps.push(['pro_rata', pickedDaysOf(terms), priceOf(known), paid, scheduled, worthOf(time).round()]);
  return { terms, ...time, steps };
}

/** The portions of `paid`, which is all or part of a window, on the bases that `isOfWindow` picks. */
function portionsIn(
  given: GivenDays[],
  facts: TimePayFacts,
  { dates, paid }: Record<'dates' | 'paid', DateRange>,
  isOfWindow: (terms: PayItemTerms) => boolean,
): Portion[] {
  const { span, employment } = facts;
  const { days } = facts.payItems!;
  const own = given.filter(({ hiredOn }) => hiredOn === employment.hiredOn);
  const due = clippedTo(own, paid).filter(({ terms }) => isOfWindow(terms));
  if (!due.length) return [];
  const window = { ...dates, days: daysWithin(days, [dates]), daysGiven: sumOf(given, lengthOf) };
  const judged = daysWithin(window.days, own);
  return due.flatMap((each) => {
    const { terms } = each;
    const reason = whyNotEarned(terms, judged);
    if (reason) return { terms, price: Exact.zero, units: [], steps: [reason] };
    const flat = terms.prorated ? proRata : paidWhole;
    const portion = isFlat(terms.basis) ? flat(each, window, span) : byTime(each, window, facts);
    return portion.units.length ? portion : [];
  });
}

/** The month whose last day a span holds, or the one in which the employment ends. */
export function monthsClosedBy(span: DateRange, separatedOn: CalendarDate | null): DateRange[] {
  return [...new Set([monthOf(span.start), monthOf(span.end)])]
    .map(wholeMonth)
    .filter(({ start, end }) => start <= (separatedOn ?? start) && isWithin(earlierOf(end, separatedOn ?? end), span));
}

const isMonthly = (terms: PayItemTerms) => terms.basis === 'month_end';

/** A final pay gives the whole month's amount, so the days after a rehire or transfer add only what they are worth above it. */
function lessFinalPay(portions: Portion[], earlier: GivenDays[], daysInAll: number): Portion[] {
  const paidWholly = earlier.filter(({ terms }) => isMonthly(terms) && !terms.prorated);
  if (!paidWholly.length) return portions;
  const inFinalPay = Exact.of(
    sumOf(paidWholly, (days) => days.amount * lengthOf(days)),
    sumOf(earlier, lengthOf),
  );
  return portions.flatMap((portion): Portion[] => {
    if (portion.terms.prorated || !portion.units.length) return [portion];
    const settled = { ...portion, price: inFinalPay.over(daysInAll).atMost(portion.price).times(-1) };
    return [portion, { ...settled, steps: [['settled_in_final_pay', -worthOf(settled).round()]] }];
  });
}

function monthEndPortions(item: HeldItem, facts: TimePayFacts, month: DateRange): Portion[] {
  const { hiredOn } = facts.employment;
  const { person } = facts.payItems!;
  const owedFrom = earlierOf(facts.payItems!.owedFrom, facts.span.start);
  // Days that were paid before Tapat have no punches, and are no absence.
  const dates = { ...month, start: hiredOn < owedFrom ? laterOf(month.start, owedFrom) : month.start };
  const given = daysGiven(item, person, dates);
  const earlier = given.filter((days) => days.hiredOn < hiredOn && termOn(person.terms, 'payGroupId', days.end));
  // A later employment is left out, since a final pay is often posted before anyone knows of it.
  const soFar = [...earlier, ...given.filter((days) => days.hiredOn === hiredOn)];
  return lessFinalPay(portionsIn(soFar, facts, { dates, paid: dates }, isMonthly), earlier, sumOf(soFar, lengthOf));
}

function enteredPortions(item: HeldItem, { span, employment }: TimePayFacts): Portion[] {
  if (!isEmployedIn(span, employment)) return [];
  const own = pricedEntries(item).filter(({ date }) => isWithin(date, span) && isWithin(date, employment.ownDates));
  return [...groupBy(own, ({ terms, price }) => terms.from + price).values()].map((alike): Portion => {
    const { terms, price, name } = alike[0]!;
    if (terms.basis === 'amount') {
      const units = alike.map(({ date, worth }) => ({ date, count: worth.round() }));
      return { terms, price: Exact.of(1), units, steps: [['entered_by_hr', countIn(units)]] };
    }
    const units = alike.map(({ date, quantity }) => ({ date, count: hundredthsOf(quantity) }));
    const counted = { price: Exact.of(price, 100), units };
    return { terms, ...counted, steps: [['item_units', name, countIn(units) / 100, price, worthOf(counted).round()]] };
  });
}

/** What an item pays for a span. Pieces are left out, since they are basic pay. */
export function portionsOf(item: HeldItem, facts: TimePayFacts): Portion[] {
  const { span, employment } = facts;
  const { basis } = item.terms[0]!;
  if (isEntered(basis)) return basis === 'piece' ? [] : enteredPortions(item, facts);

  const given = daysGiven(item, facts.payItems!.person, span.period);
  const months = item.terms.some(isMonthly) ? monthsClosedBy(span, employment.separatedOn) : [];
  return [
    ...portionsIn(given, facts, { dates: span.period, paid: span }, (terms) => !isMonthly(terms)),
    ...months.flatMap((month) => monthEndPortions(item, facts, month)),
  ];
}
