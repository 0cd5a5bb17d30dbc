import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { Locator } from './sensors';
import { settleFix } from './settle-fix';

/** Without these intervals, a phone that stands still reports only once. */
const EVERY_FIX = { accuracy: Location.Accuracy.Highest, timeInterval: 1000, distanceInterval: 0 };

/** An approximate location is kilometres wide, however long one waits. */
const isPrecise = ({ granted, android, ios }: Location.LocationPermissionResponse) =>
  granted && android?.accuracy !== 'coarse' && ios?.accuracy !== 'reduced';

/** iOS begins with the last position that it knew, which may be from home. Android stamps a fix with the satellites' clock. */
const isRemembered = (timestamp: number, asked: number) => Platform.OS === 'ios' && asked - timestamp > 15_000;

export const deviceLocator: Locator = {
  isAllowed: async () =>
    isPrecise(await Location.getForegroundPermissionsAsync()) && Location.hasServicesEnabledAsync(),

  async locate(isEnough, stop) {
    if (!isPrecise(await Location.requestForegroundPermissionsAsync())) return 'denied';
    // Android's dialog turns location on. It also asks for Google's own positioning, and a no to that would stop GPS too.
    const mayShowUserSettingsDialog = !(await Location.hasServicesEnabledAsync());
    const asked = Date.now();
    return settleFix(
      (report) =>
        Location.watchPositionAsync({ ...EVERY_FIX, mayShowUserSettingsDialog }, ({ coords, mocked, timestamp }) => {
          if (!isRemembered(timestamp, asked))
            report({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy ?? 0, mocked });
        }),
      isEnough,
      stop,
    );
  },
};
