import { HOUR_MS } from '@/shared/calendar';
import { distanceM, type Place } from '@/shared/geofence';

const GPS_SLACK_KM = 1;
const [ROAD_KMH, FLIGHT_KMH] = [120, 900];
/** The least time on the ground that any flight needs. */
const AIRPORT_HOURS = 1;

export function isImpossibleTravel(from: Place & { at: Date }, to: Place & { at: Date }): boolean {
  const hours = Math.abs(+to.at - +from.at) / HOUR_MS;
  const flying = Math.max(0, hours - AIRPORT_HOURS);
  return distanceM(from, to) / 1000 > GPS_SLACK_KM + (hours - flying) * ROAD_KMH + flying * FLIGHT_KMH;
}
