import { type Employment, isEmployedIn } from '@/server/rules/employment';
import { addDays, clippedTo, type DateRange, earlierOf, laterOf, overlaps } from '@/shared/calendar';
import { periodHolding, periodsTouching } from '@/shared/pay-calendar';
import type { Label } from '@/shared/pay-wording/labels';
import type { Step } from '@/shared/pay-wording/steps';
import { isPaidOn, paidRanges, withDaysPaid } from './paid-days';
import { type Earned, wholly } from './parts';
import type { Cutoff, Earning, PayFacts } from './types';

interface Facts extends Pick<PayFacts, 'earnings' | 'employment' | 'employments' | 'paysDays'> {
  past: { span: DateRange }[];
}
type Period = Pick<Cutoff, 'group' | 'start' | 'end' | 'postedThrough'>;

export interface DueEarning extends Earned {
  earning: Earning;
  /** The posted period that it was missed in. */
  missedIn?: DateRange;
}

export const isReimbursement = ({ kind }: Pick<Earning, 'kind'>) => kind === 'reimbursement';

function labelOf({ name, recurring, startDate }: Earning, missedIn?: DateRange): Label {
  if (!recurring) return ['one_off', name, startDate];
  return missedIn ? ['missed_earning', name, missedIn.start, missedIn.end] : ['recurring', name, startDate];
}

function dueEarning(earning: Earning, missedIn?: DateRange): DueEarning {
  const { id, kind, amount, recurring, startDate } = earning;
  const taxable = recurring && !missedIn ? 'allowance' : 'taxable';
  const part = (
    { allowance_nontaxable: 'exempt', bonus: 'benefits', other_comp: taxable, reimbursement: 'exempt' } as const
  )[kind];
  const label = labelOf(earning, missedIn);
  const step: Step = [recurring ? 'every_cutoff' : 'once', startDate, amount];
  return { earning, missedIn, ...wholly(part, { code: kind, label, amount, sourceId: id, workings: [step] }) };
}

/** The days that are paid, or that this payslip pays late. Those that another pay group has still to pay are not among them. */
const daysBehind = ({ employment, past }: Facts) =>
  paidRanges(
    withDaysPaid(
      employment.position,
      past.map(({ span }) => span),
    ),
  );

function recurringDue(earning: Earning, facts: Facts, cutoff: Period): DueEarning[] {
  const { employment, employments, paysDays } = facts;
  const dates = { start: earning.startDate, end: earning.endDate ?? cutoff.end };
  const unpaid = { ...dates };
  for (const done of [earning.paidThrough, earning.skippedThrough])
    if (done) unpaid.start = laterOf(unpaid.start, addDays(done, 1));
  const missed = clippedTo(daysBehind(facts), { ...unpaid, end: earlierOf(unpaid.end, cutoff.postedThrough) })
    .flatMap((days) => periodsTouching(cutoff.group, days))
    .filter((period) => isEmployedIn(period, employment));
  // The pay group that they moved to posted a later period first, which passed over this one.
  const wasPassedOver =
    paysDays &&
    employments.some(({ position }) => cutoff.end < (position?.paidThrough ?? '')) &&
    !employments.some(({ position }) => isPaidOn(cutoff.end, position));
  const now = overlaps(wasPassedOver ? dates : unpaid, cutoff) && isEmployedIn(cutoff, employment);
  return [...missed.map((period) => dueEarning(earning, period)), ...(now ? [dueEarning(earning)] : [])];
}

function oneOffDue(earning: Earning, facts: Facts, cutoff: Period): DueEarning[] {
  const { startDate, paidThrough } = earning;
  const { group, postedThrough } = cutoff;
  const firstDay = earlierOf(daysBehind(facts)[0]?.start ?? cutoff.start, group.firstPeriodStart);
  if (paidThrough || startDate < firstDay || startDate > cutoff.end) return [];
  return [dueEarning(earning, startDate <= postedThrough ? periodHolding(group, startDate) : undefined)];
}

/** Such an earning gets a payslip even when there are no days to pay. */
export const wasMissedWhileEmployed = ({ missedIn }: DueEarning, employment: Employment) =>
  missedIn !== undefined && isEmployedIn(missedIn, employment);

/** This period's earnings, and those dated in posted periods that no payslip has paid. */
export const earningsDue = (facts: Facts, cutoff: Period) =>
  facts.earnings.flatMap((earning) => (earning.recurring ? recurringDue : oneOffDue)(earning, facts, cutoff));
