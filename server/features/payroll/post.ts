import { and, eq, inArray, lt, ne } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { type PayPeriod, payPeriods } from '@/server/db/schema/pay-groups';
import { payslips } from '@/server/db/schema/payslips';
import { withEmployeeNames } from '@/server/features/employees/lookup';
import { recordLoanPayments } from '@/server/features/pay-items/loan-ledger';
import type { Context } from '@/server/services/context';
import { notify } from '@/server/services/messages';
import type { DraftChange } from '@/shared/api/payroll';
import { instantOfMinute, minuteAt, minuteOf } from '@/shared/company-time';
import { conflict } from '@/shared/contract/api-error';
import { countOf, formatInstant, formatRange } from '@/shared/format';
import { type Computed, computePeriod } from './compute';
import { findUnpostedPeriod } from './draft';
import { amountsPartOf, type StoredPayslip, storePayslips, toStored } from './store';

const MOST_CHANGES_LISTED = 100;

async function refuseOutOfTurn(db: Db, period: PayPeriod) {
  if (period.status === 'open') throw conflict('no_draft', 'Compute and review the draft before posting.');
  const [earlier] = await db
    .select()
    .from(payPeriods)
    .where(
      and(
        eq(payPeriods.payGroupId, period.payGroupId),
        lt(payPeriods.start, period.start),
        ne(payPeriods.status, 'posted'),
      ),
    )
    .orderBy(payPeriods.start)
    .limit(1);
  if (earlier) throw conflict('out_of_order', `Post ${formatRange(earlier)} first. Periods post in order.`);
}

function refuseBeforeLastShiftEnds(period: PayPeriod, batch: Computed[], now: Date) {
  const ends = batch.flatMap(
    ({ days }) => days.findLast(({ plan, punches }) => plan.workday || punches.length)?.plan.end ?? [],
  );
  const lastEnd = Math.max(minuteAt(period.end, '00:00'), ...ends);
  if (minuteOf(now) < lastEnd)
    throw conflict(
      'period_not_over',
      `This period can’t be posted until its last shift has ended. One runs until ${formatInstant(instantOfMinute(lastEnd))}.`,
    );
}

async function settle(context: Context, period: PayPeriod, posted: StoredPayslip[]) {
  const payments = posted.flatMap(({ payslip, details }) =>
    details.lines
      .filter(({ code, amount }) => code === 'loan' && amount > 0)
      .map(({ sourceId = '', amount }) => ({
        deductionId: sourceId,
        amount,
        payslipId: payslip.id,
        paidOn: period.payDate,
      })),
  );
  await recordLoanPayments(context.db, payments);
  const body = `For ${formatRange(period)}`;
  await notify(
    context,
    posted.map(({ payslip }) => ({
      employeeId: payslip.employeeId,
      kind: 'payslip',
      subjectId: payslip.id,
      title: 'Your payslip is ready',
      body,
    })),
  );
}

/** Computes the period again, and posts it only if every amount is still what HR saw. Call it in a transaction. */
export async function postPeriod(context: Context, periodId: string) {
  const { db, clock } = context;
  const period = await findUnpostedPeriod(db, periodId, { lock: true });
  await refuseOutOfTurn(db, period);
  refuseBeforeLastShiftEnds(period, [], clock.now());
  const rows = await db
    .select({ id: payslips.id, employeeId: payslips.employeeId, net: payslips.net, digest: payslips.digest })
    .from(payslips)
    .where(eq(payslips.payPeriodId, periodId));
  const drafts = new Map(rows.map((draft) => [draft.employeeId, draft]));
  const changes: Omit<DraftChange, 'employeeName'>[] = [];

  for await (const { batch } of computePeriod(context, period)) {
    refuseBeforeLastShiftEnds(period, batch, clock.now());
    const confirmed: StoredPayslip[] = [];
    const withNewerDetails: StoredPayslip[] = [];
    for (const computed of batch) {
      const { employeeId } = computed;
      const draft = drafts.get(employeeId);
      const stored = toStored(period, computed, draft?.id);
      drafts.delete(employeeId);
      if (!draft || amountsPartOf(draft.digest) !== amountsPartOf(stored.payslip.digest)) {
        changes.push({ employeeId, draftNet: draft?.net ?? null, net: computed.totals.net });
      } else if (draft.digest !== stored.payslip.digest) withNewerDetails.push(stored);
      confirmed.push(stored);
    }
    if (changes.length) continue;
    await db.delete(payslips).where(
      inArray(
        payslips.id,
        withNewerDetails.map(({ payslip }) => payslip.id),
      ),
    );
    await storePayslips(db, withNewerDetails);
    await settle(context, period, confirmed);
  }

  for (const { employeeId, net } of drafts.values()) changes.push({ employeeId, draftNet: net, net: null });
  if (changes.length) {
    const listed = await withEmployeeNames(db, changes.slice(0, MOST_CHANGES_LISTED));
    throw conflict(
      'draft_changed',
      `Pay has changed for ${countOf(changes.length, 'person', 'people')} since this draft. Compute it again.`,
      listed,
    );
  }
  await db.update(payPeriods).set({ status: 'posted', postedAt: clock.now() }).where(eq(payPeriods.id, periodId));
  return period;
}
