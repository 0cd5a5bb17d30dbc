import type { StoredRequest } from '@/server/db/schema/requests';
import { loadLeaveBalances } from '@/server/features/leave/balances';
import { withCoveredDays } from '@/server/features/leave/covered-days';
import { answersOpenTo, type Decider, refusalOf, waitingTiers } from '@/server/rules/requests/decision';
import { totalDays } from '@/server/rules/requests/leave-ledger';
import { meaningOf } from '@/server/rules/requests/meaning';
import { type Context, today } from '@/server/services/context';
import { isTimeRequest } from '@/shared/api/requests';
import { byId, idsOf } from '@/shared/collections';
import { loadAlsoAway } from './also-away';
import { loadCash } from './cash';
import { withDays } from './days';
import { findRequest, mayRead, requestNotFound } from './lookup';
import { loadPeople, partiesTo, type People } from './people';
import { loadRequestedChanges } from './requested-days';
import { loadScheduleReviews } from './schedule-review';
import { refuseIfAppIsTooOld } from './types';
import { loadTimeline, loadVersions } from './versions';

const requestersOf = (rows: StoredRequest[], people: People) =>
  [...new Set(rows.map(({ employeeId }) => employeeId))].map(people.get);

async function describe({ db }: Context, rows: StoredRequest[], people: People) {
  const leaves = byId(
    await withCoveredDays(
      db,
      requestersOf(rows, people),
      rows.filter(({ leaveTypeId }) => leaveTypeId),
    ),
  );
  const versionOf = await loadVersions(db, idsOf(rows));
  const cashOf = await loadCash(db, rows);
  const changesOf = await loadRequestedChanges(db, rows);
  return rows.map((request) => {
    const leave = leaves.get(request.id);
    return {
      ...request,
      ...meaningOf(request),
      version: versionOf(request.id),
      cash: cashOf(request.id),
      schedule: changesOf(request),
      colleagueName: request.colleagueId && people.get(request.colleagueId).name,
      attachmentUrl: request.attachmentId,
      employeeName: people.get(request.employeeId).name,
      waiting: waitingTiers(request, people).map((each) => ({
        ...each,
        approverName: each.approverId && people.get(each.approverId).name,
        standInName: each.standInId && people.get(each.standInId).name,
      })),
      leave: leave ? { name: leave.leaveType.name, paid: leave.leaveType.paid, days: totalDays(leave.covered) } : null,
    };
  });
}

async function describeInContext(context: Context, reader: Decider, rows: StoredRequest[], people: People) {
  const onLeave = requestersOf(
    rows.filter(({ leaveTypeId }) => leaveTypeId),
    people,
  );
  const [described, balances, alsoAway, reviewOf] = await Promise.all([
    describe(context, rows, people),
    loadLeaveBalances(context.db, onLeave, today(context)),
    loadAlsoAway(context, reader, rows, people),
    loadScheduleReviews(context, rows, reader.employeeId),
  ]);
  const aboutTime = described.filter(isTimeRequest);
  const days = byId(await withDays(context, aboutTime, requestersOf(aboutTime, people)));
  return described.map((request) => {
    const { day = null, effect = null } = days.get(request.id) ?? {};
    const balance = balances.get(request.employeeId)?.find(({ leaveTypeId }) => leaveTypeId === request.leaveTypeId);
    return {
      ...request,
      day,
      effect,
      alsoAway: alsoAway.get(request.id) ?? null,
      review: reviewOf(request.id),
      credits: balance && request.waiting.length ? balance.credits : null,
    };
  });
}

export const presentRequests = async (context: Context, rows: StoredRequest[]) =>
  describe(context, rows, await loadPeople(context, rows.flatMap(partiesTo)));

export const presentInContext = async (context: Context, reader: Decider, rows: StoredRequest[]) =>
  describeInContext(context, reader, rows, await loadPeople(context, rows.flatMap(partiesTo)));

export async function readDetail(context: Context, reader: Decider, id: string) {
  const { db } = context;
  const request = await findRequest(db, id);
  if (!(await mayRead(context, request, reader))) throw requestNotFound();
  refuseIfAppIsTooOld(request, reader);
  const events = await loadTimeline(db, id);
  const people = await loadPeople(context, [
    ...partiesTo(request),
    ...events.flatMap(({ actorId, onBehalfOfId, assigneeId }) => [actorId, onBehalfOfId, assigneeId]),
  ]);
  const [described] = await describeInContext(context, reader, [request], people);
  return {
    ...described!,
    events: events.map((event) => ({
      ...event,
      actorName: people.get(event.actorId).name,
      onBehalfOfName: event.onBehalfOfId && people.get(event.onBehalfOfId).name,
      assigneeName: event.assigneeId && people.get(event.assigneeId).name,
    })),
    can: {
      ...answersOpenTo(request, reader.employeeId),
      decide: !refusalOf(request, reader, 'approve', people),
      cancel: !refusalOf(request, reader, 'cancel', people) && !described!.cash?.releasedAt,
    },
  };
}
