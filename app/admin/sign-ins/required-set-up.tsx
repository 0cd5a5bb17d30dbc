import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AccountActions } from '@/app/admin/shell/account-actions';
import { AuthPage, StepCard } from '@/app/auth/auth-page';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { LIVE, useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { setMustSetUpAuthenticator } from '@/lib/session';
import { authenticatorApi } from '@/shared/api/authenticators';
import { RecoveryCodes } from './recovery-codes';
import { SetUp } from './set-up';

/** Stands in the admin area's place for staff who have no authenticator app, once an owner requires one. */
export function RequiredSetUp() {
  const begin = useAction(() => call(authenticatorApi.begin, {}));
  const [recoveryCodes, setRecoveryCodes] = useState<string[]>();
  const { data: standing, isFetchedAfterMount } = useQuery({
    queryKey: [authenticatorApi.mine.path, {}],
    queryFn: () => call(authenticatorApi.mine, {}),
    refetchOnMount: 'always',
    ...LIVE,
  });
  // The owner has dropped the requirement, or the set-up was finished in another tab.
  const isNoLongerNeeded = isFetchedAfterMount && standing && (!standing.required || standing.setUpAt) && !begin.result;
  useEffect(() => {
    if (isNoLongerNeeded) setMustSetUpAuthenticator(false);
  }, [isNoLongerNeeded]);

  function currentStep() {
    if (recoveryCodes) return <RecoveryCodes codes={recoveryCodes} onDone={() => setMustSetUpAuthenticator(false)} />;
    if (begin.result) return <SetUp offer={begin.result} onConfirmed={setRecoveryCodes} onCancel={begin.reset} />;
    return <Button label="Set it up" busy={begin.busy} onPress={begin.run} />;
  }
  return (
    <AuthPage>
      <StepCard
        title="Add a second step"
        advice="Your company requires an authenticator app for the admin area. It takes a minute, with your phone at hand."
      >
        {currentStep()}
      </StepCard>
      <Row justify="center">
        <AccountActions />
      </Row>
    </AuthPage>
  );
}
