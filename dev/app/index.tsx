import '@/lib/device/built-ins';
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createApp } from '@/app/create-app';
import { Row, Stack } from '@/components/ui/layout';
import { configuredServerUrl } from '@/lib/device/server-url';
import { storedMessages } from '@/lib/push/stored-messages';
import { fakePushChannel } from './fake-push';
import { DevPanel } from './panel';
import { PushEvents } from './push-events';
import { standInCamera } from './stand-in-camera';
import { standInLocator } from './stand-in-locator';

const push = fakePushChannel(storedMessages);
const App = createApp({ serverUrl: configuredServerUrl, camera: standInCamera, locator: standInLocator, push });

registerRootComponent(function AppWithPanel() {
  return (
    <SafeAreaProvider>
      <Row gap={0} align="stretch">
        <Stack grow>
          <DevPanel />
        </Stack>
        <PushEvents channel={push} />
      </Row>
      <App />
    </SafeAreaProvider>
  );
});
