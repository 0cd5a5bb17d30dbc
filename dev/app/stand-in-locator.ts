import { call } from '@/lib/api';
import { deviceLocator } from '@/lib/device/location';
import type { Locator } from '@/lib/device/sensors';
import { useSession } from '@/lib/session';
import { punchApi } from '@/shared/api/punches';
import { type Place, placeNorthOf } from '@/shared/geofence';
import { useChoices } from './choices';

const FIXES = {
  near: { metres: 60, accuracyM: 15 },
  far: { metres: 300, accuracyM: 15 },
  mocked: { metres: 0, accuracyM: 5 },
  vague: { metres: 60, accuracyM: 180 },
};

/** Kept between calls, so that the stand-in works offline too. */
let office: Place = { lat: 14.5547, lng: 121.0244 };

export const standInLocator: Locator = {
  isAllowed: async () => useChoices.getState().place !== 'real' || deviceLocator.isAllowed(),

  async locate(isEnough) {
    const { place } = useChoices.getState();
    if (place === 'real') return deviceLocator.locate(isEnough);
    if (useSession.getState().sessions.mobile)
      office = (await call(punchApi.timeClock, {}).catch(() => undefined))?.offices[0] ?? office;
    return {
      ...placeNorthOf(office, FIXES[place].metres),
      accuracyM: FIXES[place].accuracyM,
      mocked: place === 'mocked',
    };
  },
};
