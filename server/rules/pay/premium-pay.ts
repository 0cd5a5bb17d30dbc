import { dayKindOf } from '@/server/rules/attendance/plan';
import type { AttendanceDay, DayPlan, Holiday, PaidTime } from '@/server/rules/attendance/types';
import type { GroupRates } from '@/shared/api/group-premiums';
import type { DayKind } from '@/shared/api/law';
import { groupBy } from '@/shared/collections';
import { distinctRules, type GroupRule } from '@/shared/pay-wording/group-rules';
import type { Occasion } from '@/shared/pay-wording/labels';
import { groupRulesOf, holidayDateOf } from './holiday-pay';
import { type Earned, TIME_PARTS, type TimePart, wholly } from './parts';
import type { RateOn } from './rates';
import { addUp, TimeTally } from './time-tally';

/** Time at one multiplier, and the percent that it adds to basic pay. A rest day's premium adds the whole multiplier. */
interface PremiumTime {
  code: TimePart;
  multiplier: number;
  percent: number;
  occasions: Map<string, Occasion>;
  tally: TimeTally;
  groupRules: GroupRule[];
}

/** Each reads, from the company's table or a group's, one of the rates that price some time. */
function ratesFor({ restDay }: DayPlan, dayKind: DayKind) {
  return {
    day: (rates: GroupRates) => (restDay ? rates.workedOnRestDay : rates.worked)[dayKind],
    overtime: (rates: GroupRates) => (restDay || dayKind !== 'ordinary' ? rates.overtimeOnPremiumDay : rates.overtime),
    night: (rates: GroupRates) => rates.night,
  };
}

/** The tables of the person's groups that set one of the rates behind a line. */
function groupTablesBehind(code: TimePart, { kind }: PaidTime, plan: DayPlan, dayKind: DayKind): GroupRule[] {
  const { groupTables } = plan.policy;
  if (!groupTables?.length) return [];
  const { day, overtime, night } = ratesFor(plan, dayKind);
  const used = [day, ...(kind === 'overtime' ? [overtime] : []), ...(code === 'night' ? [night] : [])];
  return used
    .flatMap((rateIn) => groupTables.find(({ rates }) => rateIn(rates) !== null) ?? [])
    .map(({ source, from }) => ['group_rates', source, from]);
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
    groupRules: distinctRules(groups.flatMap((group) => group.groupRules)),
  });
}

/** All pay for worked time above basic pay: a line for each multiplier of premium, overtime and night work. */
export function premiumPay(days: AttendanceDay[], holidays: Holiday[], rateOn: RateOn): Earned[] {
  const groups: PremiumTime[] = [];

  for (const { plan, paidTime } of days) {
    for (const time of paidTime) {
      const { kind, night, minutes } = time;
      const table = plan.policy;
      const holidayDate = holidayDateOf(time, plan);
      const itsHolidays = holidays.filter(({ date }) => date === holidayDate);
      const dayKind = dayKindOf(itsHolidays);
      const rateIn = ratesFor(plan, dayKind);
      const dayPercent = rateIn.day(table)!;
      const multiplier = kind === 'overtime' ? (dayPercent * rateIn.overtime(table)!) / 100 : dayPercent;
      const pay = (code: TimePart, percent: number) => {
        if (percent <= 0) return;
        let group = groups.find(
          (each) => each.code === code && each.multiplier === multiplier && each.percent === percent,
        );
        if (!group)
          groups.push(
            (group = {
              code,
              multiplier,
              percent,
              occasions: new Map(),
              tally: new TimeTally(rateOn, percent),
              groupRules: [],
            }),
          );
        const occasion: Occasion =
          code === 'night' && kind === 'overtime' ? [dayKind, plan.restDay, true] : [dayKind, plan.restDay];
        group.occasions.set(occasion.join(), occasion);
        group.tally.addMinutes(plan, minutes);
        group.groupRules.push(...groupTablesBehind(code, time, plan, dayKind), ...groupRulesOf(itsHolidays));
      };
      if (kind === 'overtime') pay('overtime', multiplier);
      if (kind === 'regular') pay('premium', plan.restDay ? multiplier : multiplier - 100);
      if (night) pay('night', (multiplier * table.night) / 100);
    }
  }

  groups.sort((a, b) => TIME_PARTS.indexOf(a.code) - TIME_PARTS.indexOf(b.code) || a.multiplier - b.multiplier);
  return [...groupBy(groups, ({ code, multiplier }) => code + multiplier).values()].map(lineOf);
}
