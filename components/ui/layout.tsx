import { Children, type ReactNode, useState } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useColors } from '@/hooks/use-theme';

interface BoxProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap = 12, align, grow, style, ...rest }: BoxProps) {
  return <View style={[{ gap, alignItems: align }, grow && { flex: 1 }, style]} {...rest} />;
}

export function Row({
  align = 'center',
  wrap,
  justify,
  style,
  ...rest
}: BoxProps & { wrap?: boolean; justify?: ViewStyle['justifyContent'] }) {
  return (
    <Stack
      align={align}
      style={[{ flexDirection: 'row', justifyContent: justify }, wrap && { flexWrap: 'wrap', flexShrink: 1 }, style]}
      {...rest}
    />
  );
}

/** Equal columns of at least `columnWidth`, in as few rows as fit. Four cells stand two and two, not three and one. */
export function Grid({ columnWidth, gap = 12, children }: { columnWidth: number; gap?: number; children: ReactNode }) {
  const [width, setWidth] = useState(0);
  const cells = Children.toArray(children);
  const rows = Math.ceil(cells.length / Math.max(1, Math.floor((width + gap) / (columnWidth + gap))));
  const columns = Math.ceil(cells.length / rows) || 1;
  const size: ViewStyle = width
    ? { width: Math.floor((width - gap * (columns - 1)) / columns) }
    : { flexBasis: columnWidth, flexGrow: 1, flexShrink: 1 };
  return (
    <View
      style={{ flexDirection: 'row', flexWrap: 'wrap', gap }}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width && setWidth(nativeEvent.layout.width - 0.5)}
    >
      {Children.map(children, (cell) => cell && <View style={[size, { flexDirection: 'column' }]}>{cell}</View>)}
    </View>
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}
