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
import { t } from '@/shared/translate';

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
      label: t('Clock the crew'),
      detail: t('This phone is their kiosk'),
      icon: 'scan',
      color: 'green',
      onPress: showKiosk,
    },
    approvals: isApprover && {
      label: t('Approvals'),
      detail: t('For you to decide'),
      icon: 'checkmark-done',
      color: 'violet',
      badge: pending,
      onPress: () => navigate('Approvals'),
    },
    team: isApprover && {
      label: t('My team'),
      detail: t('Who is in today'),
      icon: 'people',
      color: 'green',
      onPress: () => navigate('Team'),
    },
    announcements: {
      label: t('Announcements'),
      detail: t('News from HR'),
      icon: 'megaphone',
      color: 'gold',
      badge: unread,
      onPress: () => navigate('Announcements'),
    },
    fileRequest: {
      label: t('File request'),
      detail: t('Leave, OT and more'),
      icon: 'create',
      color: 'rose',
      onPress: () => navigate('FileRequest'),
    },
    schedule: {
      label: t('My schedule'),
      detail: t('Shifts and rest days'),
      icon: 'calendar-number',
      color: 'violet',
      onPress: () => navigate('MySchedule'),
    },
    timeRecords: {
      label: t('Time records'),
      detail: t('Your daily hours'),
      icon: 'calendar',
      color: 'blue',
      onPress: () => navigate('Tabs', { screen: 'Time' }),
    },
    payslips: {
      label: t('Payslips'),
      detail: t('Pay and loans'),
      icon: 'wallet',
      color: 'green',
      onPress: () => navigate('Tabs', { screen: 'Payslips' }),
    },
    leave: {
      label: t('Leave balances'),
      detail: t('Days earned, used and left'),
      icon: 'sunny',
      color: 'green',
      onPress: () => navigate('MyLeave'),
    },
    outbox: {
      label: t('Waiting punches'),
      detail: t('Saved here, not sent yet'),
      icon: 'cloud-upload',
      color: 'blue',
      badge: waiting,
      onPress: () => navigate('Outbox'),
    },
    profile: {
      label: t('Profile'),
      detail: t('Your details and devices'),
      icon: 'person',
      color: 'blue',
      onPress: () => navigate('Profile'),
    },
    adminArea: opensAdminArea && {
      label: t('Admin area'),
      detail: t('The work of your role'),
      icon: 'shield-checkmark',
      color: 'gold',
      onPress: () => showArea('admin'),
    },
    referencePhoto: {
      label: t('Reference photos'),
      detail: t('For the face check'),
      icon: 'happy',
      color: 'green',
      onPress: () => navigate('ReferencePhoto'),
    },
    privacyNotice: {
      label: t('Privacy notice'),
      detail: t('What is kept, and for how long'),
      icon: 'lock-closed',
      color: 'blue',
      onPress: () => navigate('PrivacyNotice'),
    },
    myData: {
      label: t('My data'),
      detail: t('Download it, or ask for its deletion'),
      icon: 'folder-open',
      color: 'rose',
      onPress: () => navigate('MyData'),
    },
  } satisfies Record<string, Destination | false>;
}
