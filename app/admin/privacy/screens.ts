import type { Section } from '@/app/admin/section';
import { DeletionRequestsScreen } from './deletion-requests';

export const privacyScreens = { DeletionRequests: { screen: DeletionRequestsScreen, linking: 'hr/deletion-requests' } };

export const privacySections: Section[] = [
  { screen: 'DeletionRequests', label: 'Deletion requests', icon: 'lock-closed-outline', color: 'rose' },
];
