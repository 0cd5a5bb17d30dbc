import { eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { deductions, loanPayments } from '@/server/db/schema/pay-items';
import type { Replaced } from '@/server/db/stored/undo';
import { statusAt } from '@/server/features/pay-items/deduction-terms';
import { lockDeduction } from '@/server/features/pay-items/loan-payments';
import { type Context, today } from '@/server/services/context';
import { markPayChanged } from '@/server/services/fact-changes';
import { notePayRemoved } from '@/server/services/pay-changes/record';
import { formatDate } from '@/shared/format';
import { formatPeso } from '@/shared/money';

type Payment = NonNullable<Replaced['payment']>;

const findPayment = async (db: Db, id: string) =>
  (await db.select().from(loanPayments).where(eq(loanPayments.id, id)))[0]!;

export async function describeReversal(db: Db, { id }: Payment) {
  const { amount, paidOn } = await findPayment(db, id);
  return [
    `Reverses the payment of ${formatDate(paidOn)}, so ${formatPeso(amount)} is owed again`,
    'Keeps the payment and its reversal on the ledger',
  ];
}

/** The ledger only grows, so the payment stays and a second line cancels it. */
export async function reversePayment(context: Context, { id, arrearsPaid, wasStopped }: Payment) {
  const { db } = context;
  const { deductionId, amount, paidOn } = await findPayment(db, id);
  const loan = await lockDeduction(db, deductionId);
  const balance = loan.balance + amount;
  const status = loan.status === 'paid' && wasStopped ? 'stopped' : statusAt(balance, loan);
  await db.insert(loanPayments).values({
    deductionId,
    source: 'reversal',
    paidOn: today(context),
    amount: -amount,
    note: `Of the early payment of ${formatDate(paidOn)}`,
  });
  await db
    .update(deductions)
    .set({ balance, arrears: loan.arrears + arrearsPaid, status })
    .where(eq(deductions.id, deductionId));
  notePayRemoved(db, 'loan_payment', [{ ...loan, amount }]);
  await markPayChanged(db, [loan.employeeId], loan.startDate);
}
