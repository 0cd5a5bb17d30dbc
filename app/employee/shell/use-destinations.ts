import { useNavigation } from '@react-navigation/native';
import type { IconName } from '@/components/ui/icon';
import type { TileColor } from '@/constants/theme';
import { useApi } from '@/hooks/use-api';
import { useWaitingPunches } from '@/hooks/use-outbox';
import { currentPairing, showKiosk, useKiosk } from '@/lib/kiosk/pairing';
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
  const { isApprover = false, opensAdminArea = false } = useLastSeen('person') ?? {};
  const unread = useApi(myAnnouncementApi.unread, {}).data?.count;
  const pending = useApi(approvalApi.count, {}, { enabled: isApprover }).data?.pending;
  const waiting = useWaitingPunches().length;
  const isKiosk = useKiosk(currentPairing) !== undefined;
  return {
    kiosk: isKiosk && {
      label: 'Clock the crew',
      detail: 'This phone is their kiosk',
      icon: 'scan',
      color: 'green',
      onPress: showKiosk,
    },
    approvals: isApprover && {
      label: 'Approvals',
      detail: 'For you to decide',
      icon: 'checkmark-done',
      color: 'violet',
      badge: pending,
      onPress: () => navigate('Approvals'),
    },
    team: isApprover && {
      label: 'My team',
      detail: 'Who is in today',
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
      detail: 'Leave, OT and more',
      icon: 'create',
      color: 'rose',
      onPress: () => navigate('FileRequest'),
    },
    schedule: {
      label: 'My schedule',
      detail: 'Shifts and rest days',
      icon: 'calendar-number',
      color: 'violet',
      onPress: () => navigate('MySchedule'),
    },
    timeRecords: {
      label: 'Time records',
      detail: 'Your daily hours',
      icon: 'calendar',
      color: 'blue',
      onPress: () => navigate('Tabs', { screen: 'Time' }),
    },
    payslips: {
      label: 'Payslips',
      detail: 'Pay and loans',
      icon: 'wallet',
      color: 'green',
      onPress: () => navigate('Tabs', { screen: 'Payslips' }),
    },
    leave: {
      label: 'Leave balances',
      detail: 'Days earned, used and left',
      icon: 'sunny',
      color: 'green',
      onPress: () => navigate('MyLeave'),
    },
    outbox: {
      label: 'Waiting punches',
      detail: 'Saved here, not sent yet',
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
    adminArea: opensAdminArea && {
      label: 'Admin area',
      detail: 'The work of your role',
      icon: 'shield-checkmark',
      color: 'gold',
      onPress: () => showArea('admin'),
    },
    referencePhoto: {
      label: 'Reference photos',
      detail: 'For the face check',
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
