import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Stepper } from '@/components/stepper';
import { DayFigures } from '@/components/time/day-figures';
import { DayPunches } from '@/components/time/day-punches';
import { DayRequests } from '@/components/time/day-requests';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Grid, Stack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { attendanceApi } from '@/shared/api/attendance';
import { addDays, type CalendarDate } from '@/shared/calendar';
import { formatDay } from '@/shared/format';
import { EnterPunchDialog } from './enter-punch';
import { FittingShifts } from './fitting-shifts';
import { ReviewedPunch } from './reviewed-punch';

export function AttendanceDayScreen({ route }: StaticScreenProps<{ employeeId: string; date: CalendarDate }>) {
  const { navigate } = useNavigation();
  const { employeeId, date } = route.params;
  const query = useApi(attendanceApi.day, { employeeId, date });
  const { data } = query;
  const [entering, setEntering] = useState(false);
  const step = (days: number) => navigate('AttendanceDay', { employeeId, date: addDays(date, days) });
  return (
    <Screen
      back
      wide
      eyebrow="Attendance"
      title={data ? formatDay(data.date) : 'Day'}
      subtitle={data && `${data.employee.name} · ${data.employee.employeeNo}`}
      actions={
        !query.error && (
          <>
            <Stepper noun="day" onStep={step} />
            <Button
              kind="secondary"
              size="small"
              icon="person-outline"
              label="Open employee"
              onPress={() => navigate('Employee', { id: employeeId })}
            />
          </>
        )
      }
    >
      <QueryView query={query}>
        {(day) => (
          <>
            {day.strayIds.length > 0 && <FittingShifts day={day} />}
            <Grid columnWidth={340} gap={16}>
              <DayFigures day={day} />
              <Stack gap={16}>
                <Card
                  title="Punches"
                  action={
                    day.begun && (
                      <Button size="small" icon="add" label="Enter punch" onPress={() => setEntering(true)} />
                    )
                  }
                >
                  <DayPunches day={day} renderPunch={(punch, stray) => <ReviewedPunch punch={punch} stray={stray} />} />
                </Card>
                <Card
                  title="Requests"
                  action={
                    <Button
                      kind="secondary"
                      size="small"
                      label="File request"
                      onPress={() => navigate('AdminFileRequest', { employeeId, dateFrom: date })}
                    />
                  }
                >
                  <DayRequests requests={day.requests} onOpen={(id) => navigate('AdminRequest', { id })} />
                  {!day.requests.length && <Text color="muted">None covers this day.</Text>}
                </Card>
              </Stack>
            </Grid>
            {entering && <EnterPunchDialog employeeId={employeeId} day={day} onClose={() => setEntering(false)} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
