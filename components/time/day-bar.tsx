import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { type Colors, radius } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import type { TimeRecord } from '@/shared/api/time-records';
import { type Minute, minuteAt, minuteOf, nextMinuteShowing } from '@/shared/company-time';

/** Room on each side of the shift, so that the bars of ordinary days line up. */
const MARGIN_MIN = { before: 60, after: 180 };

const fillsOf = (colors: Colors) => ({
  Shift: colors.fieldBorder,
  Present: colors.primaryText,
  'Late or undertime': colors.accent,
  Overtime: colors.tiles.violet.ink,
});
type Part = [kind: keyof ReturnType<typeof fillsOf>, from: Minute, to: Minute];

function layOut(day: TimeRecord) {
  const [firstIn, lastOut] = [day.firstIn, day.lastOut].map((at) => (at ? minuteOf(at) : undefined));
  const planned = minuteAt(day.date, day.shift.start);
  const start = day.restDay ? (firstIn ?? planned) : planned;
  const end = start + nextMinuteShowing(day.shift.end, planned) - planned;
  const parts: Part[] = [['Shift', start, end]];
  if (firstIn && lastOut) {
    parts.push(
      ['Present', firstIn, lastOut],
      ['Late or undertime', firstIn - day.lateMin, firstIn],
      ['Late or undertime', lastOut, lastOut + day.undertimeMin],
      ['Overtime', Math.max(end, lastOut - day.otMin), lastOut],
    );
  }
  const punches = [firstIn, lastOut].filter((at) => at !== undefined);
  return {
    punches,
    parts: parts.filter(([, from, to]) => to > from),
    first: Math.min(start - MARGIN_MIN.before, ...punches),
    last: Math.max(end + MARGIN_MIN.after, ...punches),
  };
}

/** Draws what the figures beside it say, so screen readers skip it. */
export function DayBar({ day }: { day: TimeRecord }) {
  const colors = useColors();
  const { parts, punches, first, last } = layOut(day);
  const share = (minutes: number) => `${(100 * minutes) / (last - first)}%` as const;
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.axis, { backgroundColor: colors.border }]} />
      {parts.map(([kind, from, to], index) => (
        <View
          key={index}
          style={[
            styles.part,
            { left: share(from - first), width: share(to - from), backgroundColor: fillsOf(colors)[kind] },
          ]}
        />
      ))}
      {punches.map((at, index) => (
        <View key={index} style={[styles.punch, { left: share(at - first), backgroundColor: colors.ink }]} />
      ))}
    </View>
  );
}

export function DayBarLegend({ day }: { day: TimeRecord }) {
  const fills = fillsOf(useColors());
  return (
    <Row aria-hidden wrap gap={4} style={{ columnGap: 14 }}>
      {[...new Set(layOut(day).parts.map(([kind]) => kind))].map((kind) => (
        <Row key={kind} gap={5}>
          <View style={[styles.swatch, { backgroundColor: fills[kind] }]} />
          <Text variant="caption">{kind}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { height: 18, justifyContent: 'center', marginHorizontal: 2 },
  axis: { height: 2, borderRadius: radius.pill },
  part: { position: 'absolute', top: 4, height: 10, borderRadius: 3 },
  punch: { position: 'absolute', top: 0, width: 3, height: 18, marginLeft: -1.5, borderRadius: radius.pill },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
