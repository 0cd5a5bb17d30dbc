import { StyleSheet, View } from 'react-native';
import { formatWeekday } from '@/components/time/date-words';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { type TileColor, toneColors } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import type { RosterDay } from '@/shared/api/roster';
import { type CalendarDate, dayOfMonth } from '@/shared/calendar';
import type { ClockTime } from '@/shared/company-time';
import { formatShiftHours } from '@/shared/shift-wording';

const SUSPENDED = { whole: 'Suspended', part: 'Cut short' };

const hasShift = ({ restDay, rostered }: RosterDay) => !restDay || Boolean(rostered?.shiftId);

const notesOn = ({ officeName, suspended, note }: RosterDay) =>
  [officeName && `At ${officeName}`, suspended && SUSPENDED[suspended], note].filter((each) => each !== null);

/** Mornings, afternoons and nights each keep a colour, so that a rotation shows at a glance. */
const colorFrom = (start: ClockTime): TileColor =>
  start >= '18:00' || start < '04:00' ? 'violet' : start >= '12:00' ? 'gold' : start < '07:00' ? 'blue' : 'green';

export const describeRosterDay = (day: RosterDay) =>
  [day.restDay && 'Rest day', hasShift(day) && day.shift.name, ...notesOn(day), day.rostered && 'rostered']
    .filter(Boolean)
    .join(', ');

/** Short, and never broken between an hour and its AM or PM. */
const formatTileHours = ({ shift }: RosterDay) =>
  formatShiftHours(shift)
    .replaceAll(':00', '')
    .replace(/ (?=[AP]M)/g, '\u00a0');

/** `Mon 4` */
export const formatShortDay = (date: CalendarDate) => `${formatWeekday(date)} ${dayOfMonth(date)}`;

export function RosterTile({ day, dated }: { day: RosterDay; dated: boolean }) {
  const colors = useColors();
  const { fill, ink } =
    day.restDay || day.suspended === 'whole' ? toneColors(colors, 'neutral') : colors.tiles[colorFrom(day.shift.start)];
  const small = [styles.small, { color: ink }];
  return (
    <View style={[styles.tile, { backgroundColor: fill, borderColor: day.rostered ? ink : fill }]}>
      {dated && <Text style={small}>{formatShortDay(day.date)}</Text>}
      <Row gap={2}>
        <Text variant="label" numberOfLines={2} style={{ flex: 1, color: ink }}>
          {day.restDay ? 'Rest day' : day.shift.name}
        </Text>
        {day.rostered && <Icon name="pin" size={13} tint={ink} />}
      </Row>
      {hasShift(day) && <Text style={small}>{formatTileHours(day)}</Text>}
      {notesOn(day).map((note) => (
        <Text key={note} variant="label" numberOfLines={2} style={styles.small}>
          {note}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    margin: 2,
    paddingLeft: 7,
    paddingRight: 4,
    paddingVertical: 4,
    borderRadius: 10,
    borderWidth: 1,
  },
  small: { fontSize: 12, lineHeight: 16 },
});
