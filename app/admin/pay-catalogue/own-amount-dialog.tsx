import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { FormDialog } from '@/components/form/form-dialog';
import { ChipsField, DateField, RecordField } from '@/components/form/picked-fields';
import { MoneyField } from '@/components/form/typed-fields';
import { IconButton } from '@/components/ui/button';
import { ListRow } from '@/components/ui/rows';
import { useAction } from '@/hooks/use-api';
import { useApiForm } from '@/hooks/use-api-form';
import { call } from '@/lib/api';
import { showDone } from '@/lib/notices';
import { employeeApi } from '@/shared/api/employees';
import { type Basis, type Holding, type OwnAmount, ownAmountApi } from '@/shared/api/pay-items';
import type { CalendarDate } from '@/shared/calendar';
import { across, optional, positiveAmount } from '@/shared/contract/fields';
import { formatDate } from '@/shared/format';
import { wordItemAmount, wordOwnAmount } from '@/shared/pay-item-wording';

const CHOICES = [
  { value: 'own', label: 'Their own amount' },
  { value: 'none', label: 'None' },
  { value: 'usual', label: 'As the item says' },
];

const fields = ownAmountApi.set.input
  .extend({ gets: z.enum(['own', 'none', 'usual']), amount: optional(positiveAmount) })
  .check(
    across(['gets', 'amount'], ({ gets, amount }, refuse) => {
      if (gets === 'own' && !amount) refuse('amount', 'This is required.');
    }),
  );

const describeOwn = ({ amount, from }: OwnAmount) => `${wordOwnAmount(amount)} from ${formatDate(from)}`;
export const latestOwnAmounts = ({ ownAmounts }: Holding) => ownAmounts.slice(-2).map(describeOwn).join('\n');
export const whatTheyGet = ({ getsIt, amount }: Holding, basis: Basis) =>
  getsIt ? wordItemAmount({ basis, amount }) : 'None';

interface Props {
  item: { id: string; name: string; basis: Basis; unpaidFrom: CalendarDate };
  /** Without one, the dialog asks who. */
  person?: { employeeId: string; employeeName?: string; ownAmounts: OwnAmount[] };
  onClose: () => void;
}

export function OwnAmountDialog({ item: { id, name, basis, unpaidFrom }, person, onClose }: Props) {
  const form = useApiForm(
    fields,
    async ({ gets, amount, ...values }) => {
      await call(ownAmountApi.set, { ...values, amount: { own: amount ?? null, none: 0, usual: null }[gets] });
      showDone('Saved');
      onClose();
    },
    { id, employeeId: person?.employeeId, from: unpaidFrom, gets: basis === 'amount' ? 'none' : 'own' },
  );
  const { control } = form;
  const gets = useWatch({ control, name: 'gets' });
  const remove = useAction(
    (from: CalendarDate) => call(ownAmountApi.remove, { id, employeeId: person!.employeeId, from }),
    {
      confirm: {
        title: 'Remove this entry?',
        message: 'It will be as if it was never made.',
        action: 'Remove',
        destructive: true,
      },
      done: 'Removed',
      onDone: onClose,
    },
  );
  return (
    <FormDialog
      title={person?.employeeName ? `${name} for ${person.employeeName}` : name}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      {!person && <RecordField control={control} name="employeeId" label="Employee" api={employeeApi} />}
      {person?.ownAmounts.map((own) => (
        <ListRow
          key={own.from}
          title={describeOwn(own)}
          trailing={
            <IconButton
              icon="trash-outline"
              label={`Remove ${describeOwn(own)}`}
              onPress={() => remove.run(own.from)}
            />
          }
        />
      ))}
      <ChipsField
        control={control}
        name="gets"
        label="They get"
        options={basis === 'amount' ? CHOICES.slice(1) : CHOICES}
      />
      {gets === 'own' && (
        <MoneyField
          control={control}
          name="amount"
          label="Amount"
          hint="It stays theirs if they move, or if the item’s amount changes."
        />
      )}
      <DateField control={control} name="from" label="From" />
    </FormDialog>
  );
}
