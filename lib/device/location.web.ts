import type { Locator } from './sensors';
import { settleFix } from './settle-fix';

// expo-location takes a browser's cached position however old it is, so this asks the browser itself.
export const deviceLocator: Locator = {
  // Safari before 16 can't say.
  isAllowed: async () => (await navigator.permissions?.query({ name: 'geolocation' }))?.state === 'granted',

  locate: (isEnough, stop) =>
    settleFix(
      async (report) => {
        const watch = navigator.geolocation.watchPosition(
          ({ coords }) => report({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy }),
          (error) => report(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
          { enableHighAccuracy: true, maximumAge: 0 },
        );
        return { remove: () => navigator.geolocation.clearWatch(watch) };
      },
      isEnough,
      stop,
    ),
};
