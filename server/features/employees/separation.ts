import type { Employee } from '@/server/db/schema/employees';
import { employmentAfter } from '@/server/rules/employment';
import { isSettled } from '@/server/rules/pay/final-pay';
import type { LeavingTerms } from '@/server/rules/pay/leaving-pay';
import type { Context } from '@/server/services/context';
import type { Separation } from '@/shared/api/employees';
import { isTransferFrom } from '@/shared/api/employments';
import { NO_LEAVING_PAY } from '@/shared/api/leaving';
import { conflict, invalid } from '@/shared/contract/api-error';
import { isRetirement, LEAVING_CAUSES } from '@/shared/leaving-causes';
import { keepOneAdministrator } from './consequences';
import { setEmploymentDates } from './employment-dates';
import { followHistory } from './follow-history';
import type { EmploymentDates } from './hire';
import type { History, PaidEmployment } from './history';
import { leavingTermsOf, NO_LEAVING_TERMS } from './leaving-terms';
import { refuseBringingBackStaff } from './logins';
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
  leaving?: LeavingTerms,
) {
  const { db } = context;
  const { hiredOn, separatedOn, leavingReason } = employment;
  const before = { hiredOn, separatedOn, leavingReason, ...(leaving && leavingTermsOf(employment)) };
  const after = { ...before, ...changes, ...leaving };
  const isLatest = employment === history.employments.at(-1);
  await refuseBringingBackStaff(context, [employee.id]);
  await setEmploymentDates(db, history, employment, after, leaving);
  await reviseEmployees(db, [employee.id], isLatest ? { employmentStatus: statusAfter(employee, after) } : {});
  await followHistory(context, [employee.id]);
  if (employee.role === 'admin') await keepOneAdministrator(db);
  return { before, after };
}

export function separate(
  context: Context,
  employee: Employee,
  history: History,
  employment: PaidEmployment,
  separation: Separation,
) {
  const { separatedOn, leavingCause, leavingReason } = separation;
  if (!leavingCause) return changeEmployment(context, employee, history, employment, { separatedOn, leavingReason });
  if (isRetirement(leavingCause) && !employee.birthDate) throw invalid({ leavingCause: NO_LEAVING_PAY.no_birth_date });
  // A transfer that pays out their service is still a transfer.
  const next = employmentAfter(history.employments, employment);
  const isTransfer = next && isTransferFrom({ ...employment, separatedOn }, next);
  const dates = { separatedOn, leavingReason: isTransfer ? 'transferred' : LEAVING_CAUSES[leavingCause].reason };
  return changeEmployment(context, employee, history, employment, dates, leavingTermsOf(separation));
}

export function refuseAfterFinalPay(employment: PaidEmployment) {
  if (isSettled(employment))
    throw conflict('already_posted', 'Their final pay is posted, so that employment stays ended. Rehire them instead.');
}

export async function takeBackSeparation(context: Context, employee: Employee, history: History) {
  const latest = history.employments.at(-1)!;
  if (!latest.separatedOn) throw conflict('not_separated', 'They have no last day to take back.');
  refuseAfterFinalPay(latest);
  if (employee.payGroupId) await findOpenPayGroup(context.db, employee.payGroupId);
  return changeEmployment(
    context,
    employee,
    history,
    latest,
    { separatedOn: null, leavingReason: null },
    NO_LEAVING_TERMS,
  );
}
