import type { RunPeriod } from '@/app/admin/payroll/run-period';
import { FormDialog } from '@/components/form/form-dialog';
import { TextField } from '@/components/form/typed-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { Text } from '@/components/ui/text';
import { runApprovalApi } from '@/shared/api/maker-checker';
import { countOf } from '@/shared/format';
import { formatPeso } from '@/shared/money';

export const describeDraft = ({ payslips, totals }: RunPeriod) =>
  `${countOf(payslips, 'payslip')} for ${formatPeso(totals.net)}`;

export function SubmitDialog({ period, onClose }: { period: RunPeriod; onClose: () => void }) {
  const { id, draftVersion } = period;
  const form = useRouteForm(runApprovalApi.submit, {
    initial: { id, draftVersion },
    done: 'Submitted, and the approvers are told',
    onDone: onClose,
  });
  return (
    <FormDialog title="Submit this payroll?" submitLabel="Submit" form={form} onClose={onClose}>
      <Text color="muted">
        {`It has ${describeDraft(period)}. If any pay, the payday or a bank account then changes, you submit it again.`}
      </Text>
      <TextField control={form.control} name="remark" label="Note for the approver" hint="You can leave this blank." />
    </FormDialog>
  );
}

export function SendBackDialog({ onClose, ...initial }: { id: string; submissionId: string; onClose: () => void }) {
  const form = useRouteForm(runApprovalApi.sendBack, { initial, done: 'Sent back to its maker', onDone: onClose });
  return (
    <FormDialog title="Send this payroll back?" submitLabel="Send it back" form={form} onClose={onClose}>
      <TextField autoFocus control={form.control} name="remark" label="What should be corrected" />
    </FormDialog>
  );
}
