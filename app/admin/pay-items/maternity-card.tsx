import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormDialog } from '@/components/form/form-dialog';
import { MoneyField, NumberField } from '@/components/form/typed-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { useApi } from '@/hooks/use-api';
import { maternityApi } from '@/shared/api/adjustments';
import { daysBetween } from '@/shared/calendar';
import type { Received } from '@/shared/contract/route';
import { formatRange } from '@/shared/format';
import { formatPeso } from '@/shared/money';

type Leave = Received<typeof maternityApi.list>[number];

const USUAL_PAID_DAYS = 105;

function BenefitDialog({ leave: { requestId, start, end, claim }, onClose }: { leave: Leave; onClose: () => void }) {
  const form = useRouteForm(maternityApi.setBenefit, {
    initial: { requestId, days: Math.min(USUAL_PAID_DAYS, daysBetween(start, end) + 1), ...claim },
    done: 'Saved',
    onDone: onClose,
  });
  return (
    <FormDialog title="Maternity benefit" submitLabel="Save" form={form} onClose={onClose}>
      <MoneyField
        control={form.control}
        name="sssBenefit"
        label="SSS benefit"
        hint="Tapat adds the top-up to full pay. Both are paid when the leave starts, or sooner in an off-cycle run."
      />
      <NumberField
        control={form.control}
        name="days"
        label="Paid days"
        hint="105, or 120 for a solo parent and 60 after a miscarriage."
      />
    </FormDialog>
  );
}

export function MaternityCard({ employeeId }: { employeeId: string }) {
  const { navigate } = useNavigation();
  const leaves = useApi(maternityApi.list, { employeeId }).data;
  const [editing, setEditing] = useState<Leave>();
  if (!leaves?.length) return null;
  return (
    <Card title="Maternity pay">
      {leaves.map((leave) => {
        const { claim } = leave;
        return (
          <ListRow
            key={leave.requestId}
            icon="heart"
            color="rose"
            title={formatRange(leave)}
            detail={
              claim
                ? `SSS benefit ${formatPeso(claim.sssBenefit)} · ${claim.payslipId ? 'Paid' : 'Waiting for a run'}`
                : 'Enter the SSS benefit'
            }
            onPress={() => (claim?.payslipId ? navigate('AdminPayslip', { id: claim.payslipId }) : setEditing(leave))}
          />
        );
      })}
      {editing && <BenefitDialog leave={editing} onClose={() => setEditing(undefined)} />}
    </Card>
  );
}
