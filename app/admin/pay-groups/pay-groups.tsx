import { useNavigation } from '@react-navigation/native';
import { EMPLOYER_COLUMN } from '@/app/admin/company/employer-column';
import { RecordList } from '@/components/records/record-list';
import { useEmployers } from '@/hooks/use-employers';
import { payGroupApi } from '@/shared/api/pay-groups';
import { countOf, formatRange } from '@/shared/format';
import { FREQUENCIES, periodHolding } from '@/shared/pay-calendar';

export function PayGroupsScreen() {
  const { navigate } = useNavigation();
  const { several } = useEmployers();
  return (
    <RecordList
      api={payGroupApi}
      noun="pay group"
      eyebrow="Pay"
      title="Pay groups"
      subtitle="People who share cutoffs and paydays. Open one for its periods."
      onOpen={(id) => navigate('PayGroup', { id })}
      empty={{
        icon: 'albums',
        title: 'No pay groups yet',
        message: 'Add one, and its periods open by themselves.',
      }}
      columns={[
        { title: 'Name', sort: 'name', cell: (group) => group.name },
        ...(several ? [EMPLOYER_COLUMN] : []),
        { title: 'Frequency', sort: 'frequency', cell: (group) => FREQUENCIES[group.frequency] },
        { title: 'First period', cell: (group) => formatRange(periodHolding(group, group.firstPeriodStart)) },
        {
          title: 'Payday',
          cell: ({ cutoffRules: { payLagDays } }) =>
            payLagDays ? `${countOf(payLagDays, 'day')} after the cutoff` : 'The cutoff’s last day',
        },
      ]}
    />
  );
}
