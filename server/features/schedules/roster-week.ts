import { and, between, inArray, or } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { rosterEntries } from '@/server/db/schema/roster';
import { loadOfficeNames } from '@/server/features/offices/lookup';
import { officeNameFor } from '@/server/features/offices/reach';
import { handle } from '@/server/http/handler';
import { planDays } from '@/server/rules/attendance/plan';
import { suspendedHoursOf } from '@/server/rules/attendance/suspended-shifts';
import type { DayPlan, ScheduleFacts } from '@/server/rules/attendance/types';
import { type Context, today } from '@/server/services/context';
import { inReach, reachedAmong, reachOf } from '@/server/services/reach';
import { type PeopleFilter, rosterApi } from '@/shared/api/roster';
import { type DateRange, weekHolding } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { loadScheduleFacts } from './facts';
import { matchingPeople, onStaffIn, pageOfPeople } from './people';
import { loadRosterReach } from './roster-reach';

const rosteredAt = (db: Db, officeIds: string[], { start, end }: DateRange) =>
  inArray(
    employees.id,
    db
      .select({ id: rosterEntries.employeeId })
      .from(rosterEntries)
      .where(and(inArray(rosterEntries.officeId, officeIds), between(rosterEntries.date, start, end))),
  );

/** An office's week also lists those who are only rostered there. */
export function listedIn(db: Db, week: DateRange, { officeId, ...filter }: PeopleFilter) {
  const everywhere = and(onStaffIn(week), matchingPeople(db, filter));
  if (!officeId) return everywhere;
  return and(everywhere, or(matchingPeople(db, { officeId }), rosteredAt(db, [officeId], week)));
}

function presentPlan(plan: DayPlan, { roster }: ScheduleFacts, nameOffice: (id: string) => string) {
  const { date, shift, terms, restDay, leaves, holidays, rosteredOfficeId: officeId } = plan;
  const entry = roster.find((each) => each.date === date);
  return {
    date,
    restDay,
    shift: { ...shift, ...terms },
    rostered: entry ? { shiftId: entry.shift?.id ?? null, restDay: entry.restDay, officeId } : null,
    officeName: officeId && nameOffice(officeId),
    suspended: suspendedHoursOf(plan)?.extent ?? null,
    note: (leaves[0] ?? holidays[0])?.name ?? null,
  };
}

/** Whoever rosters an office must know who is sent to it, and learns nothing else of a visitor from outside their reach. */
const visitsTo = (officeIds: string[], plans: DayPlan[]) =>
  plans
    .filter(({ rosteredOfficeId }) => rosteredOfficeId && officeIds.includes(rosteredOfficeId))
    .map((plan) => ({ ...plan, holidays: [], leaves: plan.leaves.map((leave) => ({ ...leave, name: 'On leave' })) }));

function ownOfficeIdsOf(context: Context) {
  const reach = reachOf(context);
  return reach === 'everyone' ? [] : reach.offices;
}

/** The caller's own people, and whoever is sent to one of their offices that week. */
export function shownOnRoster(context: Context, week: DateRange) {
  const officeIds = ownOfficeIdsOf(context);
  return officeIds.length ? or(inReach(context), rosteredAt(context.db, officeIds, week)) : inReach(context);
}

/** Gives the function that shows the week of one of these people, as far as the caller may see it. */
export async function loadWeekPresenter(context: Context, employeeIds: string[], week: DateRange) {
  const [officeNames, isInReach, { isOwn }] = await Promise.all([
    loadOfficeNames(context.db),
    reachedAmong(context, employeeIds),
    loadRosterReach(context, employeeIds),
  ]);
  const nameOffice = (id: string) => officeNameFor(context, { id, name: officeNames.get(id)! });
  return <Person extends { id: string }>(facts: ScheduleFacts & { employee: Person }) => {
    const employeeId = facts.employee.id;
    const isVisitor = !isInReach(employeeId);
    const plans = planDays(facts, week).filter(({ employed }) => employed);
    const days = (isVisitor ? visitsTo(ownOfficeIdsOf(context), plans) : plans).map((plan) => {
      const day = presentPlan(plan, facts, nameOffice);
      return { ...day, changeable: !isVisitor && (!day.rostered || isOwn({ employeeId, ...day.rostered })) };
    });
    return { ...facts.employee, basedElsewhere: isVisitor || !isOwn({ employeeId }), days };
  };
}

export const rosterWeekHandler = handle(rosterApi.week, async (context) => {
  const { db, input } = context;
  const week = weekHolding(input.week ?? today(context));
  const { people, total } = await pageOfPeople(db, and(listedIn(db, week, input), shownOnRoster(context, week)), input);
  const [scheduled, presentWeek] = await Promise.all([
    loadScheduleFacts(db, people, week),
    loadWeekPresenter(context, idsOf(people), week),
  ]);
  return { ...week, rows: scheduled.map(presentWeek), total, today: today(context) };
});
