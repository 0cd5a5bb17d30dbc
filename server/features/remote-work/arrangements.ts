import { and, eq } from 'drizzle-orm';
import { insertAll, isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import {
  homeZones,
  lastsUntil,
  offeredHomes,
  type RemoteArrangement,
  remoteArrangements,
} from '@/server/db/schema/remote-work';
import { listChosenIds } from '@/server/features/employees/chosen-people';
import { findEmployee, namesById } from '@/server/features/employees/lookup';
import { byEmployee } from '@/server/features/employees/terms';
import { type AuditingContext, auditPeople } from '@/server/http/audit-people';
import { handle } from '@/server/http/handler';
import { type Context, today } from '@/server/services/context';
import { notify } from '@/server/services/messages';
import { notePayAdded } from '@/server/services/pay-changes/record';
import { refuseOutOfReach } from '@/server/services/reach';
import { undoably, watchPeople } from '@/server/services/undo/record';
import { type NewArrangement, remoteWorkApi } from '@/shared/api/remote-work';
import type { ChosenPeople } from '@/shared/api/workforce';
import { addDays, type CalendarDate, datesIn, laterOf } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { conflict, invalid } from '@/shared/contract/api-error';
import type { MessagePhrase } from '@/shared/message-wording';
import { holdsOn, REMOTE_PLACES, type RemoteDays } from '@/shared/remote-work';
import { describeArrangement } from '@/shared/remote-work-wording';

/** Those that have not ended. */
export const loadArrangements = (context: Context, employeeIds: string[]) =>
  context.db
    .select()
    .from(remoteArrangements)
    .where(and(isAmong(remoteArrangements.employeeId, employeeIds), lastsUntil(today(context))))
    .orderBy(remoteArrangements.dateFrom, remoteArrangements.id);

async function readRemoteWork(context: Context, employeeId: string) {
  const { db } = context;
  const [arrangements, [home], [offered]] = await Promise.all([
    loadArrangements(context, [employeeId]),
    db.select().from(homeZones).where(eq(homeZones.employeeId, employeeId)),
    db.select().from(offeredHomes).where(eq(offeredHomes.employeeId, employeeId)),
    findEmployee(db, employeeId),
  ]);
  return {
    today: today(context),
    arrangements,
    homeSetAt: home?.setAt ?? null,
    homeOfferedAt: offered?.sentAt ?? null,
  };
}

/** The days that they have had stay, for punches that are still on their way. */
async function endOn(db: Db, ending: RemoteArrangement[], lastDay: CalendarDate) {
  const unused = ending.filter(({ dateFrom }) => dateFrom > lastDay);
  await db.delete(remoteArrangements).where(isAmong(remoteArrangements.id, idsOf(unused)));
  await db
    .update(remoteArrangements)
    .set({ dateTo: lastDay })
    .where(isAmong(remoteArrangements.id, idsOf(ending)));
}

/** Makes a change that can be undone, logs it, and tells the people for whom it makes a difference. */
async function changeArrangements(
  context: AuditingContext,
  people: ChosenPeople,
  phrase: MessagePhrase,
  change: (employeeIds: string[], current: RemoteArrangement[]) => Promise<void>,
) {
  const { db } = context;
  const ids = await listChosenIds(context, people);
  await refuseOutOfReach(context, ids);
  const { result: before, undoId } = await undoably(context, { kind: 'remote_work' }, async () => {
    await watchPeople(db, ids);
    const current = await loadArrangements(context, ids);
    await change(ids, current);
    return byEmployee(current);
  });
  const after = byEmployee(await loadArrangements(context, ids));
  const names = await namesById(db, ids);
  const inWords = (own: RemoteArrangement[] = []) =>
    own.map((each) => `${REMOTE_PLACES[each.place]}: ${describeArrangement(each, today(context))}`).join('\n') || null;
  const changes = ids
    .map((employeeId) => ({
      employeeId,
      subject: names.get(employeeId),
      before: { remoteWork: inWords(before.get(employeeId)) },
      after: { remoteWork: inWords(after.get(employeeId)) },
    }))
    .filter((each) => each.before.remoteWork !== each.after.remoteWork);
  await auditPeople(context, changes, {
    action: 'Change remote work in bulk',
    summary: { peopleChanged: changes.length },
  });
  await notify(
    context,
    changes.map(({ employeeId }) => ({ employeeId, kind: 'profile', phrase })),
  );
  return { done: changes.length, undoId };
}

function daysOf({ weekdays, dateFrom, dateTo }: NewArrangement, date: CalendarDate): RemoteDays {
  // Yesterday's night shift may still be under way.
  const yesterday = addDays(date, -1);
  const days = { weekdays, dateFrom: dateFrom ?? yesterday, dateTo };
  if (dateTo && dateTo < date) throw invalid({ dateTo: 'This day has passed. For past days, enter the punches.' });
  const start = laterOf(days.dateFrom, date);
  if (!datesIn({ start, end: addDays(start, 6) }).some((day) => holdsOn(days, day)))
    throw invalid({ weekdays: 'None of these weekdays falls between the two dates.' });
  return days;
}

export const arrangementHandlers = [
  handle(remoteWorkApi.mine, (context) => readRemoteWork(context, context.actor.employeeId)),
  handle(remoteWorkApi.ofEmployee, (context) => readRemoteWork(context, context.input.id)),

  handle(remoteWorkApi.allow, async (context) => {
    const { db, input } = context;
    const { people, place, allowsBrowser } = input;
    const date = today(context);
    const days = daysOf(input, date);
    return changeArrangements(context, people, ['remote_work_allowed', place, days, date], async (ids, current) => {
      const replaced = current.filter((each) => each.place === place && each.dateTo === days.dateTo);
      await endOn(db, replaced, addDays(laterOf(days.dateFrom, date), -1));
      const allowed = ids.map((employeeId) => ({ ...days, employeeId, place, allowsBrowser }));
      await insertAll(db, remoteArrangements, allowed);
      notePayAdded(db, 'remote_work', allowed);
    });
  }),

  handle(remoteWorkApi.end, (context) => {
    const { people, arrangementId } = context.input;
    return changeArrangements(context, people, ['remote_work_changed'], async (_ids, current) => {
      const ending = current.filter(({ id }) => id === (arrangementId ?? id));
      if (!ending.length) throw conflict('nothing_to_end', 'There is no remote work to end.');
      await endOn(context.db, ending, addDays(today(context), -1));
    });
  }),
];
