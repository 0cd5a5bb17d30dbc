import type { StaticScreenProps } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { LeaveTypesScreen } from '@/app/admin/leave/leave-types';
import type { Section } from '@/app/admin/section';
import type { RequestType } from '@/shared/api/requests';

const taking = <Params extends Record<string, unknown> | undefined>() =>
  LeaveTypesScreen as ComponentType<StaticScreenProps<Params>>;

export const requestScreens = {
  AdminRequests: { screen: taking<undefined>(), linking: 'hr/requests' },
  AdminFileRequest: {
    screen: taking<{ employeeId?: string; type?: RequestType; dateFrom?: string } | undefined>(),
    linking: 'hr/requests/new',
  },
  AdminRequest: { screen: taking<{ id: string }>(), linking: 'hr/requests/:id' },
  ApprovalChains: { screen: taking<undefined>(), linking: 'hr/approval-chains' },
};

export const requestSections: Section[] = [];
