import { ZonePlot } from '@/components/punch/zone-plot';
import { Card } from '@/components/ui/card';
import { Row, Stack } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress';
import { Loading } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import type { Whereabouts } from '@/hooks/use-punch-flow';
import { compassPoint } from '@/shared/compass';
import { formatDistance } from '@/shared/format';
import { WORST_ACCURACY_M } from '@/shared/geofence';

export const describePlace = ({ fix, nearest }: Whereabouts) =>
  nearest
    ? `${formatDistance(nearest.distanceM)} from ${nearest.office.name} (±${formatDistance(fix.accuracyM)})`
    : 'You have no office yet. Ask HR to assign you to one.';

export function Locating({ accuracyM }: { accuracyM: number | undefined }) {
  return (
    <Card>
      <Loading label="Finding where you are…" />
      {accuracyM ? (
        <Stack gap={8} role="status">
          <Text variant="strong" align="center">
            Accurate to {formatDistance(accuracyM)} so far
          </Text>
          <ProgressBar label="GPS accuracy" done={WORST_ACCURACY_M} total={Math.max(accuracyM, WORST_ACCURACY_M)} />
          <Text variant="caption" align="center">
            A punch needs {formatDistance(WORST_ACCURACY_M)} or better. It settles sooner outdoors or near a window.
          </Text>
        </Stack>
      ) : null}
    </Card>
  );
}

export function WayToZone({ fix, nearest }: Whereabouts) {
  if (!nearest) return null;
  const { office, distanceM } = nearest;
  return (
    <Row wrap>
      <ZonePlot fix={fix} office={office} />
      <Text variant="strong" style={{ flexGrow: 1, flexBasis: 120 }}>
        The zone begins {formatDistance(distanceM - office.radiusM)} {compassPoint(fix, office)} of you.
      </Text>
    </Row>
  );
}
