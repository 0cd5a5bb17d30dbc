import { useNavigation } from '@react-navigation/native';
import { BarChart } from '@/components/ui/bar-chart';
import { Card, MetricCard } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { type Presence, PRESENCES } from '@/shared/api/attendance';
import { dashboardApi } from '@/shared/api/dashboard';
import { MINUTE_MS } from '@/shared/calendar';
import { formatDay } from '@/shared/format';
import { sumOf } from '@/shared/money';

const usePresence = () => useApi(dashboardApi.presence, {}, { refetchInterval: MINUTE_MS });

export function PresenceNow() {
  const { navigate } = useNavigation();
  const { data } = usePresence();
  const shown = (count: number | undefined) => count?.toLocaleString('en-US') ?? '–';
  const metric = (presence: Presence) => ({
    label: PRESENCES[presence],
    value: shown(data?.now[presence]),
    onPress: () => navigate('WhoIsIn', { presence }),
  });
  return (
    <Grid columnWidth={135}>
      <MetricCard {...metric('in')} icon="log-in" detail={`${shown(data?.clockedIn)} clocked in now`} />
      <MetricCard {...metric('late')} icon="alarm" color="gold" detail="Past their grace" />
      <MetricCard
        {...metric('not_in')}
        value={shown(data && data.now.not_in + data.now.absent)}
        icon="help"
        color="rose"
        detail={`${shown(data?.now.expected)} due later`}
      />
      <MetricCard
        {...metric('on_leave')}
        icon="sunny"
        color="blue"
        detail={`${shown(data?.now.on_business)} on business`}
      />
    </Grid>
  );
}

const SERIES = [
  { label: 'On time', color: 'green', of: ['in', 'on_business'] },
  { label: 'Late', color: 'gold', of: ['late'] },
  { label: 'On leave', color: 'blue', of: ['on_leave'] },
  { label: 'Absent or not in', color: 'rose', of: ['absent', 'not_in'] },
] as const;

export function SevenDays() {
  return (
    <Card title="The last seven days" subtitle="People by shift day">
      <QueryView query={usePresence()}>
        {({ days }) => (
          <BarChart
            label="Attendance on the last seven days"
            series={[...SERIES]}
            bars={days.map(({ date, counts }, index) => ({
              label: index === days.length - 1 ? 'Today' : formatDay(date).slice(0, 3),
              values: SERIES.map(({ of }) => sumOf<Presence>(of, (presence) => counts[presence])),
            }))}
          />
        )}
      </QueryView>
    </Card>
  );
}
