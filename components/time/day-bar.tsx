import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { type Colors, radius } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import type { TimeRecord } from '@/shared/api/time-records';
import { t, translatable } from '@/shared/translate';
import { type BarKind, layOutBar } from './day-bar-layout';

const solid = (backgroundColor: string) => ({ backgroundColor });
/** For time that was not worked, or is not paid. */
const hollow = ({ fill, ink }: { fill: string; ink: string }) => ({
  backgroundColor: fill,
  borderColor: ink,
  borderWidth: 1.5,
});

const looksOf = (colors: Colors): Record<BarKind, ViewStyle> => ({
  'Hours owed': solid(colors.border),
  'Late or undertime': solid(colors.accent),
  'Clocked out': hollow({ fill: colors.card, ink: colors.fieldBorder }),
  Suspended: hollow(colors.tiles.blue),
  Present: solid(colors.primaryText),
  'Paid overtime': solid(colors.tiles.violet.ink),
  'Not approved': hollow(colors.tiles.violet),
  Rejected: hollow(colors.tiles.rose),
});

const LEGEND = translatable({
  'Hours owed': 'Hours owed',
  'Late or undertime': 'Late or undertime',
  'Clocked out': 'Clocked out',
  Suspended: 'Suspended',
  Present: 'Present',
  'Paid overtime': 'Paid overtime',
  'Not approved': 'Not approved',
  Rejected: 'Rejected',
}) satisfies Record<BarKind, string>;

/** Draws what the figures beside it say, so screen readers skip it. */
export function DayBar({ day }: { day: TimeRecord }) {
  const colors = useColors();
  const looks = looksOf(colors);
  const { parts, punches, strays, first, last } = layOutBar(day);
  const share = (minutes: number) => `${(100 * minutes) / (last - first)}%` as const;
  const tick = (at: number, backgroundColor: string) => (
    <View key={at} style={[styles.punch, { left: share(at - first), backgroundColor }]} />
  );
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.axis, { backgroundColor: colors.border }]} />
      {parts.map(({ kind, from, to }, index) => (
        <View
          key={index}
          style={[
            kind === 'Hours owed' ? styles.owed : styles.part,
            looks[kind],
            { left: share(from - first), width: share(to - from) },
          ]}
        />
      ))}
      {punches.map((at) => tick(at, colors.ink))}
      {[...new Set(strays)].map((at) => tick(at, colors.danger))}
    </View>
  );
}

export function DayBarLegend({ day }: { day: TimeRecord }) {
  const looks = looksOf(useColors());
  return (
    <Row aria-hidden wrap gap={4} style={{ columnGap: 14 }}>
      {[...new Set(layOutBar(day).parts.map(({ kind }) => kind))].map((kind) => (
        <Row key={kind} gap={5}>
          <View style={[styles.swatch, looks[kind]]} />
          <Text variant="caption">{t(LEGEND[kind])}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { height: 20, justifyContent: 'center', marginHorizontal: 2 },
  axis: { height: 2, borderRadius: radius.pill },
  owed: { position: 'absolute', top: 0, height: 20, borderRadius: 5 },
  part: { position: 'absolute', top: 5, height: 10, borderRadius: 3 },
  punch: { position: 'absolute', top: 1, width: 3, height: 18, marginLeft: -1.5, borderRadius: radius.pill },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
