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
import { t } from '@/shared/translate';

export function describePlace({ fix, nearest, remotePlace }: Whereabouts) {
  const accuracy = formatDistance(fix.accuracyM);
  if (nearest)
    return t('{{distance}} from {{office}} (±{{accuracy}})', {
      distance: formatDistance(nearest.distanceM),
      office: nearest.office.name,
      accuracy,
    });
  return remotePlace
    ? t('You need no zone today. Your place is known to ±{{accuracy}}.', { accuracy })
    : t('You have no office yet. Ask HR to assign you to one.');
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
      <Loading label={t('Finding where you are…')} />
      {accuracyM ? (
        <Stack gap={8} role="status">
          <Text variant="strong" align="center">
            {t('Accurate to {{distance}} so far', { distance: formatDistance(accuracyM) })}
          </Text>
          <ProgressBar
            label={t('GPS accuracy')}
            done={WORST_ACCURACY_M}
            total={Math.max(accuracyM, WORST_ACCURACY_M)}
          />
          <Text variant="caption" align="center">
            {t('A punch needs {{distance}} or better.', { distance: formatDistance(WORST_ACCURACY_M) })}
          </Text>
        </Stack>
      ) : null}
      {isSlow && (
        <Banner
          tone="warning"
          title={accuracyM ? t('Low GPS accuracy') : t('No GPS signal yet')}
          message={t(
            'Step outside or near a window, and keep this screen open. Turning on Wi-Fi helps, even with no connection. It can take a minute.',
          )}
        />
      )}
      {isSlow && onStop && <Button kind="quiet" label={t('Stop waiting')} onPress={onStop} />}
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
        {t('The zone begins {{distance}} {{direction}} of you.', {
          distance: formatDistance(distanceM - office.radiusM),
          direction: compassPoint(fix, office),
        })}
      </Text>
    </Row>
  );
}
