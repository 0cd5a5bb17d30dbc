import { View } from 'react-native';
import { fonts, sizes } from '@/constants/theme';
import { useColors, useScheme } from '@/hooks/use-theme';
import { useInputStyles } from './input';
import type { MomentPickerProps } from './moment-picker.types';

/** The browser's own date or time picker. */
export function MomentPicker({ mode, label, value, onChange, invalid }: MomentPickerProps) {
  const styles = useInputStyles();
  const look = {
    color: useColors().ink,
    colorScheme: useScheme(),
    font: `16px ${fonts.regular}`,
    height: sizes.control - 2,
    width: '100%',
    border: 0,
    padding: 0,
    background: 'none',
  };
  return (
    <View style={[styles.box, invalid && styles.invalid]}>
      <input
        type={mode}
        max={mode === 'date' ? '2099-12-31' : undefined}
        aria-label={label}
        aria-invalid={invalid}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value || null)}
        style={look}
      />
    </View>
  );
}
