import { and, eq, gte, or } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { type Employee, employeeRates, employeeSchedules } from '@/server/db/schema/employees';
import { employeeTerms, employments } from '@/server/db/schema/employments';
import { leaveEntries } from '@/server/db/schema/leave';
import { employmentBefore } from '@/server/rules/employment';
import type { Context } from '@/server/services/context';
import { markFactsChanged } from '@/server/services/fact-changes';
import { notePayRemoved } from '@/server/services/pay-changes/record';
import { isTransferFrom } from '@/shared/api/employments';
import { conflict } from '@/shared/contract/api-error';
import { LEAVING_CAUSES } from '@/shared/leaving-causes';
import type { History, PaidEmployment } from './history';
import { leavingTermsOf } from './leaving-terms';
import { reviseEmployees } from './revise';
import { changeEmployment, refuseAfterFinalPay } from './separation';

/** Those that it started with, and its later pay groups, which may be another employer's. */
async function removeTermsOf(db: Db, { employeeId, hiredOn }: PaidEmployment) {
  const { term, from } = employeeTerms;
  for (const table of [employeeRates, employeeSchedules])
    await db.delete(table).where(and(eq(table.employeeId, employeeId), eq(table.from, hiredOn)));
  await db
    .delete(employeeTerms)
    .where(
      and(
        eq(employeeTerms.employeeId, employeeId),
        or(eq(from, hiredOn), and(eq(term, 'payGroupId'), gte(from, hiredOn))),
      ),
    );
}

/** A separation that a transfer was made out of stays. Any other last day had gone along to the new employer. */
function endBeforeTransfer(earlier: PaidEmployment, later: PaidEmployment) {
  const leavingReason = earlier.leavingCause && LEAVING_CAUSES[earlier.leavingCause].reason;
  return leavingReason && leavingReason !== 'transferred' ? { ...earlier, leavingReason } : later;
}

/** Undoes the latest rehire or transfer. After a transfer, the employment before it goes on. */
export async function takeBackEmployment(
  context: Context,
  employee: Employee,
  history: History,
  employment: PaidEmployment,
) {
  const { db } = context;
  const earlier = employmentBefore(history.employments, employment);
  if (employment !== history.employments.at(-1))
    throw conflict('not_latest', 'Take back their later employment first.');
  if (!earlier) throw conflict('only_employment', 'This is their only employment. Delete the employee instead.');
  if (employment.position)
    throw conflict('already_posted', 'This employment has a posted payslip. Record a separation instead.');
  const wasTransfer = isTransferFrom(earlier, employment);
  if (wasTransfer) refuseAfterFinalPay(earlier);

  if (employment.carriesLeave)
    await db.update(leaveEntries).set({ employmentId: earlier.id }).where(eq(leaveEntries.employmentId, employment.id));
  await db.delete(employments).where(eq(employments.id, employment.id));
  await removeTermsOf(db, employment);
  notePayRemoved(db, 'rehire', [employment]);
  await markFactsChanged(db, [employee.id], employment.hiredOn);
  const job = earlier.lastStatus ? { position: earlier.lastPosition, employmentStatus: earlier.lastStatus } : {};
  await reviseEmployees(db, [employee.id], job);
  const end = wasTransfer ? endBeforeTransfer(earlier, employment) : earlier;
  const { separatedOn, leavingReason } = end;
  const remaining = { ...history, employments: history.employments.slice(0, -1) };
  await changeEmployment(
    context,
    { ...employee, ...job },
    remaining,
    earlier,
    { separatedOn, leavingReason },
    leavingTermsOf(end),
  );
}
