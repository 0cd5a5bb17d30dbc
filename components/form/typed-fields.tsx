import { type ComponentProps, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform, type TextInputProps } from 'react-native';
import { Input } from '@/components/ui/input';
import { isBrowser } from '@/lib/device/identity';
import { formatAmount, parsePeso } from '@/shared/money';
import { type Binding, Field, type FieldProps } from './field';
import { parseNumber } from './parse-number';
import { useSubmitOnEnter } from './submission';

/** In a browser Enter keeps the focus, so that a refused form can be corrected from where it stands. */
function FormInput(input: ComponentProps<typeof Input>) {
  const submit = useSubmitOnEnter();
  return <Input {...(isBrowser && !input.multiline && { blurOnSubmit: false, onSubmitEditing: submit })} {...input} />;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...input
}: FieldProps<Values> & TextInputProps) {
  return (
    <Field<Values, string> {...{ control, name, label, hint }}>
      {({ value, onChange, invalid, focusTarget }) => (
        <FormInput
          ref={focusTarget}
          aria-label={label}
          invalid={invalid}
          value={value ?? ''}
          onChangeText={(text) => onChange(text.trim() ? text : null)}
          {...input}
        />
      )}
    </Field>
  );
}

interface Notation {
  read: (text: string) => number | undefined;
  write: (value: number) => string;
}

const PLAIN: Notation = { read: parseNumber, write: String };
const PESOS: Notation = { read: parsePeso, write: formatAmount };

/** Keeps the text as typed. Text that is no number goes to the form as it is, for the schema to refuse. */
function NumericInput({
  binding: { value, onChange, invalid, focusTarget },
  notation,
  ...input
}: TextInputProps & { binding: Binding<number | string>; notation: Notation }) {
  const [typed, setTyped] = useState('');
  const valueOf = (text: string) => (text.trim() ? (notation.read(text) ?? text) : null);
  const stored = typeof value === 'number' ? notation.write(value) : (value ?? '');
  function type(text: string) {
    setTyped(text);
    onChange(valueOf(text));
  }
  return (
    <FormInput
      ref={focusTarget}
      invalid={invalid}
      value={valueOf(typed) === value ? typed : stored}
      onChangeText={type}
      {...input}
    />
  );
}

/** The decimal keypad has no minus sign, so a `signed` field gets one that has. */
type NumericProps<Values extends FieldValues> = FieldProps<Values> & { signed?: boolean };
const SIGNED_KEYPAD = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';
const keypadFor = (signed?: boolean) => (signed ? SIGNED_KEYPAD : 'decimal-pad');

export function NumberField<Values extends FieldValues>({ signed, ...field }: NumericProps<Values>) {
  return (
    <Field<Values, number | string> {...field}>
      {(binding) => (
        <NumericInput binding={binding} notation={PLAIN} aria-label={field.label} keyboardType={keypadFor(signed)} />
      )}
    </Field>
  );
}

/** Typed in pesos, and held in centavos. */
export function MoneyField<Values extends FieldValues>({ signed, ...field }: NumericProps<Values>) {
  return (
    <Field<Values, number | string> {...field}>
      {(binding) => (
        <NumericInput
          binding={binding}
          notation={PESOS}
          aria-label={field.label}
          placeholder="₱0.00"
          keyboardType={keypadFor(signed)}
        />
      )}
    </Field>
  );
}
