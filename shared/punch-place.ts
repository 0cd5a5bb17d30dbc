import { checkZone, type Fix, type Zone } from './geofence';

/** Only Android says whether another app set the location. */
export type ReportedFix = Fix & { mocked?: boolean };

export function checkPlace<Office extends Zone>(fix: ReportedFix, offices: readonly Office[], fromBrowser: boolean) {
  const { nearest, refusal } = checkZone(fix, offices, fromBrowser);
  return { nearest, refusal: fix.mocked ? ('mocked_location' as const) : refusal };
}
