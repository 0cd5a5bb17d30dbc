import { deviceLocator } from '@/lib/device/location';
import type { Locator } from '@/lib/device/sensors';
import { lastSeenBy } from '@/lib/last-seen';
import { employeeSession } from '@/lib/owner';
import { placeNorthOf } from '@/shared/geofence';
import { useChoices } from './choices';

const FIXES = {
  near: { metres: 60, accuracyM: 15 },
  far: { metres: 300, accuracyM: 15 },
  mocked: { metres: 0, accuracyM: 5 },
  vague: { metres: 60, accuracyM: 180 },
};

const MAKATI = { lat: 14.5547, lng: 121.0244 };

export const standInLocator: Locator = {
  isAllowed: async () => useChoices.getState().place !== 'real' || deviceLocator.isAllowed(),

  async locate(isEnough) {
    const { place } = useChoices.getState();
    if (place === 'real') return deviceLocator.locate(isEnough);
    const session = employeeSession();
    const office = (session && lastSeenBy(session).timeClock?.offices[0]) ?? MAKATI;
    return {
      ...placeNorthOf(office, FIXES[place].metres),
      accuracyM: FIXES[place].accuracyM,
      mocked: place === 'mocked',
    };
  },
};
