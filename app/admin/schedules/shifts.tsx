import { useNavigation } from '@react-navigation/native';
import { withPlanned } from '@/app/admin/planned-changes';
import { PresetButton } from '@/app/admin/preset-button';
import { RecordList } from '@/components/records/record-list';
import { shiftApi } from '@/shared/api/shifts';
import { describeBreak, describeGrace, describeHours } from './shift-terms';

export function ShiftsScreen() {
  const { navigate } = useNavigation();
  return (
    <RecordList
      api={shiftApi}
      noun="shift"
      eyebrow="Time"
      title="Shifts"
      actions={<PresetButton preset="shifts" />}
      onOpen={(id) => navigate('Shift', { id })}
      empty={{ icon: 'time', title: 'No shifts yet', message: 'Add the hours that people work.' }}
      columns={[
        { title: 'Name', sort: 'name', width: 2, cell: (shift) => shift.name },
        { title: 'Hours', width: 3, cell: withPlanned(describeHours) },
        { title: 'Break', width: 1.6, cell: withPlanned(describeBreak) },
        { title: 'Grace', width: 1.4, numeric: true, cell: withPlanned(describeGrace) },
      ]}
    />
  );
}
