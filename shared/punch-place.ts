import { type Instant, type Minute, minuteOf } from './company-time';
import { checkZone, type Fix, type Zone } from './geofence';

/** Only Android says whether another app set the location. */
export type ReportedFix = Fix & { mocked?: boolean };

export function checkPlace<Office extends Zone>(fix: ReportedFix, offices: readonly Office[], fromBrowser: boolean) {
  const { nearest, refusal } = checkZone(fix, offices, fromBrowser);
  return { nearest, refusal: fix.mocked ? ('mocked_location' as const) : refusal };
}

/** When someone can punch at an office that they are only rostered at. */
export interface ZoneWindow {
  opens: Minute;
  closes: Minute;
}

/** The offices that take a person's punch at some time. One that they are visiting comes first. */
export function officesOpenAt<Office extends { windows?: ZoneWindow[] }>(offices: Office[], at: Instant) {
  const minute = minuteOf(at);
  return [
    ...offices.filter(({ windows }) => windows?.some(({ opens, closes }) => minute >= opens && minute <= closes)),
    ...offices.filter(({ windows }) => !windows),
  ];
}
