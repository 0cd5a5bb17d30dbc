import type { StaticScreenProps } from '@react-navigation/native';
import { titleOfRun } from '@/app/admin/payroll/run-period';
import { useLinkTo } from '@/app/admin/shell/gates';
import { PagedTable } from '@/components/records/paged-table';
import { Stack } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { PAY_CHANGE_KINDS, payChangeApi, type PayChangeKind } from '@/shared/api/pay-changes';
import { payrollApi } from '@/shared/api/payroll';
import { formatInstant } from '@/shared/format';
import { CHANGE_LOOKS } from './change-looks';

export function PayrollChangesScreen({ route }: StaticScreenProps<{ id: string; kind: PayChangeKind }>) {
  const { id } = route.params;
  const linkTo = useLinkTo();
  const period = useApi(payrollApi.period, { id }).data;
  const kind = Object.hasOwn(PAY_CHANGE_KINDS, route.params.kind) ? route.params.kind : 'own';
  return (
    <Screen
      wide
      back
      eyebrow={period ? `Review of ${titleOfRun(period)}` : 'Review'}
      title={PAY_CHANGE_KINDS[kind]}
      subtitle={CHANGE_LOOKS[kind].detail}
    >
      <PagedTable
        route={payChangeApi.list}
        label="changes by employee"
        filters={{ id, kind }}
        onOpen={({ employeeId }) => linkTo('Employee', { id: employeeId })?.()}
        empty={{ icon: 'checkmark-circle', title: 'No such change', message: 'None was made since the last cutoff.' }}
        columns={[
          {
            title: 'Employee',
            cell: ({ employeeName, own }) => (
              <Stack gap={3} style={{ flexShrink: 1 }}>
                <Text variant="strong" style={{ fontSize: 14 }}>
                  {employeeName}
                </Text>
                {own && kind !== 'own' && <Pill tone="danger" label="By themselves" />}
              </Stack>
            ),
          },
          { title: 'Before', width: 1.6, cell: ({ before }) => before },
          { title: 'After', width: 1.6, cell: ({ after }) => after ?? 'Removed' },
          { title: 'By', cell: ({ by }) => by },
          { title: 'When', cell: ({ at }) => formatInstant(at) },
        ]}
      />
    </Screen>
  );
}
