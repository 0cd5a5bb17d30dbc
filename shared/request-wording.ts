import { HALVES, type RequestRow } from './api/requests';
import { minutesBetween } from './company-time';
import { countOf, formatClock, formatDay, formatHours, formatMinutes, formatRange } from './format';

type Claim = Pick<RequestRow, 'type' | 'dateFrom' | 'dateTo' | 'timeFrom' | 'timeTo' | 'half'>;

export const describeDates = ({ dateFrom: start, dateTo: end }: Claim) =>
  start === end ? formatDay(start) : formatRange({ start, end });

export function describeTimes({
  type,
  timeFrom,
  timeTo,
  half,
}: Omit<Claim, 'dateFrom' | 'dateTo'>): string | undefined {
  if (half) return HALVES[half];
  if (type === 'missed_punch')
    return [timeFrom && `In ${formatClock(timeFrom)}`, timeTo && `Out ${formatClock(timeTo)}`]
      .filter(Boolean)
      .join(', ');
  return timeFrom && timeTo ? formatHours({ start: timeFrom, end: timeTo }) : undefined;
}

/** `Mon, 1 Jun · 5:00 PM – 7:00 PM` */
export const describeWhen = (claim: Claim) => [describeDates(claim), describeTimes(claim)].filter(Boolean).join(' · ');

/** `2 h 30 min` or `1.5 days`. A missed punch has no length. */
export function describeLength({
  type,
  dateFrom,
  dateTo,
  timeFrom,
  timeTo,
  leave,
}: Claim & Partial<Pick<RequestRow, 'leave'>>): string | undefined {
  if (leave) return countOf(leave.days, 'day');
  if (type === 'missed_punch') return undefined;
  const each = timeFrom && timeTo ? formatMinutes(minutesBetween(timeFrom, timeTo)) : 'Whole shift';
  return dateFrom === dateTo ? each : `${each} each day`;
}
