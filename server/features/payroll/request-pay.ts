import { and, eq, gte, lte } from 'drizzle-orm';
import type { Employee } from '@/server/db/schema/employees';
import { paidSpans } from '@/server/db/schema/pay-positions';
import { loadLaw } from '@/server/features/law/tables';
import { previewRequest } from '@/server/features/requests/preview';
import { handle } from '@/server/http/handler';
import { withNeighbours } from '@/server/rules/attendance/attendance';
import type { FiledRequest } from '@/server/rules/attendance/types';
import { payAddedBy } from '@/server/rules/pay/at-stake';
import { LOOK_BACK_DAYS } from '@/server/rules/pay/holiday-pay';
import type { Context } from '@/server/services/context';
import { requestPreviewApi } from '@/shared/api/request-previews';
import { addDays, daysBetween } from '@/shared/calendar';
import { byId } from '@/shared/collections';
import { instantAt, minuteOf } from '@/shared/company-time';
import { hasCode } from '@/shared/contract/api-error';
import { sumOf } from '@/shared/money';
import { findPayrollEmployments, loadGroupStandings, unpaidSpansIn } from './employments';
import { loadTimeFacts } from './time-facts';

/** Each period costs its own queries, and a form asks at every change. */
const LONGEST_PRICED_DAYS = 31;

/** How much an approval would change gross pay: on the payslips to come, and by adjusting those that are posted. */
async function priceRequest({ db, clock }: Context, { id, payGroupId }: Employee, request: FiledRequest) {
  if (!payGroupId || daysBetween(request.dateFrom, request.dateTo) >= LONGEST_PRICED_DAYS) return null;
  // A day at work can earn the holiday that follows it.
  const range = withNeighbours({ start: request.dateFrom, end: addDays(request.dateTo, LOOK_BACK_DAYS) });
  const [employments, groups, law, paid] = await Promise.all([
    findPayrollEmployments(db, id),
    loadGroupStandings(db),
    loadLaw(db),
    db
      .select()
      .from(paidSpans)
      .where(
        and(
          eq(paidSpans.employeeId, id),
          lte(paidSpans.start, range.end),
          gte(paidSpans.closesAt, instantAt(range.start)),
        ),
      ),
  ]);
  const known = byId(employments);
  const wanted = [
    ...paid.map(({ employmentId, span }) => ({ employment: known.get(employmentId)!, span })),
    ...unpaidSpansIn(employments, groups, () => range),
  ];
  const { timeOf } = await loadTimeFacts(db, wanted, minuteOf(clock.now()));
  try {
    return sumOf(wanted, ({ span }) => payAddedBy(request, span, timeOf, law));
  } catch (error) {
    if (hasCode(error, 'bad_record')) return null;
    throw error;
  }
}

/** Only the employee's own preview has pesos, so it is answered here. The requests feature never reads pay. */
export const ownRequestPreviewHandler = handle(requestPreviewApi.preview, async (context) => {
  const { employee, request, preview } = await previewRequest(context, context.actor.employeeId, context.input);
  return { ...preview, pay: preview.refusal ? null : await priceRequest(context, employee, request) };
});
