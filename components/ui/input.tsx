import type { Ref } from 'react';
import { Keyboard, TextInput, type TextInputProps, View } from 'react-native';
import { fonts, radius, sizes } from '@/constants/theme';
import { themedStyles, useColors } from '@/hooks/use-theme';
import { t } from '@/shared/translate';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export function Input({ invalid, style, ...rest }: TextInputProps & { invalid?: boolean; ref?: Ref<TextInput> }) {
  const styles = useInputStyles();
  return (
    <TextInput
      aria-invalid={invalid}
      placeholderTextColor={useColors().muted}
      style={[styles.box, styles.text, rest.multiline && styles.tall, invalid && styles.invalid, style]}
      {...rest}
    />
  );
}

export function SearchInput({ label, ...rest }: TextInputProps & { label: string }) {
  const styles = useInputStyles();
  return (
    <View style={styles.search}>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={100}
        style={styles.searchBox}
        {...rest}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" size={18} />
      </View>
    </View>
  );
}

interface PickerButtonProps {
  label: string;
  value: string | undefined;
  placeholder?: string;
  icon?: IconName;
  invalid?: boolean;
  compact?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  label,
  value,
  placeholder = t('Choose…'),
  icon = 'chevron-down',
  invalid,
  compact,
  onPress,
}: PickerButtonProps) {
  const styles = useInputStyles();
  function open() {
    Keyboard.dismiss();
    onPress();
  }
  return (
    <Touchable
      aria-label={`${label}: ${value ?? placeholder}`}
      onPress={open}
      style={[styles.box, styles.picker, compact && styles.compact, invalid && styles.invalid]}
    >
      <Text color={value ? 'ink' : 'muted'} style={styles.pickerValue}>
        {value ?? placeholder}
      </Text>
      <Icon name={icon} size={18} />
    </Touchable>
  );
}

export const useInputStyles = themedStyles((colors) => ({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.canvas,
    outlineColor: colors.primaryText,
  },
  // Below 16 px, Safari on an iPhone zooms in on focus.
  text: { color: colors.ink, fontFamily: fonts.regular, fontSize: 16 },
  tall: { minHeight: 104, paddingVertical: 12, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  picker: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 6 },
  pickerValue: { flexGrow: 1 },
  compact: { minHeight: sizes.target, maxWidth: '100%', backgroundColor: colors.card },
  search: { justifyContent: 'center' },
  searchBox: { minHeight: sizes.target, paddingLeft: 40, backgroundColor: colors.card },
  searchIcon: { position: 'absolute', left: 14, pointerEvents: 'none' },
}));
