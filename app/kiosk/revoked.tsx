import { useState } from 'react';
import { AuthPage, StepCard } from '@/app/auth/auth-page';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { useAction } from '@/hooks/use-api';
import { forgetKiosk, kioskOutbox, waitingAmong } from '@/lib/kiosk/outbox';
import { t } from '@/shared/translate';
import { PairKiosk } from './pair';
import { SavedPunches } from './saved-punches';

const askAboutUnsent = () => ({
  title: t('Delete the punches that were not sent?'),
  message: t('They will not be paid unless HR enters them.'),
  action: t('Delete them'),
  destructive: true,
});

export function RevokedKiosk() {
  const { queued } = kioskOutbox.useQueue();
  const [pairing, setPairing] = useState(false);
  const forget = useAction(forgetKiosk, { confirm: waitingAmong(queued).length ? askAboutUnsent() : undefined });
  if (pairing) return <PairKiosk onCancel={() => setPairing(false)} />;
  return (
    <AuthPage>
      <StepCard
        eyebrow={t('Kiosk')}
        title={t('This kiosk is closed')}
        advice={t('HR has revoked it. Ask them where to clock in.')}
      >
        <Button label={t('Pair it again')} onPress={() => setPairing(true)} />
        <Button kind="secondary" label={t('Stop using it as a kiosk')} busy={forget.busy} onPress={forget.run} />
      </StepCard>
      {queued.length > 0 && (
        <Card title={t('Punches that have not counted')}>
          <SavedPunches punches={queued} />
        </Card>
      )}
    </AuthPage>
  );
}
