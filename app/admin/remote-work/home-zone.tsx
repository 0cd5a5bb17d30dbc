import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ZoneFields } from '@/app/admin/offices/zone-fields';
import { ReasonDialog } from '@/app/admin/punch-review/reason-dialog';
import { FormScreen } from '@/components/form/form-screen';
import { FreshRead } from '@/components/form/fresh-read';
import { useRouteForm } from '@/components/form/use-route-form';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { homeZoneApi } from '@/shared/api/remote-work';
import type { Received } from '@/shared/contract/route';
import { formatDistance, formatInstant } from '@/shared/format';
import { distanceM, USUAL_RADIUS_M } from '@/shared/geofence';

type Stored = Received<typeof homeZoneApi.get>;

function OfferBanner({ zone, offered }: Stored) {
  if (!offered) return null;
  const notes = [
    `It is accurate to ${formatDistance(offered.accuracyM)}.`,
    zone && `It is ${formatDistance(distanceM(zone, offered))} from their present home zone.`,
    offered.fromBrowser && 'It came from a browser, whose location is easy to fake.',
  ];
  return (
    <Banner
      title={`They sent this place on ${formatInstant(offered.sentAt)}`}
      message={notes.filter(Boolean).join(' ')}
    />
  );
}

function HomeZoneForm({ id, stored }: { id: string; stored: Stored }) {
  const { employeeName, zone, offered } = stored;
  const { goBack } = useNavigation();
  const [declining, setDeclining] = useState(false);
  const centre = offered ?? zone;
  const form = useRouteForm(homeZoneApi.set, {
    initial: {
      id,
      radiusM: zone?.radiusM ?? USUAL_RADIUS_M,
      ...(centre && { lat: Number(centre.lat.toFixed(6)), lng: Number(centre.lng.toFixed(6)) }),
    },
    done: 'Home zone set',
    onDone: goBack,
  });
  const remove = useAction(() => call(homeZoneApi.remove, { id }), {
    confirm: {
      title: 'Delete this home zone?',
      message: 'They can’t clock in at home until another is set.',
      action: 'Delete',
      destructive: true,
    },
    done: 'Home zone deleted',
    onDone: goBack,
  });
  return (
    <FormScreen
      eyebrow="Home zone"
      title={employeeName}
      subtitle="Only roles that see selfies and places can see where it is."
      form={form}
      submitLabel={offered ? 'Approve' : 'Save'}
      leaving={remove.busy || declining}
      otherActions={
        offered ? (
          <Button kind="danger" label="Decline" onPress={() => setDeclining(true)} />
        ) : (
          zone && <Button kind="danger" label="Delete" busy={remove.busy} onPress={remove.run} />
        )
      }
    >
      <OfferBanner {...stored} />
      <ZoneFields form={form} />
      {declining && offered && (
        <ReasonDialog
          route={homeZoneApi.decline}
          id={offered.id}
          title="Decline this place"
          action="Decline place"
          hint="It will be deleted, and they can send another."
          done="Place declined"
          onDecided={goBack}
          onClose={() => setDeclining(false)}
        />
      )}
    </FormScreen>
  );
}

export function HomeZoneScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  return (
    <FreshRead
      key={id}
      route={homeZoneApi.get}
      input={{ id }}
      heading={{ back: true, eyebrow: 'Employee', title: 'Home zone' }}
    >
      {(stored) => <HomeZoneForm id={id} stored={stored} />}
    </FreshRead>
  );
}
