import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { DayFigures } from '@/components/time/day-figures';
import { DayPunches } from '@/components/time/day-punches';
import { DayRequests } from '@/components/time/day-requests';
import { PunchRow } from '@/components/time/punch-row';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { timeRecordApi } from '@/shared/api/time-records';
import type { CalendarDate } from '@/shared/calendar';
import { formatDay } from '@/shared/format';
import { missedTimes } from '@/shared/missed-times';

export function DayScreen({ route }: StaticScreenProps<{ date: CalendarDate }>) {
  const { navigate } = useNavigation();
  const query = useApi(timeRecordApi.myDay, route.params);
  const { data } = query;
  return (
    <Screen
      back
      eyebrow="Time record"
      title={data ? formatDay(data.date) : 'Day'}
      footer={
        data?.begun && (
          <Button
            icon="create-outline"
            label="File missed punch"
            onPress={() => navigate('FileRequest', { type: 'missed_punch', dateFrom: data.date, ...missedTimes(data) })}
          />
        )
      }
    >
      <QueryView query={query}>
        {(day) => (
          <>
            <DayFigures day={day} />
            {day.overtimeToFile && (
              <Button
                kind="secondary"
                icon="timer-outline"
                label="File overtime"
                onPress={() => navigate('FileRequest', { type: 'ot', dateFrom: day.date, ...day.overtimeToFile })}
              />
            )}
            <Card title="Punches">
              <DayPunches day={day} renderPunch={(punch, stray) => <PunchRow punch={punch} stray={stray} />} />
              {day.strayIds.length > 0 && (
                <Banner
                  tone="warning"
                  message="A punch that fits no shift is kept, but not paid. If you were called in, ask HR to roster a shift for it."
                />
              )}
            </Card>
            {day.requests.length > 0 && (
              <Card title="Requests">
                <DayRequests requests={day.requests} onOpen={(id) => navigate('Request', { id })} />
              </Card>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
