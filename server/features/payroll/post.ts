import { eq, inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { payPeriods, replacedDrafts, type RunFailure } from '@/server/db/schema/pay-groups';
import { payslips } from '@/server/db/schema/payslips';
import { holdLedgers } from '@/server/features/leave/locks';
import { findPayGroup, findPeriod } from '@/server/features/pay-groups/periods';
import { citationsFor } from '@/server/rules/pay/cutoff';
import type { Context } from '@/server/services/context';
import { NOBODY_TO_PAY } from '@/shared/api/payroll';
import { codesOf, idsOf } from '@/shared/collections';
import { minuteOf } from '@/shared/company-time';
import { conflict } from '@/shared/contract/api-error';
import { countOf } from '@/shared/format';
import { passChecker } from './checker/posting';
import { clearFactChanges, markDaysPaidAhead } from './clear-marks';
import { lockDraft } from './draft';
import { listChanges, loadDraftPayslips, type NetChange } from './draft-changes';
import { storeRunCosts } from './office-costs';
import { refuseFailures, refuseUnlessDue } from './readiness';
import { openRun } from './run';
import { lockWaitingClaims, type Posted, settle } from './settle';
import { askIfMonthIsOver } from './special-run-checks';
import { amountsPartOf, type StoredPayslip, storePayslips } from './store';
import { refuseIfTooEarly } from './too-early';

async function refuseUnlessAsDrafted(db: Db, failures: RunFailure[], changes: NetChange[]) {
  await refuseFailures(db, failures);
  if (changes.length)
    throw conflict(
      'draft_changed',
      `Pay has changed for ${countOf(changes.length, 'person', 'people')} since this draft. Compute it again.`,
      await listChanges(db, changes),
    );
}

/** Computes the period again, and posts it only if every amount is still what HR saw. Call it in a transaction. */
export async function postPeriod(context: Context, periodId: string, seenVersion?: number) {
  const { db, clock } = context;
  const startedAt = clock.now();
  // A group's runs post one at a time, because each starts from the totals of the last.
  await findPayGroup(db, (await findPeriod(db, periodId)).payGroupId, { lock: true });
  const period = await lockDraft(db, periodId);
  await refuseUnlessDue(context, period, seenVersion);
  await passChecker(context, period);
  await lockWaitingClaims(db);
  await holdLedgers(db);

  const drafts = await loadDraftPayslips(db, periodId);
  const isEmpty = drafts.size === 0;
  const changes: NetChange[] = [];
  const costs = { gross: 0, reimbursed: 0, net: 0, employerCost: 0 };
  const failures: RunFailure[] = [];
  const payAhead = period.aheadFrom !== null;
  const { cutoff, payees, batches } = await openRun(context, period, { purpose: 'posting', payAhead });
  let hasDaysToCome = false;

  for await (const batch of batches) {
    failures.push(...batch.failures);
    refuseIfTooEarly(period, batch.computed, minuteOf(startedAt));
    const posted: Posted[] = [];
    const withNewerDetails: StoredPayslip[] = [];
    for (const { stored, settlement } of batch.computed) {
      const { employeeId, employmentId, digest, net } = stored.summary;
      const draft = drafts.get(employmentId);
      drafts.delete(employmentId);
      if (!draft || amountsPartOf(draft.digest) !== amountsPartOf(digest)) {
        changes.push({ employeeId, draftNet: draft?.net ?? null, net });
        continue;
      }
      posted.push({ ...settlement, payslipId: draft.id });
      hasDaysToCome ||= settlement.spans.some(({ span }) => span.paidAhead);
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
  if (period.kind !== 'regular') {
    if (isEmpty) throw conflict('nobody_to_pay', NOBODY_TO_PAY);
    askIfMonthIsOver(context, period.payDate);
  }
  const aheadFrom = hasDaysToCome ? (cutoff.aheadFrom ?? null) : null;
  await storeRunCosts(db, periodId);
  await db.delete(replacedDrafts).where(eq(replacedDrafts.payPeriodId, periodId));
  await db
    .update(payPeriods)
    .set({ status: 'posted', postedAt: clock.now(), aheadFrom, failures: [], citations: citationsFor(cutoff), costs })
    .where(eq(payPeriods.id, periodId));
  if (period.kind === 'regular') await clearFactChanges(db, payees);
  if (hasDaysToCome) await markDaysPaidAhead(db, payees, startedAt);
  return period;
}
