import { computeAttendance } from '@/server/rules/attendance/attendance';
import type { AttendanceDay } from '@/server/rules/attendance/types';
import { addDays, ALL_TIME, clippedTo } from '@/shared/calendar';
import type { Minute } from '@/shared/company-time';
import { finalPayWaits, isFinalPay } from './final-pay';
import { presentFrom } from './thirteenth-month';
import type { Cutoff, PayrollEmployment, TimeSpan } from './types';

/** A workday whose shift has not ended, or on which the person is still clocked in. */
const isToCome = ({ plan, punches, closes, record }: AttendanceDay, now: Minute) =>
  plan.workday && !record.totals && (now < plan.end + plan.flexMin || (punches.at(-1)?.type === 'in' && now <= closes));

/** Days that are over stand as they are. The others count as scheduled, whatever has been punched on them so far. */
export const withDaysToCome: typeof computeAttendance = (facts, range, now) => {
  const days = computeAttendance(facts, range, now);
  const start = days.find((day) => isToCome(day, now))?.plan.date;
  if (!start) return days;
  const present = { ...facts, history: presentFrom(start, facts.history), punches: [] };
  const scheduled = computeAttendance(present, { start, end: range.end }, now);
  return days.map((day) => {
    const assumed = isToCome(day, now) && scheduled.find(({ plan }) => plan.date === day.plan.date);
    return assumed ? { ...assumed, record: { ...assumed.record, paidAhead: true } } : day;
  });
};

/** An employment's days in a run that may pay ahead. Someone who is about to leave is paid only up to yesterday. */
export function spansPaidAhead(spans: TimeSpan[], employment: PayrollEmployment, cutoff: Cutoff): TimeSpan[] {
  if (!cutoff.aheadFrom || isFinalPay(employment, cutoff)) return spans;
  const end = finalPayWaits(employment, cutoff) ? addDays(cutoff.aheadFrom, -1) : cutoff.end;
  return clippedTo(spans, { start: ALL_TIME.start, end }).map((span) => ({ ...span, paidAhead: true }));
}
