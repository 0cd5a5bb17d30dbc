import { Card } from '@/components/ui/card';
import { Amount, ListRow } from '@/components/ui/rows';
import type { TimeRecord } from '@/shared/api/time-records';
import { formatDay, formatMinutes, formatTime } from '@/shared/format';
import { DayBar } from './day-bar';
import { DayPills } from './day-pills';

export function DayCard({ day, onPress }: { day: TimeRecord; onPress: () => void }) {
  const times = [day.firstIn, day.lastOut];
  return (
    <Card onPress={onPress} style={{ flexGrow: 1, gap: 10, paddingVertical: 14 }}>
      {times.some(Boolean) ? (
        <>
          <ListRow
            title={formatDay(day.date)}
            detail={times.map((time) => (time ? formatTime(time) : '…')).join(' – ')}
            trailing={day.regularMin > 0 && <Amount value={formatMinutes(day.regularMin)} note="Regular" />}
          />
          <DayBar day={day} />
          <DayPills day={day} />
        </>
      ) : (
        <ListRow title={formatDay(day.date)} detail="No punches" trailing={<DayPills day={day} />} />
      )}
    </Card>
  );
}
