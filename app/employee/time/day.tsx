import type { StaticScreenProps } from '@react-navigation/native';
import { DayFigures } from '@/components/time/day-figures';
import { PunchRow } from '@/components/time/punch-row';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { timeRecordApi } from '@/shared/api/time-records';
import type { CalendarDate } from '@/shared/calendar';
import { formatDay } from '@/shared/format';

export function DayScreen({ route }: StaticScreenProps<{ date: CalendarDate }>) {
  const query = useApi(timeRecordApi.myDay, route.params);
  return (
    <Screen back eyebrow="Time record" title={query.data ? formatDay(query.data.date) : 'Day'}>
      <QueryView query={query}>
        {(day) => (
          <>
            <DayFigures day={day} />
            <Card title="Punches">
              {day.punches.map((punch) => (
                <PunchRow key={punch.id} punch={punch} />
              ))}
              {!day.punches.length && <Text color="muted">There are none for this day.</Text>}
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
