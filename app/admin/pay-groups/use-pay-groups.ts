import { useAccess } from '@/hooks/use-access';
import { useApi } from '@/hooks/use-api';
import type { Needed } from '@/shared/access';
import { payGroupApi } from '@/shared/api/pay-groups';

/** The pay groups in use for which the user holds a permission, and the others. */
export function usePayGroups(needed: Needed) {
  const { holdsForGroup } = useAccess();
  const { data, isLoading } = useApi(payGroupApi.list, { limit: 500 });
  const all = data?.rows ?? [];
  return {
    isLoading,
    own: all.filter(({ id }) => holdsForGroup(needed, id)),
    others: all.filter(({ id }) => !holdsForGroup(needed, id)),
  };
}
