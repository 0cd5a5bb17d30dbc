import { useState } from 'react';
import { FormDialog } from '@/components/form/form-dialog';
import { ChipsField, DateField } from '@/components/form/picked-fields';
import { MoneyField, TextField } from '@/components/form/typed-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Fact, ListRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-api';
import { useToday } from '@/hooks/use-time-clock';
import { call } from '@/lib/api';
import { type SssBenefit, sssBenefitApi } from '@/shared/api/sss-benefits';
import { formatDate } from '@/shared/format';
import { formatPeso } from '@/shared/money';

const OUTCOMES = [
  { value: false, label: 'Repaid' },
  { value: true, label: 'Refused, so written off' },
];

function RepaymentDialog({ benefit: { requestId, owed }, onClose }: { benefit: SssBenefit; onClose: () => void }) {
  const form = useRouteForm(sssBenefitApi.repay, {
    initial: { requestId, amount: owed, date: useToday() },
    done: 'Recorded',
    onDone: onClose,
  });
  return (
    <FormDialog title="Repayment by SSS" submitLabel="Record" form={form} onClose={onClose}>
      <MoneyField control={form.control} name="amount" label="Amount" hint={`${formatPeso(owed)} is owed.`} />
      <ChipsField control={form.control} name="writtenOff" label="This amount was" options={OUTCOMES} />
      <DateField control={form.control} name="date" label="Date" />
      <TextField control={form.control} name="note" label="Note" hint="Optional, such as a reference number." />
    </FormDialog>
  );
}

function Repayment({
  id,
  amount,
  date,
  writtenOff,
  note,
  changeable,
}: SssBenefit['repayments'][number] & Pick<SssBenefit, 'changeable'>) {
  const title = `${formatPeso(amount)} ${writtenOff ? 'written off' : 'repaid'}`;
  const remove = useAction(() => call(sssBenefitApi.removeRepayment, { id }), {
    confirm: {
      title: 'Take this entry back?',
      message: `SSS will owe ${formatPeso(amount)} more.`,
      action: 'Take back',
    },
    done: 'Taken back',
  });
  return (
    <ListRow
      title={title}
      detail={[formatDate(date), note].filter(Boolean).join(' · ')}
      trailing={
        changeable && <IconButton icon="arrow-undo-outline" label={`Take back ${title}`} onPress={remove.run} />
      }
    />
  );
}

export function RepaymentsCard({ benefit }: { benefit: SssBenefit }) {
  const { advanced, owed, repayments, changeable } = benefit;
  const [recording, setRecording] = useState(false);
  return (
    <Card title="Repayment by SSS">
      <Fact
        strong
        label={owed < 0 ? 'Repaid beyond the advance' : 'SSS still owes'}
        value={formatPeso(Math.abs(owed))}
      />
      <Fact label="Advanced" value={formatPeso(advanced)} />
      {repayments.map((repayment) => (
        <Repayment key={repayment.id} {...repayment} changeable={changeable} />
      ))}
      {owed < 0 && (
        <Text color="muted">
          Once you have returned the excess to SSS, take the repayment back and record what you kept.
        </Text>
      )}
      {changeable && owed > 0 && (
        <Row>
          <Button size="small" icon="cash-outline" label="Record a repayment" onPress={() => setRecording(true)} />
        </Row>
      )}
      {recording && <RepaymentDialog benefit={benefit} onClose={() => setRecording(false)} />}
    </Card>
  );
}
