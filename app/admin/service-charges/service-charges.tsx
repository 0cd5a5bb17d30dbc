import { useNavigation } from '@react-navigation/native';
import { RecordList } from '@/components/records/record-list';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { useAccess } from '@/hooks/use-access';
import { useApi } from '@/hooks/use-api';
import { MOST_DAYS_APART, serviceChargeApi, SHARED_BY, SHARING_STATES } from '@/shared/api/service-charges';
import { formatDay, formatRange } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { TAKING_BACK } from './shelving';

const TONES = { unshared: 'danger', waiting: 'info', off_payroll: 'warning', paid: 'good' } as const;

function Overdue() {
  const { navigate } = useNavigation();
  const mayAdd = useAccess().mayCall(serviceChargeApi.create);
  const overdue = useApi(serviceChargeApi.standing, {}).data?.overdue ?? [];
  if (!overdue.length) return null;
  return (
    <Card title="Due to be shared" subtitle={`The law allows at most ${MOST_DAYS_APART} days between sharings.`}>
      {overdue.map(({ officeId, officeName, start }) => (
        <ListRow
          key={officeId}
          icon="alarm"
          color="gold"
          title={officeName}
          detail={`Nothing entered from ${formatDay(start)}`}
          onPress={mayAdd ? () => navigate('ServiceCharge', { officeId, start }) : undefined}
        />
      ))}
    </Card>
  );
}

export function ServiceChargesScreen() {
  const { navigate } = useNavigation();
  return (
    <RecordList
      api={serviceChargeApi}
      noun="service charge"
      eyebrow="Pay"
      title="Service charges"
      subtitle="All of it goes to the people who worked there, except managers."
      shelving={TAKING_BACK}
      onOpen={(id) => navigate('ServiceCharge', { id })}
      empty={{
        icon: 'restaurant',
        title: 'No service charges yet',
        message: 'Enter what was collected each cutoff, and the shares go on the payslips.',
      }}
      columns={[
        { title: 'Dates', sort: 'end', width: 1.6, cell: formatRange },
        { title: 'Office', width: 1.8, cell: ({ name }) => name },
        { title: 'Shared by', width: 1.2, cell: ({ sharedBy }) => SHARED_BY[sharedBy] },
        {
          title: 'State',
          width: 1.4,
          cell: ({ sharing, archived }) =>
            archived ? (
              <Pill label={TAKING_BACK.done} />
            ) : (
              <Pill tone={TONES[sharing]} label={SHARING_STATES[sharing]} />
            ),
        },
        { title: 'People', width: 0.7, numeric: true, cell: ({ people }) => people },
        { title: 'Amount', sort: 'amount', width: 1.2, numeric: true, cell: ({ amount }) => formatPeso(amount) },
      ]}
    >
      <Overdue />
    </RecordList>
  );
}
