import { useState } from 'react';
import { FormDialog } from '@/components/form/form-dialog';
import { NumberField, TextField } from '@/components/form/typed-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { BalanceList } from '@/components/leave/balance-list';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { leaveApi } from '@/shared/api/leave';

interface Account {
  id: string;
  leaveTypeId: string;
}

function AdjustDialog({ account, onClose }: { account: Account; onClose: () => void }) {
  const form = useRouteForm(leaveApi.adjust, { initial: account, done: 'Balance adjusted', onDone: onClose });
  return (
    <FormDialog title="Adjust the balance" submitLabel="Add to ledger" form={form} onClose={onClose}>
      <NumberField
        signed
        control={form.control}
        name="days"
        label="Days"
        hint="2.5 adds days, and -1 takes one away."
      />
      <TextField control={form.control} name="note" label="Reason" hint="The employee reads this in their ledger." />
    </FormDialog>
  );
}

function AdjustButton(account: Account) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button kind="secondary" icon="create-outline" label="Adjust" onPress={() => setOpen(true)} />
      {open && <AdjustDialog account={account} onClose={() => setOpen(false)} />}
    </>
  );
}

export function EmployeeLeave({ employeeId }: { employeeId: string }) {
  return (
    <Card title="Leave balances" subtitle="Open one to read its ledger or adjust it.">
      <BalanceList
        employeeId={employeeId}
        ledgerActions={({ leaveTypeId }) => <AdjustButton id={employeeId} leaveTypeId={leaveTypeId} />}
      />
    </Card>
  );
}
