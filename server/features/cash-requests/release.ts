import { eq } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import { cashRequests } from '@/server/db/schema/cash-requests';
import { deductions, earnings } from '@/server/db/schema/pay-items';
import { nameOf } from '@/server/features/employees/lookup';
import { hasPayments, saveDeductions } from '@/server/features/pay-items/deduction-terms';
import { saveEarnings } from '@/server/features/pay-items/earnings';
import { lockDeduction } from '@/server/features/pay-items/loan-payments';
import { markItemChanged } from '@/server/features/pay-items/mark-changed';
import { findProspects } from '@/server/features/pay-items/prospects';
import { auditEntryOf } from '@/server/features/requests/audit-entry';
import { refuseIfReleased } from '@/server/features/requests/cash';
import { moveOn } from '@/server/features/requests/decide';
import { recordEvent } from '@/server/features/requests/events';
import { earningFor, loanFor, payslipsPaying, payslipsRepaying } from '@/server/rules/pay/cash-requests';
import type { Change } from '@/server/services/audit';
import { type Context, today } from '@/server/services/context';
import { markPayChanged } from '@/server/services/fact-changes';
import { askFirst } from '@/server/services/trial';
import { REQUEST_STATUSES } from '@/shared/api/requests';
import { addDays, type CalendarDate } from '@/shared/calendar';
import { conflict, invalid, noEffect } from '@/shared/contract/api-error';
import { formatDate } from '@/shared/format';
import type { MessagePhrase } from '@/shared/message-wording';
import type { CashRequest } from './lookup';

type Staff = Context & { actor: { employeeId: string } };

/** Cash is often handed over first, and its request filed afterwards. */
const MOST_DAYS_BEFORE_FILING = 31;

function refuseUnlessApproved({ employee, request: { status } }: CashRequest) {
  if (status !== 'approved')
    throw conflict(
      'not_approved',
      `${nameOf(employee)}’s request is not approved. It is now: ${REQUEST_STATUSES[status]}.`,
    );
}

function refuseHandOverDate(context: Context, { request }: CashRequest, handedOverOn: CalendarDate) {
  const earliest = addDays(request.dateFrom, request.type === 'cash_advance' ? -MOST_DAYS_BEFORE_FILING : 0);
  if (handedOverOn > today(context)) throw invalid({ handedOverOn: 'Record this once they have the money.' });
  if (handedOverOn < earliest) throw invalid({ handedOverOn: `Choose a day from ${formatDate(earliest)} on.` });
}

async function startLoan(db: Db, { employee, cash }: CashRequest, handedOverOn: CalendarDate | null) {
  if (!handedOverOn) throw invalid({ handedOverOn: 'Choose the day on which they got the cash.' });
  const prospects = await findProspects(db, cash);
  const loan = loanFor({ ...cash, instalments: cash.instalments!, handedOverOn }, prospects);
  if (!loan) throw noEffect('handedOverOn', `${nameOf(employee)} has no payslip left that could repay this.`);
  const last = payslipsRepaying(loan, prospects).at(-1);
  if (last?.final) askFirst(db, ['advance_to_leaver', nameOf(employee), last.amount]);
  const [saved] = await saveDeductions(db, [loan]);
  await markPayChanged(db, [employee.id], loan.startDate);
  return { deductionId: saved!.id };
}

async function addToPayslip(db: Db, { employee, request, cash }: CashRequest) {
  const prospects = await findProspects(db, cash);
  const earning = { ...earningFor({ ...cash, reason: request.reason }, prospects), id: newId() };
  if (!payslipsPaying(earning, prospects).length)
    throw noEffect(
      'handedOverOn',
      `${nameOf(employee)} has no payslip that could pay this. Hand the money over instead.`,
    );
  await saveEarnings(db, [earning]);
  await markPayChanged(db, [employee.id], earning.startDate);
  return { earningId: earning.id };
}

