import type { Section } from '@/app/admin/section';
import { AttendanceScreen } from './attendance';
import { AttendanceDayScreen } from './day';
import { RosterScreen } from './roster';
import { RotationScreen } from './rotation';
import { WhoIsInScreen } from './who-is-in';

export const attendanceScreens = {
  Attendance: { screen: AttendanceScreen, linking: 'hr/attendance' },
  AttendanceDay: { screen: AttendanceDayScreen, linking: 'hr/attendance/:employeeId/:date' },
  WhoIsIn: { screen: WhoIsInScreen, linking: 'hr/who-is-in' },
  Roster: { screen: RosterScreen, linking: 'hr/roster' },
  Rotation: { screen: RotationScreen, linking: 'hr/roster/rotation' },
};

export const attendanceSections: Section[] = [
  {
    screen: 'Attendance',
    label: 'Attendance',
    icon: 'checkmark-done-outline',
    color: 'green',
    alsoFoundBy: ['Time records (DTR)', 'Who is in now'],
    alsoHolds: ['WhoIsIn'],
  },
  { screen: 'Roster', label: 'Roster', icon: 'calendar-number-outline', color: 'violet', alsoFoundBy: ['Rotations'] },
];
