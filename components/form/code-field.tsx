import type { FieldPath, FieldValues } from 'react-hook-form';
import type { ApiForm } from '@/hooks/use-api-form';
import { t } from '@/shared/translate';
import { TextField } from './typed-fields';

/** The only field of its form, so it takes the focus and its key submits. */
export function CodeField<Values extends FieldValues>({
  form,
  name,
  label = t('One-time code'),
  autoFocus = true,
}: {
  form: ApiForm<Values>;
  name: FieldPath<Values>;
  label?: string;
  autoFocus?: boolean;
}) {
  return (
    <TextField
      control={form.control}
      name={name}
      label={label}
      keyboardType="number-pad"
      autoComplete="one-time-code"
      autoFocus={autoFocus}
      onSubmitEditing={form.submit}
    />
  );
}
