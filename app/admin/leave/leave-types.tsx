import { useNavigation } from '@react-navigation/native';
import { withPlanned } from '@/app/admin/planned-changes';
import { PresetButton } from '@/app/admin/preset-button';
import { IfAllowed } from '@/components/access';
import { describeCarryOver, describeGrant } from '@/components/leave/wording';
import { RecordList } from '@/components/records/record-list';
import { Button } from '@/components/ui/button';
import { Pill } from '@/components/ui/pill';
import { useAccess } from '@/hooks/use-access';
import { isLimited, leaveTypeApi } from '@/shared/api/leave';
import { leaveCashApi } from '@/shared/api/leave-cash';
import { countOf } from '@/shared/format';

export function LeaveTypesScreen() {
  const { navigate } = useNavigation();
  const mayAdd = useAccess().mayCall(leaveTypeApi.create);
  return (
    <RecordList
      api={leaveTypeApi}
      noun="leave type"
      eyebrow="Time"
      title="Leave types"
      onOpen={(id) => navigate('LeaveType', { id })}
      actions={
        <>
          <IfAllowed to={leaveCashApi.waiting}>
            <Button
              kind="secondary"
              size="small"
              icon="cash-outline"
              label="Convert to cash"
              onPress={() => navigate('LeaveCash')}
            />
          </IfAllowed>
          <PresetButton preset="leaveTypes" />
        </>
      }
      empty={{
        icon: 'sunny',
        title: 'No leave types yet',
        message: mayAdd ? 'Add those that the law requires in one click, then your own.' : 'Ask an owner to add them.',
      }}
      columns={[
        {
          title: 'Name',
          sort: 'name',
          width: 2,
          cell: (type) => `${type.name}${isLimited(type) ? ' (for some)' : ''}`,
        },
        { title: 'Days', width: 2.6, cell: withPlanned(describeGrant) },
        {
          title: 'Service needed',
          width: 1.2,
          cell: ({ serviceMonths }) => (serviceMonths ? countOf(serviceMonths, 'month') : 'None'),
        },
        { title: 'Carry-over', cell: withPlanned(describeCarryOver) },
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
