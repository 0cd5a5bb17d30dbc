import { findEmployee } from '@/server/features/employees/lookup';
import { logAndPresent } from '@/server/features/requests';
import { submitRequest } from '@/server/features/requests/file';
import { findRequest, requestNotFound } from '@/server/features/requests/lookup';
import { loadDayNamer, loadRequestedDays, storeRequestedDays } from '@/server/features/requests/requested-days';
import { rangeOfDays } from '@/server/features/requests/schedule-review';
import { listShifts } from '@/server/features/schedules/facts';
import { type Feature, handle, type RequestContext } from '@/server/http/handler';
import { ownersOf } from '@/server/rules/requests/decision';
import { announcedOnly } from '@/server/services/announced-only';
import { lockPeople } from '@/server/services/lock-people';
import { isUndecidedStatus } from '@/shared/api/requests';
import { scheduleRequestApi } from '@/shared/api/schedule-requests';
import { invalid } from '@/shared/contract/api-error';
import { answerSwap } from './answer';
import { listColleagues } from './choices';
import { examineScheduleClaim } from './claim';
import { priceRequestedDays } from './pay';

async function preview(context: RequestContext<typeof scheduleRequestApi.preview>) {
  const { employeeId } = context.actor;
  const examined = await examineScheduleClaim(context, employeeId, context.input);
  if (examined.refusal) return { refusal: examined.refusal, schedule: null, review: null, pay: null };
  const { days, review } = examined;
  const nameDays = await loadDayNamer(context.db, days);
  const pay = await priceRequestedDays(context, employeeId, days);
  return { refusal: null, schedule: nameDays(days, employeeId), review, pay };
}

async function file(context: RequestContext<typeof scheduleRequestApi.file>) {
  const { db, input } = context;
  const { employeeId } = context.actor;
  const colleagueId = input.type === 'shift_swap' ? input.colleagueId : null;
  await lockPeople(db, ownersOf({ employeeId, colleagueId }));
  const examined = await examineScheduleClaim(announcedOnly(context), employeeId, input);
  if (examined.refusal) throw invalid(examined.refusal);

  const { start: dateFrom, end: dateTo } = rangeOfDays(examined.days);
  const dates = [...new Set(examined.days.map(({ date }) => date))].sort();
  const filed = await submitRequest(
    context,
    { filerId: employeeId, employee: await findEmployee(db, employeeId), reason: input.reason, attachmentUrl: null },
    { type: input.type, colleagueId, dateFrom, dateTo, days: dates.map((date) => ({ date, from: null, to: null })) },
  );
  await storeRequestedDays(db, filed.after.id, examined.days);
  return logAndPresent(context, filed);
}

async function priceFiled(context: RequestContext<typeof scheduleRequestApi.pay>) {
  const { db, actor, input } = context;
  const request = await findRequest(db, input.id);
  const days = (await loadRequestedDays(db, [request])).get(request.id);
  if (!days || !ownersOf(request).includes(actor.employeeId)) throw requestNotFound();
  return { pay: isUndecidedStatus(request.status) ? await priceRequestedDays(context, actor.employeeId, days) : null };
}

export const scheduleRequests: Feature = {
  handlers: [
    handle(scheduleRequestApi.shifts, ({ db, input }) => listShifts(db, input.date)),
    handle(scheduleRequestApi.colleagues, (context) =>
      listColleagues(context, context.actor.employeeId, context.input.date, context.input.search),
    ),
    handle(scheduleRequestApi.preview, preview),
    handle(scheduleRequestApi.file, file),
    handle(scheduleRequestApi.pay, priceFiled),
    handle(scheduleRequestApi.answer, async (context) =>
      logAndPresent(context, await answerSwap(context, context.actor.employeeId, context.input)),
    ),
  ],
};
