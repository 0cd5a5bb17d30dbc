import { eq } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import { deductions, loanPayments } from '@/server/db/schema/pay-items';
import { handle } from '@/server/http/handler';
import { today } from '@/server/services/context';
import { markPayChanged } from '@/server/services/fact-changes';
import { noteForUndo, undoably } from '@/server/services/undo/record';
import { loanApi } from '@/shared/api/deductions';
import { invalid, notFound } from '@/shared/contract/api-error';
import { formatDate } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { statusAt } from './deduction-terms';

/** A posting holds the same lock, so that neither works from a balance that the other is moving. */
export async function lockDeduction(db: Db, id: string) {
  const [deduction] = await db.select().from(deductions).where(eq(deductions.id, id)).for('update');
  if (!deduction) throw notFound('deduction');
  return deduction;
}

export const loanPaymentHandlers = [
  handle(loanApi.ledger, ({ db, input }) =>
    db.select().from(loanPayments).where(eq(loanPayments.deductionId, input.id)).orderBy(loanPayments.id),
  ),

  handle(loanApi.payEarly, async (context) => {
    const { db, audit } = context;
    const { id, ...payment } = context.input;
    const loan = await lockDeduction(db, id);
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
