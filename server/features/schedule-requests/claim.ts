import { and, between, eq, inArray, or } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { isPending, isUndecided, requests } from '@/server/db/schema/requests';
import { requestedDays } from '@/server/db/schema/schedule-requests';
import { loadReviewer, rangeOfDays } from '@/server/features/requests/schedule-review';
import { typesOfferedTo } from '@/server/features/requests/types';
import { loadWorkmates } from '@/server/features/requests/workmates';
import { listShifts, loadScheduleFacts } from '@/server/features/schedules/facts';
import { daysAskedFor, type RequestedDay } from '@/server/rules/requests/schedule-claims';
import type { Context } from '@/server/services/context';
import type { ScheduleReview } from '@/shared/api/requests';
import type { ScheduleClaim } from '@/shared/api/schedule-requests';
import { rangeHolding } from '@/shared/calendar';
import { formatDate } from '@/shared/format';
import { byDay, keyOfDay, peopleOf } from '@/shared/roster/assignments';
import { t, translatable, type Words } from '@/shared/translate';
import { isNearToday } from './choices';

/** Two undecided requests can't both change one day. Being asked to swap holds nobody's day until they agree. */
export async function whyDaysAreTaken(db: Db, days: RequestedDay[], readerId: string) {
  const { start, end } = rangeOfDays(days);
  const { requestId, employeeId, date } = requestedDays;
  const holdsDay = or(isPending, and(isUndecided, eq(requests.employeeId, employeeId)));
  const taken = await db
    .select({ employeeId, date })
    .from(requestedDays)
    .innerJoin(requests, eq(requests.id, requestId))
    .where(and(inArray(employeeId, peopleOf(days)), between(date, start, end), holdsDay))
    .then(byDay);
  const clash = days.find((day) => taken.has(keyOfDay(day)));
  if (!clash) return undefined;
  return () =>
    clash.employeeId === readerId
      ? t('Another request to change your schedule on {{date}} is still waiting.', { date: formatDate(clash.date) })
      : t('Your colleague can’t swap on {{date}}.', { date: formatDate(clash.date) });
}

type Examined =
  { refusal: Record<string, Words> } | { refusal?: undefined; days: RequestedDay[]; review: ScheduleReview };

/** Works out the days that a claim would change, or why it can't be filed. Filing and its preview both come through here. */
export async function examineScheduleClaim(context: Context, id: string, claim: ScheduleClaim): Promise<Examined> {
  const { db } = context;
  const { type, date, lastDate, otherDate, shiftId, colleagueId } = claim;
  if (!(await typesOfferedTo(db, {})).includes(type))
    return { refusal: { date: translatable('Everyone here has the same schedule, so ask HR for this change.') } };
  if (!isNearToday(context, date))
    return { refusal: { date: translatable('This day is too far from today. Ask HR to change it.') } };
  if (type === 'shift_change' && !(await listShifts(db, date)).some((shift) => shift.id === shiftId))
    return { refusal: { shiftId: translatable('This shift is no longer in use. Choose another.') } };

  const isSwap = type === 'shift_swap';
  const colleagues = isSwap ? (await loadWorkmates(context, [id], eq(employees.id, colleagueId!))).get(id)! : [];
  const range = rangeHolding([date, lastDate ?? date, otherDate ?? date]);
  const [own, theirs] = await loadScheduleFacts(db, [{ id }, ...colleagues], range);
  const { days, refusal } = daysAskedFor(claim, own!, theirs);
  if (refusal) return { refusal };

  const review = (await loadReviewer(context, days))(days, id);
  const obstacle = review.obstacle ?? (await whyDaysAreTaken(db, days, id));
  return obstacle ? { refusal: { date: obstacle } } : { days, review };
}
