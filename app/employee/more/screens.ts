import { AnnouncementScreen } from './announcement';
import { AnnouncementsScreen } from './announcements';
import { ContactDetailsScreen } from './contact-details';
import { MyDataScreen } from './my-data';
import { PrivacyNoticeScreen } from './privacy-notice';
import { ProfileScreen } from './profile';

export const moreScreens = {
  Announcements: { screen: AnnouncementsScreen, linking: 'me/announcements' },
  Announcement: { screen: AnnouncementScreen, linking: 'me/announcements/:id' },
  Profile: { screen: ProfileScreen, linking: 'me/profile' },
  ContactDetails: { screen: ContactDetailsScreen, linking: 'me/profile/contact' },
  PrivacyNotice: { screen: PrivacyNoticeScreen, linking: 'me/privacy' },
  MyData: { screen: MyDataScreen, linking: 'me/data' },
};
