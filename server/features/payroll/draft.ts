import { and, eq, inArray, isNotNull, lte, not, type SQL } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import { equalsIfGiven } from '@/server/db/paging';
import { employees } from '@/server/db/schema/employees';
import { notGoneBy } from '@/server/db/schema/employments';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { concerns, isAboutCash, isPending, requests } from '@/server/db/schema/requests';
import { loadSuggestedExemptions } from '@/server/features/employees/contributions';
import { byEmployee } from '@/server/features/employees/terms';
import { raiseDraftVersion } from '@/server/features/pay-groups/draft-versions';
import { findPeriod, type PeriodWithGroup } from '@/server/features/pay-groups/periods';
import { citationsFor } from '@/server/rules/pay/cutoff';
import { ownersOf } from '@/server/rules/requests/decision';
import { atomically, type Context } from '@/server/services/context';
import { defineJob } from '@/server/services/jobs/queue';
import type { Problem } from '@/shared/api/payroll';
import { conflict } from '@/shared/contract/api-error';
import type { Progress } from '@/shared/contract/follow-job';
import { addRunEvent } from './checker/events';
import { type DraftPayslip, loadDraftPayslips, replacedPayslips } from './draft-changes';
import { checkNumbers } from './number-problems';
import { openRun } from './run';
import { storePayslips } from './store';
import { checkCashRequests } from './unreleased-cash';

export async function findUnpostedPeriod(db: Db, id: string, options?: { lock: boolean }) {
  const period = await findPeriod(db, id, options);
  if (period.status === 'posted') throw conflict('already_posted', 'This period is already posted, and can’t change.');
  return period;
}

export async function lockDraft(db: Db, id: string) {
  const period = await findUnpostedPeriod(db, id, { lock: true });
  if (period.status === 'open') throw conflict('no_draft', 'Compute and review the draft first.');
  return period;
}

async function checkRequests(db: Db, { kind, end }: PeriodWithGroup, only: string | undefined) {
  const { id, employeeId, colleagueId, type, dateFrom } = requests;
  const query = db
    .select({ id, employeeId, colleagueId, type, dateFrom })
    .from(requests)
    .where(and(isPending, not(isAboutCash), lte(dateFrom, end), only ? concerns(only) : undefined))
    .orderBy(dateFrom);
  const rows = kind === 'regular' ? await query : [];
  const pending = byEmployee(rows.flatMap((row) => ownersOf(row).map((ownerId) => ({ ...row, employeeId: ownerId }))));
  return (who: string) =>
    (pending.get(who) ?? []).map((request): Problem => ({
      kind: 'pending_request',
      subjectId: request.id,
      date: request.dateFrom,
      detail: ['request', request.type],
    }));
}

async function checkExemptions(db: Db, { kind, end }: PeriodWithGroup, among: SQL | undefined) {
  const suggested = kind === 'regular' ? await loadSuggestedExemptions(db, among, end) : undefined;
  return (who: string) =>
    (suggested?.get(who) ?? []).map(({ ground, from }): Problem => ({
      kind: 'may_be_exempt',
      detail: ['may_be_exempt', ground, from],
    }));
}

interface DraftScope {
  /** One person, in place of everyone. Their payslips keep their ids. */
  only?: string;
  payAhead: boolean;
  /** Whose numbers are compared with each other. */
  numbersAmong: SQL | undefined;
  report?: (progress: Progress) => Promise<void>;
}

async function writeDraft(
  context: Context,
  period: PeriodWithGroup,
  { only, payAhead, numbersAmong, report }: DraftScope,
) {
  const { db, clock } = context;
  const before = await loadDraftPayslips(db, period.id, only);
  const after = new Map<string, DraftPayslip>();
  await db.delete(payslips).where(and(eq(payslips.payPeriodId, period.id), equalsIfGiven(payslips.employeeId, only)));
  const { cutoff, batches } = await openRun(context, period, { purpose: 'draft', payAhead, only });
  let checks: ((employeeId: string) => Problem[])[] | undefined;
  const failures = only ? (period.failures ?? []).filter(({ employeeId }) => employeeId !== only) : [];
  for await (const { computed, progress, ...batch } of batches) {
    failures.push(...batch.failures);
    // Read only now, while the next batches are being computed.
    const checked = (checks ??= await Promise.all([
      checkRequests(db, period, only),
      checkCashRequests(db, period),
      checkNumbers(db, numbersAmong, period.end),
      checkExemptions(db, period, numbersAmong),
    ]));
    const reviewed = computed.map(({ stored, problems }) => ({
      ...stored,
      id: (only && before.get(stored.summary.employmentId)?.id) || newId(),
      problems: [...problems, ...checked.flatMap((check) => check(stored.summary.employeeId))],
    }));
    for (const { summary } of reviewed) after.set(summary.employmentId, summary);
    await Promise.all([storePayslips(db, period, reviewed), progress.done < progress.total && report?.(progress)]);
  }
  if (period.status === 'computed') {
    const replaced = replacedPayslips(before, after);
    if (replaced.length || payAhead !== (period.aheadFrom !== null)) await raiseDraftVersion(db, period, replaced);
  }
  await db
    .update(payPeriods)
    .set({
      status: 'computed',
      computedAt: only ? period.computedAt : clock.now(),
      aheadFrom: only ? period.aheadFrom : (cutoff.aheadFrom ?? null),
      failures,
      citations: citationsFor(cutoff),
    })
    .where(eq(payPeriods.id, period.id));
  await addRunEvent(context, period.id, { kind: only ? 'computed_one' : 'computed' });
}

const draftJob = (kind: string, { payAhead }: Pick<DraftScope, 'payAhead'>) =>
  defineJob({
    kind,
    run: (outer, periodId: string, report) =>
      atomically(outer, async (context) => {
        const period = await findUnpostedPeriod(context.db, periodId, { lock: true });
        const onAnyPayroll = and(isNotNull(employees.payGroupId), notGoneBy(period.start));
        await writeDraft(context, period, { payAhead, numbersAmong: onAnyPayroll, report });
      }),
  });

export const computeDraftJob = draftJob('compute-draft', { payAhead: false });
export const computeAheadJob = draftJob('compute-draft-ahead', { payAhead: true });

/** Brings one person's draft up to date. Their numbers are compared only with those that they were found to share. */
export async function computeOneAgain(context: Context, period: PeriodWithGroup, employeeId: string) {
  const drafts = await context.db
    .select({ problems: payslipDetails.problems })
    .from(payslips)
    .innerJoin(payslipDetails, eq(payslipDetails.payslipId, payslips.id))
    .where(and(eq(payslips.payPeriodId, period.id), eq(payslips.employeeId, employeeId)));
  const sharedWith = drafts
    .flatMap(({ problems }) => problems)
    .flatMap(({ kind, subjectId }) => (kind === 'shared_number' && subjectId) || []);
  await writeDraft(context, period, {
    only: employeeId,
    payAhead: period.aheadFrom !== null,
    numbersAmong: inArray(employees.id, [employeeId, ...sharedWith]),
  });
}
