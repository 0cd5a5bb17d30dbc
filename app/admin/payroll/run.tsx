import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Columns } from '@/components/ui/columns';
import { ProgressBar } from '@/components/ui/progress';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { Tabs } from '@/components/ui/tabs';
import { useAction, useApi, useJob } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import { call } from '@/lib/api';
import { payrollApi } from '@/shared/api/payroll';
import { dateAt } from '@/shared/company-time';
import { countOf, formatDate } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { Register } from './register';
import { CostChart, DepartmentCosts, RunTotals } from './run-costs';
import { RunFiles } from './run-files';
import { type RunPeriod, titleOfRun } from './run-period';
import { PostingRefused, RunFailures, RunReview } from './run-review';
import { RunPreparation, RunSteps } from './run-steps';

const WHY_NOBODY = {
  regular: 'Nobody in this pay group was employed in this period.',
  off_cycle: 'Nobody in this run has an adjustment or maternity benefit waiting.',
  thirteenth_month: 'Nobody in this run is owed any 13th month.',
};

function Results({ period }: { period: RunPeriod }) {
  const { id, status, held } = period;
  const [params, setParams] = useScreenParams();
  const tabs = [
    { value: 'payslips', label: 'Payslips' },
    { value: 'departments', label: 'By department' },
    ...(held ? [{ value: 'held', label: 'On hold' }] : []),
  ];
  const tab = tabs.find(({ value }) => value === params.tab)?.value ?? 'payslips';
  return (
    <>
      <RunTotals period={period} />
      <Columns
        firstShare={1.3}
        first={
          status === 'posted' ? (
            <RunFiles period={period} onShowHeld={() => setParams({ tab: 'held' })} />
          ) : (
            <RunReview period={period} />
          )
        }
        second={<CostChart period={period} />}
      />
      <Tabs label="Results" options={tabs} chosen={tab} onPress={(chosen) => setParams({ tab: chosen })} />
      {tab === 'departments' ? (
        <DepartmentCosts id={id} />
      ) : (
        <Register
          filters={{ payPeriodId: id, held: tab === 'held' || undefined }}
          empty={{ icon: 'people', title: 'Nobody to pay', message: WHY_NOBODY[period.kind] }}
        />
      )}
    </>
  );
}

function DeleteRun({ id }: { id: string }) {
  const { goBack } = useNavigation();
  const remove = useAction(() => call(payrollApi.removeRun, { id }), {
    confirm: {
      title: 'Delete this run?',
      message: 'What it would have paid stays owed.',
      action: 'Delete',
      destructive: true,
    },
    done: 'Deleted',
    onDone: goBack,
  });
  return <Button kind="danger" label="Delete run" busy={remove.busy} onPress={remove.run} />;
}

export function PayrollRunScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const query = useApi(payrollApi.period, { id });
  const { data } = query;
  const post = useAction(() => call(payrollApi.post, { id }), {
    confirm: {
      title: 'Post this payroll?',
      message: `${countOf(data?.payslips ?? 0, 'payslip')} for ${formatPeso(data?.totals.net ?? 0)} will be sent, loan balances will move and the days will be locked. This can’t be undone.`,
      action: 'Post',
    },
    done: 'Payroll posted',
  });
  const compute = useJob(() => call(payrollApi.compute, { id }), { onDone: post.reset });
  const { done = 0, total = 0 } = compute.progress ?? {};

  return (
    <Screen
      wide
      back
      eyebrow="Run payroll"
      title={data ? titleOfRun(data) : 'Period'}
      subtitle={data && `${data.payGroupName} · payday ${formatDate(data.payDate)}`}
      actions={
        data &&
        data.status !== 'posted' && (
          <>
            {data.kind !== 'regular' && <DeleteRun id={id} />}
            {data.status === 'open' ? (
              <Button icon="calculator" label="Compute" busy={compute.busy} onPress={compute.run} />
            ) : (
              <>
                <Button
                  kind="secondary"
                  label="Compute again"
                  busy={compute.busy}
                  disabled={post.busy}
                  onPress={compute.run}
                />
                <Button
                  icon="lock-closed"
                  label="Post payroll"
                  busy={post.busy}
                  disabled={compute.busy || Boolean(data.outOfTurn) || data.failures.length > 0}
                  onPress={post.run}
                />
              </>
            )}
          </>
        )
      }
    >
      <QueryView query={query}>
        {(period) => (
          <>
            <RunSteps period={period} computing={compute.busy} posting={post.busy} />
            {compute.busy && (
              <Card
                title="Computing"
                subtitle={
                  total
                    ? `${done.toLocaleString('en-US')} of ${countOf(total, 'person', 'people')}`
                    : 'Reading the records'
                }
              >
                <ProgressBar label="Computing" done={done} total={total} />
              </Card>
            )}
            {period.outOfTurn && (
              <Banner
                tone="warning"
                message={`${period.outOfTurn} Until then, this draft’s contributions, tax and loans are provisional.`}
              />
            )}
            {period.kind === 'regular' &&
              period.status === 'computed' &&
              period.computedAt &&
              dateAt(period.computedAt) < period.end && (
                <Banner message="This draft was computed before the cutoff ended. Daily-paid staff have only their days so far, and monthly-paid staff count as present for the rest." />
              )}
            {post.error && <PostingRefused error={post.error} />}
            <RunFailures period={period} />
            {period.status === 'open' ? <RunPreparation period={period} /> : <Results period={period} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
