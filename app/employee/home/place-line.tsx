import { ListRow } from '@/components/ui/rows';
import { useKnownPlace } from '@/hooks/use-time-clock';
import { isBrowser } from '@/lib/device/identity';
import { formatDistance } from '@/shared/format';
import { judgePlace, officesOpenAt, type PunchPlaces } from '@/shared/punch-place';
import { REMOTE_PLACES } from '@/shared/remote-work';
import { t, translatable } from '@/shared/translate';

const STANDINGS = translatable({
  inside: '{{distance}} away, inside the zone',
  outside_zone: '{{distance}} away, outside the zone',
  low_accuracy: '{{distance}} away, weak GPS signal',
  browser_not_allowed: '{{distance}} away, phone app only',
  mocked_location: '{{distance}} away, mock location',
});

function AnywhereLine({ isAllowedHere }: { isAllowedHere: boolean }) {
  return (
    <ListRow
      icon="earth"
      color={isAllowedHere ? 'green' : 'rose'}
      title={t(REMOTE_PLACES.anywhere)}
      detail={
        isAllowedHere
          ? t('You need no zone today. Your place is recorded.')
          : t('Outside your office, use the phone app.')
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
        detail={t(STANDINGS[verdict.refusal ?? 'inside'], { distance: formatDistance(verdict.nearest.distanceM) })}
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
      detail={t('Your distance shows once your location is known.')}
    />
  ) : (
    <ListRow icon="location" color="rose" title={t('No office yet')} detail={t('Ask HR to assign you to one.')} />
  );
}
