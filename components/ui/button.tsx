import { useEffect, useRef } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type Colors, radius, sizes } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import { isBrowser } from '@/lib/device/identity';
import { Icon, type IconName } from './icon';
import { type InkColor, Text } from './text';
import { Touchable } from './touchable';

const lookOf = (colors: Colors) =>
  ({
    primary: { fill: colors.primary, border: colors.primary, active: colors.primaryPressed, ink: 'onPrimary' },
    secondary: { fill: colors.card, border: colors.fieldBorder, active: colors.primarySoft, ink: 'primaryText' },
    quiet: { fill: 'transparent', border: 'transparent', active: colors.primarySoft, ink: 'primaryText' },
    danger: { fill: colors.dangerSoft, border: colors.dangerSoft, active: colors.card, ink: 'danger' },
  }) satisfies Record<string, { fill: string; border: string; active: string; ink: InkColor }>;

/** A browser takes the focus from a disabled button, so the one that was pressed gets it back when its work ends. */
function useFocusAfterWork(busy: boolean | undefined) {
  const pressed = useRef<HTMLElement>(null);
  useEffect(() => {
    if (busy || !pressed.current) return;
    if (document.activeElement === document.body) pressed.current.focus({ preventScroll: true });
    pressed.current = null;
  }, [busy]);
  return () => {
    if (isBrowser) pressed.current = document.activeElement as HTMLElement;
  };
}

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  kind?: keyof ReturnType<typeof lookOf>;
  size?: 'small' | 'regular' | 'clock';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Takes the room that is left in its row. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  size = 'regular',
  icon,
  busy,
  disabled,
  grow,
}: ButtonProps) {
  const colors = useColors();
  const { fill, border, active, ink } = lookOf(colors)[kind];
  const rememberFocus = useFocusAfterWork(busy);
  function press() {
    rememberFocus();
    return onPress();
  }
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={press}
      activeFill={active}
      style={[styles.button, styles[size], grow && styles.grow, { backgroundColor: fill, borderColor: border }]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={size === 'clock' ? 24 : 19} />
      )}
      <Text
        role="none"
        variant={size === 'small' ? 'label' : 'strong'}
        color={ink}
        align="center"
        style={size === 'clock' && styles.clockLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  icon,
  label,
  onPress,
  disabled,
}: Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> & { icon: IconName }) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, styles.square, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <Icon name={icon} color="primaryText" size={21} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 4,
    borderRadius: radius.control,
    borderWidth: 1,
    maxWidth: '100%',
    userSelect: 'none',
  },
  small: { minHeight: sizes.target, paddingHorizontal: 14 },
  regular: { minHeight: sizes.control, paddingHorizontal: 20 },
  clock: { minHeight: sizes.clockButton, paddingHorizontal: 24, borderRadius: radius.pill },
  square: { width: sizes.target, height: sizes.target },
  grow: { flexGrow: 1 },
  clockLabel: { fontSize: 18, lineHeight: 24 },
});
