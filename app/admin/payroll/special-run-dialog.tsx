import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { usePayGroups } from '@/app/admin/pay-groups/use-pay-groups';
import { FormDialog } from '@/components/form/form-dialog';
import { ChipsField, DateField, RecordField, SelectField } from '@/components/form/picked-fields';
import { optionsOf } from '@/components/ui/chips';
import { useApiForm } from '@/hooks/use-api-form';
import { call } from '@/lib/api';
import { employeeApi } from '@/shared/api/employees';
import { payrollApi, usualYearOfRun } from '@/shared/api/payroll';
import { RUN_KINDS } from '@/shared/api/payslips';
import { yearOf } from '@/shared/calendar';
import { calendarDate } from '@/shared/contract/fields';

const PURPOSES = {
  off_cycle: 'Pays the adjustments and SSS benefits that are waiting, ahead of the next cutoff.',
  thirteenth_month:
    'Pays a twelfth of the year’s basic pay, with past days as they stand and the rest at full attendance.',
};

export function SpecialRunDialog({ onClose }: { onClose: () => void }) {
  const { navigate } = useNavigation();
  const groups = usePayGroups('payroll').own;
  const form = useApiForm(
    payrollApi.addRun.input,
    async (values) => {
      const { id } = await call(payrollApi.addRun, values);
      onClose();
      navigate('PayrollRun', { id });
    },
    { kind: 'off_cycle' },
  );
  const { control, setValue } = form;
  const kind = useWatch({ control, name: 'kind' });
  const payDate = calendarDate.safeParse(useWatch({ control, name: 'payDate' })).data;
  const usualYear = payDate && usualYearOfRun(payDate);
  useEffect(() => {
    if (usualYear) setValue('year', usualYear);
  }, [usualYear, setValue]);
  return (
    <FormDialog title="Add a special run" submitLabel="Add run" form={form} onClose={onClose}>
      <ChipsField
        control={control}
        name="kind"
        label="Kind"
        options={optionsOf(RUN_KINDS).filter(({ value }) => value in PURPOSES)}
        hint={PURPOSES[kind]}
      />
      <SelectField
        control={control}
        name="payGroupId"
        label="Pay group"
        options={groups.map(({ id, name, employerName }) => ({
          value: id,
          label: name,
          detail: employerName ?? undefined,
        }))}
      />
      <DateField control={control} name="payDate" label="Payday" />
      {kind === 'thirteenth_month' && payDate && (
        <ChipsField
          control={control}
          name="year"
          label="13th month of"
          options={[yearOf(payDate) - 1, yearOf(payDate)].map((year) => ({ value: year, label: String(year) }))}
        />
      )}
      <RecordField
        several
        control={control}
        name="employeeIds"
        label="People"
        placeholder="Everyone in the group"
        api={employeeApi}
      />
    </FormDialog>
  );
}
