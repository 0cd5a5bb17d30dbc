import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { toneColors } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import { type CalendarDate, dayOfMonth } from '@/shared/calendar';
import { t } from '@/shared/translate';
import { type DayMark, MARKS } from './day-mark';

/** One day of a calendar or grid. With `date`, it shows the day's number too. */
export function MarkTile({
  mark,
  date,
  isToday,
}: {
  mark: DayMark | undefined;
  date?: CalendarDate;
  isToday?: boolean;
}) {
  const colors = useColors();
  const tone = mark && toneColors(colors, mark.tone);
  return (
    <View
      style={[styles.tile, { backgroundColor: tone?.fill, borderColor: isToday ? colors.primaryText : 'transparent' }]}
    >
      {date && (
        <Text style={styles.number} variant="label" figures maxFontSizeMultiplier={1.5} color={mark ? 'ink' : 'muted'}>
          {dayOfMonth(date)}
        </Text>
      )}
      <View style={styles.icon}>{mark && <Icon name={mark.icon} size={16} tint={tone?.ink} />}</View>
    </View>
  );
}

export function MarkLegend() {
  const colors = useColors();
  return (
    <Row wrap gap={6} style={{ columnGap: 14 }}>
      {Object.values(MARKS).map(({ label, icon, tone }) => (
        <Row key={label} gap={4}>
          <Icon name={icon} size={15} tint={toneColors(colors, tone).ink} />
          <Text variant="caption">{t(label)}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: 2,
    paddingVertical: 3,
    borderRadius: 10,
    borderWidth: 2,
  },
  // In large text it may cover the tile's border. There are too many of these to measure each.
  number: { maxWidth: '125%' },
  icon: { height: 18, justifyContent: 'center' },
});
