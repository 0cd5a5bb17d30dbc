import { useNavigation } from '@react-navigation/native';
import { PagedTable } from '@/components/records/paged-table';
import { Text } from '@/components/ui/text';
import { OFTEN_REFUSED, punchReviewApi } from '@/shared/api/punch-review';
import { REJECT_REASONS } from '@/shared/api/punches';
import { formatInstant } from '@/shared/format';

export function OftenRefused() {
  const { navigate } = useNavigation();
  return (
    <>
      <Text color="muted">
        People with {OFTEN_REFUSED.times} or more selfies refused in {OFTEN_REFUSED.days} days. Open one to enrol newer
        reference photos.
      </Text>
      <PagedTable
        route={punchReviewApi.oftenRefused}
        label="employees"
        columns={[
          { title: 'Employee', width: 1.5, cell: ({ employeeName }) => employeeName },
          {
            title: 'Reasons',
            width: 2,
            cell: ({ reasons }) => reasons.map((reason) => REJECT_REASONS[reason].label).join(', '),
          },
          { title: 'Latest', width: 1.5, cell: ({ latestAt }) => formatInstant(latestAt) },
          { title: 'Refused', numeric: true, cell: ({ refusals }) => refusals },
        ]}
        onOpen={({ employeeId }) => navigate('Employee', { id: employeeId })}
        empty={{ icon: 'happy', title: 'Nobody is refused often' }}
      />
    </>
  );
}
