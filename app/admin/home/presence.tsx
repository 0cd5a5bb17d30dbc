import { useNavigation } from '@react-navigation/native';
import { BarChart } from '@/components/ui/bar-chart';
import { Card, MetricCard } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/states';
import { LIVE, useApi } from '@/hooks/use-api';
import { type Presence, PRESENCES } from '@/shared/api/attendance';
import { dashboardApi } from '@/shared/api/dashboard';
import { formatDay } from '@/shared/format';
import { sumOf } from '@/shared/money';

const usePresence = () => useApi(dashboardApi.presence, {}, LIVE);

/** Each has a card only while somebody is in it. */
const OCCASIONAL = [
  { presence: 'suspended', icon: 'thunderstorm', color: 'violet', detail: 'Not expected in' },
  { presence: 'no_in', icon: 'alert', color: 'gold', detail: 'Only a clock-out' },
  { presence: 'no_out', icon: 'moon', color: 'gold', detail: 'From an earlier shift' },
] as const;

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
      {OCCASIONAL.filter(({ presence }) => data?.now[presence]).map(({ presence, ...look }) => (
        <MetricCard key={presence} {...metric(presence)} {...look} />
      ))}
    </Grid>
  );
}

const SERIES = [
  { label: 'On time', color: 'green', of: ['in', 'on_business'] },
  { label: 'Late', color: 'gold', of: ['late'] },
  { label: 'On leave', color: 'blue', of: ['on_leave'] },
  { label: 'Absent or not in', color: 'rose', of: ['absent', 'not_in', 'no_in'] },
] as const;
const SUSPENDED = { label: PRESENCES.suspended, color: 'violet', of: ['suspended'] } as const;

export function SevenDays() {
  return (
    <Card title="The last seven days" subtitle="People by shift day">
      <QueryView query={usePresence()}>
        {({ days }) => {
          const series = days.some(({ counts }) => counts.suspended) ? [...SERIES, SUSPENDED] : [...SERIES];
          return (
            <BarChart
              label="Attendance on the last seven days"
              series={series}
              bars={days.map(({ date, counts }, index) => ({
                label: index === days.length - 1 ? 'Today' : formatDay(date).slice(0, 3),
                values: series.map(({ of }) => sumOf<Presence>(of, (presence) => counts[presence])),
              }))}
            />
          );
        }}
      </QueryView>
    </Card>
  );
}
