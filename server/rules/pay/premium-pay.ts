import type { AttendanceDay, Holiday } from '@/server/rules/attendance/types';
import { DAY_KINDS, type DayKind, type Law } from '@/shared/api/law';
import { LINE_NAMES } from '@/shared/api/payslips';
import { type CalendarDate, inForceOn } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { holidayDateOf } from './holiday-pay';
import { type Earned, TIME_PARTS, type TimePart, wholly } from './parts';
import type { RateOn } from './rates';
import { reckon, TimeTally } from './time-tally';

function dayKindOf(date: CalendarDate, holidays: Holiday[]): DayKind {
  const count = (type: Holiday['type']) =>
    holidays.filter((holiday) => holiday.date === date && holiday.type === type).length;
  const [regular, special] = [count('regular'), count('special_non_working')];
  if (regular) return regular > 1 ? 'double_regular' : 'regular';
  if (special) return special > 1 ? 'double_special' : 'special';
  return 'ordinary';
}

export function occasionOf(kind: DayKind, restDay: boolean): string {
  if (!restDay) return DAY_KINDS[kind];
  return kind === 'ordinary' ? 'rest day' : `${DAY_KINDS[kind]} on a rest day`;
}

/** Time at one multiplier, and the percent that it adds to basic pay. A rest day's premium adds the whole multiplier. */
interface Group {
  code: TimePart;
  multiplier: number;
  percent: number;
  occasions: Set<string>;
  tally: TimeTally;
}

const labelOf = (groups: Group[]) =>
  `${LINE_NAMES[groups[0]!.code]}, ${groups.flatMap(({ occasions }) => [...occasions]).join(' and ')}`;

function lineOf(groups: Group[]): Earned {
  const { code } = groups[0]!;
  const terms = groups.flatMap((group) => group.tally.terms(labelOf([group])));
  const dates = groups.flatMap(({ tally }) => tally.dates).sort();
  return wholly(code, { code, label: labelOf(groups), ...reckon(terms), dates });
}

/** All pay for worked time above basic pay: a line for each multiplier of premium, overtime and night work. */
export function premiumPay(days: AttendanceDay[], holidays: Holiday[], law: Law, rateOn: RateOn): Earned[] {
  const groups: Group[] = [];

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
            (group = { code, multiplier, percent, occasions: new Set(), tally: new TimeTally(rateOn, percent) }),
          );
        group.occasions.add(occasionOf(dayKind, plan.restDay));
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
