import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createApp } from '@/app/create-app';
import { configuredServerUrl } from '@/lib/device/server-url';
import { DevPanel } from './panel';
import { standInCamera } from './stand-in-camera';
import { standInLocator } from './stand-in-locator';

const App = createApp({ serverUrl: configuredServerUrl, camera: standInCamera, locator: standInLocator });

registerRootComponent(function AppWithPanel() {
  return (
    <SafeAreaProvider>
      <DevPanel />
      <App />
    </SafeAreaProvider>
  );
});
