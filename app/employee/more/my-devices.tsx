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
import { formatDate } from '@/shared/format';
import { plural, t } from '@/shared/translate';

function describeDevice(device: { registeredAt: string; outsideLimit?: boolean }, isInHand: boolean) {
  const date = formatDate(dateAt(device.registeredAt));
  const since = isInHand ? t('This device, since {{date}}', { date }) : t('Since {{date}}', { date });
  return device.outsideLimit ? `${since}. ${t('Not counted in your limit.')}` : since;
}

export function MyDevices({ limit }: { limit: number }) {
  const query = useApi(deviceApi.mine, {});
  const inHand = useQuery({ queryKey: ['this device'], queryFn: identifyDevice }).data;
  const removeDevice = (id: string) => call(deviceApi.remove, { id });
  const signOutBrowser = useAction(removeDevice, {
    confirm: { title: t('Sign this browser out?'), action: t('Sign it out'), destructive: true },
    done: t('Browser signed out'),
  });
  const remove = useAction(removeDevice, {
    confirm: {
      title: t('Remove this device?'),
      message: t('It is signed out at once, and another can take its place. You can do this once in 30 days.'),
      action: t('Remove'),
      destructive: true,
    },
    done: t('Device removed'),
  });
  return (
    <Card
      title={t('Devices')}
      subtitle={plural(limit, 'You can use {{count}} device at a time.', 'You can use {{count}} devices at a time.')}
    >
      <QueryView query={query}>
        {(devices) =>
          devices.map(({ id, deviceId, model, browser, outsideLimit, registeredAt }) => (
            <ListRow
              key={id}
              icon={browser ? 'globe' : 'phone-portrait'}
              color="blue"
              title={model}
              detail={describeDevice({ registeredAt, outsideLimit }, deviceId === inHand?.deviceId)}
              trailing={
                <Button
                  kind="secondary"
                  size="small"
                  label={t('Remove')}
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
