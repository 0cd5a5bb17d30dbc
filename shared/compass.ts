import type { Place } from './geofence';
import { t, translatable } from './translate';

const POINTS = translatable(['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west']);

/** In radians, clockwise from north. */
export const bearing = (from: Place, to: Place) =>
  Math.atan2((to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180), to.lat - from.lat);

/** `north-east` */
export const compassPoint = (from: Place, to: Place) => t(POINTS.at(Math.round((bearing(from, to) * 4) / Math.PI))!);
