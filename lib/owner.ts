import type { Session } from '@/shared/api/auth';
import { serverUrl } from './server-address';
import { useSession } from './session';

/** Whose something stored on this device is. */
export interface Owner {
  server: string;
  employeeId: string;
}

export const ownerOf = ({ employeeId }: Session): Owner => ({ server: serverUrl(), employeeId });

export const belongsTo = (session: Session | undefined, owner: Owner | undefined) =>
  !!session && owner?.employeeId === session.employeeId && owner.server === serverUrl();

export const employeeSession = () => useSession.getState().sessions.mobile;
export const useEmployeeSession = () => useSession(({ sessions }) => sessions.mobile);
