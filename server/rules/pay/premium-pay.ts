import type { AttendanceDay, Holiday } from '@/server/rules/attendance/types';
import { DAY_KINDS, type DayKind, type PremiumTable } from '@/server/rules/statutory/tables';
import type { PayslipLine } from '@/shared/api/payslips';
import { type CalendarDate, inForceOn } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';
import type { RateOn } from './rates';
import { TimeTally } from './time-tally';

const LABELS = { premium: 'Premium pay', overtime: 'Overtime', night: 'Night differential' };
type Code = keyof typeof LABELS;

function dayKindOf(date: CalendarDate, holidays: Holiday[]): DayKind {
  const count = (type: Holiday['type']) =>
    holidays.filter((holiday) => holiday.date === date && holiday.type === type).length;
  const [regular, special] = [count('regular'), count('special_non_working')];
  if (regular) return regular > 1 ? 'double_regular' : 'regular';
  if (special) return special > 1 ? 'double_special' : 'special';
  return 'ordinary';
}

function occasionOf(kind: DayKind, restDay: boolean): string {
  if (!restDay) return DAY_KINDS[kind];
  return kind === 'ordinary' ? 'rest day' : `${DAY_KINDS[kind]} on a rest day`;
}

/** All pay for worked time above basic pay: a line for each multiplier of premium, overtime and night work. */
export function premiumLines(
  days: AttendanceDay[],
  holidays: Holiday[],
  tables: PremiumTable[],
  rateOn: RateOn,
): PayslipLine[] {
  const groups: { code: Code; percent: number; occasions: Set<string>; tally: TimeTally }[] = [];

  for (const { plan, paidTime } of days) {
    for (const { kind, date, night, minutes } of paidTime) {
      const table = inForceOn(tables, plan.date)!;
      const dayKind = dayKindOf(date, holidays);
      const pay = (code: Code, percent: number) => {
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

  const order = codesOf(LABELS);
  return groups
    .sort((a, b) => order.indexOf(a.code) - order.indexOf(b.code) || a.percent - b.percent)
    .map(({ code, occasions, tally }) => ({
      code,
      label: `${LABELS[code]}, ${[...occasions].join(' and ')}`,
      amount: tally.amount.round(),
      workings: tally.workings(),
      dates: tally.dates,
    }));
}
