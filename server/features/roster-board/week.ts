import { and, eq, gte, lte } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { isPending, requests } from '@/server/db/schema/requests';
import { byEmployee } from '@/server/features/employees/terms';
import { loadWeekPresenter } from '@/server/features/schedules/roster-week';
import { handle } from '@/server/http/handler';
import { planDay } from '@/server/rules/attendance/plan';
import type { DayPlan } from '@/server/rules/attendance/types';
import { assignmentOn, dutyOf, hasShift, plannedDays, plannedMinutesOf } from '@/server/rules/roster/duties';
import { reachOfWarnings, restWarnings } from '@/server/rules/roster/warnings';
import { type Context, today } from '@/server/services/context';
import { mapInTurns } from '@/server/services/turns';
import { type BoardDay, type BoardPerson, rosterBoardApi } from '@/shared/api/roster-board';
import { type DateRange, isWithin, weekHolding } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { sumOf } from '@/shared/money';
import { AS_USUAL } from '@/shared/roster/assignments';
import { hasLaterDraft, loadOwnDrafts, summariseDrafts } from './drafts';
import { listBoard, loadDraftedFacts } from './people';

const loadPendingLeave = (db: Db, ids: string[], { start, end }: DateRange) =>
  db
    .select({ employeeId: requests.employeeId, start: requests.dateFrom, end: requests.dateTo, half: requests.half })
    .from(requests, { forceIndex: 'requests_by_employee' })
    .where(
      and(
        isAmong(requests.employeeId, ids),
        gte(requests.dateTo, start),
        lte(requests.dateFrom, end),
        eq(requests.type, 'leave'),
        isPending,
      ),
    );

/** A rest day in the middle of leave shows it too, since the person can't be given a shift then. */
function leaveOn(plan: DayPlan, pending: Awaited<ReturnType<typeof loadPendingLeave>>): BoardDay['leave'] {
  const approved = plan.requests.filter(({ type }) => type === 'leave');
  const [first] = approved;
  if (first) return { name: first.leave!.name, half: approved.length === 1 && first.half !== null, pending: false };
  const asked = pending.find((request) => isWithin(plan.date, request));
  return asked ? { name: 'Leave', half: asked.half !== null, pending: true } : null;
}

export async function loadBoardRows(
  context: Context,
  people: Pick<BoardPerson, 'id' | 'name' | 'employeeNo'>[],
  week: DateRange,
) {
  const [loaded, presentWeek, pendingLeave] = await Promise.all([
    loadDraftedFacts(context, people, reachOfWarnings(week)),
    loadWeekPresenter(context, idsOf(people), week),
    loadPendingLeave(context.db, idsOf(people), week).then(byEmployee),
  ]);
  return mapInTurns(loaded, ({ facts, published, drafts, isVisitor }): BoardPerson => {
    const person = presentWeek(facts);
    const planned = new Map(plannedDays(facts, week).map((day) => [day.plan.date, day]));
    const pending = (!isVisitor && pendingLeave.get(person.id)) || [];
    const days = person.days.map((day): BoardDay => {
      const { plan } = planned.get(day.date)!;
      const state = drafts.find(({ date }) => date === day.date)?.state;
      const leave = leaveOn(plan, pending);
      return {
        ...day,
        published: assignmentOn(published, day.date),
        draft: state && state !== 'moot' ? state : null,
        hasShift: hasShift(plan),
        usual: isVisitor ? AS_USUAL : dutyOf(planDay({ ...facts, roster: [] }, day.date)!),
        leave: leave && isVisitor ? { ...leave, name: 'On leave' } : leave,
        holiday: (!isVisitor && plan.holidays[0]?.name) || null,
      };
    });
    return {
      ...person,
      days,
      minutes: sumOf(days, ({ date }) => plannedMinutesOf(planned.get(date)!)),
      warnings: isVisitor ? [] : restWarnings(facts, week),
    };
  });
}

export const boardWeekHandler = handle(rosterBoardApi.week, async (context) => {
  const { input } = context;
  const week = weekHolding(input.week ?? today(context));
  const scope = { ...input, week: week.start, andLater: false };
  const { people, total } = await listBoard(context, week, input, input);
  const [rows, draft, isDraftedLater] = await Promise.all([
    loadBoardRows(context, people, week),
    loadOwnDrafts(context, scope).then((drafts) => summariseDrafts(context, drafts)),
    hasLaterDraft(context, scope),
  ]);
  return { ...week, today: today(context), rows, total, draft, hasLaterDraft: isDraftedLater };
});
