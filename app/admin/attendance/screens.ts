import type { Section } from '@/app/admin/section';
import { TimesheetScreen } from '@/app/admin/timesheet/days';
import { TimeTotalsScreen } from '@/app/admin/timesheet/totals';
import { AttendanceScreen } from './attendance';
import { AttendanceDayScreen } from './day';
import { RosterScreen } from './roster';
import { RotationScreen } from './rotation';
import { WhoIsInScreen } from './who-is-in';

export const attendanceScreens = {
  Attendance: { screen: AttendanceScreen, linking: 'hr/attendance' },
  AttendanceDay: { screen: AttendanceDayScreen, linking: 'hr/attendance/:employeeId/:date' },
  Timesheet: { screen: TimesheetScreen, linking: 'hr/timesheet' },
  TimeTotals: { screen: TimeTotalsScreen, linking: 'hr/timesheet/totals' },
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
    alsoFoundBy: ['Time records (DTR)', 'Who is in now', 'Timesheet', 'Time totals'],
    alsoHolds: ['WhoIsIn', 'Timesheet', 'TimeTotals'],
  },
  { screen: 'Roster', label: 'Roster', icon: 'calendar-number-outline', color: 'violet', alsoFoundBy: ['Rotations'] },
];
