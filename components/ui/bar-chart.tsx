import { View } from 'react-native';
import type { TileColor } from '@/constants/theme';
import { themedStyles, useColors } from '@/hooks/use-theme';
import { sumOf } from '@/shared/money';
import { Row, Stack } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  /** What the chart shows, for screen readers. */
  label: string;
  /** Stacked from the bottom up. With several, a legend shows. */
  series: { label: string; color: TileColor }[];
  /** `values` follow the order of `series`. */
  bars: { label: string; values: number[]; onPress?: () => unknown }[];
  /** Writes the total above each bar, so keep it short. */
  format?: (value: number) => string;
}

const TALLEST = 140;

export function BarChart({ label, series, bars, format = (value) => value.toLocaleString('en-US') }: Props) {
  const styles = useStyles();
  const { chart } = useColors();
  const totalOf = (values: number[]) => sumOf(values, Number);
  const scale = TALLEST / Math.max(1, ...bars.map(({ values }) => sumOf(values, (value) => Math.max(0, value))));
  return (
    <Stack role="group" aria-label={label}>
      <Row gap={4} align="flex-start">
        {bars.map((bar, position) => {
          const parts = series.map((part, index) => ({ ...part, value: bar.values[index] ?? 0 }));
          const Bar = bar.onPress ? Touchable : View;
          return (
            <Bar
              key={position}
              accessible
              {...(bar.onPress ? { onPress: bar.onPress } : { role: 'img' })}
              style={styles.column}
              aria-label={`${bar.label}: ${parts.map((part) => `${part.label} ${format(part.value)}`).join(', ')}`}
            >
              <View style={styles.plot}>
                <Text figures variant="label" numberOfLines={1} style={styles.small}>
                  {format(totalOf(bar.values))}
                </Text>
                <View style={styles.bar}>
                  {parts.map(
                    (part) =>
                      part.value > 0 && (
                        <View
                          key={part.label}
                          style={{ height: Math.max(2, part.value * scale), backgroundColor: chart[part.color] }}
                        />
                      ),
                  )}
                </View>
              </View>
              <Text variant="caption" align="center" style={styles.small}>
                {bar.label}
              </Text>
            </Bar>
          );
        })}
      </Row>
      {series.length > 1 && (
        <Row wrap justify="center" style={styles.legend}>
          {series.map((part) => (
            <Row key={part.label} gap={6}>
              <View style={[styles.swatch, { backgroundColor: chart[part.color] }]} />
              <Text variant="caption">{part.label}</Text>
            </Row>
          ))}
        </Row>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  column: { flex: 1, gap: 6, borderRadius: 7 },
  plot: {
    height: TALLEST + 36,
    gap: 4,
    marginHorizontal: -2,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderBottomWidth: 1,
    borderBottomColor: colors.fieldBorder,
  },
  bar: {
    width: '66%',
    maxWidth: 48,
    gap: 2,
    flexDirection: 'column-reverse',
    borderTopLeftRadius: 7,
    borderTopRightRadius: 7,
    overflow: 'hidden',
  },
  small: { fontSize: 12 },
  legend: { rowGap: 4, columnGap: 16 },
  swatch: { width: 11, height: 11, borderRadius: 3 },
}));
