import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useLastSeen } from '@/lib/last-seen';
import { syncSchedule } from '@/lib/my-schedule';
import { useEmployeeSession } from '@/lib/owner';
import { myScheduleApi } from '@/shared/api/my-schedule';

/** While `subscribed`, the schedule is read again after every message and every write. */
export function useScheduleSync(subscribed: boolean) {
  const session = useEmployeeSession();
  return useQuery({
    queryKey: [myScheduleApi.get.path, session?.employeeId],
    queryFn: session ? () => syncSchedule(session) : skipToken,
    subscribed,
  });
}

/** The schedule as it was last seen, so that it shows with no signal. */
export function useMySchedule() {
  const { error, isFetching, refetch } = useScheduleSync(useIsFocused());
  return { data: useLastSeen('schedule'), error, isFetching, refetch };
}
