import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { sizes } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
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
              onLayout={({ nativeEvent }) =>
                on && strip.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - sizes.target), animated: false })
              }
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
