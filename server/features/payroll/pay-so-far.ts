import { and, eq } from 'drizzle-orm';
import { employees } from '@/server/db/schema/employees';
import { isPending, requests } from '@/server/db/schema/requests';
import { findEmployee } from '@/server/features/employees/lookup';
import { loadLaw } from '@/server/features/law/tables';
import { findPayGroup, postedThroughOf } from '@/server/features/pay-groups/periods';
import { handle } from '@/server/http/handler';
import { isEmployedIn } from '@/server/rules/employment';
import { payAtStake } from '@/server/rules/pay/at-stake';
import { citationsFor, cutoffOf } from '@/server/rules/pay/cutoff';
import { earningsDue } from '@/server/rules/pay/earnings';
import { unpaidSpanOf } from '@/server/rules/pay/spans';
import { daysOfSpan, timePay } from '@/server/rules/pay/time-pay';
import { today } from '@/server/services/context';
import { payslipApi } from '@/shared/api/payslips';
import { addDays, earlierOf } from '@/shared/calendar';
import { minuteOf } from '@/shared/company-time';
import { totalOf } from '@/shared/money';
import { periodHolding } from '@/shared/pay-calendar';
import { wordLines } from '@/shared/pay-wording/lines';
import { presentPunches } from './evidence';
import { loadPayItems } from './pay-facts';
import { loadPayees } from './payees';
import { loadTimeFacts } from './time-facts';

/** Pay for time and recurring earnings, to date. One-off pay stays out, so that HR announces a bonus before the app does. */
export const paySoFarHandler = handle(payslipApi.soFar, async (context) => {
  const { db, clock, actor } = context;
  const { id, payGroupId } = await findEmployee(db, actor.employeeId);
  if (!payGroupId || actor.hasLeft) return [];
  const group = await findPayGroup(db, payGroupId);
  const [[payee], postedThrough, law, [allEarnings], pending] = await Promise.all([
    loadPayees(db, eq(employees.id, id)),
    postedThroughOf(db, group),
    loadLaw(db),
    loadPayItems(db, [id]),
    db
      .select()
      .from(requests)
      .where(and(eq(requests.employeeId, id), isPending)),
  ]);
  const employee = payee!;
  const date = today(context);
  const { position } = employee;
  const current = periodHolding(group, date);
  const unpaid = [current, periodHolding(group, addDays(current.start, -1))]
    .filter(({ start }) => start > postedThrough)
    .map((period) => cutoffOf({ ...period, group, kind: 'regular' }, postedThrough, law))
    .map((cutoff) => ({
      id,
      cutoff,
      span: { ...unpaidSpanOf(cutoff, employee, position), end: earlierOf(cutoff.end, date) },
    }))
    .filter(({ span }) => span.start <= span.end && isEmployedIn(span, employee));
  const { timeOf, approvalsOf } = await loadTimeFacts(db, unpaid, minuteOf(clock.now()));
  const earnings = (allEarnings.get(id) ?? []).filter(({ recurring }) => recurring);

  return unpaid.flatMap(({ cutoff, span }) => {
    const time = timeOf(span);
    const days = daysOfSpan(time);
    if (!days.some(({ punches, paidLeaveDays }) => punches.length || paidLeaveDays)) return [];
    const recurring = earningsDue({ earnings, employee, position, past: [] }, cutoff).filter(
      ({ missedIn }) => !missedIn,
    );
    const lines = [...timePay(time, law), ...recurring].map(({ line }) => line);
    return {
      start: cutoff.start,
      end: cutoff.end,
      payDate: cutoff.payDate,
      through: span.end,
      lines: wordLines(lines),
      gross: totalOf(lines),
      days: days.map(({ record }) => presentPunches(record)),
      approvals: approvalsOf(id, days),
      citations: citationsFor(cutoff),
      atStake: payAtStake(span, timeOf, law).map((stake) => ({
        ...stake,
        pendingRequestId: pending.find(({ type, dateFrom }) => type === stake.type && dateFrom === stake.date)?.id,
      })),
    };
  });
});
