import type { AttendanceDay } from '@/server/rules/attendance/types';
import { straightMinutesWorked, wasDue } from '@/server/rules/pay/straight-time';
import type { PayItemTerms } from '@/shared/api/pay-items';
import { sumOf } from '@/shared/money';
import type { PickedDays } from '@/shared/pay-item-wording';
import type { Step } from '@/shared/pay-wording/steps';

const overtimeMinutes = ({ paidTime, record }: AttendanceDay) =>
  Math.max(
    record.paidOtMin,
    sumOf(paidTime, ({ kind, minutes }) => (kind === 'overtime' ? minutes : 0)),
  );

const nightMinutes = ({ paidTime }: AttendanceDay) => sumOf(paidTime, ({ night, minutes }) => (night ? minutes : 0));

export const pickedDaysOf = ({ leastNightMin, leastOvertimeMin }: PayItemTerms): PickedDays => [
  leastNightMin,
  leastOvertimeMin,
];
export const picksDays = (terms: PayItemTerms) => pickedDaysOf(terms).some(Boolean);

export const isPicked = (day: AttendanceDay, terms: PayItemTerms) =>
  !picksDays(terms) ||
  nightMinutes(day) >= (terms.leastNightMin ?? Infinity) ||
  overtimeMinutes(day) >= (terms.leastOvertimeMin ?? Infinity);

/** Paid leave and a suspension are no absence. A day that lacks a punch is one until it is corrected. */
function isAbsence(day: AttendanceDay) {
  if (!wasDue(day) || day.closed) return false;
  if (day.plan.leaves.some(({ paid }) => !paid)) return true;
  return day.paidLeaveDays < 1 && !straightMinutesWorked(day);
}

/** The step that says why these days' attendance earns none of an item, if that is so. */
export function whyNotEarned({ conditions, lateUnderMin }: PayItemTerms, days: AttendanceDay[]): Step | undefined {
  const absence = conditions.includes('no_absence') && days.find(isAbsence);
  if (absence) return absence.record.totals ? ['lost_by_total_absence', 0] : ['lost_by_absence', absence.plan.date];
  if (!lateUnderMin) return undefined;
  const lateMin = sumOf(days, ({ record }) => record.lateMin);
  return lateMin < lateUnderMin ? undefined : ['lost_by_lateness', lateMin, lateUnderMin];
}
