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
import { today } from '@/server/services/context';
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

export const rosterWeekHandler = handle(rosterApi.week, async (context) => {
  const { db, input } = context;
  const week = weekHolding(input.week ?? today(context));
  const reach = reachOf(context);
  const ownOfficeIds = reach === 'everyone' ? [] : reach.offices;
  const shown = ownOfficeIds.length ? or(inReach(context), rosteredAt(db, ownOfficeIds, week)) : inReach(context);
  const { people, total } = await pageOfPeople(db, and(listedIn(db, week, input), shown), input);
  const [scheduled, officeNames, isInReach, { isOwn }] = await Promise.all([
    loadScheduleFacts(db, people, week),
    loadOfficeNames(db),
    reachedAmong(context, idsOf(people)),
    loadRosterReach(context, idsOf(people)),
  ]);
  const nameOffice = (id: string) => officeNameFor(context, { id, name: officeNames.get(id)! });
  const rows = scheduled.map((facts) => {
    const employeeId = facts.employee.id;
    const isVisitor = !isInReach(employeeId);
    const plans = planDays(facts, week).filter(({ employed }) => employed);
    const days = (isVisitor ? visitsTo(ownOfficeIds, plans) : plans).map((plan) => {
      const day = presentPlan(plan, facts, nameOffice);
      return { ...day, changeable: !isVisitor && (!day.rostered || isOwn({ employeeId, ...day.rostered })) };
    });
    return { ...facts.employee, basedElsewhere: isVisitor || !isOwn({ employeeId }), days };
  });
  return { ...week, rows, total, today: today(context) };
});
