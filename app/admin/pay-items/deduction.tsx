import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useUndoNotice } from '@/app/admin/audit/use-undo-notice';
import { FormDialog } from '@/components/form/form-dialog';
import { DateField } from '@/components/form/picked-fields';
import { MoneyField, TextField } from '@/components/form/typed-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress';
import { Fact, ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAction, useApi } from '@/hooks/use-api';
import { useToday } from '@/hooks/use-time-clock';
import { call } from '@/lib/api';
import { type Deduction, DEDUCTION_KINDS, deductionApi, loanApi, PAYMENT_SOURCES } from '@/shared/api/deductions';
import type { Received } from '@/shared/contract/route';
import { formatDate } from '@/shared/format';
import { formatPeso, totalOf } from '@/shared/money';
import { CUTOFF_CHOICES } from '@/shared/pay-calendar';
import { ResumeButton } from './catch-up';
import { instalmentOf } from './deductions';
import { StateBanner, StatePill } from './pay-state';
import { ScheduleCard } from './schedule-card';
import { SpreadButton } from './spread-button';

type Stored = Received<typeof deductionApi.get>;

function EarlyPayment({ loan: { id, balance }, onClose }: { loan: Deduction; onClose: () => void }) {
  const showUndoable = useUndoNotice();
  const form = useRouteForm(loanApi.payEarly, {
    initial: { id, paidOn: useToday() },
    onDone(reply) {
      showUndoable('Payment recorded', reply);
      onClose();
    },
  });
  return (
    <FormDialog title="Early payment" submitLabel="Record payment" form={form} onClose={onClose}>
      <MoneyField
        control={form.control}
        name="amount"
        label="Amount"
        hint={`${formatPeso(balance)} is owed. Instalments stay the same, and the loan ends sooner.`}
      />
      <DateField control={form.control} name="paidOn" label="Paid on" />
      <TextField control={form.control} name="note" label="Note" hint="Optional, such as a receipt number." />
    </FormDialog>
  );
}

function StopOrResume({ deduction: { id, status, archived, payState } }: { deduction: Stored }) {
  const stop = useAction(() => call(loanApi.stop, { id, stopped: true }), {
    confirm: {
      title: 'Stop this deduction?',
      message: 'No payslip takes it, final pay included, until you resume it. What is owed stays owed.',
      action: 'Stop',
    },
    done: 'Saved',
  });
  if (status === 'active')
    return (
      <Button size="small" kind="secondary" icon="pause" label="Stop deducting" busy={stop.busy} onPress={stop.run} />
    );
  return (
    <ResumeButton
      size="small"
      icon="play"
      label={archived ? 'Restore' : 'Resume deducting'}
      done="Saved"
      verb="take"
      missed={payState.missed}
      resume={(catchUp) =>
        archived
          ? call(deductionApi.archive, { id, archived: false, catchUp })
          : call(loanApi.stop, { id, stopped: false, catchUp })
      }
    />
  );
}

function Terms({ deduction }: { deduction: Stored }) {
  const { id, kind, status, principal, balance, arrears, arrearsPerPeriod, endDate, payState } = deduction;
  const [paying, setPaying] = useState(false);
  return (
    <Card title={DEDUCTION_KINDS[kind]} action={<StatePill taken payState={payState} />}>
      {principal !== null && (
        <>
          <Fact strong label="Balance" value={formatPeso(balance)} />
          <ProgressBar label="Repaid" done={principal - balance} total={principal} />
          <Fact label="Principal" value={formatPeso(principal)} />
        </>
      )}
      <Fact label="Instalment" value={instalmentOf(deduction)} />
      {kind !== 'loan' && <Fact label="Taken on" value={CUTOFF_CHOICES[deduction.takenOn]} />}
      {arrears > 0 && <Fact label="Arrears" value={formatPeso(arrears)} />}
      {arrears > 0 && arrearsPerPeriod !== null && (
        <Fact label="Spread at" value={`${formatPeso(arrearsPerPeriod)} a payslip`} />
      )}
      <Fact label="Starts" value={formatDate(deduction.startDate)} />
      {endDate && <Fact label="Ends" value={formatDate(endDate)} />}
      {deduction.changeable && payState.state !== 'paid' && (
        <Row wrap gap={8}>
          {balance > 0 && (
            <Button
              size="small"
              kind="secondary"
              icon="cash-outline"
              label="Early payment"
              onPress={() => setPaying(true)}
            />
          )}
          {arrears > 0 && status === 'active' && !payState.obstacle && (
            <SpreadButton kind="secondary" deductionIds={[id]} />
          )}
          <StopOrResume deduction={deduction} />
        </Row>
      )}
      {paying && <EarlyPayment loan={deduction} onClose={() => setPaying(false)} />}
    </Card>
  );
}

function Ledger({ deduction: { id, principal } }: { deduction: Deduction }) {
  const { navigate } = useNavigation();
  const query = useApi(loanApi.ledger, { id });
  return (
    <Card title="Ledger">
      <QueryView query={query}>
        {(payments) =>
          payments.length ? (
            payments
              .map(({ source, paidOn, amount, note, payslipId, ...payment }, index) => (
                <ListRow
                  key={payment.id}
                  title={
                    source === 'opening' ? PAYMENT_SOURCES[source] : `${PAYMENT_SOURCES[source]}, ${formatDate(paidOn)}`
                  }
                  detail={[principal && `${formatPeso(principal - totalOf(payments.slice(0, index + 1)))} left`, note]
                    .filter(Boolean)
                    .join(' · ')}
                  trailing={
                    <Text variant="strong" figures>
                      {formatPeso(amount)}
                    </Text>
                  }
                  onPress={payslipId ? () => navigate('AdminPayslip', { id: payslipId }) : undefined}
                />
              ))
              .reverse()
          ) : (
            <Text color="muted">No payments yet. Each posted payslip adds one.</Text>
          )
        }
      </QueryView>
    </Card>
  );
}

export function DeductionScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const { navigate } = useNavigation();
  const query = useApi(deductionApi.get, { id });
  return (
    <Screen
      back
      eyebrow="Deduction"
      title={query.data?.name ?? 'Deduction'}
      subtitle={query.data?.employeeName}
      actions={
        query.data?.changeable && (
          <Button size="small" icon="create-outline" label="Edit" onPress={() => navigate('DeductionForm', { id })} />
        )
      }
    >
      <QueryView query={query}>
        {(deduction) => (
          <>
            {deduction.archived && (
              <Banner tone="warning" title="Archived" message="No payslip takes it until you restore it." />
            )}
            <StateBanner taken payState={deduction.payState} />
            <Terms deduction={deduction} />
            {!!deduction.payState.next?.payDate && <ScheduleCard terms={{ ...deduction, deductionId: id }} />}
            <Ledger deduction={deduction} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
