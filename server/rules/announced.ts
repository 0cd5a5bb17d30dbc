import { type DeductionKind, isLoanKind } from '@/shared/api/deductions';
import { type CalendarDate, laterOf } from '@/shared/calendar';
import { ATTENDANCE_TERMS } from './attendance/plan';
import type { TermEntry } from './employee-terms';
import type { Employment } from './employment';

// HR enters a raise, a bonus or a dismissal before telling the person. These give what an employee may be shown on a day.

interface Ending extends Employment {
  leavingReason: string | null;
  position?: { settledLeaving: CalendarDate | null } | null;
}

const NOT_ENDED = {
  separatedOn: null,
  leavingReason: null,
  leavingCause: null,
  leavingPay: null,
  exGratia: null,
  lastPosition: null,
  lastStatus: null,
};

/** A last day is known once it has passed or its final pay is posted, or if they resigned. Until then, so is no transfer. */
export function announcedEmployments<Each extends Ending>(employments: Each[], today: CalendarDate): Each[] {
  const planned = employments.findIndex(
    ({ separatedOn, leavingReason, position }) =>
      separatedOn && separatedOn >= today && leavingReason !== 'resigned' && position?.settledLeaving !== separatedOn,
  );
  return planned < 0 ? employments : [...employments.slice(0, planned), { ...employments[planned]!, ...NOT_ENDED }];
}

/** The first is what they were hired at. */
export const announcedRates = <Rate extends { from: CalendarDate }>(rates: Rate[], today: CalendarDate) =>
  rates.filter(({ from }, index) => index === 0 || from <= today);

/** Where and how to clock in is shown ahead, as the roster is, but not why. `employments` are those that are announced. */
export function announcedTerms(terms: TermEntry[], employments: Employment[], today: CalendarDate) {
  const knownThrough = employments.map(({ hiredOn }) => hiredOn).reduce(laterOf, today);
  return terms.flatMap((entry) => {
    if (entry.from <= knownThrough) return entry;
    return ATTENDANCE_TERMS.includes(entry.term) ? { ...entry, reason: null } : [];
  });
}

interface Earning {
  archived: boolean;
  recurring: boolean;
  startDate: CalendarDate;
  endDate: CalendarDate | null;
  paidThrough: CalendarDate | null;
}

const withPastEnd = <Dated extends { endDate: CalendarDate | null }>(ending: Dated, today: CalendarDate): Dated =>
  ending.endDate && ending.endDate >= today ? { ...ending, endDate: null } : ending;

/** One-off pay is known from its payslip, an allowance from its first day, and its end once that has passed. */
export const announcedEarnings = <Each extends Earning>(earnings: Each[], today: CalendarDate): Each[] =>
  earnings
    .filter(
      ({ archived, recurring, startDate, paidThrough }) =>
        paidThrough || (recurring && !archived && startDate <= today),
    )
    .map((earning) => withPastEnd(earning, today));

interface PayItem {
  startDate: CalendarDate;
  terms: { from: CalendarDate; endDate: CalendarDate | null }[];
}

/** As with an allowance, and each change from its own day. */
export const announcedItems = <Each extends PayItem>(items: Each[], today: CalendarDate): Each[] =>
  items
    .filter(({ startDate }) => startDate <= today)
    .map((item) => ({ ...item, terms: announcedRates(item.terms, today).map((terms) => withPastEnd(terms, today)) }));

export const announcedOwnAmounts = <Each extends { from: CalendarDate }>(amounts: Each[], today: CalendarDate) =>
  amounts.filter(({ from }) => from <= today);

/** They asked for a loan themselves. */
export const isAnnouncedDeduction = (
  { kind, startDate }: { kind: DeductionKind; startDate: CalendarDate },
  today: CalendarDate,
) => isLoanKind(kind) || startDate <= today;
