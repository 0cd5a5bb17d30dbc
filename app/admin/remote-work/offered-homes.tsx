import { useNavigation } from '@react-navigation/native';
import { PagedTable } from '@/components/records/paged-table';
import { Button } from '@/components/ui/button';
import { Pill } from '@/components/ui/pill';
import { useApiIfAllowed } from '@/hooks/use-access';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { PUNCH_SOURCES } from '@/shared/api/punches';
import { homeZoneApi } from '@/shared/api/remote-work';
import type { Sent } from '@/shared/contract/route';
import { countOf, formatDistance, formatInstant } from '@/shared/format';
import { USUAL_RADIUS_M } from '@/shared/geofence';

export const useOfferedHomeCount = () => useApiIfAllowed(homeZoneApi.offered, { limit: 1 }).data?.total ?? 0;

function ApproveButton({ chosen, onDone }: { chosen: Sent<typeof homeZoneApi.approve>; onDone: () => void }) {
  const homes = countOf(chosen.count, 'home');
  const approve = useAction(() => call(homeZoneApi.approve, chosen), {
    confirm: {
      title: `Approve ${homes}?`,
      message: `Each gets a zone of ${formatDistance(USUAL_RADIUS_M)} around the place that was sent.`,
      action: 'Approve',
    },
    done: `Approved ${homes}`,
    onDone,
  });
  return <Button size="small" icon="checkmark" label={`Approve ${homes}`} busy={approve.busy} onPress={approve.run} />;
}

export function OfferedHomes() {
  const { navigate } = useNavigation();
  return (
    <PagedTable
      route={homeZoneApi.offered}
      label="homes"
      bulkActions={(chosen, clear) => <ApproveButton chosen={chosen} onDone={clear} />}
      onOpen={({ employeeId }) => navigate('HomeZone', { id: employeeId })}
      empty={{
        icon: 'home',
        title: 'No homes to approve',
        message: 'The places that employees send as their homes wait here.',
      }}
      columns={[
        { title: 'Employee', width: 1.5, cell: ({ name }) => name },
        { title: 'Sent', width: 1.7, cell: ({ sentAt }) => formatInstant(sentAt) },
        {
          title: 'Source',
          cell: ({ fromBrowser }) =>
            fromBrowser ? <Pill tone="warning" label={PUNCH_SOURCES.browser} /> : <Pill label={PUNCH_SOURCES.phone} />,
        },
        { title: 'Accuracy', cell: ({ accuracyM }) => `±${formatDistance(accuracyM)}` },
        {
          title: 'Change',
          width: 1.3,
          cell: ({ movedM }) => (movedM === null ? 'First home' : `Moved ${formatDistance(movedM)}`),
        },
      ]}
    />
  );
}
