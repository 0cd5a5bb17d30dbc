import type { AttendanceDay } from '@/server/rules/attendance/types';
import { allAt, splitBy, weightsOf } from '@/server/rules/labour-cost/by-office';
import { byLargestRemainder } from '@/server/rules/largest-remainder';
import type { SharedBy } from '@/shared/api/service-charges';
import type { DateRange } from '@/shared/calendar';
import { type Centavos, sumOf } from '@/shared/money';
import type { Step } from '@/shared/pay-wording/steps';
import { isFinalPay } from './final-pay';
import { wholly } from './parts';
import { paidMinutesWorked } from './straight-time';
import type { Cutoff, PayrollEmployment } from './types';
import { RunningTotal } from './workings';

/** What one office collected on some dates. An archived one has been taken back. */
export interface Pool extends DateRange {
  id: string;
  officeId: string;
  amount: Centavos;
  sharedBy: SharedBy;
  archived: boolean;
}

export interface Work {
  employeeId: string;
  employmentId: string;
  payGroupId: string | null;
  /** Minutes or days, as the pool is shared. */
  worked: number;
}
export interface Share extends Work {
  amount: Centavos;
  /** The amount less what posted payslips have paid of it. */
  unpaid: Centavos;
}
export interface DueShare extends Share {
  pool: Pool;
  officeName: string;
  allWorked: number;
}

export const paidOf = ({ amount, unpaid }: Share) => amount - unpaid;

/** A day's paid work by office. Unless the roster names one, each stretch of it counts where it was punched. */
export function minutesByOffice(day: AttendanceDay) {
  const { officeId, stretches } = day.record;
  const placed = stretches.map((stretch) => ({ ...stretch, officeId: stretch.officeId ?? officeId }));
  const asPunched = day.plan.rosteredOfficeId ? undefined : weightsOf(placed, ({ from, to }) => to - from);
  return [...splitBy(asPunched ?? allAt(officeId), paidMinutesWorked(day))].filter(([, minutes]) => minutes > 0);
}

/** Shares a pool among those who worked. Whoever was paid a share `before`, and has none now, owes it back. */
export function sharesOf(pool: Pool, work: Work[], before: Share[]): Share[] {
  const paid = new Map(before.map((share) => [share.employmentId, paidOf(share)]));
  const once = [...before.filter(paidOf).map((share) => ({ ...share, worked: 0 })), ...(pool.archived ? [] : work)];
  // In a fixed order, so that an odd centavo stays with the same person each time.
  const sharers = [...new Map(once.map((each) => [each.employmentId, each])).values()].sort((a, b) =>
    a.employmentId < b.employmentId ? -1 : 1,
  );
  const weights = sharers.map(({ worked }) => worked);
  const amounts = weights.some(Boolean) ? byLargestRemainder(pool.amount, weights) : weights;
  return sharers.map(({ employeeId, employmentId, payGroupId, worked }, index) => {
    const amount = amounts[index]!;
    return { employeeId, employmentId, payGroupId, worked, amount, unpaid: amount - (paid.get(employmentId) ?? 0) };
  });
}

/** The shares that a payslip has still to pay or correct. */
export function dueShares(pool: Pool, officeName: string, shares: Share[]): DueShare[] {
  const allWorked = sumOf(shares, ({ worked }) => worked);
  return shares.flatMap((share) => (share.unpaid && share.payGroupId ? { ...share, pool, officeName, allWorked } : []));
}

/** A share waits for the run that holds the pool's last day, but a final pay waits for nothing. */
export const isPayableIn = ({ pool }: DueShare, employment: PayrollEmployment, cutoff: Cutoff) =>
  cutoff.kind !== 'thirteenth_month' && (pool.end <= cutoff.end || isFinalPay(employment, cutoff));

/** Taxable for minimum-wage earners too. SSS and Pag-IBIG count it, and PhilHealth and the 13th month don't. */
export function serviceChargePay(share: DueShare) {
  const { pool, officeName, worked, allWorked, amount } = share;
  const step: Step = worked ? ['pool_share', pool.amount, pool.sharedBy, worked, allWorked, amount] : ['no_share', 0];
  return wholly('taxable', {
    code: 'service_charge',
    label: ['service_charge', officeName, pool.start, pool.end, paidOf(share) !== 0],
    sourceId: pool.id,
    ...new RunningTotal(amount, [step]).less('already_paid', paidOf(share)).result,
  });
}
