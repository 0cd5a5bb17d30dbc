import { useNavigation } from '@react-navigation/native';
import { CutoffSummary } from '@/components/time/cutoff-summary';
import { CutoffSwitcher } from '@/components/time/cutoff-switcher';
import { DayCard } from '@/components/time/day-card';
import { daysSoFar, whyNoDays } from '@/components/time/days-so-far';
import { Grid, Stack } from '@/components/ui/layout';
import { EmptyState, QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import { timeRecordApi } from '@/shared/api/time-records';

export function EmployeeTimeRecords({ employeeId }: { employeeId: string }) {
  const { navigate } = useNavigation();
  const [{ period }, setParams] = useScreenParams();
  const query = useApi(timeRecordApi.ofEmployee, { id: employeeId, period }, { keepPrevious: true });
  const days = daysSoFar(query.data);
  return (
    <QueryView query={query}>
      {(sheet) => (
        <Stack>
          <CutoffSwitcher sheet={sheet} onChange={(start) => setParams({ period: start })} />
          {days.length ? (
            <CutoffSummary days={days} />
          ) : (
            <EmptyState {...whyNoDays(sheet, 'Their days will show here once they clock in.')} />
          )}
          <Grid columnWidth={300}>
            {days.map((day) => (
              <DayCard
                key={day.date}
                day={day}
                onPress={() => navigate('AttendanceDay', { employeeId, date: day.date })}
              />
            ))}
          </Grid>
        </Stack>
      )}
    </QueryView>
  );
}
