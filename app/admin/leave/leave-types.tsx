import { useNavigation } from '@react-navigation/native';
import { PresetButton } from '@/app/admin/preset-button';
import { describeGrant } from '@/components/leave/wording';
import { RecordList } from '@/components/records/record-list';
import { Pill } from '@/components/ui/pill';
import { type CreditTerms, hasCredits, leaveTypeApi } from '@/shared/api/leave';
import { countOf } from '@/shared/format';

function describeCarryOver({ grant, carryOverDays }: CreditTerms) {
  if (!hasCredits(grant)) return null;
  if (carryOverDays === null) return 'All';
  return carryOverDays ? countOf(carryOverDays, 'day') : 'None';
}

export function LeaveTypesScreen() {
  const { navigate } = useNavigation();
  return (
    <RecordList
      api={leaveTypeApi}
      noun="leave type"
      eyebrow="Time"
      title="Leave types"
      onOpen={(id) => navigate('LeaveType', { id })}
      actions={<PresetButton preset="leaveTypes" />}
      empty={{
        icon: 'sunny',
        title: 'No leave types yet',
        message: 'Add the six that the law requires in one click, then your own.',
      }}
      columns={[
        { title: 'Name', sort: 'name', width: 2, cell: (type) => type.name },
        { title: 'Days', width: 2.6, cell: describeGrant },
        {
          title: 'Service needed',
          width: 1.2,
          cell: ({ serviceMonths }) => (serviceMonths ? countOf(serviceMonths, 'month') : 'None'),
        },
        { title: 'Carry-over', cell: describeCarryOver },
        {
          title: 'Pay',
          width: 1.7,
          cell: ({ paid, convertible }) => (
            <Pill
              tone={paid ? 'good' : 'neutral'}
              label={`${paid ? 'Paid' : 'No pay for time'}${convertible ? ', convertible' : ''}`}
            />
          ),
        },
      ]}
    />
  );
}
