import { randomUUID } from 'expo-crypto';
import { deviceCookie, deviceIdIn } from '@/shared/device-cookie';

const ID_KEY = 'tapat.device-id';

/** Browsers clear their storage and their cookies at different times, so the id is in both, and each restores the other. */
export async function readDeviceId(): Promise<string> {
  const inCookie = deviceIdIn(document.cookie);
  const inStorage = localStorage.getItem(ID_KEY);
  const id = inStorage ?? inCookie ?? randomUUID();
  if (id !== inCookie) document.cookie = deviceCookie(id, { secure: location.protocol === 'https:' });
  if (id !== inStorage) {
    localStorage.setItem(ID_KEY, id);
    void navigator.storage?.persist?.();
  }
  return id;
}
