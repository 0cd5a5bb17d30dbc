import { useNavigation } from '@react-navigation/native';
import { PunchButtons } from '@/components/punch/punch-buttons';
import type { PunchState } from '@/shared/punch-state';

export function ClockButtons(state: Pick<PunchState, 'next' | 'breaks'>) {
  const { navigate } = useNavigation();
  return (
    <PunchButtons {...state} onPunch={(type, purpose) => navigate('Punch', { type, ...(purpose && { purpose }) })} />
  );
}
