import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { SendToHr } from '@/components/punch/send-to-hr';
import { DayFigures } from '@/components/time/day-figures';
import { DayPunches } from '@/components/time/day-punches';
import { DayRequests } from '@/components/time/day-requests';
import { PunchRow } from '@/components/time/punch-row';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Stack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { QueryView, type Readable } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { type DayDetail, timeRecordApi } from '@/shared/api/time-records';
import type { CalendarDate } from '@/shared/calendar';
import { formatDay } from '@/shared/format';
import { missedTimes } from '@/shared/missed-times';

const APPEALS = {
  waiting: 'Sent to HR. If HR accepts it, it keeps its time.',
  declined: 'HR has looked at it, and it stays rejected.',
};

function OwnPunch({ punch, stray }: { punch: DayDetail['punches'][number]; stray: boolean }) {
  return (
    <Stack gap={8}>
      <PunchRow punch={punch} stray={stray} />
      {punch.appeal && <Text variant="caption">{APPEALS[punch.appeal]}</Text>}
      {punch.status === 'rejected' && !punch.appeal && <SendToHr size="small" punchId={punch.id} />}
    </Stack>
  );
}

function DayView({ query }: { query: Readable<DayDetail> }) {
  const { navigate } = useNavigation();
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
                icon="stopwatch-outline"
                label="File overtime"
                onPress={() => navigate('FileRequest', { type: 'ot', dateFrom: day.date, ...day.overtimeToFile })}
              />
            )}
            <Card title="Punches">
              <DayPunches day={day} renderPunch={(punch, stray) => <OwnPunch punch={punch} stray={stray} />} />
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

export function DayScreen({ route }: StaticScreenProps<{ date: CalendarDate }>) {
  return <DayView query={useApi(timeRecordApi.myDay, route.params)} />;
}

/** Only the server knows a punch's shift day, which may not be its date. */
export function DayOfPunchScreen({ route }: StaticScreenProps<{ id: string }>) {
  return <DayView query={useApi(timeRecordApi.dayOfPunch, route.params)} />;
}
