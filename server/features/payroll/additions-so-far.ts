import { and, eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { cashRequests } from '@/server/db/schema/cash-requests';
import { earnings, isUnpaidEarning } from '@/server/db/schema/pay-items';
import { loadOwnDueShares } from '@/server/features/service-charges/stored-shares';
import { asScheduled } from '@/server/rules/pay/outlook';
import { daysOfSpan } from '@/server/rules/pay/time-pay';
import type { CalendarDate } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { dateOfMinute, type Minute } from '@/shared/company-time';
import type { Label } from '@/shared/pay-wording/labels';
import { loadExpectedPayslips } from './outlook';

/** An adjustment that HR types in is left out, since it is as much theirs to announce as a bonus is. */
const CORRECTIONS: Label[0][] = ['period_adjustment', 'item_adjustment', 'overpayment'];

/**
 * Gives a look-up of what a person's coming payslip adds to the pay for its own days, as far as they may know it:
 * service charges, the corrections to posted periods with the days behind them, and the reimbursements that they asked for.
 */
export async function loadAdditions(db: Db, employeeId: string, now: Minute) {
  const today = dateOfMinute(now);
  const person = { id: employeeId, since: undefined, dates: [today] };
  const [payslipsOf, requested] = await Promise.all([
    loadExpectedPayslips(db, [person], now, () => loadOwnDueShares(db, employeeId, today)),
    db
      .select({ id: earnings.id })
      .from(earnings)
      .innerJoin(cashRequests, eq(cashRequests.earningId, earnings.id))
      .where(and(eq(earnings.employeeId, employeeId), isUnpaidEarning))
      .then(idsOf),
  ]);
  const expected = payslipsOf(employeeId, asScheduled);
  return (employmentId: string, periodStart: CalendarDate) => {
    const coming = expected.find(
      ({ facts, cutoff }) => facts.employment.id === employmentId && cutoff.start === periodStart,
    );
    const lines = coming?.payslip.lines ?? [];
    const corrections = lines.filter(({ label }) => label && CORRECTIONS.includes(label[0]));
    const pastDays = coming?.facts.past.flatMap(daysOfSpan) ?? [];
    return {
      shares: lines.filter(({ code }) => code === 'service_charge'),
      corrections,
      correctedDays: pastDays.filter(({ plan }) => corrections.some(({ dates }) => dates?.includes(plan.date))),
      reimbursements: lines.filter(({ sourceId }) => sourceId && requested.includes(sourceId)),
    };
  };
}
