import { useState } from 'react';
import { FormDialog } from '@/components/form/form-dialog';
import { NumberField } from '@/components/form/typed-fields';
import { Button, type ButtonProps } from '@/components/ui/button';
import { useApiForm } from '@/hooks/use-api-form';
import { call } from '@/lib/api';
import { showDone } from '@/lib/notices';
import { loanApi } from '@/shared/api/deductions';

const USUAL_SPREAD = 6;
const spreadFields = loanApi.spread.input.omit({ id: true });

interface Props {
  deductionIds: string[];
  afterwards?: () => Promise<unknown>;
}

function SpreadDialog({ deductionIds, afterwards, onClose }: Props & { onClose: () => void }) {
  const form = useApiForm(
    spreadFields,
    async ({ payslips }) => {
      for (const id of deductionIds) await call(loanApi.spread, { id, payslips });
      await afterwards?.();
      showDone('Arrears spread');
      onClose();
    },
    { payslips: USUAL_SPREAD },
  );
  return (
    <FormDialog title="Spread arrears" submitLabel="Spread" form={form} onClose={onClose}>
      <NumberField
        control={form.control}
        name="payslips"
        label="Over how many payslips"
        hint="Each takes an equal part, on top of its own instalment. Final pay takes all that is left."
      />
    </FormDialog>
  );
}

export function SpreadButton({ kind, ...props }: Props & Pick<ButtonProps, 'kind'>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button size="small" kind={kind} label="Spread arrears" onPress={() => setOpen(true)} />
      {open && <SpreadDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
