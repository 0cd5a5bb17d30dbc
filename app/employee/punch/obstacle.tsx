import { Linking } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { type Emptiness, EmptyState } from '@/components/ui/states';
import type { Obstacle } from '@/hooks/use-punch-flow';
import { isBrowser } from '@/lib/device/identity';

const howToAllow = (what: string) =>
  isBrowser
    ? `Open this site’s settings beside the address bar, and allow ${what}.`
    : `Open Settings, and allow ${what} for Tapat.`;

const OBSTACLES: Record<Obstacle, Emptiness> = {
  location_denied: {
    icon: 'location',
    title: 'Precise location is not allowed',
    message: `A punch must show where you are. ${howToAllow('precise location')}`,
  },
  location_unavailable: {
    icon: 'navigate',
    title: 'Your location wasn’t found',
    message: 'Turn on location, and try again outdoors or near a window.',
  },
  camera_denied: {
    icon: 'camera',
    title: 'The camera is not allowed',
    message: `A punch needs a selfie to show that it is you. ${howToAllow('the camera')}`,
  },
  camera_unavailable: {
    icon: 'camera',
    title: 'The camera didn’t start',
    message: 'Close other apps that use it, and try again.',
  },
};

export function ObstacleCard({ obstacle, onRetry }: { obstacle: Obstacle; onRetry: () => void }) {
  const inSettings = obstacle.endsWith('denied') && !isBrowser;
  return (
    <Card>
      <EmptyState color="gold" {...OBSTACLES[obstacle]} />
      {inSettings && <Button label="Open Settings" onPress={() => Linking.openSettings()} />}
      <Button kind={inSettings ? 'secondary' : 'primary'} label="Try again" onPress={onRetry} />
    </Card>
  );
}
