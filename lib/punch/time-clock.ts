import { callAs } from '@/lib/api';
import { lastSeenBy, remember } from '@/lib/last-seen';
import type { Session } from '@/shared/api/auth';
import { type Punch, punchApi, type TimeClock } from '@/shared/api/punches';
import { byTime } from '@/shared/punch-state';
import { recordSync } from './clock-sync';
import { asWaitingPunch, type QueuedPunch } from './outbox';

function withPunches(timeClock: TimeClock, punches: Punch[]): TimeClock {
  const latestById = new Map(punches.map((punch) => [punch.id, punch]));
  return { ...timeClock, punches: [...latestById.values()].sort(byTime) };
}

/** Where the server already knows a queued punch, its word wins, unless the head turn that it wants is on its way. */
export function withQueued(timeClock: TimeClock, queued: QueuedPunch[]) {
  const waiting = queued.filter(({ refusal }) => !refusal).map(asWaitingPunch);
  const isAnswered = ({ id, status, rejectReason }: Punch) =>
    status === 'rejected' && rejectReason === 'head_turn_needed' && waiting.some((punch) => punch.id === id);
  return withPunches(timeClock, [...waiting, ...timeClock.punches.filter((punch) => !isAnswered(punch))]);
}

// Numbers the readings, so that a slow reply can't replace a newer one or undo a punch.
const readings = { begun: 0, kept: 0 };

export async function syncTimeClock(session: Session): Promise<TimeClock> {
  const [reading, askedAt] = [++readings.begun, Date.now()];
  const timeClock = await callAs(session)(punchApi.timeClock, {});
  recordSync(timeClock.serverTime, askedAt, Date.now());
  if (reading > readings.kept) {
    readings.kept = reading;
    await remember(session, { timeClock });
  }
  return timeClock;
}

/** Keeps the punch state right if the signal goes before the next sync. */
export async function rememberPunch(session: Session, punch: Punch) {
  const { timeClock } = lastSeenBy(session);
  if (!timeClock) return;
  readings.kept = ++readings.begun;
  await remember(session, { timeClock: withPunches(timeClock, [...timeClock.punches, punch]) });
}
