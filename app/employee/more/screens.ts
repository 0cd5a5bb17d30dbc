import { AnnouncementScreen } from './announcement';
import { AnnouncementsScreen } from './announcements';
import { ProfileScreen } from './profile';

export const moreScreens = {
  Announcements: { screen: AnnouncementsScreen, linking: 'me/announcements' },
  Announcement: { screen: AnnouncementScreen, linking: 'me/announcements/:id' },
  Profile: { screen: ProfileScreen, linking: 'me/profile' },
};
