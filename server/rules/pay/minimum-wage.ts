import type { AttendanceDay, DayPlan, ScheduleFacts } from '@/server/rules/attendance/types';
import { entryOn, type TermEntry, termOn } from '@/server/rules/employee-terms';
import { isMinimumWage, minimumWageAt } from '@/server/rules/statutory/amounts';
import type { Law } from '@/shared/api/law';
import { NORMAL_DAY_MIN, regularMinutesOf } from '@/shared/api/shifts';
import { type CalendarDate, inForceOn } from '@/shared/calendar';
import type { PersonsItems } from './items/given';
import { wageOrderColaOn } from './items/regular-allowances';
import { type Earned, partsOf, type PayParts, TIME_PARTS, type TimeShares } from './parts';
import { pieceRatesOf } from './piece-rates';
import { type DayRate, daysPerYearOn, eightHourRateOf, forEightHours } from './rates';
import { closingDayOf, daysOfSpan, timePay } from './time-pay';
import type { Rate, TimePayFacts } from './types';

type WageDay = Pick<DayPlan, 'date' | 'restDaysPerWeek' | 'usualMinutes'>;
export interface WageFacts extends Pick<TimePayFacts, 'rates' | 'offices'> {
  employment: { terms: TermEntry[] };
  payItems?: PersonsItems;
}

/** A date with the usual schedule. Someone who has none is taken to work six days of eight hours. */
export function usualWageDay(schedules: ScheduleFacts['schedules'], date: CalendarDate): WageDay {
  const schedule = inForceOn(schedules, date);
  return {
    date,
    restDaysPerWeek: schedule?.restDays.length ?? 1,
    usualMinutes: schedule ? regularMinutesOf(inForceOn(schedule.shift.terms, date)!) : NORMAL_DAY_MIN,
  };
}

/** HR's word on a day's minimum-wage status, if one holds. An exemption ends at the next raise. */
export function overrulingOn(
  terms: TermEntry[],
  rates: Rate[],
  { date, restDaysPerWeek }: Omit<WageDay, 'usualMinutes'>,
) {
  const entry = entryOn(terms, 'minimumWage', date);
  if (!entry?.value) return undefined;
  const worthOf = (rate: Rate) => eightHourRateOf(rate, daysPerYearOn(terms, date, restDaysPerWeek));
  const isLaterRaise = (rate: Rate, index: number) =>
    index > 0 && rate.from > entry.from && rate.from <= date && worthOf(rate) > worthOf(rates[index - 1]!);
  return entry.value === 'exempt' && rates.some(isLaterRaise) ? undefined : entry;
}

/** How a day's rate stands against the home office's minimum, and so whether its pay is free of tax. */
export function wageStatusOn(
  { employment: { terms }, rates, offices, payItems }: WageFacts,
  day: WageDay,
  law: Law,
  pieceRate?: DayRate,
) {
  const { date, restDaysPerWeek, usualMinutes } = day;
  const office = offices.get(termOn(terms, 'homeOfficeId', date) ?? '');
  const minimum = office && minimumWageAt(law, office, date);
  const daysPerYear = daysPerYearOn(terms, date, restDaysPerWeek);
  const eightHourRate = pieceRate?.byThePiece
    ? forEightHours(pieceRate.daily, usualMinutes)
    : eightHourRateOf(inForceOn(rates, date)!, daysPerYear, usualMinutes);
  const cola = wageOrderColaOn(payItems, day);
  const earnsMinimum =
    minimum !== undefined && [eightHourRate, eightHourRate + cola].some((wage) => isMinimumWage(wage, minimum));
  const overruling = overrulingOn(terms, rates, day);
  return {
    region: office?.wageRegion ?? null,
    minimum,
    eightHourRate,
    cola,
    exempt: overruling ? overruling.value === 'exempt' : earnsMinimum,
    needsReason: overruling?.value === 'exempt' && !overruling.reason && eightHourRate > (minimum?.daily ?? Infinity),
  };
}

export function closingWageStatus(time: TimePayFacts, law: Law) {
  const day = { ...time.days.at(-1)!.plan, date: closingDayOf(time) };
  return wageStatusOn(time, day, law, pieceRatesOf(time, law)?.idleRateOn(day));
}

/** Gives the test of whether a date's pay is a minimum wage. A piece worker's goes by what they earned that day. */
export function exemptDaysOf(time: TimePayFacts, law: Law) {
  const pieces = pieceRatesOf(time, law);
  return (date: CalendarDate) => {
    const day = time.days.find(({ plan }) => plan.date === date)?.plan ?? { ...time.days[0]!.plan, date };
    return wageStatusOn(time, day, law, pieces?.rateOn(day)).exempt;
  };
}

const sharesOf = (shareOf: (part: keyof TimeShares) => number): TimeShares =>
  Object.fromEntries(TIME_PARTS.map((part) => [part, shareOf(part)]));

export const ALL_EXEMPT = sharesOf(() => 1);
export const NONE_EXEMPT = sharesOf(() => 0);

/** Nothing that decides the status changes on these days, as is usual, so one day speaks for all. */
function isSteady({ rates, employment }: TimePayFacts, days: AttendanceDay[], law: Law) {
  const first = days[0]!.plan;
  const startsLater = ({ from }: { from: CalendarDate }) => from > first.date && from <= days.at(-1)!.plan.date;
  return (
    ![rates, employment.terms, law.minimumWages].some((entries) => entries.some(startsLater)) &&
    days.every(({ plan }) => plan.usualMinutes === first.usualMinutes && plan.restDaysPerWeek === first.restDaysPerWeek)
  );
}

/** How much of each part of a span's pay for time is the pay of its minimum-wage days. */
export function exemptSharesOf(time: TimePayFacts, earned: Earned[], law: Law): TimeShares | undefined {
  const days = daysOfSpan(time);
  const employed = days.filter(({ plan }) => plan.employed);
  if (!employed.length) return undefined;
  if (isSteady(time, employed, law) && !pieceRatesOf(time, law))
    return wageStatusOn(time, employed[0]!.plan, law).exempt ? ALL_EXEMPT : NONE_EXEMPT;
  const isExemptOn = exemptDaysOf(time, law);
  const taxed = employed.filter(({ plan }) => !isExemptOn(plan.date));
  if (!taxed.length) return ALL_EXEMPT;
  if (taxed.length === employed.length) return NONE_EXEMPT;

  const whole = partsOf(earned);
  const exempt = partsOf(
    timePay(
      time,
      law,
      days.filter((day) => !taxed.includes(day)),
    ),
  );
  return sharesOf((part) => (whole[part] ? Math.min(1, (exempt[part] ?? 0) / whole[part]) : 0));
}

/** The pay for time that is free of tax. A line with no days of its own has the `usual` shares. */
export function exemptPartsOf(earned: Earned[], usual: TimeShares): PayParts {
  const exempt: PayParts = {};
  for (const { parts, exemptShares = usual } of earned)
    for (const part of TIME_PARTS)
      if (parts[part] && exemptShares[part]) exempt[part] = (exempt[part] ?? 0) + parts[part] * exemptShares[part];
  for (const part of TIME_PARTS) if (exempt[part]) exempt[part] = Math.round(exempt[part]);
  return exempt;
}
