import type { NavigationProp } from '@react-navigation/native';
import type { Subject } from '@/lib/device/notifications.types';

type Navigate = NavigationProp<ReactNavigation.RootParamList>['navigate'];

export function openSubject(navigate: Navigate, { kind, subjectId: id }: Subject) {
  const openTab = (screen: 'Home' | 'Time' | 'Requests' | 'Payslips') => navigate('Tabs', { screen }, { pop: true });
  switch (kind) {
    case 'approval':
      return id ? navigate('Request', { id }) : navigate('Approvals');
    case 'request':
      return id ? navigate('Request', { id }) : openTab('Requests');
    case 'announcement':
      return id ? navigate('Announcement', { id }) : navigate('Announcements');
    case 'payslip':
      return id ? navigate('Payslip', { id }) : openTab('Payslips');
    case 'punch':
      return openTab('Time');
    case 'profile':
      return navigate('Profile');
    case 'outbox':
      return navigate('Outbox');
    case 'shift':
      return openTab('Home');
  }
}
