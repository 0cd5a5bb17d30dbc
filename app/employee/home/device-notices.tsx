import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { isBrowser } from '@/lib/device/identity';
import { DEVICE_LIMIT_MESSAGE } from '@/shared/api/auth';
import { deviceApi } from '@/shared/api/devices';
import type { TimeClock } from '@/shared/api/punches';
import { t } from '@/shared/translate';

function needsPhoneApp({ offices, anywhere = [] }: TimeClock) {
  const places = [...offices, ...anywhere];
  return isBrowser && places.length > 0 && !places.some(({ allowsBrowser }) => allowsBrowser);
}

function PhoneAppNotice() {
  return (
    <Banner
      title={t('Clock in with the Tapat phone app')}
      message={t(
        'Your workplace takes no punches from a browser. Ask HR where to get the app. Everything else works here.',
      )}
    />
  );
}

function DeviceLimitNotice() {
  const { navigate } = useNavigation();
  const askHr = useAction(() => call(deviceApi.askForRelease, {}));
  return (
    <Banner
      tone="warning"
      title={t(DEVICE_LIMIT_MESSAGE)}
      message={t('Clock in on your other device. This browser can punch only in its place.')}
    >
      {askHr.result ? (
        <Text variant="label">{t('HR has your request.')}</Text>
      ) : (
        <Button kind="secondary" size="small" label={t('Ask HR now')} busy={askHr.busy} onPress={askHr.run} />
      )}
      <Button kind="quiet" size="small" label={t('See my devices')} onPress={() => navigate('Profile')} />
    </Banner>
  );
}

/** Where this device can't punch, it says why in its children's place. */
export function IfDeviceCanPunch({ timeClock, children }: { timeClock: TimeClock; children: ReactNode }) {
  if (needsPhoneApp(timeClock)) return <PhoneAppNotice />;
  return timeClock.waitsForPlace ? <DeviceLimitNotice /> : children;
}
