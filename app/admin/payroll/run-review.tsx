import { useNavigation } from '@react-navigation/native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Fact, ListRow } from '@/components/ui/rows';
import { EmptyState, QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { draftChanges, payrollApi, PROBLEM_KINDS } from '@/shared/api/payroll';
import { hasCode } from '@/shared/contract/api-error';
import { countOf } from '@/shared/format';
import { type Centavos, formatPeso } from '@/shared/money';
import { PROBLEM_GUIDES } from './problem-guides';
import { RecomputeButton } from './recompute-button';
import type { RunPeriod } from './run-period';

export function RunReview({ period: { id, kind: runKind } }: { period: RunPeriod }) {
  const { navigate } = useNavigation();
  const query = useApi(payrollApi.problemCounts, { id });
  return (
    <Card
      title="Check before posting"
      subtitle="What would make this run wrong. None of it stops you from posting."
      action={
        <Row wrap gap={8}>
          <Button
            size="small"
            kind="secondary"
            label="Draft register"
            onPress={() => navigate('Report', { report: 'register', payPeriodId: id })}
          />
          {runKind === 'regular' && (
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

export function RunFailures({ period: { id, failures } }: { period: RunPeriod }) {
  const { navigate } = useNavigation();
  if (!failures.length) return null;
  return (
    <Banner
      tone="danger"
      title="These people have no payslip"
      message="Everyone else’s is ready. Correct these records, and then the run can be posted."
    >
      {failures.map(({ employeeId, employeeName, message }) => (
        <ListRow
          key={employeeId}
          title={employeeName}
          detail={message}
          trailing={
            <Row wrap gap={8}>
              <Button
                size="small"
                kind="secondary"
                label="Open record"
                onPress={() => navigate('EmployeeForm', { id: employeeId })}
              />
              <RecomputeButton id={id} employeeId={employeeId} />
            </Row>
          }
        />
      ))}
    </Banner>
  );
}

export function PostingRefused({ error }: { error: Error }) {
  const changes = hasCode(error, 'draft_changed') ? draftChanges.parse(error.extra.details) : [];
  const net = (amount: Centavos | null) => (amount === null ? 'no payslip' : formatPeso(amount));
  if (hasCode(error, 'unreachable'))
    return (
      <Banner
        tone="warning"
        title="No answer came"
        message="The posting may still have gone through. Reload to see. Posting again can’t pay anyone twice."
      />
    );
  return (
    <Banner tone="danger" title="Nothing was posted" message={error.message}>
      {changes.map((change) => (
        <Fact
          key={change.employeeId}
          label={change.employeeName}
          value={`${net(change.draftNet)} → ${net(change.net)}`}
        />
      ))}
    </Banner>
  );
}
