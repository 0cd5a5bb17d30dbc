import { Linking } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { type Emptiness, EmptyState } from '@/components/ui/states';
import type { Obstacle } from '@/hooks/use-punch-flow';
import { isBrowser } from '@/lib/device/identity';
import { t } from '@/shared/translate';

const obstacles = (): Record<Obstacle, Emptiness> => ({
  location_denied: {
    icon: 'location',
    title: t('Precise location is not allowed'),
    message: isBrowser
      ? t(
          'A punch must show where you are. Open this site’s settings beside the address bar, and allow precise location.',
        )
      : t('A punch must show where you are. Open Settings, and allow precise location for Tapat.'),
  },
  location_unavailable: {
    icon: 'navigate',
    title: t('Your location wasn’t found'),
    message: t('Turn on location, and try again outdoors or near a window.'),
  },
  camera_denied: {
    icon: 'camera',
    title: t('The camera is not allowed'),
    message: isBrowser
      ? t(
          'A punch needs a selfie to show that it is you. Open this site’s settings beside the address bar, and allow the camera.',
        )
      : t('A punch needs a selfie to show that it is you. Open Settings, and allow the camera for Tapat.'),
  },
  camera_unavailable: {
    icon: 'camera',
    title: t('The camera didn’t start'),
    message: t('Close other apps that use it, and try again.'),
  },
});

export function ObstacleCard({ obstacle, onRetry }: { obstacle: Obstacle; onRetry: () => void }) {
  const inSettings = obstacle.endsWith('denied') && !isBrowser;
  return (
    <Card>
      <EmptyState color="gold" {...obstacles()[obstacle]} />
      {inSettings && <Button label={t('Open Settings')} onPress={() => Linking.openSettings()} />}
      <Button kind={inSettings ? 'secondary' : 'primary'} label={t('Try again')} onPress={onRetry} />
    </Card>
  );
}
