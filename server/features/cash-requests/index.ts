import { cashRequestSettings } from '@/server/db/schema/cash-requests';
import { findEmployee } from '@/server/features/employees/lookup';
import { logAndPresent } from '@/server/features/requests';
import { readCashRequestSettings } from '@/server/features/requests/types';
import { type Feature, handle, type RequestContext } from '@/server/http/handler';
import { saveNextVersion } from '@/server/http/versioned-settings';
import { type Change, writeAuditEntries } from '@/server/services/audit';
import { cashReleaseApi, cashRequestApi, cashRequestSettingsApi } from '@/shared/api/cash-requests';
import { examineCashClaim } from './claim';
import { fileCashRequest } from './file';
import { listCashRequests, lockCashRequest, readCashRequest } from './lookup';
import { cancel, recall, release } from './release';

/** Each request gets its own audit entry. */
async function releaseEach(context: RequestContext<typeof cashReleaseApi.release>) {
  const { ids, handedOverOn } = context.input;
  const changes: Change[] = [];
  for (const id of new Set(ids.toSorted()))
    changes.push(await release(context, await lockCashRequest(context, id), handedOverOn));
  context.audit(changes.pop()!);
  const by = { action: cashReleaseApi.release.summary, actorId: context.actor.employeeId };
  await writeAuditEntries(
    context,
    changes.map((change) => ({ ...change, ...by })),
  );
}

export const cashRequestsFeature: Feature = {
  handlers: [
    handle(cashRequestSettingsApi.get, ({ db }) => readCashRequestSettings(db)),
    handle(cashRequestSettingsApi.update, async ({ db, ...request }) =>
      saveNextVersion(
        request,
        { subject: 'Cash requests', before: await readCashRequestSettings(db) },
        ({ settings }) => db.insert(cashRequestSettings).values(settings),
      ),
    ),

    handle(cashRequestApi.terms, ({ db }) => readCashRequestSettings(db)),
    handle(cashRequestApi.preview, (context) => {
      const { employeeId } = context.actor;
      return examineCashClaim(context, employeeId, { ...context.input, employeeId });
    }),
    handle(cashRequestApi.previewFor, async (context) => {
      await findEmployee(context.db, context.input.employeeId);
      return examineCashClaim(context, context.actor.employeeId, context.input);
    }),
    handle(cashRequestApi.file, async (context) => {
      const { employeeId } = context.actor;
      return logAndPresent(context, await fileCashRequest(context, employeeId, { ...context.input, employeeId }));
    }),
    handle(cashRequestApi.fileFor, async (context) =>
      logAndPresent(context, await fileCashRequest(context, context.actor.employeeId, context.input)),
    ),

    handle(cashReleaseApi.list, (context) => listCashRequests(context, context.input)),
    handle(cashReleaseApi.get, (context) => readCashRequest(context, context.actor, context.input.id)),
    handle(cashReleaseApi.release, releaseEach),
    handle(cashReleaseApi.recall, async (context) =>
      context.audit(await recall(context, await lockCashRequest(context, context.input.id))),
    ),
    handle(cashReleaseApi.cancel, async (context) =>
      context.audit(await cancel(context, await lockCashRequest(context, context.input.id), context.input.remark)),
    ),
  ],
};
