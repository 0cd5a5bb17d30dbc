import { withDaysPaid } from '@/server/rules/pay/paid-days';
import type { ComputedPayslip, PaidSpan } from '@/server/rules/pay/types';
import { instantOfMinute } from '@/shared/company-time';
import type { PayeeFacts } from './pay-facts';

/** A punch in the window's last minute still belongs to it. */
export const closingOf = ({ closes }: PaidSpan) => instantOfMinute(closes + 1);

function positionAfter({ employment, owedFrom }: PayeeFacts, { spans, kind }: ComputedPayslip) {
  const before = employment.position;
  let closesAt = before?.closesAt ?? null;
  for (const span of spans) if (!closesAt || closingOf(span) > closesAt) closesAt = closingOf(span);
  const settledLeaving = kind === 'final' ? employment.separatedOn : (before?.settledLeaving ?? null);
  return { ...withDaysPaid(before, spans), owedFrom, closesAt, settledLeaving };
}

/** All that a payslip uses up when it is posted. */
export const settlementOf = (facts: PayeeFacts, payslip: ComputedPayslip, serial: number) => ({
  employeeId: facts.employment.employeeId,
  employmentId: facts.employment.id,
  serial,
  isFirst: !facts.employment.position,
  kind: payslip.kind,
  position: positionAfter(facts, payslip),
  earningsThrough: payslip.earningsThrough,
  spans: payslip.spans.map((span) => ({ start: span.start, closesAt: closingOf(span), span })),
  deductions: payslip.deductions,
  /** The lines that pay or take something that HR entered. */
  sources: payslip.lines.flatMap(({ code, sourceId, amount }) => (sourceId ? { code, sourceId, amount } : [])),
  convertedLeave: facts.convertibleLeave,
});

export type Settlement = ReturnType<typeof settlementOf>;
