import { and } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { findEmployee, nameOf } from '@/server/features/employees/lookup';
import type { AuditingContext } from '@/server/http/audit-people';
import { handle } from '@/server/http/handler';
import { rotationEntries } from '@/server/rules/attendance/rotation';
import type { Context } from '@/server/services/context';
import { inReach, refuseOutOfReach } from '@/server/services/reach';
import { shareToTry } from '@/server/services/trial';
import { undoably, watchPeople } from '@/server/services/undo/record';
import { type PeopleFilter, rosterApi, type RosterEntry } from '@/shared/api/roster';
import type { UndoKind } from '@/shared/api/undo';
import { type DateRange, weekHolding } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { forbidden } from '@/shared/contract/api-error';
import { formatDate, formatRange } from '@/shared/format';
import { peopleOf } from '@/shared/roster/assignments';
import { asLastWeek, loadWithLastWeek } from './roster-copy';
import { changedDayOf, refuseUnrosterable, type RosterChange, saveRoster } from './roster-entries';
import { logRosterChanges } from './roster-log';
import { tellOfRosterChanges } from './roster-notices';
import { listedIn } from './roster-week';

async function lastWeekAgain(context: Context, week: DateRange, filter: PeopleFilter) {
  const { db } = context;
  const listed = db
    .select({ id: employees.id })
    .from(employees)
    .where(and(listedIn(db, week, filter), inReach(context)));
  const people = (await shareToTry(db, week.start, () => listed.then(idsOf))) ?? listed;
  return asLastWeek(context, week, await loadWithLastWeek(db, people, week));
}

export const refuseUnusableRotation = (context: Context, entries: RosterEntry[]) =>
  refuseUnrosterable(context, entries, {
    people: 'employeeIds',
    shifts: 'steps.0.shiftId',
    offices: 'steps.0.officeId',
  });

async function saveInBulk(
  context: AuditingContext & { input: object },
  kind: UndoKind,
  dates: DateRange,
  entries: RosterEntry[],
) {
  const { db, input } = context;
  const { result, undoId } = await undoably(context, { kind, subject: formatRange(dates) }, async () => {
    await watchPeople(db, peopleOf(entries), dates);
    return saveRoster(context, entries);
  });
  await logRosterChanges(context, result.changes, input);
  await tellOfRosterChanges(context, result.changes.map(changedDayOf));
  return { changed: result.changes.length, leftAlone: result.leftAlone.length, undoId };
}

async function refuseDayElsewhere(db: Db, { employeeId, date, replaced }: RosterChange) {
  const name = nameOf(await findEmployee(db, employeeId));
  throw forbidden(
    replaced
      ? `${name} is rostered at another office on ${formatDate(date)}. Only someone who looks after it can change that day.`
      : `${name} is based at another office, which sets their rest days. You can give them a shift at yours.`,
  );
}

export const rosterHandlers = [
  handle(rosterApi.set, async (context) => {
    const { db, input } = context;
    await refuseOutOfReach(context, peopleOf(input.entries));
    await refuseUnrosterable(context, input.entries);
    const { changes, leftAlone } = await saveRoster(context, input.entries);
    if (leftAlone[0]) await refuseDayElsewhere(db, leftAlone[0]);
    await logRosterChanges(context, changes);
    await tellOfRosterChanges(context, changes.map(changedDayOf));
  }),

  handle(rosterApi.copyLastWeek, async (context) => {
    const { input } = context;
    const week = weekHolding(input.week);
    return saveInBulk(context, 'roster_copy', week, await lastWeekAgain(context, week, input));
  }),

  handle(rosterApi.rotate, async (context) => {
    const { db, input } = context;
    await refuseOutOfReach(context, input.employeeIds);
    const share = await shareToTry(db, input.from, () => input.employeeIds);
    const entries = rotationEntries({ ...input, employeeIds: share ?? input.employeeIds });
    await refuseUnusableRotation(context, entries);
    return saveInBulk(context, 'rotation', { start: input.from, end: input.until }, entries);
  }),
];
