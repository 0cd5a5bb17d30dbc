import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { radius, sizes } from '@/constants/theme';
import type { Option } from './chips';
import { Dialog } from './dialog';
import { Icon } from './icon';
import { PickerButton } from './input';
import { Stack } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface OptionListProps<Value> {
  options: Option<Value>[];
  chosen: Value[];
  several?: boolean;
  onPress: (value: Value) => void;
}

export function OptionList<Value>({ options, chosen, several, onPress }: OptionListProps<Value>) {
  const [onIcon, offIcon] = several
    ? (['checkbox', 'square-outline'] as const)
    : (['radio-button-on', 'radio-button-off'] as const);
  return (
    <Stack gap={2}>
      {options.map(({ value, label, detail }) => {
        const on = chosen.includes(value);
        return (
          <Touchable
            key={String(value)}
            role={several ? 'checkbox' : 'radio'}
            aria-checked={on}
            onPress={() => onPress(value)}
            style={styles.option}
          >
            <Icon name={on ? onIcon : offIcon} color={on ? 'primaryText' : 'muted'} size={23} />
            <Stack grow gap={0}>
              <Text variant={on ? 'strong' : 'body'}>{label}</Text>
              {detail ? <Text variant="caption">{detail}</Text> : null}
            </Stack>
          </Touchable>
        );
      })}
    </Stack>
  );
}

interface SelectProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  invalid?: boolean;
  compact?: boolean;
}

export function Select<Value>({ options, value, onChange, ...button }: SelectProps<Value>) {
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label;
  function choose(chosen: Value) {
    setOpen(false);
    onChange(chosen);
  }
  return (
    <>
      <PickerButton
        {...button}
        // An option that stands for no choice reads as a placeholder.
        {...(value === undefined ? { value: undefined, placeholder: shown } : { value: shown })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={button.label} onClose={() => setOpen(false)}>
          <OptionList options={options} chosen={[value]} onPress={choose} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.target,
    paddingHorizontal: 8,
    paddingVertical: 6,
    marginHorizontal: -8,
    borderRadius: radius.control,
  },
});
