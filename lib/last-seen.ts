import type { Session } from '@/shared/api/auth';
import type { MySchedule, ScheduleDay } from '@/shared/api/my-schedule';
import type { profileApi } from '@/shared/api/profile';
import type { TimeClock } from '@/shared/api/punches';
import type { Duty } from '@/shared/api/roster-board';
import type { CalendarDate } from '@/shared/calendar';
import type { Received } from '@/shared/contract/route';
import { belongsTo, employeeSession, type Owner, ownerOf, useEmployeeSession } from './owner';
import { storedState } from './stored-state';

export interface KeptDay extends ScheduleDay {
  /** What this device showed for the day until it learned of a change. */
  changed?: { from: Duty; on: CalendarDate };
}
export interface KeptSchedule extends MySchedule {
  days: KeptDay[];
}

/** What the app needs in order to open with no signal. */
interface LastSeen {
  timeClock?: TimeClock;
  schedule?: KeptSchedule;
  person?: Pick<
    Received<typeof profileApi.get>,
    'firstName' | 'opensAdminArea' | 'awaitsOwner' | 'unconfirmed' | 'isApprover' | 'hasLeft'
  >;
  messageCursor?: number;
}

export const useLastSeenStore = storedState<LastSeen & { owner?: Owner }>('tapat.last-seen', {});

const NOTHING: LastSeen = {};

export const lastSeenBy = (session: Session | undefined, stored = useLastSeenStore.getState()): LastSeen =>
  belongsTo(session, stored.owner) ? stored : NOTHING;

export function useLastSeen<Key extends keyof LastSeen>(key: Key) {
  const session = useEmployeeSession();
  return useLastSeenStore((stored) => lastSeenBy(session, stored)[key]);
}

/** A reply that arrives after its employee signed out is not kept. */
export async function remember(session: Session, seen: LastSeen) {
  const owner = ownerOf(session);
  if (!belongsTo(employeeSession(), owner)) return;
  try {
    await useLastSeenStore.setState({ ...lastSeenBy(session), ...seen, owner }, true);
  } catch {
    // On a full device the app goes on with what is in memory.
  }
}

export const forgetLastSeen = () => void useLastSeenStore.setState({}, true);
