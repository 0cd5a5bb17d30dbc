import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { EmptyState, QueryView } from '@/components/ui/states';
import { useAccess } from '@/hooks/use-access';
import { useApi } from '@/hooks/use-api';
import { payrollApi, PROBLEM_KINDS } from '@/shared/api/payroll';
import { countOf } from '@/shared/format';
import { PROBLEM_GUIDES } from './problem-guides';
import type { RunPeriod } from './run-period';

export function RunReview({ period: { id, kind: runKind, payGroupId } }: { period: RunPeriod }) {
  const { navigate } = useNavigation();
  const { holdsForGroup } = useAccess();
  const query = useApi(payrollApi.problemCounts, { id });
  return (
    <Card
      title="Check before posting"
      subtitle={query.data?.length ? 'None of these stops the posting.' : undefined}
      action={
        <Row wrap gap={8}>
          <Button
            size="small"
            kind="secondary"
            label="Draft register"
            onPress={() => navigate('Report', { report: 'register', payPeriodId: id })}
          />
          {runKind === 'regular' && holdsForGroup('payroll', payGroupId) && (
            <Button
              size="small"
              kind="secondary"
              label="Parallel run"
              onPress={() => navigate('ParallelRun', { payPeriodId: id })}
            />
          )}
        </Row>
      }
    >
      <QueryView query={query}>
        {(counts) =>
          counts.length ? (
            counts.map(({ kind, people }) => {
              const { icon, color, effect } = PROBLEM_GUIDES[kind];
              return (
                <ListRow
                  key={kind}
                  {...{ icon, color }}
                  title={PROBLEM_KINDS[kind]}
                  detail={effect}
                  trailing={<Pill tone="warning" label={countOf(people, 'person', 'people')} />}
                  onPress={() => navigate('PayrollProblems', { id, kind })}
                />
              );
            })
          ) : (
            <EmptyState
              icon="checkmark-circle"
              title="Nothing to fix"
              message="Punches, requests, rates, numbers and loans are in order."
            />
          )
        }
      </QueryView>
    </Card>
  );
}
