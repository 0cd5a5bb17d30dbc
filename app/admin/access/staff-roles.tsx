import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { FormScreen } from '@/components/form/form-screen';
import { FreshRead } from '@/components/form/fresh-read';
import { useRouteForm } from '@/components/form/use-route-form';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { accessApi, type RoleHolder } from '@/shared/api/access';
import { GrantFields, NEW_GRANT } from './grant-fields';

const valuesOf = ({ id, grants }: RoleHolder) => ({
  id,
  replaces: grants,
  grants: grants.length ? grants : [NEW_GRANT],
});

function CannotSignIn({ holder: { id, email, active } }: { holder: RoleHolder }) {
  const { navigate } = useNavigation();
  if (!active) return <Banner tone="warning" message="They have left or are deactivated, so no role opens anything." />;
  if (email) return null;
  return (
    <Banner tone="warning" title="They need an e-mail address" message="A code for the admin area goes only there.">
      <Row>
        <Button kind="secondary" size="small" label="Add one" onPress={() => navigate('EmployeeForm', { id })} />
      </Row>
    </Banner>
  );
}

function RolesForm({ holder }: { holder: RoleHolder }) {
  const { goBack } = useNavigation();
  const form = useRouteForm(accessApi.setRoles, { initial: valuesOf(holder), done: 'Saved', onDone: goBack });
  const grants = useWatch({ control: form.control, name: 'grants' });
  const reload = useAction(() => call(accessApi.rolesOf, { id: holder.id }), {
    onDone(theirs) {
      form.reset(valuesOf(theirs));
      form.clearFailure();
    },
  });
  return (
    <FormScreen
      form={form}
      eyebrow="Roles"
      title={holder.name}
      subtitle={holder.email ? `Signs in as ${holder.email}, and is told of each change` : undefined}
      onReload={reload.run}
    >
      <CannotSignIn holder={holder} />
      {!grants.length && <Banner message="With no role, they keep their own time clock and lose the admin area." />}
      <GrantFields form={form} fewest={holder.grants.length ? 0 : 1} />
    </FormScreen>
  );
}

export function StaffRolesScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  return (
    <FreshRead
      key={id}
      route={accessApi.rolesOf}
      input={{ id }}
      heading={{ back: true, eyebrow: 'Roles', title: 'Their roles' }}
    >
      {(holder) => <RolesForm holder={holder} />}
    </FreshRead>
  );
}
