import type { ScheduleFacts } from '@/server/rules/attendance/types';
import { entriesOf, termOn } from '@/server/rules/employee-terms';
import type { Employment } from '@/server/rules/employment';
import { Exact } from '@/server/rules/exact';
import { minimumWageAt, minimumWageIn, type WageArea } from '@/server/rules/statutory/amounts';
import type { Law } from '@/shared/api/law';
import { isAnnounced, type WageRaise } from '@/shared/api/wage-raises';
import { ALL_TIME, type CalendarDate, inForceOn, laterOf } from '@/shared/calendar';
import { type PayItem, turningDatesOfItem } from './items/given';
import { usualWageDay, type WageFacts, wageStatusOn } from './minimum-wage';
import { daysPerYearOn, eightHourRateOf, leastRateEarning } from './rates';
import type { Rate } from './types';

type Earner = WageFacts & Pick<ScheduleFacts, 'schedules'> & { employment: Employment };

/** The days of an employment on which a rate can come to be under the minimum, oldest first. */
function turningDatesOf({ employment, rates, schedules, payItems }: Earner, law: Law) {
  const shiftTerms = schedules.flatMap(({ shift }) => shift.terms);
  const changes = [...rates, ...employment.terms, ...schedules, ...shiftTerms, ...law.minimumWages];
  const starts = [...changes.map(({ from }) => from), ...(payItems?.held ?? []).flatMap(turningDatesOfItem)];
  const dates = new Set(starts.map((date) => laterOf(date, employment.hiredOn)));
  return [...dates].filter((date) => date <= (employment.separatedOn ?? date)).sort();
}

/** Undefined too where the office's tier is not known, or a later order has since taken that day's place. */
function raiseOn(date: CalendarDate, earner: Earner, law: Law, today: CalendarDate) {
  const day = usualWageDay(earner.schedules, date);
  const { minimum, region, eightHourRate, cola } = wageStatusOn(earner, day, law);
  if (!minimum || !region || eightHourRate + cola >= minimum.daily || minimum.lowestDaily < minimum.daily)
    return undefined;
  if (minimum.from > date || minimum.from < minimumWageIn(law, region, today).from) return undefined;

  const { terms } = earner.employment;
  const { kind, amount: before } = inForceOn(earner.rates, date)!;
  const daysPerYear = daysPerYearOn(terms, date, day.restDaysPerWeek);
  const amount = leastRateEarning(minimum.daily - cola, kind, daysPerYear, day.usualMinutes);
  const rate: Rate = { from: date, kind, amount };
  const roundedAbove = eightHourRateOf(rate, daysPerYear, day.usualMinutes) > minimum.daily;
  const needsExemption = roundedAbove && termOn(terms, 'minimumWage', date) !== 'taxed';
  return { ...rate, before, needsExemption, minimum: minimum.daily, source: minimum.source };
}

/**
 * The rates that bring someone to the minimum from its order's date, and keep them there through the changes after it.
 * There are none for someone who is under it neither now nor later.
 */
export function raisesToMinimum(earner: Earner, wholeLaw: Law, today: CalendarDate): WageRaise[] {
  const regions = entriesOf(earner.employment.terms, 'homeOfficeId').map(
    ({ value }) => earner.offices.get(value ?? '')?.wageRegion,
  );
  const minimumWages = wholeLaw.minimumWages.filter(({ region }) => regions.includes(region));
  const law = { ...wholeLaw, minimumWages };
  const announced = { ...law, minimumWages: minimumWages.filter((order) => isAnnounced(order, today)) };
  const dates = turningDatesOf(earner, announced);
  const fromNow = [laterOf(today, earner.employment.hiredOn), ...dates.filter((date) => date > today)];
  if (!fromNow.some((date) => raiseOn(date, earner, law, today))) return [];

  const raises: WageRaise[] = [];
  for (const date of dates) {
    const rates = [...earner.rates, ...raises].sort((a, b) => a.from.localeCompare(b.from));
    const raise = raiseOn(date, { ...earner, rates }, law, today);
    if (raise) raises.push(raise);
  }
  return raises;
}

/** A piece rate rises by the percentage of the wage orders since it was set. Among several areas, the largest rise counts. */
export function raiseByWageOrder({ startDate, terms }: PayItem, areas: WageArea[], law: Law, today: CalendarDate) {
  const { amount, endDate } = terms.at(-1)!;
  const setOn = laterOf(startDate, terms[terms.findLastIndex((each) => each.amount !== amount) + 1]!.from);
  const announced = { ...law, minimumWages: law.minimumWages.filter((order) => isAnnounced(order, today)) };
  const raises = areas.flatMap((area) => {
    const before = minimumWageAt(announced, area, setOn);
    const { from, source, daily } = minimumWageAt(announced, area, endDate ?? ALL_TIME.end);
    return daily > before.daily ? { from, source, amount: Exact.of(amount!, before.daily).times(daily).round() } : [];
  });
  return raises.sort((a, b) => b.amount - a.amount)[0];
}
