import type { Employee } from '@/server/db/schema/employees';
import { isSettled } from '@/server/rules/pay/final-pay';
import type { Context } from '@/server/services/context';
import { conflict } from '@/shared/contract/api-error';
import { keepOneAdministrator } from './consequences';
import { setEmploymentDates } from './employment-dates';
import { followHistory } from './follow-history';
import type { EmploymentDates } from './hire';
import type { History, PaidEmployment } from './history';
import { reviseEmployees } from './revise';
import { findOpenPayGroup } from './write-terms';

/** The status Resigned follows how the latest employment ended. */
export function statusAfter({ employmentStatus }: Employee, { leavingReason }: Pick<EmploymentDates, 'leavingReason'>) {
  if (leavingReason === 'resigned') return leavingReason;
  return employmentStatus === 'resigned' ? 'regular' : employmentStatus;
}

/** Records, corrects or clears an employment's dates. Gives the change, for the audit log. */
export async function changeEmployment(
  context: Context,
  employee: Employee,
  history: History,
  employment: PaidEmployment,
  changes: Partial<EmploymentDates>,
) {
  const { db } = context;
  const { hiredOn, separatedOn, leavingReason } = employment;
  const before = { hiredOn, separatedOn, leavingReason };
  const after = { ...before, ...changes };
  const isLatest = employment === history.employments.at(-1);
  await setEmploymentDates(db, history, employment, after);
  await reviseEmployees(db, [employee.id], isLatest ? { employmentStatus: statusAfter(employee, after) } : {});
  await followHistory(context, [employee.id]);
  if (employee.role === 'admin') await keepOneAdministrator(db);
  return { before, after };
}

export const separate = (
  context: Context,
  employee: Employee,
  history: History,
  leaving: Omit<EmploymentDates, 'hiredOn'>,
) => changeEmployment(context, employee, history, history.employments.at(-1)!, leaving);

export function refuseAfterFinalPay(employment: PaidEmployment) {
  if (isSettled(employment))
    throw conflict('already_posted', 'Their final pay is posted, so that employment stays ended. Rehire them instead.');
}

export async function takeBackSeparation(context: Context, employee: Employee, history: History) {
  const latest = history.employments.at(-1)!;
  if (!latest.separatedOn) throw conflict('not_separated', 'They have no last day to take back.');
  refuseAfterFinalPay(latest);
  if (employee.payGroupId) await findOpenPayGroup(context.db, employee.payGroupId);
  return changeEmployment(context, employee, history, latest, { separatedOn: null, leavingReason: null });
}
