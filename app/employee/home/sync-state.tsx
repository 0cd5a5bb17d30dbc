import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { useWaitingPunches } from '@/hooks/use-outbox';
import { HOLD_UPS } from '@/lib/punch/outbox';
import { refreshAll } from '@/lib/query-client';
import { hasCode } from '@/shared/contract/api-error';
import { countOf } from '@/shared/format';

/** One short card, so that the clock button stays in view under it. */
export function SyncState({ error }: { error: Error | null }) {
  const { navigate } = useNavigation();
  const waiting = useWaitingPunches();
  const holdUp = waiting[0]?.holdUp;
  if (!waiting.length && !error) return null;
  return (
    <Card style={{ padding: 14 }}>
      {waiting.length ? (
        <ListRow
          icon="cloud-upload"
          color="gold"
          title={`${countOf(waiting.length, 'punch', 'punches')} waiting`}
          detail={holdUp ? HOLD_UPS[holdUp] : 'Sending…'}
          onPress={() => navigate('Outbox')}
        />
      ) : (
        <ListRow
          icon="cloud-offline"
          color="gold"
          title={hasCode(error, 'unreachable') ? 'You’re offline' : 'The server isn’t answering'}
          detail="You can still clock in and out. Tap to retry."
          onPress={refreshAll}
        />
      )}
    </Card>
  );
}
