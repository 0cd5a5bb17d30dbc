import type { Section } from '@/app/admin/section';
import { CashRequestScreen } from './cash-request';
import { CashRequestsScreen } from './cash-requests';
import { CashRequestSettingsScreen } from './settings';

export const cashRequestScreens = {
  CashRequests: { screen: CashRequestsScreen, linking: 'hr/cash-requests' },
  CashRequestSettings: { screen: CashRequestSettingsScreen, linking: 'hr/cash-requests/settings' },
  CashRequest: { screen: CashRequestScreen, linking: 'hr/cash-requests/:id' },
};

export const cashRequestSections: Section[] = [
  {
    screen: 'CashRequests',
    label: 'Cash requests',
    icon: 'receipt-outline',
    color: 'green',
    alsoFoundBy: ['Cash advances: CA, vale or bale', 'Reimbursements, liquidations and expense receipts'],
  },
];
