import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { PresetButton } from '@/app/admin/preset-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { ProgressBar } from '@/components/ui/progress';
import { ListRow } from '@/components/ui/rows';
import { useIsDesktop } from '@/hooks/use-theme';
import type { Dashboard } from '@/shared/api/dashboard';

/** On a desktop every step keeps this room, so that their arrows line up. */
const SHORTCUT_WIDTH = 215;

export function Checklist({ setUp }: Pick<Dashboard, 'setUp'>) {
  const { navigate } = useNavigation();
  const desktop = useIsDesktop();
  const steps = [
    {
      done: setUp.company,
      title: 'Name your company',
      detail: 'For payslips and government forms',
      open: () => navigate('Company'),
    },
    { done: setUp.offices, title: 'Add an office', detail: 'Where people clock in', open: () => navigate('Office') },
    {
      done: setUp.shifts,
      title: 'Add a shift',
      detail: 'The hours that they work',
      open: () => navigate('Shift'),
      shortcut: <PresetButton preset="shifts" />,
    },
    {
      done: setUp.holidays,
      title: 'List this year’s holidays',
      detail: 'Holiday pay depends on them',
      open: () => navigate('Holidays'),
      shortcut: <PresetButton preset="holidays" />,
    },
    {
      done: setUp.leaveTypes,
      title: 'Set up leave',
      detail: 'The kinds that people can file',
      open: () => navigate('LeaveTypes'),
      shortcut: <PresetButton preset="leaveTypes" />,
    },
    {
      done: setUp.payGroups,
      title: 'Add a pay group',
      detail: 'Cutoffs and paydays',
      open: () => navigate('PayGroup'),
    },
    {
      done: setUp.people,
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
  ];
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
