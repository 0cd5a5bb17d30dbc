import { eq, inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { type PayPeriod, payPeriods, type RunFailure } from '@/server/db/schema/pay-groups';
import { payslips } from '@/server/db/schema/payslips';
import { withEmployeeNames } from '@/server/features/employees/lookup';
import { holdLedgers } from '@/server/features/leave/locks';
import { findPayGroup, findPeriod } from '@/server/features/pay-groups/periods';
import { citationsFor } from '@/server/rules/pay/cutoff';
import type { Context } from '@/server/services/context';
import type { DraftChange } from '@/shared/api/payroll';
import { codesOf, idsOf } from '@/shared/collections';
import { instantOfMinute, type Minute, minuteAt, minuteOf } from '@/shared/company-time';
import { conflict } from '@/shared/contract/api-error';
import { countOf, formatInstant } from '@/shared/format';
import { clearFactChanges } from './clear-marks';
import { lockDraft } from './draft';
import { openRun } from './run';
import { lockWaitingClaims, type Posted, settle } from './settle';
import { amountsPartOf, type StoredPayslip, storePayslips } from './store';
import { whyOutOfTurn } from './turn';

const MOST_CHANGES_LISTED = 100;

function refuseBeforeLastShiftEnds(period: PayPeriod, ends: Minute[], now: Date) {
  if (period.kind !== 'regular') return;
  const lastEnd = Math.max(minuteAt(period.end, '00:00'), ...ends);
  if (minuteOf(now) < lastEnd)
    throw conflict(
      'period_not_over',
      `This period can’t be posted until its last shift has ended. One runs until ${formatInstant(instantOfMinute(lastEnd))}.`,
    );
}

async function refuseUnlessAsDrafted(db: Db, failures: RunFailure[], changes: Omit<DraftChange, 'employeeName'>[]) {
  if (failures.length) {
    const [first] = await withEmployeeNames(db, failures.slice(0, 1));
    throw conflict('bad_record', `${first!.employeeName} has no payslip. ${first!.message}`);
  }
  if (changes.length)
    throw conflict(
      'draft_changed',
      `Pay has changed for ${countOf(changes.length, 'person', 'people')} since this draft. Compute it again.`,
      await withEmployeeNames(db, changes.slice(0, MOST_CHANGES_LISTED)),
    );
}

/** Computes the period again, and posts it only if every amount is still what HR saw. Call it in a transaction. */
export async function postPeriod(context: Context, periodId: string) {
  const { db, clock } = context;
  // A group's runs post one at a time, because each starts from the totals of the last.
  await findPayGroup(db, (await findPeriod(db, periodId)).payGroupId, { lock: true });
  const period = await lockDraft(db, periodId);
  const outOfTurn = await whyOutOfTurn(db, period);
  if (outOfTurn) throw conflict('out_of_order', outOfTurn);
  refuseBeforeLastShiftEnds(period, [], clock.now());
  await lockWaitingClaims(db);
  await holdLedgers(db);

  const rows = await db
    .select({
      id: payslips.id,
      employeeId: payslips.employeeId,
      employmentId: payslips.employmentId,
      net: payslips.net,
      digest: payslips.digest,
    })
    .from(payslips)
    .where(eq(payslips.payPeriodId, periodId));
  const drafts = new Map(rows.map((draft) => [draft.employmentId, draft]));
  const changes: Omit<DraftChange, 'employeeName'>[] = [];
  const costs = { gross: 0, reimbursed: 0, net: 0, employerCost: 0 };
  const failures: RunFailure[] = [];
  const { cutoff, payees, batches } = await openRun(context, period, { lock: true });

  for await (const batch of batches) {
    failures.push(...batch.failures);
    refuseBeforeLastShiftEnds(
      period,
      batch.computed.flatMap(({ lastShiftEnd }) => lastShiftEnd ?? []),
      clock.now(),
    );
    const [posted, withNewerDetails]: [Posted[], StoredPayslip[]] = [[], []];
    for (const { stored, settlement } of batch.computed) {
      const { employeeId, employmentId, digest, net } = stored.summary;
      const draft = drafts.get(employmentId);
      drafts.delete(employmentId);
      if (!draft || amountsPartOf(draft.digest) !== amountsPartOf(digest)) {
        changes.push({ employeeId, draftNet: draft?.net ?? null, net });
        continue;
      }
      posted.push({ ...settlement, payslipId: draft.id });
      if (draft.digest !== digest) withNewerDetails.push({ ...stored, id: draft.id, problems: [] });
      for (const figure of codesOf(costs)) costs[figure] += stored.summary[figure];
    }
    if (changes.length) continue;
    if (withNewerDetails.length) await db.delete(payslips).where(inArray(payslips.id, idsOf(withNewerDetails)));
    await storePayslips(db, period, withNewerDetails);
    await settle(context, period, posted);
  }

  for (const { employeeId, net } of drafts.values()) changes.push({ employeeId, draftNet: net, net: null });
  await refuseUnlessAsDrafted(db, failures, changes);
  await db
    .update(payPeriods)
    .set({ status: 'posted', postedAt: clock.now(), failures: [], citations: citationsFor(cutoff), costs })
    .where(eq(payPeriods.id, periodId));
  if (period.kind === 'regular') await clearFactChanges(db, payees);
  return period;
}
