import type { RejectReason, TimeClock } from './api/punches';
import { type Instant, type Minute, minuteOf } from './company-time';
import { checkZone, type Fix, type Zone, type ZoneCheck } from './geofence';
import type { RemotePlace } from './remote-work';

/** Only Android says whether another app set the location. */
export type ReportedFix = Fix & { mocked?: boolean };

export function checkPlace<Office extends Zone>(fix: ReportedFix, offices: readonly Office[], fromBrowser: boolean) {
  const { nearest, refusal } = checkZone(fix, offices, fromBrowser);
  return { nearest, refusal: fix.mocked ? ('mocked_location' as const) : refusal };
}

/** When someone can punch at a place that is theirs only on some days. */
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

/** Where no zone binds, a fix must still be accurate, not mocked, and from a device that one of the terms allows. */
export function refusalAnywhere(fix: ReportedFix, terms: { allowsBrowser: boolean }[], fromBrowser: boolean) {
  const zonesAroundFix = terms.map(({ allowsBrowser }) => ({ ...fix, radiusM: 0, allowsBrowser }));
  return checkPlace(fix, zonesAroundFix, fromBrowser).refusal;
}

export type PunchPlaces = Pick<TimeClock, 'offices' | 'anywhere'>;

export interface PlaceVerdict {
  nearest: ZoneCheck<TimeClock['offices'][number]>['nearest'];
  refusal: ZoneCheck<never>['refusal'] | Extract<RejectReason, 'mocked_location'>;
  /** Set where the punch belongs to no office. */
  remotePlace?: RemotePlace;
}

/** Checks one person's own punch. Inside a zone it belongs there, even for someone who may punch anywhere. */
export function judgePlace(fix: ReportedFix, places: PunchPlaces, at: Instant, fromBrowser: boolean): PlaceVerdict {
  const { nearest, refusal } = checkPlace(fix, officesOpenAt(places.offices, at), fromBrowser);
  const anywhere = officesOpenAt(places.anywhere ?? [], at);
  if (!refusal || !anywhere.length) return { nearest, refusal, remotePlace: nearest?.office.isHome && 'home' };
  return { nearest: undefined, refusal: refusalAnywhere(fix, anywhere, fromBrowser), remotePlace: 'anywhere' };
}
