import type { Demo } from '@/dev/demo/organisation';
import { pressing, type Stop } from '@/dev/tour/stop';
import { cashReleaseApi } from '@/shared/api/cash-requests';

const toRelease = async ({ hr }: Demo) =>
  `/hr/cash-requests/${(await hr(cashReleaseApi.list, { stage: 'to_release' })).rows[0]?.id}`;

const typingAmount: Stop['act'] = (page) => page.getByLabel('Amount', { exact: true }).fill('1500');

export const stops: Stop[] = [
  { name: 'requests-file-advance', as: 'employee', path: '/me/requests/new?type=cash_advance', act: typingAmount },
  {
    name: 'requests-file-reimbursement',
    as: 'employee',
    path: '/me/requests/new?type=reimbursement',
    act: typingAmount,
  },
  { name: 'hr-cash-requests', as: 'payroll_officer', path: '/hr/cash-requests' },
  { name: 'hr-cash-requests-release', as: 'hr', path: '/hr/cash-requests', act: pressing(/^Release \d/) },
  { name: 'hr-cash-request', as: 'payroll_officer', path: toRelease },
  { name: 'hr-cash-request-hand-over', as: 'hr', path: toRelease, act: pressing('Record hand-over') },
  { name: 'hr-cash-request-settings', as: 'hr', path: '/hr/cash-requests/settings' },
];
