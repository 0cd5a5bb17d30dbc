import { and, eq, ne } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { payslips } from '@/server/db/schema/payslips';
import { findHistory } from '@/server/features/employees/history';
import { about, findEmployee } from '@/server/features/employees/lookup';
import { findPayGroup, findPeriod } from '@/server/features/pay-groups/periods';
import { saveDeductions } from '@/server/features/pay-items/deduction-terms';
import { loadHeldPay } from '@/server/features/pay-items/held-final-pay';
import { handle } from '@/server/http/handler';
import { employmentAfter } from '@/server/rules/employment';
import { isSettled } from '@/server/rules/pay/final-pay';
import { type Context, today } from '@/server/services/context';
import { reachOf } from '@/server/services/reach';
import { hasPayGroup } from '@/shared/access';
import { deductionFields } from '@/shared/api/deductions';
import { leavingApi } from '@/shared/api/leaving';
import { laterOf } from '@/shared/calendar';
import { conflict, forbidden, invalid, notFound } from '@/shared/contract/api-error';
import { formatPeso } from '@/shared/money';
import { computeOneAgain, findUnpostedPeriod } from './draft';
import { addSpecialRun } from './special-runs';

type HeldPayslip = typeof payslips.$inferSelect;

async function findLastDay(db: Db, { employeeId, employmentId }: HeldPayslip, { forLoan }: { forLoan: boolean }) {
  const { employments } = await findHistory(db, employeeId);
  const employment = employments.find(({ id }) => id === employmentId)!;
  if (!isSettled(employment))
    throw conflict('not_settled', 'Their last day changed after this was posted. Post their next payslip first.');
  if (forLoan && employmentAfter(employments, employment)?.carriesLoans)
    throw conflict('loans_carried', 'Their loans went with their transfer. Add this under Loans and deductions.');
  return employment.separatedOn;
}

/** Several deductions share one run, for as long as it is not posted. */
async function openRunFor(context: Context, { employeeId, payDate }: HeldPayslip, payGroupId: string) {
  const { db } = context;
  const unposted = await db
    .select()
    .from(payPeriods)
    .where(
      and(eq(payPeriods.payGroupId, payGroupId), eq(payPeriods.kind, 'off_cycle'), ne(payPeriods.status, 'posted')),
    );
  const { id } =
    unposted.find(({ employeeIds }) => employeeIds?.join() === employeeId) ??
    (await addSpecialRun(db, {
      payGroupId,
      kind: 'off_cycle',
      payDate: laterOf(payDate, today(context)),
      year: null,
      employeeIds: [employeeId],
    }));
  return findUnpostedPeriod(db, id, { lock: true });
}

export const clearanceHandler = handle(leavingApi.deduct, async (context) => {
  const { db } = context;
  const { id, name, amount } = context.input;
  const [payslip] = await db.select().from(payslips).where(eq(payslips.id, id));
  if (!payslip) throw notFound('payslip');
  const { payGroupId } = await findPeriod(db, payslip.payPeriodId);
  if (!hasPayGroup(reachOf(context), payGroupId)) throw notFound('payslip');
  if (amount && !hasPayGroup(reachOf(context, 'pay'), payGroupId))
    throw forbidden('Your role can take only what is already on record. Someone who sets pay items can add this.');
  const { employeeId, employmentId } = payslip;
  const group = await findPayGroup(db, payGroupId, { lock: true });
  const held = (await loadHeldPay(db, [employeeId]))(employmentId);
  if (!held)
    throw conflict('not_held', 'Deductions come only off posted final pay that is on hold and was in no bank file.');
  const lastDay = await findLastDay(db, payslip, { forLoan: amount !== null });
  const run = await openRunFor(context, payslip, group.id);

  async function draftNet() {
    await computeOneAgain(context, { ...run, computedAt: context.clock.now() }, employeeId);
    const [draft] = await db
      .select({ net: payslips.net })
      .from(payslips)
      .where(and(eq(payslips.payPeriodId, run.id), eq(payslips.employmentId, employmentId)));
    return draft?.net;
  }

  const netSoFar = await draftNet();
  if (amount) {
    const left = held + (netSoFar ?? 0);
    if (amount > left) throw invalid({ amount: `Only ${formatPeso(left)} of their held pay is left.` });
    const loan = { employeeId, name, principal: amount, openingBalance: amount, startDate: lastDay, endDate: lastDay };
    await saveDeductions(db, [deductionFields.parse(loan)]);
    await draftNet();
  } else if (netSoFar === undefined) throw invalid({ amount: 'They owe nothing that is on record. Enter the amount.' });
  context.audit({ ...about(await findEmployee(db, employeeId)), payGroupId, after: { name, amount } });
  return run;
});
