import { type Change, writeAuditEntry } from '@/server/services/audit';
import { atomically } from '@/server/services/context';
import { keepsAnswer } from '@/shared/contract/idempotency';
import { download, isWrite, type Route } from '@/shared/contract/route';
import { type Answer, CommittedRefusal, type Handler, type RequestContext, type Work } from './handler';
import { claimKey, keyOf, releaseKey, storeAnswer } from './idempotency';

const answerOf = ({ output }: Route, reply: unknown): Answer => ({
  body: output === download ? reply : output.encode(reply === undefined ? {} : reply),
  replayed: false,
});

async function runAudited(route: Route, context: RequestContext, work: Work) {
  let change: Change = {};
  const reply = await work({ ...context, audit: (described) => (change = described) });
  if (context.actor && route.scope === 'admin')
    await writeAuditEntry(context, {
      after: context.input,
      ...change,
      actorId: context.actor.employeeId,
      action: route.summary,
    });
  return reply;
}

/** The work, its audit entry, its key and its answer commit together or not at all. */
async function commitWrite(route: Route, request: RequestContext, sentKey: string | undefined, work: Work) {
  const key = sentKey === undefined ? undefined : keyOf(route, request, sentKey);
  const outcome = await atomically(request, async (context) => {
    const firstAnswer = key && (await claimKey(context, key));
    if (firstAnswer) return firstAnswer;
    try {
      const answer = answerOf(route, await runAudited(route, context, work));
      if (key && keepsAnswer(route)) await storeAnswer(context.db, key, answer.body);
      return answer;
    } catch (error) {
      if (!(error instanceof CommittedRefusal)) throw error;
      if (key) await releaseKey(context.db, key);
      return error;
    }
  });
  if (outcome instanceof CommittedRefusal) throw outcome.refusal;
  return outcome;
}

/** Runs a handler: a read as it is, and a write through the one write path. */
export const runHandler = ({ route, run }: Handler, request: RequestContext, sentKey: string | undefined) =>
  run(request, async (work) =>
    isWrite(route) && !route.idempotentById
      ? commitWrite(route, request, sentKey, work)
      : answerOf(route, await work(request)),
  );
