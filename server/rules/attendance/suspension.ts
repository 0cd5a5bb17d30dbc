import { coveringOffice } from '@/server/rules/offices';
import type { DayPunch } from '@/shared/attendance/shift-day';
import { intersect, lengthOf, overlapOf, type Span, subtract, unite } from '@/shared/attendance/spans';
import type { CalendarDate } from '@/shared/calendar';
import { minuteAt } from '@/shared/company-time';
import type { DayPlan, DayRecord, Suspension } from './types';

/** The suspensions that touch a shift day's hours, each with the time that it takes from that day. */
export function suspensionsOn(all: Suspension[], date: CalendarDate, hours: Span): DayPlan['suspensions'] {
  return all.flatMap((suspension) => {
    const { dateFrom, dateTo, timeFrom, timeTo } = suspension;
    if ((!timeFrom && date < dateFrom) || (!timeTo && date > dateTo)) return [];
    const span: Span = [
      timeFrom ? minuteAt(dateFrom, timeFrom) : -Infinity,
      timeTo ? minuteAt(dateTo, timeTo) : Infinity,
    ];
    return overlapOf([hours], ...span) ? { ...suspension, span } : [];
  });
}

const spansOf = (suspensions: DayPlan['suspensions']) =>
  unite(
    [],
    suspensions.map(({ span }) => span),
  );

export const suspendedTimeAt = ({ suspensions }: DayPlan, officeId: string | null): Span[] =>
  suspensions.length ? spansOf(coveringOffice(suspensions, officeId)) : [];

interface Loss {
  officeId: string | null;
  /** The shift's regular minutes that were not worked. */
  unworked: Span[];
  workedMin: number;
  /** The most that can be paid, since time lost earns no overtime. */
  payableMin: number;
}

/** The time that suspensions took from a workday, and how much of it is paid. */
export function timeLost(plan: DayPlan, { officeId, unworked, workedMin, payableMin }: Loss): DayRecord['suspension'] {
  const suspensions = coveringOffice(plan.suspensions, officeId);
  const lost = intersect(unworked, spansOf(suspensions));
  if (!lost.length) return null;
  const earnedTheDay = workedMin >= plan.policy.suspensionPaidAfterMin;
  const paid = earnedTheDay ? lost : intersect(lost, spansOf(suspensions.filter((each) => each.paid)));
  return { reason: suspensions[0]!.reason, lostMin: lengthOf(lost), paidMin: Math.min(lengthOf(paid), payableMin) };
}

/** A day counts where it is rostered, or else where it is punched, or else at the home office. */
export const officeOfDay = (plan: DayPlan, punches: DayPunch[]) =>
  plan.rosteredOfficeId ?? punches.find((punch) => punch.officeId)?.officeId ?? plan.homeOfficeId;

/** Whether work was suspended for the whole shift, at the day's office. */
export const isClosed = (plan: DayPlan, punches: DayPunch[]) =>
  plan.suspensions.length > 0 &&
  !subtract([[plan.start, plan.end]], suspendedTimeAt(plan, officeOfDay(plan, punches))).length;
