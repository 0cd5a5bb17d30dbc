import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { TerminalsOfRun } from '@/app/admin/terminals/of-run';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { useAccess } from '@/hooks/use-access';
import { useAction, useApi, useJob } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { refreshAll } from '@/lib/query-client';
import { payrollApi } from '@/shared/api/payroll';
import { hasCode } from '@/shared/contract/api-error';
import { withEmployer } from '@/shared/employer-wording';
import { countOf, formatDate } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { useApproval } from './checker/approval';
import { ApprovalCard } from './checker/approval-card';
import { PayoutChecks } from './checker/payout-checks';
import { PayAhead } from './pay-ahead';
import { PostingBlockers, PostingRefused } from './run-banners';
import { isEarlyDraft, isReadyToPost, titleOfRun } from './run-period';
import { RunPreparation } from './run-preparation';
import { RunResults } from './run-results';
import { RunSteps } from './run-steps';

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
  const { holdsForGroup } = useAccess();
  const approval = useApproval(data);
  const lacksApproval = approval !== undefined && approval.state !== 'approved';
  // Computing it would make them its maker.
  const isItsChecker = approval?.state === 'submitted' && !approval.whyNotYou;
  const post = useAction((draftVersion: number) => call(payrollApi.post, { id, draftVersion }), {
    confirm: {
      title: 'Post this payroll?',
      message: `${countOf(data?.payslips ?? 0, 'payslip')} for ${formatPeso(data?.totals.net ?? 0)} will be sent${data?.kind === 'regular' ? ', loan balances will move and the days will be locked' : ''}. This can’t be undone.`,
      action: 'Post',
    },
    done: 'Payroll posted',
    onError: refreshAll,
  });
  const compute = useJob((payAhead: boolean) => call(payrollApi.compute, { id, payAhead }), { onDone: post.reset });
  const { done = 0, total = 0 } = compute.progress ?? {};
  const outdated = hasCode(post.error, 'draft_changed') || (data && isEarlyDraft(data));

  return (
    <Screen
      wide
      back
      eyebrow="Payroll"
      title={data ? titleOfRun(data) : 'Period'}
      subtitle={data && `${withEmployer(data.payGroupName, data.employerName)} · payday ${formatDate(data.payDate)}`}
      actions={
        data &&
        data.status !== 'posted' &&
        !isItsChecker &&
        holdsForGroup('payroll', data.payGroupId) && (
          <>
            {data.kind !== 'regular' && <DeleteRun id={id} />}
            {data.status === 'open' ? (
              <Button icon="calculator" label="Compute" busy={compute.busy} onPress={() => compute.run(false)} />
            ) : (
              <>
                <Button
                  kind={outdated ? 'primary' : 'secondary'}
                  label="Compute again"
                  busy={compute.busy}
                  disabled={post.busy}
                  onPress={() => compute.run(data.aheadFrom !== null && data.canPayAhead)}
                />
                <Button
                  kind={outdated || lacksApproval ? 'secondary' : 'primary'}
                  icon="lock-closed"
                  label="Post payroll"
                  busy={post.busy}
                  disabled={compute.busy || lacksApproval || !isReadyToPost(data)}
                  onPress={() => post.run(data.draftVersion)}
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
            {post.error && period.status !== 'posted' && <PostingRefused error={post.error} />}
            <PostingBlockers period={period} />
            {period.kind === 'regular' && period.status !== 'posted' && <TerminalsOfRun id={id} />}
            <PayAhead period={period} disabled={compute.busy || post.busy} onCompute={compute.run} />
            {approval && period.status === 'posted' && <PayoutChecks id={id} />}
            {approval && <ApprovalCard period={period} approval={approval} busy={compute.busy || post.busy} />}
            {period.status === 'open' ? <RunPreparation period={period} /> : <RunResults period={period} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
