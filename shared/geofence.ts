export interface Place {
  lat: number;
  lng: number;
}
export interface Fix extends Place {
  accuracyM: number;
}
export interface Zone extends Place {
  radiusM: number;
  allowsBrowser: boolean;
}

const EARTH_RADIUS_M = 6_371_000;
export const USUAL_RADIUS_M = 100;
export const WORST_ACCURACY_M = 100;
const ACCURACY_ALLOWANCE_M = 50;

/** A phone that doesn't know its accuracy gives 0. */
export const isAccurateEnough = ({ accuracyM }: Pick<Fix, 'accuracyM'>) =>
  accuracyM > 0 && accuracyM <= WORST_ACCURACY_M;

const radians = (degrees: number) => (degrees * Math.PI) / 180;

export function distanceM(a: Place, b: Place): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export const placeNorthOf = ({ lat, lng }: Place, metres: number): Place => ({
  lat: lat + metres / radians(EARTH_RADIUS_M),
  lng,
});

export interface ZoneCheck<Office> {
  /** The nearest office whose zone holds the fix, or else the nearest of all. */
  nearest: { office: Office; distanceM: number } | undefined;
  refusal: 'low_accuracy' | 'outside_zone' | 'browser_not_allowed' | null;
}

export function checkZone<Office extends Zone>(
  fix: Fix,
  offices: readonly Office[],
  fromBrowser: boolean,
): ZoneCheck<Office> {
  const byDistance = offices
    .map((office) => ({ office, distanceM: distanceM(fix, office) }))
    .sort((a, b) => a.distanceM - b.distanceM);
  const allowance = Math.min(fix.accuracyM, ACCURACY_ALLOWANCE_M);
  const inside = byDistance.filter((each) => each.distanceM <= each.office.radiusM + allowance);
  const allowed = inside.find(({ office }) => office.allowsBrowser || !fromBrowser);
  const nearest = allowed ?? inside[0] ?? byDistance[0];
  if (!isAccurateEnough(fix)) return { nearest, refusal: 'low_accuracy' };
  if (!inside.length) return { nearest, refusal: 'outside_zone' };
  return { nearest, refusal: allowed ? null : 'browser_not_allowed' };
}
