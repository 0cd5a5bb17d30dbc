import type { Section } from '@/app/admin/section';
import { AdminHomeScreen } from './admin-home';

export const homeScreens = { AdminHome: { screen: AdminHomeScreen, linking: 'hr' } };

export const homeSections: Section[] = [
  { screen: 'AdminHome', label: 'Admin Home', icon: 'home-outline', color: 'green' },
];
