import { addDays, type CalendarDate, earlierOf, laterOf } from '@/shared/calendar';
import type { Centavos } from '@/shared/money';
import { periodHolding } from '@/shared/pay-calendar';
import { earningsDue, wasMissedWhileEmployed } from './earnings';
import { isFinalPay, isSettled } from './final-pay';
import { isEarnedIn, takesAdjustments } from './own-items';
import { firstDayOwed, missedSpans, unpaidSpansOf } from './spans';
import { type GroupStanding, periodsSharedWith, type Stint, stintsOf } from './stints';
import type { Earning, PayrollEmployment } from './types';

/** With the paydays of its open periods, which HR can move, by the day that each ends. */
type Group = GroupStanding & { paydays: Map<CalendarDate, CalendarDate> };

/** What decides which payslips a person has still to get. */
export interface Prospects {
  employments: PayrollEmployment[];
  groups: Map<string, Group>;
  cameWithBalances: boolean;
  /** These three are known only for a leaver, whom they can give a further final pay. */
  unpaidEarnings: Earning[];
  isOwedAdjustment: boolean;
  heldPayOf: (employmentId: string) => Centavos;
}

/** No date that can be entered is later. */
const LAST_DAY_FORESEEN = '2099-12-31';

function payslipHolding(date: CalendarDate, { employment, group }: Stint<Group>, prospects: Prospects) {
  const { employments, groups, cameWithBalances } = prospects;
  const dates = periodHolding(group, date);
  const period = {
    ...dates,
    kind: 'regular' as const,
    group,
    payDate: group.paydays.get(dates.end) ?? dates.payDate,
    postedThrough: addDays(dates.start, -1),
  };
  const owedFrom = firstDayOwed(employment, groups, cameWithBalances);
  return {
    employment,
    employments,
    period,
    paysDays: unpaidSpansOf(period, employment).length > 0,
    past: missedSpans(period, employment, owedFrom, groups).map((span) => ({ span })),
    sharedPeriods: periodsSharedWith(period, { employment, employments }, groups),
    isFinalPay: isFinalPay(employment, period),
  };
}
export type ComingPayslip = ReturnType<typeof payslipHolding>;

export const earningsOn = (payslip: ComingPayslip, earnings: Earning[]) =>
  earningsDue({ ...payslip, earnings: earnings.filter((earning) => isEarnedIn(earning, payslip)) }, payslip.period);

/** After final pay, there is a further payslip only when something is owed to them. */
export function willBeGiven(payslip: ComingPayslip, { unpaidEarnings, isOwedAdjustment }: Prospects) {
  const { employment, period, paysDays, past } = payslip;
  return (
    paysDays ||
    past.length > 0 ||
    (payslip.isFinalPay && employment.position !== null && !isSettled(employment)) ||
    (isOwedAdjustment && takesAdjustments(employment, period)) ||
    earningsOn(payslip, unpaidEarnings).some((due) => wasMissedWhileEmployed(due, employment))
  );
}

/**
 * The regular payslips that a person can still get, in order, if nothing changes. Periods before `from` are passed over,
 * except each stint's last.
 */
export function* comingPayslips(prospects: Prospects, from: CalendarDate): Generator<ComingPayslip> {
  for (const stint of stintsOf(prospects.employments, prospects.groups)) {
    if (stint.group.archived) continue;
    const firstOpenDay = addDays(stint.group.postedThrough, 1);
    // An employment that has ended stays in its last group, whose next run can still pay it.
    const endsEmployment = stint.end === stint.employment.separatedOn;
    const lastDay = endsEmployment ? laterOf(stint.end, firstOpenDay) : earlierOf(stint.end, LAST_DAY_FORESEEN);
    let date = laterOf(laterOf(firstOpenDay, stint.start), earlierOf(from, lastDay));
    while (date <= lastDay) {
      const payslip = payslipHolding(date, stint, prospects);
      yield payslip;
      date = addDays(payslip.period.end, 1);
    }
  }
}

/** The last day that any of a person's posted payslips has paid. */
export const lastDayPaid = ({ employments }: Prospects) =>
  employments
    .flatMap(({ position }) => position?.paidThrough ?? [])
    .sort()
    .at(-1) ?? null;

export const endsBeforePosted = ({ endDate }: { endDate: CalendarDate | null }, prospects: Prospects) =>
  endDate !== null && endDate < (lastDayPaid(prospects) ?? endDate);
