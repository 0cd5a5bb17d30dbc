import { addDays, type CalendarDate, type DateRange } from './calendar';
import type { Centavos } from './money';
import {
  countPeriods,
  type CutoffChoice,
  type PayCalendar,
  type PeriodDates,
  periodHolding,
  type PlaceInMonth,
  placeInMonth,
  sharesDueBy,
} from './pay-calendar';

export interface DeductionTerms {
  /** Null for a standing deduction. */
  principal: Centavos | null;
  /** Null for a company loan, whose dates decide its instalments. */
  monthlyAmount: Centavos | null;
  takenOn: CutoffChoice;
  startDate: CalendarDate;
  endDate: CalendarDate | null;
}

/** Equal instalments rounded down, with the remainder in the last. */
function evenInstalments(calendar: PayCalendar, { principal, startDate, endDate }: DeductionTerms) {
  const count = countPeriods(calendar, { start: startDate, end: endDate ?? startDate });
  const usual = Math.floor((principal ?? 0) / count);
  return { usual, last: (principal ?? 0) - usual * (count - 1) };
}

/** What a period asks for. A loan that outlasts its end date goes on at its usual instalment. */
export function instalmentIn(
  calendar: PayCalendar,
  terms: DeductionTerms,
  period: DateRange,
  { index, count }: PlaceInMonth,
): Centavos {
  const { principal, monthlyAmount, takenOn, startDate, endDate } = terms;
  const ended = endDate !== null && endDate < period.start;
  if (startDate > period.end || (ended && principal === null)) return 0;
  if (monthlyAmount === null)
    return evenInstalments(calendar, terms)[!ended && endDate! <= period.end ? 'last' : 'usual'];
  const dueBy = (cutoff: number) =>
    Math.floor((monthlyAmount * sharesDueBy(takenOn, { index: cutoff, count })) / count);
  return dueBy(index) - dueBy(index - 1);
}

export function usualInstalment(calendar: PayCalendar, terms: DeductionTerms): Centavos {
  if (terms.monthlyAmount === null) return evenInstalments(calendar, terms).usual;
  const cutoffs = terms.takenOn === 'every' ? { weekly: 4, semi_monthly: 2, monthly: 1 }[calendar.frequency] : 1;
  return Math.floor(terms.monthlyAmount / cutoffs);
}

/** The instalments of the periods that end by a date, if each is taken in full. */
export function scheduleThrough(calendar: PayCalendar, terms: DeductionTerms, through: CalendarDate) {
  const schedule: (PeriodDates & { amount: Centavos })[] = [];
  let left = terms.principal ?? Infinity;
  let period = periodHolding(calendar, terms.startDate);
  while (left > 0 && period.end <= through) {
    const amount = Math.min(left, instalmentIn(calendar, terms, period, placeInMonth(calendar, period.end)));
    if (amount) schedule.push({ ...period, amount });
    left -= amount;
    period = periodHolding(calendar, addDays(period.end, 1));
  }
  return schedule;
}
