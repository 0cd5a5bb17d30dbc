import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContainerProps } from '@/app/navigation';
import { currentPairing, hideKiosk, useKiosk } from '@/lib/kiosk/pairing';
import { useShownLanguage } from '@/lib/language/shown';
import { t } from '@/shared/translate';
import { KioskClock } from './clock';
import { ChooseExitPin, useHasAccountToGuard } from './exit';
import { PairKiosk } from './pair';
import { RevokedKiosk } from './revoked';

function KioskScreen() {
  const pairing = useKiosk(currentPairing);
  const isLocked = useKiosk(({ exitLock }) => exitLock !== undefined);
  const hasAccount = useHasAccountToGuard();
  useShownLanguage();
  if (!pairing) return <PairKiosk onCancel={hideKiosk} />;
  if (pairing.revoked) return <RevokedKiosk />;
  return pairing.carried && hasAccount && !isLocked ? <ChooseExitPin /> : <KioskClock pairing={pairing} />;
}

const Navigation = createStaticNavigation(
  createNativeStackNavigator({
    screenOptions: () => ({ headerShown: false, title: t('Kiosk') }),
    screens: { Kiosk: { screen: KioskScreen, linking: 'kiosk' } },
  }),
);

export function KioskArea() {
  return <Navigation {...useContainerProps('Kiosk')} />;
}
