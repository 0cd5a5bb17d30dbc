import type { Employment } from '@/server/rules/employment';
import { type CreditTerms, hasCredits } from '@/shared/api/leave';
import { addDays, addMonths, type CalendarDate, daysBetween, laterOf, monthNumber, yearOf } from '@/shared/calendar';

export type DatedTerms = CreditTerms & { from: CalendarDate };

/** The dates of one leave ledger. Length of service can count from an earlier day, after a transfer. */
export type Service = Employment & { serviceFrom: CalendarDate };

/** Days are kept to three decimals. */
export const roundDays = (days: number) => Math.round(days * 1000) / 1000 + 0;

/** With the part of a month that is left over. */
function monthsBetween(from: CalendarDate, to: CalendarDate): number {
  const apart = monthNumber(to) - monthNumber(from);
  const whole = addMonths(from, apart) > to ? apart - 1 : apart;
  const reached = addMonths(from, whole);
  return whole + daysBetween(reached, to) / daysBetween(reached, addMonths(from, whole + 1));
}

export const qualifiesOn = ({ grant, serviceMonths }: CreditTerms, { serviceFrom }: Service) =>
  addMonths(serviceFrom, Math.max(serviceMonths, grant === 'anniversary' ? 12 : 0));

/** A leave year starts in January, or on the hire date's anniversary where credits follow service. */
export const leaveYearStart = ({ grant }: CreditTerms, { serviceFrom }: Service, date: CalendarDate, yearsLater = 0) =>
  grant === 'anniversary'
    ? addMonths(serviceFrom, (Math.floor(monthsBetween(serviceFrom, date) / 12) + yearsLater) * 12)
    : `${yearOf(date) + yearsLater}-01-01`;

/** What the terms give from the start of the leave year up to a date. */
export function grantedBy(terms: CreditTerms, service: Service, date: CalendarDate): number {
  const qualified = qualifiesOn(terms, service);
  if (!hasCredits(terms.grant) || !terms.days || date < qualified) return 0;
  if (terms.grant !== 'monthly') return terms.days;
  const earningFrom = [qualified, service.hiredOn, leaveYearStart(terms, service, date)].reduce(laterOf);
  const months = monthNumber(date) - monthNumber(earningFrom) + 1;
  return roundDays((terms.days * months) / 12);
}

/** Settles a leaver's last year: it adds the part earned toward the next anniversary, or takes back January's advance. */
export function proRataOnLeaving(terms: CreditTerms, service: Service, lastDay: CalendarDate): number {
  if (terms.grant === 'monthly') return 0;
  const dayAfter = addDays(lastDay, 1);
  const served = monthsBetween(laterOf(leaveYearStart(terms, service, lastDay), service.hiredOn), dayAfter) / 12;
  // A year of service is complete on the eve of its anniversary.
  if (terms.grant === 'anniversary') return roundDays(grantedBy(terms, service, dayAfter) * served);
  return roundDays(grantedBy(terms, service, lastDay) * (served - 1));
}
