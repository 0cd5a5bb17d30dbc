import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { lazy, Suspense } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Overlays } from '@/components/ui/dialog';
import { GestureRoot } from '@/components/ui/gestures';
import { Loading } from '@/components/ui/states';
import { useEmployeeSync } from '@/hooks/use-employee-sync';
import { useKioskSync } from '@/hooks/use-kiosk-sync';
import { useColors } from '@/hooks/use-theme';
import { http } from '@/lib/api';
import { type AppParts, PartsContext } from '@/lib/device/parts';
import { useKiosk } from '@/lib/kiosk/pairing';
import { queryClient } from '@/lib/query-client';
import { useSession } from '@/lib/session';
import { SignInScreen } from './auth/sign-in';
import { EmployeeArea } from './employee/navigator';
import { FaultBoundary, KeychainLocked } from './faults';
import { KioskArea } from './kiosk/navigator';
import { useStartUp } from './start-up';

// Most people never open the admin area, so a browser fetches it only when someone does.
const AdminArea = lazy(() => import('./admin/navigator'));

function CurrentArea() {
  const session = useSession(({ sessions, area }) => sessions[area]);
  const showsKiosk = useKiosk(({ showing }) => showing);
  if (showsKiosk) return <KioskArea />;
  if (!session) return <SignInScreen />;
  if (session.scope === 'mobile') return <EmployeeArea key={session.employeeId} />;
  return (
    <Suspense fallback={<Loading />}>
      <AdminArea />
    </Suspense>
  );
}

/** Waiting punches are sent even while no screen can be shown. */
function Started() {
  useEmployeeSync();
  useKioskSync();
  return (
    <FaultBoundary>
      <CurrentArea />
    </FaultBoundary>
  );
}

export function createApp(parts: AppParts) {
  http.defaults.baseURL = parts.serverUrl;
  void preventAutoHideAsync();

  return function App() {
    const { stage, retry, giveUp } = useStartUp();
    return (
      <GestureRoot style={{ flex: 1, backgroundColor: useColors().canvas }}>
        <SafeAreaProvider>
          <PartsContext value={parts}>
            <QueryClientProvider client={queryClient}>
              {stage === 'ready' && <Started />}
              {stage === 'keychain_locked' && <KeychainLocked onRetry={retry} onGiveUp={giveUp} />}
              <Overlays />
              <StatusBar style="auto" />
            </QueryClientProvider>
          </PartsContext>
        </SafeAreaProvider>
      </GestureRoot>
    );
  };
}
