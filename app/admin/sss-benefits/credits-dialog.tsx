import { FormDialog } from '@/components/form/form-dialog';
import { MoneyField } from '@/components/form/typed-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { Button } from '@/components/ui/button';
import { Grid } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { type BenefitComputation, sssBenefitApi } from '@/shared/api/sss-benefits';
import { formatMonth } from '@/shared/format';
import { formatPeso } from '@/shared/money';

interface Props {
  employeeId: string;
  months: BenefitComputation['months'];
  onClose: () => void;
}

export function CreditsDialog({ employeeId, months, onClose }: Props) {
  const credits = months.map(({ month, credit, source }) => ({ month, credit: source === 'entered' ? credit : null }));
  const form = useRouteForm(sssBenefitApi.setCredits, {
    initial: { employeeId, credits },
    done: 'Saved',
    onDone: onClose,
  });

  function repeatDown() {
    let above: number | undefined;
    for (const [index, { source }] of months.entries()) {
      above = form.getValues(`credits.${index}.credit`) ?? above;
      if (source !== 'payslips' && source !== 'hidden' && above !== undefined)
        form.setValue(`credits.${index}.credit`, above, { shouldDirty: true });
    }
  }

  return (
    <FormDialog
      title="Salary credits"
      submitLabel="Save"
      form={form}
      onClose={onClose}
      otherActions={<Button kind="secondary" label="Repeat into empty months" onPress={repeatDown} />}
    >
      <Text color="muted">
        Enter each monthly salary credit, not the contribution, from their SSS record. Enter 0 for a month with none.
      </Text>
      <Grid columnWidth={140}>
        {months.map(({ month, credit, source }, index) => (
          <MoneyField
            key={month}
            control={form.control}
            name={`credits.${index}.credit`}
            label={formatMonth(month)}
            hint={source === 'payslips' || source === 'incomplete' ? `Payslips give ${formatPeso(credit)}.` : undefined}
          />
        ))}
      </Grid>
    </FormDialog>
  );
}
