import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { RecordField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import { Grid } from '@/components/ui/layout';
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
