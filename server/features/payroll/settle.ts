import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { BATCH_ROWS, insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { factChanges } from '@/server/db/schema/fact-changes';
import type { PayPeriod } from '@/server/db/schema/pay-groups';
import { adjustments, deductions, earnings, loanPayments, maternityClaims } from '@/server/db/schema/pay-items';
import { paidSpans, payPositions } from '@/server/db/schema/pay-positions';
import { payslips } from '@/server/db/schema/payslips';
import { recordConversions } from '@/server/features/leave/conversion';
import type { Context } from '@/server/services/context';
import { notify } from '@/server/services/messages';
import { DEDUCTION_KINDS } from '@/shared/api/deductions';
import { EARNING_KINDS } from '@/shared/api/earnings';
import { type LineCode } from '@/shared/api/payslips';
import { batchesOf, codesOf } from '@/shared/collections';
import type { Payee } from './payees';
import type { Settlement } from './settlement';

export type Posted = Settlement & { payslipId: string };

const linesOf = (posted: Posted[], codes: LineCode[]) =>
  posted.flatMap(({ sources, payslipId }) =>
    sources.flatMap(({ code, ...line }) => (codes.includes(code) ? { ...line, payslipId } : [])),
  );

async function recordDaysPaid(db: Db, posted: Posted[]) {
  await insertAll(
    db,
    paidSpans,
    posted.flatMap(({ employeeId, spans }) => spans.map((span) => ({ employeeId, ...span }))),
    { overwrite: [paidSpans.closesAt, paidSpans.span] },
  );
  const positions = posted.map(({ employeeId, payslipId, position }) => ({ employeeId, payslipId, ...position }));
  const { payslipId, paidFrom, paidThrough, closesAt, settledLeaving } = payPositions;
  await insertAll(db, payPositions, positions, {
    overwrite: [payslipId, paidFrom, paidThrough, closesAt, settledLeaving],
  });
}

async function recordDeductions(db: Db, period: PayPeriod, posted: Posted[]) {
  const payments = linesOf(posted, codesOf(DEDUCTION_KINDS)).filter(({ amount }) => amount > 0);
  await insertAll(
    db,
    loanPayments,
    payments.map(({ sourceId, ...payment }) => ({ ...payment, deductionId: sourceId, paidOn: period.payDate })),
  );
  const { balance, arrears, perPeriod, status } = deductions;
  await insertAll(
    db,
    deductions,
    posted.flatMap((each) => each.deductions),
    { overwrite: [balance, arrears, perPeriod, status] },
  );
}

async function recordOtherPay(db: Db, period: PayPeriod, posted: Posted[]) {
  const sourcesOf = (codes: LineCode[]) => linesOf(posted, codes).map(({ sourceId }) => sourceId);
  const [earned, adjusted] = [sourcesOf(codesOf(EARNING_KINDS)), sourcesOf(['adjustment'])];
  if (earned.length) await db.update(earnings).set({ paidThrough: period.end }).where(inArray(earnings.id, earned));
  if (adjusted.length) {
    const theirs = db
      .select({ id: payslips.id })
      .from(payslips)
      .where(and(eq(payslips.payPeriodId, period.id), eq(payslips.employeeId, adjustments.employeeId)));
    await db
      .update(adjustments)
      .set({ payslipId: sql`${theirs}` })
      .where(inArray(adjustments.id, adjusted));
  }
  for (const { sourceId, payslipId } of linesOf(posted, ['maternity_benefit']))
    await db.update(maternityClaims).set({ payslipId }).where(eq(maternityClaims.requestId, sourceId));
  const converted = posted.flatMap(({ employeeId, convertedLeave }) =>
    convertedLeave.map((leave) => ({ ...leave, employeeId })),
  );
  await recordConversions(db, converted, period.end, 'Final pay');
}

/** Claims are few, so a posting holds all that wait rather than look for each batch's. */
export const lockWaitingClaims = (db: Db) =>
  db
    .select({ id: maternityClaims.requestId })
    .from(maternityClaims)
    .where(isNull(maternityClaims.payslipId))
    .for('update');

/** Records all that a batch of payslips uses up, and tells their owners. */
export async function settle(context: Context, period: PayPeriod, posted: Posted[]) {
  const { db } = context;
  await recordDaysPaid(db, posted);
  await recordDeductions(db, period, posted);
  await recordOtherPay(db, period, posted);
  await notify(
    context,
    posted.map(({ employeeId, kind, payslipId }) => ({
      employeeId,
      kind: 'payslip',
      subjectId: payslipId,
      phrase: ['payslip_ready', kind, period.start, period.end],
    })),
  );
}

/**
 * Clears the marks that a posting has dealt with. One that a write has raised since it was read stays for the next run.
 * Call it last, because punches wait on these rows.
 */
export async function clearFactChanges(db: Db, payees: Payee[]) {
  const { employeeId, revision } = factChanges;
  for (const batch of batchesOf(
    payees.filter(({ change }) => change),
    BATCH_ROWS,
  )) {
    const seen = new Map(batch.map(({ id, change }) => [id, change?.revision]));
    const marks = await db
      .select({ employeeId, revision })
      .from(factChanges)
      .where(inArray(employeeId, [...seen.keys()]))
      .for('update');
    const unchanged = marks.filter((mark) => mark.revision === seen.get(mark.employeeId));
    await db.delete(factChanges).where(
      inArray(
        employeeId,
        unchanged.map((mark) => mark.employeeId),
      ),
    );
  }
}
