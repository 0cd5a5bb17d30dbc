import { StyleSheet, View } from 'react-native';
import { formatWeekday } from '@/components/time/date-words';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { type Colors, sizes, type TileColor, toneColors } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import type { BoardDay } from '@/shared/api/roster-board';
import type { ShiftHours } from '@/shared/api/shifts';
import { type CalendarDate, dayOfMonth } from '@/shared/calendar';
import type { ClockTime } from '@/shared/company-time';
import { formatClock } from '@/shared/format';
import { formatShiftHours } from '@/shared/shift-wording';

const SUSPENDED = { whole: 'Suspended', part: 'Cut short' };

/** What a narrow tile shows in place of words. */
export const MARKS = {
  office: { icon: 'location', meaning: 'Office' },
  leave: { icon: 'airplane', meaning: 'Leave' },
  pendingLeave: { icon: 'hourglass', meaning: 'Leave pending' },
  holiday: { icon: 'flag', meaning: 'Holiday' },
  suspended: { icon: 'thunderstorm', meaning: 'Suspended' },
  warning: { icon: 'warning', meaning: 'To check' },
} satisfies Record<string, { icon: IconName; meaning: string }>;

function notesOn({ officeName, suspended, leave, holiday }: BoardDay) {
  const notes = [
    officeName && { ...MARKS.office, text: `At ${officeName}` },
    suspended && { ...MARKS.suspended, text: SUSPENDED[suspended] },
    leave && {
      ...(leave.pending ? MARKS.pendingLeave : MARKS.leave),
      text: `${leave.name}${leave.pending ? ' pending' : ''}${leave.half ? ', half day' : ''}`,
    },
    holiday && { ...MARKS.holiday, text: holiday },
  ];
  return notes.flatMap((note) => (note ? [note] : []));
}

/** Mornings, afternoons and nights each keep a colour, so that a rotation shows at a glance. */
export const colorFrom = (start: ClockTime): TileColor =>
  start >= '18:00' || start < '04:00' ? 'violet' : start >= '12:00' ? 'gold' : start < '07:00' ? 'blue' : 'green';

const titleOf = ({ restDay, hasShift, shift }: BoardDay) =>
  restDay ? (hasShift ? 'Rest-day work' : 'Rest day') : hasShift ? shift.name : 'No shift';

export function describeDay(day: BoardDay) {
  const parts = [
    titleOf(day),
    day.restDay && day.hasShift && day.shift.name,
    ...notesOn(day).map(({ text }) => text),
    day.draft === 'waiting' ? 'draft' : day.rostered && 'rostered',
  ];
  return parts.filter(Boolean).join(', ');
}

/** Short, and never broken between an hour and its AM or PM. */
const formatTileHours = (shift: ShiftHours) =>
  formatShiftHours(shift)
    .replaceAll(':00', '')
    .replace(/ (?=[AP]M)/g, '\u00a0');

/** `8a`, `5:30p` */
export const formatBriefClock = (time: ClockTime) =>
  formatClock(time)
    .replace(/:00| |M/g, '')
    .toLowerCase();

/** `Mon 4` */
export const formatShortDay = (date: CalendarDate) => `${formatWeekday(date)} ${dayOfMonth(date)}`;

function lookOf({ hasShift, suspended, leave, shift }: BoardDay, colors: Colors) {
  if (!hasShift || suspended === 'whole') return toneColors(colors, 'neutral');
  return colors.tiles[leave && !leave.pending && !leave.half ? 'rose' : colorFrom(shift.start)];
}

interface Props {
  day: BoardDay;
  narrow: boolean;
  hasWarning: boolean;
}

export function RosterTile({ day, narrow, hasWarning }: Props) {
  const colors = useColors();
  const { fill, ink } = lookOf(day, colors);
  const { hasShift, restDay, shift } = day;
  const small = [styles.small, { color: ink }];
  const frame = [styles.tile, { backgroundColor: fill }, day.draft === 'waiting' && { borderColor: ink }];
  const warning = hasWarning && <Icon name={MARKS.warning.icon} size={13} color="danger" />;
  if (narrow) {
    const hours = [formatBriefClock(shift.start), formatBriefClock(shift.end), ...(restDay ? ['RD'] : [])];
    return (
      <View style={[frame, styles.narrow]}>
        <Text variant="label" align="center" maxFontSizeMultiplier={1.2} style={[small, { letterSpacing: -0.5 }]}>
          {hasShift ? hours.join('\n') : restDay ? 'Rest' : 'Off'}
        </Text>
        <Row wrap gap={0} justify="center">
          {notesOn(day).map(({ icon }) => (
            <Icon key={icon} name={icon} size={12} color="ink" />
          ))}
          {warning}
        </Row>
      </View>
    );
  }
  return (
    <View style={frame}>
      <Row gap={2}>
        <Text variant="label" numberOfLines={2} style={{ flex: 1, color: ink }}>
          {titleOf(day)}
        </Text>
        {warning}
      </Row>
      {hasShift && <Text style={small}>{formatTileHours(shift)}</Text>}
      {notesOn(day).map(({ icon, text }) => (
        <Text key={icon} variant="label" numberOfLines={2} style={styles.small}>
          {text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: sizes.target,
    margin: 2,
    paddingLeft: 7,
    paddingRight: 3,
    paddingVertical: 3,
    borderRadius: 10,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: 'transparent',
  },
  narrow: { minHeight: 54, margin: 1, paddingLeft: 0, paddingRight: 0, paddingVertical: 0, justifyContent: 'center' },
  small: { fontSize: sizes.smallestText, lineHeight: 16 },
});
