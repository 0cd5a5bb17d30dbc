import type { PayslipLine } from '@/shared/api/payslips';
import { wholeMonth, yearOf } from '@/shared/calendar';
import { type Centavos, totalOf } from '@/shared/money';
import { type ContributoryPay, noShares, sharesOf, takeContributions } from './contributions';
import type { Cutoff, EmployerShares, MonthSoFar, PayFacts, Shares } from './types';

function monthBefore({ carry, openings }: PayFacts, { month }: Cutoff): MonthSoFar {
  if (carry && carry.month.month >= month) return carry.month;
  const opening = carry ? undefined : openings.find(({ year }) => year === yearOf(month))?.month;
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

/** A payslip's contributions. It first settles a month that a change of pay group left without its last cutoff. */
export function contributionsOf(pay: ContributoryPay & { forCarriedMonth: Centavos }, facts: PayFacts, cutoff: Cutoff) {
  const before = monthBefore(facts, cutoff);
  const carried = facts.carry?.month;
  if (!carried || carried === before || carried.settled) return takeContributions(pay, before, cutoff);

  const dates = wholeMonth(carried.month);
  const late = takeContributions({ ...pay, contributionBase: pay.forCarriedMonth, final: true }, carried, {
    ...cutoff,
    ...dates,
  });
  const rest = {
    contributionBase: pay.contributionBase - pay.forCarriedMonth,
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
