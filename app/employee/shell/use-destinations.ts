import { useNavigation } from '@react-navigation/native';
import type { IconName } from '@/components/ui/icon';
import type { TileColor } from '@/constants/theme';
import { useApi } from '@/hooks/use-api';
import { useWaitingPunches } from '@/hooks/use-outbox';
import { useLastSeen } from '@/lib/last-seen';
import { showArea } from '@/lib/session';
import { myAnnouncementApi } from '@/shared/api/announcements';
import { approvalApi } from '@/shared/api/approvals';

export interface Destination {
  label: string;
  detail: string;
  icon: IconName;
  color: TileColor;
  badge?: number;
  onPress: () => void;
}

/** The places that Home and More lead to. One that is not for this person is false. */
export function useDestinations() {
  const { navigate } = useNavigation();
  const { isApprover = false, role } = useLastSeen('person') ?? {};
  const unread = useApi(myAnnouncementApi.unread, {}).data?.count;
  const pending = useApi(approvalApi.count, {}, { enabled: isApprover }).data?.pending;
  const waiting = useWaitingPunches().length;
  return {
    approvals: isApprover && {
      label: 'Approvals',
      detail: 'Requests for you to decide',
      icon: 'checkmark-done',
      color: 'violet',
      badge: pending,
      onPress: () => navigate('Approvals'),
    },
    team: isApprover && {
      label: 'My team',
      detail: 'Who is in, late or away',
      icon: 'people',
      color: 'green',
      onPress: () => navigate('Team'),
    },
    announcements: {
      label: 'Announcements',
      detail: 'News from HR',
      icon: 'megaphone',
      color: 'gold',
      badge: unread,
      onPress: () => navigate('Announcements'),
    },
    fileRequest: {
      label: 'File request',
      detail: 'Leave, overtime and more',
      icon: 'create',
      color: 'rose',
      onPress: () => navigate('FileRequest'),
    },
    timeRecords: {
      label: 'Time records',
      detail: 'Your hours, day by day',
      icon: 'calendar',
      color: 'blue',
      onPress: () => navigate('Tabs', { screen: 'Time' }),
    },
    payslips: {
      label: 'Payslips',
      detail: 'Pay and loan balances',
      icon: 'wallet',
      color: 'green',
      onPress: () => navigate('Tabs', { screen: 'Payslips' }),
    },
    leave: {
      label: 'Leave balances',
      detail: 'Days left, and how they came about',
      icon: 'sunny',
      color: 'green',
      onPress: () => navigate('MyLeave'),
    },
    outbox: {
      label: 'Waiting punches',
      detail: 'Those that this device has yet to send',
      icon: 'cloud-upload',
      color: 'blue',
      badge: waiting,
      onPress: () => navigate('Outbox'),
    },
    profile: {
      label: 'Profile',
      detail: 'Your details and devices',
      icon: 'person',
      color: 'blue',
      onPress: () => navigate('Profile'),
    },
    adminArea: role === 'admin' && {
      label: 'Admin area',
      detail: 'People, schedules and payroll',
      icon: 'shield-checkmark',
      color: 'gold',
      onPress: () => showArea('admin'),
    },
    referencePhoto: {
      label: 'Reference photo',
      detail: 'What your selfies are checked against',
      icon: 'happy',
      color: 'green',
      onPress: () => navigate('ReferencePhoto'),
    },
    privacyNotice: {
      label: 'Privacy notice',
      detail: 'What is kept, and for how long',
      icon: 'lock-closed',
      color: 'blue',
      onPress: () => navigate('PrivacyNotice'),
    },
    myData: {
      label: 'My data',
      detail: 'Download it, or ask for its deletion',
      icon: 'folder-open',
      color: 'rose',
      onPress: () => navigate('MyData'),
    },
  } satisfies Record<string, Destination | false>;
}
