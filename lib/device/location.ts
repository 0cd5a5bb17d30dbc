import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { Locator } from './sensors';
import { settleFix } from './settle-fix';

/** Without these intervals, a phone that stands still reports only once. */
const EVERY_FIX = { accuracy: Location.Accuracy.Highest, timeInterval: 1000, distanceInterval: 0 };

export const deviceLocator: Locator = {
  isAllowed: async () => (await Location.getForegroundPermissionsAsync()).granted && Location.hasServicesEnabledAsync(),

  async locate(isEnough) {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return 'denied';
    const asked = Date.now();
    return settleFix(
      (report) =>
        Location.watchPositionAsync(EVERY_FIX, ({ coords, mocked, timestamp }) => {
          if (!isRemembered(timestamp, asked))
            report({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy ?? 0, mocked });
        }),
      isEnough,
    );
  },
};

/** iOS begins with the last position that it knew, which may be from home. Android stamps a fix with the satellites' clock. */
const isRemembered = (timestamp: number, asked: number) => Platform.OS === 'ios' && asked - timestamp > 15_000;
