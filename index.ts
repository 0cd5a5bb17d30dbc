import '@/lib/device/built-ins';
import { registerRootComponent } from 'expo';
import { createApp } from '@/app/create-app';
import { registerBackgroundWork } from '@/lib/device/background';
import { deviceCamera } from '@/lib/device/camera';
import { startCrashReports } from '@/lib/device/crash-reports';
import { deviceLocator } from '@/lib/device/location';
import { configuredServerUrl } from '@/lib/device/server-url';
import { storedMessages } from '@/lib/push/stored-messages';

startCrashReports();
registerBackgroundWork();
registerRootComponent(
  createApp({ serverUrl: configuredServerUrl, camera: deviceCamera, locator: deviceLocator, push: storedMessages }),
);
