import { and, eq, inArray, isNotNull, isNull, lte, notInArray, or, type SQL, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employeeName, employeeOffices, employeeRates, employees, notGoneBy } from '@/server/db/schema/employees';
import { factChanges } from '@/server/db/schema/fact-changes';
import { offices } from '@/server/db/schema/offices';
import type { PayPeriod } from '@/server/db/schema/pay-groups';
import {
  adjustments,
  earnings,
  isUnpaidEarning,
  isWaitingAdjustment,
  maternityClaims,
} from '@/server/db/schema/pay-items';
import { payPositions } from '@/server/db/schema/pay-positions';
import { requests } from '@/server/db/schema/requests';
import { RATE_KINDS } from '@/shared/api/employees';
import { codesOf } from '@/shared/collections';
import { conflict } from '@/shared/contract/api-error';

/**
 * Read this before any other fact. A write that lands later then raises the revision in `change`, and so is still
 * marked after the posting.
 */
export function loadPayees(db: Db, which: SQL | undefined) {
  const { id, hiredOn, separatedOn, punchExempt, overtimeExempt, daysPerYear, minimumWageEarner, department } =
    employees;
  const { payslipId, paidFrom, paidThrough, closesAt, settledLeaving } = payPositions;
  return db
    .select({
      id,
      hiredOn,
      separatedOn,
      punchExempt,
      overtimeExempt,
      daysPerYear,
      minimumWageEarner,
      department,
      deactivated: employees.archived,
      homeOfficeId: employeeOffices.officeId,
      region: offices.wageRegion,
      position: { payslipId, paidFrom, paidThrough, closesAt, settledLeaving },
      change: { since: factChanges.since, revision: factChanges.revision },
    })
    .from(employees)
    .leftJoin(employeeOffices, and(eq(employeeOffices.employeeId, id), eq(employeeOffices.position, 0)))
    .leftJoin(offices, eq(offices.id, employeeOffices.officeId))
    .leftJoin(payPositions, eq(payPositions.employeeId, id))
    .leftJoin(factChanges, eq(factChanges.employeeId, id))
    .where(which)
    .orderBy(id);
}

export type Payee = Awaited<ReturnType<typeof loadPayees>>[number];

/** Only a newer release, or a change made in the database, can have stored such a rate. */
export async function refuseUnknownRateKinds(db: Db, people: SQL | undefined) {
  const [unknown] = await db
    .select({ name: employeeName, kind: employeeRates.kind })
    .from(employeeRates)
    .innerJoin(employees, eq(employees.id, employeeRates.employeeId))
    .where(and(notInArray(employeeRates.kind, codesOf(RATE_KINDS)), people))
    .limit(1);
  if (unknown)
    throw conflict(
      'unknown_rate_kind',
      `${unknown.name} has a rate of the kind “${unknown.kind}”, which this release of Tapat can’t pay.`,
    );
}

/** Everyone whom a run may owe a payslip. The rules then decide. */
export function mayBePaidIn(db: Db, { kind, start, end, payGroupId, employeeIds }: PayPeriod) {
  const { id, hiredOn, separatedOn } = employees;
  const stillEmployed = notGoneBy(start);
  const waiting = or(
    inArray(id, db.select({ id: adjustments.employeeId }).from(adjustments).where(isWaitingAdjustment)),
    inArray(
      id,
      db
        .select({ id: requests.employeeId })
        .from(maternityClaims)
        .innerJoin(requests, eq(requests.id, maternityClaims.requestId))
        .where(isNull(maternityClaims.payslipId)),
    ),
  );
  const owed = {
    off_cycle: waiting,
    thirteenth_month: stillEmployed,
    regular: and(
      sql`coalesce(${payPositions.paidThrough} < ${end}, true)`,
      or(
        stillEmployed,
        isNotNull(factChanges.employeeId),
        and(isNotNull(payPositions.employeeId), sql`not (${payPositions.settledLeaving} <=> ${separatedOn})`),
        waiting,
        inArray(
          id,
          db
            .select({ id: earnings.employeeId })
            .from(earnings)
            .where(and(isUnpaidEarning, isNull(earnings.paidThrough))),
        ),
      ),
    ),
  };
  return and(
    eq(employees.payGroupId, payGroupId),
    lte(hiredOn, end),
    owed[kind],
    employeeIds?.length ? inArray(id, employeeIds) : undefined,
  );
}
