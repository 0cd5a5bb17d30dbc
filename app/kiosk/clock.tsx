import { focusManager, useQuery } from '@tanstack/react-query';
import { activateKeepAwakeAsync, useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { FaceCamera } from '@/app/employee/punch/face-camera';
import { ObstacleCard } from '@/app/employee/punch/obstacle';
import { LanguageSwitch } from '@/components/language-switch';
import { Button } from '@/components/ui/button';
import { Row, Stack } from '@/components/ui/layout';
import { Logo } from '@/components/ui/logo';
import { Loading } from '@/components/ui/states';
import { useAndroidBack } from '@/hooks/use-android-back';
import { type KioskVisit, useKioskVisit } from '@/hooks/use-kiosk-visit';
import { useIsDesktop } from '@/hooks/use-theme';
import { useParts } from '@/lib/device/parts';
import type { Pairing } from '@/lib/kiosk/pairing';
import { chooseKioskLanguage } from '@/lib/language/choice';
import { t } from '@/shared/translate';
import { ExitButton } from './exit';
import { KioskStatusCard } from './status-card';
import { KioskSyncCard } from './sync-card';
import { VisitDialog } from './visit-dialog';

const AWAKE_TAG = 'kiosk';

function useScreenAwake() {
  useKeepAwake(AWAKE_TAG, { suppressDeactivateWarnings: true });
  // A browser lets the screen sleep again once its tab has been hidden.
  useEffect(() => focusManager.subscribe((shown) => shown && activateKeepAwakeAsync(AWAKE_TAG).catch(() => {})), []);
}

function KioskCamera({ flow }: { flow: KioskVisit }) {
  const { camera } = useParts();
  const [hasFailed, setHasFailed] = useState(false);
  const permission = useQuery({
    queryKey: ['camera permission'],
    queryFn: () => camera.requestPermission(),
    staleTime: Infinity,
  });
  function retry() {
    setHasFailed(false);
    void permission.refetch();
  }
  if (permission.data === false) return <ObstacleCard obstacle="camera_denied" onRetry={retry} />;
  if (hasFailed || permission.error) return <ObstacleCard obstacle="camera_unavailable" onRetry={retry} />;
  if (!permission.data) return <Loading label={t('The camera is starting…')} />;
  const turn = flow.step?.name === 'turn' ? flow.step.side : undefined;
  return (
    <FaceCamera
      shutterLabel={turn ? t('Take photo') : t('Clock in or out')}
      turn={turn}
      busy={flow.busy}
      onShot={flow.takeShot}
      onFail={() => setHasFailed(true)}
    />
  );
}

/** A face is read only after a tap, so that no passer-by's is, nor that of anyone who has withheld consent. */
export function KioskClock({ pairing }: { pairing: Pairing }) {
  const flow = useKioskVisit(pairing);
  const isWide = useIsDesktop();
  useScreenAwake();
  useAndroidBack(true, flow.reset);

  const status = <KioskStatusCard pairing={pairing} step={flow.step} />;
  const housekeeping = (
    <>
      <LanguageSwitch align="center" onChoose={chooseKioskLanguage} />
      <KioskSyncCard />
      {pairing.carried && <ExitButton />}
    </>
  );
  return (
    <SafeAreaView style={styles.fill}>
      <ScrollView role="main" keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
        <Row gap={40} justify="center">
          {isWide && (
            <Stack gap={16} style={styles.column}>
              <Logo size={56} tagline={t('Honest time, exact pay')} />
              {status}
              {housekeeping}
            </Stack>
          )}
          <Stack style={styles.column}>
            {!isWide && status}
            <KioskCamera flow={flow} />
            <Button
              kind="quiet"
              size="small"
              icon="keypad-outline"
              label={t('I use a PIN')}
              onPress={flow.beginWithPin}
            />
            {!isWide && housekeeping}
          </Stack>
        </Row>
      </ScrollView>
      <VisitDialog flow={flow} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, justifyContent: 'center', padding: 16 },
  column: { flex: 1, maxWidth: 384 },
});
