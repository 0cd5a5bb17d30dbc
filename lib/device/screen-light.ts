import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';
import { isBrowser } from './identity';

/** Turns the screen up full, and gives the way to turn it back. A browser has no say over brightness. */
export function brightenScreen(): () => void {
  if (isBrowser) return () => {};
  const before = (async () => {
    const level = await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
    return level;
  })().catch(() => undefined);
  const restore = (level: number) =>
    Platform.OS === 'android' ? Brightness.restoreSystemBrightnessAsync() : Brightness.setBrightnessAsync(level);
  // A screen that won't change its brightness is no reason to stop a punch.
  return () => void before.then((level) => (level === undefined ? undefined : restore(level))).catch(() => {});
}
