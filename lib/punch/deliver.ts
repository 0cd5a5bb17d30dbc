import { callAs } from '@/lib/api';
import { inOwnLanguage } from '@/lib/language/choice';
import type { Session } from '@/shared/api/auth';
import { mediaApi } from '@/shared/api/media';
import { explainRejection, type Punch, PUNCH_STATUSES, type PunchAnswer, punchApi } from '@/shared/api/punches';
import { ApiError } from '@/shared/contract/api-error';
import type { Call } from '@/shared/contract/client';
import type { Sent } from '@/shared/contract/route';
import { t } from '@/shared/translate';
import { amendQueued, type QueuedPunch, removeQueued, sendQueued } from './outbox';
import { rememberPunch } from './time-clock';

/** A newer server may give a reason that this release has no words for. */
const whyNotCounted = ({ status, rejectReason, backlit }: Punch) =>
  inOwnLanguage(
    () => `${t((rejectReason && explainRejection(rejectReason, backlit)?.label) ?? PUNCH_STATUSES[status])}.`,
  );

const submit = (call: Call, punch: QueuedPunch, isAttended: () => boolean) =>
  sendQueued<PunchAnswer>(punch, {
    upload: async (file) => (await call(mediaApi.upload, { purpose: 'selfie' }, file)).url,
    async submit(urls) {
      const clock = { ...punch.clock, sentAt: new Date().toISOString() };
      const submission = { id: punch.id, ...punch.facts, ...urls, attended: isAttended(), clock };
      const answer = await call(punchApi.submit, submission as Sent<typeof punchApi.submit>);
      if (!(answer.status in PUNCH_STATUSES)) throw new Error('The answer is not a punch.');
      return answer;
    },
  });

/** A body that broke off, or a proxy that is badly set up. */
const FAULTS_ON_THE_WAY = ['malformed', 'unexpected', 'unknown_route', 'https_required'];

/** Undefined only where our own server has refused the punch, so that sending it again would change nothing. */
export function holdUpOf(error: unknown): QueuedPunch['holdUp'] {
  if (!(error instanceof ApiError)) return 'fault';
  if (error.status === 0 || error.status === 408) return 'offline';
  if (error.status === 401) return 'signed_out';
  if (error.status === 429 || error.status === 503) return 'busy';
  return error.status >= 500 || FAULTS_ON_THE_WAY.includes(error.code) ? 'fault' : undefined;
}

/** With neither, the punch is still waiting. */
export interface Delivery {
  answer?: PunchAnswer;
  refused?: ApiError;
}

/** One try at sending a punch, whose outcome is stored. Only an accepted punch leaves the outbox. */
export async function deliver(session: Session, punch: QueuedPunch, isAttended: () => boolean): Promise<Delivery> {
  try {
    const answer = await submit(callAs(session), punch, isAttended);
    await rememberPunch(session, answer);
    if (answer.status === 'accepted') await removeQueued(punch.id);
    else if (answer.status === 'pending_sync') await amendQueued(punch.id, { holdUp: 'checking' });
    else
      await amendQueued(punch.id, {
        refusal: { why: whyNotCounted(answer), standing: answer.withHr ? 'with_hr' : undefined },
      });
    return { answer };
  } catch (error) {
    const holdUp = holdUpOf(error);
    const refused = holdUp ? undefined : (error as ApiError);
    await amendQueued(punch.id, {
      holdUp,
      refusal: refused && { why: inOwnLanguage(() => refused.body.message), mayRetry: true },
    });
    return { refused };
  }
}
