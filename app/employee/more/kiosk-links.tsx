import { useState } from 'react';
import { CodeField } from '@/components/form/code-field';
import { FormDialog } from '@/components/form/form-dialog';
import { useRouteForm } from '@/components/form/use-route-form';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { currentPairing, showKiosk, useKiosk } from '@/lib/kiosk/pairing';
import { myKioskApi, PIN_DIGITS } from '@/shared/api/kiosks';
import { t } from '@/shared/translate';

function PinDialog({ onClose }: { onClose: () => void }) {
  const form = useRouteForm(myKioskApi.choosePin, { done: t('Your PIN is saved'), onDone: onClose });
  return (
    <FormDialog title={t('Kiosk PIN')} form={form} submitLabel={t('Save')} onClose={onClose}>
      <Text color="muted">{t('At a kiosk, you give your employee number and this PIN. Tell it to nobody.')}</Text>
      <CodeField form={form} name="pin" label={t('New PIN of {{digits}} digits', { digits: PIN_DIGITS })} />
    </FormDialog>
  );
}

/** Shows nothing in a company with no kiosk. */
export function KioskLinks() {
  const { pinState = 'unneeded', mayPair = false } = useApi(myKioskApi.get, {}).data ?? {};
  const offersPairing = !useKiosk(currentPairing) && mayPair;
  const [choosing, setChoosing] = useState(false);
  if (pinState === 'unneeded' && !offersPairing) return null;
  return (
    <Card title={t('Kiosk')}>
      {offersPairing && (
        <ListRow
          icon="people"
          title={t('Clock a crew')}
          detail={t('Pair this phone with a code from HR.')}
          onPress={showKiosk}
        />
      )}
      {pinState !== 'unneeded' && (
        <ListRow
          icon="keypad"
          color="blue"
          title={t('Kiosk PIN')}
          detail={pinState === 'none' ? t('Choose one to clock in at a kiosk.') : t('Choose a new one.')}
          onPress={() => setChoosing(true)}
        />
      )}
      {choosing && <PinDialog onClose={() => setChoosing(false)} />}
    </Card>
  );
}
