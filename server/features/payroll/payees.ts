import {
  and,
  eq,
  exists,
  gt,
  gte,
  inArray,
  isNotNull,
  isNull,
  lt,
  lte,
  notInArray,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employeeName, employeeRates, employees } from '@/server/db/schema/employees';
import { employments, inPayGroupDuring } from '@/server/db/schema/employments';
import { employmentFactChanges, factChanges } from '@/server/db/schema/fact-changes';
import { isDueLeave, leaveEntries } from '@/server/db/schema/leave';
import type { PayPeriod } from '@/server/db/schema/pay-groups';
import { adjustments, earnings, isUnpaidEarning, isWaitingAdjustment } from '@/server/db/schema/pay-items';
import { payPositions, positionOfEmployment } from '@/server/db/schema/pay-positions';
import { payslips } from '@/server/db/schema/payslips';
import { requests } from '@/server/db/schema/requests';
import { isWaitingClaim, sssClaims } from '@/server/db/schema/sss-benefits';
import { isHeldFinalPay } from '@/server/features/pay-items/held-final-pay';
import type { DueShare } from '@/server/rules/pay/service-charge';
import { RATE_KINDS } from '@/shared/api/employees';
import { byId, codesOf, groupBy, idsOf } from '@/shared/collections';
import { conflict } from '@/shared/contract/api-error';

/**
 * The people of the employments that `which` selects. Read this before any other fact. A write that lands later then raises
 * the revision in `change`, and so is still marked after the posting.
 */
export async function loadPayees(db: Db, which: SQL | undefined) {
  const rows = await db
    .select({
      id: employees.id,
      deactivated: employees.archived,
      change: { since: factChanges.since, revision: factChanges.revision },
      employmentId: employments.id,
      ownChange: { since: employmentFactChanges.since, revision: employmentFactChanges.revision },
    })
    .from(employments)
    .innerJoin(employees, eq(employees.id, employments.employeeId))
    .leftJoin(payPositions, positionOfEmployment)
    .leftJoin(factChanges, eq(factChanges.employeeId, employments.employeeId))
    .leftJoin(employmentFactChanges, eq(employmentFactChanges.employmentId, employments.id))
    .where(which)
    .orderBy(employments.employeeId);
  return [...groupBy(rows, ({ id }) => id)].map(([id, own]) => ({
    id,
    deactivated: own[0]!.deactivated,
    change: own[0]!.change,
    employments: own.map(({ employmentId, ownChange }) => ({ id: employmentId, change: ownChange })),
  }));
}

export type Payee = Awaited<ReturnType<typeof loadPayees>>[number] & { serviceCharges?: DueShare[] };

/** Only a newer release, or a change made in the database, can have stored such a rate. */
export async function refuseUnknownRateKinds(db: Db, payees: Payee[]) {
  const rates = await db
    .select({ id: employees.id, name: employeeName, kind: employeeRates.kind })
    .from(employeeRates)
    .innerJoin(employees, eq(employees.id, employeeRates.employeeId))
    .where(notInArray(employeeRates.kind, codesOf(RATE_KINDS)));
  const unknown = rates.find((rate) => payees.some(({ id }) => id === rate.id));
  if (unknown)
    throw conflict(
      'unknown_rate_kind',
      `${unknown.name} has a rate of the kind “${unknown.kind}”, which this release of Tapat can’t pay.`,
    );
}

/** They are in its pay group on one of its days, or were when its draft was computed. */
export async function isInRun(db: Db, run: PayPeriod, employeeId: string) {
  const asMember = and(eq(employments.employeeId, employeeId), inPayGroupDuring(run.payGroupId, run));
  const asDrafted = and(eq(payslips.payPeriodId, run.id), eq(payslips.employeeId, employeeId));
  return (
    run.failures?.some((failure) => failure.employeeId === employeeId) ||
    (await db.$count(payslips, asDrafted)) > 0 ||
    (await db.$count(employments, asMember)) > 0
  );
}

export const isWithinScopeOf = ({ start, end, payGroupId, employeeIds }: PayPeriod) =>
  and(
    inPayGroupDuring(payGroupId, { start, end }),
    lte(employments.hiredOn, end),
    employeeIds?.length ? inArray(employments.employeeId, employeeIds) : undefined,
  );

/** Every employment that a run may owe a payslip. The rules then decide. */
export function mayBePaidIn(db: Db, run: PayPeriod) {
  const { kind, start, end } = run;
  const { employeeId: id, separatedOn } = employments;
  const { paidFrom, paidThrough, gaps, closesAt } = payPositions;
  const stillEmployed = or(isNull(separatedOn), gte(separatedOn, start));
  const waiting = or(
    inArray(id, db.select({ id: leaveEntries.employeeId }).from(leaveEntries).where(isDueLeave)),
    inArray(id, db.select({ id: adjustments.employeeId }).from(adjustments).where(isWaitingAdjustment)),
    inArray(
      id,
      db
        .select({ id: requests.employeeId })
        .from(sssClaims)
        .innerJoin(requests, eq(requests.id, sssClaims.requestId))
        .where(isWaitingClaim),
    ),
  );
  const hasHeldPay = and(
    isNotNull(payPositions.settledLeaving),
    exists(
      db
        .select({ id: payslips.id })
        .from(payslips)
        .where(and(eq(payslips.employeeId, id), isHeldFinalPay(db))),
    ),
  );
  const isBehind = or(isNull(earnings.paidThrough), lt(earnings.paidThrough, separatedOn));
  const hasEarningLeft = exists(
    db
      .select({ id: earnings.id })
      .from(earnings)
      .where(and(eq(earnings.employeeId, id), isUnpaidEarning, isBehind)),
  );
  const owed = {
    off_cycle: or(waiting, hasHeldPay),
    thirteenth_month: stillEmployed,
    regular: and(
      or(isNull(paidThrough), lt(paidThrough, end), gt(paidFrom, start), isNotNull(gaps)),
      or(
        stillEmployed,
        and(isNotNull(factChanges.since), or(isNull(closesAt), lte(factChanges.since, closesAt))),
        isNotNull(employmentFactChanges.since),
        and(isNotNull(payPositions.employeeId), sql`not (${payPositions.settledLeaving} <=> ${separatedOn})`),
        waiting,
        hasEarningLeft,
      ),
    ),
  };
  return and(isWithinScopeOf(run), owed[kind]);
}

export function withShares(payees: Payee[], shares: DueShare[]): Payee[] {
  const byPerson = groupBy(shares, ({ employeeId }) => employeeId);
  return shares.length ? payees.map((payee) => ({ ...payee, serviceCharges: byPerson.get(payee.id) })) : payees;
}

/** Adds those who are owed only a service charge, such as a leaver. Their marks were read too late to be cleared. */
export async function withSharers(db: Db, payees: Payee[], shares: DueShare[], which: SQL | undefined) {
  const listed = new Set(payees.flatMap((payee) => idsOf(payee.employments)));
  const missing = shares.flatMap(({ employmentId, unpaid }) =>
    unpaid > 0 && !listed.has(employmentId) ? employmentId : [],
  );
  if (!missing.length) return withShares(payees, shares);
  const all = byId(payees);
  for (const sharer of await loadPayees(db, and(which, inArray(employments.id, missing)))) {
    const payee = all.get(sharer.id) ?? { ...sharer, change: null, employments: [] };
    const added = sharer.employments.map(({ id }) => ({ id, change: null }));
    all.set(sharer.id, { ...payee, employments: [...payee.employments, ...added] });
  }
  return withShares([...all.values()], shares);
}
