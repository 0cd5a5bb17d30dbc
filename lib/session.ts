import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Session } from '@/shared/api/auth';
import type { Route } from '@/shared/contract/route';
import { secrets } from './device/secrets';
import { queryClient } from './query-client';

export type Area = Session['scope'];

interface SessionState {
  /** The side of the app that is showing. An administrator can hold a session for each. */
  area: Area;
  sessions: Partial<Record<Area, Session>>;
}

export const useSession = create<SessionState>()(
  persist((): SessionState => ({ area: 'mobile', sessions: {} }), {
    name: 'tapat.session',
    storage: createJSONStorage(() => secrets),
    skipHydration: true,
  }),
);

export function beginSession(session: Session) {
  const { sessions } = useSession.getState();
  const samePerson = Object.values(sessions).every((held) => !held || held.employeeId === session.employeeId);
  queryClient.clear();
  useSession.setState({ area: session.scope, sessions: { ...(samePerson ? sessions : {}), [session.scope]: session } });
}

export const isHeld = ({ scope, token }: Session) => useSession.getState().sessions[scope]?.token === token;

/** Forgets a session that the server no longer takes. A late refusal of an older token changes nothing. */
export function dropSession(session: Session) {
  if (isHeld(session))
    useSession.setState(({ sessions }) => ({ sessions: { ...sessions, [session.scope]: undefined } }));
}

export const setMustSetUpAuthenticator = (mustSetUpAuthenticator: boolean) =>
  useSession.setState(({ sessions }) => ({
    sessions: { ...sessions, admin: sessions.admin && { ...sessions.admin, mustSetUpAuthenticator } },
  }));

export const showArea = (area: Area) => useSession.setState({ area });

export function sessionFor({ scope }: Route): Session | undefined {
  const { area, sessions } = useSession.getState();
  return scope === 'public' || scope === 'kiosk' ? undefined : sessions[scope === 'signed_in' ? area : scope];
}
