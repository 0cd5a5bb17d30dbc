import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormDialog } from '@/components/form/form-dialog';
import { MoneyField, TextField } from '@/components/form/typed-fields';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useApiForm } from '@/hooks/use-api-form';
import { call } from '@/lib/api';
import { leavingApi } from '@/shared/api/leaving';

function ClearanceDialog({ payslipId, onClose }: { payslipId: string; onClose: () => void }) {
  const { navigate } = useNavigation();
  const form = useApiForm(
    leavingApi.deduct.input,
    async (values) => {
      const { id } = await call(leavingApi.deduct, values);
      onClose();
      navigate('PayrollRun', { id });
    },
    { id: payslipId },
  );
  return (
    <FormDialog title="Deduct from held pay" submitLabel="Review" form={form} onClose={onClose}>
      <Text color="muted">
        This drafts a further payslip for you to post. It also takes loans and overpayments that are already on record:
        for those alone, leave both fields blank.
      </Text>
      <TextField control={form.control} name="name" label="What for" hint="The employee reads this." />
      <MoneyField control={form.control} name="amount" label="Amount" />
    </FormDialog>
  );
}

export function ClearanceCard({ payslipId }: { payslipId: string }) {
  const [deducting, setDeducting] = useState(false);
  return (
    <Card
      title="Clearance"
      subtitle="Until you release this pay, what they still owe can come off it."
      action={<Button kind="secondary" size="small" label="Deduct" onPress={() => setDeducting(true)} />}
    >
      {deducting && <ClearanceDialog payslipId={payslipId} onClose={() => setDeducting(false)} />}
    </Card>
  );
}
