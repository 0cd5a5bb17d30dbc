import { useQuery } from '@tanstack/react-query';
import { call } from '@/lib/api';
import { type Access, holds, holdsForEveryone, type Needed } from '@/shared/access';
import { accessApi } from '@/shared/api/access';
import { mayCall, type Route } from '@/shared/contract/route';

const NONE: Access = {};

export const useAccessQuery = () =>
  useQuery({ queryKey: [accessApi.mine.path, {}], queryFn: () => call(accessApi.mine, {}), staleTime: 60_000 });

/** What the admin area's user may do, so that screens offer nothing else. The server decides for itself. */
export function useAccess() {
  const access = useAccessQuery().data?.access ?? NONE;
  return {
    access,
    mayCall: (route: Route) => mayCall(access, route),
    holds: (needed: Needed) => holds(access, needed),
    holdsForEveryone: (needed: Needed) => holdsForEveryone(access, needed),
  };
}
