import { requests, type StoredRequest } from '@/server/db/schema/requests';
import { findEmployee } from '@/server/features/employees/lookup';
import { costLeave } from '@/server/features/leave/cost';
import { type Feature, handle, type RequestContext } from '@/server/http/handler';
import type { Context } from '@/server/services/context';
import { adminApprovalApi, approvalApi } from '@/shared/api/approvals';
import { REQUEST_TYPES, requestApi } from '@/shared/api/requests';
import { describeDates } from '@/shared/request-wording';
import { chainHandlers } from './chains';
import { decideEach, decideRequest, reassignRequest } from './decide';
import { fileRequest } from './file';
import { handOverFromLeavers } from './hand-over';
import { listQueue, listRequests } from './lists';
import { inQueueOf } from './lookup';
import { presentRequests, readDetail } from './present';
import { teamHandler } from './team';

/** The reply to a write, which also names it for the audit log. */
async function written(context: Context & Pick<RequestContext, 'audit'>, stored: StoredRequest) {
  const request = (await presentRequests(context, [stored]))[0]!;
  context.audit({
    subject: `${request.employeeName}: ${REQUEST_TYPES[request.type]}, ${describeDates(request)}`,
    employeeId: request.employeeId,
  });
  return request;
}

async function previewLeave(context: Context, employeeId: string, leave: Parameters<typeof costLeave>[2]) {
  const { days, refusal = {} } = await costLeave(context, await findEmployee(context.db, employeeId), leave, 'filing');
  return { days, refusal: Object.values(refusal)[0] ?? null };
}

export const requestsFeature: Feature = {
  jobs: [handOverFromLeavers],
  handlers: [
    ...chainHandlers,
    teamHandler,
    handle(requestApi.mine, (context) =>
      listRequests(context, { ...context.input, employeeId: context.actor.employeeId }),
    ),
    handle(requestApi.all, (context) => listRequests(context, context.input)),
    handle(requestApi.leaveCost, (context) => previewLeave(context, context.actor.employeeId, context.input)),
    handle(requestApi.leaveCostFor, (context) => previewLeave(context, context.input.employeeId, context.input)),
    handle(requestApi.file, async (context) => {
      const { employeeId } = context.actor;
      return written(context, await fileRequest(context, employeeId, { ...context.input, employeeId }));
    }),
    handle(requestApi.fileFor, async (context) =>
      written(context, await fileRequest(context, context.actor.employeeId, context.input)),
    ),
    handle(requestApi.reassign, async (context) =>
      written(context, await reassignRequest(context, context.actor.employeeId, context.input)),
    ),
    ...[requestApi.get, requestApi.getAsAdmin].map((route) =>
      handle(route, (context) => readDetail(context, context.actor, context.input.id)),
    ),
    ...[requestApi.decide, requestApi.decideAsAdmin].map((route) =>
      handle(route, async (context) => written(context, await decideRequest(context, context.actor, context.input))),
    ),
    ...[approvalApi, adminApprovalApi].flatMap((api) => [
      handle(api.queue, (context) => listQueue(context, context.actor, context.input)),
      handle(api.count, async (context) => ({
        pending: await context.db.$count(requests, inQueueOf(context, context.actor)),
      })),
      handle(api.decide, (context) => decideEach(context, context.actor, context.input)),
    ]),
  ],
};
