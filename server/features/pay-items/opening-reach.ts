import type { Db } from '@/server/db/connection';
import { loadPayrollEmployments } from '@/server/features/employees/payroll-employments';
import { payGroupRanges } from '@/server/rules/pay/paid-days';
import { firstPayGroupIn } from '@/server/rules/pay/tax-year';
import { hasEmployer, hasPayGroup, type Reach } from '@/shared/access';
import { employeeIdsOf } from './employee-ids';

export const OPENING_OUT_OF_REACH =
  'They began that year in a pay group that you don’t look after. An owner can enter its opening balances.';

/** Those of these opening balances that are outside a reach. Each is the pay of the group in which its year began. */
export async function openingsOutside<Opening extends { employeeId: string; employerId: string; year: number }>(
  db: Db,
  reach: Reach,
  openings: Opening[],
) {
  const inDoubt = openings.filter(({ employerId }) => !hasEmployer(reach, employerId));
  if (!inDoubt.length) return [];
  const employmentsOf = await loadPayrollEmployments(db, employeeIdsOf(inDoubt));
  return inDoubt.filter(({ employeeId, employerId, year }) => {
    const there = employmentsOf(employeeId).filter((employment) => employment.employerId === employerId);
    const firstEver = there.flatMap(payGroupRanges).find((range) => range.payGroupId)?.payGroupId;
    const payGroupId = firstEver && (firstPayGroupIn(year, there[0]!, there) ?? firstEver);
    return !payGroupId || !hasPayGroup(reach, payGroupId);
  });
}
