import { type AdminScreen, useLinkTo } from '@/app/admin/shell/gates';
import { ActionCard } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { Grid } from '@/components/ui/layout';
import type { TileColor } from '@/constants/theme';
import { type Gate, useAccess } from '@/hooks/use-access';
import { announcementApi } from '@/shared/api/announcements';
import { attendanceApi } from '@/shared/api/attendance';
import { earningApi } from '@/shared/api/earnings';
import { employeeApi } from '@/shared/api/employees';
import { payrollApi } from '@/shared/api/payroll';
import { reportApi } from '@/shared/api/reports';
import { requestApi } from '@/shared/api/requests';
import { rosterApi } from '@/shared/api/roster';
import { suspensionApi } from '@/shared/api/suspensions';

interface Action {
  label: string;
  detail: string;
  icon: IconName;
  color: TileColor;
  screen: AdminScreen;
  gate: Gate;
}

const MOST_SHOWN = 5;

/** Each role gets the first few that it can use. */
const ACTIONS: Action[] = [
  {
    label: 'Hire someone',
    detail: 'Start their record',
    icon: 'person-add',
    color: 'rose',
    screen: 'EmployeeForm',
    gate: employeeApi.create,
  },
  {
    label: 'File a request',
    detail: 'For an employee',
    icon: 'document-text',
    color: 'blue',
    screen: 'AdminFileRequest',
    gate: requestApi.fileFor,
  },
  {
    label: 'Plan the week',
    detail: 'Who works when',
    icon: 'calendar-number',
    color: 'violet',
    screen: 'Roster',
    gate: rosterApi.set,
  },
  {
    label: 'Tell everyone',
    detail: 'Post a notice',
    icon: 'megaphone',
    color: 'gold',
    screen: 'AdminAnnouncement',
    gate: announcementApi.create,
  },
  {
    label: 'Suspend work',
    detail: 'For a typhoon',
    icon: 'thunderstorm',
    color: 'green',
    screen: 'Suspension',
    gate: suspensionApi.create,
  },
  {
    label: 'Correct a day',
    detail: 'Punches and absences',
    icon: 'checkmark-done',
    color: 'blue',
    screen: 'Attendance',
    gate: attendanceApi.review,
  },
  {
    label: 'Add an earning',
    detail: 'An allowance or a bonus',
    icon: 'gift',
    color: 'blue',
    screen: 'Allowance',
    gate: earningApi.create,
  },
  {
    label: 'Find a run',
    detail: 'With its payslips',
    icon: 'cash',
    color: 'green',
    screen: 'Payroll',
    gate: payrollApi.period,
  },
  {
    label: 'Get a report',
    detail: 'To read or to file',
    icon: 'documents',
    color: 'gold',
    screen: 'Reports',
    gate: reportApi.preview,
  },
];

export function QuickActions() {
  const { passes } = useAccess();
  const linkTo = useLinkTo();
  const shown = ACTIONS.filter(({ gate }) => passes(gate)).slice(0, MOST_SHOWN);
  return (
    <Grid columnWidth={135}>
      {shown.map((action) => (
        <ActionCard key={action.screen} {...action} onPress={linkTo(action.screen)} />
      ))}
    </Grid>
  );
}
