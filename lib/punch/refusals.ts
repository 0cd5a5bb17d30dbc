import { callAs } from '@/lib/api';
import type { Session } from '@/shared/api/auth';
import { punchApi } from '@/shared/api/punches';
import { amendQueued, asWaitingPunch, findQueued, queuedBy, removeQueued } from './outbox';

/** Asks the server what has become of each refused punch, and forgets those whose time is no longer at stake. */
export async function followRefusals(session: Session) {
  const refused = queuedBy(session).filter(({ refusal }) => refusal);
  for (const { id, type, at } of refused.map(asWaitingPunch)) {
    const news = await callAs(session)(punchApi.standing, { id, type, at });
    // It may have been dismissed, or sent again, meanwhile.
    const refusal = (await findQueued(id))?.refusal;
    if (!refusal) continue;
    if (news.standing === 'settled') await removeQueued(id);
    else await amendQueued(id, { refusal: { ...refusal, standing: news.standing, mayAppeal: news.mayAppeal } });
  }
  return refused.length;
}
