import { useNavigation } from '@react-navigation/native';
import { titleOfRun } from '@/app/admin/payroll/run-period';
import { Card } from '@/components/ui/card';
import { Amount, ListRow } from '@/components/ui/rows';
import { EmptyState, QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { payrollApi } from '@/shared/api/payroll';
import { withEmployer } from '@/shared/employer-wording';
import { formatPeso } from '@/shared/money';

const MOST_SHOWN = 4;

export function PostedRuns() {
  const { navigate } = useNavigation();
  const query = useApi(payrollApi.periods, { status: 'posted', sort: 'start', descending: true, limit: MOST_SHOWN });
  return (
    <Card title="Latest posted runs" subtitle="Each has its register, journal and bank files">
      <QueryView query={query}>
        {({ rows }) => (
          <>
            {rows.map((run) => (
              <ListRow
                key={run.id}
                icon="cash"
                title={titleOfRun(run)}
                detail={withEmployer(run.payGroupName, run.employerName)}
                trailing={run.costs && <Amount value={formatPeso(run.costs.net)} note="Net pay" />}
                onPress={() => navigate('PayrollRun', { id: run.id })}
              />
            ))}
            {!rows.length && <EmptyState icon="cash" title="None yet" message="A run shows here once it is posted." />}
          </>
        )}
      </QueryView>
    </Card>
  );
}
