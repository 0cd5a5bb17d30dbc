import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useAction } from '@/hooks/use-api';
import { call, signOut } from '@/lib/api';
import { identifyDevice } from '@/lib/device/identity';
import { beginSession, showArea, useSession } from '@/lib/session';
import { deviceQuestion } from '@/lib/sign-in';
import { authApi } from '@/shared/api/auth';

export function AccountActions() {
  const registered = useSession(({ sessions }) => sessions.mobile !== undefined);
  const register = useAction(async () => beginSession(await call(authApi.openEmployeeSide, await identifyDevice())), {
    confirm: deviceQuestion(),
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
