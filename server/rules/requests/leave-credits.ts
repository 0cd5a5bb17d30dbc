import type { Employment } from '@/server/rules/employment';
import { type CreditTerms, hasCredits } from '@/shared/api/leave';
import {
  addDays,
  addMonths,
  ALL_TIME,
  type CalendarDate,
  clippedTo,
  type DateRange,
  daysBetween,
  laterOf,
  monthNumber,
  wholeYear,
  yearOf,
} from '@/shared/calendar';
import { sumOf } from '@/shared/money';

export type DatedTerms = CreditTerms & { from: CalendarDate };

/** As they apply to one person. `heldIn` is when a type for some people only is theirs; left out, it always is. */
export type OwnTerms = DatedTerms & { heldIn?: DateRange[] };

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

const yearsIn = (ranges: DateRange[]) => sumOf(ranges, ({ start, end }) => monthsBetween(start, addDays(end, 1))) / 12;

function monthsTouchedBy(ranges: DateRange[]): number {
  const months = new Set<number>();
  for (const { start, end } of ranges)
    for (let month = monthNumber(start); month <= monthNumber(end); month++) months.add(month);
  return months.size;
}

/** The days served in the leave year, up to a date. */
const yearSoFar = (terms: CreditTerms, service: Service, date: CalendarDate): DateRange => ({
  start: laterOf(leaveYearStart(terms, service, date), service.hiredOn),
  end: date,
});

const heldWithin = ({ heldIn = [ALL_TIME] }: OwnTerms, range: DateRange) => clippedTo(heldIn, range);

/** What the terms give from the start of the leave year up to a date. */
export function grantedBy(terms: OwnTerms, service: Service, date: CalendarDate): number {
  const qualified = qualifiesOn(terms, service);
  if (!hasCredits(terms.grant) || !terms.days || date < qualified) return 0;
  const served = yearSoFar(terms, service, date);
  const held = heldWithin(terms, served);
  if (terms.grant === 'anniversary') return held[0]?.start === served.start ? terms.days : 0;
  if (terms.grant === 'monthly')
    return roundDays((terms.days * monthsTouchedBy(clippedTo(held, { start: qualified, end: date }))) / 12);
  if (!terms.proRata) return held.length ? terms.days : 0;
  const advanced = held.map(({ start, end }) => ({ start, end: end === date ? wholeYear(yearOf(date)).end : end }));
  return roundDays(terms.days * yearsIn(advanced));
}

/** Settles a leaver's last year: it adds the part earned toward the next anniversary, or takes back January's advance. */
export function proRataOnLeaving(terms: OwnTerms, service: Service, lastDay: CalendarDate): number {
  if (terms.grant === 'monthly') return 0;
  const served = yearsIn(heldWithin(terms, yearSoFar(terms, service, lastDay)));
  // A year of service is complete on the eve of its anniversary.
  if (terms.grant === 'anniversary') return roundDays(grantedBy(terms, service, addDays(lastDay, 1)) * served);
  const advance = grantedBy(terms, service, lastDay);
  return advance && roundDays(terms.days! * served - advance);
}
