import { registerRootComponent } from 'expo';
import { createApp } from '@/app/create-app';
import { deviceCamera } from '@/lib/device/camera';
import { deviceLocator } from '@/lib/device/location';
import { configuredServerUrl } from '@/lib/device/server-url';

registerRootComponent(createApp({ serverUrl: configuredServerUrl, camera: deviceCamera, locator: deviceLocator }));
