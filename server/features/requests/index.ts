import { desc, eq } from 'drizzle-orm';
import { requests, type StoredRequest } from '@/server/db/schema/requests';
import { type Feature, handle } from '@/server/http/handler';
import { requestApi } from '@/shared/api/requests';
import { chainHandlers } from './chains';
import { decideRequest } from './decide';
import { fileRequest } from './file';

const present = (request: StoredRequest) => ({ ...request, attachmentUrl: request.attachmentId });

export const requestsFeature: Feature = {
  handlers: [
    ...chainHandlers,
    handle(requestApi.mine, async ({ db, actor, input }) => {
      const own = eq(requests.employeeId, actor.employeeId);
      const rows = await db
        .select()
        .from(requests)
        .where(own)
        .orderBy(desc(requests.id))
        .limit(input.limit)
        .offset(input.offset);
      return { rows: rows.map(present), total: await db.$count(requests, own) };
    }),
    handle(requestApi.file, (context) => fileRequest(context, context.actor.employeeId, context.input).then(present)),
    handle(requestApi.decide, (context) => decideRequest(context, context.actor, context.input).then(present)),
    handle(requestApi.decideAsAdmin, (context) => decideRequest(context, context.actor, context.input).then(present)),
  ],
};
