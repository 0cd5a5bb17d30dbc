import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { BATCH_ROWS, insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { factChanges } from '@/server/db/schema/fact-changes';
import type { PayPeriod } from '@/server/db/schema/pay-groups';
import { adjustments, deductions, earnings, loanPayments, maternityClaims } from '@/server/db/schema/pay-items';
import { paidSpans, payPositions } from '@/server/db/schema/pay-positions';
import { payslips } from '@/server/db/schema/payslips';
import { recordConversions } from '@/server/features/leave/conversion';
import type { PaidSpan } from '@/server/rules/pay/types';
import type { Context } from '@/server/services/context';
import { notify } from '@/server/services/messages';
import { DEDUCTION_KINDS } from '@/shared/api/deductions';
import { EARNING_KINDS } from '@/shared/api/earnings';
import { type LineCode, PAYSLIP_KINDS } from '@/shared/api/payslips';
import { batchesOf, codesOf } from '@/shared/collections';
import { instantOfMinute } from '@/shared/company-time';
import { formatRange } from '@/shared/format';
import type { Computed } from './compute';
import type { Payee } from './payees';

interface Posted {
  facts: Pick<Computed['facts'], 'employee' | 'convertibleLeave'>;
  payslip: Computed['payslip'];
  payslipId: string;
}

/** A punch in the window's last minute still belongs to it. */
const closingOf = ({ closes }: PaidSpan) => instantOfMinute(closes + 1);

const linesOf = (posted: Posted[], codes: LineCode[]) =>
  posted.flatMap(({ payslip, payslipId }) =>
    payslip.lines.flatMap(({ code, sourceId, amount }) =>
      sourceId && codes.includes(code) ? { sourceId, amount, payslipId } : [],
    ),
  );

function positionAfter({ facts: { employee }, payslip: { spans, kind }, payslipId }: Posted) {
  const before = employee.position;
  let { paidFrom = null, paidThrough = null, closesAt = null } = before ?? {};
  for (const span of spans) {
    if (!paidFrom || span.start < paidFrom) paidFrom = span.start;
    if (!paidThrough || span.end > paidThrough) paidThrough = span.end;
    if (!closesAt || closingOf(span) > closesAt) closesAt = closingOf(span);
  }
  const settledLeaving = kind === 'final' ? employee.separatedOn : (before?.settledLeaving ?? null);
  return { employeeId: employee.id, payslipId, paidFrom, paidThrough, closesAt, settledLeaving };
}

async function recordDaysPaid(db: Db, posted: Posted[]) {
  const spans = posted.flatMap(({ facts, payslip }) =>
    payslip.spans.map((span) => ({
      employeeId: facts.employee.id,
      start: span.start,
      closesAt: closingOf(span),
      span,
    })),
  );
  await insertAll(db, paidSpans, spans, { overwrite: [paidSpans.closesAt, paidSpans.span] });
  const { payslipId, paidFrom, paidThrough, closesAt, settledLeaving } = payPositions;
  await insertAll(db, payPositions, posted.map(positionAfter), {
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
    posted.flatMap(({ payslip }) => payslip.deductions),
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
  const converted = posted.flatMap(({ facts }) =>
    facts.convertibleLeave.map((leave) => ({ ...leave, employeeId: facts.employee.id })),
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
  const dates = formatRange(period);
  await notify(
    context,
    posted.map(({ facts, payslip: { kind }, payslipId }) => ({
      employeeId: facts.employee.id,
      kind: 'payslip',
      subjectId: payslipId,
      title: 'Your payslip is ready',
      body: kind === 'regular' ? `For ${dates}` : `${PAYSLIP_KINDS[kind]}, ${dates}`,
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
