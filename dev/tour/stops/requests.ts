import type { Demo } from '@/dev/demo/organisation';
import { pressing, scrollingTo, type Stop } from '@/dev/tour/stop';
import { requestApi } from '@/shared/api/requests';
import { addDays, weekHolding } from '@/shared/calendar';

const atTier2 = async ({ hr, people }: Demo) =>
  (await hr(requestApi.all, { employeeId: people[2]?.id, status: 'pending_t2' })).rows[0]?.id;

const pageOfApprover = ({ people }: Demo) => `/hr/approval-chains/approvers/${people[1]?.id}`;

export const stops: Stop[] = [
  { name: 'requests', as: 'employee', path: '/me/requests' },
  { name: 'requests-detail', as: 'employee', path: async (demo) => `/me/requests/${await atTier2(demo)}` },
  { name: 'requests-file-overtime', as: 'employee', path: '/me/requests/new?timeFrom=17:00&timeTo=18:40' },
  {
    name: 'requests-file-leave',
    as: 'employee',
    path: '/me/requests/new?type=leave',
    async act(page) {
      await pressing(/^Leave type/)(page);
      await page.getByRole('radio', { name: 'Vacation leave' }).click();
    },
  },
  { name: 'requests-file-business', as: 'employee', path: '/me/requests/new?type=ob' },
  {
    name: 'requests-file-trip',
    as: 'employee',
    path({ today }) {
      const sunday = weekHolding(addDays(today, 21)).end;
      return `/me/requests/new?type=ob&dateFrom=${addDays(sunday, -2)}&timeFrom=08:00&timeTo=17:00`;
    },
    async act(page) {
      const friday = await page.getByLabel('First day').inputValue();
      await page.getByLabel('Last day (optional)').fill(addDays(friday, 3));
      await page.getByText('Days covered').waitFor();
    },
  },
  { name: 'requests-file-refused', as: 'employee', path: '/me/requests/new?timeFrom=19:00&timeTo=17:00' },
  {
    name: 'requests-file-faults',
    as: 'employee',
    path: '/me/requests/new?type=missed_punch',
    act: pressing('Submit request'),
  },
  { name: 'requests-cancel', as: 'employee', path: '/me/requests', act: pressing(/Pending Tier 1/, 'Cancel request') },
  { name: 'requests-leave-balances', as: 'employee', path: '/me/leave' },
  { name: 'requests-leave-ledger', as: 'employee', path: '/me/leave', act: pressing(/Vacation leave/) },
  { name: 'requests-approvals', as: 'approver', path: '/me/approvals' },
  { name: 'requests-approvals-selected', as: 'approver', path: '/me/approvals', act: pressing('Select all') },
  { name: 'requests-to-decide', as: 'approver', path: '/me/approvals', act: pressing('Details') },
  { name: 'requests-reject', as: 'approver', path: '/me/approvals', act: pressing('Reject', 'Reject request') },
  { name: 'requests-team', as: 'approver', path: '/me/team' },
  { name: 'requests-stand-ins', as: 'approver', path: '/me/approvals/stand-ins' },
  { name: 'requests-stand-in-form', as: 'approver', path: '/me/approvals/stand-ins', act: pressing('Name a stand-in') },
  { name: 'hr-approvers', as: 'hr', path: '/hr/approval-chains/approvers' },
  { name: 'hr-approver', as: 'hr', path: pageOfApprover },
  { name: 'hr-approver-hand-over', as: 'hr', path: pageOfApprover, act: pressing('Hand over') },
  {
    name: 'hr-approval-chain-preview',
    as: 'hr',
    path: '/hr/approval-chains/edit',
    async act(page) {
      await page.getByRole('radio', { name: 'Their supervisor' }).first().click();
      await scrollingTo('Who would approve')(page);
    },
  },
  { name: 'hr-requests', as: 'hr', path: '/hr/requests' },
  { name: 'hr-requests-detail', as: 'hr', path: async (demo) => `/hr/requests/${await atTier2(demo)}` },
  { name: 'hr-requests-queue', as: 'hr', path: '/hr/requests/queue', act: pressing('Select all') },
  { name: 'hr-requests-file', as: 'hr', path: ({ people }) => `/hr/requests/new?type=ob&employeeId=${people[2]?.id}` },
  { name: 'hr-leave-cash', as: 'hr', path: '/hr/leave-types/cash?converts=all', act: pressing('Select all') },
  {
    name: 'hr-leave-cash-review',
    as: 'hr',
    path: '/hr/leave-types/cash?converts=all',
    act: pressing('Select all', 'Review and convert'),
  },
  { name: 'hr-leave-cash-due', as: 'hr', path: '/hr/leave-types/cash?tab=due' },
  { name: 'hr-leave-cash-expired', as: 'hr', path: '/hr/leave-types/cash?tab=expired' },
  ...['approval-chains', 'leave-types'].flatMap((section): Stop[] => [
    { name: `hr-${section}`, as: 'hr', path: `/hr/${section}` },
    { name: `hr-${section}-form`, as: 'hr', path: `/hr/${section}/edit` },
  ]),
];
