import type { Place } from '@/shared/geofence';

export interface ZoneMapProps {
  /** Undefined until the office has coordinates. */
  centre: Place | undefined;
  radiusM: number;
  onMove: (centre: Place) => void;
}

export const MAP_HEIGHT = 300;
export const MIDDLE_OF_THE_PHILIPPINES: Place = { lat: 12.3, lng: 122.5 };
