import { useState } from 'react';
import { AuthPage, StepCard } from '@/app/auth/auth-page';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { useAction } from '@/hooks/use-api';
import { forgetKiosk, kioskOutbox, waitingAmong } from '@/lib/kiosk/outbox';
import { PairKiosk } from './pair';
import { SavedPunches } from './saved-punches';

const LOSING_PUNCHES = {
  title: 'Delete the punches that were not sent?',
  message: 'They will not be paid unless HR enters them.',
  action: 'Delete them',
  destructive: true,
};

export function RevokedKiosk() {
  const { queued } = kioskOutbox.useQueue();
  const [pairing, setPairing] = useState(false);
  const forget = useAction(forgetKiosk, { confirm: waitingAmong(queued).length ? LOSING_PUNCHES : undefined });
  if (pairing) return <PairKiosk onCancel={() => setPairing(false)} />;
  return (
    <AuthPage>
      <StepCard eyebrow="Kiosk" title="This kiosk is closed" advice="HR has revoked it. Ask them where to clock in.">
        <Button label="Pair it again" onPress={() => setPairing(true)} />
        <Button kind="secondary" label="Stop using it as a kiosk" busy={forget.busy} onPress={forget.run} />
      </StepCard>
      {queued.length > 0 && (
        <Card title="Punches that have not counted">
          <SavedPunches punches={queued} />
        </Card>
      )}
    </AuthPage>
  );
}
