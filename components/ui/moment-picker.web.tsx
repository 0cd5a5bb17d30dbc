import { type SyntheticEvent, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { fonts, radius, sizes } from '@/constants/theme';
import { useColors, useScheme } from '@/hooks/use-theme';
import { useInputStyles } from './input';
import type { MomentPickerProps } from './moment-picker.types';

/** A browser reports a half-typed value as blank. This one is refused by the form, where a blank may be saved. */
const UNFINISHED = 'unfinished';

/** The browser's own date or time picker. */
export function MomentPicker({ mode, label, value, onChange, invalid }: MomentPickerProps) {
  const styles = useInputStyles();
  const colors = useColors();
  // It fills its box, so that the focus ring is the box's.
  const look = {
    color: colors.ink,
    colorScheme: useScheme(),
    font: `16px ${fonts.regular}`,
    height: sizes.control - 2,
    width: '100%',
    border: 0,
    borderRadius: radius.control,
    outlineColor: invalid ? colors.danger : colors.primaryText,
    boxSizing: 'border-box',
    padding: '0 14px',
    background: 'none',
  } as const;
  function read({ currentTarget: input }: SyntheticEvent<HTMLInputElement>) {
    const typed = input.validity.badInput ? UNFINISHED : input.value || null;
    if (typed !== value) onChange(typed);
  }
  // A field that is no longer shown could not be corrected.
  const dropUnfinished = useEffectEvent(() => value === UNFINISHED && onChange(null));
  useEffect(() => () => void dropUnfinished(), []);
  return (
    <View style={[styles.box, invalid && styles.invalid, { paddingHorizontal: 0 }]}>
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
