import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { useWaitingPunches } from '@/hooks/use-outbox';
import { useNow } from '@/hooks/use-time-clock';
import { describeDeadline, isUnsent } from '@/lib/punch/deadline';
import { HOLD_UPS, type QueuedPunch } from '@/lib/punch/outbox';
import { refreshAll } from '@/lib/query-client';
import { MINUTE_MS } from '@/shared/calendar';
import { hasCode } from '@/shared/contract/api-error';
import { plural, t } from '@/shared/translate';

function describeWait(waiting: QueuedPunch[], now: number) {
  const oldestUnsent = waiting.find(isUnsent);
  if (!oldestUnsent) return t(HOLD_UPS.checking);
  return oldestUnsent.holdUp ? describeDeadline(oldestUnsent, now) : t('Sending…');
}

/** One short card, so that the clock button stays in view under it. */
export function SyncState({ error }: { error: Error | null }) {
  const { navigate } = useNavigation();
  const waiting = useWaitingPunches();
  const now = useNow(MINUTE_MS);
  if (!waiting.length && !error) return null;
  return (
    <Card style={{ padding: 14 }}>
      {waiting.length ? (
        <ListRow
          icon="cloud-upload"
          color="gold"
          title={plural(waiting.length, '{{count}} punch waiting', '{{count}} punches waiting')}
          detail={describeWait(waiting, now)}
          onPress={() => navigate('Outbox')}
        />
      ) : (
        <ListRow
          icon="cloud-offline"
          color="gold"
          title={hasCode(error, 'unreachable') ? t('You’re offline') : t('The server isn’t answering')}
          detail={t('You can still clock in and out. Tap to retry.')}
          onPress={refreshAll}
        />
      )}
    </Card>
  );
}
