import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { titleOfRun } from '@/app/admin/payroll/run-period';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { useApiIfAllowed } from '@/hooks/use-access';
import { payoutApi } from '@/shared/api/payouts';
import { MINUTE_MS } from '@/shared/calendar';
import { withEmployer } from '@/shared/employer-wording';
import { countOf } from '@/shared/format';
import { formatPeso } from '@/shared/money';

const RUNS_AT_FIRST = 4;

export function WaitingPay() {
  const { navigate } = useNavigation();
  const [showsAll, setShowsAll] = useState(false);
  const { data: runs = [] } = useApiIfAllowed(payoutApi.waiting, {}, { refetchInterval: MINUTE_MS });
  if (!runs.length) return null;
  const shown = showsAll ? runs : runs.slice(0, RUNS_AT_FIRST);
  return (
    <Card title="Posted, not paid out" subtitle="On hold, or in no bank file or cash sheet yet">
      {shown.map((run) => (
        <ListRow
          key={run.id}
          icon={run.held < run.people ? 'cash' : 'pause'}
          color={run.held < run.people ? 'rose' : 'gold'}
          title={titleOfRun(run)}
          detail={`${formatPeso(run.amount)} to ${countOf(run.people, 'person', 'people')} · ${withEmployer(run.payGroupName, run.employerName)}`}
          trailing={run.held > 0 && <Pill tone="warning" label={`${run.held} on hold`} />}
          onPress={() => navigate('PayrollRun', { id: run.id })}
        />
      ))}
      {shown.length < runs.length && (
        <Button
          size="small"
          kind="secondary"
          label={`Show all ${runs.length} runs`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}
