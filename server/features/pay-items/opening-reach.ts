import type { Db } from '@/server/db/connection';
import { loadPayrollEmployments } from '@/server/features/employees/payroll-employments';
import { payGroupRanges } from '@/server/rules/pay/paid-days';
import { firstPayGroupIn } from '@/server/rules/pay/tax-year';
import { hasEmployer, hasPayGroup, type Reach } from '@/shared/access';
import { employeeIdsOf } from './employee-ids';

export const OPENING_OUT_OF_REACH =
  'They began that year in a pay group that you don’t look after. An owner can enter its opening balances.';

interface OpeningKey {
  employeeId: string;
  employerId: string;
  year: number;
}

/** Gives a look-up of the pay group whose pay each of these opening balances is: the one in which its year began. */
export async function loadGroupsOfOpenings(db: Db, openings: OpeningKey[]) {
  const employmentsOf = await loadPayrollEmployments(db, employeeIdsOf(openings));
  return ({ employeeId, employerId, year }: OpeningKey) => {
    const there = employmentsOf(employeeId).filter((employment) => employment.employerId === employerId);
    const firstEver = there.flatMap(payGroupRanges).find((range) => range.payGroupId)?.payGroupId;
    return firstEver && (firstPayGroupIn(year, there[0]!, there) ?? firstEver);
  };
}

export async function openingsOutside<Opening extends OpeningKey>(db: Db, reach: Reach, openings: Opening[]) {
  const inDoubt = openings.filter(({ employerId }) => !hasEmployer(reach, employerId));
  if (!inDoubt.length) return [];
  const groupOf = await loadGroupsOfOpenings(db, inDoubt);
  return inDoubt.filter((opening) => !hasPayGroup(reach, groupOf(opening) ?? ''));
}
