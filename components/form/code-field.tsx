import type { FieldPath, FieldValues } from 'react-hook-form';
import type { ApiForm } from '@/hooks/use-api-form';
import { TextField } from './typed-fields';

/** The only field of its form, so it takes the focus and its key submits. */
export function CodeField<Values extends FieldValues>({
  form,
  name,
}: {
  form: ApiForm<Values>;
  name: FieldPath<Values>;
}) {
  return (
    <TextField
      control={form.control}
      name={name}
      label="One-time code"
      keyboardType="number-pad"
      autoComplete="one-time-code"
      autoFocus
      onSubmitEditing={form.submit}
    />
  );
}
