import type { Employee } from '@/server/db/schema/employees';
import { previewRequest } from '@/server/features/requests/preview';
import { handle } from '@/server/http/handler';
import { withNeighbours } from '@/server/rules/attendance/attendance';
import type { FiledRequest } from '@/server/rules/attendance/types';
import { LOOK_BACK_DAYS } from '@/server/rules/pay/holiday-pay';
import { asIfApproved } from '@/server/rules/requests/effect';
import type { Context } from '@/server/services/context';
import { requestPreviewApi } from '@/shared/api/request-previews';
import { addDays, datesIn, daysBetween } from '@/shared/calendar';
import { isClearedFor } from '@/shared/clearance';
import { instantAt, minuteOf } from '@/shared/company-time';
import { hasCode } from '@/shared/contract/api-error';
import { sumOf } from '@/shared/money';
import { loadExpectedPayslips } from './outlook';

/** Each period costs its own queries, and a form asks at every change. */
const LONGEST_PRICED_DAYS = 31;

/** How much an approval would change the gross pay of the payslips to come, on the punches so far. */
async function priceRequest({ db, clock }: Context, { id, payGroupId }: Employee, request: FiledRequest) {
  const { dateFrom, dateTo } = request;
  if (!payGroupId || daysBetween(dateFrom, dateTo) >= LONGEST_PRICED_DAYS) return null;
  // A day at work can earn the holiday that follows it.
  const dates = datesIn(withNeighbours({ start: dateFrom, end: addDays(dateTo, LOOK_BACK_DAYS) }));
  const payslipsOf = await loadExpectedPayslips(db, [{ id, since: instantAt(dateFrom), dates }], minuteOf(clock.now()));
  const grossWith = (approved: FiledRequest[]) =>
    sumOf(payslipsOf(id, asIfApproved(approved)), ({ payslip }) => payslip.totals.gross);
  try {
    return grossWith([request]) - grossWith([]);
  } catch (error) {
    if (hasCode(error, 'bad_record')) return null;
    throw error;
  }
}

/** Only the employee's own preview has pesos, so it is answered here. The requests feature never reads pay. */
export const ownRequestPreviewHandler = handle(requestPreviewApi.preview, async (context) => {
  const { employee, request, preview } = await previewRequest(context, context.actor.employeeId, context.input);
  const isPriced = !preview.refusal && isClearedFor('pay', context.actor.assist);
  return { ...preview, pay: isPriced ? await priceRequest(context, employee, request) : null };
});
