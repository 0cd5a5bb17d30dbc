import * as Location from 'expo-location';
import { LOCATION_DEADLINE_MS, type Locator } from './sensors';

export const deviceLocator: Locator = {
  isAllowed: async () => (await Location.getForegroundPermissionsAsync()).granted && Location.hasServicesEnabledAsync(),

  async locate() {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return 'denied';
    return new Promise((resolve) => {
      // expo-location has no time-out of its own.
      const deadline = setTimeout(() => resolve('unavailable'), LOCATION_DEADLINE_MS);
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Highest })
        .then(
          ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy ?? 0 }),
          () => resolve('unavailable'),
        )
        .finally(() => clearTimeout(deadline));
    });
  },
};
