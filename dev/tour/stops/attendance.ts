import { altering } from '@/dev/tour/replies';
import { openingFirstRow, pressing, scrollingTo, type Stop } from '@/dev/tour/stop';
import { attendanceApi } from '@/shared/api/attendance';
import { punchReviewApi } from '@/shared/api/punch-review';
import { addDays } from '@/shared/calendar';

const lastWorkedDay: Stop['path'] = async ({ hr, people, today }) => {
  const employeeId = people[2]!.id;
  let date = today;
  while (!(await hr(attendanceApi.day, { employeeId, date })).regularMin) date = addDays(date, -1);
  return `/hr/attendance/${employeeId}/${date}`;
};

/** As if a night worker had been called in for these hours. */
const workedOffShift = altering(attendanceApi.day, (day) => ({
  ...day,
  ...{ firstIn: null, lastOut: null, regularMin: 0, lateMin: 0, undertimeMin: 0, otMin: 0 },
  ...{ current: null, stretches: [], unapprovedOvertime: [], overtimeToFile: null, strays: day.punches },
  hours: { from: `${day.date}T22:00:00+08:00`, to: `${addDays(day.date, 1)}T06:00:00+08:00` },
  shift: { ...day.shift, name: 'Night shift', start: '22:00', end: '06:00' },
  exceptions: ['outside_shift' as const],
  strayIds: day.punches.map(({ id }) => id),
  fittingShifts: [day],
}));

/** As if they had been away for four hours, and a payslip had been posted before the last punch arrived. */
const awayAtMidday = altering(attendanceApi.day, (day) => {
  const at = (time: string) => `${day.date}T${time}:00+08:00`;
  const stretches = [
    { from: day.firstIn!, to: at('11:00'), officeId: day.officeId },
    { from: at('15:00'), to: day.lastOut!, officeId: day.officeId },
  ];
  const current = { ...day, stretches, gapMin: 240, exceptions: ['long_gap' as const] };
  return { ...day, locked: true, lastOut: at('11:00'), regularMin: 180, undertimeMin: 360, current };
});

/** The demo's absences fall by chance, so a young cutoff may have none. */
const absentOnFirstDay = altering(attendanceApi.grid, (grid) => {
  for (const { days } of grid.rows.slice(0, 3)) if (days[0]) days[0].exceptions = ['absent'];
  return grid;
});

export const stops: Stop[] = [
  { name: 'hr-attendance', as: 'hr', path: '/hr/attendance' },
  { name: 'hr-attendance-day', as: 'hr', path: lastWorkedDay },
  {
    name: 'hr-attendance-stray',
    as: 'hr',
    path: lastWorkedDay,
    given: [workedOffShift],
    act: scrollingTo('Roster Day shift'),
  },
  { name: 'hr-attendance-gap', as: 'hr', path: lastWorkedDay, given: [awayAtMidday] },
  { name: 'hr-attendance-dock', as: 'hr', path: lastWorkedDay, given: [awayAtMidday], act: pressing('Dock') },
  {
    name: 'hr-attendance-absences',
    as: 'hr',
    path: '/hr/attendance',
    given: [absentOnFirstDay],
    act: pressing(/^Review \d+ absence/),
  },
  { name: 'hr-attendance-enter', as: 'hr', path: lastWorkedDay, act: pressing('Enter punch') },
  {
    name: 'hr-punch',
    as: 'hr',
    path: async ({ hr }) => `/hr/punches/${(await hr(punchReviewApi.queue, {})).rows.at(-1)?.id}`,
  },
  { name: 'hr-timesheet', as: 'hr', path: '/hr/timesheet' },
  { name: 'hr-time-totals', as: 'hr', path: '/hr/timesheet/totals' },
  { name: 'hr-who-is-in', as: 'hr', path: '/hr/who-is-in' },
  { name: 'hr-roster', as: 'hr', path: '/hr/roster' },
  { name: 'hr-roster-rotation', as: 'hr', path: '/hr/roster/rotation' },
  { name: 'branch-attendance', as: 'branch_manager', path: '/hr/attendance' },
  { name: 'branch-roster', as: 'branch_manager', path: '/hr/roster' },
  { name: 'payroll-attendance-day', as: 'payroll_officer', path: lastWorkedDay },
  { name: 'hr-announcements', as: 'hr', path: '/hr/announcements' },
  { name: 'hr-announcement', as: 'hr', path: '/hr/announcements', act: openingFirstRow(/Annual physical/) },
  { name: 'hr-deletion-requests', as: 'hr', path: '/hr/deletion-requests' },
  { name: 'hr-deletion-request', as: 'hr', path: '/hr/deletion-requests', act: openingFirstRow(/Waiting for HR/) },
];
