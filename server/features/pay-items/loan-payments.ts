import { and, eq } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import { deductions, loanPayments } from '@/server/db/schema/pay-items';
import { findHiddenPayslips } from '@/server/features/pay-groups/pay-outside';
import { handle } from '@/server/http/handler';
import { type Context, today } from '@/server/services/context';
import { markPayChanged } from '@/server/services/fact-changes';
import { notePayAdded } from '@/server/services/pay-changes/record';
import { refuseOutOfReach } from '@/server/services/reach';
import { noteForUndo, undoably } from '@/server/services/undo/record';
import { loanApi } from '@/shared/api/deductions';
import { idsOf } from '@/shared/collections';
import { invalid, notFound } from '@/shared/contract/api-error';
import { formatDate } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { statusAt } from './deduction-terms';
import { ITEM_REACH } from './item-reach';

type Payment = typeof loanPayments.$inferSelect;

/** A posting holds the same lock, so that neither works from a balance that the other is moving. */
export async function lockDeduction(db: Db, id: string) {
  const [deduction] = await db.select().from(deductions).where(eq(deductions.id, id)).for('update');
  if (!deduction) throw notFound('deduction');
  return deduction;
}

export async function lockDeductionInReach(context: Context, id: string) {
  const deduction = await lockDeduction(context.db, id);
  await refuseOutOfReach(context, deduction.employeeId, { noun: 'deduction' });
  return deduction;
}

export async function findDeductionInReach(context: Context, id: string) {
  const [deduction] = await context.db
    .select()
    .from(deductions)
    .where(and(eq(deductions.id, id), ITEM_REACH.deductions.reach(context)));
  if (!deduction) throw notFound('deduction');
  return deduction;
}

/** What hidden payslips took in a row is one entry, so that the ledger still adds up to the balance. */
function withHiddenTogether(payments: Payment[], hiddenPayslipIds: (string | null)[]) {
  const shown: Payment[] = [];
  let together: Payment | undefined;
  for (const payment of payments) {
    if (!hiddenPayslipIds.includes(payment.payslipId)) {
      together = undefined;
      shown.push(payment);
    } else if (together) {
      together.amount += payment.amount;
      together.paidOn = payment.paidOn;
    } else {
      together = { ...payment, payslipId: null, note: 'All that another pay group took up to this day' };
      shown.push(together);
    }
  }
  return shown;
}

export const loanPaymentHandlers = [
  handle(loanApi.ledger, async (context) => {
    const { id, employeeId } = await findDeductionInReach(context, context.input.id);
    const payments = await context.db
      .select()
      .from(loanPayments)
      .where(eq(loanPayments.deductionId, id))
      .orderBy(loanPayments.id);
    return withHiddenTogether(payments, idsOf(await findHiddenPayslips(context, employeeId)));
  }),

  handle(loanApi.payEarly, async (context) => {
    const { db, audit } = context;
    const { id, ...payment } = context.input;
    const loan = await lockDeductionInReach(context, id);
    const balance = loan.balance - payment.amount;
    if (balance < 0) throw invalid({ amount: `Only ${formatPeso(loan.balance)} is owed.` });
    if (payment.paidOn > today(context)) throw invalid({ paidOn: 'Record a payment once it has been made.' });
    if (payment.paidOn < loan.startDate)
      throw invalid({ paidOn: `This is before the loan starts, on ${formatDate(loan.startDate)}.` });
    const arrearsPaid = Math.min(loan.arrears, payment.amount);
    const { undoId } = await undoably(context, { kind: 'early_payment', subject: loan.name }, async () => {
      const paymentId = newId();
      await db.insert(loanPayments).values({ ...payment, id: paymentId, deductionId: id, source: 'early' });
      await db
        .update(deductions)
        .set({ balance, arrears: loan.arrears - arrearsPaid, status: statusAt(balance, loan) })
        .where(eq(deductions.id, id));
      noteForUndo(db, loan.employeeId, {
        payment: { id: paymentId, arrearsPaid, wasStopped: loan.status === 'stopped' },
      });
    });
    notePayAdded(db, 'loan_payment', [{ ...loan, ...payment }]);
    await markPayChanged(db, [loan.employeeId], loan.startDate);
    audit({
      subject: loan.name,
      employeeId: loan.employeeId,
      before: { balance: loan.balance },
      after: { balance, ...payment },
    });
    return { undoId };
  }),
];
