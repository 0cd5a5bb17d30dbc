import type { AttendanceDay, Holiday } from '@/server/rules/attendance/types';
import type { DayKind, Law } from '@/shared/api/law';
import { type CalendarDate, inForceOn } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import type { Occasion } from '@/shared/pay-wording/labels';
import { holidayDateOf } from './holiday-pay';
import { type Earned, TIME_PARTS, type TimePart, wholly } from './parts';
import type { RateOn } from './rates';
import { addUp, TimeTally } from './time-tally';

function dayKindOf(date: CalendarDate, holidays: Holiday[]): DayKind {
  const count = (type: Holiday['type']) =>
    holidays.filter((holiday) => holiday.date === date && holiday.type === type).length;
  const regular = count('regular');
  const special = count('special_non_working');
  if (regular) return regular > 1 ? 'double_regular' : 'regular';
  if (special) return special > 1 ? 'double_special' : 'special';
  return 'ordinary';
}

/** Time at one multiplier, and the percent that it adds to basic pay. A rest day's premium adds the whole multiplier. */
interface PremiumTime {
  code: TimePart;
  multiplier: number;
  percent: number;
  occasions: Map<string, Occasion>;
  tally: TimeTally;
}

function lineOf(groups: PremiumTime[]): Earned {
  const { code, multiplier } = groups[0]!;
  const subtotals = groups.flatMap(({ tally, occasions, percent }) =>
    tally.subtotals((time) => ['premium', code, [...occasions.values()], percent, ...time]),
  );
  const occasions = new Map(groups.flatMap((group) => [...group.occasions]));
  const dates = groups.flatMap(({ tally }) => tally.dates).sort();
  return wholly(code, {
    code,
    label: ['premium', code, [...occasions.values()], multiplier],
    ...addUp(subtotals),
    dates,
  });
}

/** All pay for worked time above basic pay: a line for each multiplier of premium, overtime and night work. */
export function premiumPay(days: AttendanceDay[], holidays: Holiday[], law: Law, rateOn: RateOn): Earned[] {
  const groups: PremiumTime[] = [];

  for (const { plan, paidTime } of days) {
    for (const time of paidTime) {
      const { kind, night, minutes } = time;
      const table = inForceOn(law.premiums, plan.date)!;
      const dayKind = dayKindOf(holidayDateOf(time, plan, law), holidays);
      const dayPercent = (plan.restDay ? table.workedOnRestDay : table.worked)[dayKind];
      const overtimePercent = plan.restDay || dayKind !== 'ordinary' ? table.overtimeOnPremiumDay : table.overtime;
      const multiplier = kind === 'overtime' ? (dayPercent * overtimePercent) / 100 : dayPercent;
      const pay = (code: TimePart, percent: number) => {
        if (percent <= 0) return;
        let group = groups.find(
          (each) => each.code === code && each.multiplier === multiplier && each.percent === percent,
        );
        if (!group)
          groups.push(
            (group = { code, multiplier, percent, occasions: new Map(), tally: new TimeTally(rateOn, percent) }),
          );
        const occasion: Occasion =
          code === 'night' && kind === 'overtime' ? [dayKind, plan.restDay, true] : [dayKind, plan.restDay];
        group.occasions.set(occasion.join(), occasion);
        group.tally.addMinutes(plan, minutes);
      };
      if (kind === 'overtime') pay('overtime', multiplier);
      if (kind === 'regular') pay('premium', plan.restDay ? multiplier : multiplier - 100);
      if (night) pay('night', (multiplier * table.night) / 100);
    }
  }

  groups.sort((a, b) => TIME_PARTS.indexOf(a.code) - TIME_PARTS.indexOf(b.code) || a.multiplier - b.multiplier);
  return [...groupBy(groups, ({ code, multiplier }) => code + multiplier).values()].map(lineOf);
}
