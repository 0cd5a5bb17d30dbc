import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useAction } from '@/hooks/use-api';
import { call, signOut } from '@/lib/api';
import { identifyDevice } from '@/lib/device/identity';
import { beginSession, showArea, useSession } from '@/lib/session';
import { authApi } from '@/shared/api/auth';

export function AccountActions() {
  const registered = useSession(({ sessions }) => sessions.mobile !== undefined);
  const register = useAction(async () => beginSession(await call(authApi.openEmployeeSide, await identifyDevice())), {
    confirm: {
      title: 'Use this device as your time clock?',
      message: 'It will count toward your own device limit.',
      action: 'Use this device',
    },
  });
  return (
    <Row wrap gap={8}>
      <Button
        kind="secondary"
        size="small"
        icon="time-outline"
        label="My time clock"
        busy={register.busy}
        onPress={registered ? () => showArea('mobile') : register.run}
      />
      <Button kind="quiet" size="small" icon="log-out-outline" label="Sign out" onPress={signOut} />
    </Row>
  );
}
