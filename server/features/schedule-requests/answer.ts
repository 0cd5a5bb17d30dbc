import type { z } from 'zod';
import { moveOn } from '@/server/features/requests/decide';
import { recordEvent } from '@/server/features/requests/events';
import { routeToApprovers } from '@/server/features/requests/file';
import { lockRequest, requestNotFound } from '@/server/features/requests/lookup';
import { loadRequestedDays } from '@/server/features/requests/requested-days';
import { refuseIfOvertaken } from '@/server/features/requests/roster-changes';
import { refuseIfChangedSince } from '@/server/features/requests/versions';
import { answersOpenTo, movedOn } from '@/server/rules/requests/decision';
import type { Context } from '@/server/services/context';
import type { scheduleRequestApi } from '@/shared/api/schedule-requests';
import { conflict } from '@/shared/contract/api-error';
import { whyDaysAreTaken } from './claim';

type Answer = z.output<typeof scheduleRequestApi.answer.input>;

/** A swap gets its approvers only once the colleague has agreed. */
export async function answerSwap(context: Context, colleagueId: string, { id, version, agrees }: Answer) {
  const { db } = context;
  const { employee, request } = await lockRequest(db, id);
  if (request.colleagueId !== colleagueId) throw requestNotFound();
  await refuseIfChangedSince(context, request, version);
  if (!answersOpenTo(request, colleagueId)[agrees ? 'agree' : 'decline']) throw movedOn(request);

  if (agrees) {
    await refuseIfOvertaken(context, request, colleagueId);
    const days = (await loadRequestedDays(db, [request])).get(id)!;
    const ownDays = days.filter(({ employeeId }) => employeeId === colleagueId);
    const clash = await whyDaysAreTaken(db, ownDays, colleagueId);
    if (clash) throw conflict('schedule_changed', clash);
  }
  const outcome = agrees ? await routeToApprovers(context, employee, request) : { status: 'rejected' as const };
  const answered = await moveOn(context, request, outcome);
  await recordEvent(context, answered, { kind: agrees ? 'accepted' : 'declined', actorId: colleagueId });
  return { employee, before: request, after: answered };
}
