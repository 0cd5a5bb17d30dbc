import { termOn } from '@/server/rules/employee-terms';
import { isEmployedIn } from '@/server/rules/employment';
import type { OpeningBalance } from '@/shared/api/opening-balances';
import {
  addDays,
  ALL_TIME,
  type CalendarDate,
  clippedTo,
  type DateRange,
  earlierOf,
  laterOf,
  wholeYear,
  yearOf,
} from '@/shared/calendar';
import { type PayCalendar, periodHolding, periodsTouching } from '@/shared/pay-calendar';
import { payGroupRanges, unpaidRanges } from './paid-days';
import type { Cutoff, PayrollEmployment, TimeSpan } from './types';

type Calendar = Pick<Cutoff, 'group'>;

/** Where each pay group stands, by its id. */
export type GroupStandings = Map<
  string,
  PayCalendar & { firstPeriodStart: CalendarDate; postedThrough: CalendarDate; archived: boolean }
>;

const spanOf = (days: DateRange, { start, end }: DateRange, { group }: Calendar): TimeSpan => ({
  start: laterOf(days.start, start),
  end: earlierOf(days.end, end),
  period: { start, end },
  frequency: group.frequency,
  firstPeriodStart: earlierOf(group.firstPeriodStart, start),
});

/** Cuts days into a group's periods, leaving out the periods in which the person was not employed. */
function spansIn(days: DateRange, { hiredOn, separatedOn }: PayrollEmployment, calendar: Calendar): TimeSpan[] {
  const employed = { start: laterOf(days.start, hiredOn), end: earlierOf(days.end, separatedOn ?? days.end) };
  return periodsTouching(calendar.group, employed).map((period) => spanOf(days, period, calendar));
}

const unpaidByGroup = (range: DateRange, employment: PayrollEmployment) =>
  unpaidRanges(range, employment.position)
    .flatMap((unpaid) => clippedTo(payGroupRanges(employment), unpaid))
    .filter((days) => days.payGroupId && isEmployedIn(days, employment));

export const wholeSpanOf = (period: DateRange & Calendar) => spanOf(period, period, period);

/** The days of a period on which the employment is in its pay group, and that no payslip has paid. */
export const unpaidSpansOf = (period: DateRange & Calendar, employment: PayrollEmployment) =>
  unpaidByGroup(period, employment)
    .filter(({ payGroupId }) => payGroupId === period.group.id)
    .map((days) => spanOf(days, period, period));

export const showsEarlierPay = ({ periods, basic }: OpeningBalance) => periods > 0 || basic > 0;

/**
 * The first day that Tapat owes pay for. Someone who was hired before their group's first period, or who came with opening
 * balances, was paid elsewhere for the periods that were posted without them.
 */
export function firstDayOwed(employment: PayrollEmployment, groups: GroupStandings, cameWithBalances: boolean) {
  if (employment.position?.owedFrom) return employment.position.owedFrom;
  const { payGroupId } = payGroupRanges(employment).find((range) => range.payGroupId) ?? {};
  const first = groups.get(payGroupId ?? '');
  if (!first) return ALL_TIME.end;
  const paidElsewhere = cameWithBalances || employment.hiredOn < first.firstPeriodStart;
  return paidElsewhere ? addDays(first.postedThrough, 1) : first.firstPeriodStart;
}

/** The days that a pay group's own periods can still pay. */
function openDaysOf(payGroupId: string | null, groups: GroupStandings): DateRange {
  const group = groups.get(payGroupId ?? '');
  return { start: group && !group.archived ? addDays(group.postedThrough, 1) : ALL_TIME.end, end: ALL_TIME.end };
}

/** Unpaid days that no open period holds: those between two pay groups, or those of a joiner who was entered late. */
export const missedSpans = (
  cutoff: Pick<Cutoff, 'group' | 'postedThrough'>,
  employment: PayrollEmployment,
  owedFrom: CalendarDate,
  groups: GroupStandings,
) =>
  unpaidByGroup({ start: owedFrom, end: cutoff.postedThrough }, employment)
    .map((days) => ({ ...days, end: earlierOf(days.end, addDays(openDaysOf(days.payGroupId, groups).start, -1)) }))
    .flatMap((days) => spansIn(days, employment, cutoff));

/** After a move, the two pay groups can post in either order. */
export const awaitsOtherGroup = (cutoff: Cutoff, employment: PayrollEmployment, groups: GroupStandings) =>
  unpaidByGroup({ start: ALL_TIME.start, end: cutoff.end }, employment).some(
    (days) =>
      days.payGroupId !== cutoff.group.id &&
      clippedTo([days], openDaysOf(days.payGroupId, groups)).some((open) => isEmployedIn(open, employment)),
  );

/** They go on in another pay group, whose next payday is in a later year. So no other payslip would close this one. */
export function movesPastYearEnd(
  { kind, group, end, payDate }: Cutoff,
  { terms }: PayrollEmployment,
  groups: GroupStandings,
) {
  const payGroupId = termOn(terms, 'payGroupId', addDays(end, 1));
  const next = kind === 'regular' && payGroupId !== group.id && groups.get(payGroupId ?? '');
  if (!next) return false;
  const movedOn = terms.findLast(({ term, from }) => term === 'payGroupId' && from <= addDays(end, 1))?.from ?? end;
  return yearOf(periodHolding(next, laterOf(movedOn, addDays(next.postedThrough, 1))).payDate) > yearOf(payDate);
}

/** All unpaid days of the periods that end in the year of a 13th-month run. */
export const projectedSpans = (cutoff: Cutoff, employment: PayrollEmployment, owedFrom: CalendarDate) =>
  unpaidByGroup({ start: owedFrom, end: wholeYear(cutoff.thirteenthMonthYear).end }, employment)
    .flatMap((days) => spansIn(days, employment, cutoff))
    .filter(({ period }) => yearOf(period.end) === cutoff.thirteenthMonthYear);
