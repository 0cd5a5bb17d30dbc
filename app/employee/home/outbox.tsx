import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { PunchRow } from '@/components/time/punch-row';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-api';
import { useRefusedPunches, useWaitingPunches } from '@/hooks/use-outbox';
import { useNow } from '@/hooks/use-time-clock';
import { describeDeadline, isUnsent } from '@/lib/punch/deadline';
import { asWaitingPunch, HOLD_UPS, type QueuedPunch, useOutbox } from '@/lib/punch/outbox';
import { sendWaitingPunches } from '@/lib/punch/send';
import { MINUTE_MS } from '@/shared/calendar';
import { plural, t } from '@/shared/translate';
import { RefusedPunch } from './refused-punch';

function WaitingPunch({ punch }: { punch: QueuedPunch }) {
  const now = useNow(MINUTE_MS);
  return (
    <Card style={{ gap: 10 }}>
      <PunchRow punch={asWaitingPunch(punch)} />
      <Text>{punch.holdUp ? t(HOLD_UPS[punch.holdUp]) : t('It is on its way. The signal may be weak.')}</Text>
      {isUnsent(punch) && <Text variant="caption">{describeDeadline(punch, now)}</Text>}
    </Card>
  );
}

export function OutboxScreen() {
  const own = [...useWaitingPunches(), ...useRefusedPunches()];
  const others = useOutbox().queued.filter((punch) => !punch.refusal && !own.includes(punch)).length;
  const send = useAction(sendWaitingPunches);
  return (
    <Screen
      back
      eyebrow={t('Time clock')}
      title={t('Waiting punches')}
      subtitle={t('Each keeps the time at which you made it.')}
      footer={
        own.some(({ refusal }) => !refusal) && (
          <Button icon="cloud-upload-outline" label={t('Send now')} busy={send.busy} onPress={send.run} />
        )
      }
    >
      {own.map((punch) =>
        punch.refusal ? <RefusedPunch key={punch.id} punch={punch} /> : <WaitingPunch key={punch.id} punch={punch} />,
      )}
      {!own.length && (
        <EmptyState
          icon="cloud-done"
          title={t('Nothing is waiting')}
          message={t(
            'All your punches have reached the server. One made with no signal waits here until it can be sent.',
          )}
        />
      )}
      {others > 0 && (
        <Banner
          tone="neutral"
          message={plural(
            others,
            'This device also holds {{count}} punch of another employee or server, to be sent at their next sign-in.',
            'This device also holds {{count}} punches of another employee or server, to be sent at their next sign-in.',
          )}
        />
      )}
    </Screen>
  );
}
