import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

export interface Binding<Value> {
  value: Value | null;
  onChange: (value: Value | null) => void;
  invalid: boolean;
  /** Lets the form move to the first field at fault. */
  focusTarget: (input: unknown) => void;
}

type Props<Values extends FieldValues, Value> = FieldProps<Values> & {
  labelInside?: boolean;
  children: (binding: Binding<Value>) => ReactNode;
};

/** A label, a control bound to the form, and the hint or error beneath. An empty field holds null. */
export function Field<Values extends FieldValues, Value>({
  control,
  name,
  label,
  hint,
  labelInside,
  children,
}: Props<Values, Value>) {
  const {
    field: { value, onChange, ref: focusTarget },
    fieldState,
  } = useController({ control, name });
  const error = fieldState.error?.message;
  return (
    <Stack gap={6}>
      {!labelInside && <Text variant="label">{label}</Text>}
      {children({ value: value ?? null, onChange, invalid: fieldState.invalid, focusTarget })}
      {error && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {hint && !labelInside && <Text variant="caption">{hint}</Text>}
    </Stack>
  );
}
