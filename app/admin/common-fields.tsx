import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { RecordField, SelectField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import { Grid } from '@/components/ui/layout';
import { useEmployers } from '@/hooks/use-employers';
import { officeApi } from '@/shared/api/offices';
import { codesOf } from '@/shared/collections';
import { type Agency, GOVERNMENT_NUMBERS } from '@/shared/government-numbers';

type Having<Name extends string> = FieldValues & Partial<Record<Name, unknown>>;

export function OfficesField<Values extends Having<'officeIds'>>(field: {
  control: Control<Values>;
  placeholder?: string;
  hint?: string;
}) {
  return <RecordField several name={'officeIds' as FieldPath<Values>} label="Offices" api={officeApi} {...field} />;
}

/** Shows only where there is a choice. */
export function EmployerField<Values extends Having<'employerId'>>(field: { control: Control<Values>; hint?: string }) {
  const { options } = useEmployers();
  if (options.length < 2) return null;
  return <SelectField name={'employerId' as FieldPath<Values>} label="Employer" options={options} {...field} />;
}

export function GovernmentNumberFields<Values extends Having<Agency>>({ control }: { control: Control<Values> }) {
  return (
    <Grid columnWidth={240}>
      {codesOf(GOVERNMENT_NUMBERS).map((agency) => (
        <TextField
          key={agency}
          control={control}
          name={agency as FieldPath<Values>}
          label={GOVERNMENT_NUMBERS[agency].label}
          keyboardType="number-pad"
        />
      ))}
    </Grid>
  );
}
