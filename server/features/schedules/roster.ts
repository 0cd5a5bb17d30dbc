import { and, between, inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { rosterEntries } from '@/server/db/schema/roster';
import { handle } from '@/server/http/handler';
import { planDays } from '@/server/rules/attendance/plan';
import { rotationEntries } from '@/server/rules/attendance/rotation';
import { today } from '@/server/services/context';
import { type PeopleFilter, rosterApi } from '@/shared/api/roster';
import { addDays, type DateRange, weekHolding } from '@/shared/calendar';
import { loadScheduleFacts } from './facts';
import { matchingPeople, onStaffIn, pageOfPeople } from './people';
import { refuseUnrosterable, saveRoster } from './roster-entries';
import { logRosterChanges } from './roster-log';

/** Entries that clear a week, followed by those that make it the same as the one before. */
async function lastWeekAgain(db: Db, week: DateRange, filter: PeopleFilter) {
  const people = db
    .select({ id: employees.id })
    .from(employees)
    .where(and(onStaffIn(week), matchingPeople(db, filter)));
  const entries = await db
    .select()
    .from(rosterEntries)
    .where(
      and(inArray(rosterEntries.employeeId, people), between(rosterEntries.date, addDays(week.start, -7), week.end)),
    );
  const [last, present] = [
    entries.filter(({ date }) => date < week.start),
    entries.filter(({ date }) => date >= week.start),
  ];
  return [
    ...present.map((entry) => ({ ...entry, shiftId: null, restDay: false })),
    ...last.map((entry) => ({ ...entry, date: addDays(entry.date, 7) })),
  ];
}

export const rosterHandlers = [
  handle(rosterApi.week, async (context) => {
    const { db, input } = context;
    const week = weekHolding(input.week ?? today(context));
    const where = and(onStaffIn(week), matchingPeople(db, input));
    const { people, total } = await pageOfPeople(db, where, input);
    const rows = (await loadScheduleFacts(db, people, week)).map((facts) => ({
      ...facts.employee,
      days: planDays(facts, week)
        .filter(({ employed }) => employed)
        .map(({ date, shift, terms, restDay, leaves, holidays }) => {
          const entry = facts.roster.find((each) => each.date === date);
          return {
            date,
            restDay,
            shift: { ...shift, ...terms },
            rostered: entry ? { shiftId: entry.shift?.id ?? null, restDay } : null,
            note: (leaves[0] ?? holidays[0])?.name ?? null,
          };
        }),
    }));
    return { ...week, rows, total, today: today(context) };
  }),

  handle(rosterApi.set, async (context) => {
    const { db, input } = context;
    await refuseUnrosterable(db, input.entries, { people: 'entries', shifts: 'entries' });
    await logRosterChanges(context, await saveRoster(db, input.entries));
  }),

  handle(rosterApi.copyLastWeek, async (context) => {
    const { db, input } = context;
    const changes = await saveRoster(db, await lastWeekAgain(db, weekHolding(input.week), input));
    await logRosterChanges(context, changes, input);
    return { changed: changes.length };
  }),

  handle(rosterApi.rotate, async (context) => {
    const { db, input } = context;
    const entries = rotationEntries(input);
    await refuseUnrosterable(db, entries, { people: 'employeeIds', shifts: 'steps.0.shiftId' });
    await logRosterChanges(context, await saveRoster(db, entries), input);
  }),
];
