import { and, gt, inArray, ne } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { isRegularPeriod, payPeriods } from '@/server/db/schema/pay-groups';
import { adjustments, earnings, isUnpaidEarning, isWaitingAdjustment } from '@/server/db/schema/pay-items';
import { loadPayrollEmployments } from '@/server/features/employees/payroll-employments';
import { byEmployee } from '@/server/features/employees/terms';
import { loadGroupStandings } from '@/server/features/pay-groups/standings';
import type { Prospects } from '@/server/rules/pay/coming-payslips';
import { showsEarlierPay } from '@/server/rules/pay/spans';
import { byId } from '@/shared/collections';
import { invalid } from '@/shared/contract/api-error';
import { translatable } from '@/shared/translate';
import { employeeIdsOf } from './employee-ids';
import { loadHeldPay } from './held-final-pay';
import { loadOpeningBalances } from './opening-balances';

async function loadGroupsWithPaydays(db: Db) {
  const { payGroupId, end, payDate, status } = payPeriods;
  const [groups, open] = await Promise.all([
    loadGroupStandings(db),
    db
      .select({ payGroupId, end, payDate })
      .from(payPeriods)
      .where(and(isRegularPeriod, ne(status, 'posted'))),
  ]);
  const paydaysOf = (id: string) =>
    new Map(open.filter((period) => period.payGroupId === id).map((period) => [period.end, period.payDate]));
  return byId([...groups.values()].map((group) => ({ ...group, paydays: paydaysOf(group.id) })));
}

const loadOwedToLeavers = (db: Db, ids: string[]) =>
  Promise.all([
    db
      .select()
      .from(earnings)
      .where(and(inArray(earnings.employeeId, ids), isUnpaidEarning))
      .then(byEmployee),
    db
      .select({ employeeId: adjustments.employeeId })
      .from(adjustments)
      .where(and(inArray(adjustments.employeeId, ids), isWaitingAdjustment, gt(adjustments.amount, 0)))
      .then(byEmployee),
    loadHeldPay(db, ids),
  ]);

/** Gives a look-up of what decides the coming payslips of these items' people, in a fixed number of queries. */
export async function loadProspects(db: Db, items: { employeeId: string }[]) {
  const ids = employeeIdsOf(items);
  const [employmentsOf, groups] = await Promise.all([loadPayrollEmployments(db, ids), loadGroupsWithPaydays(db)]);
  const leavers = ids.filter((id) => employmentsOf(id).some(({ separatedOn }) => separatedOn));
  const neverPaid = ids.filter((id) => employmentsOf(id).every(({ position }) => !position));
  const [[unpaid, adjusted, heldPayOf], openings] = await Promise.all([
    loadOwedToLeavers(db, leavers),
    loadOpeningBalances(db, neverPaid).then(byEmployee),
  ]);
  return ({ employeeId: id }: { employeeId: string }): Prospects => {
    const employments = employmentsOf(id);
    if (!employments.length)
      throw invalid({ employeeId: translatable('This employee was not found. Choose another.') });
    return {
      employments,
      groups,
      cameWithBalances: openings.get(id)?.some(showsEarlierPay) ?? false,
      unpaidEarnings: unpaid.get(id) ?? [],
      isOwedAdjustment: adjusted.has(id),
      heldPayOf,
    };
  };
}

export const findProspects = async (db: Db, item: { employeeId: string }) => (await loadProspects(db, [item]))(item);
