import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '@/hooks/use-theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => unknown;
  /** The background while it is pressed or under the pointer. */
  activeFill?: string;
}

/** Whatever can be tapped is one of these, so that it has a role and shows the press. */
export function Touchable({ style, activeFill, onPress, role = 'button', ...rest }: TouchableProps) {
  const colors = useColors();
  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
      style={({ pressed, hovered }) => [
        style,
        (pressed || hovered) && { backgroundColor: activeFill ?? colors.primarySoft },
        rest.disabled && { opacity: 0.55 },
      ]}
      {...rest}
    />
  );
}
