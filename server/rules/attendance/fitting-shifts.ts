import type { CalendarDate } from '@/shared/calendar';
import type { Minute } from '@/shared/company-time';
import { sumOf } from '@/shared/money';
import { type AttendanceFacts, computeAttendance } from './attendance';
import { daysAround } from './presence';
import type { AttendanceDay, Shift } from './types';

const MOST_OFFERED = 3;

const straysIn = (days: AttendanceDay[]) => sumOf(days, ({ strays }) => strays.length);

/**
 * The roster entries that would give a date's stray punches a shift, closest fit first. Each is found by trying it, so
 * none is offered that would strand another punch. The facts must cover `withNeighbours(daysAround(date))`.
 */
export function fittingShifts(facts: AttendanceFacts, date: CalendarDate, shifts: Shift[], now: Minute) {
  const range = daysAround(date);
  const before = computeAttendance(facts, range, now);
  const strays = before.find(({ plan }) => plan.date === date)?.strays ?? [];
  if (!strays.length) return [];
  // A clock-out after midnight can belong to a shift of the day before.
  const candidates = before
    .filter(({ plan }) => plan.date <= date)
    .flatMap(({ plan }) => shifts.map((shift) => ({ shift, date: plan.date, restDay: plan.restDay })));
  return candidates
    .flatMap((entry) => {
      const after = computeAttendance({ ...facts, roster: [entry, ...facts.roster] }, range, now);
      const { plan, punches, record } = after.find((day) => day.plan.date === entry.date)!;
      if (straysIn(after) > straysIn(before) - strays.length || !strays.every((stray) => punches.includes(stray)))
        return [];
      const gapTo = (edge: Minute, punch: Minute | null) =>
        punch === null ? plan.end - plan.start : Math.abs(punch - edge);
      return { record, gap: gapTo(plan.start, record.firstIn) + gapTo(plan.end, record.lastOut) };
    })
    .sort((a, b) => a.gap - b.gap)
    .slice(0, MOST_OFFERED)
    .map(({ record }) => record);
}
