import { modelName, osName } from 'expo-device';
import { Platform } from 'react-native';
import type { DeviceIdentity } from '@/shared/api/auth';
import { readDeviceId } from './device-id';

export const isBrowser = Platform.OS === 'web';

/** The browser app, opened from a home screen. An iPhone gives it storage of its own, apart from Safari's. */
export const isOnHomeScreen = () => isBrowser && matchMedia('(display-mode: standalone)').matches;

export async function identifyDevice(): Promise<DeviceIdentity> {
  return {
    deviceId: await readDeviceId(),
    model: isBrowser ? `Browser on ${osName || 'a computer'}` : (modelName ?? 'Phone'),
    browser: isBrowser,
    installed: isOnHomeScreen(),
  };
}
