import type { IconName } from '@/components/ui/icon';
import type { TileColor } from '@/constants/theme';

export interface Section {
  screen: keyof ReactNavigation.RootParamList;
  label: string;
  icon: IconName;
  color: TileColor;
}

/** The sidebar, by group. */
export const SECTIONS: Record<string, Section[]> = {
  Overview: [{ screen: 'AdminHome', label: 'Admin Home', icon: 'home-outline', color: 'green' }],
  People: [
    { screen: 'Employees', label: 'Employees', icon: 'people-outline', color: 'rose' },
    { screen: 'Offices', label: 'Offices', icon: 'location-outline', color: 'blue' },
  ],
  Time: [{ screen: 'Shifts', label: 'Shifts', icon: 'time-outline', color: 'gold' }],
  Pay: [
    { screen: 'Payroll', label: 'Run payroll', icon: 'cash-outline', color: 'green' },
    { screen: 'PayGroups', label: 'Pay groups', icon: 'albums-outline', color: 'violet' },
  ],
};
