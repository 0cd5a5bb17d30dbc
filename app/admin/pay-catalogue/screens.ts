import { PayItemScreen } from './item';
import { PayItemFormScreen } from './item-form';
import { QuantitiesScreen } from './quantities';

export const payCatalogueScreens = {
  PayItem: { screen: PayItemScreen, linking: 'hr/allowances/item/:id' },
  PayItemForm: { screen: PayItemFormScreen, linking: 'hr/allowances/edit-item/:id?' },
  Quantities: { screen: QuantitiesScreen, linking: 'hr/allowances/quantities/:id' },
};
