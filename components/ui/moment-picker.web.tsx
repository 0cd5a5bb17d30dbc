import { type SyntheticEvent, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { fonts, sizes } from '@/constants/theme';
import { useColors, useScheme } from '@/hooks/use-theme';
import { useInputStyles } from './input';
import type { MomentPickerProps } from './moment-picker.types';

/** A browser reports a half-typed value as blank. This one is refused by the form, where a blank may be saved. */
const UNFINISHED = 'unfinished';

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
  function read({ currentTarget: input }: SyntheticEvent<HTMLInputElement>) {
    const typed = input.validity.badInput ? UNFINISHED : input.value || null;
    if (typed !== value) onChange(typed);
  }
  // A field that is no longer shown could not be corrected.
  const dropUnfinished = useEffectEvent(() => value === UNFINISHED && onChange(null));
  useEffect(() => () => void dropUnfinished(), []);
  return (
    <View style={[styles.box, invalid && styles.invalid]}>
      <input
        type={mode}
        max={mode === 'date' ? '2099-12-31' : undefined}
        aria-label={label}
        aria-invalid={invalid}
        value={value === UNFINISHED ? '' : (value ?? '')}
        onChange={read}
        // Typing the first parts is no change to the browser.
        onKeyUp={read}
        style={look}
      />
    </View>
  );
}
