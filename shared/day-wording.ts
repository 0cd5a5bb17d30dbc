import { HOLIDAY_TYPES } from './api/holidays';
import { HALVES } from './api/request-kinds';
import { type Exception, EXCEPTIONS, type MeasuredDay, type TimeRecord } from './api/time-records';
import type { ReviewedDay } from './attendance/reviews';
import { formatHours, formatMinutes } from './format';
import { t, translatable } from './translate';

const REVIEWS = translatable({
  docked: '{{exception}}, docked',
  excused: '{{exception}}, excused',
  accepted: '{{exception}}, accepted',
  reviewed: '{{exception}}, reviewed',
});

const REVIEWED_AS: Partial<Record<Exception, keyof typeof REVIEWS>> = {
  long_gap: 'excused',
  double_punch: 'accepted',
  off_shift: 'accepted',
};

/** `Long gap, excused` */
export const wordReview = ({ exception, decision }: MeasuredDay['reviews'][number]) =>
  t(REVIEWS[decision === 'docked' ? 'docked' : (REVIEWED_AS[exception] ?? 'reviewed')], {
    exception: t(EXCEPTIONS[exception]),
  });

/** A review says nothing once its exception is corrected. Docking goes on acting, so it is always shown. */
export const reviewsInForce = <Review extends ReviewedDay['reviews'][number]>(day: {
  exceptions: Exception[];
  reviews: Review[];
}) => day.reviews.filter(({ exception, decision }) => decision === 'docked' || day.exceptions.includes(exception));

/** `Vacation leave, first half`. It adds "unpaid" unless the name says so. */
export function wordLeave({ name, paid, half }: MeasuredDay['leaves'][number]) {
  const saysUnpaid = /unpaid|without pay/i.test(name);
  return [name, half && t(HALVES[half]).toLowerCase(), !paid && !saysUnpaid && t('unpaid')].filter(Boolean).join(', ');
}

type TimeLost = NonNullable<MeasuredDay['suspension']>;

/** `4 h paid`, or `1 h paid, 3 h unpaid` */
function wordSuspendedPay({ lostMin, paidMin }: TimeLost) {
  const paid = paidMin > 0 && t('{{duration}} paid', { duration: formatMinutes(paidMin) });
  const unpaid = lostMin > paidMin && t('{{duration}} unpaid', { duration: formatMinutes(lostMin - paidMin) });
  return [paid, unpaid].filter(Boolean).join(', ');
}

/** `Suspended: Typhoon, 4 h paid` */
export const wordSuspension = (lost: TimeLost) =>
  t('Suspended: {{reason}}, {{pay}}', { reason: lost.reason, pay: wordSuspendedPay(lost) });

/** Why the payslip has more or less overtime than the day's approvals give. */
export function explainOvertimeRate({ paidOtMin, paidAsOvertimeMin, standsAsPosted }: TimeRecord) {
  const beyondApprovedMin = paidAsOvertimeMin - paidOtMin;
  if (!beyondApprovedMin || standsAsPosted) return undefined;
  return beyondApprovedMin > 0
    ? t('{{duration}} of the regular time is past 8 hours, so it is paid as overtime with no request.', {
        duration: formatMinutes(beyondApprovedMin),
      })
    : t('Overtime pay starts after 8 hours, so {{duration}} of the approved time is paid at the regular rate.', {
        duration: formatMinutes(-beyondApprovedMin),
      });
}

type Figures = Omit<MeasuredDay, 'firstIn' | 'lastOut' | 'hours' | 'stretches' | 'overtime'>;

/** What a day's pay rests on. */
function payFiguresOf(day: Figures) {
  const { holidayType, leave, suspension } = day;
  const leaveTaken = leave && (leave.wholeDay ? leave.name : t('{{name}}, half day', { name: leave.name }));
  return {
    [t('Shift')]: day.restDay ? t('Rest day') : formatHours(day.shift),
    [t('Regular')]: formatMinutes(day.regularMin),
    [t('Late')]: formatMinutes(day.lateMin),
    [t('Undertime')]: formatMinutes(day.undertimeMin),
    [t('Overtime clocked')]: formatMinutes(day.otMin),
    [t('Approved overtime')]: formatMinutes(day.approvedOtMin),
    [t('Night differential')]: formatMinutes(day.nightDiffMin),
    [t('Holiday')]: holidayType ? t(HOLIDAY_TYPES[holidayType]) : t('None'),
    [t('Leave')]: leaveTaken ?? t('None'),
    [t('Suspended')]: suspension ? wordSuspendedPay(suspension) : t('None'),
  };
}

/** The figures in which a locked day now differs from what was paid. */
export function changesSincePosting(posted: Figures, current: Figures) {
  const figuresNow = payFiguresOf(current);
  return Object.entries(payFiguresOf(posted))
    .map(([label, paid]) => ({ label, paid, now: figuresNow[label]! }))
    .filter(({ paid, now }) => paid !== now);
}
