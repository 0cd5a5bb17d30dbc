import { useEffect, useState } from 'react';
import { ZonePlot } from '@/components/punch/zone-plot';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row, Stack } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress';
import { Loading } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import type { Whereabouts } from '@/hooks/use-punch-flow';
import { compassPoint } from '@/shared/compass';
import { formatDistance } from '@/shared/format';
import { WORST_ACCURACY_M } from '@/shared/geofence';

export function describePlace({ fix, nearest, remotePlace }: Whereabouts) {
  const accuracy = formatDistance(fix.accuracyM);
  if (nearest) return `${formatDistance(nearest.distanceM)} from ${nearest.office.name} (±${accuracy})`;
  return remotePlace
    ? `You need no zone today. Your place is known to ±${accuracy}.`
    : 'You have no office yet. Ask HR to assign you to one.';
}

const ADVICE_AFTER_MS = 5000;

export function Locating({ accuracyM, onStop }: { accuracyM: number | undefined; onStop?: () => void }) {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), ADVICE_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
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
            A punch needs {formatDistance(WORST_ACCURACY_M)} or better.
          </Text>
        </Stack>
      ) : null}
      {isSlow && (
        <Banner
          tone="warning"
          title={accuracyM ? 'Low GPS accuracy' : 'No GPS signal yet'}
          message="Step outside or near a window, and keep this screen open. Turning on Wi-Fi helps, even with no connection. It can take a minute."
        />
      )}
      {isSlow && onStop && <Button kind="quiet" label="Stop waiting" onPress={onStop} />}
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