function newsOfRelease({ request }: CashRequest, handedOverOn: CalendarDate | null): MessagePhrase {
  if (!handedOverOn) return ['reimbursement_on_payslip', request.dateFrom];
  return request.type === 'cash_advance'
    ? ['advance_handed_over', handedOverOn]
    : ['reimbursement_handed_over', request.dateFrom, handedOverOn];
}

/** Makes the loan of an advance, or the earning of a reimbursement that was not handed over. */
export async function release(context: Staff, found: CashRequest, handedOverOn: CalendarDate | null): Promise<Change> {
  const { db, clock, actor } = context;
  const { employee, request, cash } = found;
  refuseUnlessApproved(found);
  if (cash.releasedAt) throw conflict('already_released', `${nameOf(employee)}’s request is already released.`);
  if (handedOverOn) refuseHandOverDate(context, found, handedOverOn);
  if (cash.claimedBefore) askFirst(db, ['claimed_before', nameOf(employee), cash.amount]);

  let payItem = {};
  if (request.type === 'cash_advance') payItem = await startLoan(db, found, handedOverOn);
  else if (!handedOverOn) payItem = await addToPayslip(db, found);
  await db
    .update(cashRequests)
    .set({ ...payItem, handedOverOn, releasedAt: clock.now() })
    .where(eq(cashRequests.requestId, request.id));
  const news = newsOfRelease(found, handedOverOn);
  await recordEvent(context, request, { kind: 'released', actorId: actor.employeeId }, { news });
  return { ...auditEntryOf({ employee, after: request }), after: { amount: cash.amount, handedOverOn } };
}

async function removeLoan(context: Context, id: string) {
  const { db } = context;
  const loan = await lockDeduction(db, id);
  if (await hasPayments(db, id))
    throw conflict(
      'in_use',
      'Some of this advance is already repaid, so it stands. Open its loan to record cash that came back, or to stop deducting.',
    );
  await db.delete(deductions).where(eq(deductions.id, id));
  await markItemChanged(context, 'deduction', { before: loan });
}

async function removeEarning(context: Context, id: string) {
  const { db } = context;
  const [earning] = await db.select().from(earnings).where(eq(earnings.id, id)).for('update');
  if (earning!.paidThrough)
    throw conflict(
      'in_use',
      'A posted payslip has paid this, so it stands. To get the money back, add a company loan under Deductions.',
    );
  await db.delete(earnings).where(eq(earnings.id, id));
  await markItemChanged(context, 'earning', { before: earning });
}

/** For a release that was a mistake. The request then waits for payroll again. */
export async function recall(context: Staff, { employee, request, cash }: CashRequest): Promise<Change> {
  const { amount, handedOverOn, deductionId, earningId } = cash;
  if (!cash.releasedAt) throw conflict('not_released', 'This is not released, so there is nothing to take back.');
  await context.db
    .update(cashRequests)
    .set({ releasedAt: null, handedOverOn: null, deductionId: null, earningId: null })
    .where(eq(cashRequests.requestId, request.id));
  if (deductionId) await removeLoan(context, deductionId);
  if (earningId) await removeEarning(context, earningId);
  const event = { kind: 'recalled' as const, actorId: context.actor.employeeId };
  await recordEvent(context, request, event, { news: ['cash_release_recalled'] });
  return { ...auditEntryOf({ employee, after: request }), before: { amount, handedOverOn }, after: undefined };
}

export async function cancel(context: Staff, found: CashRequest, remark: string): Promise<Change> {
  const { employee, request, cash } = found;
  refuseUnlessApproved(found);
  await refuseIfReleased(context.db, cash);
  const cancelled = await moveOn(context, request, { status: 'cancelled' });
  await recordEvent(context, cancelled, { kind: 'cancelled', actorId: context.actor.employeeId, remark });
  return auditEntryOf({ employee, before: request, after: cancelled, remark });
}
