import { useQuery } from '@tanstack/react-query';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { QueryView } from '@/components/ui/states';
import { useAction, useApi } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { identifyDevice } from '@/lib/device/identity';
import { deviceApi } from '@/shared/api/devices';
import { dateAt } from '@/shared/company-time';
import { countOf, formatDate } from '@/shared/format';

export function MyDevices({ limit }: { limit: number }) {
  const query = useApi(deviceApi.mine, {});
  const inHand = useQuery({ queryKey: ['this device'], queryFn: identifyDevice }).data;
  const removeDevice = (id: string) => call(deviceApi.remove, { id });
  const signOutBrowser = useAction(removeDevice, {
    confirm: { title: 'Sign this browser out?', action: 'Sign it out', destructive: true },
    done: 'Browser signed out',
  });
  const remove = useAction(removeDevice, {
    confirm: {
      title: 'Remove this device?',
      message: 'It is signed out at once, and another can take its place. You can do this once in 30 days.',
      action: 'Remove',
      destructive: true,
    },
    done: 'Device removed',
  });
  return (
    <Card title="Devices" subtitle={`You can use ${countOf(limit, 'device')} at a time.`}>
      <QueryView query={query}>
        {(devices) =>
          devices.map(({ id, deviceId, model, browser, outsideLimit, registeredAt }) => (
            <ListRow
              key={id}
              icon={browser ? 'globe' : 'phone-portrait'}
              color="blue"
              title={model}
              detail={`${deviceId === inHand?.deviceId ? 'This device, since' : 'Since'} ${formatDate(dateAt(registeredAt))}${outsideLimit ? '. Not counted in your limit.' : ''}`}
              trailing={
                <Button
                  kind="secondary"
                  size="small"
                  label="Remove"
                  disabled={remove.busy}
                  onPress={() => (outsideLimit ? signOutBrowser : remove).run(id)}
                />
              }
            />
          ))
        }
      </QueryView>
    </Card>
  );
}
