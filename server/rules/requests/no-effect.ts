import { punchesOfTimes, type RequestTimes } from '@/server/rules/attendance/request-times';
import { shiftMovedBy } from '@/server/rules/attendance/shift-owed';
import type { AttendanceDay, DayPlan } from '@/server/rules/attendance/types';
import { approvalsOfBreak } from '@/server/rules/attendance/worked-time';
import type { RequestClaim } from '@/shared/api/requests';
import { chooseDay } from '@/shared/attendance/choose-day';
import { inTimeOrder } from '@/shared/attendance/punch-order';
import { LONGEST_OVERTIME_MIN } from '@/shared/attendance/shift-day';
import { intersect, type Span } from '@/shared/attendance/spans';
import { daysBetween } from '@/shared/calendar';
import { clockOf, dateOfMinute, DAY_MIN, instantOfMinute, midnightOf, type Minute } from '@/shared/company-time';
import { formatClock, formatDay, formatInstant, formatMinutes } from '@/shared/format';
import { formatShiftHours } from '@/shared/shift-wording';
import { t, translatable, type Words } from '@/shared/translate';
import { settleTimes, type TimeClaim } from './settle-times';

/** Why a request can't be filed, by the field at fault. */
export type Refusal = Partial<Record<keyof RequestClaim, Words>>;

const formatMinute = (minute: Minute) => formatInstant(instantOfMinute(minute));

const tooFarFromShift = (minute: Minute, { date }: DayPlan) =>
  t('{{time}} is too far from the shift of {{day}}.', { time: formatMinute(minute), day: formatDay(date) });

const takesIn = (day: AttendanceDay, { from }: RequestTimes) =>
  from === undefined || !!chooseDay([day], from, undefined);

/** An out that was moved before its in began a break, and stands alone. */
const takesOut = (day: AttendanceDay, { from, to }: RequestTimes) =>
  to === undefined || !!chooseDay([day], from !== undefined && from < to ? from : undefined, to);

/** A day runs from its earlier in to its later out, so a missed punch can't shorten what an approved one gave it. */
function refuseWithinApproved(day: AttendanceDay, times: RequestTimes): Refusal | undefined {
  const claimed = punchesOfTimes('claim', 'missed_punch', times);
  const sequence = inTimeOrder(day.punches, claimed);
  const overriding = claimed.flatMap((punch) => {
    const beyond = sequence[sequence.indexOf(punch) + (punch.type === 'in' ? -1 : 1)];
    return beyond?.addedBy === 'missed_punch' && beyond.type === punch.type && beyond.at !== punch.at ? beyond : [];
  });
  if (!overriding[0] || overriding.length < claimed.length) return undefined;
  const { type, at } = overriding[0];
  const reason = () =>
    t(
      type === 'in'
        ? 'An approved clock-in at {{time}} would still count. If it is wrong, ask HR to cancel it first.'
        : 'An approved clock-out at {{time}} would still count. If it is wrong, ask HR to cancel it first.',
      { time: formatClock(clockOf(at)) },
    );
  return type === 'in' ? { timeFrom: reason } : { timeTo: reason };
}

function refuseMissedPunch(claim: TimeClaim, day: AttendanceDay, now: Minute): Refusal | undefined {
  const times = settleTimes(claim, day);
  const ends = [
    { field: 'timeFrom', moved: 'dayFrom', at: times.from, fits: takesIn },
    { field: 'timeTo', moved: 'dayTo', at: times.to, fits: takesOut },
  ];
  for (const { field, moved, at, fits } of ends) {
    if (at === undefined || fits(day, times)) continue;
    const otherHalfOfDay = clockOf(at + DAY_MIN / 2);
    const wasSlip = fits(day, settleTimes({ ...claim, [field]: otherHalfOfDay, [moved]: null }, day));
    const sentences = () => [
      tooFarFromShift(at, day.plan),
      wasSlip && t('Did you mean {{time}}?', { time: formatClock(otherHalfOfDay) }),
      !day.plan.overtimeExempt && t('If the time is right, file that overtime first.'),
    ];
    return { [field]: () => sentences().filter(Boolean).join(' ') };
  }
  const early = ends.find(({ at }) => at !== undefined && at > now);
  if (early) return { [early.field]: () => t('{{time}} has not come yet.', { time: formatMinute(early.at!) }) };
  return refuseWithinApproved(day, times);
}

