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
  const remove = useAction((id: string) => call(deviceApi.remove, { id }), {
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
          devices.map(({ id, deviceId, model, browser, registeredAt }) => (
            <ListRow
              key={id}
              icon={browser ? 'globe' : 'phone-portrait'}
              color="blue"
              title={model}
              detail={`${deviceId === inHand?.deviceId ? 'This device, since' : 'Since'} ${formatDate(dateAt(registeredAt))}`}
              trailing={
                <Button
                  kind="secondary"
                  size="small"
                  label="Remove"
                  disabled={remove.busy}
                  onPress={() => remove.run(id)}
                />
              }
            />
          ))
        }
      </QueryView>
    </Card>
  );
}
