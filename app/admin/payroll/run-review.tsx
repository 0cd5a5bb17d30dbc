import { useNavigation } from '@react-navigation/native';
import { useLinkTo } from '@/app/admin/shell/gates';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { EmptyState, QueryView } from '@/components/ui/states';
import { useAccess } from '@/hooks/use-access';
import { useApi } from '@/hooks/use-api';
import { unmatchedKioskPunchApi } from '@/shared/api/kiosks';
import { payrollApi, PROBLEM_KINDS } from '@/shared/api/payroll';
import { countOf } from '@/shared/format';
import { PROBLEM_GUIDES } from './problem-guides';
import type { RunPeriod } from './run-period';

/** They are nobody's yet, so no payslip lists them. */
function WrongNumbers({ count }: { count: number }) {
  const open = useLinkTo()('PunchReview', { tab: 'numbers' });
  const mayDecide = useAccess().mayCall(unmatchedKioskPunchApi.assign);
  return (
    <ListRow
      icon="keypad"
      color="rose"
      title="Wrong numbers at a kiosk"
      detail={`That time is unpaid until ${mayDecide ? 'you say' : 'a timekeeper says'} whose it is.`}
      trailing={<Pill tone="warning" label={countOf(count, 'punch', 'punches')} />}
      onPress={mayDecide ? open : undefined}
    />
  );
}

export function RunReview({ period: { id, kind: runKind, payGroupId } }: { period: RunPeriod }) {
  const { navigate } = useNavigation();
  const { holdsForGroup } = useAccess();
  const query = useApi(payrollApi.problemCounts, { id });
  const unmatched = useApi(unmatchedKioskPunchApi.ofRun, { id }, { enabled: runKind === 'regular' }).data?.waiting ?? 0;
  return (
    <Card
      title="Check before posting"
      subtitle={query.data?.length || unmatched ? 'None of these stops the posting.' : undefined}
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
      {unmatched > 0 && <WrongNumbers count={unmatched} />}
      <QueryView query={query}>
        {(counts) =>
          counts.length || unmatched ? (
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
