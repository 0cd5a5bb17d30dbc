import { and, eq, gte, inArray, isNull, or } from 'drizzle-orm';
import { BATCH_ROWS } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { leaveEntries } from '@/server/db/schema/leave';
import { type PayGroup, payGroups, payPeriods } from '@/server/db/schema/pay-groups';
import { payPositions } from '@/server/db/schema/pay-positions';
import { payslips } from '@/server/db/schema/payslips';
import { punches } from '@/server/db/schema/punches';
import { isLive, requests } from '@/server/db/schema/requests';
import { storedTermValue } from '@/server/db/stored/employments';
import { raiseDraftVersion } from '@/server/features/pay-groups/draft-versions';
import { employeeIdsOf } from '@/server/features/pay-items/employee-ids';
import { loadDraftPayslips, replacedPayslips } from '@/server/features/payroll/draft-changes';
import { inForceOn } from '@/shared/calendar';
import { batchesOf, byId, groupBy, idsOf } from '@/shared/collections';
import { instantAt } from '@/shared/company-time';
import { changedRows, type Obstacle, type Part, rowsOnceUndone } from './parts';

type Position = typeof payPositions.$inferSelect;

const PAID = 'They have been paid since.';

const addedEmployments = (parts: Part[]) =>
  changedRows(parts, 'employments').filter(({ before, now }) => now && !before);

function whyPayHolds(part: Part, positions: Position[]) {
  for (const { key, before, now } of changedRows([part], 'employments')) {
    const position = positions.find(({ employmentId }) => employmentId === key);
    if (!position || !now) continue;
    if (before?.employerId !== now.employerId) return PAID;
    if (
      position.settledLeaving &&
      position.settledLeaving === now.separatedOn &&
      before?.separatedOn !== now.separatedOn
    )
      return 'Their final pay has been posted since.';
  }
  return undefined;
}

/** Payroll needs an open pay group, a rate and a schedule for everyone whom it pays or has paid. */
function whyUnpayable(part: Part, isPaid: boolean, groups: Map<string, PayGroup>) {
  const memberships = rowsOnceUndone(part, 'terms')
    .filter(({ term }) => term === 'payGroupId')
    .map(({ from, value }) => ({ from: String(from), id: value && storedTermValue.read(String(value)) }))
    .sort((a, b) => a.from.localeCompare(b.from));
  for (const { before, now } of changedRows([part], 'terms')) {
    const { term, from } = now ?? before ?? {};
    if (term !== 'payGroupId') continue;
    if (isPaid && !memberships.length) return PAID;
    const id = inForceOn(memberships, String(from))?.id;
    if (id && groups.get(String(id))?.archived !== false)
      return 'The pay group that they had before has been archived or deleted.';
  }
  const losesLast = (table: 'rates' | 'schedules') =>
    changedRows([part], table).length && !rowsOnceUndone(part, table).length;
  if (!losesLast('rates') && !losesLast('schedules')) return undefined;
  if (isPaid) return PAID;
  return memberships.length ? 'They are in a pay group now, which needs this rate and shift.' : undefined;
}

/** Their employments are locked by now, so a first posting has either ended or has yet to begin. */
export async function findPayObstacles(db: Db, parts: Part[]): Promise<Obstacle[]> {
  const employed = parts.filter((part) => part.stored('employments').length);
  if (!employed.length) return [];
  const groups = byId(await db.select().from(payGroups));
  const positions = groupBy(
    await db
      .select()
      .from(payPositions)
      .where(inArray(payPositions.employeeId, employeeIdsOf(employed))),
    ({ employeeId }) => employeeId,
  );
  return employed.flatMap((part) => {
    const own = positions.get(part.employeeId) ?? [];
    const reason = whyPayHolds(part, own) ?? (part.isNew ? undefined : whyUnpayable(part, own.length > 0, groups));
    return reason ? { employeeId: part.employeeId, reason } : [];
  });
}

export async function findUsesOfRehires(db: Db, parts: Part[]) {
  const rehires = addedEmployments(parts.filter(({ isNew }) => !isNew)).map(({ employeeId, key, now }) => ({
    employeeId,
    id: key,
    hiredOn: String(now!.hiredOn),
  }));
  if (!rehires.length) return [];
  type Rehire = (typeof rehires)[number];
  const uses = [
    [punches, ({ hiredOn }: Rehire) => gte(punches.at, instantAt(hiredOn)), 'punched'],
    [requests, ({ hiredOn }: Rehire) => and(gte(requests.dateTo, hiredOn), isLive), 'filed a request'],
    [leaveEntries, ({ id }: Rehire) => eq(leaveEntries.employmentId, id), 'been given a leave balance'],
  ] as const;
  const obstacles: Obstacle[] = [];
  for (const [table, isSince, what] of uses) {
    const found = await db
      .selectDistinct({ employeeId: table.employeeId })
      .from(table)
      .where(or(...rehires.map((rehire) => and(eq(table.employeeId, rehire.employeeId), isSince(rehire)))));
    obstacles.push(...found.map(({ employeeId }) => ({ employeeId, reason: `They have ${what} since their rehire.` })));
  }
  return obstacles;
}

/** A draft must not keep a payslip for an employment that is gone. */
export async function removeFromDrafts(db: Db, parts: Part[]) {
  const going = addedEmployments(parts);
  if (!going.length) return;
  const drafted = await db
    .selectDistinct({ id: payslips.payPeriodId })
    .from(payslips)
    .where(and(inArray(payslips.employeeId, employeeIdsOf(going)), isNull(payslips.serial)));
  const periods = await db
    .select()
    .from(payPeriods)
    .where(inArray(payPeriods.id, idsOf(drafted)))
    .for('update');
  for (const period of periods.filter(({ postedAt }) => !postedAt)) {
    const drafts = await loadDraftPayslips(db, period.id);
    const removed = going.flatMap(({ key }) => drafts.get(key) ?? []);
    if (!removed.length) continue;
    for (const ids of batchesOf(idsOf(removed), BATCH_ROWS)) await db.delete(payslips).where(inArray(payslips.id, ids));
    const before = new Map(removed.map((payslip) => [payslip.employmentId, payslip]));
    await raiseDraftVersion(db, period, replacedPayslips(before, new Map()));
  }
}
