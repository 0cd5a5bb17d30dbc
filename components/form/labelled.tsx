import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';

interface Props {
  label?: string;
  hint?: string;
  error?: string;
  ref?: Ref<View>;
  children: ReactNode;
}

/** A control with its label above, and its error and hint beneath. */
export function Labelled({ label, hint, error, ref, children }: Props) {
  return (
    <View ref={ref} style={{ gap: 6 }}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
