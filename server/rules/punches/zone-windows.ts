import { planDay } from '@/server/rules/attendance/plan';
import type { DayPlan, ScheduleFacts } from '@/server/rules/attendance/types';
import { addDays, type CalendarDate } from '@/shared/calendar';
import { DAY_MIN, midnightOf } from '@/shared/company-time';
import type { ZoneWindow } from '@/shared/punch-place';

/** The whole date, and whatever of the shift's window lies beyond it. A rest day's work can start late and run all night. */
export function windowOfDay({ date, opens, closes, restDay }: DayPlan): ZoneWindow {
  const midnight = midnightOf(date);
  return { opens: Math.min(opens, midnight), closes: Math.max(closes, midnight + (restDay ? 2 : 1) * DAY_MIN) };
}

/** The same for a day of remote work, less the time that is a neighbouring day's, since that one may be due at the office. */
export function windowOfRemoteDay(facts: ScheduleFacts, date: CalendarDate): ZoneWindow {
  const plan = planDay(facts, date);
  if (!plan) return { opens: midnightOf(date), closes: midnightOf(date) + DAY_MIN };
  const before = planDay(facts, addDays(date, -1));
  const after = planDay(facts, addDays(date, 1));
  const whole = windowOfDay(plan);
  const freeFrom = before?.due.length ? Math.max(whole.opens, before.closes) : whole.opens;
  const freeUntil = Math.min(whole.closes, after?.opens ?? Infinity);
  return { opens: Math.min(plan.opens, freeFrom), closes: Math.max(plan.closes, freeUntil) };
}
