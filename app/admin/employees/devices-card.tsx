import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAction, useApi } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { authApi, CODE_LIFETIME_MIN } from '@/shared/api/auth';
import { deviceApi } from '@/shared/api/devices';
import { dateAt } from '@/shared/company-time';
import { formatDate } from '@/shared/format';

export function DevicesCard({ employeeId, canIssueCode }: { employeeId: string; canIssueCode: boolean }) {
  const query = useApi(deviceApi.ofEmployee, { id: employeeId });
  const issue = useAction(() => call(authApi.issueCode, { id: employeeId }));
  const release = useAction((id: string) => call(deviceApi.release, { id }), {
    confirm: {
      title: 'Release this device?',
      message: 'It is signed out at once, and another can take its place.',
      action: 'Release',
      destructive: true,
    },
    done: 'Device released',
  });
  return (
    <Card title="Devices">
      <QueryView query={query}>
        {(devices) => (
          <>
            {devices.some((device) => device.releaseAskedAt) && (
              <Banner
                tone="warning"
                message="They have asked you to release a device, so that they can use a new one."
              />
            )}
            {devices.map(({ id, model, browser, registeredAt }) => (
              <ListRow
                key={id}
                icon={browser ? 'globe' : 'phone-portrait'}
                color="blue"
                title={model}
                detail={`Since ${formatDate(dateAt(registeredAt))}`}
                trailing={<Button kind="secondary" size="small" label="Release" onPress={() => release.run(id)} />}
              />
            ))}
            {!devices.length && <Text color="muted">None yet. A device registers when they sign in.</Text>}
          </>
        )}
      </QueryView>
      {issue.result && (
        <Banner
          tone="good"
          title={issue.result.code}
          message={`They sign in as ${issue.result.login} with this code, within ${CODE_LIFETIME_MIN} minutes.`}
        />
      )}
      {canIssueCode && (
        <Button
          kind="secondary"
          size="small"
          icon="key-outline"
          label="Issue a sign-in code"
          busy={issue.busy}
          onPress={issue.run}
        />
      )}
    </Card>
  );
}
