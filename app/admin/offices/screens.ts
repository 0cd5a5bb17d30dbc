import { OfficeScreen } from './office';
import { OfficesScreen } from './offices';

export const officeScreens = {
  Offices: { screen: OfficesScreen, linking: 'hr/offices' },
  Office: { screen: OfficeScreen, linking: 'hr/offices/edit/:id?' },
};
