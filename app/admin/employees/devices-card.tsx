import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAction, useApi } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { deviceApi } from '@/shared/api/devices';
import { dateAt } from '@/shared/company-time';
import { formatDate } from '@/shared/format';
import { SignInHelp } from './sign-in-help';

export function DevicesCard({ employeeId }: { employeeId: string }) {
  const query = useApi(deviceApi.ofEmployee, { id: employeeId });
  const release = useAction((id: string) => call(deviceApi.release, { id }), {
    confirm: {
      title: 'Release this device?',
      message:
        'It is signed out at once, and another can take its place. They are told. Any punch that it has not sent must then be filed as a missed punch.',
      action: 'Release',
      destructive: true,
    },
    done: 'Device released',
  });
  return (
    <Card title="Devices and sign-in">
      <QueryView query={query}>
        {(devices) => (
          <>
            {devices.some((device) => device.releaseAskedAt) && (
              <Banner
                tone="warning"
                message="They have asked you to release a device, so that they can use a new one."
              />
            )}
            {devices.map(({ id, model, browser, outsideLimit, registeredAt }) => (
              <ListRow
                key={id}
                icon={browser ? 'globe' : 'phone-portrait'}
                color="blue"
                title={model}
                detail={`Since ${formatDate(dateAt(registeredAt))}${outsideLimit ? '. Not counted in their limit, so releasing it frees no place.' : ''}`}
                trailing={<Button kind="secondary" size="small" label="Release" onPress={() => release.run(id)} />}
              />
            ))}
            {!devices.length && <Text color="muted">None yet. A device registers when they sign in.</Text>}
          </>
        )}
      </QueryView>
      <SignInHelp id={employeeId} />
    </Card>
  );
}
