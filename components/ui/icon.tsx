import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import type { TileColor } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import type { InkColor } from './text';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Icons only decorate: the control around one carries the label. */
export function Icon({
  name,
  size = 20,
  color = 'muted',
  tint,
}: {
  name: IconName;
  size?: number;
  color?: InkColor;
  tint?: string;
}) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={tint ?? colors[color]} />;
}

export function IconTile({ name, color = 'green', size = 44 }: { name: IconName; color?: TileColor; size?: number }) {
  const { fill, ink } = useColors().tiles[color];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.32,
        backgroundColor: fill,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={Math.round(size * 0.52)} tint={ink} />
    </View>
  );
}
