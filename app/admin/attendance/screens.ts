import type { Section } from '@/app/admin/section';
import { TimesheetScreen } from '@/app/admin/timesheet/days';
import { TimeTotalsScreen } from '@/app/admin/timesheet/totals';
import { AttendanceScreen } from './attendance';
import { AttendanceDayScreen } from './day';
import { WhoIsInScreen } from './who-is-in';

export const attendanceScreens = {
  Attendance: { screen: AttendanceScreen, linking: 'hr/attendance' },
  AttendanceDay: { screen: AttendanceDayScreen, linking: 'hr/attendance/:employeeId/:date' },
  Timesheet: { screen: TimesheetScreen, linking: 'hr/timesheet' },
  TimeTotals: { screen: TimeTotalsScreen, linking: 'hr/timesheet/totals' },
  WhoIsIn: { screen: WhoIsInScreen, linking: 'hr/who-is-in' },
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
];
