import { eq, inArray } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import { newId } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { type PayGroup, payGroups } from '@/server/db/schema/pay-groups';
import { type DeductionRow, deductions, loanPayments } from '@/server/db/schema/pay-items';
import { payPositions } from '@/server/db/schema/pay-positions';
import { type DeductionFields, termsOf } from '@/shared/api/deductions';
import { addDays, type CalendarDate } from '@/shared/calendar';
import { byId } from '@/shared/collections';
import { invalid } from '@/shared/contract/api-error';
import { scheduleThrough, usualInstalment } from '@/shared/instalments';
import { type Centavos, totalOf } from '@/shared/money';
import { employeeIdsOf } from './employee-ids';

interface PayStanding {
  group: PayGroup;
  paidThrough: CalendarDate | null;
}

/** Gives a look-up that refuses anyone who is in no pay group. */
export async function loadPayStandings(db: Db, ids: string[]) {
  const found = await db
    .select({ id: employees.id, group: payGroups, paidThrough: payPositions.paidThrough })
    .from(employees)
    .innerJoin(payGroups, eq(payGroups.id, employees.payGroupId))
    .leftJoin(payPositions, eq(payPositions.employeeId, employees.id))
    .where(inArray(employees.id, ids))
    // Of several employments, the one that is paid furthest comes last and stands.
    .orderBy(payPositions.paidThrough)
    .then(byId);
  return (id: string): PayStanding => {
    const standing = found.get(id);
    if (!standing) throw invalid({ employeeId: 'Put this employee in a pay group first.' });
    return standing;
  };
}

export const statusAt = (
  balance: Centavos,
  { principal, status }: Pick<DeductionRow, 'principal'> & Partial<DeductionRow>,
): DeductionRow['status'] =>
  principal !== null && balance === 0 ? 'paid' : status === 'stopped' ? 'stopped' : 'active';

/** Instalments before the group's first period count as paid. Those of periods posted since are due on the next payslip. */
export function startingState(terms: DeductionFields, { group, paidThrough }: PayStanding) {
  if (terms.principal === null || terms.openingBalance !== null)
    return { balance: terms.openingBalance ?? 0, arrears: 0 };
  const paidBefore = totalOf(scheduleThrough(group, terms, addDays(group.firstPeriodStart, -1)));
  const dueSoFar = paidThrough ? totalOf(scheduleThrough(group, terms, paidThrough)) : 0;
  return { balance: terms.principal - paidBefore, arrears: Math.max(0, dueSoFar - paidBefore) };
}

export const recordOpeningPayments = (
  db: Db,
  loans: Pick<DeductionRow, 'id' | 'principal' | 'balance' | 'startDate'>[],
) =>
  insertAll(
    db,
    loanPayments,
    loans
      .map(({ id, principal, balance, startDate }) => ({
        deductionId: id,
        source: 'opening' as const,
        paidOn: startDate,
        amount: (principal ?? 0) - balance,
      }))
      .filter(({ amount }) => amount > 0),
  );

export async function saveDeductions(db: Db, fields: DeductionFields[]) {
  const standingOf = await loadPayStandings(db, employeeIdsOf(fields));
  const added = fields.map(termsOf).map((terms) => {
    const standing = standingOf(terms.employeeId);
    const state = startingState(terms, standing);
    return {
      ...terms,
      ...state,
      id: newId(),
      perPeriod: usualInstalment(standing.group, terms),
      status: statusAt(state.balance, terms),
    };
  });
  await insertAll(db, deductions, added);
  await recordOpeningPayments(db, added);
}
