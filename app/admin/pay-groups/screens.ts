import { PayGroupScreen } from './pay-group';
import { PayGroupsScreen } from './pay-groups';

export const payGroupScreens = {
  PayGroups: { screen: PayGroupsScreen, linking: 'hr/pay-groups' },
  PayGroup: { screen: PayGroupScreen, linking: 'hr/pay-groups/edit/:id?' },
};
