import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { EMPLOYER_COLUMN } from '@/app/admin/company/employer-column';
import { PagedTable } from '@/components/records/paged-table';
import { Button } from '@/components/ui/button';
import { Pill } from '@/components/ui/pill';
import { Screen } from '@/components/ui/screen';
import { Tabs } from '@/components/ui/tabs';
import { useAccess } from '@/hooks/use-access';
import type { RowOf } from '@/hooks/use-api';
import { useEmployers } from '@/hooks/use-employers';
import { useScreenParams } from '@/hooks/use-screen-params';
import { APPROVAL_STATES } from '@/shared/api/maker-checker';
import { PERIOD_STATUSES } from '@/shared/api/pay-groups';
import { payrollApi } from '@/shared/api/payroll';
import { formatDate } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { APPROVAL_TONES, useApprovalsUnderWay } from './checker/approval';
import { Register } from './register';
import { titleOfRun } from './run-period';
import { SpecialRunDialog } from './special-run-dialog';

const TONES = { open: 'neutral', computed: 'warning', posted: 'good' } as const;
const TABS = [
  { value: 'periods', label: 'Periods' },
  { value: 'held', label: 'Pay on hold' },
];

const TO_RUN = {
  title: 'Run payroll',
  subtitle: 'Choose a period. The next to be posted is first.',
  noPeriods: 'Add a pay group, and its periods show here.',
  noneHeld: 'Final pay waits here until you release it.',
};
const TO_READ = {
  title: 'Payroll',
  subtitle: 'Choose a period for its payslips, costs and files.',
  noPeriods: 'They show here as a payroll officer runs them.',
  noneHeld: 'Final pay waits here until a payroll officer releases it.',
};

export function PayrollScreen({ route }: StaticScreenProps<{ tab?: string } | undefined>) {
  const { navigate } = useNavigation();
  const { several } = useEmployers();
  const { tab = 'periods' } = route.params ?? {};
  const [, setParams] = useScreenParams();
  const runsPayroll = useAccess().holds('payroll');
  const words = runsPayroll ? TO_RUN : TO_READ;
  const [adding, setAdding] = useState(false);
  const { runs } = useApprovalsUnderWay();
  function statusPill({ id, status }: RowOf<typeof payrollApi.periods>) {
    const state = status === 'computed' && runs.find((run) => run.id === id)?.state;
    if (state) return <Pill tone={APPROVAL_TONES[state]} label={APPROVAL_STATES[state]} />;
    return <Pill tone={TONES[status]} label={PERIOD_STATUSES[status]} />;
  }
  return (
    <Screen
      wide
      eyebrow="Pay"
      title={words.title}
      subtitle={words.subtitle}
      actions={
        runsPayroll && (
          <Button
            size="small"
            kind="secondary"
            icon="add"
            label="13th month or off-cycle"
            onPress={() => setAdding(true)}
          />
        )
      }
    >
      <Tabs label="Payroll" options={TABS} chosen={tab} onPress={(chosen) => setParams({ tab: chosen })} />
      {tab === 'held' ? (
        <Register
          filters={{ held: true }}
          empty={{
            icon: 'lock-open',
            title: 'No pay is on hold',
            message: words.noneHeld,
          }}
        />
      ) : (
        <PagedTable
          route={payrollApi.periods}
          label="periods by pay group"
          onOpen={({ id }) => navigate('PayrollRun', { id })}
          empty={{ icon: 'cash', title: 'No periods yet', message: words.noPeriods }}
          columns={[
            { title: 'Period', sort: 'start', width: 1.3, cell: titleOfRun },
            { title: 'Pay group', sort: 'payGroupName', cell: (period) => period.payGroupName },
            ...(several ? [EMPLOYER_COLUMN] : []),
            { title: 'Payday', cell: (period) => formatDate(period.payDate) },
            { title: 'Status', cell: statusPill },
            { title: 'Net pay', numeric: true, cell: ({ costs }) => costs && formatPeso(costs.net) },
          ]}
        />
      )}
      {adding && <SpecialRunDialog onClose={() => setAdding(false)} />}
    </Screen>
  );
}
