import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { call } from '@/lib/api';
import { followStoredLanguage } from '@/lib/language/choice';
import { remember, useLastSeen } from '@/lib/last-seen';
import { useEmployeeSession } from '@/lib/owner';
import { profileApi } from '@/shared/api/profile';

export const useIsEmployed = () => !useLastSeen('person')?.hasLeft;

/** Stores the few facts of the profile that shape the app. Government numbers never reach the device's storage. */
export function useRememberPerson() {
  const session = useEmployeeSession();
  const { data } = useQuery({ queryKey: [profileApi.get.path, {}], queryFn: () => call(profileApi.get, {}) });
  useEffect(() => {
    if (!session || data?.id !== session.employeeId) return;
    const { firstName, opensAdminArea, awaitsOwner, unconfirmed, isApprover, hasLeft } = data;
    void remember(session, { person: { firstName, opensAdminArea, awaitsOwner, unconfirmed, isApprover, hasLeft } });
  }, [session, data]);
  const language = data?.id === session?.employeeId ? data?.language : undefined;
  useEffect(() => {
    if (language !== undefined) followStoredLanguage(language);
  }, [language]);
}
