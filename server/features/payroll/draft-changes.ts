import { and, desc, eq, gte } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { equalsIfGiven } from '@/server/db/paging';
import { type PayPeriod, replacedDrafts } from '@/server/db/schema/pay-groups';
import { payslips } from '@/server/db/schema/payslips';
import { withEmployeeNames } from '@/server/features/employees/lookup';
import type { ReplacedPayslip } from '@/server/features/pay-groups/draft-versions';
import type { DraftChange } from '@/shared/api/payroll';
import { conflict, invalid } from '@/shared/contract/api-error';
import { countOf, formatDate } from '@/shared/format';
import { formatPeso, sumOf } from '@/shared/money';
import { amountsPartOf } from './store';

const MOST_CHANGES_LISTED = 100;

export type DraftPayslip = Pick<typeof payslips.$inferSelect, 'employeeId' | 'employmentId' | 'net' | 'digest'>;
export type NetChange = Omit<DraftChange, 'employeeName'>;

/** By employment. */
export async function loadDraftPayslips(db: Db, periodId: string, only?: string) {
  const { id, employeeId, employmentId, net, digest } = payslips;
  const rows = await db
    .select({ id, employeeId, employmentId, net, digest })
    .from(payslips)
    .where(and(eq(payslips.payPeriodId, periodId), equalsIfGiven(employeeId, only)));
  return new Map(rows.map((draft) => [draft.employmentId, draft]));
}

const amountsDigestOf = (payslip: DraftPayslip | undefined) => payslip && amountsPartOf(payslip.digest);

/** The payslips that came, went or changed in any amount, as they were before. */
export const replacedPayslips = (before: Map<string, DraftPayslip>, after: Map<string, DraftPayslip>) =>
  [...new Map([...before, ...after]).values()].flatMap(({ employeeId, employmentId }): ReplacedPayslip[] => {
    const old = before.get(employmentId);
    if (amountsDigestOf(old) === amountsDigestOf(after.get(employmentId))) return [];
    return [
      { employeeId, employmentId, before: old ? { net: old.net, amountsDigest: amountsPartOf(old.digest) } : null },
    ];
  });

const rise = ({ draftNet, net }: NetChange) => (net ?? 0) - (draftNet ?? 0);

/** The largest changes, with their people's names. */
export const listChanges = (db: Db, changes: NetChange[]) =>
  withEmployeeNames(
    db,
    [...changes].sort((a, b) => Math.abs(rise(b)) - Math.abs(rise(a))).slice(0, MOST_CHANGES_LISTED),
  );

/** How a draft differs from a version that someone saw, in sentences and by person. A change that was undone is none. */
export async function differencesSince(db: Db, period: PayPeriod, seenVersion: number) {
  if (seenVersion === period.draftVersion) return { differences: [], changes: [] };
  const replaced = await db
    .select()
    .from(replacedDrafts)
    .where(and(eq(replacedDrafts.payPeriodId, period.id), gte(replacedDrafts.version, seenVersion)))
    .orderBy(desc(replacedDrafts.version));
  const seen = replaced.at(-1);
  if (!seen) throw invalid({ draftVersion: 'This draft has had no such version.' });

  const drafts = await loadDraftPayslips(db, period.id);
  // The oldest version comes last, and so wins.
  const asSeen = new Map(replaced.flatMap((draft) => draft.payslips).map((payslip) => [payslip.employmentId, payslip]));
  const changes = [...asSeen.values()].flatMap(({ employeeId, employmentId, before }): NetChange[] => {
    const now = drafts.get(employmentId);
    if (before?.amountsDigest === amountsDigestOf(now)) return [];
    return [{ employeeId, draftNet: before?.net ?? null, net: now?.net ?? null }];
  });
  const net = sumOf([...drafts.values()], (draft) => draft.net);
  const paysAhead = period.aheadFrom !== null;
  const differences = [
    changes.length > 0 &&
      `Pay differs for ${countOf(changes.length, 'person', 'people')}, and net pay went from ${formatPeso(net - sumOf(changes, rise))} to ${formatPeso(net)}.`,
    seen.payDate !== period.payDate &&
      `Payday moved from ${formatDate(seen.payDate)} to ${formatDate(period.payDate)}.`,
    seen.paysAhead !== paysAhead && (paysAhead ? 'It now pays ahead.' : 'It no longer pays ahead.'),
  ].filter(Boolean);
  return { differences, changes };
}

/** Refuses to act on a locked draft that differs from the version that someone saw. */
export async function refuseUnlessAsSeen(db: Db, period: PayPeriod, seenVersion: number) {
  const { differences, changes } = await differencesSince(db, period, seenVersion);
  if (differences.length)
    throw conflict(
      'draft_replaced',
      `This is no longer the draft that you saw. ${differences.join(' ')} Review it again.`,
      await listChanges(db, changes),
    );
}
