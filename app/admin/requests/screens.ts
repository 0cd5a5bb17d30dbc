import type { Section } from '@/app/admin/section';
import { AdminApprovalsScreen } from './approvals';
import { ApproverScreen } from './approver';
import { ApproversScreen } from './approvers';
import { ApprovalChainScreen } from './chain';
import { ApprovalChainsScreen } from './chains';
import { AdminFileRequestScreen } from './file-request';
import { AdminRequestScreen } from './request';
import { AdminRequestsScreen } from './requests';

export const requestScreens = {
  AdminRequests: { screen: AdminRequestsScreen, linking: 'hr/requests' },
  AdminApprovals: { screen: AdminApprovalsScreen, linking: 'hr/requests/queue' },
  AdminFileRequest: { screen: AdminFileRequestScreen, linking: 'hr/requests/new' },
  AdminRequest: { screen: AdminRequestScreen, linking: 'hr/requests/:id' },
  ApprovalChains: { screen: ApprovalChainsScreen, linking: 'hr/approval-chains' },
  ApprovalChain: { screen: ApprovalChainScreen, linking: 'hr/approval-chains/edit/:id?' },
  Approvers: { screen: ApproversScreen, linking: 'hr/approval-chains/approvers' },
  Approver: { screen: ApproverScreen, linking: 'hr/approval-chains/approvers/:id' },
};

export const requestSections: Section[] = [
  {
    screen: 'AdminRequests',
    label: 'Requests',
    icon: 'document-text-outline',
    color: 'violet',
    alsoFoundBy: [
      'Approvals',
      'Overtime, leave and missed punches',
      'Approve a cash advance, CA, vale or bale',
      'Approve a reimbursement or liquidation',
    ],
  },
  {
    screen: 'ApprovalChains',
    label: 'Approval chains',
    icon: 'git-merge-outline',
    color: 'blue',
    alsoFoundBy: ['Approvers and supervisors', 'Stand-ins', 'Hand over'],
  },
];
