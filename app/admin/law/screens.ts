import type { Section } from '@/app/admin/section';
import { GroupTableScreen } from './group-table-form';
import { LawScreen } from './law';
import { LawTableScreen } from './table-form';
import { WageRaisesScreen } from './wage-raises';

export const lawScreens = {
  Law: { screen: LawScreen, linking: 'hr/rates' },
  LawTable: { screen: LawTableScreen, linking: 'hr/rates/add' },
  GroupTable: { screen: GroupTableScreen, linking: 'hr/rates/group' },
  WageRaises: { screen: WageRaisesScreen, linking: 'hr/rates/raises' },
};

export const lawSections: Section[] = [
  {
    screen: 'Law',
    label: 'Rates and tables',
    icon: 'library-outline',
    color: 'violet',
    alsoFoundBy: [
      'Approval of rest-day work',
      'Pay for a suspended day',
      'Night differential and overtime for an account or group',
    ],
  },
];
