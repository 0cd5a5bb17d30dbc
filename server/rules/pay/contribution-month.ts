import type { PayslipLine } from '@/shared/api/payslips';
import { laterOf, monthOf, wholeMonth, yearOf } from '@/shared/calendar';
import { totalOf } from '@/shared/money';
import { periodHolding } from '@/shared/pay-calendar';
import { type ContributoryPay, noShares, sharesOf, takeContributions } from './contributions';
import type { Cutoff, EmployerShares, MonthSoFar, PayFacts, Shares } from './types';

/** Pay after an employment has ended counts as pay of its last period, so it opens no new month. */
export function contributionCutoffOf(
  { employment, earlier, paysDays }: PayFacts,
  final: boolean,
  cutoff: Cutoff,
): Cutoff {
  const lastDay = employment.separatedOn;
  if (paysDays || !final || !lastDay) return cutoff;
  const sinceLeaving = earlier.filter(
    ({ employmentId, runKind, periodEnd }) =>
      employmentId === employment.id && runKind === 'regular' && periodEnd >= lastDay,
  );
  // Where the last day was recorded late, a later month may have been paid already.
  const last = sinceLeaving.findLast(({ carry }) => carry.month.pay > 0) ?? sinceLeaving[0];
  const month = last?.carry.month.month ?? monthOf(periodHolding(cutoff.group, lastDay).end);
  const end = periodHolding(cutoff.group, laterOf(lastDay, wholeMonth(month).start)).end;
  return { ...cutoff, month, end };
}

/** A month that a change of pay group left without its last cutoff. */
function unsettledMonthOf({ earlier, awaitsOtherGroup }: PayFacts, cutoff: Cutoff) {
  const latest = earlier.at(-1)?.carry.month;
  return latest && !latest.settled && latest.month < cutoff.month && !awaitsOtherGroup ? latest : undefined;
}

function monthBefore({ earlier, openings }: PayFacts, { month }: Cutoff): MonthSoFar {
  const soFar = earlier.findLast(({ carry }) => carry.month.month === month)?.carry.month;
  if (soFar) return soFar;
  const opening = earlier.length ? undefined : openings.find(({ year }) => year === yearOf(month))?.month;
  return {
    month,
    settled: false,
    pay: opening?.pay ?? 0,
    bases: noShares(),
    employee: sharesOf((fund) => opening?.[fund] ?? 0),
    advanced: noShares(),
    employer: { compensation: 0, ...noShares() },
    provident: { employee: 0, employer: 0 },
  };
}

const added = (a: Shares, b: Shares) => sharesOf((fund) => a[fund] + b[fund]);

const together = (a: EmployerShares, b: EmployerShares): EmployerShares => ({
  ...added(a, b),
  compensation: a.compensation + b.compensation,
  advanced: added(a.advanced, b.advanced),
  prepaid: added(a.prepaid, b.prepaid),
  provident: {
    employee: a.provident.employee + b.provident.employee,
    employer: a.provident.employer + b.provident.employer,
  },
});

/** A payslip's contributions. It first settles a month that was left unsettled. */
export function contributionsOf(
  pay: ContributoryPay & { forCarriedMonth: Pick<ContributoryPay, 'contributionBase' | 'basicPay'> },
  facts: PayFacts,
  cutoff: Cutoff,
) {
  const before = monthBefore(facts, cutoff);
  const carried = unsettledMonthOf(facts, cutoff);
  if (!carried) return takeContributions(pay, before, cutoff);

  const dates = wholeMonth(carried.month);
  const late = takeContributions({ ...pay, ...pay.forCarriedMonth, final: true }, carried, {
    ...cutoff,
    ...dates,
  });
  const rest = {
    contributionBase: pay.contributionBase - pay.forCarriedMonth.contributionBase,
    basicPay: pay.basicPay - pay.forCarriedMonth.basicPay,
    available: pay.available - totalOf(late.lines),
    prepaid: late.prepaid,
  };
  const now = takeContributions({ ...pay, ...rest }, before, cutoff);
  const lateLines = late.lines.map((line): PayslipLine => ({
    ...line,
    label: ['earlier_month', line.code, carried.month],
  }));
  return {
    ...now,
    lines: [...lateLines, ...now.lines],
    employer: together(late.employer, now.employer),
  };
}
