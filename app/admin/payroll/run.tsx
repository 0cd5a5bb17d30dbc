import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { PagedTable } from '@/components/records/paged-table';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { MetricCard } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';
import { ProgressBar, Steps } from '@/components/ui/progress';
import { Fact } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { useAction, useApi, useJob } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { draftChanges, payrollApi } from '@/shared/api/payroll';
import { payslipApi, type PayslipTotals } from '@/shared/api/payslips';
import { hasCode } from '@/shared/contract/api-error';
import { countOf, formatDate, formatInstant, formatRange } from '@/shared/format';
import { type Centavos, formatPeso } from '@/shared/money';

const CURRENT_STEP = { open: 0, computed: 1, posted: 3 };

function PostingRefused({ error }: { error: Error }) {
  const changes = hasCode(error, 'draft_changed') ? draftChanges.parse(error.extra.details) : [];
  const net = (amount: Centavos | null) => (amount === null ? 'no payslip' : formatPeso(amount));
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

function Register({ periodId, totals }: { periodId: string; totals: PayslipTotals }) {
  const { navigate } = useNavigation();
  return (
    <>
      <Grid columnWidth={200}>
        <MetricCard icon="cash" color="blue" label="Gross pay" value={formatPeso(totals.gross)} />
        <MetricCard
          icon="shield-checkmark"
          color="violet"
          label="Contributions"
          value={formatPeso(totals.contributions)}
        />
        <MetricCard icon="receipt" color="gold" label="Tax" value={formatPeso(totals.tax)} />
        <MetricCard icon="wallet" label="Net pay" value={formatPeso(totals.net)} />
      </Grid>
      <PagedTable
        route={payslipApi.list}
        label="payslips"
        filters={{ payPeriodId: periodId }}
        onOpen={({ id }) => navigate('AdminPayslip', { id })}
        empty={{
          icon: 'people',
          title: 'Nobody to pay',
          message: 'Nobody in this pay group was employed in this period.',
        }}
        columns={[
          { title: 'Employee', sort: 'employeeName', width: 2, cell: (payslip) => payslip.employeeName },
          { title: 'Gross', sort: 'gross', numeric: true, cell: (payslip) => formatPeso(payslip.gross) },
          { title: 'Contributions', numeric: true, cell: (payslip) => formatPeso(payslip.contributions) },
          { title: 'Tax', sort: 'tax', numeric: true, cell: (payslip) => formatPeso(payslip.tax) },
          { title: 'Deductions', numeric: true, cell: (payslip) => formatPeso(payslip.deductionsTotal) },
          { title: 'Net', sort: 'net', numeric: true, cell: (payslip) => formatPeso(payslip.net) },
        ]}
      />
    </>
  );
}

export function PayrollRunScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const query = useApi(payrollApi.period, { id });
  const status = query.data?.status;
  const post = useAction(() => call(payrollApi.post, { id }), {
    confirm: {
      title: 'Post this payroll?',
      message:
        'Employees will see their payslips, loan balances will move and the days will be locked. This can’t be undone.',
      action: 'Post',
    },
    done: 'Payroll posted',
  });
  const compute = useJob(() => call(payrollApi.compute, { id }), { onDone: post.reset });

  return (
    <Screen
      wide
      back
      eyebrow="Run payroll"
      title={query.data ? formatRange(query.data) : 'Period'}
      subtitle={query.data && `${query.data.payGroupName} · payday ${formatDate(query.data.payDate)}`}
      actions={
        <>
          {status === 'open' && <Button icon="calculator" label="Compute" busy={compute.busy} onPress={compute.run} />}
          {status === 'computed' && (
            <Button
              kind="secondary"
              label="Compute again"
              busy={compute.busy}
              disabled={post.busy}
              onPress={compute.run}
            />
          )}
          {status === 'computed' && (
            <Button
              icon="lock-closed"
              label="Post payroll"
              busy={post.busy}
              disabled={compute.busy}
              onPress={post.run}
            />
          )}
        </>
      }
    >
      <QueryView query={query}>
        {(period) => (
          <>
            <Steps
              current={CURRENT_STEP[period.status]}
              steps={[
                {
                  title: 'Compute',
                  detail: period.computedAt ? formatInstant(period.computedAt) : 'From punches to draft payslips',
                },
                {
                  title: 'Review',
                  detail: period.computedAt ? countOf(period.payslips, 'payslip') : 'Check each person’s pay',
                },
                {
                  title: 'Post',
                  detail: period.postedAt ? formatInstant(period.postedAt) : 'Release payslips and lock the days',
                },
              ]}
            />
            {compute.progress && <ProgressBar label="Computing" {...compute.progress} />}
            {post.error && <PostingRefused error={post.error} />}
            {period.status !== 'open' && <Register periodId={id} totals={period.totals} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
