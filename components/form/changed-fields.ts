import type { FieldValues } from 'react-hook-form';
import type { ApiForm } from '@/hooks/use-api-form';

/** The fields that differ from what they were. */
export const changedFields = <Values extends object>(before: object | undefined, after: Values) =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) => JSON.stringify(value ?? null) !== JSON.stringify(Reflect.get(before ?? {}, name) ?? null),
    ),
  ) as Partial<Values>;

/** Loads a newer version into a form, and keeps what was typed in the fields that the other person left alone. */
export function loadKeepingEdits<Values extends FieldValues>(form: ApiForm<Values>, stored: object) {
  const opened = form.formState.defaultValues;
  const theirs = changedFields(opened, stored);
  const merged = { ...form.getValues(), ...theirs };
  form.reset({ ...opened, ...theirs } as Values);
  form.reset(merged, { keepDefaultValues: true });
  form.clearFailure();
}
