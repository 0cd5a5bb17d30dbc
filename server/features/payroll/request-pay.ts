import type { Employee } from '@/server/db/schema/employees';
import { previewRequest } from '@/server/features/requests/preview';
import { handle } from '@/server/http/handler';
import { withNeighbours } from '@/server/rules/attendance/attendance';
import { LOOK_BACK_DAYS } from '@/server/rules/pay/holiday-pay';
import type { ComputeDays } from '@/server/rules/pay/outlook';
import { asIfApproved } from '@/server/rules/requests/effect';
import type { Context } from '@/server/services/context';
import { requestPreviewApi } from '@/shared/api/request-previews';
import { addDays, type DateRange, datesIn, daysBetween } from '@/shared/calendar';
import { isClearedFor } from '@/shared/clearance';
import { instantAt, minuteOf } from '@/shared/company-time';
import { hasCode } from '@/shared/contract/api-error';
import { sumOf } from '@/shared/money';
import { loadExpectedPayslips } from './outlook';

/** Each period costs its own queries, and a form asks at every change. */
const LONGEST_PRICED_DAYS = 31;

/** How much the gross pay of the payslips to come differs between two ways of working out the days of a range. */
export async function priceChange(
  { db, clock }: Context,
  { id, payGroupId }: Employee,
  { start, end }: DateRange,
  { before, after }: Record<'before' | 'after', ComputeDays>,
) {
  if (!payGroupId || daysBetween(start, end) >= LONGEST_PRICED_DAYS) return null;
  // A day at work can earn the holiday that follows it.
  const dates = datesIn(withNeighbours({ start, end: addDays(end, LOOK_BACK_DAYS) }));
  const payslipsOf = await loadExpectedPayslips(db, [{ id, since: instantAt(start), dates }], minuteOf(clock.now()));
  const grossWith = (computeDays: ComputeDays) =>
    sumOf(payslipsOf(id, computeDays), ({ payslip }) => payslip.totals.gross);
  try {
    return grossWith(after) - grossWith(before);
  } catch (error) {
    if (hasCode(error, 'bad_record')) return null;
    throw error;
  }
}

/** Only the employee's own preview has pesos, so it is answered here. The requests feature never reads pay. */
export const ownRequestPreviewHandler = handle(requestPreviewApi.preview, async (context) => {
  const { employee, request, preview } = await previewRequest(context, context.actor.employeeId, context.input);
  const isPriced = !preview.refusal && isClearedFor('pay', context.actor.assist);
  const range = { start: request.dateFrom, end: request.dateTo };
  const onPunchesSoFar = { before: asIfApproved([]), after: asIfApproved([request]) };
  return { ...preview, pay: isPriced ? await priceChange(context, employee, range, onPunchesSoFar) : null };
});
