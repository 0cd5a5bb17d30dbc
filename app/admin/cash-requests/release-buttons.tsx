import { useState } from 'react';
import { FormDialog } from '@/components/form/form-dialog';
import { DateField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { describeInstalments } from '@/components/requests/cash-facts';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-api';
import { useToday } from '@/hooks/use-time-clock';
import { call } from '@/lib/api';
import { cashReleaseApi } from '@/shared/api/cash-requests';
import type { RequestRow } from '@/shared/api/requests';
import { calendarDate } from '@/shared/contract/fields';
import { formatPeso } from '@/shared/money';

interface DialogProps {
  request: RequestRow;
  onClose: () => void;
}

/** With its date cleared, the route would pay a reimbursement again, with a payslip. */
const handOver = {
  ...cashReleaseApi.release,
  input: cashReleaseApi.release.input.extend({ handedOverOn: calendarDate }),
};

function HandOverDialog({ request: { id, employeeName, cash }, onClose }: DialogProps) {
  const { amount, instalments } = cash!;
  const form = useRouteForm(handOver, {
    initial: { ids: [id], handedOverOn: useToday() },
    done: 'Hand-over recorded',
    onDone: onClose,
  });
  return (
    <FormDialog
      title={`Has ${employeeName} got the ${formatPeso(amount)}?`}
      submitLabel="Yes, record it"
      form={form}
      onClose={onClose}
    >
      <Text>Give it in cash or by transfer first. It goes in no bank file or payroll journal. They get a message.</Text>
      <DateField
        control={form.control}
        name="handedOverOn"
        label="Handed over on"
        hint={
          instalments
            ? `${describeInstalments(amount, instalments)} That starts on the first payday after this day.`
            : 'No payslip will pay it.'
        }
      />
    </FormDialog>
  );
}

function CancelDialog({ request: { id }, onClose }: DialogProps) {
  const form = useRouteForm(cashReleaseApi.cancel, { initial: { id }, done: 'Request cancelled', onDone: onClose });
  return (
    <FormDialog
      title="Cancel this request?"
      submitLabel="Cancel request"
      submitKind="danger"
      form={form}
      onClose={onClose}
    >
      <TextField multiline control={form.control} name="remark" label="Remark" hint="The employee reads this." />
    </FormDialog>
  );
}

function RecallButton({ request: { id, cash } }: { request: RequestRow }) {
  const recall = useAction(() => call(cashReleaseApi.recall, { id }), {
    confirm: {
      title: 'Take back this release?',
      message: cash?.handedOverOn
        ? 'Do this only if they never got the money, or gave it all back. The request then waits for you again.'
        : 'No payslip will pay it. The request then waits for you again.',
      action: 'Take it back',
      destructive: true,
    },
    done: 'Release taken back',
  });
  return <Button kind="secondary" size="small" label="Take back release" busy={recall.busy} onPress={recall.run} />;
}

/** What payroll can do with a cash request that is approved. */
export function ReleaseButtons({ request }: { request: RequestRow }) {
  const [open, setOpen] = useState<'hand_over' | 'cancel'>();
  const dialog = { request, onClose: () => setOpen(undefined) };
  const isAdvance = request.type === 'cash_advance';
  const addToPayslip = useAction(() => call(cashReleaseApi.release, { ids: [request.id] }), {
    done: 'Added to their payslip',
  });
  if (request.cash?.stage !== 'to_release') return <RecallButton request={request} />;
  return (
    <>
      <Button kind="quiet" size="small" label="Cancel request" onPress={() => setOpen('cancel')} />
      <Button
        kind={isAdvance ? 'primary' : 'secondary'}
        size="small"
        label="Record hand-over"
        onPress={() => setOpen('hand_over')}
      />
      {!isAdvance && (
        <Button size="small" label="Add to next payslip" busy={addToPayslip.busy} onPress={addToPayslip.run} />
      )}
      {open === 'hand_over' && <HandOverDialog {...dialog} />}
      {open === 'cancel' && <CancelDialog {...dialog} />}
    </>
  );
}
