import { isEmployedIn } from '@/server/rules/employment';
import { addDays, type DateRange, earlierOf, laterOf } from '@/shared/calendar';
import { periodsTouching } from '@/shared/pay-calendar';
import type { Label } from '@/shared/pay-wording/labels';
import type { Step } from '@/shared/pay-wording/steps';
import { type Earned, wholly } from './parts';
import type { Cutoff, Earning, PayFacts } from './types';

type Facts = Pick<PayFacts, 'earnings' | 'employee' | 'position' | 'past'>;

export interface DueEarning extends Earned {
  earning: Earning;
  /** The posted period that it was missed in. */
  missedIn?: DateRange;
}

function labelOf({ name, recurring, startDate }: Earning, missedIn?: DateRange): Label {
  if (!recurring) return ['one_off', name, startDate];
  return missedIn ? ['missed_earning', name, missedIn.start, missedIn.end] : ['recurring', name, startDate];
}

function dueEarning(earning: Earning, missedIn?: DateRange): DueEarning {
  const { id, kind, amount, recurring, startDate } = earning;
  const taxable = recurring && !missedIn ? 'allowance' : 'taxable';
  const part = ({ allowance_nontaxable: 'exempt', bonus: 'benefits', other_comp: taxable } as const)[kind];
  const label = labelOf(earning, missedIn);
  const step: Step = [recurring ? 'every_cutoff' : 'once', startDate, amount];
  return { earning, missedIn, ...wholly(part, { code: kind, label, amount, sourceId: id, workings: [step] }) };
}

/** This period's earnings, and those dated in posted periods that no payslip has paid. */
export function earningsDue({ earnings, employee, position, past }: Facts, cutoff: Cutoff): DueEarning[] {
  const { group, postedThrough } = cutoff;
  const paidFrom = past.map(({ span }) => span.start).reduce(earlierOf, position?.paidFrom ?? cutoff.start);
  return earnings.flatMap((earning) => {
    const { recurring, startDate, endDate, paidThrough } = earning;
    const floor = recurring ? paidFrom : earlierOf(paidFrom, group.firstPeriodStart);
    const start = laterOf(startDate, paidThrough ? addDays(paidThrough, 1) : floor);
    const end = recurring ? (endDate ?? cutoff.end) : startDate;
    const isOwedIn = (period: DateRange) => !recurring || isEmployedIn(period, employee);
    const missed = periodsTouching(group, { start, end: earlierOf(end, postedThrough) }).filter(isOwedIn);
    const now = start <= earlierOf(end, cutoff.end) && end >= cutoff.start && isOwedIn(cutoff);
    return [...missed.map((period) => dueEarning(earning, period)), ...(now ? [dueEarning(earning)] : [])];
  });
}
