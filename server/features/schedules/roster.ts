import { and, between, eq, inArray, or } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { offices } from '@/server/db/schema/offices';
import { rosterEntries } from '@/server/db/schema/roster';
import { loadOfficeNames } from '@/server/features/offices/lookup';
import type { AuditingContext } from '@/server/http/audit-people';
import { handle } from '@/server/http/handler';
import { planDays } from '@/server/rules/attendance/plan';
import { rotationEntries } from '@/server/rules/attendance/rotation';
import { suspendedHoursOf } from '@/server/rules/attendance/suspended-shifts';
import { today } from '@/server/services/context';
import { shareToTry } from '@/server/services/trial';
import { undoably, watchPeople } from '@/server/services/undo/record';
import { type PeopleFilter, rosterApi, type RosterEntry } from '@/shared/api/roster';
import type { UndoKind } from '@/shared/api/undo';
import { addDays, type DateRange, weekHolding } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { formatRange } from '@/shared/format';
import { loadScheduleFacts } from './facts';
import { matchingPeople, onStaffIn, pageOfPeople } from './people';
import { refuseUnrosterable, saveRoster } from './roster-entries';
import { logRosterChanges } from './roster-log';

/** An office's week also lists those who are only rostered there. */
function listedIn(db: Db, week: DateRange, { officeId, ...filter }: PeopleFilter) {
  const everywhere = and(onStaffIn(week), matchingPeople(db, filter));
  if (!officeId) return everywhere;
  const visitors = db
    .select({ id: rosterEntries.employeeId })
    .from(rosterEntries)
    .where(and(eq(rosterEntries.officeId, officeId), between(rosterEntries.date, week.start, week.end)));
  return and(everywhere, or(matchingPeople(db, { officeId }), inArray(employees.id, visitors)));
}

/** Entries that clear a week, followed by those that make it the same as the one before. */
async function lastWeekAgain(db: Db, week: DateRange, filter: PeopleFilter) {
  const listed = db
    .select({ id: employees.id })
    .from(employees)
    .where(listedIn(db, week, filter));
  const people = (await shareToTry(db, week.start, () => listed.then(idsOf))) ?? listed;
  const entries = await db
    .select()
    .from(rosterEntries)
    .where(
      and(inArray(rosterEntries.employeeId, people), between(rosterEntries.date, addDays(week.start, -7), week.end)),
    );
  const last = entries.filter(({ date }) => date < week.start);
  const present = entries.filter(({ date }) => date >= week.start);
  const open = new Set(idsOf(await db.select({ id: offices.id }).from(offices).where(eq(offices.archived, false))));
  return [
    ...present.map((entry) => ({ ...entry, shiftId: null, restDay: false, officeId: null })),
    ...last.map(({ date, officeId, ...entry }) => ({
      ...entry,
      date: addDays(date, 7),
      officeId: officeId && open.has(officeId) ? officeId : null,
    })),
  ];
}

async function saveInBulk(
  context: AuditingContext & { input: object },
  kind: UndoKind,
  dates: DateRange,
  entries: RosterEntry[],
) {
  const { db, input } = context;
  const { result: changes, undoId } = await undoably(context, { kind, subject: formatRange(dates) }, async () => {
    await watchPeople(
      db,
      entries.map(({ employeeId }) => employeeId),
      dates,
    );
    return saveRoster(db, entries);
  });
  await logRosterChanges(context, changes, input);
  return { changed: changes.length, undoId };
}

export const rosterHandlers = [
  handle(rosterApi.week, async (context) => {
    const { db, input } = context;
    const week = weekHolding(input.week ?? today(context));
    const { people, total } = await pageOfPeople(db, listedIn(db, week, input), input);
    const officeNames = await loadOfficeNames(db);
    const rows = (await loadScheduleFacts(db, people, week)).map((facts) => ({
      ...facts.employee,
      days: planDays(facts, week)
        .filter(({ employed }) => employed)
        .map((plan) => {
          const { date, shift, terms, restDay, leaves, holidays, rosteredOfficeId: officeId } = plan;
          const entry = facts.roster.find((each) => each.date === date);
          return {
            date,
            restDay,
            shift: { ...shift, ...terms },
            rostered: entry ? { shiftId: entry.shift?.id ?? null, restDay: entry.restDay, officeId } : null,
            officeName: officeId && officeNames.get(officeId)!,
            suspended: suspendedHoursOf(plan)?.extent ?? null,
            note: (leaves[0] ?? holidays[0])?.name ?? null,
          };
        }),
    }));
    return { ...week, rows, total, today: today(context) };
  }),

  handle(rosterApi.set, async (context) => {
    const { db, input } = context;
    await refuseUnrosterable(db, input.entries, { people: 'entries', shifts: 'entries', offices: 'entries' });
    await logRosterChanges(context, await saveRoster(db, input.entries));
  }),

  handle(rosterApi.copyLastWeek, async (context) => {
    const { db, input } = context;
    const week = weekHolding(input.week);
    return saveInBulk(context, 'roster_copy', week, await lastWeekAgain(db, week, input));
  }),

  handle(rosterApi.rotate, async (context) => {
    const { db, input } = context;
    const share = await shareToTry(db, input.from, () => input.employeeIds);
    const entries = rotationEntries({ ...input, employeeIds: share ?? input.employeeIds });
    await refuseUnrosterable(db, entries, {
      people: 'employeeIds',
      shifts: 'steps.0.shiftId',
      offices: 'steps.0.officeId',
    });
    return saveInBulk(context, 'rotation', { start: input.from, end: input.until }, entries);
  }),
];
