import { useMemo } from 'react';
import { useEmployeeSession } from '@/lib/owner';
import { queuedBy, useOutbox } from '@/lib/punch/outbox';
import { useDeliveries } from '@/lib/punch/send';
import type { PunchAnswer } from '@/shared/api/punches';

/** The signed-in employee's punches that wait to be sent, or were refused and not yet dismissed. */
export function useOwnQueue() {
  const session = useEmployeeSession();
  const { queued } = useOutbox();
  return useMemo(() => queuedBy(session, queued), [session, queued]);
}

export const useWaitingPunches = () => useOwnQueue().filter(({ refusal }) => !refusal);

/** Follows what `sendPunch` gave, so that a result screen that is still open shows the answer when it comes. */
export function useLatestAnswer(sent: PunchAnswer): PunchAnswer {
  return useDeliveries((deliveries) => deliveries[sent.id]?.answer) ?? sent;
}
