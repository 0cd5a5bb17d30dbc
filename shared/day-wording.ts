import { HOLIDAY_TYPES } from './api/holidays';
import { HALVES } from './api/request-kinds';
import { type Exception, EXCEPTIONS, type MeasuredDay, type TimeRecord } from './api/time-records';
import type { ReviewedDay } from './attendance/reviews';
import { formatHours, formatMinutes } from './format';

const REVIEWED_AS: Partial<Record<Exception, string>> = {
  long_gap: 'excused',
  double_punch: 'accepted',
  off_shift: 'accepted',
};

/** `Long gap, excused` */
export const wordReview = ({ exception, decision }: MeasuredDay['reviews'][number]) =>
  `${EXCEPTIONS[exception]}, ${decision === 'docked' ? 'docked' : (REVIEWED_AS[exception] ?? 'reviewed')}`;

/** A review says nothing once its exception is corrected. Docking goes on acting, so it is always shown. */
export const reviewsInForce = <Review extends ReviewedDay['reviews'][number]>(day: {
  exceptions: Exception[];
  reviews: Review[];
}) => day.reviews.filter(({ exception, decision }) => decision === 'docked' || day.exceptions.includes(exception));

/** `Vacation leave, first half`. It adds "unpaid" unless the name says so. */
export function wordLeave({ name, paid, half }: MeasuredDay['leaves'][number]) {
  const saysUnpaid = /unpaid|without pay/i.test(name);
  return [name, half && HALVES[half].toLowerCase(), !paid && !saysUnpaid && 'unpaid'].filter(Boolean).join(', ');
}

type TimeLost = NonNullable<MeasuredDay['suspension']>;

/** `4 h paid`, or `1 h paid, 3 h unpaid` */
function wordSuspendedPay({ lostMin, paidMin }: TimeLost) {
  const paid = paidMin > 0 && `${formatMinutes(paidMin)} paid`;
  const unpaid = lostMin > paidMin && `${formatMinutes(lostMin - paidMin)} unpaid`;
  return [paid, unpaid].filter(Boolean).join(', ');
}

/** `Suspended: Typhoon, 4 h paid` */
export const wordSuspension = (lost: TimeLost) => `Suspended: ${lost.reason}, ${wordSuspendedPay(lost)}`;

/** Why the payslip has more or less overtime than the day's approvals give. */
export function explainOvertimeRate({ paidOtMin, paidAsOvertimeMin, standsAsPosted }: TimeRecord) {
  const beyondApprovedMin = paidAsOvertimeMin - paidOtMin;
  if (!beyondApprovedMin || standsAsPosted) return undefined;
  return beyondApprovedMin > 0
    ? `${formatMinutes(beyondApprovedMin)} of the regular time is past 8 hours, so it is paid as overtime with no request.`
    : `Overtime pay starts after 8 hours, so ${formatMinutes(-beyondApprovedMin)} of the approved time is paid at the regular rate.`;
}

type Figures = Omit<MeasuredDay, 'firstIn' | 'lastOut' | 'hours' | 'stretches' | 'overtime'>;

/** What a day's pay rests on. */
const PAY_FIGURES: Record<string, (day: Figures) => string> = {
  Shift: ({ shift, restDay }) => (restDay ? 'Rest day' : formatHours(shift)),
  Regular: (day) => formatMinutes(day.regularMin),
  Late: (day) => formatMinutes(day.lateMin),
  Undertime: (day) => formatMinutes(day.undertimeMin),
  'Overtime clocked': (day) => formatMinutes(day.otMin),
  'Approved overtime': (day) => formatMinutes(day.approvedOtMin),
  'Night differential': (day) => formatMinutes(day.nightDiffMin),
  Holiday: ({ holidayType }) => (holidayType ? HOLIDAY_TYPES[holidayType] : 'None'),
  Leave: ({ leave }) => (leave ? `${leave.name}${leave.wholeDay ? '' : ', half day'}` : 'None'),
  Suspended: ({ suspension }) => (suspension ? wordSuspendedPay(suspension) : 'None'),
};

/** The figures in which a locked day now differs from what was paid. */
export const changesSincePosting = (posted: Figures, current: Figures) =>
  Object.entries(PAY_FIGURES)
    .map(([label, word]) => ({ label, paid: word(posted), now: word(current) }))
    .filter(({ paid, now }) => paid !== now);
