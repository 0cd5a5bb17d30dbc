import type { ComputedPayslip, PaidSpan } from '@/server/rules/pay/types';
import { instantOfMinute } from '@/shared/company-time';
import type { PayeeFacts } from './pay-facts';
import type { Payee } from './payees';

/** A punch in the window's last minute still belongs to it. */
const closingOf = ({ closes }: PaidSpan) => instantOfMinute(closes + 1);

function positionAfter({ position: before, separatedOn }: Payee, { spans, kind }: ComputedPayslip) {
  let { paidFrom = null, paidThrough = null, closesAt = null } = before ?? {};
  for (const span of spans) {
    if (!paidFrom || span.start < paidFrom) paidFrom = span.start;
    if (!paidThrough || span.end > paidThrough) paidThrough = span.end;
    if (!closesAt || closingOf(span) > closesAt) closesAt = closingOf(span);
  }
  const settledLeaving = kind === 'final' ? separatedOn : (before?.settledLeaving ?? null);
  return { paidFrom, paidThrough, closesAt, settledLeaving };
}

/** All that a payslip uses up when it is posted. */
export const settlementOf = ({ employee, convertibleLeave }: PayeeFacts, payslip: ComputedPayslip) => ({
  employeeId: employee.id,
  kind: payslip.kind,
  position: positionAfter(employee, payslip),
  spans: payslip.spans.map((span) => ({ start: span.start, closesAt: closingOf(span), span })),
  deductions: payslip.deductions,
  /** The lines that pay or take something that HR entered. */
  sources: payslip.lines.flatMap(({ code, sourceId, amount }) => (sourceId ? { code, sourceId, amount } : [])),
  convertedLeave: convertibleLeave,
});

export type Settlement = ReturnType<typeof settlementOf>;
