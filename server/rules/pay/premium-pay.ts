import type { AttendanceDay, Holiday } from '@/server/rules/attendance/types';
import { DAY_KINDS, type DayKind, type Law } from '@/shared/api/law';
import { LINE_NAMES } from '@/shared/api/payslips';
import { type CalendarDate, inForceOn } from '@/shared/calendar';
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

/** All pay for worked time above basic pay: a line for each multiplier of premium, overtime and night work. */
export function premiumPay(days: AttendanceDay[], holidays: Holiday[], law: Law, rateOn: RateOn): Earned[] {
  const groups: { code: TimePart; percent: number; occasions: Set<string>; tally: TimeTally }[] = [];

  for (const { plan, paidTime } of days) {
    for (const time of paidTime) {
      const { kind, night, minutes } = time;
      const table = inForceOn(law.premiums, plan.date)!;
      const dayKind = dayKindOf(holidayDateOf(time, plan, law), holidays);
      const pay = (code: TimePart, percent: number) => {
        if (percent <= 0) return;
        let group = groups.find((each) => each.code === code && each.percent === percent);
        if (!group)
          groups.push((group = { code, percent, occasions: new Set(), tally: new TimeTally(rateOn, percent) }));
        group.occasions.add(occasionOf(dayKind, plan.restDay));
        group.tally.addMinutes(plan, minutes);
      };
      const dayPercent = (plan.restDay ? table.workedOnRestDay : table.worked)[dayKind];
      const overtimePercent = plan.restDay || dayKind !== 'ordinary' ? table.overtimeOnPremiumDay : table.overtime;
      const percent = kind === 'overtime' ? (dayPercent * overtimePercent) / 100 : dayPercent;
      if (kind === 'overtime') pay('overtime', percent);
      if (kind === 'regular') pay('premium', plan.restDay ? percent : percent - 100);
      if (night) pay('night', (percent * table.night) / 100);
    }
  }

  return groups
    .sort((a, b) => TIME_PARTS.indexOf(a.code) - TIME_PARTS.indexOf(b.code) || a.percent - b.percent)
    .map(({ code, occasions, tally }) => {
      const label = `${LINE_NAMES[code]}, ${[...occasions].join(' and ')}`;
      return wholly(code, { code, label, ...reckon(tally.terms(label)), dates: tally.dates });
    });
}