/** Wherever a flexible shift may move, the time lies inside it and claims none of its break. */
function isRegularTime(plan: DayPlan, overtime: Span) {
  if (!plan.workday) return false;
  const asApproved = { ...plan, overtimeRequests: [overtime], approvedOvertime: [overtime] };
  for (let moved = 0; moved <= plan.flexMin; moved++) {
    const shift = shiftMovedBy(plan, moved);
    if (overtime[0] < shift.start || overtime[1] > shift.end) return false;
    if (intersect(approvalsOfBreak(asApproved, shift), shift.unpaidBreak).length) return false;
  }
  return true;
}

function refuseOvertime({ plan }: AttendanceDay, [from, to]: Span): Refusal | undefined {
  // Where rest-day work needs an approval, this is how even someone exempt gets it.
  const approvesRestDay = plan.restDay && !plan.rostered && plan.policy.restDayWorkNeedsApproval;
  if (plan.overtimeExempt && !approvesRestDay)
    return { type: translatable('This job is exempt from overtime pay, so an overtime request would add nothing.') };
  if (to - from > LONGEST_OVERTIME_MIN)
    return {
      timeTo: () =>
        t('This makes {{duration}}, and overtime can be at most {{longest}}. Check AM and PM.', {
          duration: formatMinutes(to - from),
          longest: formatMinutes(LONGEST_OVERTIME_MIN),
        }),
    };
  if (isRegularTime(plan, [from, to]))
    return {
      timeFrom: () =>
        t(
          'This lies inside the shift, {{hours}}, which is paid without a request. Overtime comes before it, after it, or wholly in an unpaid break.',
          { hours: formatShiftHours(plan.terms) },
        ),
    };
  return undefined;
}

/** A time can be moved by a day, but not into what is plainly another day's work. */
function refuseMove(claim: TimeClaim, day: AttendanceDay, [from, to]: Span): Refusal | undefined {
  const { plan } = day;
  const { dayTo = null } = claim;
  if (dayTo !== null && dayTo !== daysBetween(plan.date, dateOfMinute(to)))
    return { timeTo: translatable('It must end after it starts, and within 24 hours.') };
  const latest = claim.type === 'ot' ? Math.max(day.closes, plan.start + DAY_MIN - 1) : day.closes;
  const isNear = from < midnightOf(plan.date) ? to >= plan.opens : from <= latest || dateOfMinute(from) === plan.date;
  if (isNear || from === settleTimes({ ...claim, dayFrom: null, dayTo: null }, day).from) return undefined;
  return {
    timeFrom: () => `${tooFarFromShift(from, plan)} ${t('Change the date instead.')}`,
  };
}

/** Why a request could do nothing on a day that it covers, whatever is punched later. */
export function whyNoEffectOn(claim: TimeClaim, day: AttendanceDay, now: Minute): Refusal | undefined {
  if (day.paidLeaveDays === 1)
    return {
      dateFrom: () =>
        t('{{day}} is a whole day of paid leave, on which work adds nothing. HR can cancel the leave first.', {
          day: formatDay(day.plan.date),
        }),
    };
  if (claim.type === 'missed_punch') return refuseMissedPunch(claim, day, now);
  const { from, to } = settleTimes(claim, day);
  if (from === undefined || to === undefined)
    return day.plan.workday ? undefined : { timeFrom: translatable('A day off has no shift to fill. Give the times.') };
  return refuseMove(claim, day, [from, to]) ?? (claim.type === 'ot' ? refuseOvertime(day, [from, to]) : undefined);
}
