import { LOCATION_DEADLINE_MS, type Locator } from './sensors';

// expo-location takes a browser's cached position however old it is, so this asks the browser itself.
export const deviceLocator: Locator = {
  isAllowed: async () => (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted',

  locate: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy }),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
        { enableHighAccuracy: true, maximumAge: 0, timeout: LOCATION_DEADLINE_MS },
      ),
    ),
};
