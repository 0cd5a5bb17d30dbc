import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { sizes } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { sumOf } from '@/shared/money';
import type { Option } from './chips';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

/** The parts of one long page. They scroll sideways where they don't fit. */
export function Tabs<Value extends string>({
  label,
  options,
  chosen,
  onPress,
}: {
  label: string;
  options: Option<Value>[];
  chosen: Value;
  onPress: (value: Value) => void;
}) {
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  const widths = useRef(new Map<Value, number>());
  // By widths, because a browser reports a tab that grows, and not the tabs that it pushes along.
  function showChosen(resized: Value, width: number) {
    widths.current.set(resized, width);
    const before = options.slice(
      0,
      options.findIndex(({ value }) => value === chosen),
    );
    const start = sumOf(before, ({ value }) => widths.current.get(value) ?? 0);
    strip.current?.scrollTo({ x: Math.max(0, start - sizes.target), animated: false });
  }
  return (
    <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <Row role="tablist" aria-label={label} gap={0}>
        {options.map((option) => {
          const on = option.value === chosen;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={on}
              onLayout={({ nativeEvent }) => showChosen(option.value, nativeEvent.layout.width)}
              onPress={() => onPress(option.value)}
              style={[styles.tab, on && styles.chosen]}
            >
              <Text variant="label" color={on ? 'primaryText' : 'muted'} style={styles.label}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexGrow: 0, borderBottomWidth: 1, borderBottomColor: colors.border },
  tab: {
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: 13,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
    outlineOffset: -3,
  },
  chosen: { borderBottomColor: colors.primaryText },
  label: { fontSize: 14 },
}));
