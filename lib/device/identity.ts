import { getAndroidId } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { modelName, osName } from 'expo-device';
import { Platform } from 'react-native';
import type { DeviceIdentity } from '@/shared/api/auth';
import { secrets } from './secrets';

const ID_KEY = 'tapat.device-id';

export const isBrowser = Platform.OS === 'web';

async function storedId(): Promise<string> {
  const known = await secrets.getItem(ID_KEY);
  if (known) return known;
  const id = randomUUID();
  await secrets.setItem(ID_KEY, id);
  if (isBrowser) void navigator.storage?.persist();
  return id;
}

/** Android's id and the iOS keychain both outlast a reinstall, which therefore doesn't use up the device limit. */
export async function identifyDevice(): Promise<DeviceIdentity> {
  return {
    deviceId: Platform.OS === 'android' ? getAndroidId() : await storedId(),
    model: isBrowser ? `Browser on ${osName || 'a computer'}` : (modelName ?? 'Phone'),
    browser: isBrowser,
  };
}
