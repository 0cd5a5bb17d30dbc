import { useNavigation } from '@react-navigation/native';
import { ListRow } from '@/components/ui/rows';
import { useApiIfAllowed } from '@/hooks/use-access';
import { accessApi, formatGrants } from '@/shared/api/access';

/** On a person's page, for owners. */
export function RolesRow({ id }: { id: string }) {
  const { navigate } = useNavigation();
  const holder = useApiIfAllowed(accessApi.rolesOf, { id }).data;
  if (!holder || (!holder.active && !holder.grants.length)) return null;
  const { grants } = holder;
  return (
    <ListRow
      icon="key"
      color="gold"
      title={grants.length ? 'Change roles' : 'Give a role'}
      detail={grants.length ? formatGrants(grants) : 'They can’t open the admin area'}
      onPress={() => navigate('StaffRoles', { id })}
    />
  );
}
