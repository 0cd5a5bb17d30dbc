import { and, between, inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { rosterEntries } from '@/server/db/schema/roster';
import { about, findEmployee } from '@/server/features/employees/lookup';
import { handle } from '@/server/http/handler';
import { planDays } from '@/server/rules/attendance/plan';
import { rotationEntries } from '@/server/rules/attendance/rotation';
import { today } from '@/server/services/context';
import { type PeopleFilter, rosterApi } from '@/shared/api/roster';
import { addDays, type DateRange, weekHolding } from '@/shared/calendar';
import { countOf, formatRange } from '@/shared/format';
import { loadScheduleFacts } from './facts';
import { matchingPeople, onStaffIn, pageOfPeople } from './people';
import { keyOf, loadReplaced, refuseUnknown, saveRoster } from './roster-entries';

/** The changes that make a week the same as the one before it. */
async function differencesFromLastWeek(db: Db, week: DateRange, filter: PeopleFilter) {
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
  const present = new Map(entries.filter(({ date }) => date >= week.start).map((entry) => [keyOf(entry), entry]));
  const copies = entries
    .filter(({ date }) => date < week.start)
    .map((entry) => ({ ...entry, date: addDays(entry.date, 7) }));
  const copied = new Set(copies.map(keyOf));
  return [
    ...copies.filter((copy) => {
      const old = present.get(keyOf(copy));
      return old?.shiftId !== copy.shiftId || old.restDay !== copy.restDay;
    }),
    ...[...present.values()]
      .filter((old) => !copied.has(keyOf(old)))
      .map((old) => ({ ...old, shiftId: null, restDay: false })),
  ];
}

async function aboutPeople(db: Db, ids: string[]) {
  const { size } = new Set(ids);
  return size === 1 ? about(await findEmployee(db, ids[0]!)) : { subject: countOf(size, 'person', 'people') };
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

  handle(rosterApi.set, async ({ db, input: { entries }, audit }) => {
    await refuseUnknown(db, entries, { people: 'entries', shifts: 'entries' });
    const people = entries.map(({ employeeId }) => employeeId);
    audit({ ...(await aboutPeople(db, people)), before: { entries: await loadReplaced(db, entries) } });
    await saveRoster(db, entries);
  }),

  handle(rosterApi.copyLastWeek, async ({ db, input, audit }) => {
    const week = weekHolding(input.week);
    const changes = await differencesFromLastWeek(db, week, input);
    audit({ subject: formatRange(week), after: { ...input, daysChanged: changes.length } });
    await saveRoster(db, changes);
    return { changed: changes.length };
  }),

  handle(rosterApi.rotate, async ({ db, input, audit }) => {
    const entries = rotationEntries(input);
    await refuseUnknown(db, entries, { people: 'employeeIds', shifts: 'steps.0.shiftId' });
    audit(await aboutPeople(db, input.employeeIds));
    await saveRoster(db, entries);
  }),
];
