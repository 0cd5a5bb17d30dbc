import { type Change, writeAuditEntry } from '@/server/services/audit';
import { atomically } from '@/server/services/context';
import { recordingPayChanges } from '@/server/services/pay-changes/record';
import { ApiError, conflict } from '@/shared/contract/api-error';
import { keepsAnswer } from '@/shared/contract/idempotency';
import { ASK, canBePreviewed } from '@/shared/contract/preview';
import { download, isWrite, type Route } from '@/shared/contract/route';
import { inLanguage, translatable } from '@/shared/translate';
import { type Answer, CommittedRefusal, type Handler, type RequestContext, type Work } from './handler';
import { claimKey, keyOf, releaseKey, storeAnswer } from './idempotency';
import { type Measurer, startPreview } from './preview';
import { heldToReach, refuseSubjectOutOfReach } from './reach-guard';
import { RolledBack } from './trial-runs';

/** What a request's headers ask of the write path. */
export interface Wishes {
  key?: string;
  preview?: boolean;
  confirm?: string;
  bookmark?: string;
}

type Write = (context: RequestContext) => Promise<Answer>;

const answerOf = ({ output }: Route, { language }: RequestContext, reply: unknown): Answer => ({
  body: output === download ? reply : inLanguage(language, () => output.encode(reply === undefined ? {} : reply)),
  replayed: false,
});

async function runAudited(route: Route, context: RequestContext, work: Work) {
  let change: Change = {};
  const write = () => work({ ...context, audit: (described) => (change = described) });
  const reply = await (route.scope === 'admin' ? recordingPayChanges(context, write) : write());
  if (context.actor && route.scope === 'admin')
    await writeAuditEntry(context, {
      after: context.input,
      ...change,
      actorId: context.actor.employeeId,
      action: route.summary,
    });
  return answerOf(route, context, reply);
}

/** The work, its audit entry, its key and its answer commit together or not at all. */
async function commitWrite(route: Route, request: RequestContext, sentKey: string | undefined, write: Write) {
  const key = sentKey === undefined ? undefined : keyOf(route, request, sentKey);
  const outcome = await atomically(request, async (context) => {
    const firstAnswer = key && (await claimKey(context, key));
    if (firstAnswer) return firstAnswer;
    try {
      const answer = await write(context);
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

/** Saves a write, previews it, or saves it unless there is something to ask first. */
async function runWrite(route: Route, request: RequestContext, wishes: Wishes, measurer: Measurer, work: Work) {
  const write: Write = (context) => runAudited(route, context, work);
  const save = () => commitWrite(route, request, wishes.key, write);
  if (!canBePreviewed(route) || !(wishes.preview || wishes.confirm)) return save();

  const agreed = wishes.preview || wishes.confirm === ASK ? undefined : wishes.confirm;
  const preview = startPreview({ route, request, write, measurer, agreed, bookmark: wishes.bookmark });
  const mayCommit = !wishes.preview && !agreed;
  try {
    // Most writes have nothing to measure or ask, and commit here, having run once.
    return await commitWrite(route, request, wishes.preview ? undefined : wishes.key, async (context) => {
      const tried = await preview.tryWrite(context, mayCommit ? { isHarmless: measurer.harmlessIn(context) } : {});
      if (mayCommit && !tried.trial.isIncomplete && !tried.trial.questions.length) return tried.answer;
      throw new RolledBack(tried.trial.hasStoredMarks ? undefined : await preview.read(context, tried));
    });
  } catch (error) {
    if (!(error instanceof RolledBack)) throw error;
    const { look, reply, isAgreed } = await preview.finish(error.found);
    if (wishes.preview) return { body: { ...look, reply: keepsAnswer(route) ? reply : null }, replayed: false };
    if (isAgreed || !look.questions.length) return save();
    throw conflict('needs_confirming', look.questions.map(({ message }) => message).join(' '), look);
  }
}

/** Runs a handler: a read as it is, and a write through the one write path. */
export async function runHandler({ route, run }: Handler, request: RequestContext, wishes: Wishes, measurer: Measurer) {
  if (wishes.preview && isWrite(route) && !canBePreviewed(route))
    throw new ApiError(400, 'no_preview', translatable('This can’t be previewed. Nothing was done.'));
  await refuseSubjectOutOfReach(route, request);
  return run(request, async (unguarded) => {
    const work = heldToReach(route, unguarded);
    return isWrite(route) && !route.idempotentById
      ? runWrite(route, request, wishes, measurer, work)
      : answerOf(route, request, await work(request));
  });
}
