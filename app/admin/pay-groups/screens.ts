import type { Section } from '@/app/admin/section';
import { PayGroupScreen } from './pay-group';
import { PayGroupsScreen } from './pay-groups';

export const payGroupScreens = {
  PayGroups: { screen: PayGroupsScreen, linking: 'hr/pay-groups' },
  PayGroup: { screen: PayGroupScreen, linking: 'hr/pay-groups/edit/:id?' },
};

export const payGroupSections: Section[] = [
  { screen: 'PayGroups', label: 'Pay groups', icon: 'albums-outline', color: 'violet' },
];
