import { and, eq, inArray, isNull, lt, or, sql } from 'drizzle-orm';
import { insertAll, valueByKey } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { brokenUniqueKey } from '@/server/db/errors';
import { employments } from '@/server/db/schema/employments';
import type { PayPeriod } from '@/server/db/schema/pay-groups';
import { adjustments, deductions, earnings, loanPayments } from '@/server/db/schema/pay-items';
import { paidSpans, payPositions } from '@/server/db/schema/pay-positions';
import { payslips } from '@/server/db/schema/payslips';
import { isWaitingClaim, sssClaims } from '@/server/db/schema/sss-benefits';
import { recordConversions } from '@/server/features/leave/conversion';
import { recordSharesPaid } from '@/server/features/service-charges/stored-shares';
import { BENEFIT_CODES } from '@/server/rules/pay/sss-pay';
import type { Context } from '@/server/services/context';
import { notify } from '@/server/services/messages';
import { DEDUCTION_KINDS } from '@/shared/api/deductions';
import { EARNING_KINDS } from '@/shared/api/earnings';
import { type LineCode } from '@/shared/api/payslips';
import { codesOf, groupBy } from '@/shared/collections';
import { conflict } from '@/shared/contract/api-error';
import { setOffAgainstHeldPay } from './held-pay';
import type { Settlement } from './settlement';

export type Posted = Settlement & { payslipId: string };

const linesOf = (posted: Posted[], codes: LineCode[]) =>
  posted.flatMap(({ sources, payslipId }) =>
    sources.flatMap(({ code, ...line }) => (codes.includes(code) ? { ...line, payslipId } : [])),
  );

/** The database refuses a payslip that started from the same one as another, which a second pay group posted meanwhile. */
async function numberPayslips(db: Db, posted: Posted[]) {
  const serials = posted.map(({ payslipId, serial }): [string, number] => [payslipId, serial]);
  try {
    await db
      .update(payslips)
      .set({ serial: valueByKey(payslips.id, serials) })
      .where(
        inArray(
          payslips.id,
          posted.map(({ payslipId }) => payslipId),
        ),
      );
  } catch (error) {
    if (brokenUniqueKey(error) !== 'payslips_in_series') throw error;
    throw conflict(
      'posted_meanwhile',
      'Another pay group has just paid some of these people. Compute this draft again.',
    );
  }
}

/** Holds the employments until the posting ends, so that none is taken back from under its payslip. */
async function holdEmployments(db: Db, posted: Posted[]) {
  const ids = posted.flatMap(({ employmentId, isFirst }) => (isFirst ? employmentId : []));
  if (!ids.length) return;
  const held = await db
    .select({ id: employments.id })
    .from(employments)
    .where(inArray(employments.id, ids))
    .for('update');
  if (held.length < ids.length)
    throw conflict('edited_meanwhile', 'An employment was just taken back. Compute this draft again.');
}

async function recordDaysPaid(db: Db, posted: Posted[]) {
  await insertAll(
    db,
    paidSpans,
    posted.flatMap(({ employeeId, employmentId, spans }) =>
      spans.map((span) => ({ employeeId, employmentId, ...span })),
    ),
    { overwrite: [paidSpans.closesAt, paidSpans.span] },
  );
  const positions = posted.map(({ employeeId, employmentId, payslipId, position }) => ({
    employeeId,
    employmentId,
    payslipId,
    ...position,
  }));
  const { payslipId, owedFrom, paidFrom, paidThrough, gaps, closesAt, settledLeaving } = payPositions;
  await insertAll(db, payPositions, positions, {
    overwrite: [payslipId, owedFrom, paidFrom, paidThrough, gaps, closesAt, settledLeaving],
  });
}

async function recordDeductions(db: Db, period: PayPeriod, posted: Posted[]) {
  const payments = linesOf(posted, codesOf(DEDUCTION_KINDS)).filter(({ amount }) => amount > 0);
  await insertAll(
    db,
    loanPayments,
    payments.map(({ sourceId, ...payment }) => ({ ...payment, deductionId: sourceId, paidOn: period.payDate })),
  );
  const { balance, arrears, arrearsPerPeriod, perPeriod, status } = deductions;
  await insertAll(
    db,
    deductions,
    posted.flatMap((each) => each.deductions),
    { overwrite: [balance, arrears, arrearsPerPeriod, perPeriod, status] },
  );
}

async function recordOtherPay(db: Db, posted: Posted[]) {
  for (const [through, alike] of groupBy(posted, ({ earningsThrough }) => earningsThrough)) {
    const earned = linesOf(alike, codesOf(EARNING_KINDS)).map(({ sourceId }) => sourceId);
    const isBehind = or(isNull(earnings.paidThrough), lt(earnings.paidThrough, through));
    if (earned.length)
      await db
        .update(earnings)
        .set({ paidThrough: through })
        .where(and(inArray(earnings.id, earned), isBehind));
  }
  const adjusted = linesOf(posted, ['adjustment']).map(({ sourceId, payslipId }): [string, string] => [
    sourceId,
    payslipId,
  ]);
  if (adjusted.length)
    await db
      .update(adjustments)
      .set({ payslipId: valueByKey(adjustments.id, adjusted) })
      .where(
        inArray(
          adjustments.id,
          adjusted.map(([id]) => id),
        ),
      );
  const converted = posted.flatMap(({ convertedLeave, payslipId }) =>
    convertedLeave.map((days) => ({ ...days, payslipId })),
  );
  await recordConversions(db, converted);
}

async function recordSssClaims(db: Db, posted: Posted[]) {
  const { requestId, days, paidBenefit, paidTopUp } = sssClaims;
  for (const { sourceId, payslipId, amount } of linesOf(posted, Object.values(BENEFIT_CODES)))
    await db
      .update(sssClaims)
      .set({ payslipId, paidDays: sql`${days}`, paidBenefit: sql`${paidBenefit} + ${amount}` })
      .where(eq(requestId, sourceId));
  for (const { sourceId, amount } of linesOf(posted, ['maternity_top_up']))
    await db
      .update(sssClaims)
      .set({ paidTopUp: sql`${paidTopUp} + ${amount}` })
      .where(eq(requestId, sourceId));
}

const sharesPaidBy = (posted: Posted[]) =>
  posted.flatMap((payslip) =>
    linesOf([payslip], ['service_charge']).map(({ sourceId }) => ({
      poolId: sourceId,
      employmentId: payslip.employmentId,
    })),
  );

/** Claims are few, so a posting holds all that wait rather than look for each batch's. */
export const lockWaitingClaims = (db: Db) =>
  db.select({ id: sssClaims.requestId }).from(sssClaims).where(isWaitingClaim).for('update');

/** Records all that a batch of payslips uses up, and tells their owners. */
export async function settle(context: Context, period: PayPeriod, posted: Posted[]) {
  const { db } = context;
  if (!posted.length) return;
  await holdEmployments(db, posted);
  await numberPayslips(db, posted);
  await recordDaysPaid(db, posted);
  await recordDeductions(db, period, posted);
  await recordOtherPay(db, posted);
  await recordSssClaims(db, posted);
  await recordSharesPaid(db, sharesPaidBy(posted));
  if (period.kind === 'off_cycle')
    await setOffAgainstHeldPay(
      db,
      posted.map(({ payslipId }) => payslipId),
    );
  await notify(
    context,
    posted.map(({ employeeId, kind, payslipId }) => ({
      employeeId,
      kind: 'payslip',
      subjectId: payslipId,
      phrase: ['payslip_ready', kind, period.start, period.end, period.year],
    })),
  );
}
