import type { Section } from '@/app/admin/section';
import { LeaveCashScreen } from './leave-cash';
import { LeaveTypeScreen } from './leave-type';
import { LeaveTypesScreen } from './leave-types';

export const leaveScreens = {
  LeaveTypes: { screen: LeaveTypesScreen, linking: 'hr/leave-types' },
  LeaveType: { screen: LeaveTypeScreen, linking: 'hr/leave-types/edit/:id?' },
  LeaveCash: { screen: LeaveCashScreen, linking: 'hr/leave-types/cash' },
};

export const leaveSections: Section[] = [
  { screen: 'LeaveTypes', label: 'Leave types', icon: 'sunny-outline', color: 'green' },
];
