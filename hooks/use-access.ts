import { useQuery } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { call } from '@/lib/api';
import { useSession } from '@/lib/session';
import {
  type Access,
  hasEmployer,
  hasPayGroup,
  holds,
  holdsForEveryone,
  type Needed,
  type Permission,
  reachIn,
} from '@/shared/access';
import { accessApi } from '@/shared/api/access';
import { MINUTE_MS } from '@/shared/calendar';
import { mayCall, type Route } from '@/shared/contract/route';
import { useApi } from './use-api';

/** A route that one may call or a permission that one holds, or several of which any will do. */
export type Gate = Route | Permission | readonly (Route | Permission)[];

const NONE: Access = {};

/** On one person's screens, those of the user's permissions that reach that person. */
export const AccessToPerson = createContext<Access | undefined>(undefined);

export const useAccessQuery = (options?: { refetchInterval: number; refetchOnWindowFocus: 'always' }) =>
  useQuery({
    queryKey: [accessApi.mine.path, {}],
    queryFn: () => call(accessApi.mine, {}),
    staleTime: MINUTE_MS,
    // The employee's side shares the record picker, and has no roles to ask about.
    enabled: useSession(({ area }) => area === 'admin'),
    ...options,
  });

/** What the admin area's user may do, so that screens offer nothing else. The server decides for itself. */
export function useAccess() {
  const whole = useAccessQuery().data?.access ?? NONE;
  const access = useContext(AccessToPerson) ?? whole;
  return {
    access,
    mayCall: (route: Route) => mayCall(access, route),
    holds: (needed: Needed) => holds(access, needed),
    holdsForEveryone: (needed: Needed) => holdsForEveryone(access, needed),
    holdsForGroup: (needed: Needed, payGroupId: string) => hasPayGroup(reachIn(access, needed), payGroupId),
    holdsForEmployer: (needed: Needed, employerId: string) => hasEmployer(reachIn(access, needed), employerId),
    passes: (gate: Gate) =>
      [gate].flat().some((each) => (typeof each === 'string' ? holds(access, each) : mayCall(access, each))),
  };
}

/** For a read that a screen can do without. It has no data for a role that may not make it. */
export const useApiIfAllowed: typeof useApi = (route, input, options) =>
  useApi(route, input, { ...options, enabled: useAccess().mayCall(route) && options?.enabled !== false });
