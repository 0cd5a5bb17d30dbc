import type { KeyboardEvent } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '@/hooks/use-theme';
import { isBrowser } from '@/lib/device/identity';
import { useStrayPress } from './use-stray-press';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => unknown;
  /** The background while it is pressed or under the pointer. */
  activeFill?: string;
}

/** react-native-web lets Space press only buttons. */
const PRESSED_BY_SPACE = ['checkbox', 'radio', 'switch', 'tab'];

/** Whatever can be tapped is one of these, so that it has a role and shows the press. */
export function Touchable({ style, activeFill, onPress, role = 'button', disabled, ...rest }: TouchableProps) {
  const colors = useColors();
  const isStray = useStrayPress();
  function onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress?.();
  }
  const keys: object = isBrowser && PRESSED_BY_SPACE.includes(role) ? { onKeyDown } : {};
  return (
    <Pressable
      role={role}
      // Android enables a view again only for an explicit false.
      disabled={!!disabled}
      onPress={(event) => isStray(event?.nativeEvent) || onPress?.()}
      style={({ pressed, hovered }) => [
        // The browser draws this ring only when the keyboard brought the focus.
        isBrowser && { outlineColor: colors.info, outlineWidth: 3, outlineOffset: role === 'row' ? -3 : 2 },
        style,
        (pressed || hovered) && { backgroundColor: activeFill ?? colors.primarySoft },
        disabled && { opacity: 0.55 },
      ]}
      {...keys}
      {...rest}
    />
  );
}
