import { findEmployee } from '@/server/features/employees/lookup';
import { loadAttendance } from '@/server/features/time-records/attendance';
import { loadFiledRequests } from '@/server/features/time-records/filed-requests';
import { nudgesFor } from '@/server/rules/attendance/nudges';
import { isNonWorking } from '@/server/rules/attendance/plan';
import type { DayPlan } from '@/server/rules/attendance/types';
import { effectOf, reachOf } from '@/server/rules/requests/effect';
import { meaningOf } from '@/server/rules/requests/meaning';
import { startingPointOf } from '@/server/rules/requests/starting-point';
import { type Context, today } from '@/server/services/context';
import type { FormOpening } from '@/shared/api/request-previews';
import type { RequestClaim } from '@/shared/api/requests';
import { addDays } from '@/shared/calendar';
import { minuteOf } from '@/shared/company-time';
import { translatable } from '@/shared/translate';
import { examineClaim } from './claim';
import { loadDayPresenter, presentEffect } from './days';

const dayOffOf = ({ restDay, holidays }: DayPlan) =>
  restDay ? translatable('Rest day') : (holidays.find(isNonWorking)?.name ?? null);

/** What a request would do, with nothing about pay. */
export async function previewRequest(context: Context, employeeId: string, claim: RequestClaim) {
  const { db, clock } = context;
  const employee = await findEmployee(db, employeeId);
  const { request, refusal = null, facts, days, leaveDays } = await examineClaim(context, employee, claim);
  const presenterFor = await loadDayPresenter(db, [employeeId], reachOf(request));
  const preview = {
    refusal,
    times: meaningOf(request).times,
    calendar: days.flatMap(({ plan }) => (plan.employed ? { date: plan.date, dayOff: dayOffOf(plan) } : [])),
    leaveDays,
    effect: refusal ? null : presentEffect(effectOf(facts, request, minuteOf(clock.now())), presenterFor(employeeId)),
  };
  return { employee, request, preview };
}

export async function suggestStart(context: Context, employeeId: string, opening: FormOpening) {
  const { db, clock } = context;
  const now = minuteOf(clock.now());
  const date = opening.dateFrom ?? today(context);
  const range = { start: addDays(date, -1), end: addDays(date, 1) };
  const employee = await findEmployee(db, employeeId);
  const [[attendance], filed] = await Promise.all([
    loadAttendance(db, [employee], range, now),
    loadFiledRequests(db, employeeId, range),
  ]);
  const { days } = attendance!;
  return startingPointOf(opening, days, nudgesFor(days, filed), now);
}
