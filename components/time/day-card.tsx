import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import type { TimeRecord } from '@/shared/api/time-records';
import { formatDay, formatMinutes, formatTime } from '@/shared/format';
import { DayBar } from './day-bar';
import { DayPills } from './day-pills';

export function DayCard({ day, onPress }: { day: TimeRecord; onPress: () => void }) {
  const times = [day.firstIn, day.lastOut];
  return (
    <Card onPress={onPress} style={{ flexGrow: 1, gap: 10, paddingVertical: 14 }}>
      <ListRow
        title={formatDay(day.date)}
        detail={times.some(Boolean) ? times.map((time) => (time ? formatTime(time) : '…')).join(' – ') : 'No punches'}
        trailing={
          day.regularMin > 0 && (
            <Text variant="strong" color="primaryText">
              {formatMinutes(day.regularMin)}
            </Text>
          )
        }
      />
      {times.some(Boolean) && <DayBar day={day} />}
      <DayPills day={day} />
    </Card>
  );
}
