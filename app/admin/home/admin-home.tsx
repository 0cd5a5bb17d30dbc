import { useNavigation } from '@react-navigation/native';
import { Card, MetricCard } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';
import { Badge, Pill } from '@/components/ui/pill';
import { ProgressBar } from '@/components/ui/progress';
import { ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { dashboardApi } from '@/shared/api/dashboard';
import type { Received } from '@/shared/contract/route';
import { formatDay, formatRange } from '@/shared/format';

type Figures = Received<typeof dashboardApi.get>;

function Checklist({ figures }: { figures: Figures }) {
  const { navigate } = useNavigation();
  const steps = [
    { title: 'Add an office', count: figures.offices, open: () => navigate('Office') },
    { title: 'Add a shift', count: figures.shifts, open: () => navigate('Shift') },
    { title: 'Add a pay group', count: figures.payGroups, open: () => navigate('PayGroup') },
    { title: 'Add your people', count: figures.employees, open: () => navigate('EmployeeForm') },
    { title: 'Enrol their faces', count: figures.enrolled, open: () => navigate('Employees') },
  ];
  const done = steps.filter(({ count }) => count > 0).length;
  if (done === steps.length) return null;
  return (
    <Card title="Set up your company" action={<Pill tone="good" label={`${done} of ${steps.length}`} />}>
      <ProgressBar label="Set-up" done={done} total={steps.length} />
      {steps.map(({ title, count, open }) => (
        <ListRow
          key={title}
          title={title}
          icon={count ? 'checkmark' : 'ellipse-outline'}
          color={count ? 'green' : 'gold'}
          onPress={count ? undefined : open}
        />
      ))}
    </Card>
  );
}

function Attention({ figures: { nextPeriod, employees, enrolled, askingForRelease } }: { figures: Figures }) {
  const { navigate } = useNavigation();
  return (
    <Card title="Needs attention" subtitle="What stands between people and their pay">
      {nextPeriod && (
        <ListRow
          icon="cash"
          title={`Payroll for ${formatRange(nextPeriod)}`}
          detail={`Payday is ${formatDay(nextPeriod.payDate)}`}
          onPress={() => navigate('PayrollRun', { id: nextPeriod.id })}
        />
      )}
      {employees > enrolled && (
        <ListRow
          icon="happy"
          color="gold"
          title="No reference photo"
          detail="They can’t clock in yet"
          trailing={<Badge count={employees - enrolled} />}
          onPress={() => navigate('Employees')}
        />
      )}
      {askingForRelease.map(({ id, name }) => (
        <ListRow
          key={id}
          icon="phone-portrait"
          color="rose"
          title={name}
          detail="Asks you to release a device"
          onPress={() => navigate('Employee', { id })}
        />
      ))}
      {!nextPeriod && !employees && <Text color="muted">Nothing yet.</Text>}
    </Card>
  );
}

export function AdminHomeScreen() {
  const { navigate } = useNavigation();
  const query = useApi(dashboardApi.get, {});
  return (
    <Screen wide eyebrow="Overview" title="Admin Home">
      <QueryView query={query}>
        {(figures) => (
          <>
            <Grid columnWidth={135}>
              <MetricCard
                icon="people"
                color="rose"
                label="On the payroll"
                value={figures.employees}
                onPress={() => navigate('Employees')}
              />
              <MetricCard icon="log-in" label="Clocked in today" value={figures.clockedInToday} />
              <MetricCard
                icon="location"
                color="blue"
                label="Offices"
                value={figures.offices}
                onPress={() => navigate('Offices')}
              />
              <MetricCard
                icon="time"
                color="gold"
                label="Shifts"
                value={figures.shifts}
                onPress={() => navigate('Shifts')}
              />
            </Grid>
            <Checklist figures={figures} />
            <Attention figures={figures} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
