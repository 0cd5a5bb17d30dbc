import type { Section } from '@/app/admin/section';
import { LawScreen } from './law';
import { LawTableScreen } from './table-form';
import { WageRaisesScreen } from './wage-raises';

export const lawScreens = {
  Law: { screen: LawScreen, linking: 'hr/rates' },
  LawTable: { screen: LawTableScreen, linking: 'hr/rates/add' },
  WageRaises: { screen: WageRaisesScreen, linking: 'hr/rates/raises' },
};

export const lawSections: Section[] = [
  {
    screen: 'Law',
    label: 'Rates and tables',
    icon: 'library-outline',
    color: 'violet',
    alsoFoundBy: ['Approval of rest-day work', 'Pay for a suspended day'],
  },
];
