import type { Section } from '@/app/admin/section';
import { HolidayScreen } from './holiday';
import { HolidaysScreen } from './holidays';
import { ShiftScreen } from './shift';
import { ShiftsScreen } from './shifts';
import { SuspensionScreen } from './suspension';

export const scheduleScreens = {
  Shifts: { screen: ShiftsScreen, linking: 'hr/shifts' },
  Shift: { screen: ShiftScreen, linking: 'hr/shifts/edit/:id?' },
  Holidays: { screen: HolidaysScreen, linking: 'hr/holidays' },
  Holiday: { screen: HolidayScreen, linking: 'hr/holidays/edit/:id?' },
  Suspension: { screen: SuspensionScreen, linking: 'hr/holidays/suspension/:id?' },
};

export const scheduleSections: Section[] = [
  { screen: 'Shifts', label: 'Shifts', icon: 'time-outline', color: 'gold' },
  {
    screen: 'Holidays',
    label: 'Holidays',
    icon: 'flag-outline',
    color: 'rose',
    alsoFoundBy: ['Work suspensions', 'Suspend work for a typhoon', 'Swap a holiday', 'A client’s holidays'],
  },
];
