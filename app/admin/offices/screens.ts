import type { Section } from '@/app/admin/section';
import { OfficeScreen } from './office';
import { OfficesScreen } from './offices';

export const officeScreens = {
  Offices: { screen: OfficesScreen, linking: 'hr/offices' },
  Office: { screen: OfficeScreen, linking: 'hr/offices/edit/:id?' },
};

export const officeSections: Section[] = [
  { screen: 'Offices', label: 'Offices', icon: 'location-outline', color: 'blue' },
];
