import { type ReactNode, use, useEffect, useRef } from 'react';
import { type Control, type FieldPath, type FieldValues, useController, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useShowField } from '@/hooks/use-shown-fields';
import { isBrowser } from '@/lib/device/identity';
import { say } from '@/shared/translate';
import { Labelled } from './labelled';
import { ReadOnlyContext } from './submission';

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
  /** A text input's ref, which lets a phone move to it when it is at fault. A browser can move to any field. */
  focusTarget?: (input: unknown) => void;
}

type Props<Values extends FieldValues, Value> = FieldProps<Values> & {
  labelInside?: boolean;
  /** Its value is saved even while it is off screen, as when what it offers has failed to load. */
  keptWhenHidden?: boolean;
  children: (binding: Binding<Value>) => ReactNode;
};

/** Waits a frame, for the error to be drawn and a folded card to open. */
const moveTo = (field: HTMLElement | null) =>
  requestAnimationFrame(() => {
    field?.querySelector<HTMLElement>('input, textarea, [tabindex]')?.focus({ preventScroll: true });
    field?.scrollIntoView({ block: 'center' });
  });

/** Binds a control to the form. An empty field holds null. */
export function Field<Values extends FieldValues, Value>({
  control,
  name,
  label,
  hint,
  labelInside,
  keptWhenHidden,
  children,
}: Props<Values, Value>) {
  useShowField(control, name, keptWhenHidden);
  // A change here can satisfy a rule that blamed another field.
  const { errors } = useFormState({ control });
  const deps = Object.keys(errors).filter((other) => errors[other]?.type === 'custom') as FieldPath<Values>[];
  const {
    field: { value, onChange, ref: register },
    fieldState: { invalid, error },
  } = useController({ control, name, rules: { deps } });
  const frame = useRef<View & HTMLElement>(null);
  useEffect(() => {
    if (isBrowser) register({ focus: () => moveTo(frame.current) });
  });
  const readOnly = use(ReadOnlyContext);
  const binding = { value: value ?? null, onChange, invalid, focusTarget: isBrowser ? undefined : register };
  return (
    <Labelled ref={frame} error={error?.message && say(error.message)} {...(!labelInside && { label, hint })}>
      {readOnly ? (
        <View role="group" aria-disabled style={styles.untouchable}>
          {children({ ...binding, onChange: () => {} })}
        </View>
      ) : (
        children(binding)
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'box-only' } });
