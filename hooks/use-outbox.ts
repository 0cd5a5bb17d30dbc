import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useEmployeeSession } from '@/lib/owner';
import { queuedBy, useOutbox } from '@/lib/punch/outbox';
import { followRefusals } from '@/lib/punch/refusals';
import { useDeliveries } from '@/lib/punch/send';
import type { PunchAnswer } from '@/shared/api/punches';
import { idsOf } from '@/shared/collections';

/** The signed-in employee's punches that wait to be sent, or were refused and not yet dismissed. */
export function useOwnQueue() {
  const session = useEmployeeSession();
  const { queued } = useOutbox();
  return useMemo(() => queuedBy(session, queued), [session, queued]);
}

export const useWaitingPunches = () => useOwnQueue().filter(({ refusal }) => !refusal);

/** While the screen shows, those that have since been made good drop out. */
export function useRefusedPunches() {
  const session = useEmployeeSession();
  const refused = useOwnQueue().filter(({ refusal }) => refusal);
  useQuery({
    queryKey: ['refused punches', idsOf(refused)],
    queryFn: session && refused.length ? () => followRefusals(session) : skipToken,
    subscribed: useIsFocused(),
  });
  return refused;
}

/** Follows what `sendPunch` gave, so that a result screen that is still open shows the answer when it comes. */
export function useLatestAnswer(sent: PunchAnswer): PunchAnswer {
  return useDeliveries((deliveries) => deliveries[sent.id]?.answer) ?? sent;
}
