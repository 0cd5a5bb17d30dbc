import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useMayOpen } from '@/app/admin/shell/gates';
import { Stepper } from '@/components/stepper';
import { DayFigures } from '@/components/time/day-figures';
import { DayFindings } from '@/components/time/day-findings';
import { DayPunches } from '@/components/time/day-punches';
import { DayRequests } from '@/components/time/day-requests';
import { lacksWindow } from '@/components/time/finding-words';
import { HolidaySwapNotes } from '@/components/time/holiday-swap-notes';
import { PostedDay } from '@/components/time/posted-day';
import { prefillOf, wordOvertimeToFile } from '@/components/time/remedies';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Grid, Row, Stack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAccess } from '@/hooks/use-access';
import { useApi } from '@/hooks/use-api';
import { useIsDesktop } from '@/hooks/use-theme';
import { attendanceApi } from '@/shared/api/attendance';
import { punchApi } from '@/shared/api/punches';
import type { Exception } from '@/shared/api/time-records';
import { addDays, type CalendarDate } from '@/shared/calendar';
import { formatDay } from '@/shared/format';
import { DayDecisions, type EmployeeDay, ReviewButtons } from './day-review';
import { EnterPunchDialog } from './enter-punch';
import { FittingShifts } from './fitting-shifts';
import { ReviewedPunch } from './reviewed-punch';

function Remedy({ day, exception }: { day: EmployeeDay; exception: Exception }) {
  const { navigate } = useNavigation();
  const { employee, date, overtimeToFile } = day;
  const mayFile = useMayOpen()('AdminFileRequest');
  if (!mayFile || !overtimeToFile || !lacksWindow(day, exception))
    return <ReviewButtons day={day} exception={exception} />;
  return (
    <Row>
      <Button
        size="small"
        label={wordOvertimeToFile(overtimeToFile)}
        onPress={() =>
          navigate('AdminFileRequest', { employeeId: employee.id, ...prefillOf('ot', date, overtimeToFile) })
        }
      />
    </Row>
  );
}

/** On a phone they come after the punches, which are what a manager opens a day to correct. */
function Figures({ day }: { day: EmployeeDay }) {
  return (
    <Stack gap={16}>
      <DayFigures day={day} />
      <PostedDay withRuleChanges day={day} />
    </Stack>
  );
}

export function AttendanceDayScreen({ route }: StaticScreenProps<{ employeeId: string; date: CalendarDate }>) {
  const { navigate } = useNavigation();
  const { employeeId, date } = route.params;
  const query = useApi(attendanceApi.day, { employeeId, date });
  const { data } = query;
  const [entering, setEntering] = useState(false);
  const desktop = useIsDesktop();
  const mayOpen = useMayOpen();
  const mayEnter = useAccess().mayCall(punchApi.enter);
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
            <HolidaySwapNotes day={day} />
            <DayFindings day={day} renderRemedy={(exception) => <Remedy day={day} exception={exception} />} />
            <DayDecisions day={day} />
            <FittingShifts day={day} />
            <Grid columnWidth={340} gap={16}>
              {desktop && <Figures day={day} />}
              <Stack gap={16}>
                <Card
                  title="Punches"
                  action={
                    mayEnter &&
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
                    mayOpen('AdminFileRequest') && (
                      <Button
                        kind="secondary"
                        size="small"
                        label="File request"
                        onPress={() => navigate('AdminFileRequest', { employeeId, dateFrom: date })}
                      />
                    )
                  }
                >
                  <DayRequests
                    requests={day.requests}
                    onOpen={mayOpen('AdminRequest') ? (id) => navigate('AdminRequest', { id }) : undefined}
                  />
                  {!day.requests.length && <Text color="muted">None covers this day.</Text>}
                </Card>
              </Stack>
              {!desktop && <Figures day={day} />}
            </Grid>
            {entering && <EnterPunchDialog day={day} onClose={() => setEntering(false)} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
