import { useNavigation } from '@react-navigation/native';
import { PresetButton } from '@/app/admin/preset-button';
import { RecordList } from '@/components/records/record-list';
import { shiftApi, type ShiftTerms } from '@/shared/api/shifts';
import { formatDate, formatMinutes } from '@/shared/format';
import { formatShiftHours } from '@/shared/shift-wording';

const describeBreak = ({ breakMin, breakPaid, gapsUnpaid }: ShiftTerms) =>
  [breakMin ? formatMinutes(breakMin) : 'None', breakMin && breakPaid && 'paid', gapsUnpaid && 'clocked']
    .filter(Boolean)
    .join(', ');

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
        {
          title: 'Hours',
          width: 3,
          cell: (shift) =>
            [
              formatShiftHours(shift),
              shift.crossesMidnight && 'next day',
              shift.plannedFrom && `from ${formatDate(shift.plannedFrom)}`,
            ]
              .filter(Boolean)
              .join(', '),
        },
        { title: 'Break', width: 1.4, cell: describeBreak },
        { title: 'Grace', numeric: true, cell: (shift) => formatMinutes(shift.graceMin) },
      ]}
    />
  );
}
