import type { Section } from '@/app/admin/section';
import { AdminAnnouncementScreen } from './announcement';
import { AdminAnnouncementsScreen } from './announcements';

export const announcementScreens = {
  AdminAnnouncements: { screen: AdminAnnouncementsScreen, linking: 'hr/announcements' },
  AdminAnnouncement: { screen: AdminAnnouncementScreen, linking: 'hr/announcements/edit/:id?' },
};

export const announcementSections: Section[] = [
  { screen: 'AdminAnnouncements', label: 'Announcements', icon: 'megaphone-outline', color: 'gold' },
];
