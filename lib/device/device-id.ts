import { getAndroidId } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { secrets } from './secrets';

const ID_KEY = 'tapat.device-id';

/** Android's id and the iOS keychain both outlast a reinstall, which therefore doesn't use up the device limit. */
export async function readDeviceId(): Promise<string> {
  if (Platform.OS === 'android') return getAndroidId();
  const known = await secrets.getItem(ID_KEY);
  if (known) return known;
  const id = randomUUID();
  await secrets.setItem(ID_KEY, id);
  return id;
}
