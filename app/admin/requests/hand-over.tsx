import { FormDialog } from '@/components/form/form-dialog';
import { ChipsField, RecordField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { showDone, showError } from '@/lib/notices';
import { approverApi, DUTIES, type Duty } from '@/shared/api/approvers';
import { employeeApi } from '@/shared/api/employees';
import type { Received } from '@/shared/contract/route';
import { countOf } from '@/shared/format';

interface Props {
  approver: Received<typeof approverApi.get>;
  movable: Duty[];
  onClose: () => void;
}

export function HandOverDialog({ approver: { id, name, duties }, movable, onClose }: Props) {
  const form = useRouteForm(approverApi.handOver, {
    initial: { id, duties: movable },
    onDone({ leftOut }) {
      const why = 'Nobody decides their own request or both tiers of one, so hand the rest to someone else.';
      if (leftOut) showError(new Error(`${countOf(leftOut, 'duty was', 'duties were')} left out. ${why}`));
      else showDone('Handed over');
      onClose();
    },
  });
  const { control } = form;
  return (
    <FormDialog title={`Hand over from ${name}`} submitLabel="Hand over" form={form} onClose={onClose}>
      <RecordField
        control={control}
        name="successorId"
        label="Who takes over"
        api={employeeApi}
        hint="This is for good. For an absence, name a stand-in instead."
      />
      <ChipsField
        control={control}
        name="duties"
        label="What they take"
        options={movable.map((duty) => ({ value: duty, label: `${DUTIES[duty]} (${duties[duty]})` }))}
      />
      {duties.requests > 0 && (
        <TextField
          control={control}
          name="remark"
          label="Remark (optional)"
          hint="It goes on each request’s timeline."
        />
      )}
    </FormDialog>
  );
}
