import { IfAllowed } from '@/components/access';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { authenticatorApi } from '@/shared/api/authenticators';
import { OwnAuthenticator } from './own-authenticator';
import { StaffAuthenticators } from './staff-authenticators';

export function AuthenticatorScreen() {
  const query = useApi(authenticatorApi.mine, {});
  return (
    <Screen
      eyebrow="Company"
      title="Two-step sign-in"
      subtitle="With an authenticator app, your e-mail alone no longer opens the admin area."
    >
      <QueryView query={query}>
        {(standing) => (
          <>
            <OwnAuthenticator {...standing} />
            <IfAllowed to={authenticatorApi.require}>
              <StaffAuthenticators required={standing.required} hasOwn={standing.setUpAt !== null} />
            </IfAllowed>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
