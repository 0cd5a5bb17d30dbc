import { ListRow } from '@/components/ui/rows';
import { useKnownPlace } from '@/hooks/use-time-clock';
import { isBrowser } from '@/lib/device/identity';
import { formatDistance } from '@/shared/format';
import { judgePlace, officesOpenAt, type PunchPlaces } from '@/shared/punch-place';
import { REMOTE_PLACES } from '@/shared/remote-work';

const ZONE_REFUSALS = {
  outside_zone: 'outside the zone',
  low_accuracy: 'weak GPS signal',
  browser_not_allowed: 'phone app only',
  mocked_location: 'mock location',
};

function AnywhereLine({ isAllowedHere }: { isAllowedHere: boolean }) {
  return (
    <ListRow
      icon="earth"
      color={isAllowedHere ? 'green' : 'rose'}
      title={REMOTE_PLACES.anywhere}
      detail={
        isAllowedHere ? 'You need no zone today. Your place is recorded.' : 'Outside your office, use the phone app.'
      }
    />
  );
}

export function PlaceLine({ places, now }: { places: PunchPlaces; now: number }) {
  const fix = useKnownPlace();
  const verdict = fix && judgePlace(fix, places, now, isBrowser);
  const anywhere = officesOpenAt(places.anywhere ?? [], now);
  const zones = officesOpenAt(places.offices, now);
  if (verdict?.nearest)
    return (
      <ListRow
        icon={verdict.remotePlace ? 'home' : 'location'}
        color={verdict.refusal ? 'rose' : 'green'}
        title={verdict.nearest.office.name}
        detail={`${formatDistance(verdict.nearest.distanceM)} away, ${verdict.refusal ? ZONE_REFUSALS[verdict.refusal] : 'inside the zone'}`}
      />
    );
  if (anywhere.length)
    return <AnywhereLine isAllowedHere={!isBrowser || anywhere.some(({ allowsBrowser }) => allowsBrowser)} />;
  const likeliest = zones.find(({ isHome }) => isHome) ?? zones[0];
  return likeliest ? (
    <ListRow
      icon="location"
      color="blue"
      title={likeliest.name}
      detail="Your distance shows once your location is known."
    />
  ) : (
    <ListRow icon="location" color="rose" title="No office yet" detail="Ask HR to assign you to one." />
  );
}
