import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { PresetButton } from '@/app/admin/preset-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { ProgressBar } from '@/components/ui/progress';
import { ListRow } from '@/components/ui/rows';
import { useAccess } from '@/hooks/use-access';
import { useIsDesktop } from '@/hooks/use-theme';
import { companyApi } from '@/shared/api/company';
import type { Dashboard } from '@/shared/api/dashboard';
import { employeeApi } from '@/shared/api/employees';
import { holidayApi } from '@/shared/api/holidays';
import { leaveTypeApi } from '@/shared/api/leave';
import { officeApi } from '@/shared/api/offices';
import { payGroupApi } from '@/shared/api/pay-groups';
import { shiftApi } from '@/shared/api/shifts';

/** On a desktop every step keeps this room, so that their arrows line up. */
const SHORTCUT_WIDTH = 215;

export function Checklist({ setUp }: Pick<Dashboard, 'setUp'>) {
  const { navigate } = useNavigation();
  const desktop = useIsDesktop();
  const { mayCall } = useAccess();
  const steps = [
    {
      done: setUp.company,
      route: companyApi.update,
      title: 'Name your company',
      detail: 'For payslips and government forms',
      open: () => navigate('Company'),
    },
    {
      done: setUp.offices,
      route: officeApi.create,
      title: 'Add an office',
      detail: 'Where people clock in',
      open: () => navigate('Office'),
    },
    {
      done: setUp.shifts,
      route: shiftApi.create,
      title: 'Add a shift',
      detail: 'The hours that they work',
      open: () => navigate('Shift'),
      shortcut: <PresetButton preset="shifts" />,
    },
    {
      done: setUp.holidays,
      route: holidayApi.create,
      title: 'List this year’s holidays',
      detail: 'Holiday pay depends on them',
      open: () => navigate('Holidays'),
      shortcut: <PresetButton preset="holidays" />,
    },
    {
      done: setUp.leaveTypes,
      route: leaveTypeApi.create,
      title: 'Set up leave',
      detail: 'The kinds that people can file',
      open: () => navigate('LeaveTypes'),
      shortcut: <PresetButton preset="leaveTypes" />,
    },
    {
      done: setUp.payGroups,
      route: payGroupApi.create,
      title: 'Add a pay group',
      detail: 'Cutoffs and paydays',
      open: () => navigate('PayGroup'),
    },
    {
      done: setUp.people,
      route: employeeApi.create,
      title: 'Add your people',
      detail: 'One by one, or from a spreadsheet',
      open: () => navigate('EmployeeForm'),
      shortcut: (
        <Button
          kind="secondary"
          size="small"
          icon="cloud-upload-outline"
          label="Import a masterlist"
          onPress={() => navigate('Import', { kind: 'employees' })}
        />
      ),
    },
  ].filter(({ route }) => mayCall(route));
  const finished = steps.filter(({ done }) => done).length;
  if (finished === steps.length) return null;
  return (
    <Card title="Set up your company" action={<Pill tone="good" label={`${finished} of ${steps.length} done`} />}>
      <ProgressBar label="Set-up" done={finished} total={steps.length} />
      {steps.map(
        ({ done, title, detail, open, shortcut }) =>
          // Once there are people, the day's figures need the room.
          !(done && setUp.people) && (
            <Row key={title} wrap justify="flex-end">
              <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: 260 }}>
                {done ? (
                  <ListRow title={title} detail="Done" icon="checkmark" />
                ) : (
                  <ListRow title={title} detail={detail} icon="ellipse-outline" color="gold" onPress={open} />
                )}
              </View>
              {(desktop || (!done && shortcut)) && (
                <View style={{ minWidth: SHORTCUT_WIDTH }}>{!done && shortcut}</View>
              )}
            </Row>
          ),
      )}
    </Card>
  );
}
