import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { EmployerFilter } from '@/app/admin/list-filters';
import { PagedTable } from '@/components/records/paged-table';
import { MetricCard } from '@/components/ui/card';
import { Grid, Stack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { useApi } from '@/hooks/use-api';
import { LEAVE_KINDS } from '@/shared/api/leave';
import { sssBenefitApi } from '@/shared/api/sss-benefits';
import { formatRange } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { NoticePill, StatusPill } from './status-pill';

function Balances() {
  const balances = useApi(sssBenefitApi.balances, {}).data;
  if (!balances?.length) return null;
  return (
    <Grid columnWidth={300}>
      {balances.map(({ employerId, employerName, advanced, repaid, writtenOff, owed }) => (
        <MetricCard
          key={employerId}
          icon="wallet"
          color="blue"
          label={`SSS owes ${employerName ?? 'the company'}`}
          value={formatPeso(owed)}
          detail={[
            `${formatPeso(advanced)} advanced`,
            `${formatPeso(repaid)} repaid`,
            writtenOff && `${formatPeso(writtenOff)} written off`,
          ]
            .filter(Boolean)
            .join(' · ')}
        />
      ))}
    </Grid>
  );
}

export function SssBenefitsScreen({ route }: StaticScreenProps<{ employerId?: string } | undefined>) {
  const { navigate } = useNavigation();
  return (
    <Screen
      wide
      eyebrow="Pay"
      title="SSS benefits"
      subtitle="Maternity and sickness pay that you advance, and SSS repays."
    >
      <Balances />
      <PagedTable
        route={sssBenefitApi.list}
        label="benefits"
        filters={{ employerId: route.params?.employerId }}
        toolbar={<EmployerFilter />}
        onOpen={({ requestId }) => navigate('SssBenefit', { requestId })}
        empty={{
          icon: 'heart',
          title: 'No benefits yet',
          message: 'Maternity and SSS sickness leave show here once they are approved.',
        }}
        columns={[
          { title: 'Employee', width: 1.3, cell: (benefit) => benefit.employeeName },
          { title: 'Kind', cell: (benefit) => LEAVE_KINDS[benefit.kind] },
          { title: 'Leave', width: 1.6, cell: formatRange },
          {
            title: 'Status',
            width: 1.6,
            cell: ({ status, notifyBy }) => (
              <Stack gap={4}>
                <StatusPill status={status} />
                <NoticePill notifyBy={notifyBy} />
              </Stack>
            ),
          },
          { title: 'Advanced', numeric: true, cell: (benefit) => formatPeso(benefit.advanced) },
          { title: 'SSS owes', numeric: true, cell: (benefit) => formatPeso(benefit.owed) },
        ]}
      />
    </Screen>
  );
}
