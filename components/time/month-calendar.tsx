import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { OneLine } from '@/components/ui/one-line';
import { Touchable } from '@/components/ui/touchable';
import { radius, sizes } from '@/constants/theme';
import type { TimeSheet } from '@/shared/api/time-records';
import { type CalendarDate, datesIn, weekHolding } from '@/shared/calendar';
import { formatDay } from '@/shared/format';
import { formatWeekday } from './date-words';
import { markOf } from './day-mark';
import { asItStands } from './day-times';
import { MarkLegend, MarkTile } from './mark-tile';

export function MonthCalendar({ sheet, onOpen }: { sheet: TimeSheet; onOpen: (date: CalendarDate) => void }) {
  const firstDay = sheet.days[0]?.date ?? sheet.start;
  const firstWeek = datesIn(weekHolding(firstDay));
  return (
    <Card style={styles.card}>
      <Row wrap gap={0} align="stretch">
        {firstWeek.map((date) => (
          <View key={`name ${date}`} aria-hidden style={[styles.column, styles.weekday]}>
            <OneLine variant="caption" align="center" maxFontSizeMultiplier={1.2}>
              {formatWeekday(date)}
            </OneLine>
          </View>
        ))}
        {firstWeek
          .filter((date) => date < firstDay)
          .map((date) => (
            <View key={date} style={styles.column} />
          ))}
        {sheet.days.map((day) => {
          const mark = markOf(asItStands(day));
          return (
            <Touchable
              key={day.date}
              aria-label={[formatDay(day.date), mark?.label].filter(Boolean).join(': ')}
              onPress={() => onOpen(day.date)}
              style={[styles.column, styles.day]}
            >
              <MarkTile mark={mark} date={day.date} isToday={day.date === sheet.today} />
            </Touchable>
          );
        })}
      </Row>
      <View style={styles.legend}>
        <MarkLegend />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 6, paddingVertical: 14, gap: 10 },
  column: { width: '14.28%' },
  weekday: { paddingHorizontal: 2, paddingBottom: 6 },
  day: { minHeight: sizes.control, borderRadius: radius.control },
  legend: { paddingHorizontal: 10 },
});
