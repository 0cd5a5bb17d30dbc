import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { CutoffSummary } from '@/components/time/cutoff-summary';
import { CutoffSwitcher } from '@/components/time/cutoff-switcher';
import { DayCard } from '@/components/time/day-card';
import { ListScreen } from '@/components/ui/list-screen';
import { useApi } from '@/hooks/use-api';
import { timeRecordApi } from '@/shared/api/time-records';
import type { CalendarDate } from '@/shared/calendar';

export function TimeRecordsScreen({ route }: StaticScreenProps<{ period?: CalendarDate } | undefined>) {
  const { navigate } = useNavigation();
  const query = useApi(timeRecordApi.mine, { period: route.params?.period }, { keepPrevious: true });
  const sheet = query.data;
  const days = sheet?.started ? sheet.days.filter((day) => day.date <= sheet.today || day.leave).reverse() : [];
  return (
    <ListScreen
      eyebrow="Attendance"
      title="Time records"
      query={query}
      items={days}
      keyOf={(day) => day.date}
      renderItem={(day) => <DayCard day={day} onPress={() => navigate('Day', { date: day.date })} />}
      empty={{
        icon: 'calendar',
        title: 'No punches yet',
        message: 'Clock in from Home, and your days will show here.',
      }}
    >
      {sheet && (
        <CutoffSwitcher sheet={sheet} onChange={(period) => navigate('Tabs', { screen: 'Time', params: { period } })} />
      )}
      {days.length > 0 && <CutoffSummary days={days} />}
    </ListScreen>
  );
}
