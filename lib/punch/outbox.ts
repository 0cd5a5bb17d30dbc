import { isBrowser } from '@/lib/device/identity';
import { belongsTo, type Owner } from '@/lib/owner';
import type { Session } from '@/shared/api/auth';
import type { Punch, PunchStanding } from '@/shared/api/punches';
import { translatable } from '@/shared/translate';
import { type KeptPunch, punchQueue } from './queue';
import type { PreparedPunch } from './send';

export const HOLD_UPS = translatable({
  offline: 'The server can’t be reached, so it is not sent yet.',
  busy: 'The server is busy. It will be sent again shortly.',
  signed_out: 'Your session had ended. It will be sent again shortly.',
  fault: 'It could not be sent. It will be tried again shortly.',
  checking: 'The server has it, and is still checking the selfie.',
});

/** A stored format, which every later release must still read. */
export interface QueuedPunch extends Omit<PreparedPunch, 'photos'>, KeptPunch {
  owner: Owner;
  /** Why the last try left it waiting. */
  holdUp?: keyof typeof HOLD_UPS;
  /** Why it didn't count. It then stays, and is not sent again, until it is made good or the employee dismisses it. */
  refusal?: { why: string; mayRetry?: boolean; mayAppeal?: boolean; standing?: Exclude<PunchStanding, 'settled'> };
}

type Timed = Pick<QueuedPunch, 'id' | 'facts' | 'clock'>;

export const trueTimeOf = ({ facts, clock }: { facts: { capturedAt: string }; clock: { skewMs: number } }) =>
  Date.parse(facts.capturedAt) - clock.skewMs;

export const asWaitingPunch = (punch: Timed): Punch => ({
  id: punch.id,
  type: punch.facts.type,
  at: new Date(trueTimeOf(punch)).toISOString(),
  status: 'pending_sync',
  rejectReason: null,
  source: isBrowser ? 'browser' : 'phone',
  officeId: null,
  distanceM: null,
});

/** Everyone's own punches on this device. */
const outbox = punchQueue<QueuedPunch>('tapat.outbox.v1.', trueTimeOf);

export const useOutbox = outbox.useQueue;
export const loadOutbox = outbox.load;
export const findQueued = outbox.find;
export const amendQueued = outbox.amend;
export const removeQueued = outbox.remove;
export const sendQueued = outbox.send;
export const enqueue = (prepared: PreparedPunch, owner: Owner) => outbox.add({ ...prepared, owner });

export const queuedBy = (session: Session | undefined, queued = useOutbox.getState().queued) =>
  queued.filter(({ owner }) => belongsTo(session, owner));
