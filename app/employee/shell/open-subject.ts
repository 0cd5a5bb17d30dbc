import type { NavigationProp } from '@react-navigation/native';
import type { Subject } from '@/lib/device/notifications.types';
import { lastSeenBy } from '@/lib/last-seen';
import { employeeSession } from '@/lib/owner';
import { showArea } from '@/lib/session';
import type { MessagePhrase } from '@/shared/message-wording';

type Navigate = NavigationProp<ReactNavigation.RootParamList>['navigate'];

type PlainScreen = 'Announcements' | 'MyData' | 'MySchedule' | 'ReferencePhoto';

/** Messages that open another screen than the rest of their kind. */
const SCREEN_OF_KEY: Partial<Record<string, PlainScreen>> = {
  announcement_withdrawn: 'Announcements',
  schedule_changed: 'MySchedule',
  photo_approved: 'ReferencePhoto',
  photo_declined: 'ReferencePhoto',
  data_erased: 'MyData',
  deletion_declined: 'MyData',
} satisfies Partial<Record<MessagePhrase[0], PlainScreen>>;

export function openSubject(navigate: Navigate, { kind, subjectId: id, key }: Subject) {
  const ownScreen = key && SCREEN_OF_KEY[key];
  if (ownScreen) return navigate(ownScreen);
  const openTab = (screen: 'Home' | 'Time' | 'Requests' | 'Payslips') => navigate('Tabs', { screen }, { pop: true });
  switch (kind) {
    case 'approval':
      if (id) return navigate('Request', { id });
      // A request with no approver is decided in the admin area.
      return lastSeenBy(employeeSession()).person?.opensAdminArea ? showArea('admin') : navigate('Approvals');
    case 'request':
      return id ? navigate('Request', { id }) : openTab('Requests');
    case 'announcement':
      return id ? navigate('Announcement', { id }) : navigate('Announcements');
    case 'payslip':
      return id ? navigate('Payslip', { id }) : openTab('Payslips');
    case 'punch':
      return id ? navigate('DayOfPunch', { id }) : openTab('Time');
    case 'profile':
      return navigate('Profile');
    case 'outbox':
      return navigate('Outbox');
    case 'shift':
      return openTab('Home');
  }
}
