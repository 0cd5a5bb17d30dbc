import { HALVES, isScheduleRequest, type RequestRow } from './api/requests';
import { addDays, type CalendarDate, rangeHolding } from './calendar';
import { type ClockTime, minutesBetween } from './company-time';
import { formatClock, formatDay, formatMinutes, formatRange } from './format';
import { formatPeso } from './money';
import { plural, t, translatable } from './translate';

type Claim = Pick<
  RequestRow,
  'type' | 'dateFrom' | 'dateTo' | 'dates' | 'timeFrom' | 'timeTo' | 'dayFrom' | 'dayTo' | 'half'
>;

/** `Fri, 5 Jun and Mon, 8 Jun` or `6 days in 1–8 Jun 2026` */
export function describeDateList(dates: CalendarDate[]) {
  if (dates.length > 2)
    return t('{{count}} days in {{dates}}', { count: dates.length, dates: formatRange(rangeHolding(dates)) });
  const [first = '', second] = dates.map(formatDay);
  return second ? t('{{first}} and {{second}}', { first, second }) : first;
}

export function describeDates({ dateFrom: start, dateTo: end, dates }: Claim) {
  if (dates) return describeDateList(dates);
  return start === end ? formatDay(start) : formatRange({ start, end });
}

function onlyDateOf({ dateFrom, dateTo, dates }: Claim) {
  if (dates?.length === 1) return dates[0];
  return dateFrom === dateTo ? dateFrom : undefined;
}

/** One of its times is on another date than the shift day. */
export const leavesShiftDay = ({ dayFrom, dayTo }: Claim) => Boolean(dayFrom || dayTo);

const NEAR_DAYS = translatable(['{{time}} the day before', '{{time}} on the day', '{{time}} the next day']);

/** A time names its date, unless that is the one which the reader has in mind. */
function describeTime(claim: Claim, time: ClockTime, days: number, daysInMind = 0) {
  const clock = formatClock(time);
  if (days === daysInMind) return clock;
  const date = onlyDateOf(claim);
  if (date) return `${formatDay(addDays(date, days))}, ${clock}`;
  const nearDay = NEAR_DAYS[days + 1];
  return nearDay ? t(nearDay, { time: clock }) : t('{{time}} {{days}} days later', { time: clock, days });
}

export function describeTimes(claim: Claim): string | undefined {
  const { type, timeFrom, timeTo, half } = claim;
  if (half) return t(HALVES[half]);
  const dayFrom = claim.dayFrom ?? 0;
  const dayTo = claim.dayTo ?? 0;
  const from = timeFrom && describeTime(claim, timeFrom, dayFrom);
  const to = timeTo && describeTime(claim, timeTo, dayTo, dayFrom);
  if (type === 'missed_punch')
    return [from && t('In {{time}}', { time: from }), to && t('Out {{time}}', { time: to })].filter(Boolean).join(', ');
  return from && to ? `${from} – ${to}` : undefined;
}

/** `Mon, 1 Jun · 5:00 PM – 7:00 PM` or `Mon, 1 Jun shift · Tue, 2 Jun, 6:00 AM – 8:00 AM` */
export function describeWhen(claim: Claim) {
  const startsOnOtherDate = onlyDateOf(claim) && (claim.dayFrom ?? claim.dayTo);
  const dates = startsOnOtherDate ? t('{{date}} shift', { date: describeDates(claim) }) : describeDates(claim);
  return [dates, describeTimes(claim)].filter(Boolean).join(' · ');
}

/** `2 h 30 min` or `1.5 days`. A missed punch and a change of schedule have no length. */
function describeLength(claim: Claim & Partial<Pick<RequestRow, 'leave'>>): string | undefined {
  const { type, timeFrom, timeTo, leave } = claim;
  if (leave) return plural(leave.days, '{{count}} day', '{{count}} days');
  if (type === 'missed_punch' || isScheduleRequest({ type })) return undefined;
  const each = timeFrom && timeTo ? formatMinutes(minutesBetween(timeFrom, timeTo)) : t('Whole shift');
  return onlyDateOf(claim) ? each : t('{{duration}} each day', { duration: each });
}

/** How much is asked for, in pesos or in time. */
export const describeSize = (request: RequestRow) =>
  request.cash ? formatPeso(request.cash.amount) : describeLength(request);

export const describeSwap = ({ employeeName, colleagueName }: RequestRow) =>
  colleagueName && t('{{employeeName}} with {{colleagueName}}', { employeeName, colleagueName });

export const NEEDS_SECOND_PERSON = translatable(
  'You approved Tier 1, so Tier 2 needs someone else. Reassign it, or leave it to another administrator.',
);
