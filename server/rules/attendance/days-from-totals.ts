import { isWithin } from '@/shared/calendar';
import type { Minute } from '@/shared/company-time';
import { sumOf } from '@/shared/money';
import { clockedPunchesOf, planDays } from './plan';
import { recordDay } from './record-day';
import { type Share, spreadTotals } from './spread-totals';
import { isClosed } from './suspension';
import type { AttendanceDay, DayPlan, ScheduleFacts, TimeTotals } from './types';

const leaveOf = ({ leaveDays }: Share): DayPlan['leaves'] =>
  leaveDays ? [{ name: 'Paid leave', paid: true, half: leaveDays < 1 ? 'first' : null }] : [];

function dayFrom(day: AttendanceDay, share: Share, { start, end, source }: TimeTotals, now: Minute): AttendanceDay {
  const { plan } = day;
  const { paidTime, regularMin, lateMin, undertimeMin, absentDays } = share;
  // Totals already allow for a suspension that took only part of a day.
  const suspensions = isClosed(plan, []) ? plan.suspensions : [];
  const bare = { ...plan, suspensions, unclocked: [], leaves: [...plan.leaves, ...leaveOf(share)] };
  const unworked = recordDay({ plan: bare, punches: [], strays: [], opens: plan.opens, closes: plan.closes }, now);
  const otMin = sumOf(paidTime, ({ kind, minutes }) => (kind === 'overtime' ? minutes : 0));
  return {
    ...unworked,
    plan,
    paidTime,
    upcoming: false,
    record: {
      ...unworked.record,
      hours: null,
      regularMin,
      lateMin,
      undertimeMin,
      otMin,
      approvedOtMin: otMin,
      paidOtMin: otMin,
      nightDiffMin: sumOf(paidTime, ({ night, minutes }) => (night ? minutes : 0)),
      exceptions: clockedPunchesOf(day).length ? ['punched_with_totals'] : [],
      totals: { start, end, source, absentDays },
    },
  };
}

/** Where someone has totals, those take the place of whatever was punched, so that no time is paid twice. */
export function withTotals(days: AttendanceDay[], facts: ScheduleFacts, now: Minute) {
  return (facts.totals ?? []).reduce((all, totals) => {
    if (!all.some(({ plan }) => isWithin(plan.date, totals))) return all;
    const { employments, schedules } = totals;
    const plans = planDays({ ...facts, schedules, history: { ...facts.history, employments } }, totals);
    const { shares, misfits } = spreadTotals(totals.figures, plans);
    return all.map((day) => {
      const share = day.plan.employed && shares.find(({ plan }) => plan.date === day.plan.date);
      return share ? { ...dayFrom(day, share, totals, now), unfitFigure: misfits[0]?.figure } : day;
    });
  }, days);
}
