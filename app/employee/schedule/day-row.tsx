import { StyleSheet, View } from 'react-native';
import { formatWeekday } from '@/components/time/date-words';
import { Icon } from '@/components/ui/icon';
import { Row, Stack } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type Colors, radius, sizes } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import type { KeptDay } from '@/lib/last-seen';
import { dayOfMonth } from '@/shared/calendar';
import { formatDay } from '@/shared/format';
import { t } from '@/shared/translate';
import { detailsOf, headlineOf } from './day-words';

/** Mornings, afternoons and nights differ at a glance, and a day off is grey. */
function tileOf({ shift, startsAt }: KeptDay, { tiles, neutralSoft, muted }: Colors) {
  if (!shift || !startsAt) return { fill: neutralSoft, ink: muted };
  if (shift.start < '04:00' || shift.start >= '18:00') return tiles.violet;
  return shift.start < '12:00' ? tiles.green : tiles.gold;
}

interface Props {
  day: KeptDay;
  homeOfficeName: string | null;
  isToday: boolean;
  onPress: () => void;
}

export function DayRow({ day, homeOfficeName, isToday, onPress }: Props) {
  const { fill, ink } = tileOf(day, useColors());
  const details = detailsOf(day, homeOfficeName);
  const pills = [
    isToday && ({ tone: 'good', label: t('Today') } as const),
    !!day.changed && ({ tone: 'info', label: t('Changed') } as const),
    day.requests.length > 0 && ({ tone: 'warning', label: t('Request pending') } as const),
  ].filter((pill) => pill !== false);
  const spoken = [headlineOf(day), details, ...pills.map(({ label }) => label)].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={`${formatDay(day.date)}: ${spoken}`} onPress={onPress} style={styles.row}>
      <View style={[styles.date, { backgroundColor: fill }]}>
        <Text variant="label" maxFontSizeMultiplier={1.3} style={{ color: ink }}>
          {formatWeekday(day.date)}
        </Text>
        <Text variant="figure" style={{ color: ink }}>
          {dayOfMonth(day.date)}
        </Text>
      </View>
      <Stack grow gap={2}>
        <Row wrap gap={6}>
          <Text wholeWords variant="strong" color={day.startsAt ? 'ink' : 'muted'}>
            {headlineOf(day)}
          </Text>
          {pills.map((pill) => (
            <Pill key={pill.tone} {...pill} />
          ))}
        </Row>
        {!!details && <Text variant="caption">{details}</Text>}
      </Stack>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 4, margin: -4, borderRadius: radius.control },
  date: { minWidth: sizes.control, alignItems: 'center', padding: 3, borderRadius: radius.control },
});
