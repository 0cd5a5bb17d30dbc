import { findEmployee } from '@/server/features/employees/lookup';
import { costLeave } from '@/server/features/leave/cost';
import { type Feature, handle, type RequestContext } from '@/server/http/handler';
import { writeAuditEntries } from '@/server/services/audit';
import type { Context } from '@/server/services/context';
import { adminApprovalApi, type ApprovalApi, approvalApi } from '@/shared/api/approvals';
import { requestPreviewApi } from '@/shared/api/request-previews';
import { requestApi } from '@/shared/api/requests';
import { countOf } from '@/shared/format';
import { auditEntryOf, type RequestChange } from './audit-entry';
import { chainPreviewHandlers } from './chain-preview';
import { chainHandlers } from './chains';
import { decideEach, decideRequest, reassignRequest } from './decide';
import { dutyHandlers } from './duties';
import { fileRequest } from './file';
import { handOverHandler } from './hand-over';
import { handOverFromLeavers } from './leavers';
import { listQueue, listRequests } from './lists';
import { requestsInReach } from './lookup';
import { presentRequests, readDetail } from './present';
import { previewRequest, suggestStart } from './preview';
import { countQueue } from './queue';
import { remindApprovers } from './reminders';
import { standInHandlers } from './stand-ins';
import { teamHandler } from './team';
import { teamOvertimeHandler } from './team-overtime';
import { typesOfferedTo } from './types';

export async function logAndPresent(context: Context & Pick<RequestContext, 'audit'>, change: RequestChange) {
  context.audit(auditEntryOf(change));
  return (await presentRequests(context, [change.after]))[0]!;
}

async function decideSeveral(context: RequestContext<ApprovalApi['decide']>) {
  const { actor, input, audit } = context;
  const { changes, refused } = await decideEach(context, actor, input);
  const by = { action: requestApi.decideAsAdmin.summary, actorId: actor.employeeId };
  if (actor.scope === 'admin')
    await writeAuditEntries(
      context,
      changes.map((change) => ({ ...auditEntryOf(change), ...by })),
    );
  audit({ subject: countOf(changes.length, 'request') });
  return { decided: changes.length, refused };
}

async function previewLeave(context: Context, employeeId: string, leave: Parameters<typeof costLeave>[2]) {
  const { days, refusal = {} } = await costLeave(context, await findEmployee(context.db, employeeId), leave, 'filing');
  return { days, refusal: Object.values(refusal)[0] ?? null };
}

export const requestsFeature: Feature = {
  jobs: [handOverFromLeavers, remindApprovers],
  handlers: [
    ...chainHandlers,
    ...chainPreviewHandlers,
    ...standInHandlers,
    ...dutyHandlers,
    handOverHandler,
    teamHandler,
    teamOvertimeHandler,
    handle(requestApi.types, ({ db, actor }) => typesOfferedTo(db, actor)),
    handle(requestApi.mine, (context) =>
      listRequests(context, { ...context.input, employeeId: context.actor.employeeId }),
    ),
    handle(requestApi.all, (context) => listRequests(context, context.input, requestsInReach(context))),
    handle(requestApi.leaveCost, (context) => previewLeave(context, context.actor.employeeId, context.input)),
    handle(requestApi.leaveCostFor, (context) => previewLeave(context, context.input.employeeId, context.input)),
    handle(requestPreviewApi.start, (context) => suggestStart(context, context.actor.employeeId, context.input)),
    handle(requestPreviewApi.startFor, (context) => suggestStart(context, context.input.employeeId, context.input)),
    handle(
      requestPreviewApi.previewFor,
      async (context) => (await previewRequest(context, context.input.employeeId, context.input)).preview,
    ),
    handle(requestApi.file, async (context) => {
      const { employeeId } = context.actor;
      return logAndPresent(context, await fileRequest(context, employeeId, { ...context.input, employeeId }));
    }),
    handle(requestApi.fileFor, async (context) =>
      logAndPresent(context, await fileRequest(context, context.actor.employeeId, context.input)),
    ),
    handle(requestApi.reassign, async (context) =>
      logAndPresent(context, await reassignRequest(context, context.actor, context.input)),
    ),
    ...[requestApi.get, requestApi.getAsAdmin].map((route) =>
      handle(route, (context) => readDetail(context, context.actor, context.input.id)),
    ),
    ...[requestApi.decide, requestApi.decideAsAdmin].map((route) =>
      handle(route, async (context) =>
        logAndPresent(context, await decideRequest(context, context.actor, context.input)),
      ),
    ),
    ...[approvalApi, adminApprovalApi].flatMap((api) => [
      handle(api.queue, (context) => listQueue(context, context.actor, context.input)),
      handle(api.count, async (context) => ({ pending: await countQueue(context, context.actor) })),
      handle(api.decide, decideSeveral),
    ]),
  ],
};
