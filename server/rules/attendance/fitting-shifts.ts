import type { CalendarDate } from '@/shared/calendar';
import type { Minute } from '@/shared/company-time';
import { sumOf } from '@/shared/money';
import { type AttendanceFacts, computeAttendance } from './attendance';
import { daysAround } from './presence';
import type { AttendanceDay, Shift } from './types';

const MOST_OFFERED = 3;
/** A shift whose ends miss the punches by this much more than the closest one's is not what was worked. */
const WORSE_FIT_MIN = 2 * 60;

/** A day's punches that look like another shift's. */
function misfitsOf({ strays, lateOut, punches, record }: AttendanceDay) {
  if (record.exceptions.includes('off_shift')) return [...strays, ...punches.filter(({ addedBy }) => !addedBy)];
  return lateOut && !strays.includes(lateOut) ? [...strays, lateOut] : strays;
}

const misfitsIn = (days: AttendanceDay[]) => sumOf(days, (day) => misfitsOf(day).length);

/**
 * The roster entries that would give a date's misfit punches a shift, closest fit first. Each is found by trying it, so
 * none is offered that would strand another punch. The facts must cover `withNeighbours(daysAround(date))`.
 */
export function fittingShifts(facts: AttendanceFacts, date: CalendarDate, shifts: Shift[], now: Minute) {
  const range = daysAround(date);
  const before = computeAttendance(facts, range, now);
  const misfits = before.filter(({ plan }) => plan.date === date).flatMap(misfitsOf);
  if (!misfits.length) return [];
  const candidates = before
    .filter(({ plan }) => plan.employed)
    .flatMap(({ plan }) =>
      shifts.map((shift) => ({ shift, date: plan.date, restDay: plan.restDay, officeId: plan.rosteredOfficeId })),
    );
  const fits = candidates
    .flatMap((entry) => {
      const after = computeAttendance({ ...facts, roster: [entry, ...facts.roster] }, range, now);
      const { plan, punches, record } = after.find((day) => day.plan.date === entry.date)!;
      const takesThem = misfits.every(({ id }) => punches.some((punch) => punch.id === id));
      if (!takesThem || misfitsIn(after) > misfitsIn(before) - misfits.length) return [];
      const [start, end] = record.hours ?? [plan.start, plan.end];
      const gapTo = (edge: Minute, punch: Minute | null) => (punch === null ? end - start : Math.abs(punch - edge));
      return { record, gap: gapTo(start, record.firstIn) + gapTo(end, record.lastOut) };
    })
    .sort((a, b) => a.gap - b.gap);
  return fits
    .filter(({ gap }) => gap <= fits[0]!.gap + WORSE_FIT_MIN)
    .slice(0, MOST_OFFERED)
    .map(({ record }) => record);
}
