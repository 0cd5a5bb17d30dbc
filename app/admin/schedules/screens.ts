import type { Section } from '@/app/admin/section';
import { ShiftScreen } from './shift';
import { ShiftsScreen } from './shifts';

export const scheduleScreens = {
  Shifts: { screen: ShiftsScreen, linking: 'hr/shifts' },
  Shift: { screen: ShiftScreen, linking: 'hr/shifts/edit/:id?' },
};

export const scheduleSections: Section[] = [{ screen: 'Shifts', label: 'Shifts', icon: 'time-outline', color: 'gold' }];
