import { useNavigation } from '@react-navigation/native';
import { PagedTable } from '@/components/records/paged-table';
import { Pill } from '@/components/ui/pill';
import { Screen } from '@/components/ui/screen';
import { PERIOD_STATUSES } from '@/shared/api/pay-groups';
import { payrollApi } from '@/shared/api/payroll';
import { formatDate, formatRange } from '@/shared/format';

const TONES = { open: 'neutral', computed: 'warning', posted: 'good' } as const;

export function PayrollScreen() {
  const { navigate } = useNavigation();
  return (
    <Screen wide eyebrow="Pay" title="Run payroll" subtitle="Choose a period. The next to be posted is first.">
      <PagedTable
        route={payrollApi.periods}
        label="periods by pay group"
        onOpen={({ id }) => navigate('PayrollRun', { id })}
        empty={{ icon: 'cash', title: 'No periods yet', message: 'Add a pay group, and its periods show here.' }}
        columns={[
          { title: 'Period', sort: 'start', cell: formatRange },
          { title: 'Pay group', sort: 'payGroupName', cell: (period) => period.payGroupName },
          { title: 'Payday', cell: (period) => formatDate(period.payDate) },
          { title: 'Status', cell: ({ status }) => <Pill tone={TONES[status]} label={PERIOD_STATUSES[status]} /> },
        ]}
      />
    </Screen>
  );
}
