import { Children, type ReactNode, useState } from 'react';
import { useWindowDimensions, View, type ViewProps, type ViewStyle } from 'react-native';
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
  // A cell holds the gap after it, so that a share of the width reaches the edge exactly.
  const cellWidth = columnWidth * useWindowDimensions().fontScale + gap;
  const rows = Math.ceil(cells.length / Math.max(1, Math.floor(width / cellWidth)));
  const columns = Math.ceil(cells.length / rows) || 1;
  const size: ViewStyle = width
    ? { width: `${99.99 / columns}%` }
    : { flexBasis: cellWidth, flexGrow: 1, flexShrink: 1 };
  return (
    <View
      style={{ flexDirection: 'row', flexWrap: 'wrap', rowGap: gap, marginRight: -gap }}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width && setWidth(nativeEvent.layout.width)}
    >
      {Children.map(children, (cell) => cell && <View style={[size, { paddingRight: gap }]}>{cell}</View>)}
    </View>
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}
